import type { PartOfSpeech } from '../word';
import type { Condition, RuleContext } from './contextRule';

// Every `alternatives` parameter is a list of strings separated by white space.

function defineTextCondition(matchesText: (context: RuleContext, text: string) => boolean) {
  return (alternatives: string): Condition => {
    const texts = alternatives.trim().split(/\s+/);
    return (context) => texts.some((text) => matchesText(context, text));
  };
}

export const isAfter = defineTextCondition(({ textBefore }, text) => textBefore.endsWith(text));
export const isAfterOnly = defineTextCondition(({ textBefore }, text) => textBefore === text);
export const isBefore = defineTextCondition(({ textAfter }, text) => textAfter.startsWith(text));
export const isAfterWord = defineTextCondition(
  ({ previousWord }, text) => previousWord?.text === text,
);
export const isBeforeWord = defineTextCondition(({ nextWord }, text) => nextWord?.text === text);
export const hasEarlier = defineTextCondition(({ textBefore }, text) => textBefore.includes(text));
export const hasLater = defineTextCondition(({ textAfter }, text) => textAfter.includes(text));
export const hasEarlierWord = defineTextCondition(({ wordsBefore }, text) =>
  wordsBefore.some((word) => word.text === text),
);
export const hasLaterWord = defineTextCondition(({ wordsAfter }, text) =>
  wordsAfter.some((word) => word.text === text),
);

const NEARBY_LENGTH = 5;

export const isShortlyAfter = defineTextCondition(({ textBefore }, text) =>
  textBefore.slice(-NEARBY_LENGTH).includes(text),
);
export const isShortlyBefore = defineTextCondition(({ textAfter }, text) =>
  textAfter.slice(0, NEARBY_LENGTH).includes(text),
);

export function isAfterPartOfSpeech(...partsOfSpeech: PartOfSpeech[]): Condition {
  return ({ previousWord }) => !!previousWord && partsOfSpeech.includes(previousWord.partOfSpeech);
}

export function isBeforePartOfSpeech(...partsOfSpeech: PartOfSpeech[]): Condition {
  return ({ nextWord }) => !!nextWord && partsOfSpeech.includes(nextWord.partOfSpeech);
}

export const startsClause: Condition = ({ textBefore }) => textBefore === '';
export const endsClause: Condition = ({ textAfter }) => textAfter === '';
export const isAfterSingleCharacter: Condition = ({ previousWord }) =>
  previousWord?.zhuyin.length === 1;

/** As after 慢慢 or 一步一步. */
export const isAfterReduplication: Condition = ({ textBefore }) => /(..?)\1$/.test(textBefore);

/** A verb follows the next word, and is not part of a noun phrase made with 的 or 之. */
export const hasLaterMainVerb: Condition = ({ wordsAfter }) => {
  const endsModifier = wordsAfter.map(({ text }) => text.endsWith('的') || text.endsWith('之'));
  const headNounIndex = endsModifier.lastIndexOf(true) + 1;
  return wordsAfter.slice(headNounIndex + 1).some((word) => word.partOfSpeech === 'verb');
};

export function not(condition: Condition): Condition {
  return (context) => !condition(context);
}

export function allOf(...conditions: Condition[]): Condition {
  return (context) => conditions.every((condition) => condition(context));
}

export function anyOf(...conditions: Condition[]): Condition {
  return (context) => conditions.some((condition) => condition(context));
}
