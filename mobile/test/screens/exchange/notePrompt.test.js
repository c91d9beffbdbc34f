import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { MAX_VOICE_REPLY_DURATION_MS } from '../../../src/hooks/exchange/useVoiceReply';
import { estimateTextWidth } from '../../../src/theme';
import { advanceSeconds, pressAndWait, renderWithStory, setActivity } from '../../support/playback';
import { renderPrompts } from '../../support/renderScreen';
import { setTabletWindow } from '../../support/windows';
import { advanceClockByHours, emitSound, listReplies } from './replySupport';

const TEXT = 'Put the kettle on!';

async function renderWithNote({ hasRecording, note: fields, ...options } = {}) {
  jest.setSystemTime(new Date('2027-01-12T14:12:00-05:00'));
  const app = await renderWithStory({ render: renderPrompts, ...options });
  const { server, owner } = app;
  const recording = hasRecording && server.addMediaItem(owner, { kind: 'audio', durationMs: 4000 });
  const note = await act(async () =>
    server.addNote(owner, {
      text: TEXT,
      ...(recording && { recordingId: recording.id }),
      ...fields,
    }),
  );
  await advanceSeconds(2);
  return { ...app, note };
}

function queryNote() {
  return screen.queryByRole('button', { name: 'Please call me', includeHiddenElements: true });
}

test.each([true, false])('a note is read aloud with simpleMode %s', async (simpleMode) => {
  const { listSpokenTexts } = await renderWithNote({ settings: { simpleMode } });

  expect(screen.getByText(TEXT)).toBeOnTheScreen();
  expect(listSpokenTexts()).toEqual([
    expect.stringMatching(/^A note from Claire, today at 2:12\sp\.m\. Put the kettle on!$/),
  ]);
});

test('at 200% on a tablet, a reply’s label shrinks to fit one line', async () => {
  setTabletWindow();
  await renderWithNote({ settings: { fontScale: 200 } });
  const layout = { width: 328, height: 168 };

  fireEvent(screen.getByRole('button', { name: 'Say something' }), 'layout', {
    nativeEvent: { layout },
  });

  const { fontSize } = StyleSheet.flatten(screen.getByText('Say something').props.style);
  expect(estimateTextWidth('Say something', fontSize)).toBeLessThan(layout.width);
});

test('a spoken okay acknowledges the version that was shown', async () => {
  const { server, services, note, finishSpeaking } = await renderWithNote();
  await finishSpeaking();
  await finishSpeaking();

  await act(async () => services.recognition.emitTranscript('okay'));
  await advanceSeconds(1);

  expect(listReplies(server)).toMatchObject([
    { kind: 'acknowledgement', noteId: note.id, noteVersion: note.version },
  ]);
  expect(queryNote()).toBeNull();
});

test('a recording plays from a local file, with the microphone off', async () => {
  const { services, finishSpeaking } = await renderWithNote({ hasRecording: true });

  await finishSpeaking();

  expect(services.audioPlayer.playedUris).toEqual([expect.stringMatching(/^file:/)]);
  expect(services.recognition.isListening()).toBe(false);
});

test('a note acknowledged offline is not announced again', async () => {
  const { device } = await renderWithNote();
  await act(async () => device.setOnline(false));
  await pressAndWait('Okay');

  await advanceClockByHours(1);

  expect(queryNote()).toBeNull();
});

test('an edited note is announced again', async () => {
  const { server, owner, note } = await renderWithNote();
  await pressAndWait('Okay');

  const changes = { id: note.id, text: 'Two cups', sentAt: server.getTimestamp() };
  await act(async () => server.collections.notes.storeRow(owner.groupId, changes));

  expect(await screen.findByText('Two cups')).toBeOnTheScreen();
});

test('an unanswered note is offered again an hour later', async () => {
  await renderWithNote();
  await advanceSeconds(150);
  expect(queryNote()).toBeNull();

  await advanceClockByHours(1);

  expect(queryNote()).toBeOnTheScreen();
});

