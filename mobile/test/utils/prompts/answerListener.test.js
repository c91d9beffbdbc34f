import { listenForAnswer } from '../../../src/utils/prompts/answerListener';
import { createRecognitionStandIn } from '../../standIns';

function startListener(vocabulary) {
  const recognition = createRecognitionStandIn();
  const callbacks = { onAnswer: jest.fn(), onRefusal: jest.fn() };
  listenForAnswer(recognition, { language: 'en', vocabulary, onStart() {}, ...callbacks });
  const emitInterim = (transcript) => recognition.emitTranscript(transcript, { isFinal: false });
  return { ...callbacks, recognition, emitInterim };
}

test.each([
  ['yesNo', 'okay but not now', []],
  ['yesNo', 'of course not', ['decline']],
  ['yesNo', 'no problem', ['accept']],
  ['yesNo', 'absolument pas', ['decline']],
  ['acknowledge', 'okay what time', []],
  ['call', 'réponds pas', ['decline']],
  ['doneLater', 'done in a minute', []],
])('in %s, "%s" spoken slowly gives %j', (vocabulary, phrase, expectedAnswers) => {
  const { onAnswer, emitInterim } = startListener(vocabulary);
  const words = phrase.split(' ');

  for (const wordIndex of words.keys()) {
    emitInterim(words.slice(0, wordIndex + 1).join(' '));
    jest.advanceTimersByTime(1500);
  }
  jest.advanceTimersByTime(5000);

  expect(onAnswer.mock.calls.flat()).toEqual(expectedAnswers);
});

test('a sentence that stops after "okay but" is no answer', () => {
  const { onAnswer, emitInterim } = startListener('yesNo');

  emitInterim('okay');
  emitInterim('okay but');
  jest.advanceTimersByTime(10_000);

  expect(onAnswer).not.toHaveBeenCalled();
});

test('an interim "done" counts only after three seconds', () => {
  const { onAnswer, emitInterim } = startListener('doneLater');

  emitInterim('done');
  jest.advanceTimersByTime(2900);
  expect(onAnswer).not.toHaveBeenCalled();

  jest.advanceTimersByTime(100);
  expect(onAnswer).toHaveBeenCalledWith('accept');
});

test('an empty final result does not cancel the interim answer', () => {
  const { onAnswer, recognition, emitInterim } = startListener('yesNo');

  emitInterim('yes');
  recognition.emitTranscript('');
  jest.advanceTimersByTime(2000);

  expect(onAnswer).toHaveBeenCalledWith('accept');
});

test('an answer is recognized after an unrecognized phrase', () => {
  const { onAnswer, recognition } = startListener('yesNo');

  recognition.emitTranscript('are you sure');
  recognition.emitTranscript('no thanks');

  expect(onAnswer.mock.calls).toEqual([['decline']]);
});

test('a refusal in an interim result is reported at once', () => {
  const { onRefusal, emitInterim } = startListener('call');

  emitInterim('oh no who');

  expect(onRefusal).toHaveBeenCalled();
});
