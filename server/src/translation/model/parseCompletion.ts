import { z } from 'zod';

import { countCodePoints, MAX_HANZI_LENGTH } from '../../../../src/core/words/customItem';
import { extractHanCharacters } from '../../../../src/core/zhuyin/han';

/** The structured output of the model. `status` is first, so that it is generated first. */
export const modelReplySchema = z.object({
  status: z.enum(['translated', 'refused']),
  translation: z.string(),
});

/** Mistral's reasoning models return a list of chunks, in which only the answer has `text`. */
const contentChunksSchema = z
  .array(z.object({ text: z.string().default('') }))
  .transform((chunks) => chunks.map(({ text }) => text).join(''));

const choiceSchema = z.object({
  // With OpenAI's `refusal` field, `content` is null or absent.
  message: z.object({ content: z.union([z.string(), contentChunksSchema]) }),
});

const completionSchema = z.object({ choices: z.tuple([choiceSchema], choiceSchema) });

/** Some local servers leave the model's reasoning before the JSON. */
const REASONING_BLOCK = /^\s*<think>.*?<\/think>/s;
/** Excludes line breaks and other scripts. Taiwan writes names such as McDonald's in Latin letters. */
const CHINESE_LINE = /^[\p{Script=Han}\p{Script=Latin}\p{N}\p{P}\p{S}\p{M}\p{Zs}]+$/u;

function isValidItemText(text: string): boolean {
  return (
    CHINESE_LINE.test(text) &&
    extractHanCharacters(text).length > 0 &&
    countCodePoints(text) <= MAX_HANZI_LENGTH
  );
}

/** Returns the translation in a chat completion. Throws on a refusal or a malformed reply. */
export function parseCompletion(completion: unknown): string {
  const [{ message }] = completionSchema.parse(completion).choices;
  const reply = modelReplySchema.parse(JSON.parse(message.content.replace(REASONING_BLOCK, '')));
  if (reply.status === 'refused') throw new Error('The reply has the status "refused"');
  const translation = reply.translation.trim();
  if (!isValidItemText(translation)) {
    throw new RangeError(
      `translation must be one line of at most ${MAX_HANZI_LENGTH} characters of Chinese`,
    );
  }
  return translation;
}
