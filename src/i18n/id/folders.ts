import type { Strings } from '../translation';

export const folders: Strings['folders'] = {
  unsorted: 'Belum dipilah',
  folder: 'Folder',
  choose: 'Pilih folder',
  orNewFolder: 'Atau folder baru',
  newFolder: 'Folder baru',
  name: 'Nama folder',
  create: 'Buat',
  nameErrors: {
    empty: 'Isi namanya.',
    tooLong: 'Nama maksimal {{maxLength}} karakter.',
    duplicate: 'Sudah ada folder dengan nama ini.',
  },
};
