import { observer } from 'mobx-react-lite';

import { VOICE_SAMPLE_ITEM_ID } from '../../core/course/course';
import { type Voice, VOICES } from '../../core/course/courseItem';
import { HINT_LEVELS } from '../../core/practice/cues';
import { KEYBOARD_ARRANGEMENTS } from '../../core/zhuyin/keyboardGeometry';
import { t } from '../../i18n/i18n';
import { useServices } from '../../services/services';
import { useStores } from '../../storage/stores';
import { Card } from '../../ui/Card';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SwitchRow } from '../../ui/SwitchRow';
import { DeviceVoiceSwitch } from './DeviceVoiceSwitch';
import { useSettings } from './useSettings';

export const PracticeSettings = observer(function PracticeSettings() {
  const { clipPlayer } = useServices();
  const { settings } = useStores();
  const [current, updateSettings] = useSettings();

  function selectVoice(voice: Voice): void {
    void updateSettings({ voice });
    clipPlayer.playClip(VOICE_SAMPLE_ITEM_ID, voice);
  }

  return (
    <>
      <Card title={t('settings.sound')}>
        <SegmentedControl
          label={t('settings.voice')}
          options={VOICES}
          getOptionLabel={(voice) => t(`common.voices.${voice}`)}
          value={current.voice}
          onChange={selectVoice}
        />
        <DeviceVoiceSwitch />
        <SwitchRow
          label={t('settings.autoplay')}
          description={t('settings.autoplayDescription')}
          value={current.autoplay}
          onChange={(autoplay) => updateSettings({ autoplay })}
        />
      </Card>
      <Card title={t('settings.help')}>
        <SegmentedControl
          label={t('settings.hints')}
          options={HINT_LEVELS}
          getOptionLabel={(level) => t(`settings.hintLevels.${level}`)}
          value={current.hints}
          onChange={(hints) => void updateSettings({ hints })}
        />
        <SegmentedControl
          label={t('settings.pinyin')}
          options={HINT_LEVELS}
          getOptionLabel={(level) => t(`settings.hintLevels.${level}`)}
          value={current.pinyin}
          onChange={(pinyin) => void updateSettings({ pinyin })}
        />
        <SwitchRow
          label={t('settings.keyGuidance')}
          description={t('settings.keyGuidanceDescription')}
          value={current.keyGuidance}
          onChange={(keyGuidance) => updateSettings({ keyGuidance })}
        />
      </Card>
      <Card title={t('settings.keyboard')}>
        <SegmentedControl
          label={t('settings.arrangement')}
          options={KEYBOARD_ARRANGEMENTS}
          getOptionLabel={(arrangement) => t(`settings.arrangements.${arrangement}`)}
          value={settings.keyboardArrangement}
          onChange={(keyboardArrangement) => void updateSettings({ keyboardArrangement })}
        />
      </Card>
    </>
  );
});
