import { useWindowDimensions, type TextStyle } from 'react-native';

/** Above this font scale, side-by-side layouts stack. */
const LARGE_TEXT_FONT_SCALE = 1.3;

const SERIF_FONT = 'CMUSerif-Roman';
const TEXT_FONT = 'Spectral-Regular';
const MONO_FONT = 'IBMPlexMono-Regular';

export const TEXT_STYLES = {
  display: { fontFamily: SERIF_FONT, fontSize: 60, lineHeight: 72 },
  headline: { fontFamily: SERIF_FONT, fontSize: 38, lineHeight: 46 },
  title: { fontFamily: SERIF_FONT, fontSize: 26, lineHeight: 32 },
  heading: { fontFamily: SERIF_FONT, fontSize: 20, lineHeight: 26 },
  body: { fontFamily: TEXT_FONT, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: TEXT_FONT, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: MONO_FONT,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.4,
    textTransform: 'uppercase',
  },
  mono: {
    fontFamily: MONO_FONT,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.4,
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Text that is large already grows less, as the systems' own non-linear scaling does. */
export const MAX_FONT_SCALES: Record<TextVariant, number> = {
  display: 1.1,
  headline: 1.25,
  title: 1.4,
  heading: 1.6,
  body: 2,
  caption: 2,
  label: 2,
  mono: 2,
};

/** The limit for text in bars and steppers, whose width is shared with other controls. */
export const COMPACT_MAX_FONT_SCALE = LARGE_TEXT_FONT_SCALE;

export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_TEXT_FONT_SCALE;
}
