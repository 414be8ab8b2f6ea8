import palette from './palette.json';

export type ColorScheme = 'light' | 'dark';
export type ColorName = keyof typeof palette.light;

/** The colours are JSON because tailwind.config.js reads them too. */
export const COLORS: Record<ColorScheme, Record<ColorName, string>> = palette;

type GradientStops = readonly [string, string];

const COMMON_GRADIENTS = {
  primary: ['#5FE3C4', '#2FCCAC'],
  streak: ['#FFE0A8', '#FF9F5A'],
  craving: ['#FFE3EC', '#FBC4D8'],
  player: ['#0F5C4D', '#062E27'],
} as const;

export type GradientName = keyof typeof COMMON_GRADIENTS | 'header' | 'plusHeader' | 'highlight';

export const GRADIENTS: Record<ColorScheme, Record<GradientName, GradientStops>> = {
  light: {
    ...COMMON_GRADIENTS,
    header: COMMON_GRADIENTS.primary,
    plusHeader: ['#EFE2FF', '#CDB0FF'],
    highlight: [palette.light.accentSurface, palette.light.surface],
  },
  dark: {
    ...COMMON_GRADIENTS,
    header: ['#0F5C4D', '#0B3B32'],
    plusHeader: ['#45297A', '#2C1F45'],
    highlight: [palette.dark.accentSurface, palette.dark.surface],
  },
};

/** `boxShadow` draws the same on iOS and Android, which Tailwind's shadow classes do not. */
export const SHADOWS = {
  card: { boxShadow: '0 4px 16px rgba(6, 46, 39, 0.06)' },
  raised: { boxShadow: '0 6px 20px rgba(6, 46, 39, 0.18)' },
} as const;
