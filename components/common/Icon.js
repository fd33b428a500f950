import createIconSet from '@expo/vector-icons/createIconSet';
import Ionicons from '@expo/vector-icons/Ionicons';

import gearGlyphMap from '../../assets/fonts/gear-icons.json';
import gearFont from '../../assets/fonts/gear-icons.ttf';
import { ICON_SIZES } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';

/** The font and its glyph map are written by scripts/generateIconFont.mjs. */
const GearIcons = createIconSet(gearGlyphMap, 'gear-icons', gearFont);

export const ICON_FONTS = { ...Ionicons.font, ...GearIcons.font };

/** A decorative icon from Ionicons, or from `GearIcons` for the baby gear that it lacks. */
export function Icon({ name, size = 'md', color = 'text', scalesWithText = false, style }) {
  const { colors } = useTheme();
  const IconSet = name in Ionicons.glyphMap ? Ionicons : GearIcons;
  return (
    <IconSet
      aria-hidden
      allowFontScaling={scalesWithText}
      name={name}
      size={ICON_SIZES[size]}
      color={colors[color]}
      style={style}
    />
  );
}
