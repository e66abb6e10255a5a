import { z } from 'zod';

import { countCodePoints, MAX_HANZI_LENGTH } from '../../../../src/core/words/customItem';
import { extractHanCharacters } from '../../../../src/core/zhuyin/han';

const choiceSchema = z.object({
  message: z.object({ content: z.string() }),
  finish_reason: z.string().nullish(),
});

const completionSchema = z.object({ choices: z.tuple([choiceSchema], choiceSchema) });

/** The reply that the prompt requests when the model cannot translate the text. */
export const UNTRANSLATABLE_TOKEN = 'UNTRANSLATABLE';

const INCOMPLETE_FINISH_REASONS = ['length', 'content_filter'];

/** Some local models put their reasoning before the reply. */
const REASONING_BLOCK = /^\s*<think>.*?<\/think>/s;
const QUOTED_TEXT = /^["“「]([^"“”「」]*)["”」]$/;
/** Excludes line breaks, markup, other scripts, and the ASCII brackets and accents of a gloss. */
const ALLOWED_TEXT =
  /^[\p{Script=Han}A-Za-z0-9Ａ-Ｚａ-ｚ０-９ ，。！？、：；「」『』“”《》（）…⋯—～·‧・．％°℃,.!?:%$&+/~-]+$/u;
/** Each pattern matches NFKC-normalized text, in which full-width forms are ASCII. */
const COMMENTARY_PATTERNS = [
  // A label: "Translation:", 翻譯如下：, 意思是：
  /([A-Za-z]|(翻[譯译]|[譯译]文|中文|意思)(是|[為为]|如下|[結结]果)?):/,
  // An explanation that quotes the translation: 這句話的意思是「你好」
  /^[這这](句[話话]?|段[話话]|段文字).{0,4}(意思|翻[譯译]|中文)[是為为成][「『“]/,
  // Three consecutive Latin words.
  /([A-Za-z]+[ ,.!?]+){2}[A-Za-z]/,
  // Romanization or a gloss: 你好（ni hao）
  /\([^\p{Script=Han}()]*[A-Za-z]{2}[^\p{Script=Han}()]*\)/u,
  // A refusal names the task or the model, which an apology such as 抱歉，我不能來 does not.
  /([無无]法|不能|[沒没][辦办]法)\p{Script=Han}{0,8}(翻[譯译]|(此|[這这][個个項项])[請请]求)/u,
  /[作身][為为](一[個个])? ?(AI|人工智[慧能]|[語语]言模型)/,
];
const LATIN_WORDS = /[A-Za-z][A-Za-z-]*/g;

/** Accepts the Latin names that Taiwan writes inside Chinese text, as in 請問有Wi-Fi嗎. */
function isShortChineseText(text: string): boolean {
  if (countCodePoints(text) > MAX_HANZI_LENGTH) return false;
  if (!ALLOWED_TEXT.test(text) || text.includes(UNTRANSLATABLE_TOKEN)) return false;
  const normalizedText = text.normalize('NFKC');
  if (COMMENTARY_PATTERNS.some((pattern) => pattern.test(normalizedText))) return false;
  const hanCount = extractHanCharacters(text).length;
  const latinWordCount = normalizedText.match(LATIN_WORDS)?.length ?? 0;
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
