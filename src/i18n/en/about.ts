export const about = {
  title: 'About',
  privacy: 'What leaves this device',
  credits: 'Credits',
  topics: {
    local: {
      name: 'Your progress, words and photos',
      text: 'They stay here, unless you save a backup or an export and send it yourself. There is no account and there are no ads.',
    },
    translation: {
      name: 'Text that you ask to translate',
      text: '“From my language” sends the text and its language to the app’s server, which may pass it to a translation provider. The app’s server doesn’t store or log it.',
    },
    usage: {
      name: 'Anonymous usage counts',
      text: 'Once a day, the app sends a date and how often each feature was used, with no ID and none of your text. You can turn this off in Settings.',
    },
    course: {
      name: 'The course',
      text: 'Its readings and English meanings are model-labelled. The readings were checked against the libchewing input method.',
    },
    voices: {
      name: 'The voices: gcin-voice',
      text: 'Both voices are built from one Taiwanese man’s recordings of single syllables (© 2014 Edward Der-Hua Liu, GPL-3 or LGPL-3), re-pitched and joined by software. The female voice is his voice shifted higher. No native speaker has checked them.',
    },
    cedict: {
      name: 'CC-CEDICT',
      text: 'Words, readings and meanings, published by MDBG. CC BY-SA 4.0, as is this app’s dictionary, which adapts it to Taiwan’s readings.',
    },
    cns: {
      name: 'CNS 11643 (全字庫)',
      text: 'Readings of rare characters, from Taiwan’s government. Open Government Data License 1.0.',
    },
    jieba: { name: 'jieba', text: 'Word frequencies and parts of speech. MIT License.' },
    opencc: { name: 'OpenCC', text: 'Simplified to Traditional conversion. Apache License 2.0.' },
    pinyinPro: { name: 'pinyin-pro data', text: 'More word readings. ISC License.' },
    tesseract: {
      name: 'Tesseract',
      text: 'Text recognition and its Traditional Chinese data. Apache License 2.0.',
    },
    font: {
      name: 'Noto Sans TC',
      text: 'Chinese characters and Zhuyin symbols. SIL Open Font License 1.1.',
    },
    icons: { name: 'Lucide', text: 'Icons. ISC License.' },
  },
} as const;
