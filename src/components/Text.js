import { Text as NativeText } from 'react-native';

import { fonts, typography } from '../theme/theme';
import { useTheme } from '../theme/ThemeContext';

const LARGE_FONT_SIZE = 24;

/** `variant`, `weight` and `color` are keys of the theme's typography, fonts and colours. */
export function Text({ variant = 'body', weight, color = 'text', align, style, ...textProps }) {
  const { colors } = useTheme();
  const variantStyle = typography[variant];
  return (
    <NativeText
      // Both platforms scale headings less than body text.
      maxFontSizeMultiplier={variantStyle.fontSize >= LARGE_FONT_SIZE ? 1.3 : 2}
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
