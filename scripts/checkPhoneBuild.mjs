// Checks what can be checked of the iOS and Android builds without compiling native code.
import assert from 'node:assert/strict';
import { existsSync, readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { execa } from 'execa';
import { OFFLINE_EXPO_ENVIRONMENT } from './expo.mjs';
import { MOBILE_DIRECTORY, ROOT_DIRECTORY } from './paths.mjs';
import { readNativeProjects } from './prebuild.mjs';

const EXPORT_DIRECTORY = path.join(MOBILE_DIRECTORY, 'dist');
const FORBIDDEN_SOURCE_PATTERN =
  /^\/(dev|e2e|mobile\/test)\/|node_modules\/(@solid-design-system|@testing-library|idb-keyval|react-native-web)\//;
const LOCAL_MODULE_NAMES = {
  apple: ['backup-exclusion', 'call-capabilities', 'on-device-speech', 'screen-pinning'],
  android: ['home-app', 'ongoing-call', 'screen-pinning'],
};
const ENTITLEMENT_KEYS = ['aps-environment', 'com.apple.security.application-groups'];
const HERMESC_PATH = path.join(
  ROOT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);
const MANIFEST_PERMISSION_PATTERN = /<uses-permission[^>]*android:name="([^"]+)"/g;

const runCommand = execa({
  cwd: MOBILE_DIRECTORY,
  env: OFFLINE_EXPO_ENVIRONMENT,
  preferLocal: true,
});

function readJson(filePath) {
  return JSON.parse(readFileSync(path.resolve(MOBILE_DIRECTORY, filePath), 'utf8'));
}

function assertSameMembers(actual, expected, subject) {
  const unexpected = actual.filter((value) => !expected.includes(value));
  const missing = expected.filter((value) => !actual.includes(value));
  assert(
    unexpected.length + missing.length === 0,
    `${subject}: unexpected [${unexpected}], missing [${missing}]`,
  );
}

function checkIosPermissions(infoPlist, frenchStrings) {
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  const englishTexts = readJson('locales/en.json').ios;
  const frenchTexts = readJson('locales/fr.json').ios;
  assertSameMembers(usageKeys, Object.keys(englishTexts), 'Info.plist permissions');
  assertSameMembers(Object.keys(frenchTexts), usageKeys, 'locales/fr.json');
  for (const key of usageKeys) {
    assert.equal(infoPlist[key], englishTexts[key], `A config plugin replaced the text of ${key}`);
    assert.notEqual(frenchTexts[key], englishTexts[key], `${key} is not translated`);
    assert(frenchStrings.includes(frenchTexts[key]), `fr.lproj/InfoPlist.strings lacks ${key}`);
  }
}

// Gradle merges each library's manifest into the app's; prebuild does not.
function listLibraryPermissions() {
  return Object.keys(readJson('package.json').dependencies)
    .map((name) =>
      path.join(ROOT_DIRECTORY, 'node_modules', name, 'android/src/main/AndroidManifest.xml'),
    )
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap((manifestPath) => [
      ...readFileSync(manifestPath, 'utf8').matchAll(MANIFEST_PERMISSION_PATTERN),
    ])
    .map(([, permission]) => permission);
}

function checkAndroidPermissions(manifest) {
  const { permissions, blockedPermissions } = readJson('app.json').expo.android;
  const mergedPermissions = [
    ...manifest['uses-permission'].map((element) => element.$['android:name']),
    ...listLibraryPermissions(),
  ].filter((permission) => !blockedPermissions.includes(permission));
  assertSameMembers(mergedPermissions, permissions, 'Android permissions');
}

function checkIosProject({ infoPlist, entitlements, frenchStrings }) {
  checkIosPermissions(infoPlist, frenchStrings);
  // A build made with Xcode 27 closes at launch without it.
  assert(infoPlist.UIApplicationSceneManifest, 'Info.plist lacks UIApplicationSceneManifest');
  // Without `voip`, only an iPad with Stage Manager keeps its camera in split view.
  assertSameMembers(infoPlist.UIBackgroundModes, ['audio', 'voip'], 'UIBackgroundModes');
  assertSameMembers(Object.keys(entitlements), ENTITLEMENT_KEYS, 'Entitlements');
  console.log('The iOS project has its scene manifest, entitlements and texts in both languages');
}

function checkAndroidProject({ manifest }) {
  checkAndroidPermissions(manifest);
  const [application] = manifest.application;
  assert.equal(application.$['android:allowBackup'], 'false', 'android:allowBackup must be false');
  assert(
    JSON.stringify(application).includes('android.intent.action.SEND_MULTIPLE'),
    'The application manifest accepts no shared photos',
  );
  // The home activity is in modules/home-app, where it is disabled by default.
  assert(
    !JSON.stringify(application).includes('android.intent.category.HOME'),
    'The application manifest makes every installation a home app',
  );
  console.log('The Android manifest has the permissions of app.json, and no backup');
}

async function checkAutolinking([platform, moduleNames]) {
  const { stdout } =
    await runCommand`expo-modules-autolinking resolve --platform ${platform} --json`;
  const linkedNames = JSON.parse(stdout).modules.map(({ packageName }) => packageName);
  for (const name of moduleNames) {
    assert(linkedNames.includes(name), `Autolinking did not resolve ${name} for ${platform}`);
  }
  console.log(`Autolinking resolves ${moduleNames.join(' and ')} for ${platform}`);
}

async function compileBundle(bundlePath) {
  if (process.platform === 'linux' && process.arch !== 'x64') {
    console.log(`Not compiled: hermes-compiler has no hermesc for linux ${process.arch}`);
    return;
  }
  await runCommand`${HERMESC_PATH} -w -O0 -emit-binary -out ${bundlePath}.hbc ${bundlePath}`;
  console.log(`hermesc compiles ${path.basename(bundlePath)}`);
}

async function checkBundle(platform) {
  const bundleDirectory = path.join(EXPORT_DIRECTORY, '_expo/static/js', platform);
  const sourceMapName = readdirSync(bundleDirectory).find((name) => name.endsWith('.map'));
  const { sources } = readJson(path.join(bundleDirectory, sourceMapName));
  assert(sources.includes('/mobile/App.js'), `The ${platform} bundle lacks /mobile/App.js`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  assertSameMembers(forbiddenSources, [], `Dev or test code in the ${platform} bundle`);
  console.log(`The ${platform} bundle has ${sources.length} modules and no dev or test code`);
  await compileBundle(path.join(bundleDirectory, path.basename(sourceMapName, '.map')));
}

const nativeProjects = await readNativeProjects();
checkIosProject(nativeProjects);
checkAndroidProject(nativeProjects);
await Promise.all(Object.entries(LOCAL_MODULE_NAMES).map(checkAutolinking));
await runCommand`expo export --platform ios --platform android --no-bytecode --no-minify
  --source-maps --output-dir ${EXPORT_DIRECTORY}`;
await Promise.all(['ios', 'android'].map(checkBundle));
