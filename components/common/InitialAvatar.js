import { StyleSheet, View } from 'react-native';

import { FIXED_HEIGHT_FONT_SCALE, PASTEL_COLORS, RADII, SIZES } from '../../constants/theme';
import { IconCircle } from './IconCircle';
import { ThemedText } from './ThemedText';

/** The initial of `firstName` on a pastel circle, or a person icon when `firstName` is null. */
export function InitialAvatar({ firstName, size = SIZES.touchTarget }) {
  if (!firstName) return <IconCircle icon="person" size={size} />;

  const [initial] = firstName.toUpperCase();
  const colorIndex = (initial.codePointAt(0) + firstName.length) % PASTEL_COLORS.length;
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: PASTEL_COLORS[colorIndex] },
      ]}
    >
      <ThemedText
        variant={size < SIZES.touchTarget ? 'label' : 'section'}
        color="onPastel"
        maxFontSizeMultiplier={FIXED_HEIGHT_FONT_SCALE}
      >
        {initial}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
