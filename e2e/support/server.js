import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { create as createAxios } from 'axios';
import { execa } from 'execa';
import { BACKEND_DIRECTORY, PYTHON_PATH } from '../../scripts/paths.mjs';

/** Returns what globalSetup.js started: { apiUrls, appUrl, environment, mailboxPath }. */
export function getTestServer() {
  return JSON.parse(process.env.VERANDA_TEST_SERVER);
}

export function createApiClient(token) {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  return createAxios({ baseURL: getTestServer().apiUrls[0], headers, adapter: 'fetch' });
}

/**
 * Creates a separate demo family; options are HouseholdOptions in backend/dev/household.py.
 * Returns { claire, marc, rose }, each { id, email, token, api }.
 */
export async function createHousehold(options) {
  const { data: accounts } = await createApiClient().post('/dev/households', options);
  return Object.fromEntries(
    Object.entries(accounts).map(([name, account]) => [
      name,
      { ...account, api: createApiClient(account.token) },
    ]),
  );
}

/** Creates an event as account and returns its API path. event.end defaults to event.start. */
export async function createEvent({ api }, event) {
  const eventPath = `/events/${crypto.randomUUID()}`;
  await api.put(eventPath, { end: event.start, updatedAt: new Date().toISOString(), ...event });
  return eventPath;
}

/** Calls the message webhook; the arguments are those of `npm run dev:message`. */
export function sendMessage(...commandArguments) {
  return execa(PYTHON_PATH, ['-m', 'dev.cli', 'send-message', ...commandArguments], {
    cwd: BACKEND_DIRECTORY,
    env: getTestServer().environment,
  });
}

async function findLatestEmail(recipient, textPattern) {
  const mailbox = await readFile(getTestServer().mailboxPath, { encoding: 'utf8', flag: 'a+' });
  const emails = mailbox
    .split('\n')
    .filter(Boolean)
    .map((line) => JSON.parse(line));
  return emails.findLast(({ to, text }) => to === recipient && textPattern.test(text));
}

/** Waits for an e-mail to recipient whose text matches textPattern, and returns the match. */
export async function waitForEmailText(recipient, textPattern) {
  await expect.poll(() => findLatestEmail(recipient, textPattern)).toBeDefined();
  const email = await findLatestEmail(recipient, textPattern);
  return email.text.match(textPattern)[0];
}

export function waitForSignInCode(recipient) {
  return waitForEmailText(recipient, /\b\d{6}\b/);
}
