import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { observer } from 'mobx-react-lite';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../ui/Icon';
import { CHINESE_TEXT_PROPS } from '../../../ui/theme/fontFamilies';
import { SPACING } from '../../../ui/theme/tokens';
import { useComputed } from '../../../ui/useComputed';
import type { PracticeSession } from '../PracticeSession';
import {
  computePromptLayout,
  getFirstVisibleRow,
  type PromptLayout,
  type Size,
  SMALLEST_METRICS,
} from './promptLayout';
import { PromptRow } from './PromptRow';

const UNMEASURED_AREA: Size = { width: Infinity, height: Infinity };
/** Longer rows are hard to follow. */
const MAX_ROW_WIDTH = 900;

function getFirstRowIndex(session: PracticeSession, layout: PromptLayout): number {
  return getFirstVisibleRow(layout, session.syllableIndex);
}

interface PromptRowsProps {
  session: PracticeSession;
  area: Size;
}

const PromptRows = observer(function PromptRows({ session, area }: PromptRowsProps) {
  const { target } = session;
  const layout = useMemo(() => computePromptLayout(target?.cells ?? [], area), [target, area]);
  const startIndex = useComputed(getFirstRowIndex, session, layout);
  const endIndex = startIndex + layout.visibleRowCount;

  return (
    <View
      {...CHINESE_TEXT_PROPS}
      role="group"
      testID="prompt"
      aria-label={target?.item.hanzi}
      style={area === UNMEASURED_AREA && styles.unmeasured}
    >
      {/* Keys are indexes, so that the next item reuses the mounted rows. */}
      {layout.rows.slice(startIndex, endIndex).map((cells, offset) => (
        <PromptRow
          key={startIndex + offset}
          session={session}
          cells={cells}
          metrics={layout.metrics}
          maxWidth={area.width}
        />
      ))}
      {endIndex < layout.rows.length && (
        <View style={styles.continuation}>
          <Icon icon={Ellipsis} color="muted" size={18} />
        </View>
      )}
    </View>
  );
});

/** The current item and its cursor. A long item shows the rows from the cursor onwards. */
export function Prompt({ session }: { session: PracticeSession }) {
  const [area, setArea] = useState(UNMEASURED_AREA);
  return (
    <View
      style={styles.area}
      onLayout={({ nativeEvent: { layout } }) =>
        setArea({ width: Math.min(layout.width, MAX_ROW_WIDTH), height: layout.height })
      }
    >
      <PromptRows session={session} area={area} />
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flexGrow: 1,
    height: SMALLEST_METRICS.height,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: SPACING.sm,
  },
  unmeasured: { opacity: 0 },
  continuation: { position: 'absolute', right: SPACING.xs, bottom: -SPACING.xs },
});
