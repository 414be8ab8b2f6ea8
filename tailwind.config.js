const palette = require('./src/shared/theme/palette.json');
const typography = require('./src/shared/theme/typography.json');

const colors = Object.fromEntries(Object.keys(palette.light).map((name) => [name, `var(--color-${name})`]));
const fontSize = Object.fromEntries(
  Object.entries(typography).map(([name, style]) => [name, [`${style.fontSize}px`, `${style.lineHeight}px`]]),
);

module.exports = {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}', '!./src/**/*.test.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent', white: '#FFFFFF', black: '#000000' },
    fontSize,
    extend: {
      borderRadius: { sheet: '32px', card: '24px', button: '20px', chip: '16px' },
    },
  },
};
