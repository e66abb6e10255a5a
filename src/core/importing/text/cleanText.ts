import { decodeHTMLStrict } from 'entities/decode';

const LINE_BREAK = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
const SPECIAL_SPACE = /[\u00a0\u2007\u202f\u3000]/g;
/** Control, zero-width and direction characters, and the private-use codes of Pleco's formatting. */
const INVISIBLE_CHARACTER =
  /[\u0000-\u0008\u000e-\u001f\u007f\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ue000-\uf8ff\ufeff]/g;
/** Normalization is quadratic in a run of marks, so runs are capped at Unicode's stream-safe 30. */
const EXCESS_COMBINING_MARKS = /(\p{M}{30})\p{M}+/gu;
/** Text copied from a PDF often has the radical ⼈ (U+2F08) in place of the character 人. */
const KANGXI_RADICAL = /[\u2f00-\u2fd5]/g;

export function normalizeLineBreaks(text: string): string {
  return text.replace(LINE_BREAK, '\n');
}

/** Applies NFKC only to radicals, because it would decompose the neutral tone mark ˙. */
function normalizeCharacters(text: string): string {
  return text
    .replace(SPECIAL_SPACE, ' ')
    .replace(INVISIBLE_CHARACTER, '')
    .replace(KANGXI_RADICAL, (radical) => radical.normalize('NFKC'))
    .replace(EXCESS_COMBINING_MARKS, '$1')
    .normalize('NFC');
}

const MARKUP_START = /[<&[{*`♪]/;
// Tags are listed by name because dictionaries write labels such as <formal> in angle brackets.
const BLOCK_TAG =
  /<\/?(?:html|body|br|div|p|li|ul|ol|hr|h[1-6]|table|tbody|tr|td|th)(?:[\s/][^<>]*)?>/gi;
const INLINE_TAG =
  /<\/?(?:a|b|i|u|s|em|strong|span|font|img|sub|sup|small|big|ruby|rb)(?:[\s/][^<>]*)?>/gi;
/** Any other tag is told from such a label by an attribute or a closing tag. */
const OTHER_TAG = /<\/[a-z]+>|<[a-z]+\s[^<>=]*=[^<>]*>|<([a-z]+)>(?=.{0,1000}<\/\1>)/gi;
const HIDDEN_ELEMENT = /<(rt|rp|style|script)>[^<]*<\/\1>/gi;
const SOUND_REFERENCE = /\[sound:[^[\]]*\]/g;
const CLOZE_DELETION = /\{\{c\d+::([^{}:]*)(?:::[^{}]*)?\}\}/g;
const MARKDOWN_BOLD = /\*\*([^*]+)\*\*/g;
/** An asterisk beside a digit or a Latin letter, as in 2*3*4, is not emphasis. */
const MARKDOWN_ITALIC = /(?<![\w*])\*([^\s*](?:[^*]*[^\s*])?)\*(?![\w*])/g;
const MARKDOWN_CODE = /`([^`]+)`/g;
const MARKDOWN_LINK = /\[([^[\]]*)\]\(https?:[^\s()]*\)/g;
/** WebVTT voices and classes, SubStation overrides such as {\an8}, and the mark of a sung line. */
const SUBTITLE_TAG = /<v [^<>]*>|<c\.[^<>]*>|<\/[cv]>|\{\\[^{}]*\}|♪/g;
/** The time and metadata tags of LRC lyrics. */
const LYRICS_TAG = /\[(?:\d+:\d\d(?:\.\d+)?|(?:ti|ar|al|by|offset):[^[\]]*)\]/g;
const FOOTNOTE_REFERENCES = /(?<=[\p{Script=Han}。，」])(?:\[\d+\])+/gu;

function stripMarkup(text: string): string {
  if (!MARKUP_START.test(text)) return text;
  const visibleText = text
    .replace(HIDDEN_ELEMENT, '')
    .replace(BLOCK_TAG, '\n')
    .replace(INLINE_TAG, '')
    .replace(OTHER_TAG, '')
    .replace(SOUND_REFERENCE, '')
    .replace(CLOZE_DELETION, '$1')
    .replace(MARKDOWN_BOLD, '$1')
    .replace(MARKDOWN_ITALIC, '$1')
    .replace(MARKDOWN_CODE, '$1')
    .replace(MARKDOWN_LINK, '$1')
    .replace(SUBTITLE_TAG, '')
    .replace(LYRICS_TAG, '')
    .replace(FOOTNOTE_REFERENCES, '');
  return decodeHTMLStrict(visibleText);
}

const SPREADSHEET_ERROR = /^#(?:N\/A|[A-Z/0]+[!?])$/;

/** Returns the visible text of a cell or a line. Block elements become line breaks. */
export function cleanText(text: string): string {
  if (text === '' || SPREADSHEET_ERROR.test(text)) return '';
  return stripMarkup(normalizeCharacters(text));
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}
