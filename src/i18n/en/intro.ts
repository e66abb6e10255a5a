export const intro = {
  zhuyin: {
    title: 'Hi, I’m Momo!',
    message:
      'People in Taiwan type Chinese by its sound, with 37 symbols called Zhuyin. Up to three symbols and a tone make a character.',
  },
  keyboard: {
    title: 'One keyboard for all of Taiwan',
    message:
      'It is called Dachen. The symbols run down its columns in order, and a tinted tone key ends each character.',
    diagram: 'The Dachen keyboard, with four tone keys in the top row and space for the first tone',
  },
  library: {
    title: 'Your path has seven stages',
    message: 'The Library leads from symbols to words to sentences. Who should read them to you?',
  },
  panelPosition: 'Panel {{number}} of {{total}}',
  next: 'Next',
  close: 'Close the intro',
  start: 'Start learning',
} as const;
