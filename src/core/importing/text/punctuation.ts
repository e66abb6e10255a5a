/** A bracketed note with no bracket inside it. Group 1 is its content. */
export const BRACKETED_TEXT = /[(（[［【]([^()（）[\]［］【】]*)[)）\]］】]/g;

const SEPARATOR = /[\s,，、;；:：=＝|/→–—－-]/;
/** A hyphen that belongs to the text, as in the meanings "-ly" and "-5". */
const LEADING_HYPHEN = /^\s-[a-z\d]/i;

/** Removes the white space and punctuation that separate the fields of a line from both ends. */
export function trimSeparators(text: string): string {
  let start = 0;
  let end = text.length;
  while (SEPARATOR.test(text.charAt(start)) && !LEADING_HYPHEN.test(text.slice(start, start + 3))) {
    start++;
  }
  while (end > start && SEPARATOR.test(text.charAt(end - 1))) end--;
  return text.slice(start, end).trim();
}

/** Removes a pair of brackets or quotes that encloses the whole of `text`. */
export function unwrapText(text: string): string {
  return text.replace(/^[(（[［【"]([^()（）[\]［］【】"]*)[)）\]］】"]$/, '$1');
}
