import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { createSpeechStandIn } from '../../standIns';
import { advanceSeconds } from '../../support/playback';
import { renderPrompts } from '../../support/renderScreen';
import { FAMILY_WITH_PLAN, runAndFlush } from './callScenarios';

/** Renders a call that is one second from being answered automatically. */
async function renderCountdown() {
  const callerId = randomUUID();
  const { server, owner, senior, services } = await renderPrompts({
    family: { ...FAMILY_WITH_PLAN, owner: { ...FAMILY_WITH_PLAN.owner, id: callerId } },
    services: { speech: createSpeechStandIn({ finishesImmediately: true }) },
    settings: { autoAnswerUserIds: [callerId] },
  });
  const call = await runAndFlush(() => server.ringCall(owner, senior));
  await advanceSeconds(12);
  expect(screen.getByText(/Answering in 1\ssecond/)).toBeOnTheScreen();
  const emitTranscript = (...args) =>
    runAndFlush(() => services.recognition.emitTranscript(...args));
  return { call, services, emitTranscript };
}

test.each(['no', 'not now', 'non'])('"%s" declines during the countdown', async (transcript) => {
  const { call, emitTranscript } = await renderCountdown();

  await emitTranscript(transcript);

  expect(call.state).toBe('declined');
});

test('an interim "no" in the last second declines', async () => {
  const { call, emitTranscript } = await renderCountdown();

  await emitTranscript('no', { isFinal: false });
  await advanceSeconds(3);

  expect(call.state).toBe('declined');
});

test('a "no" inside other words stops the countdown, and the call keeps ringing', async () => {
  const { call, services, emitTranscript } = await renderCountdown();

  await emitTranscript('oh no, where are my glasses');
  await advanceSeconds(25);

  expect(call.state).toBe('ringing');
  expect(screen.queryByText(/Answering in/)).toBeNull();
  expect(services.speech.utterances.at(-1).text).not.toMatch(/Answering in/);
});

test('an unrelated transcript leaves the countdown running', async () => {
  const { call, emitTranscript } = await renderCountdown();

  await emitTranscript('and now the weather');
  await advanceSeconds(1);

  expect(call.state).toBe('active');
});
