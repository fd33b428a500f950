import { View } from 'react-native';

import { RADII, SPACING } from '../../constants/theme';
import { createStyleHook } from '../../contexts/ThemeContext';
import { Touchable } from './Touchable';

/** A rounded surface. With `onPress` it is a button, and needs `label`. */
export function Card({ style, ...containerProps }) {
  const styles = useStyles();
  const Container = containerProps.onPress ? Touchable : View;
  return <Container style={[styles.card, style]} {...containerProps} />;
}

export function Divider({ style }) {
  return <View style={[useStyles().divider, style]} />;
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  divider: { height: 1, backgroundColor: colors.border },
}));
