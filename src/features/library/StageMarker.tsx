import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';

import { STAGES } from '../../core/course/course';
import type { StageState } from '../../core/records/stageProgress';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme/theme';
import { RADII } from '../../ui/theme/tokens';

/** A stage's node on the path, with the lines that join it to its neighbours. */
export function StageMarker({ stageId, state }: { stageId: number; state: StageState }) {
  const styles = useStyles();
  return (
    <View style={styles.column}>
      <View style={[styles.connector, stageId > 1 && styles.visibleConnector]} />
      <View style={[styles.node, styles[state]]}>
        {state === 'completed' && <Icon icon={Check} color="onPrimary" size={20} />}
        {state === 'locked' && <Icon icon={Lock} color="muted" size={17} />}
        {state === 'available' && (
          <Text preset="strong" color="onExpectedKey" allowFontScaling={false}>
            {stageId}
          </Text>
        )}
      </View>
      <View style={[styles.connector, stageId < STAGES.length && styles.visibleConnector]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  column: { alignItems: 'center' },
  connector: { flex: 1, width: 3 },
  visibleConnector: { backgroundColor: colors.line },
  node: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
  locked: { backgroundColor: colors.line },
  available: { backgroundColor: colors.expectedKey },
  completed: { backgroundColor: colors.primary },
}));
