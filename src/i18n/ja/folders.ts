import type { Strings } from '../translation';

export const folders: Strings['folders'] = {
  unsorted: '未分類',
  folder: 'フォルダ',
  choose: 'フォルダを選ぶ',
  orNewFolder: 'または新しいフォルダ',
  newFolder: '新しいフォルダ',
  name: 'フォルダ名',
  create: '作成',
  nameErrors: {
    empty: '名前を入力してください。',
    tooLong: '名前は{{maxLength}}文字までです。',
    duplicate: '同じ名前のフォルダがすでにあります。',
  },
};
