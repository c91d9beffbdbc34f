import { screen } from '@testing-library/react-native';
import * as storyAuthorModule from '../../../src/hooks/stories/useStoryAuthor';
import * as reminderRules from '../../../src/utils/calendar/reminders';
import { getCurrentRoute } from '../../support/controls';
import { buildEventRow } from '../../support/events';
import { advanceSeconds, pressAndWait } from '../../support/playback';
import { renderApp } from '../../support/renderApp';
import { renderPrompts } from '../../support/renderScreen';
import { runAndFlush } from '../calls/callScenarios';
import { MESSAGING_GROUP } from '../messages/support';
import { renderBeforeSchedule, waitUntilDue } from './support';

const PROMPT_TEXTS = {
  call: 'Answer',
  reminder: 'Okay',
  storyTime: 'Watch a story now?',
  message: 'Read it now?',
  nightClock: 'Touch the screen to wake it',
};
const QUIET_UNTIL_DUE_TIME = { quietHours: { start: '09:00', end: '10:00' } };
const QUIET_AT_DUE_TIME = { quietHours: { start: '09:00', end: '11:00' } };

afterEach(() => jest.restoreAllMocks());

/** Renders the senior's device in simple mode, 3 seconds before a schedule is due. */
async function renderSimpleMode(settings, render = renderPrompts) {
  const app = await renderBeforeSchedule({
    render,
    family: { group: { ...MESSAGING_GROUP, timeZone: 'America/Toronto' } },
    settings: { simpleMode: true, ...settings },
  });
  const { server, owner, senior } = app;
  const storeEvent = (event) => server.collections.events.storeRow(owner.groupId, event);
  return {
    ...app,
    addMessage: (fields) => runAndFlush(() => server.addMessage(owner.groupId, fields)),
    addReminder: (time) =>
      runAndFlush(() =>
        storeEvent(buildEventRow({ start: `2027-01-12T${time}:00`, reminderMin: 0 })),
      ),
    ringCall: () => runAndFlush(() => server.ringCall(owner, senior)),
  };
}

function listMountedPrompts() {
  return Object.keys(PROMPT_TEXTS).filter((name) =>
    screen.queryByText(PROMPT_TEXTS[name], { includeHiddenElements: true }),
  );
}

function injectError(targetModule, functionName) {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  return jest.spyOn(targetModule, functionName).mockImplementation(() => {
    throw new Error(`Injected error in ${functionName}`);
  });
}

test('a reminder, a story time and a message of one minute open in that order', async () => {
  const { addMessage, addReminder, listSpokenTexts } = await renderSimpleMode(QUIET_UNTIL_DUE_TIME);
  await addMessage();
  await addReminder('10:00');

  await waitUntilDue();
  await pressAndWait('Okay');
  await pressAndWait('No');
  await advanceSeconds(3);

  expect(listSpokenTexts()).toEqual([
    expect.stringMatching(/^Reminder/),
    expect.stringContaining(PROMPT_TEXTS.storyTime),
    expect.stringContaining(PROMPT_TEXTS.message),
  ]);
});

test('a story time precedes a message of the same minute', async () => {
  const { addMessage } = await renderSimpleMode(QUIET_UNTIL_DUE_TIME);
  await addMessage();

  await waitUntilDue();

  expect(listMountedPrompts()).toEqual(['storyTime']);
});

test('a story time during a message prompt is skipped', async () => {
  const { addMessage } = await renderSimpleMode();
  await addMessage();
  await waitUntilDue();

  await pressAndWait('No');

  expect(listMountedPrompts()).toEqual([]);
});

test('a story time waits no more than five minutes for a reminder', async () => {
  const { addReminder } = await renderSimpleMode();
  await addReminder('10:00');
  await waitUntilDue();
  await advanceSeconds(300);

  await pressAndWait('Okay');

  expect(listMountedPrompts()).toEqual([]);
});

test('an open story prompt returns after a long reminder', async () => {
  const { addReminder } = await renderSimpleMode();
  await waitUntilDue();
  await addReminder('10:00');
  await advanceSeconds(400);

  await pressAndWait('Okay');

  expect(listMountedPrompts()).toEqual(['storyTime']);
});

test('a waiting message is silent when the story prompt opens its story', async () => {
  const { addMessage, listSpokenTexts } = await renderSimpleMode();
  await waitUntilDue();
  await addMessage();
  await advanceSeconds(1);

  await pressAndWait('Yes');

  expect(getCurrentRoute().name).toBe('StoryPlayer');
  expect(listSpokenTexts()).toEqual([expect.stringContaining(PROMPT_TEXTS.storyTime), 'First']);
});

test('a newer message does not replace the open one', async () => {
  const { addMessage, listSpokenTexts } = await renderSimpleMode();
  await addMessage({ body: 'Older' });
  await advanceSeconds(3);
  await addMessage({ body: 'Newer' });
  await advanceSeconds(3);

  await pressAndWait('Yes');

  expect(listSpokenTexts()).toEqual([
    expect.stringContaining(PROMPT_TEXTS.message),
    expect.stringContaining('Older'),
  ]);
});

test('a call replaces a reminder', async () => {
  const { addReminder, ringCall } = await renderSimpleMode();
  await addReminder('10:00');
  await waitUntilDue();

  await ringCall();

  expect(listMountedPrompts()).toEqual(['call']);
});

test('a reminder replaces the night clock', async () => {
  const { addReminder } = await renderSimpleMode(QUIET_AT_DUE_TIME);
  await addReminder('10:00');

  await waitUntilDue();

  expect(listMountedPrompts()).toEqual(['reminder']);
});

test('the night clock returns once the device is idle after a reminder', async () => {
  const { addReminder } = await renderSimpleMode(QUIET_AT_DUE_TIME);
  await addReminder('10:00');
  await waitUntilDue();

  await pressAndWait('Okay');
  await advanceSeconds(90);

  expect(listMountedPrompts()).toEqual(['nightClock']);
});

test('touches are ignored when one prompt replaces another', async () => {
  const { addReminder } = await renderSimpleMode({}, renderApp);
  await addReminder('10:01');
  await waitUntilDue();
  await advanceSeconds(59);
  expect(screen.queryByTestId('input-lock')).toBeNull();

  await advanceSeconds(1);

  expect(screen.getByTestId('input-lock')).toBeOnTheScreen();
});

test('a failing candidate hook does not stop another prompt', async () => {
  await renderSimpleMode();
  injectError(reminderRules, 'listDueReminders');

  await waitUntilDue();

  expect(listMountedPrompts()).toEqual(['storyTime']);
});

test('a failing candidate hook does not end a call', async () => {
  const { ringCall } = await renderSimpleMode();
  const call = await ringCall();
  await pressAndWait('Answer');
  injectError(reminderRules, 'listDueReminders');

  await waitUntilDue();

  expect(call.state).toBe('active');
  expect(screen.getByRole('button', { name: 'End call' })).toBeOnTheScreen();
});

test('a failing prompt leaves Home on screen', async () => {
  await renderSimpleMode({}, renderApp);
  injectError(storyAuthorModule, 'useStoryAuthor');

  await waitUntilDue();

  expect(screen.getByRole('timer')).toBeOnTheScreen();
});

test('a failing prompt opens once it renders', async () => {
  await renderSimpleMode();
  const fault = injectError(storyAuthorModule, 'useStoryAuthor');
  await waitUntilDue();

  fault.mockRestore();
  await advanceSeconds(10);

  expect(listMountedPrompts()).toEqual(['storyTime']);
});
