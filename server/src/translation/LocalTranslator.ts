import { once, uniqBy } from 'es-toolkit';

import type { GlossedText, Suggestions, Translation } from '../../../src/core/api/translation';
import { MAX_CANDIDATE_COUNT } from './english/lexicon';
import type { Phrasebook } from './phrasebook';
import { findMainWords } from './suggestions/findMainWords';
import { SentenceIndex } from './suggestions/SentenceIndex';
import type { Vocabulary } from './vocabulary';

/** Translates only whole entries of one language: it never joins words into a sentence. */
export class LocalTranslator {
  private readonly sentencesByMeaning: ReadonlyMap<string, GlossedText>;
  private readonly chatLinesByMeaning: ReadonlyMap<string, GlossedText>;
  private readonly getSentenceIndex: () => SentenceIndex;

  constructor(
    private readonly vocabulary: Vocabulary,
    { sentences, chatLines }: Phrasebook,
  ) {
    this.sentencesByMeaning = this.indexByMeaning(sentences);
    this.chatLinesByMeaning = this.indexByMeaning(chatLines);
    this.getSentenceIndex = once(() => new SentenceIndex(vocabulary, [...sentences, ...chatLines]));
  }

  translate(text: string): Translation | null {
    const candidates = uniqBy(this.findCandidates(text), (candidate) => candidate.text);
    const [best, ...alternatives] = candidates.slice(0, MAX_CANDIDATE_COUNT);
    if (!best) return null;
    if (alternatives.length === 0) return { translatedText: best.text };
    return { translatedText: best.text, alternatives };
  }

  findSuggestions(text: string): Suggestions | undefined {
    const words = findMainWords(this.vocabulary, text);
    const sentences = this.getSentenceIndex().findSimilarSentences(text);
    return words.length + sentences.length > 0 ? { words, sentences } : undefined;
  }

  private findCandidates(text: string): GlossedText[] {
    // A chat line is last, because a short one such as "Large." depends on its question.
    return [
      ...this.findSentence(this.sentencesByMeaning, text),
      ...this.vocabulary.lookUpText(text),
      ...this.findSentence(this.chatLinesByMeaning, text),
    ];
  }

  /** Learners omit question marks, but one that they type excludes a statement. */
  private findSentence(index: ReadonlyMap<string, GlossedText>, text: string): GlossedText[] {
    const sentence = index.get(this.vocabulary.normalizeText(text));
    if (!sentence || (isQuestion(text) && !isQuestion(sentence.meaning))) return [];
    return [sentence];
  }

  private indexByMeaning(sentences: readonly GlossedText[]): Map<string, GlossedText> {
    return new Map(
      sentences.map((sentence) => [this.vocabulary.normalizeText(sentence.meaning), sentence]),
    );
  }
}

/** A Japanese question can end in a full stop. */
function isQuestion(text: string): boolean {
  return /[?？]|か。/.test(text);
}
