const commonColors = {
  primary: '#FFCC00',
  onPrimary: '#111111',
  // Content on a sport's colour or on the inverse surface.
  onColor: '#FFFFFF',
  onColorButton: 'rgba(0, 0, 0, 0.35)',
  inverse: '#111111',
  inverseBorder: '#2B2B2B',
  inverseTextSecondary: '#A0AAB5',
  backdrop: '#000000',
  alert: '#C62828',
  transparent: 'transparent',
};

export const lightTheme = {
  isDark: false,
  colors: {
    ...commonColors,
    background: '#FFFFFF',
    card: '#FFFFFF',
    inset: '#F5F7FA',
    skeleton: '#EAEDF1',
    border: '#E5E7EB',
    control: '#8A9099',
    text: '#111111',
    textSecondary: '#5F6368',
    accent: '#7A6000',
    accentFill: '#FFF9D6',
    success: '#0B7A3B',
    successFill: '#E3F8EC',
    info: '#0B62B0',
    infoFill: '#E5F2FE',
    warning: '#9A4F00',
    warningFill: '#FFF1E0',
    error: '#C62828',
    errorFill: '#FDE9E7',
  },
};

export const darkTheme = {
  isDark: true,
  colors: {
    ...commonColors,
    background: '#000000',
    card: '#161616',
    inset: '#1F1F1F',
    skeleton: '#262626',
    border: '#2B2B2B',
    control: '#6F7782',
    text: '#FFFFFF',
    textSecondary: '#A0AAB5',
    accent: '#FFCC00',
    accentFill: '#2A2400',
    success: '#2ED573',
    successFill: '#0C2A18',
    info: '#64B5F6',
    infoFill: '#0D2235',
    warning: '#FFA733',
    warningFill: '#332003',
    error: '#FF7A70',
    errorFill: '#331210',
  },
};

export const avatarColors = ['#FFD9A0', '#B9E3FF', '#C7F0D2', '#E3D4FF', '#FFC9D6', '#FFF0A0'];

export const fonts = {
  regular: 'Outfit-Regular',
  medium: 'Outfit-Medium',
  semiBold: 'Outfit-SemiBold',
  bold: 'Outfit-Bold',
  extraBold: 'Outfit-ExtraBold',
};

export const typography = {
  poster: { fontFamily: fonts.extraBold, fontSize: 52, lineHeight: 60, letterSpacing: -1 },
  display: { fontFamily: fonts.bold, fontSize: 36, lineHeight: 42, letterSpacing: -0.6 },
  headline: { fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 23 },
  label: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20 },
  small: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 17 },
  tiny: { fontFamily: fonts.regular, fontSize: 11, lineHeight: 14 },
  caption: {
    fontFamily: fonts.semiBold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
};

// Larger text scales less, as on Android, so that headings stay larger than body text and fit.
export const maxFontScales = {
  poster: 1,
  display: 1.15,
  headline: 1.3,
  title: 1.4,
  heading: 1.65,
  label: 1.75,
  body: 1.8,
  small: 2,
  tiny: 2,
  caption: 2,
  // Text in a bar, tile or badge that cannot grow or scroll.
  limited: 1.3,
};

export const spacing = { xs: 4, sm: 8, md: 12, gutter: 16, lg: 20, xl: 24, xxl: 32 };

export const radii = { control: 12, card: 16, tile: 20, hero: 24, sheet: 28, full: 999 };

export const sizes = {
  touchTarget: 44,
  control: 50,
  // The height by which the action bar covers the end of the scroll view above it.
  actionBarOverlap: 36,
};

export const shadows = {
  card: { boxShadow: '0 6px 16px rgba(0, 0, 0, 0.10)' },
  floating: { boxShadow: '0 8px 20px rgba(0, 0, 0, 0.22)' },
};
