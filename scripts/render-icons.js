// Renders the PNG files in assets/ from the SVG files in assets/source/. Run: node scripts/render-icons.js
const path = require('node:path');
const sharp = require('sharp');

const ASSET_DIRECTORY = path.join(__dirname, '..', 'assets');
const TRANSPARENT = { r: 0, g: 0, b: 0, alpha: 0 };

// Android shows only the central 66 of an adaptive icon's 108 dp under every mask.
const ADAPTIVE_MARK_SCALE = 0.66;

const IMAGES = [
  { name: 'icon', size: 1024, background: 'background', mark: 'mark', markScale: 1 },
  { name: 'adaptive-background', size: 432, background: 'background' },
  { name: 'adaptive-foreground', size: 432, mark: 'mark', markScale: ADAPTIVE_MARK_SCALE },
  { name: 'adaptive-monochrome', size: 432, mark: 'mark-monochrome', markScale: ADAPTIVE_MARK_SCALE },
  { name: 'notification-icon', size: 96, mark: 'mark-monochrome', markScale: 1.2 },
  { name: 'splash', size: 640, background: 'background-circle', mark: 'mark', markScale: 0.88 },
];

/** Renders `sourceName` at `scale` times `size`, centred in a square of `size` pixels. */
async function renderLayer(sourceName, size, scale = 1) {
  const margin = Math.round((size * (1 - scale)) / 2);
  const layer = sharp(path.join(ASSET_DIRECTORY, 'source', `${sourceName}.svg`)).resize(size - 2 * margin);
  if (margin < 0) layer.extract({ left: -margin, top: -margin, width: size, height: size });
  if (margin > 0) {
    layer.extend({ top: margin, bottom: margin, left: margin, right: margin, background: TRANSPARENT });
  }
  return { input: await layer.png().toBuffer() };
}

async function renderImage({ name, size, background, mark, markScale }) {
  const layers = [];
  if (background) layers.push(await renderLayer(background, size));
  if (mark) layers.push(await renderLayer(mark, size, markScale));

  const canvas = sharp({ create: { width: size, height: size, channels: 4, background: TRANSPARENT } });
  const image = sharp(await canvas.composite(layers).png().toBuffer());
  // The App Store rejects an icon that has an alpha channel, even an opaque one.
  if ((await image.stats()).isOpaque) image.removeAlpha();
  await image.png({ compressionLevel: 9 }).toFile(path.join(ASSET_DIRECTORY, `${name}.png`));
}

Promise.all(IMAGES.map(renderImage)).then(() => console.log(`Rendered ${IMAGES.length} images.`));
