import { useState } from 'react';

import type { Translation } from '../../../core/api/translation';
import { useServices } from '../../../services/services';
import { TranslationError } from '../../../services/translator';
import type { AddItemForm } from '../AddItemForm';
import type { ReviewInput } from '../review/reviewRow';

interface FailedRequest {
  readonly text: string;
  readonly source: string;
  readonly error: TranslationError;
}

function createReviewInputs(translation: Translation, sourceText: string): ReviewInput[] {
  const alternatives = (translation.alternatives ?? []).map((alternative) => ({
    hanzi: alternative.text,
    meaning: sourceText,
    alternativeMeaning: alternative.meaning,
  }));
  return [{ hanzi: translation.translatedText, meaning: sourceText }, ...alternatives];
}

/** `translateText` opens the review on success. `error` applies to the current `text` and `source`. */
export function useTranslationRequest(form: AddItemForm, text: string, source: string) {
  const { translator } = useServices();
  const [isTranslating, setIsTranslating] = useState(false);
  const [failedRequest, setFailedRequest] = useState<FailedRequest | null>(null);

  async function translateText(): Promise<void> {
    setIsTranslating(true);
    setFailedRequest(null);
    try {
      const translation = await translator.translate({ text, source, target: 'zh-TW' });
      // The learner may have moved to another mode while waiting.
      if (form.mode !== 'translate') return;
      form.startReview(createReviewInputs(translation, text), 'translate');
    } catch (cause) {
      setFailedRequest({ text, source, error: TranslationError.from(cause) });
    } finally {
      setIsTranslating(false);
    }
  }

  const isCurrentFailure = failedRequest?.text === text && failedRequest.source === source;
  return { isTranslating, error: isCurrentFailure ? failedRequest.error : null, translateText };
}
