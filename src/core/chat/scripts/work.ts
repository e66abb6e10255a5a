import { type Chat, defineLine } from '../chat';
import type { ChatId } from '../chatIds';

// prettier-ignore
export const WORK_CHATS: Record<ChatId<'work'>, Chat> = {
  'calling-in-sick': {
    turns: [
      {
        message: defineLine('calling-in-sick-1', '早，你今天會進公司嗎？', 'ㄗㄠˇ ㄋㄧˇ ㄐㄧㄣ ㄊㄧㄢ ㄏㄨㄟˋ ㄐㄧㄣˋ ㄍㄨㄥ ㄙ ㄇㄚ˙'),
        reply: defineLine('calling-in-sick-2', '不好意思，我感冒了', 'ㄅㄨˋ ㄏㄠˇ ㄧˋ ㄙ ㄨㄛˇ ㄍㄢˇ ㄇㄠˋ ㄌㄜ˙'),
        alternatives: ['(我)?(今天|好像)?感冒了'],
      },
      {
        message: defineLine('calling-in-sick-3', '還好嗎？有沒有發燒？', 'ㄏㄞˊ ㄏㄠˇ ㄇㄚ˙ ㄧㄡˇ ㄇㄟˊ ㄧㄡˇ ㄈㄚ ㄕㄠ'),
        reply: defineLine('calling-in-sick-4', '有一點發燒', 'ㄧㄡˇ ㄧ ㄉㄧㄢˇ ㄈㄚ ㄕㄠ'),
        alternatives: ['(有，)?(我)?(有)?(一點|一點點)(發燒)?', '(我)?有點發燒'],
      },
      {
        message: defineLine('calling-in-sick-5', '那你不要勉強。', 'ㄋㄚˋ ㄋㄧˇ ㄅㄨˋ ㄧㄠˋ ㄇㄧㄢˇ ㄑㄧㄤˇ'),
        reply: defineLine('calling-in-sick-6', '我想請一天假', 'ㄨㄛˇ ㄒㄧㄤˇ ㄑㄧㄥˇ ㄧ ㄊㄧㄢ ㄐㄧㄚˋ'),
        alternatives: ['(我)?(今天)?(想|要|想要)(請(一|1)天(的)?(假|病假)|請假((一|1)天)?)', '(我)?可以請(一|1)天假嗎'],
      },
      {
        message: defineLine('calling-in-sick-7', '沒問題，記得去看醫生。', 'ㄇㄟˊ ㄨㄣˋ ㄊㄧˊ ㄐㄧˋ ㄉㄜˊ ㄑㄩˋ ㄎㄢˋ ㄧ ㄕㄥ'),
        reply: defineLine('calling-in-sick-8', '好，謝謝關心', 'ㄏㄠˇ ㄒㄧㄝˋ ㄒㄧㄝ˙ ㄍㄨㄢ ㄒㄧㄣ'),
        alternatives: ['(我會的，|我會，)?(謝謝|感謝)(你|老闆)?(的關心|關心)?'],
      },
    ],
    closingMessage: defineLine('calling-in-sick-9', '好好休息，早日康復！', 'ㄏㄠˇ ㄏㄠˇ ㄒㄧㄡ ㄒㄧˊ ㄗㄠˇ ㄖˋ ㄎㄤ ㄈㄨˋ'),
  },
  'at-the-clinic': {
    turns: [
      {
        message: defineLine('at-the-clinic-1', '您好，這裡是安心診所。', 'ㄋㄧㄣˊ ㄏㄠˇ ㄓㄜˋ ㄌㄧˇ ㄕˋ ㄢ ㄒㄧㄣ ㄓㄣˇ ㄙㄨㄛˇ'),
        reply: defineLine('at-the-clinic-2', '我想掛號', 'ㄨㄛˇ ㄒㄧㄤˇ ㄍㄨㄚˋ ㄏㄠˋ'),
        alternatives: ['(我)?(想|要|想要)(掛號|預約)(看醫生|看診)?', '(我)?(想|要|想要)看(醫生|病)', '可以掛號嗎'],
      },
      {
        message: defineLine('at-the-clinic-3', '請問哪裡不舒服？', 'ㄑㄧㄥˇ ㄨㄣˋ ㄋㄚˇ ㄌㄧˇ ㄅㄨˋ ㄕㄨ ㄈㄨˊ'),
        reply: defineLine('at-the-clinic-4', '我肚子痛', 'ㄨㄛˇ ㄉㄨˋ ㄗ˙ ㄊㄨㄥˋ'),
        alternatives: ['(我|我的)?(肚子|胃)(很|好|有點|有一點)?(痛|疼|不舒服)'],
      },
      {
        message: defineLine('at-the-clinic-5', '以前有來過嗎？', 'ㄧˇ ㄑㄧㄢˊ ㄧㄡˇ ㄌㄞˊ ㄍㄨㄛˋ ㄇㄚ˙'),
        reply: defineLine('at-the-clinic-6', '沒有，這是第一次', 'ㄇㄟˊ ㄧㄡˇ ㄓㄜˋ ㄕˋ ㄉㄧˋ ㄧ ㄘˋ'),
        alternatives: ['(沒有，|沒來過，)?(這是|這是我|我是|我|是)?第(一|1)次(來|去)?', '沒(有)?來過', '沒有'],
      },
      {
        message: defineLine('at-the-clinic-7', '好的，您是十二號，請帶健保卡。', 'ㄏㄠˇ ㄉㄜ˙ ㄋㄧㄣˊ ㄕˋ ㄕˊ ㄦˋ ㄏㄠˋ ㄑㄧㄥˇ ㄉㄞˋ ㄐㄧㄢˋ ㄅㄠˇ ㄎㄚˇ'),
        reply: defineLine('at-the-clinic-8', '我要幾點到？', 'ㄨㄛˇ ㄧㄠˋ ㄐㄧˇ ㄉㄧㄢˇ ㄉㄠˋ'),
        alternatives: ['(那)?(我)?(大概)?(要|應該|該|需要)(幾點|什麼時候)(到|去|過去|來)', '(我)?幾點(要)?(到|過去)'],
      },
    ],
    closingMessage: defineLine('at-the-clinic-9', '十點半以前到就可以了。', 'ㄕˊ ㄉㄧㄢˇ ㄅㄢˋ ㄧˇ ㄑㄧㄢˊ ㄉㄠˋ ㄐㄧㄡˋ ㄎㄜˇ ㄧˇ ㄌㄜ˙'),
  },
  'moving-a-lesson': {
    turns: [
      {
        message: defineLine('moving-a-lesson-1', '明天的中文課，你可以來嗎？', 'ㄇㄧㄥˊ ㄊㄧㄢ ㄉㄜ˙ ㄓㄨㄥ ㄨㄣˊ ㄎㄜˋ ㄋㄧˇ ㄎㄜˇ ㄧˇ ㄌㄞˊ ㄇㄚ˙'),
        reply: defineLine('moving-a-lesson-2', '老師，我明天要加班', 'ㄌㄠˇ ㄕ ㄨㄛˇ ㄇㄧㄥˊ ㄊㄧㄢ ㄧㄠˋ ㄐㄧㄚ ㄅㄢ'),
        alternatives: ['(老師，)?(不好意思，|對不起，|抱歉，)?(我明天|明天我|明天|我)(要|得|需要|必須)加班'],
      },
      {
        message: defineLine('moving-a-lesson-3', '沒關係，要改時間嗎？', 'ㄇㄟˊ ㄍㄨㄢ ㄒㄧˋ ㄧㄠˋ ㄍㄞˇ ㄕˊ ㄐㄧㄢ ㄇㄚ˙'),
        reply: defineLine('moving-a-lesson-4', '星期五可以嗎？', 'ㄒㄧㄥ ㄑㄧˊ ㄨˇ ㄎㄜˇ ㄧˇ ㄇㄚ˙'),
        alternatives: ['(那)?(改|改到|改成)?(星期|禮拜|週)五(可以嗎|好嗎|方便嗎|行嗎|好不好|可不可以)', '可以(改|改到|改成)(星期|禮拜|週)五嗎'],
      },
      {
        message: defineLine('moving-a-lesson-5', '可以。功課寫完了嗎？', 'ㄎㄜˇ ㄧˇ ㄍㄨㄥ ㄎㄜˋ ㄒㄧㄝˇ ㄨㄢˊ ㄌㄜ˙ ㄇㄚ˙'),
        reply: defineLine('moving-a-lesson-6', '還沒，我覺得有點難', 'ㄏㄞˊ ㄇㄟˊ ㄨㄛˇ ㄐㄩㄝˊ ㄉㄜ˙ ㄧㄡˇ ㄉㄧㄢˇ ㄋㄢˊ'),
        alternatives: ['(我)?還沒(有)?(寫完)?，(我覺得|覺得)?(功課)?有(一)?點難'],
      },
      {
        message: defineLine('moving-a-lesson-7', '慢慢來，你已經進步很多了。', 'ㄇㄢˋ ㄇㄢˋ ㄌㄞˊ ㄋㄧˇ ㄧˇ ㄐㄧㄥ ㄐㄧㄣˋ ㄅㄨˋ ㄏㄣˇ ㄉㄨㄛ ㄌㄜ˙'),
        reply: defineLine('moving-a-lesson-8', '是老師教得好', 'ㄕˋ ㄌㄠˇ ㄕ ㄐㄧㄠ ㄉㄜ˙ ㄏㄠˇ'),
        alternatives: ['(是|因為|是因為|那是因為|都是)?(老師|你|老師你)教得(很)?好'],
      },
    ],
    closingMessage: defineLine('moving-a-lesson-9', '哈哈，星期五見！', 'ㄏㄚ ㄏㄚ ㄒㄧㄥ ㄑㄧˊ ㄨˇ ㄐㄧㄢˋ'),
  },
  'a-haircut': {
    turns: [
      {
        message: defineLine('a-haircut-1', '你好，要預約嗎？', 'ㄋㄧˇ ㄏㄠˇ ㄧㄠˋ ㄩˋ ㄩㄝ ㄇㄚ˙'),
        reply: defineLine('a-haircut-2', '我想剪頭髮', 'ㄨㄛˇ ㄒㄧㄤˇ ㄐㄧㄢˇ ㄊㄡˊ ㄈㄚˇ'),
        alternatives: ['(對，|要，)?(我)?(想|要|想要)(預約)?剪(頭髮|髮)'],
      },
      {
        message: defineLine('a-haircut-3', '想約哪一天？', 'ㄒㄧㄤˇ ㄩㄝ ㄋㄚˇ ㄧ ㄊㄧㄢ'),
        reply: defineLine('a-haircut-4', '這個星期六', 'ㄓㄜˋ ㄍㄜ˙ ㄒㄧㄥ ㄑㄧˊ ㄌㄧㄡˋ'),
        alternatives: ['(我想約|約)?(這個|這)?(星期|禮拜|週)六(可以嗎)?'],
      },
      {
        message: defineLine('a-haircut-5', '早上滿了，下午兩點或四點可以。', 'ㄗㄠˇ ㄕㄤˋ ㄇㄢˇ ㄌㄜ˙ ㄒㄧㄚˋ ㄨˇ ㄌㄧㄤˇ ㄉㄧㄢˇ ㄏㄨㄛˋ ㄙˋ ㄉㄧㄢˇ ㄎㄜˇ ㄧˇ'),
        reply: defineLine('a-haircut-6', '兩點比較好', 'ㄌㄧㄤˇ ㄉㄧㄢˇ ㄅㄧˇ ㄐㄧㄠˋ ㄏㄠˇ'),
        alternatives: ['(那|那就|我要)?(下午)?(兩點|2點|2:00)(比較好|比較方便|好了|可以|更好)?'],
      },
      {
        message: defineLine('a-haircut-7', '好的，想剪多短？', 'ㄏㄠˇ ㄉㄜ˙ ㄒㄧㄤˇ ㄐㄧㄢˇ ㄉㄨㄛ ㄉㄨㄢˇ'),
        reply: defineLine('a-haircut-8', '不要太短', 'ㄅㄨˋ ㄧㄠˋ ㄊㄞˋ ㄉㄨㄢˇ'),
        alternatives: ['(請)?(不要|不用|別)(剪|剪得)?太短(就好)?', '修一下就好'],
      },
    ],
    closingMessage: defineLine('a-haircut-9', '了解，星期六見！', 'ㄌㄧㄠˇ ㄐㄧㄝˇ ㄒㄧㄥ ㄑㄧˊ ㄌㄧㄡˋ ㄐㄧㄢˋ'),
  },
};
