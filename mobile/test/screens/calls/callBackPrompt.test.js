import { screen } from '@testing-library/react-native';
import { PROMPT_TIMEOUT_MS } from '../../../src/utils/prompts/promptTimeout';
import { createSpeechStandIn } from '../../standIns';
import { pressControl } from '../../support/controls';
import { advanceTime, HOUR_MS } from '../../support/dataRuntime';
import { renderPrompts } from '../../support/renderScreen';
import { FAMILY_WITH_PLAN, runAndFlush } from './callScenarios';

const QUESTION = 'Call back now?';

beforeEach(() => {
  jest.setSystemTime(new Date('2027-01-12T14:00:00-05:00'));
});

async function renderMissedCall({ settings, callFields } = {}) {
  const app = await renderPrompts({
    family: FAMILY_WITH_PLAN,
    services: { speech: createSpeechStandIn({ finishesImmediately: true }) },
    settings: { simpleMode: true, ...settings },
  });
  const { server, owner, senior } = app;

  async function missCall(caller = owner) {
    const call = await runAndFlush(() => server.ringCall(caller, senior, callFields));
    await runAndFlush(() => server.endCall(call, 'no_answer', 'missed'));
    await advanceTime(1000);
  }

  await missCall();
  return { ...app, missCall };
}

test('a missed call is spoken in simple mode, with an offer to call back', async () => {
  const { services } = await renderMissedCall();

  expect(services.speech.utterances.at(-1).text).toMatch(
    /^Claire, your daughter, called you at 2:00\sp\.m\. Call back now\?/,
  );
});

test('the voice hint follows the question', async () => {
  await renderMissedCall();

  const texts = screen.getAllByText(/^(Call back|Say )/).map(({ props }) => props.children);

  expect(texts).toEqual([QUESTION, 'Say “yes” or “no”']);
});

test('a spoken yes calls back in the same kind', async () => {
  const { server, services, owner } = await renderMissedCall({ callFields: { kind: 'voice' } });

  await runAndFlush(() => services.recognition.emitTranscript('yes'));

  expect(server.calls[0]).toMatchObject({ calleeId: owner.id, kind: 'voice', state: 'ringing' });
});

test.each([
  ['No', () => pressControl('No')],
  ['no answer', () => advanceTime(PROMPT_TIMEOUT_MS)],
])('after %s, the offer does not return, not even after a restart', async (_name, closePrompt) => {
  const { server, device, unmount } = await renderMissedCall();
  await screen.findByText(QUESTION);
  await closePrompt();
  await advanceTime(1000);
  unmount();

  await renderPrompts({ server, device });
  await advanceTime(1000);

  expect(screen.queryByText(QUESTION)).toBeNull();
});

test('two missed calls from one relative make one offer', async () => {
  const { missCall } = await renderMissedCall();
  await missCall();

  await pressControl('No');

  expect(screen.queryByText(QUESTION)).toBeNull();
});

test('each relative who called gets an offer', async () => {
  const { server, group, missCall } = await renderMissedCall();
  const marc = server.addUser({ displayName: 'Marc', groupId: group.id });
  await runAndFlush(() => server.notifyChange(group.id, 'group'));
  await missCall(marc);

  await pressControl('No');

  expect(screen.getByRole('heading', { name: 'Marc' })).toBeOnTheScreen();
});

test('a later missed call makes a new offer', async () => {
  const { missCall } = await renderMissedCall();
  await pressControl('No');

  await missCall();

  expect(screen.getByText(QUESTION)).toBeOnTheScreen();
});

test('the offer waits for the end of quiet hours', async () => {
  await renderMissedCall({ settings: { quietHours: { start: '13:00', end: '14:01' } } });
  expect(screen.queryByText(QUESTION)).toBeNull();

  await advanceTime(60_000);

  expect(screen.getByText(QUESTION)).toBeOnTheScreen();
});

test('the offer waits while the device is offline', async () => {
  const { device } = await renderMissedCall();

  await runAndFlush(() => device.setOnline(false));
  expect(screen.queryByText(QUESTION)).toBeNull();

  await runAndFlush(() => device.setOnline(true));
  expect(await screen.findByText(QUESTION)).toBeOnTheScreen();
});

test('there is no offer outside simple mode, where Home marks the call', async () => {
  await renderMissedCall({ settings: { simpleMode: false } });

  expect(screen.queryByText(QUESTION)).toBeNull();
});

test('there is no offer for a call of last week', async () => {
  const startedAt = new Date(Date.now() - 7 * 24 * HOUR_MS).toISOString();
  await renderMissedCall({ callFields: { startedAt } });

  expect(screen.queryByText(QUESTION)).toBeNull();
});
