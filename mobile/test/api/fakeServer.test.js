import { randomUUID } from 'node:crypto';
import { createApiClient } from '../../src/api/client';
import { buildCardRow } from '../support/events';
import { createFakeServer } from '../support/fakeServer';
import { contractViolations } from '../support/fakeServer/router';

const CARD_PATH = `/notice-cards/${randomUUID()}`;
const CARD = buildCardRow({ updatedAt: '2027-03-01T12:00:00Z' });

function createClient() {
  const server = createFakeServer();
  const token = server.issueToken(server.addUser());
  const client = createApiClient(server.createDevice().services, { getToken: () => token });
  return { server, client };
}

async function expectViolation(request, expectedText) {
  await expect(request).rejects.toMatchObject({ code: 'network_error' });
  expect(contractViolations.splice(0)).toEqual([expect.stringContaining(expectedText)]);
}

test.each([
  ['an unknown route', { method: 'GET', url: '/cards' }, 'has no route GET /cards'],
  ['a missing field', { data: { ...CARD, label: undefined } }, "required property 'label'"],
  ['an unknown field', { data: { ...CARD, text: 'Text' } }, '"additionalProperty":"text"'],
  ['a number as text', { data: { ...CARD, order: '1' } }, 'request/order must be integer'],
  ['an id that is no UUID', { url: '/notice-cards/doctor' }, 'must match format "uuid"'],
  ['an unknown parameter', { params: { force: true } }, '"additionalProperty":"force"'],
])('a request with %s is a violation', async (_description, overrides, expectedText) => {
  const { client } = createClient();

  const request = client.request({ method: 'PUT', url: CARD_PATH, data: CARD, ...overrides });

  await expectViolation(request, expectedText);
});

test.each([
  [{}, "response must have required property 'url'"],
  [{ url: null }, 'response/url must be string'],
  [undefined, 'has no response with status 204'],
])('the response %j is a violation', async (data, expectedText) => {
  const { server, client } = createClient();
  server.addRoute('POST /group/export/links', () => data);

  await expectViolation(client.post('/group/export/links'), expectedText);
});

test('a route without a response is a violation', async () => {
  await expectViolation(createClient().client.post('/group/export/links'), 'has no response');
});

test('a response loses the keys that its schema lacks', async () => {
  const { server, client } = createClient();
  server.addRoute('POST /group/export/links', () => ({ url: 'link', token: 'secret' }));

  expect((await client.post('/group/export/links')).data).toEqual({ url: 'link' });
});

test('a test cannot name a route that openapi.json lacks', () => {
  expect(() => createClient().server.getRequests('PUT /cards/:id')).toThrow('has no route');
});
