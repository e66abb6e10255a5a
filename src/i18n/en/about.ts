export const about = {
  title: 'About',
  version: 'Zhuyin Typing Tutor, version {{version}}',
  privacy: 'What leaves this device',
  credits: 'Credits',
  topics: {
    course: {
      name: 'The course and word packs',
      text: 'Their words, sentences, readings and meanings were written with AI, and not checked by a native speaker. The readings were compared with the libchewing input method.',
    },
    languages: {
      name: 'Japanese, Vietnamese and Indonesian',
      text: 'The app’s text in these languages was written with AI, and not checked by a native speaker.',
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
    translation: {
      name: 'Words from other languages',
      text: 'The server’s word lists adapt Wiktionary (CC BY-SA 3.0), the EDICT dictionary of the Electronic Dictionary Research and Development Group (CC BY-SA 3.0), Princeton WordNet and the Open Multilingual Wordnet (their own open licences), libhangul (BSD License), and Unicode CLDR (Unicode License).',
    },
    inputMethod: {
      name: 'libchewing, Rime and libime',
      text: 'The keyboard’s suggestions adapt words and frequencies from libchewing (© the Chewing development team, LGPL-2.1), Rime’s essay (© GONG Chen and Kunki Chiu, LGPL-3) and libime (© CSSlayer, LGPL-2.1 or later), with everyday messages written with AI.',
    },
    characterShapes: {
      name: 'Character shapes for reading photos',
      text: 'Measured from Noto Sans TC, Cactus Classical Serif, LXGW WenKai, Roboto and Tinos (SIL Open Font License 1.1), and from Make Me a Hanzi’s outlines of Arphic Technology’s fonts (Arphic Public License).',
    },
    font: {
      name: 'Noto Sans TC and Noto Sans JP',
      text: 'Chinese characters, Zhuyin symbols and Japanese text. SIL Open Font License 1.1.',
    },
    icons: { name: 'Lucide', text: 'Icons. ISC License.' },
  },
} as const;
