import { act, screen } from '@testing-library/react-native';
import { SeniorNotifications } from '../../../src/navigation/background/notifications';
import { advanceEachMinute } from '../../support/calendar';
import { pressControl, tapControl } from '../../support/controls';
import { advanceTime, waitForCacheSave } from '../../support/dataRuntime';
import { buildEventRow } from '../../support/events';
import { setAppState } from '../../support/playback';
import { renderApp } from '../../support/renderApp';
import { renderPrompts } from '../../support/renderScreen';
import { buildInstant, changeRemotely, renderWithRoutines, TODAY } from '../../support/routines';

const renderSenior = (timeOfDay, options) =>
  renderWithRoutines(timeOfDay, { render: renderPrompts, member: 'senior', ...options });

const queryPrompt = () => screen.queryByRole('button', { name: 'Done' });
const listSpokenTexts = ({ services }) => services.speech.utterances.map(({ text }) => text);

async function emitAnswer({ services }, transcript) {
  await advanceTime(30_000);
  await act(async () => services.recognition.emitTranscript(transcript));
  await advanceTime(3000);
}

test('at its time the routine is shown and spoken', async () => {
  const app = await renderSenior('07:59', { routines: [{ note: 'The blue box' }] });
  expect(queryPrompt()).not.toBeOnTheScreen();

  await advanceEachMinute(1);

  expect(screen.getByRole('heading', { name: 'Morning pills' })).toBeOnTheScreen();
  expect(listSpokenTexts(app)[0]).toMatch(
    /^Morning pills\. Tuesday morning, 8:00\sa\.m\. The blue box\./,
  );
});

test('Done records a completion and ends the questions', async () => {
  const app = await renderSenior('08:04');

  await pressControl('Done');
  await advanceEachMinute(30);

  expect(app.server.completions).toMatchObject([{ routineId: app.routine.id, date: TODAY }]);
  expect(listSpokenTexts(app)).toHaveLength(1);
});

test.each([
  ['I took them', 1],
  ['not yet', 0],
])('saying "%s" closes the prompt with %i completions', async (transcript, expectedCount) => {
  const app = await renderSenior('08:00');

  await emitAnswer(app, transcript);

  expect(queryPrompt()).not.toBeOnTheScreen();
  expect(app.server.completions).toHaveLength(expectedCount);
});

test('saying "okay" does not mark it done', async () => {
  const app = await renderSenior('08:00');

  await emitAnswer(app, 'okay');

  expect(queryPrompt()).toBeOnTheScreen();
});

test('Later asks again after 15 minutes, also across a restart', async () => {
  const { device, unmount } = await renderSenior('08:00');
  await pressControl('Later');
  await waitForCacheSave();
  unmount();
  await renderPrompts({ device });

  await advanceEachMinute(14);
  expect(queryPrompt()).not.toBeOnTheScreen();
  await advanceEachMinute(1);

  expect(queryPrompt()).toBeOnTheScreen();
});

test('without an answer it asks five times', async () => {
  const app = await renderSenior('08:00');

  await advanceEachMinute(125);

  expect(listSpokenTexts(app)).toHaveLength(5);
  expect(queryPrompt()).not.toBeOnTheScreen();
});

test('offline it asks, and sends the completion once connected', async () => {
  const { device, server } = await renderSenior('07:59');
  await act(async () => device.setOnline(false));
  await advanceEachMinute(1);

  await pressControl('Done');
  await advanceEachMinute(20);
  expect(queryPrompt()).not.toBeOnTheScreen();
  await changeRemotely(() => device.setOnline(true));

  expect(server.completions[0].completedAt).toMatch(/^2027-01-12T13:00/);
});

test('in quiet hours it asks, with the backlight restored', async () => {
  const settings = { quietHours: { start: '00:00', end: '23:59' } };
  const { services } = await renderSenior('07:59', { settings });
  expect(services.backlight.isDimmed).toBe(true);

  await advanceEachMinute(1);

  expect(queryPrompt()).toBeOnTheScreen();
  expect(services.backlight.isDimmed).toBe(false);
});

test('in quiet hours pressing Done keeps the backlight on, so that Home can confirm it', async () => {
  const settings = { quietHours: { start: '00:00', end: '23:59' } };
  const { services } = await renderSenior('07:59', { settings });
  await advanceEachMinute(1);

  await pressControl('Done');
  await advanceTime(3000);

  expect(queryPrompt()).not.toBeOnTheScreen();
  expect(services.backlight.isDimmed).toBe(false);
});

test.each([
  ['the night clock', { quietHours: { start: '00:00', end: '23:59' } }],
  ['the photo frame', { showsPhotoFrame: true }],
])('saying "done" closes %s, so that Home can confirm it', async (_name, settings) => {
  const prepare = ({ server, owner }) => server.addStory(owner);
  const app = await renderSenior('07:57', { render: renderApp, settings, prepare });
  await advanceEachMinute(3);

  await emitAnswer(app, 'done');

  expect(screen.getByText(/^Morning pills: done at/)).toBeOnTheScreen();
});

