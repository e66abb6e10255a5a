import { defineItem } from './courseItem';

const ERRANDS = [
  defineItem('sentence-how-much', '這個多少錢？', 'ㄓㄜˋ ㄍㄜ˙ ㄉㄨㄛ ㄕㄠˇ ㄑㄧㄢˊ'),
  defineItem('sentence-no-bag', '我不需要袋子。', 'ㄨㄛˇ ㄅㄨˋ ㄒㄩ ㄧㄠˋ ㄉㄞˋ ㄗ˙'),
  defineItem('sentence-easycard', '可以用悠遊卡嗎？', 'ㄎㄜˇ ㄧˇ ㄩㄥˋ ㄧㄡ ㄧㄡˊ ㄎㄚˇ ㄇㄚ˙'),
  defineItem(
    'sentence-bubble-tea',
    '我要一杯珍珠奶茶。',
    'ㄨㄛˇ ㄧㄠˋ ㄧ ㄅㄟ ㄓㄣ ㄓㄨ ㄋㄞˇ ㄔㄚˊ',
  ),
  defineItem('sentence-half-sugar', '半糖少冰，謝謝。', 'ㄅㄢˋ ㄊㄤˊ ㄕㄠˇ ㄅㄧㄥ ㄒㄧㄝˋ ㄒㄧㄝ˙'),
  defineItem(
    'sentence-mrt-station',
    '請問捷運站在哪裡？',
    'ㄑㄧㄥˇ ㄨㄣˋ ㄐㄧㄝˊ ㄩㄣˋ ㄓㄢˋ ㄗㄞˋ ㄋㄚˇ ㄌㄧˇ',
  ),
  defineItem(
    'sentence-lunchbox',
    '我要外帶一個便當。',
    'ㄨㄛˇ ㄧㄠˋ ㄨㄞˋ ㄉㄞˋ ㄧ ㄍㄜ˙ ㄅㄧㄢˋ ㄉㄤ',
  ),
  defineItem(
    'sentence-not-understand',
    '不好意思，我聽不懂。',
    'ㄅㄨˋ ㄏㄠˇ ㄧˋ ㄙ ㄨㄛˇ ㄊㄧㄥ ㄅㄨˋ ㄉㄨㄥˇ',
  ),
  defineItem('sentence-slower', '可以說慢一點嗎？', 'ㄎㄜˇ ㄧˇ ㄕㄨㄛ ㄇㄢˋ ㄧ ㄉㄧㄢˇ ㄇㄚ˙'),
  defineItem(
    'sentence-learning',
    '我在台灣學中文。',
    'ㄨㄛˇ ㄗㄞˋ ㄊㄞˊ ㄨㄢ ㄒㄩㄝˊ ㄓㄨㄥ ㄨㄣˊ',
  ),
];

const MESSAGES = [
  defineItem('sentence-eaten', '你吃飽了嗎？', 'ㄋㄧˇ ㄔ ㄅㄠˇ ㄌㄜ˙ ㄇㄚ˙'),
  defineItem('sentence-free-weekend', '你週末有空嗎？', 'ㄋㄧˇ ㄓㄡ ㄇㄛˋ ㄧㄡˇ ㄎㄨㄥˋ ㄇㄚ˙'),
  defineItem(
    'sentence-night-market',
    '要不要一起去逛夜市？',
    'ㄧㄠˋ ㄅㄨˋ ㄧㄠˋ ㄧ ㄑㄧˇ ㄑㄩˋ ㄍㄨㄤˋ ㄧㄝˋ ㄕˋ',
  ),
  defineItem('sentence-tomorrow', '沒問題，明天見！', 'ㄇㄟˊ ㄨㄣˋ ㄊㄧˊ ㄇㄧㄥˊ ㄊㄧㄢ ㄐㄧㄢˋ'),
  defineItem(
    'sentence-exit-two',
    '我們約在二號出口。',
    'ㄨㄛˇ ㄇㄣ˙ ㄩㄝ ㄗㄞˋ ㄦˋ ㄏㄠˋ ㄔㄨ ㄎㄡˇ',
  ),
  defineItem(
    'sentence-umbrella',
    '外面在下雨，記得帶傘。',
    'ㄨㄞˋ ㄇㄧㄢˋ ㄗㄞˋ ㄒㄧㄚˋ ㄩˇ ㄐㄧˋ ㄉㄜˊ ㄉㄞˋ ㄙㄢˇ',
  ),
  defineItem(
    'sentence-late',
    '抱歉，我會晚十分鐘到。',
    'ㄅㄠˋ ㄑㄧㄢˋ ㄨㄛˇ ㄏㄨㄟˋ ㄨㄢˇ ㄕˊ ㄈㄣ ㄓㄨㄥ ㄉㄠˋ',
  ),
  defineItem(
    'sentence-almost-there',
    '我快到了，等我一下。',
    'ㄨㄛˇ ㄎㄨㄞˋ ㄉㄠˋ ㄌㄜ˙ ㄉㄥˇ ㄨㄛˇ ㄧ ㄒㄧㄚˋ',
  ),
  defineItem('sentence-home-safe', '到家跟我說一聲。', 'ㄉㄠˋ ㄐㄧㄚ ㄍㄣ ㄨㄛˇ ㄕㄨㄛ ㄧ ㄕㄥ'),
  defineItem('sentence-birthday', '祝你生日快樂！', 'ㄓㄨˋ ㄋㄧˇ ㄕㄥ ㄖˋ ㄎㄨㄞˋ ㄌㄜˋ'),
];

export const SENTENCE_ROUNDS = [
  { theme: 'errands', items: ERRANDS },
  { theme: 'messages', items: MESSAGES },
] as const;
