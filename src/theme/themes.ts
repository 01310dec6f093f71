import {
  type Colors,
  darkColors,
  darkTones,
  lightColors,
  lightTones,
  type Tone,
  type ToneColors,
} from './colors';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  tones: Record<Tone, ToneColors>;
  /** Values for the `boxShadow` style. */
  shadows: { card: string; floating: string };
}

/** A colour for text or an icon. A tone selects its `onContainer` colour, which is readable on every surface. */
export type ContentColor =
  | Tone
  | 'text'
  | 'textSecondary'
  | 'onPrimary'
  | 'onPrimaryContainer'
  | 'onGradient'
  | 'onInverseSurface'
  | 'onPaper'
  | 'onMediaBackground'
  | 'gradientEnd';

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  tones: lightTones,
  shadows: { card: '0 1px 4px rgba(15, 23, 42, 0.06)', floating: '0 6px 16px rgba(2, 62, 138, 0.3)' },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  tones: darkTones,
  shadows: { card: '0 1px 4px rgba(0, 0, 0, 0.25)', floating: '0 6px 16px rgba(0, 0, 0, 0.5)' },
};

function isTone(color: ContentColor): color is Tone {
  return color in lightTones;
}

export function getContentColor(theme: Theme, color: ContentColor): string {
  return isTone(color) ? theme.tones[color].onContainer : theme.colors[color];
}
