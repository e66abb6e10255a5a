export const reference = {
  chart: {
    title: 'Symbol chart',
    summary: 'All 37 symbols and the tones',
    help: 'Tap one to hear it and see how to remember it.',
    sections: {
      initials: 'Consonants',
      vowels: 'Vowels',
      compounds: 'Two-key vowels',
      tones: 'Tones',
    },
    compound: 'Pinyin “{{pinyin}}” is two keys: {{first}}, then {{second}}.',
    compoundAlone: 'With no consonant before it, it is spelled “{{pinyin}}”.',
    example: '{{hanzi}} {{syllable}} · {{meaning}}',
  },
  guide: {
    title: 'Get the real Zhuyin keyboard',
    summary: 'For iPhone, Android, macOS and Windows',
    help: 'Your device already has a Zhuyin keyboard. Menu names vary a little between versions.',
    iphone: {
      name: 'iPhone and iPad',
      open: 'Open Settings › General › Keyboard › Keyboards › Add New Keyboard.',
      add: 'Choose Chinese, Traditional, then Zhuyin – Standard.',
      switch: 'While typing, tap the globe key to switch.',
    },
    android: {
      name: 'Android, with Gboard',
      open: 'Open Gboard’s settings › Languages › Add keyboard.',
      add: 'Choose Chinese (Traditional) for Taiwan, then the Zhuyin layout.',
      switch: 'While typing, tap the globe key or hold the space bar to switch.',
    },
    macos: {
      name: 'macOS',
      open: 'Open System Settings › Keyboard › Input Sources › Edit.',
      add: 'Click +, choose Chinese, Traditional, then Zhuyin – Traditional.',
      switch: 'Press Control and Space, or the globe key, to switch.',
    },
    windows: {
      name: 'Windows',
      open: 'Open Settings › Time & language › Language & region › Add a language.',
      add: 'Choose Chinese (Traditional, Taiwan), which includes Microsoft Bopomofo.',
      switch: 'Press the Windows key and Space to switch.',
    },
  },
} as const;
