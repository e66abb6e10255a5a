import { type Chat, defineLine } from '../chat';
import type { ChatId } from '../chatIds';

// prettier-ignore
export const TRAVEL_CHATS: Record<ChatId<'travel'>, Chat> = {
  'running-late': {
    turns: [
      {
        message: defineLine('running-late-1', '我到了，你在哪裡？', 'ㄨㄛˇ ㄉㄠˋ ㄌㄜ˙ ㄋㄧˇ ㄗㄞˋ ㄋㄚˇ ㄌㄧˇ'),
        reply: defineLine('running-late-2', '我還在捷運上', 'ㄨㄛˇ ㄏㄞˊ ㄗㄞˋ ㄐㄧㄝˊ ㄩㄣˋ ㄕㄤˋ'),
        alternatives: ['(我)?(還)?在捷運(上|上面|裡)', '(我)?(還)?在(坐|搭)?捷運'],
      },
      {
        message: defineLine('running-late-3', '還要多久？', 'ㄏㄞˊ ㄧㄠˋ ㄉㄨㄛ ㄐㄧㄡˇ'),
        reply: defineLine('running-late-4', '大概十分鐘', 'ㄉㄚˋ ㄍㄞˋ ㄕˊ ㄈㄣ ㄓㄨㄥ'),
        alternatives: ['(大概|大約|差不多)?(還要|再|要)?(十|10)分鐘(左右)?(就到|到)?', '還要(大概|大約)(十|10)分鐘'],
      },
      {
        message: defineLine('running-late-5', '電影快開始了耶。', 'ㄉㄧㄢˋ ㄧㄥˇ ㄎㄨㄞˋ ㄎㄞ ㄕˇ ㄌㄜ˙ ㄧㄝ'),
        reply: defineLine('running-late-6', '對不起，再等我一下', 'ㄉㄨㄟˋ ㄅㄨˋ ㄑㄧˇ ㄗㄞˋ ㄉㄥˇ ㄨㄛˇ ㄧ ㄒㄧㄚˋ'),
        alternatives: ['(請)?(你)?(再)?等(我)?一下(下)?'],
      },
      {
        message: defineLine('running-late-7', '好啦，那我先去買票。', 'ㄏㄠˇ ㄌㄚ˙ ㄋㄚˋ ㄨㄛˇ ㄒㄧㄢ ㄑㄩˋ ㄇㄞˇ ㄆㄧㄠˋ'),
        reply: defineLine('running-late-8', '我在門口了', 'ㄨㄛˇ ㄗㄞˋ ㄇㄣˊ ㄎㄡˇ ㄌㄜ˙'),
        alternatives: ['(我)?(現在|已經)?(在|到)(門口|入口)(了)?', '我到了，在門口'],
      },
    ],
    closingMessage: defineLine('running-late-9', '看到你了！', 'ㄎㄢˋ ㄉㄠˋ ㄋㄧˇ ㄌㄜ˙'),
  },
  'finding-the-exit': {
    turns: [
      {
        message: defineLine('finding-the-exit-1', '你出站了嗎？', 'ㄋㄧˇ ㄔㄨ ㄓㄢˋ ㄌㄜ˙ ㄇㄚ˙'),
        reply: defineLine('finding-the-exit-2', '我迷路了', 'ㄨㄛˇ ㄇㄧˊ ㄌㄨˋ ㄌㄜ˙'),
        alternatives: ['(還沒，)?(我)?(好像)?迷路了', '(我)?找不到(路|出口)'],
      },
      {
        message: defineLine('finding-the-exit-3', '台北車站真的很大。你旁邊有什麼？', 'ㄊㄞˊ ㄅㄟˇ ㄔㄜ ㄓㄢˋ ㄓㄣ ㄉㄜ˙ ㄏㄣˇ ㄉㄚˋ ㄋㄧˇ ㄆㄤˊ ㄅㄧㄢ ㄧㄡˇ ㄕㄣˊ ㄇㄜ˙'),
        reply: defineLine('finding-the-exit-4', '有一家便利商店', 'ㄧㄡˇ ㄧ ㄐㄧㄚ ㄅㄧㄢˋ ㄌㄧˋ ㄕㄤ ㄉㄧㄢˋ'),
        alternatives: ['(我旁邊|旁邊|這裡|這邊)?(有|是)?((一|1)?(家|間|個))?(便利商店|超商)'],
      },
      {
        message: defineLine('finding-the-exit-5', '我知道了，你往前走再左轉。', 'ㄨㄛˇ ㄓ ㄉㄠˋ ㄌㄜ˙ ㄋㄧˇ ㄨㄤˇ ㄑㄧㄢˊ ㄗㄡˇ ㄗㄞˋ ㄗㄨㄛˇ ㄓㄨㄢˇ'),
        reply: defineLine('finding-the-exit-6', '是幾號出口？', 'ㄕˋ ㄐㄧˇ ㄏㄠˋ ㄔㄨ ㄎㄡˇ'),
        alternatives: ['(是|在|要走|走|你在)?(幾號|哪個|哪一個)出口'],
      },
      {
        message: defineLine('finding-the-exit-7', '三號，我在外面。', 'ㄙㄢ ㄏㄠˋ ㄨㄛˇ ㄗㄞˋ ㄨㄞˋ ㄇㄧㄢˋ'),
        reply: defineLine('finding-the-exit-8', '我看到你了', 'ㄨㄛˇ ㄎㄢˋ ㄉㄠˋ ㄋㄧˇ ㄌㄜ˙'),
        alternatives: ['(我)?(看到|看見)你了'],
      },
    ],
    closingMessage: defineLine('finding-the-exit-9', '終於找到了！', 'ㄓㄨㄥ ㄩˊ ㄓㄠˇ ㄉㄠˋ ㄌㄜ˙'),
  },
  'taking-a-taxi': {
    turns: [
      {
        message: defineLine('taking-a-taxi-1', '你好，我是司機，我到了。', 'ㄋㄧˇ ㄏㄠˇ ㄨㄛˇ ㄕˋ ㄙ ㄐㄧ ㄨㄛˇ ㄉㄠˋ ㄌㄜ˙'),
        reply: defineLine('taking-a-taxi-2', '請等我兩分鐘', 'ㄑㄧㄥˇ ㄉㄥˇ ㄨㄛˇ ㄌㄧㄤˇ ㄈㄣ ㄓㄨㄥ'),
        alternatives: ['(請|麻煩)?(你)?(再)?等(我)?(兩|2)分鐘'],
      },
      {
        message: defineLine('taking-a-taxi-3', '沒問題。你要去哪裡？', 'ㄇㄟˊ ㄨㄣˋ ㄊㄧˊ ㄋㄧˇ ㄧㄠˋ ㄑㄩˋ ㄋㄚˇ ㄌㄧˇ'),
        reply: defineLine('taking-a-taxi-4', '我要去機場', 'ㄨㄛˇ ㄧㄠˋ ㄑㄩˋ ㄐㄧ ㄔㄤˇ'),
        alternatives: ['(我)?(要|想)?(去|到)?(桃園|松山)?機場'],
      },
      {
        message: defineLine('taking-a-taxi-5', '有行李嗎？', 'ㄧㄡˇ ㄒㄧㄥˊ ㄌㄧˇ ㄇㄚ˙'),
        reply: defineLine('taking-a-taxi-6', '有一個行李箱', 'ㄧㄡˇ ㄧ ㄍㄜ˙ ㄒㄧㄥˊ ㄌㄧˇ ㄒㄧㄤ'),
        alternatives: ['(有，)?(我)?(只)?(有)?(一|1)(個|件)(行李箱|行李)?'],
      },
      {
        message: defineLine('taking-a-taxi-7', '好，現在有一點塞車喔。', 'ㄏㄠˇ ㄒㄧㄢˋ ㄗㄞˋ ㄧㄡˇ ㄧ ㄉㄧㄢˇ ㄙㄞ ㄔㄜ ㄛ'),
        reply: defineLine('taking-a-taxi-8', '大概要多久？', 'ㄉㄚˋ ㄍㄞˋ ㄧㄠˋ ㄉㄨㄛ ㄐㄧㄡˇ'),
        alternatives: ['(那)?(到機場)?(大概|大約)?(要|需要)?(多久|多少時間|多長時間)(會到|才會到)?'],
      },
    ],
    closingMessage: defineLine('taking-a-taxi-9', '四十分鐘左右。', 'ㄙˋ ㄕˊ ㄈㄣ ㄓㄨㄥ ㄗㄨㄛˇ ㄧㄡˋ'),
  },
  'trip-to-tainan': {
    turns: [
      {
        message: defineLine('trip-to-tainan-1', '連假要不要去台南玩？', 'ㄌㄧㄢˊ ㄐㄧㄚˋ ㄧㄠˋ ㄅㄨˋ ㄧㄠˋ ㄑㄩˋ ㄊㄞˊ ㄋㄢˊ ㄨㄢˊ'),
        reply: defineLine('trip-to-tainan-2', '好啊，我還沒去過', 'ㄏㄠˇ ㄚ˙ ㄨㄛˇ ㄏㄞˊ ㄇㄟˊ ㄑㄩˋ ㄍㄨㄛˋ'),
        alternatives: ['(我)?(還)?沒(有)?去過(台南)?'],
      },
      {
        message: defineLine('trip-to-tainan-3', '你想怎麼去？', 'ㄋㄧˇ ㄒㄧㄤˇ ㄗㄣˇ ㄇㄜ˙ ㄑㄩˋ'),
        reply: defineLine('trip-to-tainan-4', '坐高鐵比較快', 'ㄗㄨㄛˋ ㄍㄠ ㄊㄧㄝˇ ㄅㄧˇ ㄐㄧㄠˋ ㄎㄨㄞˋ'),
        alternatives: ['(我覺得)?(坐|搭)?高鐵(去)?(會)?(比較|更|最)快'],
      },
      {
        message: defineLine('trip-to-tainan-5', '那我來訂票。你要靠窗嗎？', 'ㄋㄚˋ ㄨㄛˇ ㄌㄞˊ ㄉㄧㄥˋ ㄆㄧㄠˋ ㄋㄧˇ ㄧㄠˋ ㄎㄠˋ ㄔㄨㄤ ㄇㄚ˙'),
        reply: defineLine('trip-to-tainan-6', '都可以', 'ㄉㄡ ㄎㄜˇ ㄧˇ'),
        alternatives: ['(我)?都(可以|好|行|ok)', '隨便', '(我)?(都)?沒差'],
      },
      {
        message: defineLine('trip-to-tainan-7', '訂好了，星期六早上八點。', 'ㄉㄧㄥˋ ㄏㄠˇ ㄌㄜ˙ ㄒㄧㄥ ㄑㄧˊ ㄌㄧㄡˋ ㄗㄠˇ ㄕㄤˋ ㄅㄚ ㄉㄧㄢˇ'),
        reply: defineLine('trip-to-tainan-8', '我們在車站見', 'ㄨㄛˇ ㄇㄣ˙ ㄗㄞˋ ㄔㄜ ㄓㄢˋ ㄐㄧㄢˋ'),
        alternatives: ['(那)?(我們)?(就)?(在)?(車站|高鐵站|火車站)(見|見面|碰面)', '(我們)?約(在)?(車站|高鐵站)'],
      },
    ],
    closingMessage: defineLine('trip-to-tainan-9', '好，不要睡過頭喔！', 'ㄏㄠˇ ㄅㄨˋ ㄧㄠˋ ㄕㄨㄟˋ ㄍㄨㄛˋ ㄊㄡˊ ㄛ'),
  },
  'lost-wallet': {
    turns: [
      {
        message: defineLine('lost-wallet-1', '您好，這裡是捷運服務台。', 'ㄋㄧㄣˊ ㄏㄠˇ ㄓㄜˋ ㄌㄧˇ ㄕˋ ㄐㄧㄝˊ ㄩㄣˋ ㄈㄨˊ ㄨˋ ㄊㄞˊ'),
        reply: defineLine('lost-wallet-2', '我的錢包不見了', 'ㄨㄛˇ ㄉㄜ˙ ㄑㄧㄢˊ ㄅㄠ ㄅㄨˋ ㄐㄧㄢˋ ㄌㄜ˙'),
        alternatives: ['(我|我的)?(錢包|皮夾)(不見|掉|丟|弄丟)了', '我找不到(我的)?(錢包|皮夾)(了)?'],
      },
      {
        message: defineLine('lost-wallet-3', '請問是什麼顏色的？', 'ㄑㄧㄥˇ ㄨㄣˋ ㄕˋ ㄕㄣˊ ㄇㄜ˙ ㄧㄢˊ ㄙㄜˋ ㄉㄜ˙'),
        reply: defineLine('lost-wallet-4', '是黑色的', 'ㄕˋ ㄏㄟ ㄙㄜˋ ㄉㄜ˙'),
        alternatives: ['(它是|錢包是|是)?黑(色|色的|的)'],
      },
      {
        message: defineLine('lost-wallet-5', '裡面有什麼？', 'ㄌㄧˇ ㄇㄧㄢˋ ㄧㄡˇ ㄕㄣˊ ㄇㄜ˙'),
        reply: defineLine('lost-wallet-6', '有現金和健保卡', 'ㄧㄡˇ ㄒㄧㄢˋ ㄐㄧㄣ ㄏㄢˋ ㄐㄧㄢˋ ㄅㄠˇ ㄎㄚˇ'),
        alternatives: ['(裡面)?(有)?(現金|錢)(和|跟|還有|，)(我的|一張)?健保卡', '(裡面)?(有)?健保卡(和|跟|還有|，)(現金|錢)'],
      },
      {
        message: defineLine('lost-wallet-7', '有人撿到了，在我們這裡。', 'ㄧㄡˇ ㄖㄣˊ ㄐㄧㄢˇ ㄉㄠˋ ㄌㄜ˙ ㄗㄞˋ ㄨㄛˇ ㄇㄣ˙ ㄓㄜˋ ㄌㄧˇ'),
        reply: defineLine('lost-wallet-8', '太好了，我馬上過去', 'ㄊㄞˋ ㄏㄠˇ ㄌㄜ˙ ㄨㄛˇ ㄇㄚˇ ㄕㄤˋ ㄍㄨㄛˋ ㄑㄩˋ'),
        alternatives: ['(太好了，|太棒了，)?(我)?(馬上|現在|立刻)(就)?(過去|過來|去|來)(拿)?'],
      },
    ],
    closingMessage: defineLine('lost-wallet-9', '好的，請記得帶證件。', 'ㄏㄠˇ ㄉㄜ˙ ㄑㄧㄥˇ ㄐㄧˋ ㄉㄜˊ ㄉㄞˋ ㄓㄥˋ ㄐㄧㄢˋ'),
  },
};
