import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { CONFETTI_COLORS, SPACING } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { playSuccessHaptic } from '../../utils/haptics';
import { Column } from '../common/Flex';
import { CenteredMessage } from './EmptyState';
import { Illustration } from './Illustration';

const ILLUSTRATION_SIZE = 120;
const CONFETTI_COUNT = 14;
const CONFETTI_DISTANCES = [74, 90];

function ConfettiPiece({ index, progress }) {
  const angle = (2 * Math.PI * index) / CONFETTI_COUNT;
  const distance = CONFETTI_DISTANCES[index % CONFETTI_DISTANCES.length];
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

/**
 * A success moment: a haptic and a burst of confetti around `picture`, or around `illustration`.
 * Under Reduce Motion, Reanimated skips to the final frame.
 */
export function Celebration({ illustration = 'partyPopper', picture, title, message }) {
  const progress = useSharedValue(0);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 0.6 + 0.4 * progress.get() }],
  }));
  useAnnouncement(title);

  useEffect(() => {
    playSuccessHaptic();
    progress.set(withSpring(1, { duration: 700, dampingRatio: 0.55 }));
  }, [progress]);

  return (
    <Column gap="sm">
      <View style={styles.stage}>
        {Array.from({ length: CONFETTI_COUNT }, (_, index) => (
          <ConfettiPiece key={index} index={index} progress={progress} />
        ))}
        <Animated.View style={scaleStyle}>
          {picture ?? <Illustration name={illustration} maxSize={ILLUSTRATION_SIZE} />}
        </Animated.View>
      </View>
      <CenteredMessage title={title} message={message} />
    </Column>
  );
}

const styles = StyleSheet.create({
  stage: {
    height: 2 * Math.max(...CONFETTI_DISTANCES) + SPACING.lg,
    alignItems: 'center',
    justifyContent: 'center',
  },
  confetti: {
    position: 'absolute',
    width: SPACING.md,
    height: SPACING.xs + SPACING.xxs,
    borderRadius: SPACING.xs,
  },
});
