import Volume2 from 'lucide-react-native/icons/volume-2';
import { memo } from 'react';

import { t } from '../../i18n/i18n';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme/theme';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/Touchable';

interface HelpButtonsProps {
  canPlay: boolean;
  onPlay: () => void;
  onReveal: () => void;
}

export const HelpButtons = memo(function HelpButtons({
  canPlay,
  onPlay,
  onReveal,
}: HelpButtonsProps) {
  const styles = useStyles();
  return (
    <Row style={styles.row}>
      <IconButton
        tinted
        icon={Volume2}
        label={t('practice.play')}
        disabled={!canPlay}
        onPress={onPlay}
      />
      <Touchable onPress={onReveal} style={styles.revealButton}>
        <Text preset="small" color="primary" maxFontSizeMultiplier={1.2} style={styles.label}>
          {t('practice.showMe')}
        </Text>
      </Touchable>
    </Row>
  );
});

const useStyles = createStylesHook((colors) => ({
  row: { justifyContent: 'center' },
  revealButton: {
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.full,
    backgroundColor: colors.primaryTint,
  },
  label: { fontWeight: '600' },
}));
