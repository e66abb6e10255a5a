export const picker = {
  title: 'Practise my items',
  counter: '{{count}} / {{max}}',
  limitReached: 'A session holds up to {{max}} items.',
  start: 'Start',
  expand: 'Show the items in {{name}}',
  collapse: 'Hide the items in {{name}}',
} as const;
