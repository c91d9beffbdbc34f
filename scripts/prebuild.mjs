import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import plist from '@expo/plist';
import { execa } from 'execa';
import configPlugins from 'expo/config-plugins.js';
import { OFFLINE_EXPO_ENVIRONMENT } from './expo.mjs';
import { MOBILE_DIRECTORY, ROOT_DIRECTORY } from './paths.mjs';

const PACKAGE_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules');
const PREBUILD_INPUTS = ['app.config.js', 'app.json', 'assets', 'locales', 'package.json'];

/** Runs `expo prebuild` in a temporary copy of the app, and returns the files that it generated. */
export async function readNativeProjects() {
  const directory = mkdtempSync(path.join(tmpdir(), 'veranda-prebuild-'));
  const readText = (filePath) => readFileSync(path.join(directory, filePath), 'utf8');
  try {
    for (const name of PREBUILD_INPUTS) {
      cpSync(path.join(MOBILE_DIRECTORY, name), path.join(directory, name), { recursive: true });
    }
    symlinkSync(PACKAGE_DIRECTORY, path.join(directory, 'node_modules'));
    await execa({ cwd: directory, env: OFFLINE_EXPO_ENVIRONMENT, preferLocal: true })`expo prebuild
      --no-install --template ${path.join(PACKAGE_DIRECTORY, 'expo/template.tgz')}`;

    const { manifest } = await configPlugins.AndroidConfig.Manifest.readAndroidManifestAsync(
      path.join(directory, 'android/app/src/main/AndroidManifest.xml'),
    );
    return {
      manifest,
      infoPlist: plist.default.parse(readText('ios/Veranda/Info.plist')),
      entitlements: plist.default.parse(readText('ios/Veranda/Veranda.entitlements')),
      frenchStrings: readText('ios/Veranda/Supporting/fr.lproj/InfoPlist.strings'),
    };
  } finally {
    rmSync(directory, { recursive: true });
  }
}
