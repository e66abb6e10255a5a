import type { Strings } from '../translation';

export const mistakes: Strings['mistakes'] = {
  title: 'ミス',
  count_zero: 'ミス',
  count_other: 'ミス{{count}}件',
  empty: '復習するミスはありません。',
  emptyMessage: '練習で打ち間違えた項目が、ここにたまります。',
  help: '間違えずに打てた項目は、ここから消えます。特訓では新しい順に{{max}}件まで出題します。',
  drill: '特訓する',
  substitution: '{{expected}}を{{pressed}}と入力',
  missCount_other: 'ミス{{count}}回',
};
