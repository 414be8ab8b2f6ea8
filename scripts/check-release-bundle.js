// Checks the bundles that `expo export` wrote to dist/, and prints their sizes.
const assert = require('node:assert');
const fs = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = 'dist';
const { fileMetadata } = JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'));

function readOutput(filePath) {
  return fs.readFileSync(path.join(OUTPUT_DIRECTORY, filePath));
}

function formatMegabytes(byteCount) {
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

for (const platform of ['ios', 'android']) {
  const { bundle, assets } = fileMetadata[platform];
  const bytecode = readOutput(bundle);
  const { sources } = JSON.parse(readOutput(`${bundle}.map`));

  assert(
    sources.includes('/src/app/App.tsx'),
    `${platform}: sources lacks /src/app/App.tsx, so its path format changed`,
  );
  const developmentSources = sources.filter((source) => /^\/(dev|tests|bench|e2e)\//.test(source));
  assert.deepStrictEqual(developmentSources, [], `${platform}: the release bundle contains development code`);
  assert(bytecode.includes('--color-background'), `${platform}: the compiled NativeWind styles are missing`);

  const assetPaths = [...new Set(assets.map((asset) => asset.path))];
  const assetByteCount = assetPaths.reduce((total, assetPath) => total + readOutput(assetPath).length, 0);
  const totalSize = formatMegabytes(bytecode.length + assetByteCount);
  console.log(
    `${platform}: ${formatMegabytes(bytecode.length)} of bytecode, ${totalSize} with assets, none from dev/`,
  );
}
