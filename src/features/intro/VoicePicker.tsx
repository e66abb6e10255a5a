import Volume2 from 'lucide-react-native/icons/volume-2';

import { VOICE_SAMPLE_ITEM_ID } from '../../core/course/course';
import { type Voice, VOICES } from '../../core/course/courseItem';
import { t } from '../../i18n/i18n';
import { useServices } from '../../services/services';
import { getCardStyle, getSelectedStyle } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme/theme';
import { SPACING } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/Touchable';

interface VoicePickerProps {
  value: Voice;
  onChange: (voice: Voice) => void;
}

export function VoicePicker({ value, onChange }: VoicePickerProps) {
  const styles = useStyles();
  const { clipPlayer } = useServices();

  function selectVoice(voice: Voice): void {
    onChange(voice);
    clipPlayer.playClip(VOICE_SAMPLE_ITEM_ID, voice);
  }

  return (
    <Row gap="md" role="radiogroup" aria-label={t('settings.voice')}>
      {VOICES.map((voice) => (
        <Touchable
          key={voice}
          role="radio"
          aria-checked={voice === value}
          onPress={() => selectVoice(voice)}
          style={[styles.option, voice === value && styles.selected]}
        >
          <Icon icon={Volume2} size={26} />
          <Text preset="strong">{t(`common.voices.${voice}`)}</Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  option: { ...getCardStyle(colors), flex: 1, alignItems: 'center', paddingVertical: SPACING.lg },
  selected: {
    paddingVertical: SPACING.lg - 1,
    ...getSelectedStyle(colors),
  },
}));
