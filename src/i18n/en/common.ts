export const common = {
  back: 'Back',
  cancel: 'Cancel',
  done: 'Done',
  next: 'Next: {{title}}',
  save: 'Save',
  delete: 'Delete',
  undo: 'Undo',
  labelWithValue: '{{label}}: {{value}}',
  exportFailed: 'Couldn’t create the file. Check that there is free space and try again.',
  readFailed: 'Couldn’t read that file. Try again, or choose another.',
  discard: {
    title: 'Discard your changes?',
    message: 'What you entered here has not been saved.',
    stay: 'Keep editing',
    confirm: 'Discard',
  },
  tryAgain: 'Try again',
  saveAgain: 'Try saving again',
  percent: '{{value}}%',
  tabs: { library: 'Library', words: 'My Words', records: 'Records', settings: 'Settings' },
  voices: { female: 'Female', male: 'Male' },
  storageErrors: {
    full: 'Couldn’t save, because this device’s storage is full. Free some space and try again.',
    unavailable:
      'Storage is blocked, so nothing can be saved. Allow this app to store data and try again.',
    newerFormat:
      'Your data was saved by a newer version of this app. Update the app to open it. Nothing has been changed.',
    unexpected: 'Something went wrong, and nothing was changed. Please try again.',
  },
  errors: {
    openTitle: 'Can’t open your data',
    screenTitle: 'Something went wrong',
    screenMessage: 'This screen ran into a problem. Your saved progress and words are safe.',
    notFoundTitle: 'Nothing here',
    notFoundMessage: 'This page doesn’t exist.',
    backToLibrary: 'Back to Library',
  },
} as const;
