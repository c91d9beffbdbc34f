// Starts the API, Celery, the SMTP sink and Expo. With --phone, a phone on the network can connect.
import { existsSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { PassThrough } from 'node:stream';
import { parseArgs } from 'node:util';
import concurrently from 'concurrently';
import { execa } from 'execa';
import { OFFLINE_EXPO_ENVIRONMENT } from './expo.mjs';
import { BACKEND_DIRECTORY, DEV_DIRECTORY, DEV_ENVIRONMENT_PATH, PYTHON_PATH } from './paths.mjs';
import { reservePort, waitForApi, waitForExpo } from './ports.mjs';
import {
  buildApiArguments,
  buildServerEnvironment,
  buildSmtpSinkArguments,
  CELERY_ARGUMENTS,
  DEV_DATABASE_URL,
} from './serverCommands.mjs';

// Checkouts that share a database must also share its media files.
const DATA_DIRECTORY = path.join(os.homedir(), '.veranda', new URL(DEV_DATABASE_URL).pathname);
const LOOPBACK_ADDRESS = '127.0.0.1';
const DEMO_USER_LABELS = {
  claire: 'Claire (family, owner)',
  marc: 'Marc (family)',
  rose: 'Rose (senior)',
};

function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

function findNetworkAddress() {
  const addresses = Object.values(os.networkInterfaces()).flat();
  const networkAddress = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  return (
    networkAddress?.address ??
    exitWithError('--phone needs an IPv4 network address; this machine has none.')
  );
}

function printLinks(appUrl, apiUrl) {
  const links = [
    ...Object.entries(DEMO_USER_LABELS).map(([name, label]) => [
      label,
      `${appUrl}/?demoUser=${name}`,
    ]),
    ['New family phone', `${appUrl}/?device=phone`],
    ['New tablet to pair', `${appUrl}/?device=tablet`],
    ['API', apiUrl],
  ];
  console.log(
    '\nVeranda is ready. Each link is a separate device, so they can be open side by side.\n',
  );
  links.forEach(([label, url]) => console.log(`  ${label.padEnd(24)}${url}`));
  console.log('\nE-mails, with their sign-in codes, are printed here. Ctrl-C stops everything.\n');
}

const { values: options } = parseArgs({ options: { phone: { type: 'boolean' } } });
if (!existsSync(PYTHON_PATH)) {
  exitWithError(
    'backend/.venv is missing. Run: python3 -m venv backend/.venv && backend/.venv/bin/pip install -r backend/requirements-dev.lock',
  );
}

const listenAddress = options.phone ? '0.0.0.0' : LOOPBACK_ADDRESS;
const apiPort = await reservePort(listenAddress, 8000);
const expoPort = await reservePort(listenAddress, 8081);
const smtpPort = await reservePort(LOOPBACK_ADDRESS, 1025);
const apiUrl = `http://${options.phone ? findNetworkAddress() : LOOPBACK_ADDRESS}:${apiPort}`;
const appUrl = `http://localhost:${expoPort}`;
const serverOptions = {
  cwd: BACKEND_DIRECTORY,
  env: buildServerEnvironment({
    databaseUrl: DEV_DATABASE_URL,
    dataDirectory: DATA_DIRECTORY,
    publicUrl: apiUrl,
    smtpPort,
  }),
};

mkdirSync(DATA_DIRECTORY, { recursive: true });
mkdirSync(path.dirname(DEV_ENVIRONMENT_PATH), { recursive: true });
writeFileSync(DEV_ENVIRONMENT_PATH, JSON.stringify(serverOptions.env));
process.on('exit', () => rmSync(DEV_ENVIRONMENT_PATH, { force: true }));
const preparation = await execa(PYTHON_PATH, ['-m', 'dev.cli', 'prepare-demo-database'], {
  ...serverOptions,
  reject: false,
  stdio: 'inherit',
});
if (preparation.failed) {
  process.exit(1);
}

function buildPythonCommand(name, pythonArguments, redirection = '') {
  const command = [PYTHON_PATH, ...pythonArguments].map((argument) => `"${argument}"`).join(' ');
  // concurrently strips the outer quotes of a command that begins with one.
  return { name, command: `exec ${command} ${redirection}`, ...serverOptions };
}

// After Ctrl-C, the processes' shutdown messages are discarded.
const outputStream = new PassThrough();
outputStream.pipe(process.stdout);
process.once('SIGINT', () => outputStream.unpipe().resume());

const { commands, result } = concurrently(
  [
    buildPythonCommand('api', buildApiArguments(listenAddress, apiPort)),
    // Celery logs to stderr, and writes only its shutdown notices to stdout, even with --quiet.
    buildPythonCommand('jobs', CELERY_ARGUMENTS, '>/dev/null'),
    buildPythonCommand('mail', buildSmtpSinkArguments(smtpPort, DATA_DIRECTORY)),
    {
      name: 'expo',
      command: `expo start --port ${expoPort} ${options.phone ? '--dev-client --lan' : '--localhost'}`,
      cwd: DEV_DIRECTORY,
      env: {
        ...OFFLINE_EXPO_ENVIRONMENT,
        EXPO_PUBLIC_API_URL: apiUrl,
        EXPO_UNSTABLE_HEADLESS: options.phone ? '0' : '1',
      },
    },
  ],
  { killOthersOn: ['failure', 'success'], outputStream, prefixColors: 'auto' },
);

const findCommand = (name) => commands.find((command) => command.name === name);
Promise.all([
  waitForApi(apiUrl, findCommand('api').pid),
  waitForExpo(appUrl, DEV_DIRECTORY),
  // The SMTP sink prints its first line once it listens.
  new Promise((resolve) => findCommand('mail').stdout.subscribe(resolve)),
]).then(() => printLinks(appUrl, apiUrl));
result.then(
  () => process.exit(0),
  () => process.exit(1),
);
