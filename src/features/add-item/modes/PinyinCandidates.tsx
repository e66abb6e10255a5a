import type { Dictionary } from '../../../core/dictionary/dictionary';
import type { Candidate } from '../../../core/inputMethod/inputMethod';
import { t } from '../../../i18n/i18n';
import { Chip } from '../../../ui/Chip';
import { Row } from '../../../ui/layout';

interface PinyinCandidatesProps {
  candidates: readonly Candidate[];
  dictionary: Dictionary;
  onPick: (candidate: Candidate) => void;
}

/** Offers each word with its first sense, for a learner who cannot tell the characters apart yet. */
export function PinyinCandidates({ candidates, dictionary, onPick }: PinyinCandidatesProps) {
  return (
    <Row wrap role="group" aria-label={t('composer.candidates')}>
      {candidates.map((candidate) => {
        const { text, zhuyin } = candidate;
        const [firstSense] = (dictionary.findMeaning(text, zhuyin) ?? '').split(/[;；]/);
        return (
          <Chip
            key={text}
            isChinese
            label={text}
            detail={firstSense}
            onPress={() => onPick(candidate)}
          />
        );
      })}
    </Row>
  );
}
