import type { Strings } from '../translation';

export const reminder: Strings['reminder'] = {
  setting: '毎日のリマインダー',
  browserLimit: 'ブラウザでは、このアプリを開いている間だけ通知されます。',
  time: '通知する時刻',
  timeValue: '{{time, datetime(hour: numeric; minute: 2-digit)}}',
  mayBeLate: 'Androidでは、アラームの設定を許可しないと、通知が最大1時間遅れることがあります。',
  allowAlarms: 'アラームを許可',
  notificationTitle: '注音の練習の時間です',
  notificationBody: 'モモが待っています。少し練習して、キーの位置を思い出しましょう。',
  denied: '通知が許可されていないため、リマインダーはオフです。先に端末の設定で許可してください。',
  failed: 'リマインダーを設定できなかったため、オフになっています。',
};
