import type { ColorName } from '../theme';

/** Pairs of a text color and the tint that it is readable on. */
export const tones = {
  neutral: { foreground: 'textMuted', background: 'elevatedSurface' },
  accent: { foreground: 'accentText', background: 'accentTint' },
  points: { foreground: 'points', background: 'pointsTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;
