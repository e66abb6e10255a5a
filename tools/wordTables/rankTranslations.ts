import { groupBy, maxBy, orderBy, sumBy } from 'es-toolkit';

import type { Concept, ScoredTranslation, WordSense } from './concept';

const MAX_TRANSLATION_COUNT = 3;
/** An alternative needs this share of the best score. */
const MIN_SCORE_RATIO = 0.35;
/** Below this score for a concept, a translation is more often wrong than right. */
const MIN_CONCEPT_SCORE = 0.08;
/** Added to the total score of a concept, so that one with only poor matches has little effect. */
const UNKNOWN_WORD_SCORE = 0.5;

/** Sums the scores of each text, and sorts the best first. */
function mergeTranslations(translations: readonly ScoredTranslation[]): ScoredTranslation[] {
  const groups = Object.entries(groupBy(translations, ({ text }) => text));
  const mergedTranslations = groups.map(([text, group]) => ({
    text,
    englishGloss: maxBy(group, ({ score }) => score)?.englishGloss ?? '',
    score: sumBy(group, ({ score }) => score),
  }));
  return orderBy(mergedTranslations, ['score'], ['desc']);
}

/** Divides the weight of each sense of a word among its translations, and returns the best. */
export function rankTranslations(
  senses: readonly WordSense[],
  translateConcept: (concept: Concept) => ScoredTranslation[],
): ScoredTranslation[] {
  const weightedTranslations = senses.flatMap(({ concept, weight }) => {
    const translations = mergeTranslations(translateConcept(concept));
    const totalScore = sumBy(translations, ({ score }) => score) + UNKNOWN_WORD_SCORE;
    return translations
      .filter(({ score }) => score >= MIN_CONCEPT_SCORE)
      .map((translation) => ({ ...translation, score: (weight * translation.score) / totalScore }));
  });
  const translations = mergeTranslations(weightedTranslations);
  const minScore = (translations[0]?.score ?? 0) * MIN_SCORE_RATIO;
  return translations.filter(({ score }) => score >= minScore).slice(0, MAX_TRANSLATION_COUNT);
}
