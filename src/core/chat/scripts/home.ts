import { type Chat, defineLine } from '../chat';
import type { ChatId } from '../chatIds';

// prettier-ignore
export const HOME_CHATS: Record<ChatId<'home'>, Chat> = {
  'the-landlord': {
    turns: [
      {
        message: defineLine('the-landlord-1', '你好，找我有什麼事嗎？', 'ㄋㄧˇ ㄏㄠˇ ㄓㄠˇ ㄨㄛˇ ㄧㄡˇ ㄕㄣˊ ㄇㄜ˙ ㄕˋ ㄇㄚ˙'),
        reply: defineLine('the-landlord-2', '冷氣壞了', 'ㄌㄥˇ ㄑㄧˋ ㄏㄨㄞˋ ㄌㄜ˙'),
        alternatives: ['(房東，)?(我的|房間的|我房間的|家裡的)?(冷氣|冷氣機|空調)(好像)?(壞|壞掉|故障)了'],
      },
      {
        message: defineLine('the-landlord-3', '什麼時候開始的？', 'ㄕㄣˊ ㄇㄜ˙ ㄕˊ ㄏㄡˋ ㄎㄞ ㄕˇ ㄉㄜ˙'),
        reply: defineLine('the-landlord-4', '昨天晚上', 'ㄗㄨㄛˊ ㄊㄧㄢ ㄨㄢˇ ㄕㄤˋ'),
        alternatives: ['(是|從|是從)?(昨天晚上|昨晚)(開始|開始的|壞的)?'],
      },
      {
        message: defineLine('the-landlord-5', '我請師傅去修。你明天在家嗎？', 'ㄨㄛˇ ㄑㄧㄥˇ ㄕ ㄈㄨˋ ㄑㄩˋ ㄒㄧㄡ ㄋㄧˇ ㄇㄧㄥˊ ㄊㄧㄢ ㄗㄞˋ ㄐㄧㄚ ㄇㄚ˙'),
        reply: defineLine('the-landlord-6', '我下午在家', 'ㄨㄛˇ ㄒㄧㄚˋ ㄨˇ ㄗㄞˋ ㄐㄧㄚ'),
        alternatives: ['(我)?(明天)?下午(會|都)?在(家)?', '(明天)?下午我(會|都)?在(家)?'],
      },
      {
        message: defineLine('the-landlord-7', '那就約明天下午三點。', 'ㄋㄚˋ ㄐㄧㄡˋ ㄩㄝ ㄇㄧㄥˊ ㄊㄧㄢ ㄒㄧㄚˋ ㄨˇ ㄙㄢ ㄉㄧㄢˇ'),
        reply: defineLine('the-landlord-8', '好的，麻煩你了', 'ㄏㄠˇ ㄉㄜ˙ ㄇㄚˊ ㄈㄢˊ ㄋㄧˇ ㄌㄜ˙'),
        alternatives: ['(謝謝，)?(那就|那)?麻煩(你)?了', '(再)?麻煩你', '謝謝(你|房東)?'],
      },
    ],
    closingMessage: defineLine('the-landlord-9', '不會，應該的。', 'ㄅㄨˋ ㄏㄨㄟˋ ㄧㄥ ㄍㄞ ㄉㄜ˙'),
  },
  'paying-the-rent': {
    turns: [
      {
        message: defineLine('paying-the-rent-1', '提醒你，這個月的房租還沒繳喔。', 'ㄊㄧˊ ㄒㄧㄥˇ ㄋㄧˇ ㄓㄜˋ ㄍㄜ˙ ㄩㄝˋ ㄉㄜ˙ ㄈㄤˊ ㄗㄨ ㄏㄞˊ ㄇㄟˊ ㄐㄧㄠˇ ㄛ'),
        reply: defineLine('paying-the-rent-2', '不好意思，我忘了', 'ㄅㄨˋ ㄏㄠˇ ㄧˋ ㄙ ㄨㄛˇ ㄨㄤˋ ㄌㄜ˙'),
        alternatives: ['(我)?(忘|忘記)(繳|付)?了'],
      },
      {
        message: defineLine('paying-the-rent-3', '沒關係，什麼時候方便？', 'ㄇㄟˊ ㄍㄨㄢ ㄒㄧˋ ㄕㄣˊ ㄇㄜ˙ ㄕˊ ㄏㄡˋ ㄈㄤ ㄅㄧㄢˋ'),
        reply: defineLine('paying-the-rent-4', '我今天就轉帳', 'ㄨㄛˇ ㄐㄧㄣ ㄊㄧㄢ ㄐㄧㄡˋ ㄓㄨㄢˇ ㄓㄤˋ'),
        alternatives: ['(我)?今天(就|會|就會)?(去)?(轉帳|匯款|轉|匯)(給你|過去)?'],
      },
      {
        message: defineLine('paying-the-rent-5', '還有電費也要一起喔。', 'ㄏㄞˊ ㄧㄡˇ ㄉㄧㄢˋ ㄈㄟˋ ㄧㄝˇ ㄧㄠˋ ㄧ ㄑㄧˇ ㄛ'),
        reply: defineLine('paying-the-rent-6', '電費是多少？', 'ㄉㄧㄢˋ ㄈㄟˋ ㄕˋ ㄉㄨㄛ ㄕㄠˇ'),
        alternatives: ['(這個月)?(的)?電費(是|要)?多少(錢)?', '多少錢'],
      },
      {
        message: defineLine('paying-the-rent-7', '八百元。', 'ㄅㄚ ㄅㄞˇ ㄩㄢˊ'),
        reply: defineLine('paying-the-rent-8', '我已經轉好了', 'ㄨㄛˇ ㄧˇ ㄐㄧㄥ ㄓㄨㄢˇ ㄏㄠˇ ㄌㄜ˙'),
        alternatives: ['(我)?(已經)?(轉|匯)(好|過去|給你)?了', '(我)?(已經)?(轉帳|匯款)(給你)?了'],
      },
    ],
    closingMessage: defineLine('paying-the-rent-9', '收到了，謝謝！', 'ㄕㄡ ㄉㄠˋ ㄌㄜ˙ ㄒㄧㄝˋ ㄒㄧㄝ˙'),
  },
  'rubbish-truck': {
    turns: [
      {
        message: defineLine('rubbish-truck-1', '你剛搬來，有問題可以問我。', 'ㄋㄧˇ ㄍㄤ ㄅㄢ ㄌㄞˊ ㄧㄡˇ ㄨㄣˋ ㄊㄧˊ ㄎㄜˇ ㄧˇ ㄨㄣˋ ㄨㄛˇ'),
        reply: defineLine('rubbish-truck-2', '垃圾車幾點來？', 'ㄌㄜˋ ㄙㄜˋ ㄔㄜ ㄐㄧˇ ㄉㄧㄢˇ ㄌㄞˊ'),
        alternatives: ['垃圾車(是)?(幾點|什麼時候)(會)?(來|到)'],
      },
      {
        message: defineLine('rubbish-truck-3', '晚上七點半。', 'ㄨㄢˇ ㄕㄤˋ ㄑㄧ ㄉㄧㄢˇ ㄅㄢˋ'),
        reply: defineLine('rubbish-truck-4', '要在哪裡等？', 'ㄧㄠˋ ㄗㄞˋ ㄋㄚˇ ㄌㄧˇ ㄉㄥˇ'),
        alternatives: ['(那)?(我)?(要|應該|該)?(在|去)哪(裡|邊|兒)?等(垃圾車)?'],
      },
      {
        message: defineLine('rubbish-truck-5', '巷子口，聽到音樂就下樓。', 'ㄒㄧㄤˋ ㄗ˙ ㄎㄡˇ ㄊㄧㄥ ㄉㄠˋ ㄧㄣ ㄩㄝˋ ㄐㄧㄡˋ ㄒㄧㄚˋ ㄌㄡˊ'),
        reply: defineLine('rubbish-truck-6', '每天都有嗎？', 'ㄇㄟˇ ㄊㄧㄢ ㄉㄡ ㄧㄡˇ ㄇㄚ˙'),
        alternatives: ['(垃圾車)?(每天|天天)(都)?(有|來|會來)嗎', '是不是每天都(有|來|會來)'],
      },
      {
        message: defineLine('rubbish-truck-7', '星期三和星期天沒有。', 'ㄒㄧㄥ ㄑㄧˊ ㄙㄢ ㄏㄢˋ ㄒㄧㄥ ㄑㄧˊ ㄊㄧㄢ ㄇㄟˊ ㄧㄡˇ'),
        reply: defineLine('rubbish-truck-8', '謝謝你告訴我', 'ㄒㄧㄝˋ ㄒㄧㄝ˙ ㄋㄧˇ ㄍㄠˋ ㄙㄨˋ ㄨㄛˇ'),
        alternatives: ['(我知道了，|知道了，|了解，|瞭解，)?(謝謝|感謝)(你)?(告訴我|跟我說)?'],
      },
    ],
    closingMessage: defineLine('rubbish-truck-9', '不客氣，晚上一起去吧！', 'ㄅㄨˋ ㄎㄜˋ ㄑㄧˋ ㄨㄢˇ ㄕㄤˋ ㄧ ㄑㄧˇ ㄑㄩˋ ㄅㄚ˙'),
  },
  'a-parcel': {
    turns: [
      {
        message: defineLine('a-parcel-1', '你好，管理室有你的包裹。', 'ㄋㄧˇ ㄏㄠˇ ㄍㄨㄢˇ ㄌㄧˇ ㄕˋ ㄧㄡˇ ㄋㄧˇ ㄉㄜ˙ ㄅㄠ ㄍㄨㄛˇ'),
        reply: defineLine('a-parcel-2', '我現在不在家', 'ㄨㄛˇ ㄒㄧㄢˋ ㄗㄞˋ ㄅㄨˋ ㄗㄞˋ ㄐㄧㄚ'),
        alternatives: ['(可是|但是)?(我)?(現在|目前)?不在家', '現在我不在家', '我(現在)?在外面'],
      },
      {
        message: defineLine('a-parcel-3', '你什麼時候回來？', 'ㄋㄧˇ ㄕㄣˊ ㄇㄜ˙ ㄕˊ ㄏㄡˋ ㄏㄨㄟˊ ㄌㄞˊ'),
        reply: defineLine('a-parcel-4', '晚上八點左右', 'ㄨㄢˇ ㄕㄤˋ ㄅㄚ ㄉㄧㄢˇ ㄗㄨㄛˇ ㄧㄡˋ'),
        alternatives: ['(我)?(大概|大約)?(今天晚上|晚上|今晚)(八點|8點|8:00)(左右)?(回去|回來|回家|到家)?', '(晚上)?大概(八|8)點(左右)?'],
      },
      {
        message: defineLine('a-parcel-5', '我七點就下班了耶。', 'ㄨㄛˇ ㄑㄧ ㄉㄧㄢˇ ㄐㄧㄡˋ ㄒㄧㄚˋ ㄅㄢ ㄌㄜ˙ ㄧㄝ'),
        reply: defineLine('a-parcel-6', '那我明天再拿', 'ㄋㄚˋ ㄨㄛˇ ㄇㄧㄥˊ ㄊㄧㄢ ㄗㄞˋ ㄋㄚˊ'),
        alternatives: ['(那)?(我)?(就)?明天(再)?(去|來|過去)?(拿|領)(包裹)?(好了)?'],
      },
      {
        message: defineLine('a-parcel-7', '可是上面寫要冷藏喔。', 'ㄎㄜˇ ㄕˋ ㄕㄤˋ ㄇㄧㄢˋ ㄒㄧㄝˇ ㄧㄠˋ ㄌㄥˇ ㄘㄤˊ ㄛ'),
        reply: defineLine('a-parcel-8', '可以幫我放冰箱嗎？', 'ㄎㄜˇ ㄧˇ ㄅㄤ ㄨㄛˇ ㄈㄤˋ ㄅㄧㄥ ㄒㄧㄤ ㄇㄚ˙'),
        alternatives: ['(那)?(你)?(可以|能)(先)?幫我放(在|到|進)?冰箱(裡)?嗎', '(請|麻煩|麻煩你|可不可以)幫我放(在|到|進)?冰箱(裡)?'],
      },
    ],
    closingMessage: defineLine('a-parcel-9', '沒問題，交給我。', 'ㄇㄟˊ ㄨㄣˋ ㄊㄧˊ ㄐㄧㄠ ㄍㄟˇ ㄨㄛˇ'),
  },
  'typhoon-day': {
    turns: [
      {
        message: defineLine('typhoon-day-1', '颱風要來了，你知道嗎？', 'ㄊㄞˊ ㄈㄥ ㄧㄠˋ ㄌㄞˊ ㄌㄜ˙ ㄋㄧˇ ㄓ ㄉㄠˋ ㄇㄚ˙'),
        reply: defineLine('typhoon-day-2', '明天要上班嗎？', 'ㄇㄧㄥˊ ㄊㄧㄢ ㄧㄠˋ ㄕㄤˋ ㄅㄢ ㄇㄚ˙'),
        alternatives: ['(那)?(我們)?明天(還)?(要|需要)(去)?上班嗎', '(那)?明天(我們)?(要不要上班|要上班嗎)'],
      },
      {
        message: defineLine('typhoon-day-3', '不用，放颱風假！', 'ㄅㄨˋ ㄩㄥˋ ㄈㄤˋ ㄊㄞˊ ㄈㄥ ㄐㄧㄚˋ'),
        reply: defineLine('typhoon-day-4', '我要準備什麼？', 'ㄨㄛˇ ㄧㄠˋ ㄓㄨㄣˇ ㄅㄟˋ ㄕㄣˊ ㄇㄜ˙'),
        alternatives: ['(那)?(我)?(要|需要|應該|該)準備(些)?什麼(東西)?'],
      },
      {
        message: defineLine('typhoon-day-5', '水、泡麵，還有手電筒。', 'ㄕㄨㄟˇ ㄆㄠˋ ㄇㄧㄢˋ ㄏㄞˊ ㄧㄡˇ ㄕㄡˇ ㄉㄧㄢˋ ㄊㄨㄥˇ'),
        reply: defineLine('typhoon-day-6', '我現在去買', 'ㄨㄛˇ ㄒㄧㄢˋ ㄗㄞˋ ㄑㄩˋ ㄇㄞˇ'),
        alternatives: ['(那)?(我)?(現在|馬上)(就)?(去|出去|出門)買'],
      },
      {
        message: defineLine('typhoon-day-7', '你那邊下雨了嗎？', 'ㄋㄧˇ ㄋㄚˋ ㄅㄧㄢ ㄒㄧㄚˋ ㄩˇ ㄌㄜ˙ ㄇㄚ˙'),
        reply: defineLine('typhoon-day-8', '雨下得很大', 'ㄩˇ ㄒㄧㄚˋ ㄉㄜ˙ ㄏㄣˇ ㄉㄚˋ'),
        alternatives: ['(對，|有，)?(這邊|這裡|外面|現在)?雨(下得)?(很|好|超|非常)大', '(這邊|這裡|外面)?(在|正在)?下大雨(了)?', '下得(很|好|超)大'],
      },
    ],
    closingMessage: defineLine('typhoon-day-9', '買完快回家，注意安全！', 'ㄇㄞˇ ㄨㄢˊ ㄎㄨㄞˋ ㄏㄨㄟˊ ㄐㄧㄚ ㄓㄨˋ ㄧˋ ㄢ ㄑㄩㄢˊ'),
  },
};
