export const translate = {
  language: 'Language',
  chooseLanguage: 'Translate from',
  deviceLanguage: 'Device language ({{languageCode}})',
  text: 'Word or sentence',
  privacy:
    'This text leaves your device: it goes to the app’s server, and may go on to a translation provider.',
  submit: 'Translate',
  working: 'Translating…',
  offline: 'Needs a connection.',
  tooLong: 'This can be at most {{maxLength}} characters long.',
  edictCredit:
    'Includes words from EDICT, © the Electronic Dictionary Research and Development Group.',
  capabilities: {
    loading: 'Checking what this server translates…',
    failed: 'Couldn’t check what this server translates. You can still try.',
    sentences: 'This server translates words and whole sentences, from any language.',
    words:
      'This server translates words and set phrases. For other sentences, it offers suggestions.',
    languages: 'Its languages: {{languages}}',
  },
  suggestions: {
    notice:
      'There is no translation of the whole text, but these may help. Each is saved with the meaning shown under it.',
    words: 'Words in your text',
    sentences: 'Similar sentences',
    submit: 'Review selected',
  },
  errors: {
    failed: "Couldn't translate; try again or type Chinese directly.",
    unsupportedLanguage:
      'This server can’t translate from {{language}}. Choose another language, or type Chinese directly.',
    unsupportedText:
      'This server has no translation of this. Check the spelling and the language, try a simpler word, or type Chinese directly.',
  },
} as const;
