export const course = {
  stageTitles: {
    stage1: 'First sounds and tones',
    stage2: 'You and me',
    stage3: 'Cats and dogs',
    stage4: 'Home and money',
    stage5: 'The last seven',
    stage6: '100 words',
    stage7: '20 sentences',
  },
  roundThemes: {
    people: 'Greetings and people',
    food: 'Food and drink',
    transport: 'Getting around',
    shopping: 'Shopping',
    dailyLife: 'Daily life',
    errands: 'Out and about',
    messages: 'Messages to friends',
  },
} as const;
