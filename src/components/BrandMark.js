import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '../theme/ThemeContext';

export function BrandMark({ size }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 36 36">
      <Rect width={36} height={36} rx={9} fill={colors.primary} />
      <Path d="M6 10.5a7.5 7.5 0 0 1 0 15ZM14.4 10.5a7.5 7.5 0 0 1 0 15Z" fill={colors.onPrimary} />
      <Path
        d="M23.5 11.3a6.7 6.7 0 0 1 0 13.4Z"
        fill={colors.onColor}
        stroke={colors.onPrimary}
        strokeWidth={1.5}
      />
    </Svg>
  );
}
