/** Chinese end punctuation, or its ASCII form after a Han character, with any closing quotes. */
const SENTENCE_END = /(?:[。！？｡]|\p{Script=Han}[!?])[。！？｡!?」』”’）)》〉】]*/gu;

export function containsSentenceEnd(text: string): boolean {
  return text.search(SENTENCE_END) !== -1;
}

function hasOddQuoteCount(text: string): boolean {
  return (text.match(/"/g)?.length ?? 0) % 2 === 1;
}

/** Splits `text` after each sentence end. A closing quote stays with its sentence. */
export function splitSentences(text: string): string[] {
  const sentences: string[] = [];
  let start = 0;
  let isInsideQuotes = false;
  for (const match of text.matchAll(SENTENCE_END)) {
    let end = match.index + match[0].length;
    if (hasOddQuoteCount(text.slice(start, end))) isInsideQuotes = !isInsideQuotes;
    if (isInsideQuotes && text[end] === '"') {
      end++;
      isInsideQuotes = false;
    }
    sentences.push(text.slice(start, end));
    start = end;
  }
  return [...sentences, text.slice(start)].map((sentence) => sentence.trim()).filter(Boolean);
}
