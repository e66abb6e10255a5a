import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from './layout';
import { useIsWideScreen } from './theme/screenSize';

/** Side by side on a wide screen, and stacked on a narrow one. */
export function ResponsiveColumns({ first, second }: { first: ReactNode; second: ReactNode }) {
  const isWide = useIsWideScreen();
  return (
    <Column gap={isWide ? 'lg' : 'md'} style={isWide && styles.row}>
      <Column gap="md" fill={isWide}>
        {first}
      </Column>
      <Column gap="md" fill={isWide}>
        {second}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
