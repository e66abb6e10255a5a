export const folders = {
  unsorted: 'Unsorted',
  folder: 'Folder',
  choose: 'Choose a folder',
  orNewFolder: 'Or a new folder',
  newFolder: 'New folder',
  name: 'Folder name',
  create: 'Create',
  nameErrors: {
    empty: 'Enter a name.',
    tooLong: 'A name can be at most {{maxLength}} characters long.',
    duplicate: 'There is already a folder with this name.',
  },
} as const;
