export const data = {
  title: 'Your data',
  opening: 'Opening your words and records…',
  usageCounts: 'Anonymous usage counts',
  usageCountsDescription:
    'Share daily totals of which features are used. No ID and none of your text.',
  quarantined_one:
    '{{count}} saved record couldn’t be read and was set aside. It is kept in your backups, and everything else is intact.',
  quarantined_other:
    '{{count}} saved records couldn’t be read and were set aside. They are kept in your backups, and everything else is intact.',
  backup: {
    title: 'Save a backup',
    description: 'Progress, words and settings in one file.',
    progress: 'Preparing your backup…',
    tooLarge:
      'Your data is larger than the 100 MB that a backup can hold. You can still export each folder from My Words.',
  },
  export: {
    title: 'Your file is ready',
    save: 'Save to a folder',
    share: 'Share',
    saved: 'Saved {{name}}.',
  },
  restore: {
    title: 'Restore a backup',
    checking: 'Checking the backup…',
    question: 'Restore this backup?',
    exportedAt: 'Saved on {{date, datetime(year: numeric; month: long; day: numeric)}}.',
    sessions_one: 'session',
    sessions_other: 'sessions',
    items_one: 'item',
    items_other: 'items',
    folders_one: 'folder',
    folders_other: 'folders',
    warning: 'It replaces all the progress, words and settings on this device.',
    confirm: 'Replace everything',
    progress: 'Restoring…',
    done: 'Backup restored.',
    refused: 'Can’t restore this file',
    dismiss: 'OK',
    errors: {
      notBackup: 'This file isn’t a backup from this app. Nothing was changed.',
      newerFormat:
        'This backup was saved by a newer version of the app. Update the app first. Nothing was changed.',
      damaged: 'This backup is damaged or incomplete. Nothing was changed.',
      tooLarge: 'This file is larger than 100 MB, too large to be a backup. Nothing was changed.',
    },
  },
  reset: {
    title: 'Reset all progress',
    question: 'Reset all progress?',
    warning:
      'This clears your stages, records and mistakes, and can’t be undone. Your words and settings stay.',
    confirmationWord: 'RESET',
    prompt: 'Type {{word}} to confirm',
    confirm: 'Reset',
    done: 'Progress was reset.',
  },
} as const;
