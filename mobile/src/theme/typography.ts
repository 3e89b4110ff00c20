import type { FontWeight } from './fonts';

interface TextVariantStyle {
  fontSize: number;
  lineHeight: number;
  weight: FontWeight;
  letterSpacing?: number;
  /** Upper bound on the system text scale. Large text needs less enlargement than body text. */
  maxScale: number;
}

const variants = {
  hero: { fontSize: 56, lineHeight: 64, weight: 'bold', letterSpacing: -1, maxScale: 1.15 },
  display: { fontSize: 34, lineHeight: 42, weight: 'bold', letterSpacing: -0.4, maxScale: 1.3 },
  title: { fontSize: 28, lineHeight: 34, weight: 'bold', letterSpacing: -0.3, maxScale: 1.4 },
  headline: { fontSize: 24, lineHeight: 30, weight: 'bold', letterSpacing: -0.2, maxScale: 1.5 },
  photoTitle: { fontSize: 21, lineHeight: 26, weight: 'bold', letterSpacing: -0.2, maxScale: 1.6 },
  heading: { fontSize: 18, lineHeight: 26, weight: 'bold', letterSpacing: -0.1, maxScale: 1.8 },
  cardTitle: { fontSize: 16, lineHeight: 21, weight: 'semibold', maxScale: 2 },
  smallTitle: { fontSize: 14, lineHeight: 20, weight: 'semibold', maxScale: 2 },
  body: { fontSize: 16, lineHeight: 25, weight: 'regular', maxScale: 2 },
  bodySmall: { fontSize: 14, lineHeight: 21, weight: 'regular', maxScale: 2 },
  caption: { fontSize: 13, lineHeight: 18, weight: 'regular', maxScale: 2 },
  small: { fontSize: 11, lineHeight: 14, weight: 'semibold', letterSpacing: 0.2, maxScale: 2 },
} satisfies Record<string, TextVariantStyle>;

/** Upper bound for headers and bars that never scroll, so that they leave space for content. */
export const MAX_FIXED_TEXT_SCALE = 1.3;

export type TextVariant = keyof typeof variants;

export const TEXT_VARIANTS: Record<TextVariant, TextVariantStyle> = variants;
