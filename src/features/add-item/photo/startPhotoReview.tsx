import { partition } from 'es-toolkit/array/partition';

import { splitSentences } from '../../../core/importing/text/sentences';
import type { AddItemForm } from '../AddItemForm';
import { PassageExcerpt } from './PassageExcerpt';
import type { PhotoImport } from './PhotoImport';

/** Opens a review with a row for each sentence of each passage, the checked ones first. */
export function startPhotoReview(
  form: AddItemForm,
  { passages, checkedPassages }: PhotoImport,
): void {
  const inputs = passages.flatMap((passage, passageIndex) =>
    splitSentences(passage.text).map((hanzi) => ({
      hanzi,
      meaning: '',
      passageIndex,
      isIncluded: checkedPassages.includes(passage),
      illustration: <PassageExcerpt passage={passage} />,
    })),
  );
  form.startReview(partition(inputs, ({ isIncluded }) => isIncluded).flat(), 'photo');
}
