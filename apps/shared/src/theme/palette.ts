export type ColorScheme = 'light' | 'dark';

const light = {
  background: '#FFFFFF',
  surface: '#F5F5F5',
  /** Cards, sheets and floating controls. */
  elevated: '#FFFFFF',
  /** Inset blocks on an elevated background. */
  elevatedSurface: '#F5F5F5',
  /** Bars that content scrolls under, where no blur is available. */
  translucent: 'rgba(255, 255, 255, 0.96)',
  text: '#000000',
  textMuted: '#666666',
  border: '#E0E0E0',
  hairline: 'rgba(0, 0, 0, 0.08)',
  skeleton: '#EBEBED',
  accent: '#007AFF',
  accentText: '#0066D6',
  accentFill: '#0066D6',
  accentTint: '#E8F2FF',
  points: '#5856D6',
  pointsTint: '#EEEEFB',
  success: '#1B7F37',
  successTint: '#E9F8ED',
  warning: '#A85400',
  warningTint: '#FFF3E0',
  danger: '#D70015',
  dangerFill: '#D70015',
  dangerTint: '#FFEEEE',
  star: '#FFC107',
  silver: '#C7C7CC',
  bronze: '#DDA06B',
  switchTrack: '#34C759',
  /** Text and icons on a fill, a category color or a photo. */
  onFill: '#FFFFFF',
  /** Text on star, silver and bronze. */
  onMedal: '#000000',
  backdrop: '#000000',
  /** Behind controls and text that lie on a photo. */
  scrim: 'rgba(0, 0, 0, 0.6)',
  shadow: 'rgba(0, 0, 0, 0.1)',
  toast: '#1C1C1E',
  mapBackground: '#ECEEF1',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  ...light,
  background: '#000000',
  surface: '#1C1C1E',
  elevated: '#1C1C1E',
  elevatedSurface: '#2C2C2E',
  translucent: 'rgba(22, 22, 24, 0.96)',
  text: '#FFFFFF',
  textMuted: '#ABABAB',
  border: '#38383A',
  hairline: 'rgba(255, 255, 255, 0.12)',
  skeleton: '#2C2C2E',
  accent: '#0A84FF',
  accentText: '#409CFF',
  accentTint: '#0B2545',
  points: '#9D9BF5',
  pointsTint: '#22214A',
  success: '#32D74B',
  successTint: '#0E2A15',
  warning: '#FFB340',
  warningTint: '#33230A',
  danger: '#FF6961',
  dangerTint: '#3A1210',
  shadow: 'rgba(0, 0, 0, 0.5)',
  toast: '#3A3A3C',
  mapBackground: '#1B1D21',
};

export const palettes: Record<ColorScheme, Palette> = { light, dark };

/** Returns a #RRGGBB color at an opacity from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

/** Backgrounds for initials. Each has a contrast of 4.5:1 or more with onFill. */
export const avatarColors = [
  '#0066D6',
  '#5856D6',
  '#0B7A8A',
  '#C92A65',
  '#96602B',
  '#23803A',
  '#5A6480',
  '#C2410C',
];
