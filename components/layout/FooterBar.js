import { View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { createStyleHook } from '../../contexts/ThemeContext';
import { useBottomMargin } from '../../hooks/useBottomInset';
import { ThemedText } from '../common/ThemedText';

/** The bar that holds a screen's main action. `hint` says why that action is disabled. */
export function FooterBar({ hint, children }) {
  const styles = useStyles();
  const paddingBottom = useBottomMargin();
  return (
    <View style={[styles.bar, { paddingBottom }]}>
      {Boolean(hint) && (
        <ThemedText aria-live="polite" variant="caption" color="secondaryText" align="center">
          {hint}
        </ThemedText>
      )}
      {children}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
