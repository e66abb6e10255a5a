import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n/i18n';
import { useStores } from '../../storage/stores';
import type { Composer } from '../../ui/composer/Composer';
import { ComposerField } from '../../ui/composer/ComposerField';
import { ComposerKeyboard } from '../../ui/composer/ComposerKeyboard';
import { Dialog } from '../../ui/Dialog';
import { FontScaleLimit } from '../../ui/FontScaleLimit';
import { DiscardDialog } from '../../ui/navigation/DiscardDialog';
import { navigateBack } from '../../ui/navigation/navigateBack';
import { useLeaveGuard } from '../../ui/navigation/useLeaveGuard';
import { Screen } from '../../ui/Screen';
import { useIsShortScreen } from '../../ui/theme/screenSize';
import { SPACING } from '../../ui/theme/tokens';
import { EditingActions, SharingActions } from './writingActions';

export const WritingEditor = observer(function WritingEditor({ composer }: { composer: Composer }) {
  const { settings } = useStores();
  const isSideBySide = useIsShortScreen();
  const leaveRequest = useLeaveGuard(!composer.isEmpty);
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);

  function clearText(): void {
    composer.setText('');
    setIsConfirmingClear(false);
  }

  return (
    <>
      <ComposerKeyboard
        composer={composer}
        arrangement={settings.keyboardArrangement}
        isEnabled={leaveRequest === null && !isConfirmingClear}
        onSubmit={() => composer.insertText('\n')}
      >
        <Screen
          title={t('writing.title')}
          onBack={navigateBack}
          headerActions={<SharingActions composer={composer} />}
          scrollable={false}
          width={isSideBySide ? 'wide' : 'narrow'}
        >
          <View style={[styles.content, isSideBySide && styles.sideBySide]}>
            <ComposerField
              composer={composer}
              label={t('writing.field')}
              placeholder={t('writing.placeholder')}
              lineCount="fill"
            />
            <FontScaleLimit>
              <EditingActions composer={composer} onClear={() => setIsConfirmingClear(true)} />
            </FontScaleLimit>
          </View>
        </Screen>
      </ComposerKeyboard>
      {leaveRequest && <DiscardDialog request={leaveRequest} />}
      {isConfirmingClear && (
        <Dialog
          title={t('writing.clearQuestion')}
          onDismiss={() => setIsConfirmingClear(false)}
          action={{ label: t('writing.clear'), variant: 'danger', onPress: clearText }}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  content: { flex: 1, gap: SPACING.sm, paddingBottom: SPACING.sm },
  sideBySide: { flexDirection: 'row' },
});
