import { Image } from 'expo-image';
import { useWindowDimensions, View } from 'react-native';

import { ILLUSTRATIONS } from '../../constants/illustrations';
import { RADII } from '../../constants/theme';
import { createStyleHook } from '../../contexts/ThemeContext';

const MAX_WINDOW_HEIGHT_RATIO = 0.18;

/** A decorative picture in a tinted circle. `name` is a key of `ILLUSTRATIONS`. */
export function Illustration({ name, maxSize = 152 }) {
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const size = Math.min(maxSize, (height / fontScale) * MAX_WINDOW_HEIGHT_RATIO);
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      <Image source={ILLUSTRATIONS[name]} accessibilityLabel="" style={styles.image} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  circle: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.accentTint,
  },
  image: { width: '62%', height: '62%' },
}));
