import { act, screen } from '@testing-library/react-native';
import { getCurrentRoute, openRoute, returnHome } from '../../support/controls';
import { advanceSeconds, pressAndWait, renderWithStory, setActivity } from '../../support/playback';
import { renderApp } from '../../support/renderApp';
import { renderPrompts } from '../../support/renderScreen';
import { advanceClockByHours } from './replySupport';

const QUESTION = 'Claire sent you a photo. See it now?';

async function renderSeniorDevice(options) {
  jest.setSystemTime(new Date('2027-01-12T15:00:00-05:00'));
  const app = await renderWithStory({ render: renderPrompts, ...options });
  async function sendStory(author = app.owner) {
    const story = await act(async () => app.server.addStory(author, { slideCount: 1 }));
    await advanceSeconds(2);
    return story;
  }
  return { ...app, sendStory };
}

function queryPrompt() {
  return screen.queryByText(/sent you/, { includeHiddenElements: true });
}

test('the stories of a device’s first launch are not announced', async () => {
  await renderSeniorDevice();

  expect(queryPrompt()).toBeNull();
});

test('a spoken yes plays the new story', async () => {
  const { sendStory, finishSpeaking, services, listSpokenTexts } = await renderSeniorDevice();
  const story = await sendStory();
  expect(listSpokenTexts()).toEqual([expect.stringContaining(QUESTION)]);
  await finishSpeaking();

  await act(async () => services.recognition.emitTranscript('yes'));
  await advanceSeconds(1);

  expect(getCurrentRoute()).toMatchObject({
    name: 'StoryPlayer',
    params: { storyId: story.id, autoplay: true },
  });
});

test('a story is announced only once it is downloaded', async () => {
  const { sendStory, device } = await renderSeniorDevice();
  const releaseResponse = device.holdNextResponse('GET /media/:id/display.jpg');
  await sendStory();
  expect(queryPrompt()).toBeNull();

  await act(async () => releaseResponse());
  await advanceSeconds(1);

  expect(screen.getByText(QUESTION)).toBeOnTheScreen();
});

test('several arrivals make one prompt', async () => {
  const { sendStory } = await renderSeniorDevice();
  await sendStory();
  await sendStory();
  expect(screen.getByText('Claire sent you 2 photos. See them now?')).toBeOnTheScreen();

  await pressAndWait('No');

  expect(queryPrompt()).toBeNull();
});

test('after No it asks once more, hours later', async () => {
  const { sendStory } = await renderSeniorDevice();
  await sendStory();
  await pressAndWait('No');
  await advanceClockByHours(3);
  await pressAndWait('No');

  await advanceClockByHours(24);

  expect(queryPrompt()).toBeNull();
});

test('an unanswered prompt closes after two minutes', async () => {
  const { sendStory } = await renderSeniorDevice();
  await sendStory();

  await advanceSeconds(120);

  expect(queryPrompt()).toBeNull();
});

test('a story that was seen is not offered again', async () => {
  const { sendStory } = await renderSeniorDevice();
  await sendStory();
  await pressAndWait('Yes');
  await returnHome();

  await advanceClockByHours(3);

  expect(queryPrompt()).toBeNull();
});

test('an arrival while the app was closed is announced at launch', async () => {
  const { server, device, owner, unmount } = await renderSeniorDevice();
  unmount();
  server.addStory(owner, { slideCount: 1 });

  await renderPrompts({ server, device });

  expect(await screen.findByText(QUESTION)).toBeOnTheScreen();
});

test('it waits for the end of quiet hours', async () => {
  const settings = { quietHours: { start: '14:00', end: '15:01' } };
  const { sendStory } = await renderSeniorDevice({ settings });
  await sendStory();
  expect(queryPrompt()).toBeNull();

  await advanceSeconds(60);

  expect(screen.getByText(QUESTION)).toBeOnTheScreen();
});

test.each([
  ['a call', () => setActivity('call'), () => setActivity(null)],
  ['another screen', () => openRoute('Contacts'), returnHome],
])('it waits for %s', async (_description, startActivity, endActivity) => {
  const { sendStory } = await renderSeniorDevice();
  await startActivity();
  await sendStory();
  expect(queryPrompt()).toBeNull();

  await endActivity();

  expect(await screen.findByText(QUESTION)).toBeOnTheScreen();
});

test('nothing is announced with announcements off', async () => {
  const { sendStory } = await renderSeniorDevice({ settings: { announcesArrivals: false } });

  await sendStory();

  expect(queryPrompt()).toBeNull();
});

test('a story made on the senior’s device is not announced', async () => {
  const { sendStory, senior } = await renderSeniorDevice();

  await sendStory(senior);

  expect(queryPrompt()).toBeNull();
});

test('each downloaded story and note is reported once', async () => {
  const { server, owner, story, sendStory } = await renderSeniorDevice({ render: renderApp });
  const note = await act(async () => server.addNote(owner));
  const newStory = await sendStory();
  await advanceSeconds(2);

  const reports = server.getRequests('PUT /deliveries/:id').map(({ body }) => body);

  expect(reports.flatMap(({ storyIds }) => storyIds)).toEqual([story.id, newStory.id]);
  expect(reports.flatMap(({ noteIds }) => noteIds)).toEqual([note.id]);
});