test('a note that expires in quiet hours is never announced, offline too', async () => {
  const { device, listSpokenTexts } = await renderWithNote({
    note: { expiresAt: '2027-01-12T14:30:00-05:00' },
    settings: { quietHours: { start: '14:00', end: '15:00' } },
  });
  await act(async () => device.setOnline(false));

  await advanceClockByHours(1);

  expect(listSpokenTexts()).toEqual([]);
});

test('two notes are offered oldest first', async () => {
  const { server, owner } = await renderWithNote();
  await act(async () => server.addNote(owner, { text: 'Two cups' }));
  await advanceSeconds(1);
  expect(screen.getByText(TEXT)).toBeOnTheScreen();

  await pressAndWait('Okay');

  expect(screen.getByText('Two cups')).toBeOnTheScreen();
});

test('Please call me keeps the prompt open for its confirmation', async () => {
  const { server, note } = await renderWithNote();

  await pressAndWait('Please call me');

  expect(listReplies(server)).toMatchObject([{ kind: 'call_request', noteId: note.id }]);
  expect(screen.getByText('We’ve asked Claire to call you.')).toBeOnTheScreen();
});

test('a voice reply is sent although the note expires during it', async () => {
  const { server, services } = await renderWithNote({
    note: { expiresAt: '2027-01-12T14:13:00-05:00' },
  });
  await pressAndWait('Say something');
  await emitSound(services);
  await advanceSeconds(60);

  await pressAndWait('Send');

  expect(listReplies(server)).toMatchObject([{ kind: 'voice' }]);
});

describe('a voice reply that a reminder interrupts', () => {
  async function interruptRecording(sound) {
    const app = await renderWithNote();
    await pressAndWait('Say something');
    await emitSound(app.services, sound);
    await setActivity('reminder');
    await advanceSeconds(1);
    await setActivity(null);
    await advanceSeconds(1);
    return app;
  }

  test.each([3000, MAX_VOICE_REPLY_DURATION_MS])(
    'can be sent afterwards with durationMs %d',
    async (durationMs) => {
      const { server, note } = await interruptRecording({ durationMs });
      expect(screen.getByText('Send it to Claire?')).toBeOnTheScreen();

      await pressAndWait('Send');

      expect(listReplies(server)).toMatchObject([{ kind: 'voice', noteId: note.id }]);
      expect(screen.getByText('Your message has gone to Claire.')).toBeOnTheScreen();
    },
  );

  test('is discarded by Cancel', async () => {
    const { services } = await interruptRecording();

    await pressAndWait('Cancel');
    await pressAndWait('Say something');

    expect(services.audioRecorder.isRecording()).toBe(true);
  });

  test('without sound returns to the note', async () => {
    await interruptRecording({ level: 0.1 });

    expect(queryNote()).toBeOnTheScreen();
  });
});

test('after Okay a note is on the noticeboard, which opens it again', async () => {
  await renderWithNote({ route: 'Home' });
  await pressAndWait('Okay');

  await pressAndWait(/Claire.*Put the kettle on!/);

  expect(queryNote()).toBeOnTheScreen();
});

test('a note on the noticeboard is not split between pages', async () => {
  await renderWithNote({ route: 'Home' });
  await pressAndWait('Okay');

  const rows = screen.queryAllByTestId('keep-together');

  expect(rows.filter((row) => within(row).queryByText(TEXT))).toHaveLength(1);
});

test('a note leaves the noticeboard when it expires', async () => {
  await renderWithNote({ route: 'Home', note: { expiresAt: '2027-01-12T14:13:00-05:00' } });
  await pressAndWait('Okay');
  expect(screen.getByText(TEXT)).toBeOnTheScreen();

  await advanceSeconds(60);

  expect(screen.queryByText(TEXT)).toBeNull();
});
