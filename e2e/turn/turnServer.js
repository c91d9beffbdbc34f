import { randomBytes } from 'node:crypto';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { execa } from 'execa';
import getPort from 'get-port';
import which from 'which';
import { ROOT_DIRECTORY } from '../../scripts/paths.mjs';

const HOST = '127.0.0.1';

async function readDocumentedConfiguration(secret) {
  const page = await readFile(path.join(ROOT_DIRECTORY, 'docs', 'deployment.md'), 'utf8');
  const [, configuration] = page.match(/```ini\n(.*?)```/s);
  return configuration.replace('<TURN_SECRET>', secret);
}

/** Starts coturn as docs/deployment.md configures it, without TLS and confined to loopback. */
export async function startTurnServer() {
  const executablePath = await which('turnserver');
  const dataDirectory = await mkdtemp(path.join(os.tmpdir(), 'veranda-turn-'));
  const port = await getPort({ host: HOST });
  const secret = randomBytes(16).toString('hex');
  const configurationPath = path.join(dataDirectory, 'turnserver.conf');
  await writeFile(configurationPath, await readDocumentedConfiguration(secret));
  const turnArguments = [
    '-c',
    configurationPath,
    `--listening-ip=${HOST}`,
    `--listening-port=${port}`,
    `--relay-ip=${HOST}`,
    '--allow-loopback-peers',
    `--allowed-peer-ip=${HOST}`,
    '--denied-peer-ip=0.0.0.0-255.255.255.255',
    '--denied-peer-ip=::-ffff:ffff:ffff:ffff:ffff:ffff:ffff:ffff',
    '--no-dtls',
    '--no-tls',
    '--log-file=stdout',
    `--pidfile=${path.join(dataDirectory, 'turnserver.pid')}`,
    `--userdb=${path.join(dataDirectory, 'turndb')}`,
  ];
  const subprocess = execa(executablePath, turnArguments, {
    reject: false,
    stdout: 'ignore',
    stderr: 'inherit',
  });

  return {
    environment: { TURN_URL: `turn:${HOST}:${port}`, TURN_SECRET: secret },
    async stopServer() {
      subprocess.kill('SIGKILL');
      await subprocess;
      await rm(dataDirectory, { recursive: true, force: true });
    },
  };
}
