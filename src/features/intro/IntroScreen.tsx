import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '../../i18n/i18n';
import { useStores } from '../../storage/stores';
import { AppLanguageSelect } from '../../ui/AppLanguageSelect';
import { Button } from '../../ui/Button';
import { CatPanel } from '../../ui/cat/CatPanel';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/layout';
import { navigateBack } from '../../ui/navigation/navigateBack';
import { useAndroidBack } from '../../ui/navigation/useAndroidBack';
import { Screen } from '../../ui/Screen';
import { showStorageError } from '../../ui/storageErrors';
import { SPACING } from '../../ui/theme/tokens';
import { KeyboardExample, SyllableExample } from './examples';
import { PageDots } from './PageDots';
import { VoicePicker } from './VoicePicker';

const PANELS = ['zhuyin', 'keyboard', 'library'] as const;

export function IntroScreen() {
  const { settings } = useStores();
  const [panelIndex, setPanelIndex] = useState(0);
  const [voice, setVoice] = useState(settings.current.voice);
  const [isReplay] = useState(settings.isIntroDone);
  const panel = PANELS[panelIndex] ?? 'library';
  const isLastPanel = panel === 'library';
  const showPreviousPanel = () => setPanelIndex(panelIndex - 1);
  useAndroidBack(panelIndex > 0, showPreviousPanel);

  function finishIntro(): void {
    settings
      .updateSettings({ introDone: true, voice })
      .then(() => router.dismissTo('/'), showStorageError);
  }

  const footer = (
    <>
      <PageDots index={panelIndex} count={PANELS.length} />
      <Row grow>
        {panelIndex > 0 && (
          <Button variant="secondary" label={t('common.back')} onPress={showPreviousPanel} />
        )}
        <Button
          grow
          testID="intro-next"
          label={isLastPanel ? t('intro.start') : t('intro.next')}
          onPress={isLastPanel ? finishIntro : () => setPanelIndex(panelIndex + 1)}
        />
      </Row>
    </>
  );

  return (
    <Screen footer={footer}>
      <Row style={styles.header}>
        <Column fill>
          {isReplay && <IconButton icon={X} label={t('intro.close')} onPress={navigateBack} />}
        </Column>
        {panelIndex === 0 && (
          <AppLanguageSelect
            onChange={(language) =>
              void settings.updateSettings({ language }).catch(showStorageError)
            }
          />
        )}
      </Row>
      <CatPanel
        fill
        mood={panel === 'zhuyin' ? 'happy' : 'calm'}
        title={t(`intro.${panel}.title`)}
        message={t(`intro.${panel}.message`)}
      >
        {panel === 'zhuyin' && <SyllableExample />}
        {panel === 'keyboard' && <KeyboardExample arrangement={settings.keyboardArrangement} />}
        {panel === 'library' && <VoicePicker value={voice} onChange={setVoice} />}
      </CatPanel>
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: SPACING.sm } });
