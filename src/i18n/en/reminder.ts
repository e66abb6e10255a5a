export const reminder = {
  setting: 'Daily reminder',
  browserLimit: 'In a browser, the reminder appears only while this app is open.',
  time: 'Reminder time',
  timeValue: '{{time, datetime(hour: numeric; minute: 2-digit)}}',
  mayBeLate:
    'Android may show the reminder up to an hour late, unless you allow this app to set alarms.',
  allowAlarms: 'Allow alarms',
  notificationTitle: 'Time to practise Zhuyin',
  notificationBody: 'Momo is waiting. One short session keeps the keys fresh.',
  denied:
    'Notifications aren’t allowed, so the reminder is off. Allow them in your settings first.',
  failed: 'Couldn’t schedule the reminder, so it is off.',
} as const;
