export { ThemeProvider, useTheme } from '../context/ThemeContext';
export type { Tone } from './colors';
export { createThemedStyles } from './createThemedStyles';
export { durations, opacities, radii, sizes, spacing } from './metrics';
export { getSeverityTone } from './severityTone';
export { type ContentColor, getContentColor, type Theme } from './themes';
export { maxFontScales, type TextVariant, typography } from './typography';
