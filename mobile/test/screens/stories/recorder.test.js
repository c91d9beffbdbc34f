import { act, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { useActivity } from '../../../src/context/ActivityContext';
import { useSocketEvent } from '../../../src/hooks/sync/useSocket';
import { pressControl } from '../../support/controls';
import { setAppState } from '../../support/playback';
import { renderStory, waitForStoredStory } from './editorSteps';

function CallActivity() {
  const [isRinging, setIsRinging] = useState(false);
  useSocketEvent('test:ring', () => setIsRinging(true));
  useActivity('call', isRinging);
  return null;
}

async function openRecorder() {
  const context = await renderStory(
    'StoryEditor',
    { slideCount: 1 },
    { element: <CallActivity /> },
  );
  await pressControl('Record, Photo 1');
  return context;
}

function emitProgress({ audioRecorder }, durationMs) {
  return act(async () => audioRecorder.emitProgress({ durationMs }));
}

async function startRecording() {
  const context = await openRecorder();
  await pressControl('Start recording');
  await emitProgress(context.services, 6000);
  return context;
}

test('a slide’s recording is uploaded with its story', async () => {
  const { server } = await startRecording();

  await pressControl('Stop');
  await pressControl('Done');
  await pressControl('Save story');

  const story = await waitForStoredStory(server, { slides: [{ recordingId: expect.any(String) }] });
  expect(server.readMediaItem(story.slides[0].recordingId).kind).toBe('audio');
});

test('Listen plays the stored recording', async () => {
  const { services } = await startRecording();
  await pressControl('Stop');

  await pressControl('Listen');

  expect(services.audioPlayer.playedUris).toEqual([expect.stringContaining('.original.m4a')]);
});

test('Redo replaces the recording', async () => {
  const { services } = await startRecording();
  await pressControl('Stop');

  await pressControl('Redo');
  await emitProgress(services, 9000);
  await pressControl('Stop');
  await pressControl('Done');

  expect(screen.getByText('Your voice 0:09')).toBeOnTheScreen();
});

test('a recording that is too short to hold speech is not kept', async () => {
  const { services } = await openRecorder();
  await pressControl('Start recording');
  await emitProgress(services, 900);

  await pressControl('Stop');

  expect(screen.getByText(/too short/)).toBeOnTheScreen();
  expect(screen.getByText('Start recording')).toBeOnTheScreen();
});

test('a Redo that is too short keeps the previous recording', async () => {
  const { services } = await startRecording();
  await pressControl('Stop');

  await pressControl('Redo');
  await emitProgress(services, 60);
  await pressControl('Stop');
  await pressControl('Done');

  expect(screen.getByText('Your voice 0:06')).toBeOnTheScreen();
});

test('a recording is removed after a confirmation', async () => {
  await startRecording();
  await pressControl('Stop');

  await pressControl('Remove');
  await pressControl('Remove');

  expect(screen.getByText('Start recording')).toBeOnTheScreen();
});

test.each([
  ['a call', 6000, ({ server, owner }) => act(async () => server.emitToUser(owner, 'test:ring'))],
  ['leaving the app', 6000, () => setAppState('background')],
  ['closing the sheet', 6000, () => pressControl('Close')],
  ['the five-minute limit', 300_000, ({ services }) => emitProgress(services, 300_000)],
])('%s stops the microphone and stores %i ms', async (_description, durationMs, interrupt) => {
  const context = await startRecording();
  const { audioRecorder, files } = context.services;

  await interrupt(context);

  expect(audioRecorder.isRecording()).toBe(false);
  await waitFor(async () =>
    expect(await files.readText('account/drafts.json')).toMatch(
      new RegExp(`durationMs\\W+${durationMs}`),
    ),
  );
});

describe('a denied microphone', () => {
  let services;

  beforeEach(async () => {
    ({ services } = await openRecorder());
    services.permissions.setStatus('microphone', 'denied');
    await pressControl('Start recording');
  });

  test('is explained', () => {
    expect(screen.getByText(/allow the microphone/)).toBeOnTheScreen();
  });

  test('records nothing', () => {
    expect(services.audioRecorder.isRecording()).toBe(false);
  });
});

test('a microphone that fails to start shows an error', async () => {
  const { services } = await openRecorder();
  services.audioRecorder.startRecording = () => Promise.reject(new Error('The input is in use'));

  await pressControl('Start recording');

  expect(await screen.findByText(/^The recording didn’t work/)).toBeOnTheScreen();
});
