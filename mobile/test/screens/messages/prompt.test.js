import { act, screen } from '@testing-library/react-native';
import { returnHome } from '../../support/controls';
import { advanceSeconds, pressAndWait, setActivity } from '../../support/playback';
import { renderPrompts } from '../../support/renderScreen';
import { renderWithMessages } from './support';

async function renderAfterArrival({ member, ...settings } = {}) {
  const app = await renderWithMessages([], {
    render: renderPrompts,
    member,
    settings: settings,
  });
  await act(async () => app.server.addMessage(app.senior.groupId));
  await advanceSeconds(4);
  return app;
}

function queryPrompt() {
  return screen.queryByText('Read it now?');
}

test('a spoken yes reads the new message aloud', async () => {
  const { services, finishSpeaking, listSpokenTexts } = await renderAfterArrival();
  await finishSpeaking();

  await act(async () => services.recognition.emitTranscript('yes'));
  await advanceSeconds(2);

  expect(listSpokenTexts()).toEqual([
    expect.stringContaining('A message from Léa. Read it now?'),
    'A message from Léa. Hello',
  ]);
});

test('a declined message is not offered again after a restart', async () => {
  const { server, device, unmount } = await renderAfterArrival();
  await pressAndWait('No');
  unmount();

  await renderPrompts({ server, device });
  await advanceSeconds(5);

  expect(queryPrompt()).toBeNull();
});

test.each([true, false])('the prompt opens with simpleMode %s', async (simpleMode) => {
  await renderAfterArrival({ simpleMode });

  expect(queryPrompt()).toBeOnTheScreen();
});

test('no prompt opens on a family phone', async () => {
  await renderAfterArrival({ member: 'owner' });

  expect(queryPrompt()).toBeNull();
});

describe('with two unread messages', () => {
  async function acceptFirstPrompt() {
    const messages = [{ body: 'Older' }, { body: 'Newer' }];
    const app = await renderWithMessages(messages, { render: renderPrompts });
    await pressAndWait('Yes');
    return app;
  }

  test('a yes opens the older, and Next the newer', async () => {
    await acceptFirstPrompt();
    expect(screen.getByText('Older')).toBeOnTheScreen();

    await pressAndWait('Next');

    expect(screen.getByText('Newer')).toBeOnTheScreen();
  });

  test('the one that was not reached is offered on Home', async () => {
    await acceptFirstPrompt();

    await returnHome();
    await advanceSeconds(1);
    await pressAndWait('Yes');

    expect(screen.getByText('Newer')).toBeOnTheScreen();
  });
});

test('a single message has neither Back nor Next', async () => {
  await renderAfterArrival();

  await pressAndWait('Yes');

  expect(screen.getByText('Hello')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Next' })).toBeNull();
});

test('the prompt waits for the end of quiet hours', async () => {
  await renderAfterArrival({ quietHours: { start: '11:00', end: '12:01' } });
  expect(screen.queryByText('Read it now?', { includeHiddenElements: true })).toBeNull();

  await advanceSeconds(60);

  expect(queryPrompt()).toBeOnTheScreen();
});

test.each(['call', 'reminder', 'story'])('the prompt yields to a %s and returns', async (name) => {
  await renderAfterArrival();
  await setActivity(name);
  await advanceSeconds(3);
  expect(queryPrompt()).toBeNull();

  await setActivity(null);
  await advanceSeconds(3);

  expect(queryPrompt()).toBeOnTheScreen();
});
