const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { describe, test } = require('node:test');
const { AndroidConfig, XML } = require('expo/config-plugins');

const { dependencies } = require('../../package.json');
const { findDifferingFiles, readText, REPOSITORY_ROOT, resolveAutolinking } = require('./prebuild');

const MANIFEST_PATH = path.join('app', 'src', 'main', 'AndroidManifest.xml');

const RELEASE_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
  'com.android.vending.BILLING',
];

const REMOVED_PERMISSIONS = [
  'INTERNET',
  'RECORD_AUDIO',
  'ACCESS_FINE_LOCATION',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
];

async function readPermissions(manifestPath) {
  const { manifest } = await XML.readXMLAsync({ path: manifestPath });
  return (manifest['uses-permission'] ?? []).map(({ $ }) => ({
    name: $['android:name'],
    isRemoved: $['tools:node'] === 'remove',
  }));
}

/** Manifests inside Maven artifacts are not included: only a Gradle build downloads those. */
function listLibraryManifests(autolinking) {
  const sourceDirectories = [
    ...autolinking.modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.keys(dependencies).map((name) => path.join(REPOSITORY_ROOT, 'node_modules', name, 'android')),
  ];
  return sourceDirectories
    .map((directory) => path.join(directory, 'src', 'main', 'AndroidManifest.xml'))
    .filter((manifestPath) => fs.existsSync(manifestPath));
}

function defineAndroidChecks({ releaseRoot, developmentRoot }) {
  const releaseDirectory = path.join(releaseRoot, 'android');
  const developmentDirectory = path.join(developmentRoot, 'android');
  const manifestPath = path.join(releaseDirectory, MANIFEST_PATH);
  const gradleProperties = readText(releaseDirectory, 'gradle.properties');
  const autolinking = resolveAutolinking('android');

  async function readApplicationAttributes() {
    const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
    return AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).$;
  }

  describe('Android release', () => {
    for (const permission of REMOVED_PERMISSIONS) {
      test(`removes ${permission} from the merged manifest`, async () => {
        const name = `android.permission.${permission}`;
        const declarations = (await readPermissions(manifestPath)).filter((entry) => entry.name === name);
        assert.deepEqual(declarations, [{ name, isRemoved: true }]);
      });
    }

    test('requests only the documented permissions, including those of libraries', async () => {
      const appDeclarations = await readPermissions(manifestPath);
      const libraryDeclarations = await Promise.all(listLibraryManifests(autolinking).map(readPermissions));
      const names = new Set([...appDeclarations, ...libraryDeclarations.flat()].map(({ name }) => name));
      for (const { name, isRemoved } of appDeclarations) if (isRemoved) names.delete(name);
      assert.deepEqual([...names].sort(), RELEASE_PERMISSIONS);
    });

    test('disables backup', async () => {
      const attributes = await readApplicationAttributes();
      assert.equal(attributes['android:allowBackup'], 'false');
      assert.equal(attributes['android:dataExtractionRules'], '@xml/data_extraction_rules');
    });

    for (const section of ['cloud-backup', 'device-transfer']) {
      test(`excludes every storage domain from ${section}`, async () => {
        const rulesPath = path.join(releaseDirectory, 'app/src/main/res/xml/data_extraction_rules.xml');
        const rules = (await XML.readXMLAsync({ path: rulesPath }))['data-extraction-rules'];
        assert.deepEqual(
          rules[section][0].exclude.map(({ $ }) => `${$.domain}:${$.path}`),
          ['root:.', 'file:.', 'database:.', 'sharedpref:.', 'external:.'],
        );
      });
    }

    test('builds expo-camera from source without the ML Kit scanner', () => {
      assert.match(gradleProperties, /^expo\.camera\.barcode-scanner-enabled=false$/m);
      assert.ok(autolinking.configuration?.buildFromSource.includes('expo-camera'));
    });

    test('has no Firebase configuration', () => {
      assert.doesNotMatch(readText(releaseDirectory, 'app', 'build.gradle'), /google-services/);
    });

    test('raises the AsyncStorage size cap', () => {
      assert.match(gradleProperties, /^AsyncStorage_db_size_in_MB=100$/m);
    });

    test('supports right-to-left layout', async () => {
      assert.equal((await readApplicationAttributes())['android:supportsRtl'], 'true');
    });

    test('differs from development only in INTERNET', () => {
      assert.deepEqual(findDifferingFiles(releaseDirectory, developmentDirectory), [MANIFEST_PATH]);
      assert.equal(
        readText(manifestPath).replace('INTERNET" tools:node="remove"', 'INTERNET"'),
        readText(developmentDirectory, MANIFEST_PATH),
      );
    });
  });
}

module.exports = { defineAndroidChecks };
