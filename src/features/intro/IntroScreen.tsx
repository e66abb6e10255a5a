import { router } from 'expo-router';
import { useState } from 'react';

import { t } from '../../i18n/i18n';
import { useStores } from '../../storage/stores';
import { Button } from '../../ui/Button';
import { CatPanel } from '../../ui/cat/CatPanel';
import { Row } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { showStorageError } from '../../ui/storageErrors';
import { KeyboardExample, SyllableExample } from './examples';
import { PageDots } from './PageDots';
import { VoicePicker } from './VoicePicker';

const PANELS = ['zhuyin', 'keyboard', 'library'] as const;

export function IntroScreen() {
  const { settings } = useStores();
  const [panelIndex, setPanelIndex] = useState(0);
  const [voice, setVoice] = useState(settings.current.voice);
  const panel = PANELS[panelIndex] ?? 'library';
  const isLastPanel = panel === 'library';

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
          <Button
            variant="secondary"
            label={t('common.back')}
            onPress={() => setPanelIndex(panelIndex - 1)}
          />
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
