import { act, screen } from '@testing-library/react-native';
import {
  advanceSeconds,
  emitVideoEvent,
  getVideoPlayer,
  pressAndWait,
  renderPlayer,
} from '../../support/playback';

const VIDEO = { kind: 'video', durationMs: 20_000 };

/** Fails the local file and then the URL, on a device that cannot renew the URL. */
async function failVideoSources(device) {
  act(() => device.setOnline(false));
  await emitVideoEvent('statusChange', { status: 'error' });
  await emitVideoEvent('statusChange', { status: 'error' });
  await advanceSeconds(3);
}

test('a video plays from its downloaded file', async () => {
  await renderPlayer({ story: { slides: [VIDEO] } });
  expect(getVideoPlayer()).toMatchObject({
    playing: true,
    source: expect.stringMatching(/^file:/),
  });
});

test('a video starts after its caption has been spoken', async () => {
  const { finishSpeaking } = await renderPlayer({
    story: { slides: [{ ...VIDEO, caption: 'Look' }] },
  });
  expect(getVideoPlayer().playing).toBe(false);
  await finishSpeaking();
  expect(getVideoPlayer().playing).toBe(true);
});

test('album narration is silent during a video', async () => {
  const story = { mode: 'album', narration: 'Our summer.', slides: [{}, VIDEO] };
  const { services } = await renderPlayer({ story });
  await pressAndWait('Next');
  expect(services.speech.isSpeaking()).toBe(false);
  await emitVideoEvent('playToEnd');
  expect(services.speech.isSpeaking()).toBe(true);
});

test('Pause stops a video', async () => {
  await renderPlayer({ story: { slides: [VIDEO] } });
  await pressAndWait('Pause');
  expect(getVideoPlayer().playing).toBe(false);
});

test('autoplay waits for the end of a video', async () => {
  await renderPlayer({ story: { slides: [VIDEO, {}] }, params: { autoplay: true } });
  await advanceSeconds(20);
  await emitVideoEvent('playToEnd');
  await advanceSeconds(1);
  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
});

test('a playback error moves to the next slide', async () => {
  const { device } = await renderPlayer({ story: { slides: [VIDEO, {}] } });
  await failVideoSources(device);
  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
});

test('a playback error after Back moves to the previous slide', async () => {
  const { device } = await renderPlayer({ story: { slides: [{}, VIDEO, {}] } });
  for (const buttonName of ['Next', 'Next', 'Back']) await pressAndWait(buttonName);
  await failVideoSources(device);
  expect(screen.getByText('1 of 3')).toBeOnTheScreen();
});

test('a stalled video moves to the next slide', async () => {
  await renderPlayer({ story: { slides: [VIDEO, {}] } });
  await advanceSeconds(50);
  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
});

test('a story whose only video is converting says that it is not ready', async () => {
  await renderPlayer({ story: { slides: [{ ...VIDEO, uploadState: 'uploading' }] } });
  expect(screen.getByText('This story isn’t ready yet')).toBeOnTheScreen();
});
