import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SIZES, SPACING } from '../../constants/theme';
import { createStyleHook, useTheme } from '../../contexts/ThemeContext';
import { Column, Row } from '../common/Flex';
import { IconButton } from '../common/IconButton';
import { ThemedText } from '../common/ThemedText';

/** The header does not scroll, so its text scales less than the content, like a system title bar. */
export const MAX_HEADER_FONT_SCALE = 1.4;

const EXIT_BUTTONS = {
  back: { icon: 'chevron-back', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
};

/** Leaves the current screen. `type` is "back" or "close". */
export function ExitButton({ type, variant = 'header', onPress }) {
  const navigation = useNavigation();
  return (
    <IconButton
      {...EXIT_BUTTONS[type]}
      variant={variant}
      onPress={onPress ?? (() => navigation.goBack())}
    />
  );
}

/**
 * The violet header. `overline` is the small line above `title`, `trailing` holds buttons beside
 * it, and `children` go below. Without `title` and `exitType`, only `children` are shown.
 */
export function GradientHeader({ title, overline, exitType, onExit, trailing, children }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const paddingTop = useSafeAreaInsets().top + SPACING.sm;

  return (
    <View style={[styles.header, { paddingTop }]}>
      <LinearGradient
        colors={[colors.headerStart, colors.headerEnd]}
        start={{ x: 0.2, y: 0 }}
        end={{ x: 0.6, y: 1 }}
        style={styles.gradient}
      >
        <View style={[styles.circle, styles.largeCircle]} />
        <View style={[styles.circle, styles.smallCircle]} />
      </LinearGradient>
      {Boolean(title || exitType) && (
        <Row style={styles.titleRow}>
          {exitType && <ExitButton type={exitType} onPress={onExit} />}
          <Column fills gap="none">
            {Boolean(overline) && (
              <ThemedText
                variant="caption"
                color="onPrimary"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              >
                {overline}
              </ThemedText>
            )}
            {Boolean(title) && (
              <ThemedText
                role="heading"
                variant="header"
                color="onPrimary"
                numberOfLines={2}
                maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              >
                {title}
              </ThemedText>
            )}
          </Column>
          {trailing}
        </Row>
      )}
      {children}
    </View>
  );
}

const BOTTOM_CORNERS = { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card };

const useStyles = createStyleHook(({ colors, shadows }) => ({
  header: {
    ...BOTTOM_CORNERS,
    zIndex: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.gutter,
    backgroundColor: colors.headerEnd,
    boxShadow: shadows.primary,
  },
  gradient: { ...StyleSheet.absoluteFill, ...BOTTOM_CORNERS, overflow: 'hidden' },
  circle: {
    position: 'absolute',
    aspectRatio: 1,
    borderRadius: RADII.pill,
    backgroundColor: colors.headerDecoration,
  },
  largeCircle: { width: 200, top: -90, right: -60 },
  smallCircle: { width: 130, top: 90, left: -60 },
  titleRow: { minHeight: SIZES.touchTarget },
}));
