import { array, assert, asyncProperty, constantFrom, nat, record } from 'fast-check';
import { deleteRow, saveRow } from '../../src/sync/outbox/outboxWrites';
import {
  advanceTime,
  createHousehold,
  HOUR_MS,
  launchRuntime,
  NOTES,
  setUpDataTests,
} from '../support/dataRuntime';

setUpDataTests();

const SEED = 20270301;
const RUN_COUNT = 60;
const ROUTES = ['PUT /notes/:id', 'DELETE /notes/:id', 'GET /notes'];

const selectElement = (elements, choice) => elements[choice % elements.length];

async function saveNote(client, changes) {
  const { id, text } = await saveRow(client.app, NOTES, changes);
  client.latestTextsById.set(id, text);
}

const OPERATIONS = {
  createRow: ({ client, text }) => saveNote(client, { text }),
  editRow: ({ client, row, text }) => saveNote(client, { id: row?.id, text }),
  async deleteRow({ client, row }) {
    if (!row) return;
    await deleteRow(client.app, NOTES, row.id);
    client.latestTextsById.delete(row.id);
    client.deletedIds.push(row.id);
  },
  toggleNetwork: ({ client: { device } }) => device.setOnline(!device.services.network.isConnected),
  toggleServer: ({ server }) => server.setReachable(!server.isReachable),
  loseResponse: ({ client, route }) => client.device.loseNextResponse(route),
  failRequest: ({ server, route }) =>
    server.failNext(route, { status: 503, code: 'service_unavailable' }),
  async restartApp({ client }) {
    client.app = await client.app.restart();
  },
};

const stepArbitrary = record({
  operationName: constantFrom('editRow', 'editRow', ...Object.keys(OPERATIONS)),
  clientIndex: nat(1),
  choice: nat(5),
  delayMs: constantFrom(1, 10, 2000),
});

async function runSteps(steps) {
  const { server, notes, group, phone, tablet } = createHousehold();
  notes.storeRow(group.id, { text: 'original' });
  const clients = [];
  for (const device of [phone, tablet]) {
    clients.push({
      device,
      app: await launchRuntime(device),
      latestTextsById: new Map(),
      deletedIds: [],
    });
  }

  for (const [index, { operationName, clientIndex, choice, delayMs }] of steps.entries()) {
    const client = clients[clientIndex];
    const row = selectElement(client.app.getRows(NOTES), choice);
    const route = selectElement(ROUTES, choice);
    await OPERATIONS[operationName]({ server, client, row, route, text: `text ${index}` });
    await advanceTime(delayMs);
  }

  server.setReachable(true);
  clients.forEach(({ device }) => device.setOnline(true));
  await advanceTime(HOUR_MS / 6);
  for (const { app } of clients) await app.stop();
  return { notes, clients };
}

function expectConvergence({ notes, clients }) {
  const appliedTexts = notes.appliedWrites.map(({ text }) => text);
  expect(appliedTexts).toEqual([...new Set(appliedTexts)]);

  for (const { app, latestTextsById, deletedIds } of clients) {
    expect(app.getRows(NOTES)).toEqual(notes.listRows());
    expect(app.getEntries().filter(({ status }) => status !== 'conflict')).toEqual([]);
    expect(deletedIds.filter(notes.getRow)).toEqual([]);
    const keptTexts = [...appliedTexts, ...app.getEntries().map(({ row }) => row.text)];
    expect(keptTexts).toEqual(expect.arrayContaining([...latestTextsById.values()]));
  }
}

test('two devices converge, and no acknowledged edit is lost or applied twice', async () => {
  const property = asyncProperty(
    array(stepArbitrary, { minLength: 10, maxLength: 40, size: 'max' }),
    async (steps) => expectConvergence(await runSteps(steps)),
  );
  await assert(property, { seed: SEED, numRuns: RUN_COUNT });
});
