import { createWordSet } from '../vocabulary';

export const STOP_WORDS = createWordSet(`
  a an the this that these those some any i you he she it we they me him her us them my your his its
  our their am is are was were be been being do does did have has had will would shall should can
  could not to of in on at by for from with as into about and or so there up out off lets please
  going just too very`);

/** The word after one of these is usually a verb. */
export const VERB_PRECEDING_WORDS = createWordSet(`
  i you he she we they to will would shall should can could must not lets please never always
  usually often`);

/** The word after one of these is not a verb. */
export const DETERMINERS = createWordSet('a an the my your his its our their some any');
