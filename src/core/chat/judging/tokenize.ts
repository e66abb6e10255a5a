/** The characters of a group are interchangeable in a message. The first one stands for all. */
const VARIANT_GROUPS = [
  '台臺',
  '你妳您',
  '他她它牠',
  '裡裏',
  '什甚',
  '週周',
  '麵麪',
  '帳賬',
  '念唸',
  '囉嘍',
  '匯滙',
  '雞鷄',
];

const CANONICAL_FORMS = new Map(
  VARIANT_GROUPS.flatMap((group) => Array.from(group, (variant) => [variant, group.charAt(0)])),
);

const LETTER_OR_DIGIT = /[\p{L}\p{N}]/gu;

/** A character that counts when two wordings are compared. */
export interface Token {
  readonly character: string;
  /** Equal for variants, for both cases of a letter, and for full-width and half-width forms. */
  readonly canonicalForm: string;
  /** The UTF-16 offset of `character` in the text. */
  readonly offset: number;
}

/** Omits punctuation, white space and emoji. */
export function tokenizeText(text: string): Token[] {
  return [...text.matchAll(LETTER_OR_DIGIT)].map((match) => {
    const normalized = match[0].normalize('NFKC').toLowerCase();
    return {
      character: match[0],
      canonicalForm: CANONICAL_FORMS.get(normalized) ?? normalized,
      offset: match.index,
    };
  });
}
