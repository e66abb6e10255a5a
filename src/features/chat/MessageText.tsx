import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../../ui/Text';

/** Chinese at the size of a chat message. */
export function MessageText({ style, ...props }: ComponentProps<typeof Text>) {
  return <Text isChinese {...props} style={[styles.text, style]} />;
}

const styles = StyleSheet.create({ text: { flexShrink: 1, fontSize: 20, lineHeight: 28 } });
