import { startTransition, useOptimistic } from 'react';
import { Platform, StyleSheet, Switch } from 'react-native';

import { Column, Row } from './layout';
import { Text } from './Text';
import { useColors } from './theme/theme';
import { LIGHT_COLORS, MIN_TOUCH_SIZE } from './theme/tokens';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  /** The switch shows the new value until the returned promise settles, and then `value`. */
  onChange: (value: boolean) => Promise<void> | void;
}

const THUMB_COLOR = LIGHT_COLORS.card;
/** react-native-web has its own thumb colour for the on state, and a switch too small to tap. */
const WEB_SWITCH_PROPS = { activeThumbColor: THUMB_COLOR, style: { height: 26 } };

export function SwitchRow({ label, description, value, onChange }: SwitchRowProps) {
  const colors = useColors();
  // The native switch is reset whenever a render disagrees with it, as during a save.
  const [shownValue, setShownValue] = useOptimistic(value);

  function changeValue(newValue: boolean): void {
    startTransition(async () => {
      setShownValue(newValue);
      await onChange(newValue);
    });
  }

  return (
    <Row gap="md" style={styles.row}>
      <Column fill>
        <Text>{label}</Text>
        {description !== undefined && (
          <Text preset="small" color="muted">
            {description}
          </Text>
        )}
      </Column>
      <Switch
        {...(Platform.OS === 'web' && WEB_SWITCH_PROPS)}
        // The native Switch ignores `aria-label`.
        accessibilityLabel={label}
        value={shownValue}
        onValueChange={changeValue}
        thumbColor={THUMB_COLOR}
        trackColor={{ true: colors.primary, false: colors.muted }}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { minHeight: MIN_TOUCH_SIZE } });
