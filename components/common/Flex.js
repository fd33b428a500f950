import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';

/** Lays children out horizontally, centered on the cross axis. `gap` is a key of `SPACING`. */
export function Row({ gap = 'md', wraps = false, style, ...viewProps }) {
  return (
    <View
      style={[styles.row, { gap: SPACING[gap] }, wraps && styles.wrapping, style]}
      {...viewProps}
    />
  );
}

/** Lays children out vertically. With `fills` it takes the remaining space of its parent. */
export function Column({ gap = 'md', fills = false, style, ...viewProps }) {
  return <View style={[{ gap: SPACING[gap] }, fills && styles.filling, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  filling: { flex: 1 },
});
