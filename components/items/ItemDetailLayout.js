import { LinearGradient } from 'expo-linear-gradient';
import { RefreshControl, StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FIXED_HEIGHT_FONT_SCALE, RADII, SIZES, SPACING } from '../../constants/theme';
import { createStyleHook, useTheme } from '../../contexts/ThemeContext';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { Row } from '../common/Flex';
import { ThemedText } from '../common/ThemedText';
import { ExitButton } from '../layout/GradientHeader';
import { ScreenFrame } from '../layout/ScreenFrame';
import { useGallerySize } from './ItemGallery';

const HEADER_FADE_DISTANCE = 60;

/**
 * A scrolling page that starts with `gallery` under the status bar. A scrim keeps the status bar
 * legible over any photo, and an opaque header with `title` fades in as the gallery scrolls away.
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
  const fadeStyle = useAnimatedStyle(() => {
    const fadeRange = [opaqueOffset - HEADER_FADE_DISTANCE, opaqueOffset];
    return { opacity: interpolate(scrollOffset.get(), fadeRange, [0, 1], 'clamp') };
  });

  return (
    <ScreenFrame>
      <Row style={[styles.header, { height: headerHeight, paddingTop }]}>
        <LinearGradient colors={[colors.backdrop, colors.transparent]} style={styles.scrim} />
        <Animated.View aria-hidden style={[styles.titleBar, { paddingTop }, fadeStyle]}>
          <ThemedText
            variant="cardTitle"
            color="onPrimary"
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
        {gallery}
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
  scrim: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  titleBar: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'center',
    paddingHorizontal: SPACING.gutter + SIZES.touchTarget + SPACING.md,
    paddingBottom: SPACING.md,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
    backgroundColor: colors.headerEnd,
    boxShadow: shadows.primary,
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
