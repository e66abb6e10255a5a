import { FlatList, type FlatListProps, StyleSheet } from 'react-native';

import { FormScrollView } from './systemKeyboard/keyboardAvoidance';
import { SPACING } from './theme/tokens';

/** A virtualised list that mounts the same few rows whatever the length of its data. */
export function List<T>(props: FlatListProps<T>) {
  return (
    <FlatList
      initialNumToRender={8}
      maxToRenderPerBatch={4}
      windowSize={5}
      renderScrollComponent={(scrollProps) => <FormScrollView {...scrollProps} />}
      keyboardShouldPersistTaps="handled"
      // Android would otherwise blur a text field in a row that the keyboard pushes out of view.
      removeClippedSubviews={false}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingBottom: SPACING.sm } });
