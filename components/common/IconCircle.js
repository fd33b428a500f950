import { StyleSheet, View } from 'react-native';

import { RADII, SIZES, TONES } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { Icon } from './Icon';

export function IconCircle({ icon, tone = 'accent', size = 38 }) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View
      style={[styles.circle, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={size > SIZES.touchTarget ? 'lg' : 'sm'} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
