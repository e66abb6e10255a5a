import { type Chat, defineLine } from '../chat';
import type { ChatId } from '../chatIds';

// prettier-ignore
export const SKILL_CHATS: Record<ChatId<'skills'>, Chat> = {
  'dinner': {
    turns: [
      {
        message: defineLine('dinner-1', '你好！今天我煮晚餐。', 'ㄋㄧˇ ㄏㄠˇ ㄐㄧㄣ ㄊㄧㄢ ㄨㄛˇ ㄓㄨˇ ㄨㄢˇ ㄘㄢ'),
        reply: defineLine('dinner-2', '你好', 'ㄋㄧˇ ㄏㄠˇ'),
        alternatives: ['嗨', '哈囉'],
      },
      {
        message: defineLine('dinner-3', '你想吃飯還是吃麵？', 'ㄋㄧˇ ㄒㄧㄤˇ ㄔ ㄈㄢˋ ㄏㄞˊ ㄕˋ ㄔ ㄇㄧㄢˋ'),
        reply: defineLine('dinner-4', '麵', 'ㄇㄧㄢˋ'),
        alternatives: ['(我)?(想|要|想要)?(吃)?麵(好了)?', '(我)?(想|要|想要)?(吃)?麵條'],
      },
      {
        message: defineLine('dinner-5', '要加肉還是蛋？', 'ㄧㄠˋ ㄐㄧㄚ ㄖㄡˋ ㄏㄞˊ ㄕˋ ㄉㄢˋ'),
        reply: defineLine('dinner-6', '蛋', 'ㄉㄢˋ'),
        alternatives: [
          '(我)?(想|要|想要)?(加|吃)?(雞)?蛋(好了)?',
          '(請|幫我)?加(一顆|一個|顆|個)?(雞)?蛋',
        ],
      },
      {
        message: defineLine('dinner-7', '湯有點淡，要加什麼？', 'ㄊㄤ ㄧㄡˇ ㄉㄧㄢˇ ㄉㄢˋ ㄧㄠˋ ㄐㄧㄚ ㄕㄣˊ ㄇㄜ˙'),
        reply: defineLine('dinner-8', '鹽', 'ㄧㄢˊ'),
        alternatives: [
          '(加|加點|加一點)?鹽(巴)?',
          '(要|可以|應該|請|你可以|你應該)?(加|放)(點|一點|一些)?鹽(巴)?',
        ],
      },
      {
        message: defineLine('dinner-9', '好了，吃吃看！', 'ㄏㄠˇ ㄌㄜ˙ ㄔ ㄔ ㄎㄢˋ'),
        reply: defineLine('dinner-10', '很好吃', 'ㄏㄣˇ ㄏㄠˇ ㄔ'),
        alternatives: [
          '(很|真|超|好|非常|真的很)?好吃',
          '太好吃了',
          '(這個|麵)(很|真|好)好吃',
          '真的好吃',
          '(湯)?(很|真)?好喝',
          '好吃極了',
          '很美味',
        ],
      },
    ],
    closingMessage: defineLine('dinner-11', '太好了，多吃一點！', 'ㄊㄞˋ ㄏㄠˇ ㄌㄜ˙ ㄉㄨㄛ ㄔ ㄧ ㄉㄧㄢˇ'),
  },
  'change-of-plan': {
    turns: [
      {
        message: defineLine('change-of-plan-1', '我星期二有事，改星期三好嗎？', 'ㄨㄛˇ ㄒㄧㄥ ㄑㄧˊ ㄦˋ ㄧㄡˇ ㄕˋ ㄍㄞˇ ㄒㄧㄥ ㄑㄧˊ ㄙㄢ ㄏㄠˇ ㄇㄚ˙'),
        draft: '那就星期二',
        reply: defineLine('change-of-plan-2', '那就星期三', 'ㄋㄚˋ ㄐㄧㄡˋ ㄒㄧㄥ ㄑㄧˊ ㄙㄢ'),
        alternatives: [
          '(那|那就)?(改|約)?(星期|禮拜|週)三(見|可以|好了)?',
          '(那就)?(改到|改成)(星期|禮拜|週)三',
          '我們(就)?(改|約)?(星期|禮拜|週)三(見)?',
        ],
      },
      {
        message: defineLine('change-of-plan-3', '早上我要上班耶。', 'ㄗㄠˇ ㄕㄤˋ ㄨㄛˇ ㄧㄠˋ ㄕㄤˋ ㄅㄢ ㄧㄝ'),
        draft: '一起吃早餐',
        reply: defineLine('change-of-plan-4', '一起吃晚餐', 'ㄧ ㄑㄧˇ ㄔ ㄨㄢˇ ㄘㄢ'),
        alternatives: [
          '(那|那就)?(我們)?(一起)?(去)?吃晚(餐|飯)',
          '(我們)?晚上一起吃(飯|晚餐)',
          '我們就一起吃晚(餐|飯)',
        ],
      },
      {
        message: defineLine('change-of-plan-5', '天氣好冷，不想吃便當。', 'ㄊㄧㄢ ㄑㄧˋ ㄏㄠˇ ㄌㄥˇ ㄅㄨˋ ㄒㄧㄤˇ ㄔ ㄅㄧㄢˋ ㄉㄤ'),
        draft: '我們去吃便當',
        reply: defineLine('change-of-plan-6', '我們去吃火鍋', 'ㄨㄛˇ ㄇㄣ˙ ㄑㄩˋ ㄔ ㄏㄨㄛˇ ㄍㄨㄛ'),
        alternatives: ['(那|那就)?(我們)?(一起)?(去)?吃火鍋'],
      },
      {
        message: defineLine('change-of-plan-7', '那邊沒有捷運喔。', 'ㄋㄚˋ ㄅㄧㄢ ㄇㄟˊ ㄧㄡˇ ㄐㄧㄝˊ ㄩㄣˋ ㄛ'),
        draft: '我坐捷運',
        reply: defineLine('change-of-plan-8', '我坐公車', 'ㄨㄛˇ ㄗㄨㄛˋ ㄍㄨㄥ ㄔㄜ'),
        alternatives: [
          '(那)?(我|我們)?(坐|搭)公車(去|過去)?',
          '我(會|要|就|改)(坐|搭)公車(去)?',
          '我(坐|搭)巴士',
        ],
      },
    ],
    closingMessage: defineLine('change-of-plan-9', '好，星期三見！', 'ㄏㄠˇ ㄒㄧㄥ ㄑㄧˊ ㄙㄢ ㄐㄧㄢˋ'),
  },
  'good-morning': {
    turns: [
      {
        message: defineLine('good-morning-1', '早安！', 'ㄗㄠˇ ㄢ'),
        reply: defineLine('good-morning-2', '早安', 'ㄗㄠˇ ㄢ'),
        alternatives: ['早', '早上好'],
      },
      {
        message: defineLine('good-morning-3', '你在哪裡？', 'ㄋㄧˇ ㄗㄞˋ ㄋㄚˇ ㄌㄧˇ'),
        reply: defineLine('good-morning-4', '便利商店', 'ㄅㄧㄢˋ ㄌㄧˋ ㄕㄤ ㄉㄧㄢˋ'),
        alternatives: ['(我在|在)?(便利商店|超商)', '(我在|我現在在|在)便利商店(裡|裡面)?'],
      },
      {
        message: defineLine('good-morning-5', '你要買什麼？', 'ㄋㄧˇ ㄧㄠˋ ㄇㄞˇ ㄕㄣˊ ㄇㄜ˙'),
        reply: defineLine('good-morning-6', '咖啡', 'ㄎㄚ ㄈㄟ'),
        alternatives: [
          '(我)?(要|想)?(買)?(一杯|1杯)?咖啡',
          '(我)?想要(買)?(一杯)?咖啡',
          '(我)?(要|想)?買杯咖啡',
        ],
      },
      {
        message: defineLine('good-morning-7', '等一下怎麼去上班？', 'ㄉㄥˇ ㄧ ㄒㄧㄚˋ ㄗㄣˇ ㄇㄜ˙ ㄑㄩˋ ㄕㄤˋ ㄅㄢ'),
        reply: defineLine('good-morning-8', '腳踏車', 'ㄐㄧㄠˇ ㄊㄚˋ ㄔㄜ'),
        alternatives: [
          '(我)?(騎)?(腳踏車|單車|自行車)(去)?',
          '(我)?(要|會)?騎(腳踏車|單車|自行車)(去)?(上班)?',
        ],
      },
    ],
    closingMessage: defineLine('good-morning-9', '路上小心喔！', 'ㄌㄨˋ ㄕㄤˋ ㄒㄧㄠˇ ㄒㄧㄣ ㄛ'),
  },
  'small-favours': {
    turns: [
      {
        message: defineLine('small-favours-1', '我幫你買了一杯奶茶。', 'ㄨㄛˇ ㄅㄤ ㄋㄧˇ ㄇㄞˇ ㄌㄜ˙ ㄧ ㄅㄟ ㄋㄞˇ ㄔㄚˊ'),
        reply: defineLine('small-favours-2', '謝謝', 'ㄒㄧㄝˋ ㄒㄧㄝ˙'),
        alternatives: ['多謝', '謝了', '(非常|很)?(謝謝|感謝)(你)?', '太(感謝|謝謝)(你)?了'],
      },
      {
        message: defineLine('small-favours-3', '啊，我忘了拿吸管，對不起！', 'ㄚ ㄨㄛˇ ㄨㄤˋ ㄌㄜ˙ ㄋㄚˊ ㄒㄧ ㄍㄨㄢˇ ㄉㄨㄟˋ ㄅㄨˋ ㄑㄧˇ'),
        reply: defineLine('small-favours-4', '沒關係', 'ㄇㄟˊ ㄍㄨㄢ ㄒㄧˋ'),
        alternatives: ['沒事', '不要緊', '沒有關係', '(沒關係|沒事)的', '沒問題', '沒差'],
      },
      {
        message: defineLine('small-favours-5', '對了，謝謝你昨天借我傘。', 'ㄉㄨㄟˋ ㄌㄜ˙ ㄒㄧㄝˋ ㄒㄧㄝ˙ ㄋㄧˇ ㄗㄨㄛˊ ㄊㄧㄢ ㄐㄧㄝˋ ㄨㄛˇ ㄙㄢˇ'),
        reply: defineLine('small-favours-6', '不客氣', 'ㄅㄨˋ ㄎㄜˋ ㄑㄧˋ'),
        alternatives: ['不用客氣', '別客氣', '不會', '不用謝', '不謝', '沒什麼', '小事', '應該的'],
      },
      {
        message: defineLine('small-favours-7', '明天可以再借一次嗎？', 'ㄇㄧㄥˊ ㄊㄧㄢ ㄎㄜˇ ㄧˇ ㄗㄞˋ ㄐㄧㄝˋ ㄧ ㄘˋ ㄇㄚ˙'),
        reply: defineLine('small-favours-8', '沒問題', 'ㄇㄟˊ ㄨㄣˋ ㄊㄧˊ'),
        alternatives: ['(當然)?可以', '當然', '沒有問題', '好', '可以，沒問題'],
      },
    ],
    closingMessage: defineLine('small-favours-9', '你人真好！', 'ㄋㄧˇ ㄖㄣˊ ㄓㄣ ㄏㄠˇ'),
  },
  'night-market': {
    turns: [
      {
        message: defineLine('night-market-1', '晚上要不要去逛夜市？', 'ㄨㄢˇ ㄕㄤˋ ㄧㄠˋ ㄅㄨˋ ㄧㄠˋ ㄑㄩˋ ㄍㄨㄤˋ ㄧㄝˋ ㄕˋ'),
        reply: defineLine('night-market-2', '好啊！', 'ㄏㄠˇ ㄚ˙'),
        alternatives: [
          '好的',
          '可以',
          '當然(好|要)?',
          '沒問題',
          '要',
          'ok',
          '(我)?(要|想)去',
          '走吧',
        ],
      },
      {
        message: defineLine('night-market-3', '那我們七點見。', 'ㄋㄚˋ ㄨㄛˇ ㄇㄣ˙ ㄑㄧ ㄉㄧㄢˇ ㄐㄧㄢˋ'),
        reply: defineLine('night-market-4', '在哪裡？', 'ㄗㄞˋ ㄋㄚˇ ㄌㄧˇ'),
        alternatives: [
          '(我們)?(要)?(約)?(在)?哪(裡|邊|兒)?(見|見面)?',
          '(我們)?(要)?(約)?在(哪裡|什麼地方)(見|見面|碰面)?',
        ],
      },
      {
        message: defineLine('night-market-5', '捷運站二號出口。', 'ㄐㄧㄝˊ ㄩㄣˋ ㄓㄢˋ ㄦˋ ㄏㄠˋ ㄔㄨ ㄎㄡˇ'),
        reply: defineLine('night-market-6', '好，我知道了。', 'ㄏㄠˇ ㄨㄛˇ ㄓ ㄉㄠˋ ㄌㄜ˙'),
        alternatives: [
          '(我)?知道(了)?',
          '收到',
          '了解',
          '瞭解',
          '(我)?(了解|瞭解|懂|明白)了',
          '明白',
          '好(的)?',
          '沒問題',
        ],
      },
      {
        message: defineLine('night-market-7', '你想吃什麼？', 'ㄋㄧˇ ㄒㄧㄤˇ ㄔ ㄕㄣˊ ㄇㄜ˙'),
        reply: defineLine('night-market-8', '雞排，你呢？', 'ㄐㄧ ㄆㄞˊ ㄋㄧˇ ㄋㄜ˙'),
        alternatives: [
          '(我)?(想吃|要吃|吃)?(雞排|炸雞)，(那)?你(呢|想吃什麼)',
          '(我)?(要|想要|想要吃)(雞排|炸雞)，(那)?你呢',
          '(我想吃|我要吃)?(炸雞排|鹽酥雞|鹹酥雞)，你呢',
        ],
      },
    ],
    closingMessage: defineLine('night-market-9', '我要吃臭豆腐！', 'ㄨㄛˇ ㄧㄠˋ ㄔ ㄔㄡˋ ㄉㄡˋ ㄈㄨˇ'),
  },
};
