export const library = {
  start: 'Start',
  continue: 'Continue',
  lockedToast: 'Finish the previous stage first.',
  stageLabels: {
    locked: 'Stage {{stageId}}, {{title}}, {{subtitle}}, locked',
    available: 'Stage {{stageId}}, {{title}}, {{subtitle}}, {{action}}, available',
    completed: 'Stage {{stageId}}, {{title}}, {{subtitle}}, {{accuracy}} best accuracy, completed',
  },
  nextRound: 'Round {{number}} of {{total}}: {{theme}}\nBest so far: {{accuracy}}',
  chooseRound: 'Choose a round to replay.',
  ownItemsDescription: 'Up to {{max}} of your own words and sentences',
  path: { title: 'The path', description: 'All seven stages done. Replay any.' },
  chatsDone: 'Every chat done. Replay any.',
  stageKinds: { symbol: 'Lessons', word: 'Words', sentence: 'Sentences' },
  more: {
    title: 'More practice',
    weakKeys: 'Weak-key drill',
    listening: {
      title: 'Listening',
      description: 'Type what you hear',
      instructions: 'Each item is played, and its characters appear as you type them.',
    },
  },
  greetings: {
    stage1: 'Let’s start with seven symbols and the five tones. Then you can type 媽!',
    stage2: 'Eight new keys today. Then you can type 你 and 我.',
    stage3: 'Seven new keys today. Then you can type 貓. That’s me!',
    stage4: 'Eight new keys today. Then you can type 家 and 錢.',
    stage5: 'Seven more, and you know the whole keyboard.',
    stage6: 'You know every key. Now for words you’ll use every day.',
    stage7: 'The last stage: sentences you can really send.',
  },
} as const;
