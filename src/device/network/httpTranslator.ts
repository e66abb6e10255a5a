import { errorResponseSchema } from '../../core/api/error';
import {
  CAPABILITIES_PATH,
  TRANSLATE_PATH,
  type Translation,
  TRANSLATION_TIMEOUT_MS,
  type TranslationCapabilities,
  translationCapabilitiesSchema,
  translationSchema,
} from '../../core/api/translation';
import { TranslationError, type Translator } from '../../services/translator';
import { sendApiRequest } from './sendApiRequest';

function parseResponse(status: number, text: string): Translation {
  const body: unknown = JSON.parse(text);
  if (status === 200) return translationSchema.parse(body);
  const { error, suggestions } = errorResponseSchema.parse(body);
  if (error.code === 'unsupportedLanguage' || error.code === 'unsupportedText') {
    throw new TranslationError(error.code, { suggestions });
  }
  throw new Error(`POST ${TRANSLATE_PATH} returned status ${status}: ${error.message}`);
}

export function createHttpTranslator(apiUrl: string | undefined): Translator {
  return {
    async translate(request) {
      try {
        const { status, text } = await sendApiRequest({
          apiUrl,
          path: TRANSLATE_PATH,
          body: request,
          timeoutMs: TRANSLATION_TIMEOUT_MS,
        });
        return parseResponse(status, text);
      } catch (cause) {
        throw TranslationError.from(cause);
      }
    },
  };
}

export async function fetchTranslationCapabilities(
  apiUrl: string | undefined,
): Promise<TranslationCapabilities> {
  const { status, text } = await sendApiRequest({
    apiUrl,
    path: CAPABILITIES_PATH,
    timeoutMs: TRANSLATION_TIMEOUT_MS,
  });
  if (status !== 200) throw new Error(`GET ${CAPABILITIES_PATH} returned status ${status}`);
  return translationCapabilitiesSchema.parse(JSON.parse(text));
}
