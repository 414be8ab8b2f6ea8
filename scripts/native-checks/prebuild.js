const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const REPOSITORY_ROOT = path.join(__dirname, '..', '..');
const PREBUILD_INPUTS = [
  'app.config.ts',
  'package.json',
  'assets',
  'modules',
  'plugins',
  'src/shared/i18n/locales',
  'src/shared/theme/palette.json',
];

function runNodeScript(scriptId, args, { cwd, appVariant }) {
  return execFileSync(process.execPath, [require.resolve(scriptId), ...args], {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, APP_VARIANT: appVariant, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** Works on a copy because prebuild also rewrites package.json. Returns the root of that copy. */
function generateNativeProjects(temporaryDirectory, appVariant) {
  const projectRoot = path.join(temporaryDirectory, appVariant);
  for (const input of PREBUILD_INPUTS) {
    fs.cpSync(path.join(REPOSITORY_ROOT, input), path.join(projectRoot, input), { recursive: true });
  }
  fs.symlinkSync(
    path.join(REPOSITORY_ROOT, 'node_modules'),
    path.join(projectRoot, 'node_modules'),
    'junction',
  );
  runNodeScript('expo/bin/cli', ['prebuild', '--no-install'], { cwd: projectRoot, appVariant });
  return projectRoot;
}

function resolveAutolinking(platform) {
  const args = ['resolve', '--platform', platform, '--json'];
  return JSON.parse(
    runNodeScript('expo/bin/autolinking', args, { cwd: REPOSITORY_ROOT, appVariant: 'release' }),
  );
}

function readText(...pathSegments) {
  return fs.readFileSync(path.join(...pathSegments), 'utf8');
}

/** Returns paths relative to `directory`, sorted. */
function listFiles(directory) {
  return fs
    .readdirSync(directory, { recursive: true })
    .filter((relativePath) => fs.statSync(path.join(directory, relativePath)).isFile())
    .sort();
}

/** Returns the relative paths whose content differs, or that exist in only one of the directories. */
function findDifferingFiles(firstDirectory, secondDirectory) {
  const relativePaths = new Set([...listFiles(firstDirectory), ...listFiles(secondDirectory)]);
  return [...relativePaths].filter((relativePath) => {
    const [first, second] = [firstDirectory, secondDirectory].map((directory) =>
      path.join(directory, relativePath),
    );
    return (
      !fs.existsSync(first) ||
      !fs.existsSync(second) ||
      !fs.readFileSync(first).equals(fs.readFileSync(second))
    );
  });
}

module.exports = {
  findDifferingFiles,
  generateNativeProjects,
  listFiles,
  readText,
  REPOSITORY_ROOT,
  resolveAutolinking,
};
