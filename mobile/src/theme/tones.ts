import type { ColorName } from './colors';

/** Fill and content colour pairs, each with a contrast of at least 4.5:1 in both schemes. */
export const TONES = {
  neutral: { fill: 'muted', content: 'secondary' },
  primary: { fill: 'primaryTint', content: 'primaryText' },
  success: { fill: 'successFill', content: 'successText' },
  warning: { fill: 'warningFill', content: 'warningText' },
  danger: { fill: 'dangerFill', content: 'dangerText' },
  accent: { fill: 'accentFill', content: 'accentText' },
  control: { fill: 'muted', content: 'foreground' },
  card: { fill: 'card', content: 'primaryText' },
  primarySolid: { fill: 'primary', content: 'white' },
  dangerSolid: { fill: 'dangerSolid', content: 'white' },
  white: { fill: 'white', content: 'primary' },
  whiteNeutral: { fill: 'white', content: 'staleHeroEnd' },
  dark: { fill: 'staleHeroEnd', content: 'white' },
} satisfies Record<string, { fill: ColorName; content: ColorName }>;

export type Tone = keyof typeof TONES;
