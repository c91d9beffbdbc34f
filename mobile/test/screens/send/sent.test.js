import { act, screen, waitFor } from '@testing-library/react-native';
import { getCurrentRoute, pressControl } from '../../support/controls';
import { DAY_MS, HOUR_MS } from '../../support/dataRuntime';
import { createFakeServer } from '../../support/fakeServer';
import { renderScreen } from '../../support/renderScreen';
import { recordVoice, renderSend } from './support';

async function renderWithContent(route, addContent, familyOverrides) {
  const server = createFakeServer();
  const family = server.addFamily(familyOverrides);
  const content = addContent(server, family);
  return { ...family, content, ...(await renderScreen({ server, user: family.owner, route })) };
}

const addStory = (server, { owner }) => server.addStory(owner);
const addNote = (server, { owner }) => server.addNote(owner);

describe.each(['Sent', 'Stories', 'Home'])('on %s', (route) => {
  test('a story goes from sent to on the device to seen', async () => {
    const { server, content: story } = await renderWithContent(route, addStory);
    await screen.findByText('Sent, waiting for Margaret’s device');

    await act(async () => server.storeStoryReceipt(story));
    await screen.findByText('On Margaret’s device');
    await act(async () => server.storeStoryReceipt(story, { seenAt: '2027-03-01T14:12:00Z' }));

    expect(await screen.findByText(/^Seen at 9:12.a\.m\.$/)).toBeOnTheScreen();
  });
});

describe.each(['Sent', 'Noticeboard', 'Home'])('on %s', (route) => {
  test('a note shows when it was seen', async () => {
    const { server, group, content: note } = await renderWithContent(route, addNote);
    await screen.findByText('Sent, waiting for Margaret’s device');

    const changes = { id: note.id, seenAt: '2027-03-01T02:30:00Z' };
    await act(async () => server.collections.notes.storeRow(group.id, changes));

    expect(await screen.findByText(/^Seen yesterday at 9:30.p\.m\.$/)).toBeOnTheScreen();
  });
});

describe('an expired note', () => {
  const EXPIRED_TEXT = 'Expired with no sign that it was seen';

  function renderWithExpiredNote(route, { ageMs = HOUR_MS, ...fields } = {}) {
    return renderWithContent(route, (server, { owner }) => {
      const formatPastTime = (offsetMs) => new Date(server.getTimeMs() - offsetMs).toISOString();
      server.addNote(owner, { text: 'Unexpired', sentAt: formatPastTime(5 * DAY_MS) });
      const times = { sentAt: formatPastTime(ageMs + HOUR_MS), expiresAt: formatPastTime(ageMs) };
      return server.addNote(owner, { text: 'Expired', ...times, ...fields });
    });
  }

  test.each(['Sent', 'Home'])('that was never seen says so on %s', async (route) => {
    await renderWithExpiredNote(route);

    expect(await screen.findByText(EXPIRED_TEXT)).toBeOnTheScreen();
  });

  test('shows when it was sent instead of its expiry', async () => {
    await renderWithExpiredNote('Sent');

    expect(await screen.findByText('2 hours ago')).toBeOnTheScreen();
  });

  test('offers deletion instead of withdrawal', async () => {
    await renderWithExpiredNote('Sent');

    await pressControl('Delete');
    await pressControl('Delete note');

    expect(await screen.findByText('Note deleted')).toBeOnTheScreen();
    expect(screen.queryByText(EXPIRED_TEXT)).toBeNull();
  });

  test.each([
    ['Sent', 'once seen', { seenAt: '2027-03-01T02:30:00Z' }],
    ['Home', 'after a day', { ageMs: DAY_MS + HOUR_MS }],
    ['Noticeboard', 'at all', {}],
  ])('is not shown on %s %s', async (route, _, options) => {
    await renderWithExpiredNote(route, options);

    await screen.findByText('Sent, waiting for Margaret’s device');

    expect(screen.queryByText(/^Expired/)).toBeNull();
  });
});

test("Home's row opens the list", async () => {
  await renderWithContent('Home', addNote);

  await pressControl(/^Your latest note, Sent/);

  expect(getCurrentRoute().name).toBe('Sent');
});

test('a note is withdrawn after a confirmation', async () => {
  const { server } = await renderWithContent('Sent', addNote);

  await pressControl('Withdraw');
  await pressControl('Withdraw note');

  await waitFor(() => expect(server.collections.notes.listRows()).toEqual([]));
});

test("a member cannot withdraw another member's note", async () => {
  const server = createFakeServer();
  const { owner, group } = server.addFamily();
  server.addNote(owner);
  const user = server.addUser({ groupId: group.id, displayName: 'Marc' });

  await renderScreen({ server, user, route: 'Noticeboard' });

  await screen.findByText(/^Claire.· Until tonight$/);
  expect(screen.queryByRole('button', { name: 'Withdraw' })).toBeNull();
});

test('a voice note whose recording was rejected says why, and Retry sends it', async () => {
  const { server, services } = await renderSend();
  server.failNext('POST /recordings', { status: 413, code: 'storage_quota_exceeded' });
  await recordVoice(services);
  await pressControl('Send voice message');
  await screen.findByText(/^Your family’s storage is full/);

  await pressControl('Retry');

  await waitFor(() => expect(server.collections.notes.listRows()).toHaveLength(1));
});

test("a voice note's recording can be played back", async () => {
  const { services } = await renderSend();
  await recordVoice(services);
  await pressControl('Send voice message');
  await screen.findByText('What you sent');

  await pressControl(/^Listen/);

  expect(services.audioPlayer.playedUris.at(-1)).toMatch(/\.m4a/);
});

test("a phone in another time zone says that the time is the senior's", async () => {
  const addSeenNote = (server, { owner }) =>
    server.addNote(owner, { seenAt: '2027-03-01T08:12:00Z' });

  await renderWithContent('Sent', addSeenNote, { group: { timeZone: 'Europe/Paris' } });

  expect(await screen.findByText(/^Seen at 9:12.a\.m\., Margaret’s time$/)).toBeOnTheScreen();
});

test('a photo that was sent by mistake is deleted from the list', async () => {
  const { server } = await renderWithContent('Sent', addStory);

  await pressControl('Options for “A day at the lake”');
  await pressControl('Delete');
  await pressControl('Delete story');

  await waitFor(() => expect(server.collections.stories.listRows()).toEqual([]));
});
