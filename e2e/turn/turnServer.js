import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { execa } from 'execa';
import getPort from 'get-port';
import which from 'which';

const HOST = '127.0.0.1';

/** Starts a coturn that listens on loopback and relays only to loopback peers. */
export async function startTurnServer() {
  const executablePath = await which('turnserver');
  const dataDirectory = await mkdtemp(path.join(os.tmpdir(), 'veranda-turn-'));
  const port = await getPort({ host: HOST });
  const secret = randomBytes(16).toString('hex');
  const turnArguments = [
    '-n',
    `--listening-ip=${HOST}`,
    `--listening-port=${port}`,
    `--relay-ip=${HOST}`,
    '--allow-loopback-peers',
    `--allowed-peer-ip=${HOST}`,
    '--denied-peer-ip=0.0.0.0-255.255.255.255',
    '--denied-peer-ip=::-ffff:ffff:ffff:ffff:ffff:ffff:ffff:ffff',
    '--no-multicast-peers',
    '--no-cli',
    '--no-dtls',
    '--no-tls',
    '--realm=veranda.test',
    '--use-auth-secret',
    `--static-auth-secret=${secret}`,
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
