/** Chinese end punctuation, or its ASCII form after a Han character, with any closing quotes. */
const SENTENCE_END = /(?:[。！？｡]|\p{Script=Han}[!?])[。！？｡!?」』”’）)》〉】]*/gu;

export function containsSentenceEnd(text: string): boolean {
  return text.search(SENTENCE_END) !== -1;
}

export function endsWithSentenceEnd(text: string): boolean {
  return /(?:[。！？｡]|\p{Script=Han}[!?]+)[」』”"]?$/u.test(text.trimEnd().slice(-8));
}

/** Splits `text` after each sentence end. A closing quote stays with its sentence. */
export function splitSentences(text: string): string[] {
  const sentences: string[] = [];
  let start = 0;
  let quoteCount = 0;
  for (const match of text.matchAll(SENTENCE_END)) {
    let end = match.index + match[0].length;
    quoteCount += text.slice(start, end).match(/"/g)?.length ?? 0;
    if (quoteCount % 2 === 1 && text[end] === '"') {
      end++;
      quoteCount++;
    }
    sentences.push(text.slice(start, end));
    start = end;
  }
  return [...sentences, text.slice(start)].map((sentence) => sentence.trim()).filter(Boolean);
}

/** Splits text that is not Chinese after each of its sentences. */
export function splitForeignSentences(text: string): string[] {
  return text.split(/(?<=[.!?])\s+|(?<=[。！？])/).filter(Boolean);
}

/** A Chinese sentence end, then a translation that ends directly before more Chinese. */
const INNER_TRANSLATION =
  /(?:[。！？]|\p{Script=Han}[!?])[^\p{Script=Han}。！？]*(?:\p{Ll}[.!?]+["”)）]?|(?: \p{Ll}+){2})(?=\s*[「“]?\p{Script=Han})/gu;
/** A Chinese sentence end before a translation that precedes its own Chinese. */
const END_BEFORE_TRANSLATION = /[。！？](?=[^\p{Script=Han}。！？]*\p{Ll}[.!?]\s*\p{Script=Han})/gu;
const LEADING_TRANSLATION = /^\P{Script=Han}*\p{Ll}[.!?]\s*\p{Script=Han}/u;

/** Splits a line in which sentences alternate with their translations, keeping each pair together. */
export function splitTranslatedPairs(line: string): string[] {
  const boundary = LEADING_TRANSLATION.test(line) ? END_BEFORE_TRANSLATION : INNER_TRANSLATION;
  return line.replace(boundary, '$&\n').split('\n');
}
