import type { Dictionary } from '../dictionary/dictionary';
import { extractHanCharacters } from '../zhuyin/han';
import type { TypingTarget, WordChoice } from './typingTarget';

/** This many one-character candidates fit on the narrowest phone. */
const MAX_CANDIDATES = 7;

function createWordChoice(
  word: string,
  zhuyin: readonly string[],
  dictionary: Dictionary,
): WordChoice {
  const homophones = dictionary.listHomophones(zhuyin).slice(0, MAX_CANDIDATES);
  const texts = homophones.includes(word)
    ? homophones
    : [...homophones.slice(0, MAX_CANDIDATES - 1), word];
  const candidates = texts.map((text) => ({ text, meaning: dictionary.findMeaning(text, zhuyin) }));
  return { word, candidates };
}

/** Returns `target` with a choice among homophones after the last syllable of each word. */
export function addWordChoices(target: TypingTarget, dictionary: Dictionary): TypingTarget {
  const { hanzi, zhuyin } = target.item;
  const choicesBySyllable = new Map<number, WordChoice>();
  let endIndex = 0;
  for (const segment of dictionary.segmentText(hanzi)) {
    const characters = extractHanCharacters(segment);
    if (characters.length === 0) continue;
    const wordZhuyin = zhuyin.slice(endIndex, endIndex + characters.length);
    endIndex += characters.length;
    choicesBySyllable.set(
      endIndex - 1,
      createWordChoice(characters.join(''), wordZhuyin, dictionary),
    );
  }
  const syllables = target.syllables.map((syllable, index) => ({
    ...syllable,
    choice: choicesBySyllable.get(index),
  }));
  return { ...target, syllables };
}
