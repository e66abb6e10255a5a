export const mistakes = {
  title: 'Mistakes',
  count_zero: 'Mistakes',
  count_one: '{{count}} mistake',
  count_other: '{{count}} mistakes',
  empty: 'No mistakes to review.',
  emptyMessage: 'Items that you mistype in practice will wait for you here.',
  help: 'Type an item without a wrong key to clear it. A drill takes up to {{max}}, newest first.',
  drill: 'Drill',
  substitution: 'Typed {{pressed}} instead of {{expected}}',
  missCount_one: '{{count}} miss',
  missCount_other: '{{count}} misses',
} as const;
