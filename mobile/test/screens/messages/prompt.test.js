import { act, screen } from '@testing-library/react-native';
import { advanceSeconds, pressAndWait, setActivity } from '../../support/playback';
import { renderPrompts } from '../../support/renderScreen';
import { renderWithMessages } from './support';

async function renderAfterArrival({ member, ...settings } = {}) {
  const app = await renderWithMessages([], {
    render: renderPrompts,
    member,
    settings: { simpleMode: true, ...settings },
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

test.each([{ simpleMode: false }, { member: 'owner' }])(
  'no prompt opens with %j',
  async (options) => {
    await renderAfterArrival(options);

    expect(queryPrompt()).toBeNull();
  },
);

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
