export const SCHOOL_PACKS = [
  {
    id: 'campus',
    itemTable: `
      word-school 學校 ㄒㄩㄝˊ ㄒㄧㄠˋ
      word-student 學生 ㄒㄩㄝˊ ㄕㄥ
      word-classmate 同學 ㄊㄨㄥˊ ㄒㄩㄝˊ
      word-university 大學 ㄉㄚˋ ㄒㄩㄝˊ
      word-senior-high-school 高中 ㄍㄠ ㄓㄨㄥ
      word-junior-high-school 國中 ㄍㄨㄛˊ ㄓㄨㄥ
      word-primary-school 小學 ㄒㄧㄠˇ ㄒㄩㄝˊ
      word-classroom 教室 ㄐㄧㄠˋ ㄕˋ
      word-library 圖書館 ㄊㄨˊ ㄕㄨ ㄍㄨㄢˇ
      word-dormitory 宿舍 ㄙㄨˋ ㄕㄜˋ
      word-class 班 ㄅㄢ
      word-lesson 課 ㄎㄜˋ
      word-attend-class 上課 ㄕㄤˋ ㄎㄜˋ
      word-finish-class 下課 ㄒㄧㄚˋ ㄎㄜˋ
      word-go-to-school 上學 ㄕㄤˋ ㄒㄩㄝˊ
      word-semester 學期 ㄒㄩㄝˊ ㄑㄧˊ
      word-summer-holidays 暑假 ㄕㄨˇ ㄐㄧㄚˋ
      word-winter-holidays 寒假 ㄏㄢˊ ㄐㄧㄚˋ
      word-scholarship 獎學金 ㄐㄧㄤˇ ㄒㄩㄝˊ ㄐㄧㄣ
      word-graduate 畢業 ㄅㄧˋ ㄧㄝˋ
      sentence-class-finishes 你幾點下課？ ㄋㄧˇ ㄐㄧˇ ㄉㄧㄢˇ ㄒㄧㄚˋ ㄎㄜˋ
      sentence-studying-library 我在圖書館念書。 ㄨㄛˇ ㄗㄞˋ ㄊㄨˊ ㄕㄨ ㄍㄨㄢˇ ㄋㄧㄢˋ ㄕㄨ
      sentence-live-school-dormitory 我住在學校的宿舍。 ㄨㄛˇ ㄓㄨˋ ㄗㄞˋ ㄒㄩㄝˊ ㄒㄧㄠˋ ㄉㄜ˙ ㄙㄨˋ ㄕㄜˋ
      sentence-eight-students 我們班有八個學生。 ㄨㄛˇ ㄇㄣ˙ ㄅㄢ ㄧㄡˇ ㄅㄚ ㄍㄜ˙ ㄒㄩㄝˊ ㄕㄥ
    `,
  },
  {
    id: 'classroom',
    itemTable: `
      word-book 書 ㄕㄨ
      word-textbook 課本 ㄎㄜˋ ㄅㄣˇ
      word-pen 筆 ㄅㄧˇ
      word-pencil 鉛筆 ㄑㄧㄢ ㄅㄧˇ
      word-paper 紙 ㄓˇ
      word-dictionary 字典 ㄗˋ ㄉㄧㄢˇ
      word-blackboard 黑板 ㄏㄟ ㄅㄢˇ
      word-measure-books 本 ㄅㄣˇ
      word-measure-flat 張 ㄓㄤ
      word-page 頁 ㄧㄝˋ
      word-homework 功課 ㄍㄨㄥ ㄎㄜˋ
      word-exam 考試 ㄎㄠˇ ㄕˋ
      word-marks 成績 ㄔㄥˊ ㄐㄧ
      word-study 念書 ㄋㄧㄢˋ ㄕㄨ
      word-read 讀 ㄉㄨˊ
      word-practise 練習 ㄌㄧㄢˋ ㄒㄧˊ
      word-revise 複習 ㄈㄨˋ ㄒㄧˊ
      word-teach 教 ㄐㄧㄠ
      word-borrow 借 ㄐㄧㄝˋ
      word-conscientious 認真 ㄖㄣˋ ㄓㄣ
      sentence-lot-homework-today 今天的功課很多。 ㄐㄧㄣ ㄊㄧㄢ ㄉㄜ˙ ㄍㄨㄥ ㄎㄜˋ ㄏㄣˇ ㄉㄨㄛ
      sentence-lend-pen 可以借我一支筆嗎？ ㄎㄜˇ ㄧˇ ㄐㄧㄝˋ ㄨㄛˇ ㄧ ㄓ ㄅㄧˇ ㄇㄚ˙
      sentence-page-ten 請看課本第十頁。 ㄑㄧㄥˇ ㄎㄢˋ ㄎㄜˋ ㄅㄣˇ ㄉㄧˋ ㄕˊ ㄧㄝˋ
      sentence-exam-not-hard 這次考試不太難。 ㄓㄜˋ ㄘˋ ㄎㄠˇ ㄕˋ ㄅㄨˋ ㄊㄞˋ ㄋㄢˊ
    `,
  },
  {
    id: 'languages',
    itemTable: `
      word-language 語言 ㄩˇ ㄧㄢˊ
      word-mandarin 華語 ㄏㄨㄚˊ ㄩˇ
      word-taiwanese 台語 ㄊㄞˊ ㄩˇ
      word-english 英文 ㄧㄥ ㄨㄣˊ
      word-japanese 日文 ㄖˋ ㄨㄣˊ
      word-chinese-characters 漢字 ㄏㄢˋ ㄗˋ
      word-new-vocabulary 生詞 ㄕㄥ ㄘˊ
      word-sentence 句子 ㄐㄩˋ ㄗ˙
      word-grammar 文法 ㄨㄣˊ ㄈㄚˇ
      word-pronunciation 發音 ㄈㄚ ㄧㄣ
      word-tone 聲調 ㄕㄥ ㄉㄧㄠˋ
      word-talk 說話 ㄕㄨㄛ ㄏㄨㄚˋ
      word-write-by-hand 寫字 ㄒㄧㄝˇ ㄗˋ
      word-translate 翻譯 ㄈㄢ ㄧˋ
      word-learning 學習 ㄒㄩㄝˊ ㄒㄧˊ
      word-remember 記得 ㄐㄧˋ ㄉㄜˊ
      word-forget 忘記 ㄨㄤˋ ㄐㄧˋ
      word-clear 清楚 ㄑㄧㄥ ㄔㄨˇ
      word-simple 簡單 ㄐㄧㄢˇ ㄉㄢ
      word-make-progress 進步 ㄐㄧㄣˋ ㄅㄨˋ
      sentence-how-pronounce-character 這個字怎麼念？ ㄓㄜˋ ㄍㄜ˙ ㄗˋ ㄗㄣˇ ㄇㄜ˙ ㄋㄧㄢˋ
      sentence-how-say-chinese 這個用中文怎麼說？ ㄓㄜˋ ㄍㄜ˙ ㄩㄥˋ ㄓㄨㄥ ㄨㄣˊ ㄗㄣˇ ㄇㄜ˙ ㄕㄨㄛ
      sentence-chinese-improved 你的中文進步很多。 ㄋㄧˇ ㄉㄜ˙ ㄓㄨㄥ ㄨㄣˊ ㄐㄧㄣˋ ㄅㄨˋ ㄏㄣˇ ㄉㄨㄛ
      sentence-often-forget-tones 我常常忘記聲調。 ㄨㄛˇ ㄔㄤˊ ㄔㄤˊ ㄨㄤˋ ㄐㄧˋ ㄕㄥ ㄉㄧㄠˋ
    `,
  },
] as const;
