import { observer } from 'mobx-react-lite';
import { ScrollView, StyleSheet, View } from 'react-native';

import { t } from '../../../i18n/i18n';
import { useServices } from '../../../services/services';
import { Button } from '../../../ui/Button';
import { useDisabledBackSwipe } from '../../../ui/navigation/useDisabledBackSwipe';
import { useLeaveInterceptor } from '../../../ui/navigation/useLeaveInterceptor';
import { Screen } from '../../../ui/Screen';
import { TaskProgress } from '../../../ui/TaskProgress';
import { useIsShortScreen } from '../../../ui/theme/screenSize';
import { SPACING } from '../../../ui/theme/tokens';
import type { AddItemForm } from '../AddItemForm';
import { MarkedPhoto } from './MarkedPhoto';
import { PhotoControls } from './PhotoControls';
import type { PhotoImport } from './PhotoImport';
import { startPhotoReview } from './startPhotoReview';

interface PhotoStepProps {
  form: AddItemForm;
  photoImport: PhotoImport;
}

const PhotoFooter = observer(function PhotoFooter({ form, photoImport }: PhotoStepProps) {
  const { progressRatio, noTextCause, checkedPassages } = photoImport;
  if (progressRatio !== null) {
    return (
      <View style={styles.progress}>
        <TaskProgress label={t('photo.reading')} ratio={progressRatio} onCancel={form.closePhoto} />
      </View>
    );
  }
  if (noTextCause === 'engineFailed') {
    return <Button grow label={t('photo.retry')} onPress={() => void photoImport.readPhoto()} />;
  }
  if (noTextCause) {
    return (
      <Button grow variant="secondary" label={t('photo.chooseAnother')} onPress={form.closePhoto} />
    );
  }
  return (
    <Button
      grow
      label={t('photo.review', { count: checkedPassages.length })}
      disabled={checkedPassages.length === 0}
      onPress={() => startPhotoReview(form, photoImport)}
    />
  );
});

/** Shows the photo, to check its lines, drag a box, turn it and give the direction of its text. */
export const PhotoStep = observer(function PhotoStep({ form, photoImport }: PhotoStepProps) {
  const { textRecognizer } = useServices();
  const isShort = useIsShortScreen();
  const { image, passages, checkedPassages, isCropped } = photoImport;
  const handleBack = isCropped ? photoImport.showWholePhoto : form.closePhoto;
  useLeaveInterceptor(true, handleBack);
  // A box that starts at the left edge would start iOS's back swipe.
  useDisabledBackSwipe();

  return (
    <Screen
      scrollable={false}
      width="wide"
      title={t('photo.title')}
      onBack={handleBack}
      footer={<PhotoFooter form={form} photoImport={photoImport} />}
    >
      <View style={[styles.content, isShort && styles.sideBySide]}>
        <View style={styles.photo}>
          {image && (
            <MarkedPhoto
              image={image}
              passages={passages}
              checkedPassages={checkedPassages}
              onTogglePassage={photoImport.togglePassage}
              onSelectArea={photoImport.selectArea}
            />
          )}
        </View>
        <ScrollView style={isShort ? styles.sideControls : styles.bottomControls}>
          <PhotoControls photoImport={photoImport} />
        </ScrollView>
      </View>
      {textRecognizer.Host && <textRecognizer.Host />}
    </Screen>
  );
});

const styles = StyleSheet.create({
  content: { flex: 1, gap: SPACING.sm },
  sideBySide: { flexDirection: 'row' },
  photo: { flex: 3 },
  sideControls: { flex: 2, flexGrow: 2 },
  bottomControls: { flexGrow: 0, maxHeight: '55%' },
  progress: { flexGrow: 1, flexShrink: 1 },
});
