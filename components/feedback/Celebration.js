import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { CONFETTI_COLORS, SPACING } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { playSuccessHaptic } from '../../utils/haptics';
import { Column } from '../common/Flex';
import { CenteredMessage } from './EmptyState';
import { Illustration } from './Illustration';

const ILLUSTRATION_SIZE = 120;
const SHORT_WINDOW_SCALE = 0.52;
const CONFETTI_COUNT = 14;
const CONFETTI_DISTANCES = [74, 90];

function ConfettiPiece({ index, progress, scale }) {
  const angle = (2 * Math.PI * index) / CONFETTI_COUNT;
  const distance = scale * CONFETTI_DISTANCES[index % CONFETTI_DISTANCES.length];
  const backgroundColor = CONFETTI_COLORS[index % CONFETTI_COLORS.length];
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: Math.cos(angle) * distance * progress.get() },
      { translateY: Math.sin(angle) * distance * progress.get() },
      { rotate: `${angle + index * progress.get()}rad` },
    ],
  }));
  return <Animated.View style={[styles.confetti, { backgroundColor }, positionStyle]} />;
}

/** Under Reduce Motion, Reanimated skips to the final frame. */
function ConfettiBurst({ illustration }) {
  const scale = useIsShortWindow() ? SHORT_WINDOW_SCALE : 1;
  const height = 2 * scale * Math.max(...CONFETTI_DISTANCES) + SPACING.lg;
  const progress = useSharedValue(0);
  const growthStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 0.6 + 0.4 * progress.get() }],
  }));

  useEffect(() => {
    progress.set(withSpring(1, { duration: 700, dampingRatio: 0.55 }));
  }, [progress]);

  return (
    <View style={[styles.burst, { height }]}>
      {Array.from({ length: CONFETTI_COUNT }, (_, index) => (
        <ConfettiPiece key={index} index={index} progress={progress} scale={scale} />
      ))}
      <Animated.View style={growthStyle}>
        <Illustration name={illustration} maxSize={scale * ILLUSTRATION_SIZE} />
      </Animated.View>
    </View>
  );
}

/** A success moment: a haptic, a message and confetti around `illustration`, if there is one. */
export function Celebration({ illustration, title, message }) {
  useAnnouncement(title);
  useEffect(() => playSuccessHaptic(), []);

  return (
    <Column gap="sm">
      {illustration && <ConfettiBurst illustration={illustration} />}
      <CenteredMessage title={title} message={message} />
    </Column>
  );
}

const styles = StyleSheet.create({
  burst: { alignItems: 'center', justifyContent: 'center' },
  confetti: {
    position: 'absolute',
    width: SPACING.md,
    height: SPACING.xs + SPACING.xxs,
    borderRadius: SPACING.xs,
  },
});
