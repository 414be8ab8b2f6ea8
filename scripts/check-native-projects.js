// Generates both native projects for both variants and checks the claims of docs/privacy.md on the files.
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { defineAndroidChecks } = require('./native-checks/android');
const { defineIosChecks } = require('./native-checks/ios');
const { defineModuleChecks } = require('./native-checks/modules');
const { generateNativeProjects } = require('./native-checks/prebuild');

const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'smidgen-prebuild-'));
process.on('exit', () => fs.rmSync(temporaryDirectory, { recursive: true, force: true }));

const projectRoots = {
  releaseRoot: generateNativeProjects(temporaryDirectory, 'release'),
  developmentRoot: generateNativeProjects(temporaryDirectory, 'development'),
};

defineAndroidChecks(projectRoots);
defineIosChecks(projectRoots);
defineModuleChecks();
