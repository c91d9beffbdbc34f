import { randomBytes } from 'node:crypto';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { execa } from 'execa';
import getPort from 'get-port';
import which from 'which';
import { ROOT_DIRECTORY } from '../../scripts/paths.mjs';

const DEPLOY_DIRECTORY = path.join(ROOT_DIRECTORY, 'deploy');
const HOST = '127.0.0.1';

/** Returns the plain URL of deploy/veranda.env for transport, with port on loopback as its address. */
async function readExampleUrl(transport, port) {
  const example = await readFile(path.join(DEPLOY_DIRECTORY, 'veranda.env'), 'utf8');
  const urls = example
    .match(/TURN_URL='(.*)'/)[1]
    .split(',')
    .map((url) => new URL(url));
  const { search } = urls.find(
    ({ protocol, searchParams }) =>
      protocol === 'turn:' && (searchParams.get('transport') ?? 'udp') === transport,
  );
  return `turn:${HOST}:${port}${search}`;
}

/** Starts coturn with deploy/turnserver.conf, without TLS and confined to loopback. */
export async function startTurnServer(transport) {
  const executablePath = await which('turnserver');
  const dataDirectory = await mkdtemp(path.join(os.tmpdir(), 'veranda-turn-'));
  const port = await getPort({ host: HOST });
  const secret = randomBytes(16).toString('hex');
  const turnArguments = [
    '-c',
    path.join(DEPLOY_DIRECTORY, 'turnserver.conf'),
    `--static-auth-secret=${secret}`,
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
    environment: { TURN_URL: await readExampleUrl(transport, port), TURN_SECRET: secret },
    async stopServer() {
      subprocess.kill('SIGKILL');
      await subprocess;
      await rm(dataDirectory, { recursive: true, force: true });
    },
  };
}
