import { StyleSheet } from 'react-native';

import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';

/** Each syllable is its own text, because one text would wrap in the middle of a syllable. */
export function ZhuyinLine({ syllables }: { syllables: readonly string[] }) {
  return (
    <Row wrap style={styles.line}>
      {syllables.map((syllable, index) => (
        <Text key={index} preset="small">
          {syllable}
        </Text>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ line: { flexShrink: 1, rowGap: 0 } });
