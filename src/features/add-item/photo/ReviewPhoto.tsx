import Crop from 'lucide-react-native/icons/crop';
import { observer } from 'mobx-react-lite';
import { useWindowDimensions, View } from 'react-native';

import { t } from '../../../i18n/i18n';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/layout';
import type { ReviewPart } from '../review/ReviewPart';
import { MarkedPhoto } from './MarkedPhoto';
import type { Passage } from './passages';
import type { PhotoImport } from './PhotoImport';

/** Leaves the first rows of the review in view. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.25;

interface ReviewPhotoProps {
  photoImport: PhotoImport;
  part: ReviewPart;
  onAdjust: () => void;
}

/** The photo above its review. A tap on a line checks or unchecks that line's rows. */
export const ReviewPhoto = observer(function ReviewPhoto({
  photoImport,
  part,
  onAdjust,
}: ReviewPhotoProps) {
  const windowSize = useWindowDimensions();
  const { image, passages } = photoImport;
  if (!image) return null;

  const listRows = (passage: Passage) =>
    part.rows.filter(({ input }) => input.passageIndex === passages.indexOf(passage));
  const checkedPassages = passages.filter((passage) =>
    listRows(passage).some((row) => row.isIncluded),
  );
  function togglePassage(passage: Passage): void {
    const isIncluded = !checkedPassages.includes(passage);
    for (const row of listRows(passage)) part.updateRow({ ...row, isIncluded });
  }

  const height = Math.min(
    MAX_WINDOW_HEIGHT_FRACTION * windowSize.height,
    (windowSize.width * image.height) / image.width,
  );
  return (
    <Row>
      <View style={{ flex: 1, height }}>
        <MarkedPhoto
          image={image}
          passages={passages}
          checkedPassages={checkedPassages}
          onTogglePassage={togglePassage}
        />
      </View>
      <IconButton tinted icon={Crop} label={t('photo.adjust')} onPress={onAdjust} />
    </Row>
  );
});
