export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  /** Between the screen's edge and its content. */
  screen: 20,
  /** Inside a card. */
  card: 16,
  /** Between two cards. */
  cardGap: 12,
} as const;

export const radii = {
  small: 8,
  input: 14,
  button: 16,
  card: 20,
  sheet: 30,
  header: 30,
  full: 999,
} as const;

export const sizes = {
  touchTarget: 48,
  /** Primary buttons and checklist rows. */
  largeTouchTarget: 56,
  floatingButton: 64,
  input: 52,
  largeInput: 64,
  badge: 26,
  checkbox: 32,
  progressBar: 8,
  thumbnail: 72,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
  iconExtraLarge: 32,
  illustration: 120,
  brandMark: 88,
  avatarSmall: 36,
  avatar: 48,
  avatarLarge: 64,
  border: 1,
  borderThick: 2,
  /** Maximum width of a screen's content, edge padding included. */
  contentWidth: 680,
  wideContentWidth: 1040,
  /** Maximum width of a centred message. */
  messageWidth: 360,
  /** The window width from which a layout can use two columns. */
  tabletBreakpoint: 768,
} as const;

export const opacities = { pressed: 0.7, disabled: 0.45 } as const;

/** In milliseconds. */
export const durations = { transition: 220, pulse: 1400, toast: 4000 } as const;
