export const HEALTH_PACKS = [
  {
    id: 'body',
    itemTable: `
      word-body 身體 ㄕㄣ ㄊㄧˇ
      word-face 臉 ㄌㄧㄢˇ
      word-eyes 眼睛 ㄧㄢˇ ㄐㄧㄥ
      word-nose 鼻子 ㄅㄧˊ ㄗ˙
      word-mouth 嘴巴 ㄗㄨㄟˇ ㄅㄚ
      word-ear 耳朵 ㄦˇ ㄉㄨㄛˇ
      word-teeth 牙齒 ㄧㄚˊ ㄔˇ
      word-hair 頭髮 ㄊㄡˊ ㄈㄚˇ
      word-neck 脖子 ㄅㄛˊ ㄗ˙
      word-throat 喉嚨 ㄏㄡˊ ㄌㄨㄥˊ
      word-shoulder 肩膀 ㄐㄧㄢ ㄅㄤˇ
      word-hand 手 ㄕㄡˇ
      word-finger 手指 ㄕㄡˇ ㄓˇ
      word-belly 肚子 ㄉㄨˋ ㄗ˙
      word-stomach 胃 ㄨㄟˋ
      word-waist 腰 ㄧㄠ
      word-leg 腿 ㄊㄨㄟˇ
      word-foot 腳 ㄐㄧㄠˇ
      word-skin 皮膚 ㄆㄧˊ ㄈㄨ
      word-heart 心 ㄒㄧㄣ
      sentence-sore-throat 我的喉嚨很痛。 ㄨㄛˇ ㄉㄜ˙ ㄏㄡˊ ㄌㄨㄥˊ ㄏㄣˇ ㄊㄨㄥˋ
      sentence-open-mouth 請把嘴巴張開。 ㄑㄧㄥˇ ㄅㄚˇ ㄗㄨㄟˇ ㄅㄚ ㄓㄤ ㄎㄞ
      sentence-so-hungry 我肚子好餓。 ㄨㄛˇ ㄉㄨˋ ㄗ˙ ㄏㄠˇ ㄜˋ
      sentence-wash-hands 吃飯前要先洗手。 ㄔ ㄈㄢˋ ㄑㄧㄢˊ ㄧㄠˋ ㄒㄧㄢ ㄒㄧˇ ㄕㄡˇ
    `,
  },
  {
    id: 'symptoms',
    itemTable: `
      word-fall-ill 生病 ㄕㄥ ㄅㄧㄥˋ
      word-comfortable 舒服 ㄕㄨ ㄈㄨˊ
      word-unwell 不舒服 ㄅㄨˋ ㄕㄨ ㄈㄨˊ
      word-hurt 痛 ㄊㄨㄥˋ
      word-headache 頭痛 ㄊㄡˊ ㄊㄨㄥˋ
      word-dizzy 頭暈 ㄊㄡˊ ㄩㄣ
      word-have-fever 發燒 ㄈㄚ ㄕㄠ
      word-cough 咳嗽 ㄎㄜˊ ㄙㄡˋ
      word-runny-nose 流鼻水 ㄌㄧㄡˊ ㄅㄧˊ ㄕㄨㄟˇ
      word-sneeze 打噴嚏 ㄉㄚˇ ㄆㄣ ㄊㄧˋ
      word-have-diarrhoea 拉肚子 ㄌㄚ ㄉㄨˋ ㄗ˙
      word-nauseous 想吐 ㄒㄧㄤˇ ㄊㄨˋ
      word-allergy 過敏 ㄍㄨㄛˋ ㄇㄧㄣˇ
      word-itchy 癢 ㄧㄤˇ
      word-swollen 腫 ㄓㄨㄥˇ
      word-get-injured 受傷 ㄕㄡˋ ㄕㄤ
      word-fall-over 摔倒 ㄕㄨㄞ ㄉㄠˇ
      word-tired 累 ㄌㄟˋ
      word-unable-to-sleep 睡不著 ㄕㄨㄟˋ ㄅㄨˋ ㄓㄠˊ
      word-severe 嚴重 ㄧㄢˊ ㄓㄨㄥˋ
      sentence-what-seems-trouble 你哪裡不舒服？ ㄋㄧˇ ㄋㄚˇ ㄌㄧˇ ㄅㄨˋ ㄕㄨ ㄈㄨˊ
      sentence-fever-since-yesterday 我從昨天開始發燒。 ㄨㄛˇ ㄘㄨㄥˊ ㄗㄨㄛˊ ㄊㄧㄢ ㄎㄞ ㄕˇ ㄈㄚ ㄕㄠ
      sentence-allergic-peanuts 我對花生過敏。 ㄨㄛˇ ㄉㄨㄟˋ ㄏㄨㄚ ㄕㄥ ㄍㄨㄛˋ ㄇㄧㄣˇ
      sentence-feeling-better 你有沒有好一點？ ㄋㄧˇ ㄧㄡˇ ㄇㄟˊ ㄧㄡˇ ㄏㄠˇ ㄧ ㄉㄧㄢˇ
    `,
  },
  {
    id: 'doctor',
    itemTable: `
      word-hospital 醫院 ㄧ ㄩㄢˋ
      word-clinic 診所 ㄓㄣˇ ㄙㄨㄛˇ
      word-doctor 醫生 ㄧ ㄕㄥ
      word-nurse 護理師 ㄏㄨˋ ㄌㄧˇ ㄕ
      word-dentist 牙醫 ㄧㄚˊ ㄧ
      word-patient 病人 ㄅㄧㄥˋ ㄖㄣˊ
      word-see-doctor 看病 ㄎㄢˋ ㄅㄧㄥˋ
      word-register-clinic 掛號 ㄍㄨㄚˋ ㄏㄠˋ
      word-make-appointment 預約 ㄩˋ ㄩㄝ
      word-emergency-care 急診 ㄐㄧˊ ㄓㄣˇ
      word-ambulance 救護車 ㄐㄧㄡˋ ㄏㄨˋ ㄔㄜ
      word-examine 檢查 ㄐㄧㄢˇ ㄔㄚˊ
      word-body-temperature 體溫 ㄊㄧˇ ㄨㄣ
      word-have-injection 打針 ㄉㄚˇ ㄓㄣ
      word-medicine 藥 ㄧㄠˋ
      word-take-medicine 吃藥 ㄔ ㄧㄠˋ
      word-pharmacy 藥局 ㄧㄠˋ ㄐㄩˊ
      word-after-meals 飯後 ㄈㄢˋ ㄏㄡˋ
      word-face-mask 口罩 ㄎㄡˇ ㄓㄠˋ
      word-healthy 健康 ㄐㄧㄢˋ ㄎㄤ
      sentence-see-doctor 你好，我要掛號。 ㄋㄧˇ ㄏㄠˇ ㄨㄛˇ ㄧㄠˋ ㄍㄨㄚˋ ㄏㄠˋ
      sentence-health-insurance-card 有帶健保卡嗎？ ㄧㄡˇ ㄉㄞˋ ㄐㄧㄢˋ ㄅㄠˇ ㄎㄚˇ ㄇㄚ˙
      sentence-three-times-a-day 這個藥一天吃三次。 ㄓㄜˋ ㄍㄜ˙ ㄧㄠˋ ㄧ ㄊㄧㄢ ㄔ ㄙㄢ ㄘˋ
      sentence-call-ambulance 請幫我叫救護車！ ㄑㄧㄥˇ ㄅㄤ ㄨㄛˇ ㄐㄧㄠˋ ㄐㄧㄡˋ ㄏㄨˋ ㄔㄜ
    `,
  },
] as const;
