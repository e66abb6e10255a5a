import type { Strings } from '../translation';

export const picker: Strings['picker'] = {
  title: 'マイ単語を練習',
  counter: '{{count}} / {{max}}',
  limitReached: '1回の練習は{{max}}件までです。',
  start: '開始',
  expand: '「{{name}}」の項目を表示',
  collapse: '「{{name}}」の項目を隠す',
};
