import type { Strings } from '../translation';

export const writing: Strings['writing'] = {
  title: '自由入力',
  summary: '好きに打って、コピー・共有・保存',
  field: '入力したテキスト',
  placeholder: '読みを打って、使いたい漢字をタップします。',
  copy: 'コピー',
  copied: 'コピーしました。',
  copyFailed: 'コピーできませんでした。もう一度お試しください。',
  share: '共有',
  shareFailed: '共有できませんでした。代わりにコピーしてください。',
  save: 'マイ単語に保存',
  nothingToSave: '先に中国語を入力してください。',
  newLine: '改行',
  clear: '消去',
  clearQuestion: 'テキストをすべて消去しますか？',
};
