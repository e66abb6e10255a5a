export const addItem = {
  title: 'Add item',
  modeGroup: 'How to add',
  modes: {
    typed: 'Chinese directly',
    translate: 'From my language',
    paste: 'Paste',
    file: 'File',
    photo: 'Photo',
  },
  continue: 'Continue',
  typed: {
    placeholder: 'A word or a sentence',
    meaning: 'Meaning (optional)',
  },
  translate: {
    language: 'Language',
    chooseLanguage: 'Translate from',
    deviceLanguage: 'Device language ({{languageCode}})',
    text: 'Word or sentence',
    privacy: 'This text leaves your device: it is sent to the app’s server to be translated.',
    submit: 'Translate',
    working: 'Translating…',
    offline: 'Needs a connection.',
    tooLong: 'This can be at most {{maxLength}} characters long.',
    errors: {
      failed: "Couldn't translate; try again or type Chinese directly.",
      unsupportedLanguage:
        'This server can’t translate from {{language}}. Choose English, or type Chinese directly.',
      unsupportedText:
        'This server only knows English words and set phrases, and this isn’t one of them. Try a single word, or type Chinese directly.',
    },
  },
  paste: {
    text: 'Text or word list',
    help: 'Each line or sentence becomes an item. A list can have Pinyin and meanings too.',
  },
  file: {
    help: 'A .txt or .csv file of up to 1 MB, with one item per line and an optional meaning after a comma. Exports from Pleco, Anki and spreadsheets work as they are.',
    choose: 'Choose a file',
    openAsBig5: 'Open as Big5',
    notBig5: 'This file isn’t Big5 either. Save it again as UTF-8 and choose that file.',
  },
  photo: {
    help: 'Photograph a textbook page, a menu or a chat. The photo is read on this device and never leaves it.',
    sources: { camera: 'Take a photo', library: 'Choose a photo' },
    preview: 'The chosen photo',
    reading: 'Reading the photo…',
    openSettings: 'Open system settings',
    errors: {
      noText: 'No text found.',
      permissionDenied:
        'The app needs access to the camera or your photos to read text from a picture. You can allow it in system settings.',
      cameraUnavailable: 'No camera is available. Choose a photo instead.',
    },
  },
  importErrors: {
    empty: 'There is no text to import: it is empty.',
    tooLarge: 'This is larger than 1 MB, the most that one import takes. Split it and try again.',
    binary: 'This isn’t a text file. Choose a .txt or .csv file, saved as UTF-8.',
    workbook: 'This is a spreadsheet workbook or a similar document. Save it as CSV or text first.',
    notUnicode:
      'This file isn’t valid Unicode text. Excel in Taiwan often saves files as Big5 instead.',
    noChinese: 'There are no Chinese characters in this text.',
  },
  review: {
    title_one: 'Check {{count}} item',
    title_other: 'Check {{count}} items',
    help: 'Tap a marked character to change its reading.',
    include: 'Include {{hanzi}}',
    edit: 'Edit {{hanzi}}',
    finishEditing: 'Finish editing',
    alternative: 'Another translation',
    alternativeWithMeaning: 'Another translation: {{meaning}}',
    duplicateInFolder: 'Already in {{name}}: skipped',
    duplicateInImport: 'Already in this list: skipped',
    save_zero: 'Nothing to save',
    save_one: 'Save {{count}} item',
    save_other: 'Save {{count}} items',
    saved_one: 'Saved {{count}} item in {{name}}.',
    saved_other: 'Saved {{count}} items in {{name}}.',
    parts:
      'This list has {{rowCount, number}} lines. One import takes up to {{maxRows}}, so it comes in {{partCount}} parts.',
    part: 'Part {{number}} of {{total}}',
    skipPart: 'Skip this part',
    previousPart: 'Previous part',
    nextPart: 'Next part',
  },
} as const;
