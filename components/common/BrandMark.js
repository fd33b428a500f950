import { BRAND_MARK } from '@porchling/functions/domain/brand';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../contexts/ThemeContext';

export function BrandMark({ size = 68, color = 'onPrimary' }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox={BRAND_MARK.viewBox}>
      <Path
        d={BRAND_MARK.porchPath}
        fill="none"
        stroke={colors[color]}
        strokeWidth={BRAND_MARK.strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d={BRAND_MARK.heartPath} fill={BRAND_MARK.heartColor} />
    </Svg>
  );
}
