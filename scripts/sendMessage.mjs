// Sends a text to the running npm run dev through its webhook. --help lists the options.
import { existsSync, readFileSync } from 'node:fs';
import { execa } from 'execa';
import { BACKEND_DIRECTORY, DEV_ENVIRONMENT_PATH, PYTHON_PATH } from './paths.mjs';

if (!existsSync(DEV_ENVIRONMENT_PATH)) {
  console.error('Start npm run dev first.');
  process.exit(1);
}

const { failed } = await execa(
  PYTHON_PATH,
  ['-m', 'dev.cli', 'send-message', ...process.argv.slice(2)],
  {
    // The path of --photo is relative to the directory in which npm was called.
    cwd: process.env.INIT_CWD,
    env: { ...JSON.parse(readFileSync(DEV_ENVIRONMENT_PATH)), PYTHONPATH: BACKEND_DIRECTORY },
    reject: false,
    stdio: 'inherit',
  },
);
process.exit(failed ? 1 : 0);
