import { type Chat, defineLine } from '../chat';
import type { ChatId } from '../chatIds';

// prettier-ignore
export const FRIEND_CHATS: Record<ChatId<'friends'>, Chat> = {
  'a-new-friend': {
    turns: [
      {
        message: defineLine('a-new-friend-1', '很高興認識你！你來台灣多久了？', 'ㄏㄣˇ ㄍㄠ ㄒㄧㄥˋ ㄖㄣˋ ㄕˋ ㄋㄧˇ ㄋㄧˇ ㄌㄞˊ ㄊㄞˊ ㄨㄢ ㄉㄨㄛ ㄐㄧㄡˇ ㄌㄜ˙'),
        reply: defineLine('a-new-friend-2', '三個月了', 'ㄙㄢ ㄍㄜ˙ ㄩㄝˋ ㄌㄜ˙'),
        alternatives: ['(我來台灣|我來)?(已經|大概|差不多)?(三|3)個月(了)?'],
      },
      {
        message: defineLine('a-new-friend-3', '你是來工作的嗎？', 'ㄋㄧˇ ㄕˋ ㄌㄞˊ ㄍㄨㄥ ㄗㄨㄛˋ ㄉㄜ˙ ㄇㄚ˙'),
        reply: defineLine('a-new-friend-4', '我來學中文', 'ㄨㄛˇ ㄌㄞˊ ㄒㄩㄝˊ ㄓㄨㄥ ㄨㄣˊ'),
        alternatives: ['(不是，)?(我)?(是)?來(台灣)?(學|學習|念)(中文|華語)(的)?', '我在(台灣)?學中文'],
      },
      {
        message: defineLine('a-new-friend-5', '還習慣嗎？', 'ㄏㄞˊ ㄒㄧˊ ㄍㄨㄢˋ ㄇㄚ˙'),
        reply: defineLine('a-new-friend-6', '我很喜歡台灣', 'ㄨㄛˇ ㄏㄣˇ ㄒㄧˇ ㄏㄨㄢ ㄊㄞˊ ㄨㄢ'),
        alternatives: ['(習慣，)?(我)?(很|非常|超|真的很|好)?喜歡(台灣|這裡)'],
      },
      {
        message: defineLine('a-new-friend-7', '下次一起喝咖啡吧！', 'ㄒㄧㄚˋ ㄘˋ ㄧ ㄑㄧˇ ㄏㄜ ㄎㄚ ㄈㄟ ㄅㄚ˙'),
        reply: defineLine('a-new-friend-8', '好啊，下次見', 'ㄏㄠˇ ㄚ˙ ㄒㄧㄚˋ ㄘˋ ㄐㄧㄢˋ'),
        alternatives: ['(沒問題，)?(我們)?下次(再)?見', '再見'],
      },
    ],
    closingMessage: defineLine('a-new-friend-9', '再聊喔！', 'ㄗㄞˋ ㄌㄧㄠˊ ㄛ'),
  },
  'a-birthday': {
    turns: [
      {
        message: defineLine('a-birthday-1', '跟你說，今天是我的生日！', 'ㄍㄣ ㄋㄧˇ ㄕㄨㄛ ㄐㄧㄣ ㄊㄧㄢ ㄕˋ ㄨㄛˇ ㄉㄜ˙ ㄕㄥ ㄖˋ'),
        reply: defineLine('a-birthday-2', '祝你生日快樂！', 'ㄓㄨˋ ㄋㄧˇ ㄕㄥ ㄖˋ ㄎㄨㄞˋ ㄌㄜˋ'),
        alternatives: ['(真的嗎，)?(祝你)?生日快樂'],
      },
      {
        message: defineLine('a-birthday-3', '謝謝！晚上要不要來唱歌？', 'ㄒㄧㄝˋ ㄒㄧㄝ˙ ㄨㄢˇ ㄕㄤˋ ㄧㄠˋ ㄅㄨˋ ㄧㄠˋ ㄌㄞˊ ㄔㄤˋ ㄍㄜ'),
        reply: defineLine('a-birthday-4', '可是我唱得不好', 'ㄎㄜˇ ㄕˋ ㄨㄛˇ ㄔㄤˋ ㄉㄜ˙ ㄅㄨˋ ㄏㄠˇ'),
        alternatives: ['(可是|但是|不過|但)?我(唱歌|歌)?唱得不(太|是很)?好(聽)?', '(可是|但是|不過|但)?我不(太)?會唱(歌)?'],
      },
      {
        message: defineLine('a-birthday-5', '沒關係啦，開心就好。', 'ㄇㄟˊ ㄍㄨㄢ ㄒㄧˋ ㄌㄚ˙ ㄎㄞ ㄒㄧㄣ ㄐㄧㄡˋ ㄏㄠˇ'),
        reply: defineLine('a-birthday-6', '你想要什麼禮物？', 'ㄋㄧˇ ㄒㄧㄤˇ ㄧㄠˋ ㄕㄣˊ ㄇㄜ˙ ㄌㄧˇ ㄨˋ'),
        alternatives: ['(那)?(你)?(想要|要|喜歡|想收到)什麼(生日)?禮物'],
      },
      {
        message: defineLine('a-birthday-7', '不用啦，人來就好！', 'ㄅㄨˋ ㄩㄥˋ ㄌㄚ˙ ㄖㄣˊ ㄌㄞˊ ㄐㄧㄡˋ ㄏㄠˇ'),
        reply: defineLine('a-birthday-8', '那我帶蛋糕去', 'ㄋㄚˋ ㄨㄛˇ ㄉㄞˋ ㄉㄢˋ ㄍㄠ ㄑㄩˋ'),
        alternatives: ['(那)?我(就|會|來)?(帶|買)(一個|1個|個)?蛋糕(去|過去|來|給你)?'],
      },
    ],
    closingMessage: defineLine('a-birthday-9', '耶！我要吃魚口味的！', 'ㄧㄝ ㄨㄛˇ ㄧㄠˋ ㄔ ㄩˊ ㄎㄡˇ ㄨㄟˋ ㄉㄜ˙'),
  },
  'weekend-hike': {
    turns: [
      {
        message: defineLine('weekend-hike-1', '你週末有空嗎？', 'ㄋㄧˇ ㄓㄡ ㄇㄛˋ ㄧㄡˇ ㄎㄨㄥˋ ㄇㄚ˙'),
        reply: defineLine('weekend-hike-2', '我星期天有空', 'ㄨㄛˇ ㄒㄧㄥ ㄑㄧˊ ㄊㄧㄢ ㄧㄡˇ ㄎㄨㄥˋ'),
        alternatives: ['(有，)?(我)?(星期天|星期日|禮拜天|禮拜日|週日)(有空|可以|沒事|有時間)', '(星期天|星期日|禮拜天|週日)我(有空|可以|沒事)'],
      },
      {
        message: defineLine('weekend-hike-3', '要不要一起去爬象山？', 'ㄧㄠˋ ㄅㄨˋ ㄧㄠˋ ㄧ ㄑㄧˇ ㄑㄩˋ ㄆㄚˊ ㄒㄧㄤˋ ㄕㄢ'),
        reply: defineLine('weekend-hike-4', '會不會很累？', 'ㄏㄨㄟˋ ㄅㄨˋ ㄏㄨㄟˋ ㄏㄣˇ ㄌㄟˋ'),
        alternatives: ['(爬山)?會不會(很|太)?累', '(爬山)?(會)?(很|太)?累嗎'],
      },
      {
        message: defineLine('weekend-hike-5', '不會啦，半個小時就到了。', 'ㄅㄨˋ ㄏㄨㄟˋ ㄌㄚ˙ ㄅㄢˋ ㄍㄜ˙ ㄒㄧㄠˇ ㄕˊ ㄐㄧㄡˋ ㄉㄠˋ ㄌㄜ˙'),
        reply: defineLine('weekend-hike-6', '如果下雨怎麼辦？', 'ㄖㄨˊ ㄍㄨㄛˇ ㄒㄧㄚˋ ㄩˇ ㄗㄣˇ ㄇㄜ˙ ㄅㄢˋ'),
        alternatives: ['(那)?(如果|要是|萬一)?下雨(了|的話)?(要)?怎麼辦', '(那)?(如果|要是|萬一)下雨(的話)?呢'],
      },
      {
        message: defineLine('weekend-hike-7', '那就改去泡溫泉。', 'ㄋㄚˋ ㄐㄧㄡˋ ㄍㄞˇ ㄑㄩˋ ㄆㄠˋ ㄨㄣ ㄑㄩㄢˊ'),
        reply: defineLine('weekend-hike-8', '聽起來不錯', 'ㄊㄧㄥ ㄑㄧˇ ㄌㄞˊ ㄅㄨˋ ㄘㄨㄛˋ'),
        alternatives: ['聽起來(很|還|蠻|滿)?不錯', '聽起來很(好|棒)', '好主意', '不錯'],
      },
    ],
    closingMessage: defineLine('weekend-hike-9', '那就這麼說定了！', 'ㄋㄚˋ ㄐㄧㄡˋ ㄓㄜˋ ㄇㄜ˙ ㄕㄨㄛ ㄉㄧㄥˋ ㄌㄜ˙'),
  },
  'new-year': {
    turns: [
      {
        message: defineLine('new-year-1', '你過年要回國嗎？', 'ㄋㄧˇ ㄍㄨㄛˋ ㄋㄧㄢˊ ㄧㄠˋ ㄏㄨㄟˊ ㄍㄨㄛˊ ㄇㄚ˙'),
        reply: defineLine('new-year-2', '我會留在台灣', 'ㄨㄛˇ ㄏㄨㄟˋ ㄌㄧㄡˊ ㄗㄞˋ ㄊㄞˊ ㄨㄢ'),
        alternatives: ['(不會，|沒有，|不，|不回，)?(我)?(會|要)?(留在|待在|呆在|在|留)台灣(過年)?'],
      },
      {
        message: defineLine('new-year-3', '那來我家吃年夜飯吧！', 'ㄋㄚˋ ㄌㄞˊ ㄨㄛˇ ㄐㄧㄚ ㄔ ㄋㄧㄢˊ ㄧㄝˋ ㄈㄢˋ ㄅㄚ˙'),
        reply: defineLine('new-year-4', '真的可以嗎？', 'ㄓㄣ ㄉㄜ˙ ㄎㄜˇ ㄧˇ ㄇㄚ˙'),
        alternatives: ['(我)?真的(可以)?(去)?嗎', '(這樣)?(可以|方便)嗎'],
      },
      {
        message: defineLine('new-year-5', '當然！你有不吃的東西嗎？', 'ㄉㄤ ㄖㄢˊ ㄋㄧˇ ㄧㄡˇ ㄅㄨˋ ㄔ ㄉㄜ˙ ㄉㄨㄥ ㄒㄧ ㄇㄚ˙'),
        reply: defineLine('new-year-6', '我什麼都吃', 'ㄨㄛˇ ㄕㄣˊ ㄇㄜ˙ ㄉㄡ ㄔ'),
        alternatives: ['(沒有，)?(我)?(什麼)?都(吃|可以吃|可以|能吃)', '(沒有，)?我不挑(食)?'],
      },
      {
        message: defineLine('new-year-7', '太好了，除夕見！', 'ㄊㄞˋ ㄏㄠˇ ㄌㄜ˙ ㄔㄨˊ ㄒㄧˋ ㄐㄧㄢˋ'),
        reply: defineLine('new-year-8', '新年快樂！', 'ㄒㄧㄣ ㄋㄧㄢˊ ㄎㄨㄞˋ ㄌㄜˋ'),
        alternatives: ['(先)?(祝你)?(新年|新春)快樂', '新年好', '恭喜發財'],
      },
    ],
    closingMessage: defineLine('new-year-9', '新年快樂，恭喜發財！', 'ㄒㄧㄣ ㄋㄧㄢˊ ㄎㄨㄞˋ ㄌㄜˋ ㄍㄨㄥ ㄒㄧˇ ㄈㄚ ㄘㄞˊ'),
  },
};
