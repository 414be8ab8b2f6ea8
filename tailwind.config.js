const palette = require('./src/shared/theme/palette.json');

const colors = Object.fromEntries(Object.keys(palette.light).map((name) => [name, `var(--color-${name})`]));

module.exports = {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}', '!./src/**/*.test.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent', white: '#FFFFFF', black: '#000000' },
    fontSize: {
      display: ['40px', '48px'],
      title: ['26px', '34px'],
      heading: ['18px', '26px'],
      body: ['15px', '22px'],
      caption: ['13px', '18px'],
      micro: ['11px', '16px'],
    },
    extend: {
      borderRadius: { sheet: '32px', card: '24px', button: '20px', chip: '16px' },
    },
  },
};
