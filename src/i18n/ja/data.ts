import type { Strings } from '../translation';

export const data: Strings['data'] = {
  title: 'データ',
  opening: '単語と記録を開いています…',
  usageCounts: '匿名の利用回数',
  usageCountsDescription: '機能を使った回数を1日ごとに送ります。IDや入力した文字は含みません。',
  quarantined_other:
    '保存データのうち{{count}}件を読み込めなかったため、別に保管しました。バックアップには含まれます。ほかのデータは無事です。',
  backup: {
    title: 'バックアップを保存',
    description: '学習状況、単語、設定を1つのファイルにまとめます。',
    progress: 'バックアップを準備中…',
    tooLarge:
      'データがバックアップの上限の100 MBを超えています。マイ単語から、フォルダごとに書き出すことはできます。',
  },
  export: {
    title: 'ファイルができました',
    save: 'フォルダに保存',
    share: '共有',
    saved: '{{name}}を保存しました。',
  },
  restore: {
    title: 'バックアップから復元',
    checking: 'バックアップを確認中…',
    question: 'このバックアップから復元しますか？',
    exportedAt: '{{date, datetime(year: numeric; month: long; day: numeric)}}に保存されました。',
    sessions_other: '練習',
    items_other: '項目',
    folders_other: 'フォルダ',
    warning: 'この端末の学習状況、単語、設定がすべて置き換わります。',
    confirm: 'すべて置き換える',
    progress: '復元中…',
    done: 'バックアップから復元しました。',
    refused: '復元できません',
    dismiss: 'OK',
    errors: {
      notBackup: 'このアプリのバックアップではありません。何も変更していません。',
      newerFormat:
        '新しいバージョンのアプリで保存されたバックアップです。先にアプリを更新してください。何も変更していません。',
      damaged: 'このバックアップは壊れているか、一部が欠けています。何も変更していません。',
      tooLarge:
        'このファイルは100 MBを超えているため、バックアップではありません。何も変更していません。',
    },
  },
  reset: {
    title: '学習状況をリセット',
    question: '学習状況をすべてリセットしますか？',
    warning: 'ステージ、記録、ミスが消え、元に戻せません。単語と設定は残ります。',
    confirmationWord: 'リセット',
    prompt: '確認のため「{{word}}」と入力',
    confirm: 'リセット',
    done: '学習状況をリセットしました。',
  },
};
