import { RADII, SIZES, SPACING } from '../../constants/theme';
import { createStyleHook } from '../../contexts/ThemeContext';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  plain: 'secondaryText',
  header: 'onPrimary',
  surface: 'text',
  filled: 'onPrimary',
};

export function IconButton({ icon, variant = 'plain', badgeCount = 0, style, ...touchableProps }) {
  const styles = useStyles();
  return (
    <Touchable style={[styles.button, styles[variant], style]} {...touchableProps}>
      <Icon name={icon} color={ICON_COLORS[variant]} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  header: {
    backgroundColor: colors.headerControl,
    borderWidth: 1,
    borderColor: colors.headerControlBorder,
  },
  surface: { backgroundColor: colors.surface, boxShadow: shadows.card },
  filled: { backgroundColor: colors.primary },
  badge: { position: 'absolute', top: -SPACING.xs, right: -SPACING.xs },
}));
