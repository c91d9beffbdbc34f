// Port isolation between two checkouts that run npm run dev. These tests open no browser.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, test } from '@playwright/test';
import { execa } from 'execa';
import getPort from 'get-port';
import { ROOT_DIRECTORY } from '../../scripts/paths.mjs';
import { waitForApi, waitForExpo } from '../../scripts/ports.mjs';

const HOST = '127.0.0.1';

/** Answers each request with the next of identities, as the API and as Expo do. */
async function serveIdentities(identities) {
  const server = createServer((_request, response) => {
    const identity = identities.shift() ?? '';
    response.setHeader('X-React-Native-Project-Root', identity).end(identity);
  });
  await once(server.listen(0, HOST).unref(), 'listening');
  return `http://${HOST}:${server.address().port}`;
}

test('two processes that start at once reserve different ports', async () => {
  const source = `import { reservePort } from './scripts/ports.mjs';
    console.log(await reservePort('${HOST}', ${await getPort({ host: HOST })}));
    process.stdin.resume();`;
  const startProcess = () =>
    execa('node', ['--input-type=module', '--eval', source], { cwd: ROOT_DIRECTORY });
  const subprocesses = [startProcess(), startProcess()];

  const outputs = await Promise.all(subprocesses.map(({ stdout }) => once(stdout, 'data')));
  subprocesses.forEach(({ stdin }) => stdin.end());
  await Promise.all(subprocesses);

  expect(String(outputs[0])).not.toBe(String(outputs[1]));
});

test('the API of another process does not count as ready', async () => {
  const identities = ['41', '41', '42'];

  await waitForApi(await serveIdentities(identities), 42);

  expect(identities).toEqual([]);
});

test('the Expo server of another checkout does not count as ready', async () => {
  const identities = ['/other/dev', '/own/dev'];

  await waitForExpo(await serveIdentities(identities), '/own/dev');

  expect(identities).toEqual([]);
});
