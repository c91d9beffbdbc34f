import { act, screen } from '@testing-library/react-native';
import { useStories } from '../../../src/hooks/stories/useStories';
import AnswerPage from '../../../src/screens/replies/AnswerPage';
import { createPermissionsStandIn } from '../../standIns';
import { advanceSeconds, pressAndWait, renderWithStory, setActivity } from '../../support/playback';
import { renderScreen } from '../../support/renderScreen';
import { emitSound, listReplies } from './replySupport';

function Page({ onFinish }) {
  const [story] = useStories().stories;
  return story ? <AnswerPage story={story} onFinish={onFinish} /> : null;
}

async function renderAnswerPage(options) {
  const onFinish = jest.fn();
  const element = <Page onFinish={onFinish} />;
  const app = await renderWithStory({ render: renderScreen, element, ...options });
  return { ...app, onFinish };
}

async function startRecording(options) {
  const app = await renderAnswerPage(options);
  await pressAndWait('Say something');
  return app;
}

test('the page asks aloud, and finishes after 15 s without a touch', async () => {
  const { onFinish, listSpokenTexts } = await renderAnswerPage();
  expect(listSpokenTexts()).toEqual(['Answer Claire?']);
  await advanceSeconds(12);
  expect(onFinish).not.toHaveBeenCalled();

  await advanceSeconds(3);

  expect(onFinish).toHaveBeenCalledTimes(1);
});

test('a reaction’s confirmation names its recipient', async () => {
  const { server } = await renderAnswerPage();

  await pressAndWait('I love it');

  expect(screen.getByText('Your heart has gone to Claire.')).toBeOnTheScreen();
  expect(server.getRequests('PUT /story-reactions/:id')).toHaveLength(1);
});

test('a reaction to the senior’s own story is sent to the family', async () => {
  await renderAnswerPage({
    prepareServer: ({ server, story, senior }) =>
      server.collections.stories.storeRow(senior.groupId, { id: story.id, authorId: senior.id }),
  });

  await pressAndWait('I love it');

  expect(screen.getByText('Your heart has gone to your family.')).toBeOnTheScreen();
});

describe('a call request', () => {
  test('is confirmed aloud once the server has it', async () => {
    const { server, story, listSpokenTexts } = await renderAnswerPage();

    await pressAndWait('Please call me');

    expect(listReplies(server)).toMatchObject([{ kind: 'call_request', storyId: story.id }]);
    expect(listSpokenTexts().at(-1)).toBe('We’ve asked Claire to call you.');
  });

  test('made offline shows as queued until it is sent', async () => {
    const { device } = await renderAnswerPage();
    await act(async () => device.setOnline(false));
    await pressAndWait('Please call me');
    expect(screen.getByText('Your request hasn’t gone yet.')).toBeOnTheScreen();

    await act(async () => device.setOnline(true));
    await advanceSeconds(3);

    expect(screen.getByText('We’ve asked Claire to call you.')).toBeOnTheScreen();
  });

  test('without a response is not confirmed', async () => {
    const { device } = await renderAnswerPage();
    device.holdNextResponse('PUT /replies/:id');

    await pressAndWait('Please call me');
    await advanceSeconds(5);

    expect(screen.getByText('Your request hasn’t gone yet.')).toBeOnTheScreen();
  });

  test('that the server refuses says so', async () => {
    const { server } = await renderAnswerPage();
    server.failNext('PUT /replies/:id', { status: 404, code: 'not_found' });

    await pressAndWait('Please call me');

    expect(screen.getByText('Your request didn’t go.')).toBeOnTheScreen();
  });
});

describe('a voice reply', () => {
  test('is uploaded and sent after Send', async () => {
    const { server, services } = await startRecording();
    await emitSound(services);
    expect(screen.getByText('Recording 0:03')).toBeOnTheScreen();

    await pressAndWait('Send');

    const [{ body: upload }] = server.getRequests('POST /recordings');
    expect(listReplies(server)).toMatchObject([{ kind: 'voice', recordingId: upload.id }]);
    expect(screen.getByText('Your message has gone to Claire.')).toBeOnTheScreen();
  });

  test('outlasts the page’s timeout', async () => {
    const { onFinish, services } = await startRecording();

    await advanceSeconds(20);

    expect(onFinish).not.toHaveBeenCalled();
    expect(services.audioRecorder.isRecording()).toBe(true);
  });

  test('is discarded by Cancel', async () => {
    const { server, services } = await startRecording();
    await emitSound(services);

    await pressAndWait('Cancel');

    expect(services.audioRecorder.isRecording()).toBe(false);
    expect(server.getRequests('POST /recordings')).toEqual([]);
  });

  test('stops at two minutes and waits for Send', async () => {
    const { server, services } = await startRecording();
    await emitSound(services, { durationMs: 120_000 });
    await advanceSeconds(1);
    expect(services.audioRecorder.isRecording()).toBe(false);
    expect(server.getRequests('POST /recordings')).toEqual([]);

    await pressAndWait('Send');

    expect(listReplies(server)).toHaveLength(1);
  });

  test('stops for a call, and can be sent afterwards', async () => {
    const { server, services } = await startRecording();
    await emitSound(services);
    await setActivity('call');
    expect(services.audioRecorder.isRecording()).toBe(false);
    await setActivity(null);

    await pressAndWait('Send');

    expect(listReplies(server)).toHaveLength(1);
  });

  test('without sound is not sent', async () => {
    const { server, services } = await startRecording();
    await emitSound(services, { level: 0.1 });

    await pressAndWait('Send');

    expect(screen.getByText('I didn’t hear anything.')).toBeOnTheScreen();
    expect(server.getRequests('POST /recordings')).toEqual([]);
  });

  test('that is tried again waits for another Send', async () => {
    const { server, services } = await startRecording();
    await pressAndWait('Send');
    await pressAndWait('Try again');

    await emitSound(services, { durationMs: 120_000 });
    await advanceSeconds(1);

    expect(screen.getByText('Send it to Claire?')).toBeOnTheScreen();
    expect(listReplies(server)).toEqual([]);
  });

  test('whose upload is refused shows as failed', async () => {
    const { server, services } = await startRecording();
    server.failNext('POST /recordings', { status: 413, code: 'storage_quota_exceeded' });
    await emitSound(services);

    await pressAndWait('Send');

    expect(screen.getByText('Your message didn’t go.')).toBeOnTheScreen();
  });

  test.each(['denied', 'undetermined'])(
    'is not offered when the microphone is %s',
    async (status) => {
      const permissions = createPermissionsStandIn({ statuses: { microphone: status } });

      await renderAnswerPage({ services: { permissions } });

      expect(screen.getByRole('button', { name: 'I love it' })).toBeOnTheScreen();
      expect(screen.queryByRole('button', { name: 'Say something' })).toBeNull();
    },
  );
});

test('without a plan, an avatar under Call asks that relative to call', async () => {
  const { server, owner } = await renderScreen({ member: 'senior', route: 'Contacts' });

  await pressAndWait(/Ask Claire to call you/);

  expect(listReplies(server)).toMatchObject([{ kind: 'call_request', recipientId: owner.id }]);
  expect(screen.getByText('We’ve asked Claire to call you.')).toBeOnTheScreen();
});
