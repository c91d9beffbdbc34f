import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, StyleSheet } from 'react-native';
import { createScreenReaderStandIn } from '../../standIns';
import {
  advanceSeconds,
  pressAndWait,
  renderPlayer,
  setActivity,
  setAppState,
} from '../../support/playback';

const RECORDED_STORY = { slides: [{ caption: 'First', hasRecording: true }] };

function renderWithScreenReader(story) {
  const screenReader = createScreenReaderStandIn({ isEnabled: true });
  return renderPlayer({ story, services: { screenReader } });
}

test('a caption is spoken in the language of the user', async () => {
  const { services } = await renderPlayer({ settings: { language: 'fr' } });
  expect(services.speech.utterances).toEqual([{ text: 'First', language: 'fr' }]);
});

test('album narration continues across slides', async () => {
  const app = await renderPlayer({ story: { mode: 'album', narration: 'Our summer.' } });
  await pressAndWait('Next');
  expect(app.listSpokenTexts()).toEqual(['Our summer.']);
  expect(app.services.speech.isSpeaking()).toBe(true);
});

test('a downloaded recording replaces speech', async () => {
  const { services, listSpokenTexts } = await renderPlayer({ story: RECORDED_STORY });
  expect(services.audioPlayer.playedUris).toEqual([expect.stringMatching(/^file:/)]);
  expect(listSpokenTexts()).toEqual([]);
});

test('a slide with a recording still shows its caption', async () => {
  await renderPlayer({ story: RECORDED_STORY });
  expect(screen.getByText('First')).toBeOnTheScreen();
});

test('speech replaces a recording whose file and URL both fail', async () => {
  const audioPlayer = { playAudio: async () => 'failed', stopAudio: jest.fn() };
  const app = await renderPlayer({ story: RECORDED_STORY, services: { audioPlayer } });
  await advanceSeconds(2);
  expect(app.listSpokenTexts()).toContain('First');
  expect(app.services.speech.isSpeaking()).toBe(true);
});

test('Play repeats a finished caption', async () => {
  const { finishSpeaking, listSpokenTexts } = await renderPlayer();
  await finishSpeaking();
  await pressAndWait('Play');
  expect(listSpokenTexts()).toEqual(['First', 'First']);
});

test('leaving the player stops the narration', async () => {
  const { services } = await renderPlayer();
  await pressAndWait('Home');
  expect(services.speech.isSpeaking()).toBe(false);
});

test('the narration stops in the background', async () => {
  const { services } = await renderPlayer();
  await setAppState('background');
  expect(services.speech.isSpeaking()).toBe(false);
});

test.each(['call', 'reminder'])('the narration pauses for a %s, then resumes', async (activity) => {
  const { services } = await renderPlayer();
  await setActivity(activity);
  expect(services.speech.isSpeaking()).toBe(false);
  await setActivity(null);
  expect(services.speech.isSpeaking()).toBe(true);
});

test('a paused recording resumes shortly before the pause', async () => {
  const { services } = await renderPlayer({ story: RECORDED_STORY });
  const playAudio = jest.spyOn(services.audioPlayer, 'playAudio');
  await advanceSeconds(20);
  await pressAndWait('Pause');
  await pressAndWait('Play');
  expect(playAudio).toHaveBeenCalledWith(expect.any(String), { offsetMs: 17_000 });
});

test('with a screen reader, a caption is queued there and the speech engine is silent', async () => {
  const { services } = await renderWithScreenReader();
  expect(services.screenReader.announcedTexts.at(-1)).toBe('First');
  expect(services.speech.utterances).toEqual([]);
});

test('with a screen reader, a recording waits for the focus announcement', async () => {
  const { services } = await renderWithScreenReader(RECORDED_STORY);
  expect(services.audioPlayer.playedUris).toEqual([]);
  await advanceSeconds(2);
  expect(services.audioPlayer.isPlaying()).toBe(true);
});

test('a long caption turns its page at the pace of the recording', async () => {
  await renderPlayer({ story: RECORDED_STORY });
  const caption = screen.getByText('First');
  const pageHeight = 4 * StyleSheet.flatten(caption.props.style).lineHeight;
  fireEvent(caption, 'layout', { nativeEvent: { layout: { width: 358, height: 6 * pageHeight } } });
  const { scrollTo } = ScrollView.prototype;
  await advanceSeconds(9);
  expect(scrollTo).not.toHaveBeenCalled();
  await advanceSeconds(1);
  expect(scrollTo).toHaveBeenCalledWith({ y: pageHeight, animated: true });
});
