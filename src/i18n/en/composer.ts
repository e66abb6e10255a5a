export const composer = {
  candidates: 'Suggestions',
  extraCharacters: 'Punctuation and numbers',
  expand: 'More suggestions',
  collapse: 'Back to the keys',
  showMore: 'Show more',
  shortSpaceBar: 'space',
  keyNames: {
    backspace: 'backspace',
    comma: 'comma',
    fullStop: 'full stop',
    questionMark: 'question mark',
    exclamationMark: 'exclamation mark',
  },
} as const;
