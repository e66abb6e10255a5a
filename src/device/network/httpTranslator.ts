import { errorResponseSchema } from '../../core/api/error';
import {
  TRANSLATE_PATH,
  type Translation,
  TRANSLATION_TIMEOUT_MS,
  translationSchema,
} from '../../core/api/translation';
import { TranslationError, type Translator } from '../../services/translator';
import { postJson } from './postJson';

function parseResponse(status: number, text: string): Translation {
  const body: unknown = JSON.parse(text);
  if (status === 200) return translationSchema.parse(body);
  const { code, message } = errorResponseSchema.parse(body).error;
  if (code === 'unsupportedLanguage' || code === 'unsupportedText')
    throw new TranslationError(code);
  throw new Error(`POST ${TRANSLATE_PATH} returned status ${status}: ${message}`);
}

export function createHttpTranslator(apiUrl: string | undefined): Translator {
  return {
    async translate(request) {
      try {
        const { status, text } = await postJson({
          apiUrl,
          path: TRANSLATE_PATH,
          body: request,
          timeoutMs: TRANSLATION_TIMEOUT_MS,
        });
        return parseResponse(status, text);
      } catch (cause) {
        throw cause instanceof TranslationError ? cause : new TranslationError('failed', { cause });
      }
    },
  };
}
