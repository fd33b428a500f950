import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { ICON_SIZES } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';

export const ICON_FONTS = { ...Ionicons.font, ...MaterialCommunityIcons.font };

/** A decorative icon from Ionicons, or from MaterialCommunityIcons for the baby gear that it lacks. */
export function Icon({ name, size = 'md', color = 'text', style }) {
  const { colors } = useTheme();
  const IconSet = name in Ionicons.glyphMap ? Ionicons : MaterialCommunityIcons;
  return (
    <IconSet aria-hidden name={name} size={ICON_SIZES[size]} color={colors[color]} style={style} />
  );
}
