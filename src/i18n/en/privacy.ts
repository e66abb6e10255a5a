/** The privacy policy. A change to what the app sends, or the server keeps, must be made here too. */
export const privacy = {
  title: 'Privacy policy',
  summary:
    'Zhuyin Typing Tutor has no account, no ads and no tracking. It sends only two things: text that you ask to translate, and anonymous usage counts. You can turn both off in Settings.',
  sections: {
    device: {
      title: 'What stays on your device',
      text: 'Your progress, words and settings, and everything that you type in practice and chats, stay on this device. On a phone or tablet, they are left out of iCloud and Google backups. They leave only if you copy them, or save a backup or an export.\n\nPhotos are read on the device and are not kept. Your own words are spoken by the device’s speech engine, with a voice that isn’t marked as needing a connection. The reminder is scheduled on the device.',
    },
    translation: {
      title: 'Text that you ask to translate',
      text: 'When you open “From my language”, the app asks its server which languages it has. That request holds none of your text. Once you have allowed it, the app sends the text and its language to the server, which doesn’t store or log them.\n\nIf the server’s own dictionaries can’t translate the text, it may pass the text and its language to a translation provider, which is another company’s AI service. The provider gets nothing else about you, but may keep the text under its own terms, so leave out anything private.',
    },
    usage: {
      title: 'Anonymous usage counts',
      text: 'At most once a day, the app sends, for each past day, the date and how often it was opened, a session was finished or words were added. There is no ID and none of your text. The server adds these to everyone’s totals for that date, and keeps only the totals, with no time limit. They show which features are used, and are not sold or shared.\n\nCounts are on at first. Turning them off deletes any that are unsent, and unsent counts are otherwise deleted after {{maxReportAgeDays}} days.',
    },
    server: {
      title: 'What the server sees',
      text: 'Like any server, it sees the IP address of a request. It holds recent addresses in memory to limit requests, and never writes them to a log or a database. Its log has the time, kind, result and duration of each request. The company that hosts the server also sees addresses.\n\nIn a browser, the app sets no cookies, and keeps your data in the browser’s own storage.',
    },
    deletion: {
      title: 'Deleting your data',
      text: '“Reset all progress” in Settings deletes your records, and My Words deletes your words. Removing the app, or clearing the site’s data in a browser, deletes everything. The server stores nothing that is linked to you, so there is nothing to delete there.',
    },
    questions: {
      title: 'Questions and changes',
      text: 'You can reach the app’s publisher through its page in the App Store or Google Play. This policy is part of the app, and changes only with a new version.',
    },
  },
  consent: {
    title: 'Send text to be translated?',
    message:
      'Text that you translate goes to the app’s server, and may go on to a translation provider, which is another company’s AI service. You can turn this off in Settings.',
    allow: 'Allow and translate',
    setting: 'Send text to translate',
    settingDescription: 'When this is off, “From my language” asks before it sends any text.',
  },
} as const;
