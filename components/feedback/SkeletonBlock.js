import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RADII, SIZES, SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Flex';

const PULSE_DURATION_MS = 800;

/** Pulses its `SkeletonBlock` children, and is announced as one loading indicator. */
export function SkeletonGroup({ style, children }) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[style, pulseStyle]}>
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ width = '100%', height = SPACING.lg, borderRadius = RADII.tag }) {
  const backgroundColor = useTheme().colors.accentTint;
  return <View style={{ width, height, borderRadius, backgroundColor }} />;
}

function SkeletonSummary({ imageSize, imageRadius }) {
  return (
    <Row>
      <SkeletonBlock width={imageSize} height={imageSize} borderRadius={imageRadius} />
      <Column fills gap="sm">
        <SkeletonBlock width="70%" />
        <SkeletonBlock width="45%" height={SPACING.md} />
      </Column>
    </Row>
  );
}

/** The skeleton of a list of `ItemRow` cards. */
export function SkeletonRows({ rowCount = 4 }) {
  return (
    <SkeletonGroup style={{ gap: SPACING.md }}>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <Card key={rowIndex} style={{ padding: SPACING.md }}>
          <SkeletonSummary imageSize={SIZES.thumbnail} imageRadius={RADII.field} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

/** The skeleton of cards that each show a family and a button. */
export function SkeletonFamilyCards({ cardCount }) {
  return (
    <SkeletonGroup style={{ gap: SPACING.md }}>
      {Array.from({ length: cardCount }, (_, cardIndex) => (
        <Card key={cardIndex}>
          <SkeletonSummary imageSize={SIZES.button} imageRadius={RADII.pill} />
          <SkeletonBlock width="85%" />
          <SkeletonBlock height={SIZES.touchTarget} borderRadius={RADII.pill} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}
