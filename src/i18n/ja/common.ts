import type { Strings } from '../translation';

export const common: Strings['common'] = {
  back: '戻る',
  cancel: 'キャンセル',
  done: '完了',
  next: '次へ：{{title}}',
  save: '保存',
  delete: '削除',
  undo: '元に戻す',
  labelWithValue: '{{label}}：{{value}}',
  exportFailed: 'ファイルを作成できませんでした。空き容量を確認して、もう一度お試しください。',
  readFailed: 'ファイルを読み込めませんでした。もう一度試すか、別のファイルを選んでください。',
  discard: {
    title: '変更を破棄しますか？',
    message: '入力した内容は、まだ保存されていません。',
    stay: '編集を続ける',
    confirm: '破棄',
  },
  tryAgain: 'もう一度試す',
  saveAgain: 'もう一度保存',
  percent: '{{value}}%',
  tabs: { library: 'ライブラリ', words: 'マイ単語', records: '記録', settings: '設定' },
  voices: { female: '女性', male: '男性' },
  storageErrors: {
    full: '端末の空き容量がないため、保存できませんでした。容量を空けて、もう一度お試しください。',
    unavailable:
      'ストレージがブロックされているため、保存できません。データの保存を許可して、もう一度お試しください。',
    newerFormat:
      'データは新しいバージョンのアプリで保存されています。開くにはアプリを更新してください。データは変更していません。',
    unexpected: '問題が起きたため、何も変更していません。もう一度お試しください。',
  },
  errors: {
    openTitle: 'データを開けません',
    screenTitle: '問題が起きました',
    screenMessage: 'この画面でエラーが起きました。保存済みの学習状況と単語は無事です。',
    notFoundTitle: '見つかりません',
    notFoundMessage: 'このページは存在しません。',
    backToLibrary: 'ライブラリに戻る',
  },
};
