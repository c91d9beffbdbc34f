import { array, assert, asyncProperty, constantFrom, nat, record } from 'fast-check';
import { EVENTS } from '../../src/api/calendar/events';
import { deleteRow, saveRow } from '../../src/sync/outbox/outboxWrites';
import { buildUnsentRow } from '../../src/sync/outbox/pendingMutations';
import {
  addException,
  applySeriesEdit,
  getOccurrenceDetails,
} from '../../src/utils/calendar/seriesEdits';
import {
  advanceTime,
  createHousehold,
  HOUR_MS,
  launchRuntime,
  setUpDataTests,
} from '../support/dataRuntime';

setUpDataTests();

const SEED = 20270301;
const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 60);
const TIMEOUT_MS = RUN_COUNT * 3000;
const ROUTES = [
  'PUT /events/:id',
  'PUT /events/:id',
  'DELETE /events/:id',
  'GET /events/:id',
  'GET /events',
];
const SERIES = {
  title: 'Nurse',
  start: '2027-03-02T10:00:00',
  end: '2027-03-02T11:00:00',
  allDay: false,
  note: null,
  reminderMin: null,
  recurrence: 'weekly',
  weekdays: null,
  weekOfMonth: null,
  lastDate: null,
  exceptions: [],
};

const defineSeriesField = (name, buildValue) => ({
  readValue: (event) => event[name],
  writeValue: (event, number) => applySeriesEdit(event, { [name]: buildValue(number) }),
});

const defineDateField = (date) => ({
  readValue: (event) => getOccurrenceDetails(event, date).note,
  writeValue(event, number) {
    const override = { ...getOccurrenceDetails(event, date), note: `Note ${number}` };
    return addException(event, { date, override }, Infinity);
  },
});

/** Each edit writes a value of its own, so a value identifies its edit. */
const FIELDS = [
  defineSeriesField('title', (number) => `Title ${number}`),
  defineSeriesField('reminderMin', (number) => number),
  defineDateField('2027-03-09'),
  defineDateField('2027-03-16'),
];

const selectElement = (elements, choice) => elements[choice % elements.length];
const listValues = (event) => FIELDS.map(({ readValue }) => readValue(event));

/** A user who overwrites or deletes a value that they see, or that they wrote, chooses to lose it. */
function recordReplacement({ client, history }, baseRow, fieldIndex) {
  history.replacedValues.add(FIELDS[fieldIndex].readValue(baseRow));
  history.replacedValues.add(client.ownValues.get(`${baseRow.id}:${fieldIndex}`));
}

async function saveEdit(step, baseRow) {
  const { client, history, fieldIndex, stepIndex } = step;
  const { readValue, writeValue } = FIELDS[fieldIndex];
  const row = await saveRow(client.app, EVENTS, writeValue(baseRow ?? SERIES, stepIndex), baseRow);
  if (baseRow) recordReplacement(step, baseRow, fieldIndex);
  history.editsByValue.set(readValue(row), { client, seenValue: baseRow && readValue(baseRow) });
  client.ownValues.set(`${row.id}:${fieldIndex}`, readValue(row));
}

/** As in the app, the row of an open form is the one that the user saves or deletes next. */
function takeBaseRow({ client, row }) {
  const baseRow = client.formRow ?? row;
  client.formRow = undefined;
  return baseRow;
}

