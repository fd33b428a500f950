import { View } from 'react-native';

import { RADII, SPACING } from '../../constants/theme';
import { createStyleHook } from '../../contexts/ThemeContext';

/** The parent control's accessible name must include "unread". */
export function UnreadDot() {
  return <View style={useStyles().dot} />;
}

const useStyles = createStyleHook(({ colors }) => ({
  dot: {
    width: SPACING.md,
    height: SPACING.md,
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
  },
}));
