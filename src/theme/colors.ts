/** The four colours of a tone: a soft pair for badges and banners, and a solid pair for chips and bars. */
export interface ToneColors {
  container: string;
  onContainer: string;
  solid: string;
  onSolid: string;
}

export type Tone = 'neutral' | 'primary' | 'success' | 'caution' | 'warning' | 'danger';

/** Colours that are the same in both themes. */
const fixedColors = {
  gradientStart: '#00B4D8',
  gradientMiddle: '#0077B6',
  gradientEnd: '#023E8A',
  onGradient: '#FFFFFF',
  /** Darkens the gradient, because a lighter tile would take white text below a contrast of 4.5. */
  gradientTile: 'rgba(2, 32, 84, 0.3)',
  gradientHighlight: 'rgba(255, 255, 255, 0.2)',
  gradientDecoration: 'rgba(255, 255, 255, 0.08)',
  /** A signature pad or a document page, which stays white in the dark theme. */
  paper: '#FFFFFF',
  onPaper: '#1F2937',
  /** The background of a full-screen photo. */
  mediaBackground: '#000000',
  onMediaBackground: '#FFFFFF',
  transparent: 'transparent',
};

export const lightColors = {
  ...fixedColors,
  background: '#F8FAFC',
  surface: '#FFFFFF',
  surfaceMuted: '#F1F5F9',
  surfaceSelected: '#FFFFFF',
  text: '#1F2937',
  textSecondary: '#5B6472',
  border: '#E5E7EB',
  inputBorder: '#D3DAE3',
  borderStrong: '#7C8AA0',
  primary: '#0077B6',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E3F4FB',
  onPrimaryContainer: '#00679E',
  inverseSurface: '#1F2937',
  onInverseSurface: '#FFFFFF',
  skeleton: '#E2E8F0',
  scrim: 'rgba(11, 18, 32, 0.55)',
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  ...fixedColors,
  background: '#0B1220',
  surface: '#162032',
  surfaceMuted: '#1F2B41',
  surfaceSelected: '#34455F',
  text: '#F1F5F9',
  textSecondary: '#A3B0C2',
  border: '#28364D',
  inputBorder: '#34455F',
  borderStrong: '#7C8AA0',
  primary: '#38BDF8',
  onPrimary: '#04223A',
  primaryContainer: '#0E3049',
  onPrimaryContainer: '#7DD3FC',
  inverseSurface: '#F1F5F9',
  onInverseSurface: '#0B1220',
  skeleton: '#28364D',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

function getPrimaryTone(colors: Colors): ToneColors {
  return {
    container: colors.primaryContainer,
    onContainer: colors.onPrimaryContainer,
    solid: colors.primary,
    onSolid: colors.onPrimary,
  };
}

export const lightTones: Record<Tone, ToneColors> = {
  primary: getPrimaryTone(lightColors),
  neutral: { container: '#EEF2F6', onContainer: '#475569', solid: '#64748B', onSolid: '#FFFFFF' },
  success: { container: '#DCFCE7', onContainer: '#047857', solid: '#047857', onSolid: '#FFFFFF' },
  caution: { container: '#FEF08A', onContainer: '#854D0E', solid: '#FACC15', onSolid: '#1F2937' },
  warning: { container: '#FFE4C7', onContainer: '#A84300', solid: '#FB923C', onSolid: '#1F2937' },
  danger: { container: '#FEE2E2', onContainer: '#B91C1C', solid: '#DC2626', onSolid: '#FFFFFF' },
};

export const darkTones: Record<Tone, ToneColors> = {
  primary: getPrimaryTone(darkColors),
  neutral: { ...lightTones.neutral, container: '#2A3750', onContainer: '#CBD5E1' },
  success: { ...lightTones.success, container: '#0B3B2E', onContainer: '#6EE7B7' },
  caution: { ...lightTones.caution, container: '#423508', onContainer: '#FDE047' },
  warning: { ...lightTones.warning, container: '#4A2410', onContainer: '#FDBA74' },
  danger: { ...lightTones.danger, container: '#501818', onContainer: '#FCA5A5' },
};