const OPERATIONS = {
  createRow: (step) => saveEdit(step, undefined),
  openForm({ client, row }) {
    client.formRow = row;
  },
  editRow: (step) => saveEdit(step, takeBaseRow(step)),
  /** The device cannot learn that the server has applied this edit until it reconnects. */
  async editAndDisconnect(step) {
    const { device } = step.client;
    device.loseNextResponse('PUT /events/:id');
    await saveEdit(step, takeBaseRow(step));
    await advanceTime();
    device.setOnline(false);
  },
  async deleteRow(step) {
    const baseRow = takeBaseRow(step);
    if (!baseRow) return;
    await deleteRow(step.client.app, EVENTS, baseRow.id, baseRow);
    FIELDS.forEach((field, fieldIndex) => recordReplacement(step, baseRow, fieldIndex));
    step.client.deletedIds.push(baseRow.id);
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

const FREQUENT_OPERATION_NAMES = [
  ...Array(6).fill('editRow'),
  'toggleNetwork',
  'editAndDisconnect',
];

const stepArbitrary = record({
  operationName: constantFrom(...FREQUENT_OPERATION_NAMES, ...Object.keys(OPERATIONS)),
  clientIndex: nat(2),
  rowChoice: constantFrom(0, 0, 0, 1, 2),
  fieldIndex: nat(FIELDS.length - 1),
  route: constantFrom(...ROUTES),
  delayMs: constantFrom(1, 10, 2000),
});

async function runSteps(steps) {
  const { server, group, phone, tablet } = createHousehold();
  const { events } = server.collections;
  events.storeRow(group.id, SERIES);
  const secondPhone = server.createDevice({ user: server.addUser({ groupId: group.id }) });
  const history = { editsByValue: new Map(), replacedValues: new Set() };
  const clients = [];
  for (const device of [phone, tablet, secondPhone]) {
    clients.push({
      device,
      app: await launchRuntime(device, EVENTS),
      ownValues: new Map(),
      deletedIds: [],
    });
  }

  for (const [stepIndex, step] of steps.entries()) {
    const client = clients[step.clientIndex];
    const row = selectElement(client.app.getRows(EVENTS), step.rowChoice);
    await OPERATIONS[step.operationName]({ ...step, server, history, client, row, stepIndex });
    await advanceTime(step.delayMs);
  }

  server.setReachable(true);
  clients.forEach(({ device }) => device.setOnline(true));
  await advanceTime(HOUR_MS / 4);
  for (const { app } of clients) await app.stop();
  return { events, clients, history };
}

function expectConvergence({ events, clients }) {
  const sortById = (rows) => [...rows].sort((first, second) => (first.id < second.id ? -1 : 1));
  for (const { app } of clients) {
    expect(sortById(app.getRows(EVENTS))).toEqual(sortById(events.listRows()));
    expect(app.getEntries().filter(({ status }) => status !== 'conflict')).toEqual([]);
  }
}

function expectEveryEditKept({ events, clients, history }) {
  const shownRows = clients
    .flatMap(({ app }) => app.getEntries())
    .filter(({ method }) => method === 'PUT')
    .flatMap((conflict) => [buildUnsentRow(conflict), conflict.remoteRow ?? []].flat());
  const keptValues = new Set([...events.listRows(), ...shownRows].flatMap(listValues));
  const lostValues = [...history.editsByValue.keys()].filter(
    (value) => !keptValues.has(value) && !history.replacedValues.has(value),
  );
  expect(lostValues).toEqual([]);
}

function expectEveryDeletionAnswered({ events, clients }) {
  for (const { app, deletedIds } of clients) {
    const refusedIds = app
      .getEntries()
      .filter(({ method }) => method === 'DELETE')
      .map(({ rowId }) => rowId);
    expect(deletedIds.filter((id) => events.getRow(id) && !refusedIds.includes(id))).toEqual([]);
  }
}

/** The other value is never the device's own, nor one whose author had seen the device's value. */
function expectNoFalseConflict({ clients, history }) {
  for (const client of clients) {
    const valuePairs = client.app
      .getEntries()
      .filter(({ method, remoteRow }) => method === 'PUT' && remoteRow)
      .flatMap(({ row, remoteRow }) =>
        FIELDS.map(({ readValue }) => [readValue(row), readValue(remoteRow)]),
      );
    const falsePairs = valuePairs.filter(([value, remoteValue]) => {
      const remoteEdit = history.editsByValue.get(remoteValue);
      return (
        value !== remoteValue && (remoteEdit?.client === client || remoteEdit?.seenValue === value)
      );
    });
    expect(falsePairs).toEqual([]);
  }
}

test(
  'three devices converge, and every edit is stored or shown in a conflict',
  async () => {
    const property = asyncProperty(
      array(stepArbitrary, { minLength: 10, maxLength: 40, size: 'max' }),
      async (steps) => {
        const outcome = await runSteps(steps);
        expectConvergence(outcome);
        expectEveryEditKept(outcome);
        expectEveryDeletionAnswered(outcome);
        expectNoFalseConflict(outcome);
      },
    );
    await assert(property, { seed: SEED, numRuns: RUN_COUNT });
  },
  TIMEOUT_MS,
);
