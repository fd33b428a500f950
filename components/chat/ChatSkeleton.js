import { StyleSheet, View } from 'react-native';

import { RADII, SIZES, SPACING } from '../../constants/theme';
import { SkeletonBlock, SkeletonGroup } from '../feedback/SkeletonBlock';

const BUBBLE_WIDTHS = ['72%', '58%', '44%', '66%'];

export function ChatSkeleton() {
  return (
    <SkeletonGroup style={styles.group}>
      {BUBBLE_WIDTHS.map((width, rowIndex) => (
        <View key={width} style={rowIndex % 2 === 1 && styles.ownRow}>
          <SkeletonBlock width={width} height={SIZES.button} borderRadius={RADII.field} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.md },
  ownRow: { alignItems: 'flex-end' },
});
