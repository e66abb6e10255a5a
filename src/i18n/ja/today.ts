import type { Strings } from '../translation';

export const today: Strings['today'] = {
  title: '今日の練習',
  reviewCount: '復習{{count}}件',
  reviewAndNewCount: '復習{{count}}件、新規{{newCount}}件',
  minutes_other: '約{{count}}分',
  start: '開始',
  startLabel: '今日の練習',
  done: '今日の分は完了です。',
  moreReady: 'よければ、まだ練習できます。',
  practiseMore: 'もっと練習',
  nothingDue: '今は復習するものがありません。',
  nextReview_other: '次の復習は{{count}}日後です。',
  learnNew_other: '新しい単語を{{count}}個学ぶ',
  weekdayInitial: '{{date, datetime(weekday: narrow)}}',
  weekLabel: '直近7日間で練習した日数：{{count}}',
  sources: {
    title: '今日の練習の出題範囲',
    summary: 'フォルダとパックを選ぶ',
    help: 'チェックした項目を復習し、新しい項目はこのリストの上から順に出題します。チェックを外しても学習状況は消えません。',
    folders: 'マイフォルダ',
  },
  strengths: {
    new: '未学習',
    seen: '見た',
    learning: '学習中',
    familiar: 'ほぼ定着',
    strong: '定着',
  },
  folder: {
    practise: '練習する',
    lockedTitle: 'まずはコースから',
    lockedMessage_other:
      'マイ単語は、ステージ7をクリアすると練習できます。残りの練習は{{count}}回です。',
    openPath: 'コースへ',
  },
};
