import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { DEFAULT_QUIET_HOURS } from '../../../src/utils/care/quietHours';
import { createLocalizationStandIn } from '../../standIns';
import { getCurrentRoute, openRoute, pressControl } from '../../support/controls';
import { advanceTime } from '../../support/dataRuntime';
import { buildEventRow } from '../../support/events';
import { advanceSeconds, renderWithStory } from '../../support/playback';
import { renderPrompts } from '../../support/renderScreen';

const IDLE_TIMEOUT_MS = 120_000;
const FAMILY = { group: { timeZone: 'UTC' } };

const queryFrame = () => screen.queryByRole('button', { name: 'Back to Home' });

function loadImages() {
  const nativeEvent = { source: { width: 400, height: 300 } };
  for (const image of screen.UNSAFE_queryAllByType(Image)) {
    act(() => image.props.onLoad?.(nativeEvent));
  }
}

function renderHome({ time = '10:00', settings, ...options } = {}) {
  jest.setSystemTime(Date.parse(`2027-01-12T${time}Z`));
  return renderWithStory({
    render: renderPrompts,
    family: FAMILY,
    services: { localization: createLocalizationStandIn({ timeZone: 'UTC' }) },
    settings: { showsPhotoFrame: true, ...settings },
    ...options,
  });
}

async function renderFrame(options) {
  const app = await renderHome(options);
  await advanceTime(IDLE_TIMEOUT_MS);
  loadImages();
  return app;
}

function storeEvent({ server, group }, fields) {
  server.collections.events.storeRow(group.id, buildEventRow(fields));
}

test('it opens after two idle minutes on Home', async () => {
  await renderHome();
  await advanceTime(IDLE_TIMEOUT_MS - 3000);
  expect(queryFrame()).toBeNull();
  await advanceSeconds(1);
  expect(queryFrame()).toBeOnTheScreen();
});

test.each([
  ['unless it is chosen', { settings: { showsPhotoFrame: false } }],
  ['on a family phone', { member: 'owner' }],
  ['without a featured story', { story: { featured: false } }],
  ['without a photo', { story: { slides: [{ kind: 'video' }] } }],
])('it does not open %s', async (_name, options) => {
  await renderFrame(options);
  expect(queryFrame()).toBeNull();
});

test('time on another screen does not count', async () => {
  await renderHome();
  await openRoute('MyStories');
  await advanceTime(IDLE_TIMEOUT_MS);
  await pressControl('Home');
  await advanceSeconds(5);
  expect(queryFrame()).toBeNull();
});

test('its clock is in the zone that the device has moved to', async () => {
  const localization = createLocalizationStandIn({ timeZone: 'Asia/Tokyo' });
  await renderFrame({ services: { localization } });
  expect(screen.getByText('7:02')).toBeOnTheScreen();
});

test('FrameBand has the time, day, next event, caption and sender', async () => {
  await renderFrame({
    prepareServer: (app) => storeEvent(app, { title: 'Tea', start: '2027-01-12T14:30:00' }),
  });
  for (const text of ['10:02', 'Tuesday morning', 'Tea', 'First', 'From Claire · Today']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('it is silent', async () => {
  const { listSpokenTexts } = await renderFrame();
  await advanceSeconds(20);
  expect(listSpokenTexts()).toEqual([]);
});

test('a photo shows for 20 seconds, offline too', async () => {
  const { device } = await renderFrame();
  act(() => device.setOnline(false));
  await advanceSeconds(19);
  loadImages();
  expect(screen.getByText('First')).toBeOnTheScreen();
  await advanceSeconds(1);
  loadImages();
  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('a photo stays until another has loaded', async () => {
  await renderFrame();
  await advanceSeconds(25);
  expect(screen.getByText('First')).toBeOnTheScreen();
  loadImages();
  expect(screen.getByText('Third')).toBeOnTheScreen();
});

test('the previous photo is unmounted after the fade', async () => {
  await renderFrame();
  await advanceSeconds(20);
  loadImages();
  await advanceSeconds(2);
  expect(screen.queryByText('First', { includeHiddenElements: true })).toBeNull();
});

test('a touch returns to Home', async () => {
  await renderFrame();
  fireEvent.press(queryFrame());
  expect(queryFrame()).toBeNull();
  expect(getCurrentRoute().name).toBe('Home');
});

test('it reopens with a photo that has not shown yet', async () => {
  await renderFrame();
  await pressControl('Back to Home');
  await advanceTime(IDLE_TIMEOUT_MS);
  loadImages();
  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('a reminder replaces it', async () => {
  await renderFrame({
    prepareServer: (app) => storeEvent(app, { start: '2027-01-12T10:03:00', reminderMin: 0 }),
  });
  await advanceSeconds(60);
  expect(queryFrame()).toBeNull();
  expect(screen.getByRole('button', { name: 'Okay' })).toBeOnTheScreen();
});

test('the night clock replaces it in quiet hours', async () => {
  await renderFrame({ time: '21:57', settings: { quietHours: DEFAULT_QUIET_HOURS } });
  await advanceSeconds(60);
  expect(queryFrame()).toBeNull();
  expect(screen.getByText('Touch the screen to wake it')).toBeOnTheScreen();
});

test('it returns when quiet hours end', async () => {
  await renderFrame({ time: '06:57', settings: { quietHours: DEFAULT_QUIET_HOURS } });
  await advanceSeconds(60);
  expect(queryFrame()).toBeOnTheScreen();
});

// Hermes keeps the zone of the launch for Date, which is UTC here. In Tokyo it is January 13.
test.each([
  ['sent', { publishedAt: '2027-01-12T10:00:00Z' }],
  ['taken', { slides: [{ takenAt: '2027-01-12T20:00:00' }] }],
])("the day a photo was %s is counted in the device's zone", async (_name, story) => {
  const localization = createLocalizationStandIn({ timeZone: 'Asia/Tokyo' });
  await renderFrame({ time: '16:00', story, services: { localization } });
  expect(screen.getByText('From Claire · Yesterday')).toBeOnTheScreen();
});
