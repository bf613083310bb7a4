/** Pairs of theme colour keys with a contrast of at least 4.5:1. */
export const TONES = {
  primary: { fill: 'primary', content: 'onPrimary' },
  alert: { fill: 'alert', content: 'onColor' },
  muted: { fill: 'border', content: 'text' },
  neutral: { fill: 'inset', content: 'text' },
  accent: { fill: 'accentFill', content: 'accent' },
  success: { fill: 'successFill', content: 'success' },
  info: { fill: 'infoFill', content: 'info' },
  warning: { fill: 'warningFill', content: 'warning' },
  error: { fill: 'errorFill', content: 'error' },
};
