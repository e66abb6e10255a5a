import { z } from 'zod/v3';

import { countCodePoints, MAX_HANZI_LENGTH } from '../../../../src/core/words/customItem';
import { extractHanCharacters } from '../../../../src/core/zhuyin/han';

const completionSchema = z.object({
  choices: z
    .array(
      z.object({
        message: z.object({ content: z.string() }),
        finish_reason: z.string().nullish(),
      }),
    )
    .nonempty(),
});

const INCOMPLETE_FINISH_REASONS = ['length', 'content_filter'];

/** Some local models put their reasoning before the reply. */
const REASONING_BLOCK = /^\s*<think>.*?<\/think>/s;
const QUOTED_TEXT = /^["“「]([^"“”「」]*)["”」]$/;
/** Excludes line breaks, markup, other scripts, and the ASCII brackets and accents of a gloss. */
const ALLOWED_TEXT =
  /^[\p{Script=Han}A-Za-z0-9０-９ ，。！？、：；「」『』“”《》（）…⋯—～·‧％°℃,.!?:%$&+/~-]+$/u;
/** Matches a label such as "Translation:", or three consecutive Latin words. */
const COMMENTARY = /([A-Za-z]|翻譯|翻译)[:：]|([A-Za-z]+[ ,.!?]+){2}[A-Za-z]/;
const LATIN_WORDS = /[A-Za-z][A-Za-z-]*/g;

/** Accepts the Latin names that Taiwan writes inside Chinese text, as in 請問有Wi-Fi嗎. */
function isShortChineseText(text: string): boolean {
  if (countCodePoints(text) > MAX_HANZI_LENGTH) return false;
  if (!ALLOWED_TEXT.test(text) || COMMENTARY.test(text)) return false;
  const hanCount = extractHanCharacters(text).length;
  const latinWordCount = text.match(LATIN_WORDS)?.length ?? 0;
  return hanCount > 0 && hanCount >= latinWordCount;
}

/** Returns the reply of a chat completion, or null unless it is complete, short Chinese text. */
export function parseCompletion(completion: unknown): string | null {
  const result = completionSchema.safeParse(completion);
  if (!result.success) return null;
  const [choice] = result.data.choices;
  if (INCOMPLETE_FINISH_REASONS.includes(choice.finish_reason ?? '')) return null;
  const text = choice.message.content
    .replace(REASONING_BLOCK, '')
    .trim()
    .replace(QUOTED_TEXT, '$1');
  return isShortChineseText(text) ? text : null;
}
