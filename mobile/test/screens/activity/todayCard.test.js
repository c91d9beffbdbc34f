import { act, screen } from '@testing-library/react-native';
import { getCurrentRoute, openRoute, pressControl } from '../../support/controls';
import { advanceTime } from '../../support/dataRuntime';
import { createFakeServer } from '../../support/fakeServer';
import { renderApp } from '../../support/renderApp';
import { renderScreen } from '../../support/renderScreen';
import { buildCall, renderActivity } from './support';

const YESTERDAY_EVENING = '2027-01-12T01:00:00Z';
const PLAY_BUTTON = /^Play the voice message/;
const WITH_PLAN = { family: { group: { plan: 'share', planStatus: 'active' } } };

test('the card shows the last touch and opens the history', async () => {
  const { server, group } = await renderActivity('Home');
  await act(async () => server.updateToday(group.id, { lastTouchAt: '2027-01-12T15:12:00Z' }));

  await pressControl('Margaret today, Active 12 minutes ago');

  expect(getCurrentRoute().name).toBe('History');
});

test('an owner with no senior is offered pairing', async () => {
  const server = createFakeServer();
  await renderScreen({ server, user: server.addUser(), route: 'Home' });

  expect(await screen.findByText('Bring someone closer')).toBeOnTheScreen();
});

test('Call returns a missed call as the same kind of call', async () => {
  const { server, owner, senior, addItem } = await renderActivity('Home', WITH_PLAN);
  await addItem({ kind: 'call', isOpen: true, call: buildCall(senior, owner) });

  await pressControl('Call Margaret');
  await advanceTime();

  expect(server.calls).toMatchObject([{ calleeId: senior.id, kind: 'voice' }]);
});

test('a call request from yesterday stays, with its day', async () => {
  const { addItem } = await renderActivity('Home');

  await addItem({ kind: 'call_request', isOpen: true, occurredAt: YESTERDAY_EVENING });

  expect(screen.getByText('Asks you to call')).toBeOnTheScreen();
  expect(screen.getByText('Yesterday, 8:00 p.m.')).toBeOnTheScreen();
});

test('a note that is only a recording is not said to have been read', async () => {
  const { addItem } = await renderActivity('Home');

  await addItem({ kind: 'acknowledgement', noteText: '' });

  expect(screen.getByText('Said okay')).toBeOnTheScreen();
});

test('a closed item leaves the card at the senior’s midnight', async () => {
  const { addItem } = await renderActivity('Home');
  await addItem({ kind: 'acknowledgement', noteText: 'Running late' });
  expect(screen.getByText('Read your note')).toBeOnTheScreen();

  jest.setSystemTime(new Date('2027-01-13T04:59:30Z'));
  await advanceTime(60_000);

  expect(screen.queryByText('Read your note')).toBeNull();
});

test('I already called closes a request offline, and tells the server later', async () => {
  const { server, device, addItem } = await renderActivity('Home');
  await addItem({ kind: 'call_request', isOpen: true });
  await act(async () => device.setOnline(false));

  await pressControl('I already called');
  await screen.findByText('Asked you to call');
  await act(async () => device.setOnline(true));
  await advanceTime(2000);

  expect(screen.queryByRole('button', { name: 'Call Margaret' })).toBeNull();
  expect(server.getRequests('DELETE /follow-ups/:id')).toHaveLength(1);
});

test('a closed request stays closed while the server’s summary still lists it', async () => {
  const { server, addItem } = await renderActivity('Home');
  await addItem({ kind: 'call_request', isOpen: true });
  server.addRoute('DELETE /follow-ups/:id');

  await pressControl('I already called');
  await advanceTime(2000);

  expect(screen.queryByRole('button', { name: 'Call Margaret' })).toBeNull();
});

test('items beyond the fourth are counted, and a voice reply is not among them', async () => {
  const { addItem, addVoiceReply } = await renderActivity('Home');
  await addVoiceReply({ occurredAt: YESTERDAY_EVENING });

  for (let index = 0; index < 5; index += 1) await addItem({ kind: 'acknowledgement' });

  expect(screen.getByRole('button', { name: PLAY_BUTTON })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '2 more' })).toBeOnTheScreen();
});

test('a device alert opens the device’s status', async () => {
  const { server, group } = await renderActivity('Home');
  await act(async () => server.updateToday(group.id, { deviceHealth: 'low_battery' }));

  await pressControl('The battery is low, It needs plugging in');

  expect(getCurrentRoute().name).toBe('DeviceStatus');
});

test('the Home tab counts what needs attention', async () => {
  const { addItem, addVoiceReply } = await renderActivity('Home', { render: renderApp });
  await addVoiceReply();
  await addItem({ kind: 'call_request', isOpen: true });
  const getTab = () => screen.getByRole('tab', { name: 'Home' });
  expect(getTab()).toHaveAccessibilityValue({ text: '2 need attention' });

  await pressControl('I already called');
  await advanceTime();

  expect(getTab()).toHaveAccessibilityValue({ text: '1 needs attention' });
});

test('the Home tab has no badge while no device is paired', async () => {
  const family = { senior: { isPaired: false } };
  const { addItem } = await renderActivity('Home', { render: renderApp, family });

  await addItem({ kind: 'call_request', isOpen: true });

  expect(screen.getByText('Margaret has no device')).toBeOnTheScreen();
  expect(screen.queryByTestId('attention-badge', { includeHiddenElements: true })).toBeNull();
});

describe('a voice reply', () => {
  async function playReply() {
    const context = await renderActivity('Home');
    context.services.audioPlayer.finishesImmediately = false;
    await context.addVoiceReply();
    await pressControl(PLAY_BUTTON);
    return context;
  }

  test('is closed once it has played to its end', async () => {
    const { server, services } = await playReply();
    expect(screen.getByText('Playing…')).toBeOnTheScreen();

    await act(async () => services.audioPlayer.finishAudio());
    await advanceTime();

    expect(server.getRequests('DELETE /follow-ups/:id')).toHaveLength(1);
    expect(screen.getByRole('button', { name: PLAY_BUTTON })).toBeOnTheScreen();
  });

  test('stays open when it is stopped', async () => {
    const { server } = await playReply();
    await advanceTime(1000);

    await pressControl('Stop the voice message');
    await advanceTime();

    expect(server.getRequests('DELETE /follow-ups/:id')).toEqual([]);
  });

  test('stops when another screen opens', async () => {
    const { services } = await playReply();

    await openRoute('Noticeboard');

    expect(services.audioPlayer.isPlaying()).toBe(false);
  });

  test('that failed offline says so, and does not start after reconnecting', async () => {
    const { device, services } = await playReply();
    await act(async () => device.setOnline(false));

    await act(async () => services.audioPlayer.finishAudio('failed'));
    await screen.findByText('Can’t be played right now');
    await act(async () => device.setOnline(true));
    await advanceTime(5000);

    expect(services.audioPlayer.isPlaying()).toBe(false);
  });
});
