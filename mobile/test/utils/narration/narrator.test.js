import { createNarrator } from '../../../src/utils/narration/narrator';
import { computeResumePosition } from '../../../src/utils/narration/resumePosition';
import { createAudioPlayerStandIn, createSpeechStandIn } from '../../standIns';

function createTestNarrator() {
  const speech = createSpeechStandIn({ finishesImmediately: false });
  const audioPlayer = createAudioPlayerStandIn({ finishesImmediately: false });
  return { speech, audioPlayer, ...createNarrator({ speech, audioPlayer }) };
}

const RECORDING = { uri: 'file:///voice.m4a', durationMs: 5000, offsetMs: 0 };

test('speech stops a playing recording', () => {
  const { audioPlayer, startAudio, startSpeech } = createTestNarrator();
  startAudio(RECORDING, jest.fn());
  startSpeech({ text: 'Tea at three', language: 'en' }, jest.fn());
  expect(audioPlayer.isPlaying()).toBe(false);
});

test('cancelling a replaced narration does not stop the later one', () => {
  const { speech, startSpeech } = createTestNarrator();
  const cancelCaption = startSpeech({ text: 'A caption', language: 'en' }, jest.fn());
  startSpeech({ text: 'Tea at three', language: 'en' }, jest.fn());
  cancelCaption();
  expect(speech.isSpeaking()).toBe(true);
});

test('a stalled recording ends once, by timeout', async () => {
  const onEnd = jest.fn();
  createTestNarrator().startAudio(RECORDING, onEnd);
  await jest.advanceTimersByTimeAsync(15_000);
  expect(onEnd.mock.calls).toEqual([['stopped']]);
});

test.each([
  [500, 'We left early. The lake was calm.'],
  [2000, 'The lake was calm.'],
  [60_000, 'The lake was calm.'],
])('speech that is paused after %i ms resumes with "%s"', (elapsedMs, expectedText) => {
  const position = { offsetMs: 0, unspokenText: 'We left early. The lake was calm.' };
  expect(computeResumePosition(position, elapsedMs).unspokenText).toBe(expectedText);
});
