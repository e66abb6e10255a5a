import { observer } from 'mobx-react-lite';

import { t } from '../../i18n/i18n';
import { useServices } from '../../services/services';
import { SwitchRow } from '../../ui/SwitchRow';
import { useVoiceStatus } from '../../ui/useIsVoiceMissing';
import { useSettings } from './useSettings';

const SAMPLE_TEXT = '你好';

/** Hidden on a device without a Taiwan Mandarin voice, unless it was switched on before. */
export const DeviceVoiceSwitch = observer(function DeviceVoiceSwitch() {
  const { clipPlayer, speech } = useServices();
  const [current, updateSettings] = useSettings();
  const voiceStatus = useVoiceStatus();

  function setDeviceVoiceOn(deviceVoiceOn: boolean): Promise<void> {
    if (deviceVoiceOn) {
      clipPlayer.stopClip();
      speech.speakText(SAMPLE_TEXT);
    }
    return updateSettings({ deviceVoiceOn });
  }

  if (voiceStatus !== 'available' && !current.deviceVoiceOn) return null;
  return (
    <SwitchRow
      label={t('settings.deviceVoice')}
      description={t(
        voiceStatus === 'missing' ? 'items.noVoice' : 'settings.deviceVoiceDescription',
      )}
      value={current.deviceVoiceOn}
      onChange={setDeviceVoiceOn}
    />
  );
});
