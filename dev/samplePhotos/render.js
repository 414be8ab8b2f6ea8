// Draws the sample photos: `node dev/samplePhotos/render.js`.
const path = require('node:path');
const sharp = require('sharp');
const sampleFoods = require('./sampleFoods.json');

const WIDTH = 720;
const HEIGHT = 960;
const FOOD_SIZE = 380;

function drawTable(color) {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <radialGradient id="light" cx="0.35" cy="0.35" r="0.9">
      <stop offset="0" stop-color="#fff" stop-opacity="0.4"/><stop offset="1" stop-color="#000" stop-opacity="0.14"/>
    </radialGradient>
    <filter id="blur" x="-50%" y="-100%" width="200%" height="300%"><feGaussianBlur stdDeviation="18"/></filter>
    <rect width="100%" height="100%" fill="${color}"/><rect width="100%" height="100%" fill="url(#light)"/>
    <ellipse cx="370" cy="646" rx="145" ry="30" opacity="0.28" filter="url(#blur)"/>
  </svg>`;
}

async function renderPhoto([categoryId, { emoji, table }]) {
  const food = sharp(require.resolve(`@lobehub/fluent-emoji-3d/assets/${emoji}.webp`)).resize(FOOD_SIZE);
  await sharp(Buffer.from(drawTable(table)))
    .composite([{ input: await food.png().toBuffer() }])
    .jpeg({ quality: 86 })
    .toFile(path.join(__dirname, `${categoryId}.jpg`));
}

Promise.all(Object.entries(sampleFoods).map(renderPhoto));
