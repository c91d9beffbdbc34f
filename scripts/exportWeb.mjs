// Exports the dev entry as the static site that Playwright and the benchmarks load.
import { execa } from 'execa';
import { OFFLINE_EXPO_ENVIRONMENT } from './expo.mjs';
import { DEV_DIRECTORY, WEB_EXPORT_DIRECTORY } from './paths.mjs';

await execa(
  'expo',
  ['export', '--platform', 'web', '--no-minify', '--output-dir', WEB_EXPORT_DIRECTORY],
  {
    cwd: DEV_DIRECTORY,
    env: OFFLINE_EXPO_ENVIRONMENT,
    preferLocal: true,
  },
);
console.log(`Exported the browser preview to ${WEB_EXPORT_DIRECTORY}`);