test('a spoken answer is not reported to the family as a touch', async () => {
  const app = await renderSenior('08:00', { render: renderApp });

  await emitAnswer(app, 'done');

  expect(app.server.completions).toHaveLength(1);
  expect(app.server.getRequests('PUT /group/senior-device/report').at(-1).body).toMatchObject({
    lastTouchAt: null,
  });
});

test('it comes before a reminder of the same time, which follows it', async () => {
  const times = { start: `${TODAY}T08:00:00`, end: `${TODAY}T09:00:00`, reminderMin: 0 };
  await renderSenior('07:59', {
    prepare: ({ server, group }) =>
      server.collections.events.storeRow(group.id, buildEventRow(times)),
  });
  await advanceEachMinute(1);

  await pressControl('Done');

  expect(await screen.findByRole('button', { name: 'Okay' })).toBeOnTheScreen();
});

test('a double tap marks only the first of two routines done', async () => {
  const { server } = await renderSenior('08:00', { routines: [{}, { title: 'Eye drops' }] });
  await advanceTime(2000);

  await tapControl('Done');
  await advanceTime(200);
  await tapControl('Done');
  await advanceTime(1000);

  expect(server.completions).toHaveLength(1);
  expect(queryPrompt()).toBeOnTheScreen();
});

test('a completion from a relative closes the open prompt', async () => {
  const { server, owner, routine } = await renderSenior('08:00');

  await changeRemotely(() => server.addCompletion(owner, { routineId: routine.id, date: TODAY }));

  expect(queryPrompt()).not.toBeOnTheScreen();
});

test('a device that has not loaded the completions does not ask', async () => {
  await renderSenior('08:00', {
    prepare: ({ server }) =>
      server.failNext('GET /routine-completions', { status: 503, code: 'service_unavailable' }),
  });
  expect(queryPrompt()).not.toBeOnTheScreen();

  await advanceEachMinute(1);

  expect(queryPrompt()).toBeOnTheScreen();
});

test('a launch does not ask about what a relative marked done while the app was closed', async () => {
  const { device, server, owner, routine, unmount } = await renderSenior('07:00');
  await waitForCacheSave();
  unmount();
  server.addCompletion(owner, { routineId: routine.id, date: TODAY });
  jest.setSystemTime(buildInstant('08:05'));
  const releaseResponse = device.holdNextResponse('GET /routine-completions');

  await renderPrompts({ device });
  await advanceTime(1000);
  await changeRemotely(releaseResponse);
  await advanceEachMinute(1);

  expect(listSpokenTexts(device)).toEqual([]);
});

test('in the background it waits, and asks on return', async () => {
  await renderSenior('07:59');
  await setAppState('background');
  await advanceEachMinute(20);
  expect(queryPrompt()).not.toBeOnTheScreen();

  await setAppState('active');
  await advanceTime();

  expect(queryPrompt()).toBeOnTheScreen();
});

describe('background notifications', () => {
  const listTodayTimes = ({ services }) =>
    services.notifications.scheduledNotifications
      .map(({ trigger }) => new Date(trigger.timestampMs))
      .filter((date) => date < buildInstant('23:59'));

  test('there is one for each repetition', async () => {
    const app = await renderSenior('07:00', { element: <SeniorNotifications /> });

    expect(listTodayTimes(app)).toEqual(
      ['08:00', '08:15', '08:30', '08:45', '09:00'].map((time) => buildInstant(time)),
    );
  });

  test('Done cancels those of its date only', async () => {
    const app = await renderSenior('08:00', { element: <SeniorNotifications /> });

    await pressControl('Done');

    expect(listTodayTimes(app)).toEqual([]);
    expect(app.services.notifications.scheduledNotifications).toHaveLength(14);
  });
});

describe('the line on Home', () => {
  test('says when the routine was done', async () => {
    await renderSenior('08:04', { route: 'Home' });

    await pressControl('Done');

    expect(await screen.findByText('Morning pills: done at 8:04 a.m.')).toBeOnTheScreen();
  });

  test.each([
    [false, 1],
    [true, 0],
  ])('with simpleMode %s, Home has %i', async (simpleMode, expectedCount) => {
    await renderSenior('07:00', { route: 'Home', settings: { simpleMode } });
    await advanceTime(1000);

    expect(screen.queryAllByText('Morning pills at 8:00 a.m.')).toHaveLength(expectedCount);
  });

  test('reopens a deferred prompt', async () => {
    await renderSenior('08:00', { route: 'Home' });
    await pressControl('Later');
    await advanceEachMinute(3);

    await pressControl('Morning pills: due at 8:00 a.m.');

    expect(queryPrompt()).toBeOnTheScreen();
  });
});
