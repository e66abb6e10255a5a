import { compact } from 'es-toolkit/array/compact';

import type { SpokenCharacter, WrongPick } from '../../core/chat/judging/judgeReply';
import type { Dictionary } from '../../core/dictionary/dictionary';
import { t } from '../../i18n/i18n';
import { findWordMeaning } from '../../i18n/meanings';

export function formatWrongPickQuestion({ typed, expected, expectedWord }: WrongPick): string {
  const characters = { typed: typed.character, expected: expected.character };
  return expectedWord === expected.character
    ? t('chat.wrongPick.question', characters)
    : t('chat.wrongPick.questionWithWord', { ...characters, word: expectedWord });
}

/** Prefers the note on a commonly confused character to its dictionary meaning. */
function describeCharacter(
  { character, reading }: SpokenCharacter,
  dictionary: Dictionary,
): string | undefined {
  const notes: Readonly<Record<string, string>> = t('chat.characterNotes', { returnObjects: true });
  const meaning = findWordMeaning(dictionary, character, [reading]);
  return notes[character] ?? (meaning && t('chat.wrongPick.meaning', { character, meaning }));
}

export function explainWrongPick(
  { typed, expected, cause }: WrongPick,
  dictionary: Dictionary,
): string {
  const causeText = t(`chat.wrongPick.${cause}`, {
    typed: typed.character,
    typedReading: typed.reading,
    expected: expected.character,
    expectedReading: expected.reading,
  });
  if (cause === 'simplified') return causeText;
  const descriptions = [expected, typed].map((character) =>
    describeCharacter(character, dictionary),
  );
  return compact([causeText, ...descriptions]).join(' ');
}
