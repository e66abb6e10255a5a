import RotateCw from 'lucide-react-native/icons/rotate-cw-square';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { observer } from 'mobx-react-lite';
import { ScrollView } from 'react-native';

import { t } from '../../../i18n/i18n';
import { AnnouncedText } from '../../../ui/AnnouncedText';
import { getGroupCheckedState } from '../../../ui/checkedState';
import { IconButton } from '../../../ui/IconButton';
import { Column, Row } from '../../../ui/layout';
import { CheckboxChip } from './CheckboxChip';
import { NoTextNotice } from './NoTextNotice';
import type { PhotoImport } from './PhotoImport';

interface PhotoControlsProps {
  photoImport: PhotoImport;
}

/** The marked lines as text, at a size that a thumb and a screen reader can use. */
const PassageChips = observer(function PassageChips({ photoImport }: PhotoControlsProps) {
  const { passages, checkedPassages } = photoImport;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false}>
      <Row role="group" aria-label={t('photo.lines')}>
        {passages.length > 1 && (
          <CheckboxChip
            label={t('photo.allLines')}
            checked={getGroupCheckedState(checkedPassages.length, passages.length)}
            onPress={photoImport.toggleAllPassages}
          />
        )}
        {passages.map((passage, index) => (
          <CheckboxChip
            key={index}
            isChinese
            label={passage.text}
            checked={checkedPassages.includes(passage)}
            onPress={() => photoImport.togglePassage(passage)}
          />
        ))}
      </Row>
    </ScrollView>
  );
});

export const PhotoControls = observer(function PhotoControls({ photoImport }: PhotoControlsProps) {
  const { noTextCause, passages, doubtfulCount: count, settings } = photoImport;
  return (
    <Column gap="sm">
      {noTextCause && <NoTextNotice cause={noTextCause} />}
      {passages.length > 0 && (
        <>
          <AnnouncedText preset="small" color="muted">
            {count > 0 ? t('photo.doubtfulInstructions', { count }) : t('photo.instructions')}
          </AnnouncedText>
          <PassageChips photoImport={photoImport} />
        </>
      )}
      <Row>
        <IconButton
          tinted
          isRepeatable
          icon={RotateCw}
          label={t('photo.turn')}
          onPress={photoImport.turnPhoto}
        />
        <CheckboxChip
          label={t('photo.downward')}
          checked={settings.isVertical}
          onPress={photoImport.toggleDirection}
        />
        {photoImport.isCropped && (
          <IconButton
            tinted
            icon={ZoomOut}
            label={t('photo.showWhole')}
            onPress={photoImport.showWholePhoto}
          />
        )}
      </Row>
    </Column>
  );
});
