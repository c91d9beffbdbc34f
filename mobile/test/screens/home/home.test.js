import { act, screen } from '@testing-library/react-native';
import ScaledText from '../../../src/components/text/ScaledText';
import { createLocalizationStandIn } from '../../standIns';
import { getCurrentRoute, pressControl } from '../../support/controls';
import { advanceTime } from '../../support/dataRuntime';
import { renderApp } from '../../support/renderApp';
import { renderScreen } from '../../support/renderScreen';
import { renderWithRoutines } from '../../support/routines';
import { setSmallWindow } from '../../support/windows';
import { advanceTimeTo, createHousehold, MONTREAL } from './homeHousehold';

// The real component, wrapped to record each text that is rendered.
jest.mock('../../../src/components/text/ScaledText', () => ({
  __esModule: true,
  default: jest.fn(jest.requireActual('../../../src/components/text/ScaledText').default),
}));

const FULL_HOME = {
  storyCount: 3,
  cards: [{ label: 'Dr. Roy', value: '514 555-0142' }],
  events: [
    { title: 'Tea', start: '2027-01-12T14:30:00', end: '2027-01-12T16:00:00' },
    { title: 'Hairdresser', start: '2027-01-13T10:00:00' },
    { title: 'Nurse', start: '2027-01-15T09:00:00' },
    { title: 'Birthday', start: '2027-01-17T12:00:00' },
    { title: 'Choir', start: '2027-01-18T15:00:00' },
  ],
};

async function renderFullHome(userKey, { settings, render = renderScreen, ...options } = {}) {
  const household = createHousehold(FULL_HOME);
  const app = await render({
    route: 'Home',
    server: household.server,
    user: household[userKey],
    settings: { weatherLocation: MONTREAL, ...settings },
    ...options,
  });
  await advanceTime(5000);
  return { ...household, ...app };
}

function getTexts(pattern) {
  return screen.queryAllByText(pattern).map(({ props }) => props.children);
}

function getEventTitles() {
  return getTexts(/^(Tea|Hairdresser|Nurse|Birthday|Choir)$/);
}

test('the next event is highlighted above three more', async () => {
  await renderFullHome('senior');

  expect(screen.getByText('Next · Today at 2:30 p.m.')).toBeOnTheScreen();
  expect(getEventTitles()).toEqual(['Tea', 'Hairdresser', 'Nurse', 'Birthday']);
});

test('an event leaves when it ends', async () => {
  await renderFullHome('senior');

  await advanceTimeTo('2027-01-12T16:00:00-05:00');
  await advanceTime(60_000);

  expect(getEventTitles()).toEqual(['Hairdresser', 'Nurse', 'Birthday', 'Choir']);
});

describe('at midnight', () => {
  beforeEach(async () => {
    await renderFullHome('senior');
    await advanceTimeTo('2027-01-12T23:59:00-05:00');
    await advanceTime(60_000);
  });

  test('the date changes', () => {
    expect(screen.getByText('January 13, 2027')).toBeOnTheScreen();
  });

  test('tomorrow’s event becomes today’s', () => {
    expect(screen.getByText('Next · Today at 10:00 a.m.')).toBeOnTheScreen();
  });
});

test('a clock tick re-renders only the clock', async () => {
  await renderFullHome('senior', { render: renderApp });
  ScaledText.mockClear();

  await advanceTime(30_000);

  const renderedTexts = ScaledText.mock.calls.map(([{ children }]) => children);
  expect(renderedTexts).toEqual(['10:25', 'a.m.', 'Tuesday morning', 'January 12, 2027']);
});

test.each(['senior', 'owner'])(
  'a new story re-renders no card on the Home of the %s',
  async (userKey) => {
    const { server, owner } = await renderFullHome(userKey, { render: renderApp });
    ScaledText.mockClear();

    server.addStory(owner, { title: 'Picnic' });
    await act(async () => server.notifyChange(owner.groupId, 'stories'));
    // On the senior's device, the arrival prompt covers Home.
    await screen.findAllByText('Picnic', { includeHiddenElements: true });

    expect(ScaledText.mock.calls.map(([{ children }]) => children)).not.toContain('Dr. Roy');
  },
);

test('a launch with the server down shows the same Home at once', async () => {
  const { server, device, unmount } = await renderFullHome('senior');
  const expectedTexts = getTexts(/\w/).filter((text) => text !== 'Overcast');
  unmount();
  server.setReachable(false);

  await renderApp({ server, device });

  expect(getTexts(/\w/)).toEqual(expect.arrayContaining(expectedTexts));
});

