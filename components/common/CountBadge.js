import { View } from 'react-native';

import { FIXED_HEIGHT_FONT_SCALE, RADII, SPACING } from '../../constants/theme';
import { createStyleHook } from '../../contexts/ThemeContext';
import { ThemedText } from './ThemedText';

const BADGE_SIZE = 19;
const MAX_SHOWN_COUNT = 9;

/** Renders nothing for a `count` of 0. The parent control's accessible name must include the count. */
export function CountBadge({ count, style }) {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={[styles.badge, style]}>
      <ThemedText variant="tag" color="onPrimary" maxFontSizeMultiplier={FIXED_HEIGHT_FONT_SCALE}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </ThemedText>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  badge: {
    minWidth: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.badge,
  },
}));
