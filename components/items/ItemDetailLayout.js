import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { RefreshControl, StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FIXED_HEIGHT_FONT_SCALE, RADII, SIZES, SPACING } from '../../constants/theme';
import { createStyleHook, useTheme } from '../../contexts/ThemeContext';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useHasOpenSheet } from '../../stores/sheetStore';
import { Row } from '../common/Flex';
import { ThemedText } from '../common/ThemedText';
import { ExitButton } from '../layout/GradientHeader';
import { ScreenFrame } from '../layout/ScreenFrame';
import { useGallerySize } from './ItemGallery';

const HEADER_FADE_DISTANCE = 60;

/** Draws the status bar in the theme's text color, on a scrim that keeps it legible over any photo. */
function StatusBarScrim() {
  const styles = useStyles();
  const { surface } = useTheme().colors;
  const isFocused = useIsFocused();
  const hasOpenSheet = useHasOpenSheet();
  // The "transparent" keyword is black at zero alpha, which would turn the gradient gray.
  const transparentSurface = `${surface}00`;
  return (
    <>
      {isFocused && !hasOpenSheet && <StatusBar style="auto" />}
      <LinearGradient colors={[surface, transparentSurface]} style={styles.scrim} />
    </>
  );
}

/**
 * A scrolling page that starts with `gallery` under the status bar. An opaque header with `title`
 * fades in as the gallery scrolls away.
 */
export function ItemDetailLayout({ query, title, gallery, menu, footer, children }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const refreshProps = usePullToRefresh(query);
  const paddingTop = useSafeAreaInsets().top + SPACING.sm;
  const headerHeight = paddingTop + SIZES.touchTarget + SPACING.md;
  const opaqueOffset = useGallerySize().height - RADII.card - headerHeight;

  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const headerOpacity = useDerivedValue(() => {
    const fadeRange = [opaqueOffset - HEADER_FADE_DISTANCE, opaqueOffset];
    return interpolate(scrollOffset.get(), fadeRange, [0, 1], 'clamp');
  });
  const fadeInStyle = useAnimatedStyle(() => ({ opacity: headerOpacity.get() }));
  const fadeOutStyle = useAnimatedStyle(() => ({ opacity: 1 - headerOpacity.get() }));

  return (
    <ScreenFrame>
      <Row style={[styles.header, { height: headerHeight, paddingTop }]}>
        <StatusBarScrim />
        <Animated.View aria-hidden style={[styles.titleBar, { paddingTop }, fadeInStyle]}>
          <ThemedText
            variant="cardTitle"
            numberOfLines={1}
            maxFontSizeMultiplier={FIXED_HEIGHT_FONT_SCALE}
          >
            {title}
          </ThemedText>
        </Animated.View>
        <ExitButton type="back" variant="surface" />
        {menu}
      </Row>
      <Animated.ScrollView
        onScroll={handleScroll}
        refreshControl={
          <RefreshControl
            {...refreshProps}
            tintColor={colors.accent}
            progressViewOffset={paddingTop}
          />
        }
      >
        <Animated.View style={fadeOutStyle}>{gallery}</Animated.View>
        <View style={styles.content}>{children}</View>
      </Animated.ScrollView>
      {footer}
    </ScreenFrame>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  header: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    left: 0,
    right: 0,
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.md,
    pointerEvents: 'box-none',
  },
  scrim: { ...StyleSheet.absoluteFill, bottom: SPACING.xl, opacity: 0.8, pointerEvents: 'none' },
  titleBar: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'center',
    paddingHorizontal: SPACING.gutter + SIZES.touchTarget + SPACING.md,
    paddingBottom: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
    pointerEvents: 'none',
  },
  content: {
    gap: SPACING.lg,
    marginTop: -RADII.card,
    padding: SPACING.gutter,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    backgroundColor: colors.background,
  },
}));
