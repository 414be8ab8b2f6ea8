const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { describe, test } = require('node:test');

const { findDifferingFiles, readText, REPOSITORY_ROOT } = require('./prebuild');

const PROJECT_FILE_PATH = path.join('Smidgen.xcodeproj', 'project.pbxproj');
const USAGE_DESCRIPTION_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

/** Returns the element that follows `key` when it is self-closing: `true`, `false` or an empty `array`. */
function findEmptyElement(plist, key) {
  return new RegExp(`<key>${key}</key>\\s*<(\\w+)/>`).exec(plist)?.[1];
}

function listUsageDescriptionKeys(text) {
  return (text.match(/\w+UsageDescription/g) ?? []).sort();
}

/** Prebuild gives Xcode objects random ids and sorts some lists by them. */
function readNormalizedProject(iosDirectory) {
  return readText(iosDirectory, PROJECT_FILE_PATH)
    .replace(/\b[0-9A-F]{24}\b/g, '')
    .split('\n')
    .sort();
}

function defineIosChecks({ releaseRoot, developmentRoot }) {
  const releaseDirectory = path.join(releaseRoot, 'ios');
  const developmentDirectory = path.join(developmentRoot, 'ios');
  const appDirectory = path.join(releaseDirectory, 'Smidgen');
  const infoPlist = readText(appDirectory, 'Info.plist');

  describe('iOS release', () => {
    test('has usage descriptions only for the camera, photos and location in use', () => {
      assert.deepEqual(listUsageDescriptionKeys(infoPlist), USAGE_DESCRIPTION_KEYS);
    });

    test('translates the usage descriptions for every locale', () => {
      for (const locale of fs.readdirSync(path.join(REPOSITORY_ROOT, 'src/shared/i18n/locales'))) {
        const strings = readText(appDirectory, 'Supporting', `${locale}.lproj`, 'InfoPlist.strings');
        assert.deepEqual(listUsageDescriptionKeys(strings), USAGE_DESCRIPTION_KEYS, `locale ${locale}`);
      }
    });

    test('requests reduced location accuracy', () => {
      assert.equal(findEmptyElement(infoPlist, 'NSLocationDefaultAccuracyReduced'), 'true');
    });

    test('excludes AsyncStorage from backup', () => {
      assert.equal(findEmptyElement(infoPlist, 'RCTAsyncStorageExcludeFromBackup'), 'true');
    });

    test('has no entitlement, so neither push nor iCloud', () => {
      assert.doesNotMatch(readText(appDirectory, 'Smidgen.entitlements'), /<key>/);
    });

    test('has no background mode and does not expose its documents in Files', () => {
      assert.doesNotMatch(
        infoPlist,
        /UIBackgroundModes|UIFileSharingEnabled|LSSupportsOpeningDocumentsInPlace/,
      );
    });

    test('ships a privacy manifest that declares no collection and no tracking', () => {
      const privacyManifest = readText(appDirectory, 'PrivacyInfo.xcprivacy');
      assert.equal(findEmptyElement(privacyManifest, 'NSPrivacyCollectedDataTypes'), 'array');
      assert.equal(findEmptyElement(privacyManifest, 'NSPrivacyTrackingDomains'), 'array');
      assert.equal(findEmptyElement(privacyManifest, 'NSPrivacyTracking'), 'false');
      assert.match(readText(releaseDirectory, PROJECT_FILE_PATH), /PrivacyInfo\.xcprivacy in Resources/);
    });

    test('disables the barcode scanner', () => {
      const podfileProperties = JSON.parse(readText(releaseDirectory, 'Podfile.properties.json'));
      assert.equal(podfileProperties['expo.camera.barcode-scanner-enabled'], 'false');
    });

    test('leaves the layout direction to the language chosen in the app', () => {
      assert.doesNotMatch(infoPlist, /ExpoLocalization_(supports|forces)RTL/);
    });

    test('does not differ from development', () => {
      const differingFiles = findDifferingFiles(releaseDirectory, developmentDirectory);
      assert.deepEqual(
        differingFiles.filter((file) => file !== PROJECT_FILE_PATH),
        [],
      );
      assert.deepEqual(readNormalizedProject(releaseDirectory), readNormalizedProject(developmentDirectory));
    });
  });
}

module.exports = { defineIosChecks };
