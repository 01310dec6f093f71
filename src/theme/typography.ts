import { type TextStyle } from 'react-native';

const tabularFigures: TextStyle = { fontVariant: ['tabular-nums'] };

export const typography = {
  title: { fontSize: 32, lineHeight: 38, fontWeight: '800', letterSpacing: -0.6 },
  /** A title that shares its row with an avatar. */
  headline: { fontSize: 26, lineHeight: 32, fontWeight: '800', letterSpacing: -0.4 },
  section: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.2 },
  /** The main statement of a card, such as a likely cause. */
  lead: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  cardTitle: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  button: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  secondary: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  secondaryStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  label: { fontSize: 12, lineHeight: 16, fontWeight: '700', letterSpacing: 0.6, textTransform: 'uppercase' },
  code: { fontSize: 13, lineHeight: 18, fontWeight: '700', ...tabularFigures },
  value: { fontSize: 20, lineHeight: 26, fontWeight: '700', ...tabularFigures },
  largeValue: { fontSize: 28, lineHeight: 34, fontWeight: '800', ...tabularFigures },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Limits the font scale of text that is already large, so that a long word still fits on one line. */
export const maxFontScales: Partial<Record<TextVariant, number>> = {
  title: 1.4,
  headline: 1.5,
  largeValue: 1.5,
};
