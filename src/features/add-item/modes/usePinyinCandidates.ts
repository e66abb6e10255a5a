import { useEffect, useState } from 'react';

import type { Candidate, InputMethod } from '../../../core/inputMethod/inputMethod';
import { MAX_HANZI_LENGTH } from '../../../core/words/customItem';
import { containsHan } from '../../../core/zhuyin/han';
import { t } from '../../../i18n/i18n';
import { useServices } from '../../../services/services';
import { showToast } from '../../../ui/toast';

const MAX_CANDIDATE_COUNT = 12;
const MAX_PINYIN_LENGTH = MAX_HANZI_LENGTH * 'zhuang1 '.length;

/** Returns the words that `text` spells in Pinyin. The lexicon loads when it is first needed. */
export function usePinyinCandidates(text: string): Candidate[] {
  const { loadInputMethod } = useServices();
  const [inputMethod, setInputMethod] = useState<InputMethod>();
  const canBePinyin = text !== '' && text.length <= MAX_PINYIN_LENGTH && !containsHan(text);
  useEffect(() => {
    if (!canBePinyin) return;
    loadInputMethod().then(setInputMethod, () => showToast(t('items.dictionaryFailed')));
  }, [canBePinyin, loadInputMethod]);
  return canBePinyin && inputMethod
    ? inputMethod.listPinyinCandidates(text, MAX_CANDIDATE_COUNT)
    : [];
}