test('a senior with no cache and no server sees only the clock', async () => {
  const { server, senior } = createHousehold(FULL_HOME);
  server.setReachable(false);

  await renderApp({ server, user: senior, settings: { isSetupComplete: true } });
  await advanceTime(5000);

  expect(getTexts(/\w/)).toEqual(['10:24', 'a.m.', 'Tuesday morning', 'January 12, 2027']);
  expect(screen.queryByRole('progressbar')).toBeNull();
});

test('simple mode shows only the clock, the next event and one story', async () => {
  await renderFullHome('senior', { settings: { simpleMode: true } });

  expect(getTexts(/\w/)).toEqual([
    '10:24',
    'a.m.',
    'Tuesday morning',
    'January 12, 2027',
    'Today at 2:30\u00A0p.m.',
    'Tea',
    expect.stringMatching(/^Story/),
    'From Claire',
  ]);
});

test('at 200%, only the clock and the next event precede the senior’s stories', async () => {
  await renderFullHome('senior', { settings: { fontScale: 200 } });

  const texts = getTexts(/^(10:24|Tea|Story \d|−4.°C|Hairdresser)$/);

  const story = expect.stringMatching(/^Story/);
  expect(texts).toEqual([
    '10:24',
    'Tea',
    story,
    story,
    story,
    expect.stringMatching(/°C/),
    'Hairdresser',
  ]);
});

test('at 320 pt, the later events follow the senior’s stories', async () => {
  setSmallWindow();
  await renderFullHome('senior');

  const story = expect.stringMatching(/^Story/);
  expect(getTexts(/^(Tea|Story \d|Hairdresser)$/)).toEqual([
    'Tea',
    story,
    story,
    story,
    'Hairdresser',
  ]);
});

test('later events show their time', async () => {
  await renderFullHome('senior');

  expect(screen.getByText('Wed 10:00 a.m.')).toBeOnTheScreen();
});

test.each([false, true])(
  'with simpleMode %s, a visit in progress has its own line below the appointment',
  async (simpleMode) => {
    const visit = { title: 'Visit', allDay: true, start: '2027-01-05T00:00:00' };
    const events = [{ ...visit, end: '2027-01-26T00:00:00' }, FULL_HOME.events[0]];
    const { server, senior } = createHousehold({ events });

    await renderScreen({ server, user: senior, route: 'Home', settings: { simpleMode } });
    await screen.findByText('Tea');

    expect(getTexts(/^(Tea|Visit|Until.*)$/)).toEqual(['Tea', 'Until January 26', 'Visit']);
  },
);

test.each([
  [false, 1],
  [true, 0],
])('with simpleMode %s, Home has %d line for routines', async (simpleMode, expectedCount) => {
  await renderWithRoutines('07:30', { member: 'senior', route: 'Home', settings: { simpleMode } });
  await advanceTime(1000);

  expect(screen.queryAllByText(/Morning pills/)).toHaveLength(expectedCount);
});

test('the senior’s events card opens My week', async () => {
  await renderFullHome('senior');

  await pressControl(/^Tea, Today/);

  expect(getCurrentRoute().name).toBe('MyWeek');
});

test('the senior’s cards are not buttons', async () => {
  await renderFullHome('senior');

  expect(screen.getByText('514 555-0142')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Dr\. Roy/ })).toBeNull();
});

test.each([
  [/^Tea, Today/, 'Calendar'],
  [/^Dr\. Roy/, 'Noticeboard'],
])('on a family phone, %s opens %s', async (name, expectedRouteName) => {
  await renderFullHome('owner');

  await pressControl(name);

  expect(getCurrentRoute().name).toBe(expectedRouteName);
});

test.each([
  [/^Add an event/, 'EventEditor'],
  [/^Add to the noticeboard/, 'NoticeCardEditor'],
])('on an empty family Home, %s opens %s', async (name, expectedRouteName) => {
  const { server, owner } = createHousehold();
  await renderScreen({ server, user: owner, route: 'Home' });

  await pressControl(name);

  expect(getCurrentRoute().name).toBe(expectedRouteName);
});

test('a family Home that failed to load does not present its sections as empty', async () => {
  const { server, owner } = createHousehold(FULL_HOME);
  server.setReachable(false);

  await renderScreen({ server, user: owner, route: 'Home' });
  await advanceTime(30_000);

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByText(/^Add (an event|to the noticeboard)/)).toBeNull();
});

test('a family phone in another zone shows the senior’s time and says so', async () => {
  const localization = createLocalizationStandIn({ timeZone: 'Europe/London' });

  await renderFullHome('owner', { services: { localization } });

  expect(screen.getByText('10:24')).toBeOnTheScreen();
  expect(screen.getByText('Times are Margaret’s, in Toronto')).toBeOnTheScreen();
});
