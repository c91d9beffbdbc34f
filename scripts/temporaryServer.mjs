// Runs the whole server on a database of its own and free ports, for Playwright and the benchmarks.
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import os from 'node:os';
import path from 'node:path';
import { execa } from 'execa';
import getPort from 'get-port';
import sirv from 'sirv';
import { BACKEND_DIRECTORY, PYTHON_PATH, WEB_EXPORT_DIRECTORY } from './paths.mjs';
import { waitForApi } from './ports.mjs';
import {
  buildApiArguments,
  buildServerEnvironment,
  buildSmtpSinkArguments,
  CELERY_ARGUMENTS,
  DEV_DATABASE_URL,
  getMailboxPath,
} from './serverCommands.mjs';

const HOST = '127.0.0.1';

/** Starts two API processes, Celery and the SMTP sink. stopServer() removes all of their data. */
export async function startTemporaryServer(environmentOverrides = {}) {
  const dataDirectory = await mkdtemp(path.join(os.tmpdir(), 'veranda-'));
  const databaseUrl = new URL(DEV_DATABASE_URL);
  databaseUrl.pathname = `/veranda_temporary_${randomBytes(6).toString('hex')}`;
  const smtpPort = await getPort({ host: HOST });
  const apiPorts = [await getPort({ host: HOST }), await getPort({ host: HOST })];
  const apiUrls = apiPorts.map((port) => `http://${HOST}:${port}`);
  const defaultEnvironment = buildServerEnvironment({
    databaseUrl: databaseUrl.href,
    dataDirectory,
    publicUrl: apiUrls[0],
    smtpPort,
  });
  const environment = { ...defaultEnvironment, ...environmentOverrides };
  const runPython = execa({
    cwd: BACKEND_DIRECTORY,
    env: environment,
    stdout: 'ignore',
    stderr: 'inherit',
  });

  await runPython(PYTHON_PATH, ['-m', 'dev.database_cli', 'prepare-database']);
  const subprocesses = [
    ...apiPorts.map((port) => buildApiArguments(HOST, port)),
    CELERY_ARGUMENTS,
    buildSmtpSinkArguments(smtpPort, dataDirectory),
  ].map((pythonArguments) => runPython(PYTHON_PATH, pythonArguments, { reject: false }));

  async function stopServer() {
    subprocesses.forEach((subprocess) => subprocess.kill());
    await Promise.all(subprocesses);
    await runPython(PYTHON_PATH, ['-m', 'dev.database_cli', 'drop-database']);
    await rm(dataDirectory, { recursive: true });
  }

  await Promise.all(apiUrls.map((apiUrl, index) => waitForApi(apiUrl, subprocesses[index].pid)));
  return {
    apiProcessIds: subprocesses.slice(0, apiPorts.length).map(({ pid }) => pid),
    apiUrls,
    environment,
    mailboxPath: getMailboxPath(dataDirectory),
    stopServer,
  };
}

/** Serves the output of scripts/exportWeb.mjs. */
export async function startWebServer() {
  const server = createServer(sirv(WEB_EXPORT_DIRECTORY, { single: true })).listen(0, HOST);
  await once(server, 'listening');
  return { appUrl: `http://${HOST}:${server.address().port}`, stopServer: () => server.close() };
}
