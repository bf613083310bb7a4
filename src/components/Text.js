import { Text as NativeText } from 'react-native';

import { fonts, maxFontScales, typography } from '../theme/theme';
import { useTheme } from '../theme/ThemeContext';

/** `variant`, `weight` and `color` are keys of the theme's typography, fonts and colours. */
export function Text({
  variant = 'body',
  weight,
  color = 'text',
  align,
  hasLimitedScale = false,
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  const variantStyle = typography[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScales[hasLimitedScale ? 'limited' : variant]}
      style={[
        variantStyle,
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fonts[weight] },
        style,
      ]}
      {...textProps}
    />
  );
}
