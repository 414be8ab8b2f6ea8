import { COLORS, GRADIENTS, type ColorName, type GradientName } from './tokens';

const SURFACES: ColorName[] = ['background', 'surface', 'surfaceInset', 'accentSurface'];

/** The backgrounds on which each text colour is used. */
const BACKGROUNDS_BY_TEXT: Partial<Record<ColorName, ColorName[]>> = {
  text: [...SURFACES, 'border', 'dangerSurface', 'plusSurface', 'cravingSurface'],
  textMuted: [...SURFACES, 'border', 'plusSurface', 'cravingSurface'],
  accent: SURFACES,
  plus: ['surface', 'plusSurface'],
  danger: ['background', 'surface', 'dangerSurface'],
  onPrimary: ['primary'],
  onHeader: ['headerSurface'],
  onInverse: ['inverseSurface'],
  inverseAccent: ['inverseSurface'],
};

const TEXTS_BY_GRADIENT: Record<GradientName, ColorName[]> = {
  header: ['onHeader', 'onHeaderMuted'],
  primary: ['onPrimary'],
  streak: ['onStreak'],
  craving: ['onCraving'],
  player: ['onDark', 'onDarkMuted'],
  plusHeader: ['onPlusHeader'],
  highlight: ['text', 'textMuted'],
};

function calculateLuminance(hexColor: string) {
  const weights = [0.2126, 0.7152, 0.0722];
  return weights.reduce((luminance, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return luminance + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
}

/** The contrast ratio of WCAG 2. */
function calculateContrast(...hexColors: [string, string]) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'] as const)('%s theme', (colorScheme) => {
  const colors = COLORS[colorScheme];
  const solidPairs = Object.entries(BACKGROUNDS_BY_TEXT).flatMap(([text, backgrounds]) =>
    backgrounds.map((background) => [text as ColorName, background, colors[background]] as const),
  );
  const gradientPairs = Object.entries(TEXTS_BY_GRADIENT).flatMap(([name, texts]) =>
    texts.flatMap((text) =>
      GRADIENTS[colorScheme][name as GradientName].map((stop) => [text, name, stop] as const),
    ),
  );

  test.each([...solidPairs, ...gradientPairs])(
    '%s on %s (%s) has a contrast of 4.5',
    (text, _name, background) => {
      expect(calculateContrast(colors[text], background)).toBeGreaterThanOrEqual(4.5);
    },
  );

  test.each(['background', 'surface'] as const)(
    'a control outline on %s has a contrast of 3',
    (background) => {
      expect(calculateContrast(colors.control, colors[background])).toBeGreaterThanOrEqual(3);
    },
  );
});
