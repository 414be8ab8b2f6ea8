const assert = require('node:assert/strict');
const path = require('node:path');
const { describe, test } = require('node:test');
const kotlin = require('@ast-grep/lang-kotlin');
const swift = require('@ast-grep/lang-swift');
const { parse, registerDynamicLanguage } = require('@ast-grep/napi');

const { listFiles, readText, REPOSITORY_ROOT, resolveAutolinking } = require('./prebuild');

const MODULES_DIRECTORY = path.join(REPOSITORY_ROOT, 'modules');
const ASYNC_STORAGE_DIRECTORY = path.join(
  REPOSITORY_ROOT,
  'node_modules/@react-native-async-storage/async-storage',
);
const LANGUAGES_BY_EXTENSION = { '.kt': 'kotlin', '.swift': 'swift' };

const NATIVE_MODULES = [
  { platform: 'apple', packageName: 'store-billing', name: 'AppStoreBilling', typesFile: 'appStore.ts' },
  { platform: 'android', packageName: 'store-billing', name: 'PlayBilling', typesFile: 'playBilling.ts' },
  { platform: 'apple', packageName: 'background-remover', name: 'BackgroundRemover', typesFile: 'index.ts' },
  { platform: 'apple', packageName: 'backup-exclusion', name: 'BackupExclusion', typesFile: 'index.ts' },
];

registerDynamicLanguage({ kotlin, swift });

/** The parser recovers from an error with an ERROR node, or by inserting the missing token with zero width. */
function findSyntaxErrorLines(node) {
  const { start, end } = node.range();
  if (node.kind() === 'ERROR' || start.index === end.index) return [start.line + 1];
  return node.children().flatMap(findSyntaxErrorLines);
}

function listCaptures(text, pattern) {
  return [...text.matchAll(pattern)].map((match) => match[1]).sort();
}

function listLinkedClassNames(autolinking, packageName) {
  const linked = autolinking.modules.find((entry) => entry.packageName === packageName);
  const modules = linked?.modules ?? linked?.projects.flatMap((project) => project.modules) ?? [];
  return modules.map((entry) => entry.class ?? entry.classifier.split('.').pop());
}

function defineModuleChecks() {
  const autolinking = { apple: resolveAutolinking('apple'), android: resolveAutolinking('android') };
  const sourceFiles = listFiles(MODULES_DIRECTORY).filter(
    (file) => path.extname(file) in LANGUAGES_BY_EXTENSION && !file.split(path.sep).includes('build'),
  );

  describe('local modules', () => {
    for (const { platform, packageName, name, typesFile } of NATIVE_MODULES) {
      test(`autolinking resolves ${name} for ${platform}`, () => {
        assert.deepEqual(listLinkedClassNames(autolinking[platform], packageName), [`${name}Module`]);
      });

      test(`${name} defines the name, functions and events that TypeScript declares`, () => {
        const source = readText(
          MODULES_DIRECTORY,
          sourceFiles.find((file) => path.parse(file).name === `${name}Module`),
        );
        const types = readText(MODULES_DIRECTORY, packageName, typesFile);
        assert.deepEqual(listCaptures(source, /\bName\("(\w+)"/g), [name]);
        assert.match(readText(MODULES_DIRECTORY, packageName, 'index.ts'), new RegExp(`\\('${name}'\\)`));
        assert.deepEqual(
          listCaptures(source, /Function\("(\w+)"/g),
          listCaptures(types, /^ {2}(?!addListener)(\w+)\(/gm),
        );
        assert.deepEqual(
          listCaptures(source, /Events\("(\w+)"/g),
          listCaptures(types, /eventName: '(\w+)'/g),
        );
      });
    }

    for (const file of sourceFiles) {
      test(`${path.basename(file)} parses`, () => {
        const tree = parse(LANGUAGES_BY_EXTENSION[path.extname(file)], readText(MODULES_DIRECTORY, file));
        assert.deepEqual(findSyntaxErrorLines(tree.root()), []);
      });
    }
  });

  describe('expo-location patch', () => {
    test('builds the iOS module from source without motion activity', () => {
      const iosDirectory = path.join(REPOSITORY_ROOT, 'node_modules/expo-location/ios');
      assert.doesNotMatch(readText(iosDirectory, 'LocationModule.swift'), /MotionActivity/);
      assert.match(readText(iosDirectory, 'ExpoLocation.podspec'), /exclude_files = .*MotionActivity/);
      assert.ok(autolinking.apple.configuration?.buildFromSource.includes('expo-location'));
    });
  });

  describe('AsyncStorage patch', () => {
    test('keeps the Android database after a failed open or a corruption report', () => {
      const source = readText(
        ASYNC_STORAGE_DIRECTORY,
        'android/src/main/java/com/reactnativecommunity/asyncstorage/ReactDatabaseSupplier.java',
      );
      assert.doesNotMatch(source, /if \(tries > 0\)/);
      assert.match(source, /DATABASE_VERSION,\s+database -> FLog/);
    });

    test('keeps iOS keys after a failed read of a value or of the manifest', () => {
      const source = readText(ASYNC_STORAGE_DIRECTORY, 'ios/RNCAsyncStorage.mm');
      assert.match(source, /else if \(!\[\[NSFileManager defaultManager\] fileExistsAtPath:filePath\]\)/);
      assert.doesNotMatch(source, /Failed to parse manifest - creating a new one/);
    });
  });
}

module.exports = { defineModuleChecks };
