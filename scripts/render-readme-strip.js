// Joins five images of `npm run screenshots` into docs/screens.png.
const sharp = require('sharp');

const SCREEN_NAMES = [
  'today-light',
  'log-form-light',
  'cravings-support-light',
  'calendar-month-previous-light',
  'badges-dark',
];
const WIDTH = 390;
const HEIGHT = 844;
const GAP = 24;

const cornerMask = Buffer.from(
  `<svg width="${WIDTH}" height="${HEIGHT}"><rect width="100%" height="100%" rx="40"/></svg>`,
);

async function renderLayer(name, index) {
  const input = await sharp(`screenshots/en-390/${name}.png`)
    .resize(WIDTH, HEIGHT)
    .composite([{ input: cornerMask, blend: 'dest-in' }])
    .toBuffer();
  return { input, top: GAP, left: GAP + index * (WIDTH + GAP) };
}

async function renderStrip() {
  const size = { width: GAP + SCREEN_NAMES.length * (WIDTH + GAP), height: HEIGHT + 2 * GAP };
  await sharp({ create: { ...size, channels: 3, background: '#DDE4E2' } })
    .composite(await Promise.all(SCREEN_NAMES.map(renderLayer)))
    .png({ compressionLevel: 9 })
    .toFile('docs/screens.png');
}

renderStrip();
