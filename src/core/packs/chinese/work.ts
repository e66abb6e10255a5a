export const WORK_PACKS = [
  {
    id: 'office',
    itemTable: `
      word-job 工作 ㄍㄨㄥ ㄗㄨㄛˋ
      word-company 公司 ㄍㄨㄥ ㄙ
      word-office 辦公室 ㄅㄢˋ ㄍㄨㄥ ㄕˋ
      word-colleague 同事 ㄊㄨㄥˊ ㄕˋ
      word-supervisor 主管 ㄓㄨˇ ㄍㄨㄢˇ
      word-manager 經理 ㄐㄧㄥ ㄌㄧˇ
      word-client 客戶 ㄎㄜˋ ㄏㄨˋ
      word-have-meeting 開會 ㄎㄞ ㄏㄨㄟˋ
      word-report 報告 ㄅㄠˋ ㄍㄠˋ
      word-data 資料 ㄗ ㄌㄧㄠˋ
      word-computer-file 檔案 ㄉㄤˇ ㄢˋ
      word-email 電子郵件 ㄉㄧㄢˋ ㄗˇ ㄧㄡˊ ㄐㄧㄢˋ
      word-photocopy 影印 ㄧㄥˇ ㄧㄣˋ
      word-business-card 名片 ㄇㄧㄥˊ ㄆㄧㄢˋ
      word-get-off-work 下班 ㄒㄧㄚˋ ㄅㄢ
      word-work-overtime 加班 ㄐㄧㄚ ㄅㄢ
      word-ask-for-leave 請假 ㄑㄧㄥˇ ㄐㄧㄚˋ
      word-business-trip 出差 ㄔㄨ ㄔㄞ
      word-plan 計畫 ㄐㄧˋ ㄏㄨㄚˋ
      word-complete 完成 ㄨㄢˊ ㄔㄥˊ
      sentence-in-a-meeting 我在開會，晚點回你。 ㄨㄛˇ ㄗㄞˋ ㄎㄞ ㄏㄨㄟˋ ㄨㄢˇ ㄉㄧㄢˇ ㄏㄨㄟˊ ㄋㄧˇ
      sentence-take-tomorrow-off 我明天想請假。 ㄨㄛˇ ㄇㄧㄥˊ ㄊㄧㄢ ㄒㄧㄤˇ ㄑㄧㄥˇ ㄐㄧㄚˋ
      sentence-work-overtime-again 今天又要加班了。 ㄐㄧㄣ ㄊㄧㄢ ㄧㄡˋ ㄧㄠˋ ㄐㄧㄚ ㄅㄢ ㄌㄜ˙
      sentence-already-emailed-file 檔案已經寄給你了。 ㄉㄤˇ ㄢˋ ㄧˇ ㄐㄧㄥ ㄐㄧˋ ㄍㄟˇ ㄋㄧˇ ㄌㄜ˙
    `,
  },
  {
    id: 'jobs',
    itemTable: `
      word-job-interview 面試 ㄇㄧㄢˋ ㄕˋ
      word-cv 履歷 ㄌㄩˇ ㄌㄧˋ
      word-experience 經驗 ㄐㄧㄥ ㄧㄢˋ
      word-opportunity 機會 ㄐㄧ ㄏㄨㄟˋ
      word-salary 薪水 ㄒㄧㄣ ㄕㄨㄟˇ
      word-earn-money 賺錢 ㄓㄨㄢˋ ㄑㄧㄢˊ
      word-work-part-time 打工 ㄉㄚˇ ㄍㄨㄥ
      word-business 生意 ㄕㄥ ㄧˋ
      word-factory 工廠 ㄍㄨㄥ ㄔㄤˇ
      word-manual-worker 工人 ㄍㄨㄥ ㄖㄣˊ
      word-engineer 工程師 ㄍㄨㄥ ㄔㄥˊ ㄕ
      word-shop-assistant 店員 ㄉㄧㄢˋ ㄩㄢˊ
      word-chef 廚師 ㄔㄨˊ ㄕ
      word-journalist 記者 ㄐㄧˋ ㄓㄜˇ
      word-lawyer 律師 ㄌㄩˋ ㄕ
      word-office-worker 上班族 ㄕㄤˋ ㄅㄢ ㄗㄨˊ
      word-try-hard 努力 ㄋㄨˇ ㄌㄧˋ
      word-succeed 成功 ㄔㄥˊ ㄍㄨㄥ
      word-stress 壓力 ㄧㄚ ㄌㄧˋ
      word-resign 辭職 ㄘˊ ㄓˊ
      sentence-what-job 你做什麼工作？ ㄋㄧˇ ㄗㄨㄛˋ ㄕㄣˊ ㄇㄜ˙ ㄍㄨㄥ ㄗㄨㄛˋ
      sentence-work-part-time 我在咖啡廳打工。 ㄨㄛˇ ㄗㄞˋ ㄎㄚ ㄈㄟ ㄊㄧㄥ ㄉㄚˇ ㄍㄨㄥ
      sentence-interview-next-week 我下週有一個面試。 ㄨㄛˇ ㄒㄧㄚˋ ㄓㄡ ㄧㄡˇ ㄧ ㄍㄜ˙ ㄇㄧㄢˋ ㄕˋ
      sentence-work-stress 最近工作壓力很大。 ㄗㄨㄟˋ ㄐㄧㄣˋ ㄍㄨㄥ ㄗㄨㄛˋ ㄧㄚ ㄌㄧˋ ㄏㄣˇ ㄉㄚˋ
    `,
  },
  {
    id: 'getting-things-done',
    itemTable: `
      word-help 幫 ㄅㄤ
      word-troublesome 麻煩 ㄇㄚˊ ㄈㄢˊ
      word-handle 處理 ㄔㄨˇ ㄌㄧˇ
      word-discuss 討論 ㄊㄠˇ ㄌㄨㄣˋ
      word-contact 聯絡 ㄌㄧㄢˊ ㄌㄨㄛˋ
      word-notify 通知 ㄊㄨㄥ ㄓ
      word-confirm 確認 ㄑㄩㄝˋ ㄖㄣˋ
      word-organise 安排 ㄢ ㄆㄞˊ
      word-explain 說明 ㄕㄨㄛ ㄇㄧㄥˊ
      word-suggest 建議 ㄐㄧㄢˋ ㄧˋ
      word-agree 同意 ㄊㄨㄥˊ ㄧˋ
      word-opinion 意見 ㄧˋ ㄐㄧㄢˋ
      word-solution 辦法 ㄅㄢˋ ㄈㄚˇ
      word-resolve 解決 ㄐㄧㄝˇ ㄐㄩㄝˊ
      word-change 改 ㄍㄞˇ
      word-important 重要 ㄓㄨㄥˋ ㄧㄠˋ
      word-must 必須 ㄅㄧˋ ㄒㄩ
      word-urgent 急 ㄐㄧˊ
      word-in-charge 負責 ㄈㄨˋ ㄗㄜˊ
      word-continue 繼續 ㄐㄧˋ ㄒㄩˋ
      sentence-check-once-more 麻煩你再確認一下。 ㄇㄚˊ ㄈㄢˊ ㄋㄧˇ ㄗㄞˋ ㄑㄩㄝˋ ㄖㄣˋ ㄧ ㄒㄧㄚˋ
      sentence-take-care 這件事我來處理。 ㄓㄜˋ ㄐㄧㄢˋ ㄕˋ ㄨㄛˇ ㄌㄞˊ ㄔㄨˇ ㄌㄧˇ
      sentence-get-in-touch 有問題再跟我聯絡。 ㄧㄡˇ ㄨㄣˋ ㄊㄧˊ ㄗㄞˋ ㄍㄣ ㄨㄛˇ ㄌㄧㄢˊ ㄌㄨㄛˋ
      sentence-nothing-i-can-do 我也沒辦法。 ㄨㄛˇ ㄧㄝˇ ㄇㄟˊ ㄅㄢˋ ㄈㄚˇ
    `,
  },
] as const;
