import { screen } from '@testing-library/react-native';
import { DEFAULT_QUIET_HOURS } from '../../../src/utils/care/quietHours';
import { createLocalizationStandIn } from '../../standIns';
import { pressControl } from '../../support/controls';
import { advanceTime } from '../../support/dataRuntime';
import { buildEventRow } from '../../support/events';
import { renderPrompts } from '../../support/renderScreen';
import { setTabletWindow } from '../../support/windows';
import { FAMILY_WITH_PLAN, runAndFlush } from '../calls/callScenarios';
import { MINUTE_MS } from '../settings/support';

const queryNightClock = () => screen.queryByText('Touch the screen to wake it');

function renderQuietHours(time, settings, timeZone = 'UTC') {
  jest.setSystemTime(Date.parse(`2027-01-12T${time}Z`));
  return renderPrompts({
    family: { ...FAMILY_WITH_PLAN, group: { ...FAMILY_WITH_PLAN.group, timeZone: 'UTC' } },
    services: { localization: createLocalizationStandIn({ timeZone }) },
    settings: { quietHours: DEFAULT_QUIET_HOURS, ...settings },
  });
}

test.each([
  ['00:10', 'C’est la nuit'],
  ['06:50', 'C’est le matin'],
  ['14:50', 'C’est l’après-midi'],
  ['19:00', 'C’est le soir'],
  ['22:30', 'C’est la nuit'],
])('at %s it says "%s"', async (time, expectedTitle) => {
  await renderQuietHours(time, { language: 'fr', quietHours: { start: '00:01', end: '00:00' } });

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

// Hermes keeps the zone of the launch for Date, which is UTC here.
test('it opens and shows the time in the zone that the device has moved to', async () => {
  await renderQuietHours('14:10', {}, 'Asia/Tokyo');

  expect(screen.getByRole('button', { name: /^It’s night-time, 11:10/ })).toBeOnTheScreen();
});

test('on a tablet the time is large enough to read from across a room', async () => {
  setTabletWindow();
  await renderQuietHours('03:00');

  expect(screen.getByText('3:00')).toHaveStyle({ fontSize: 170 });
});

test('a touch hides it until the device is idle again', async () => {
  await renderQuietHours('03:00');

  await pressControl(/^It’s night-time/);
  expect(queryNightClock()).toBeNull();
  await advanceTime(90_000);

  expect(queryNightClock()).toBeOnTheScreen();
});

test('it closes by itself when quiet hours end', async () => {
  await renderQuietHours('06:50');
  expect(queryNightClock()).toBeOnTheScreen();

  await advanceTime(10 * MINUTE_MS);

  expect(queryNightClock()).toBeNull();
});

test.each([
  ['a touch', () => pressControl(/Touch the screen/)],
  ['a call', ({ server, owner, senior }) => runAndFlush(() => server.ringCall(owner, senior))],
  [
    'a reminder',
    ({ server, group }) => {
      const event = buildEventRow({ start: '2027-01-12T06:58:00', reminderMin: 0 });
      server.collections.events.storeRow(group.id, event);
      return advanceTime(MINUTE_MS);
    },
  ],
  ['the end of quiet hours', () => advanceTime(3 * MINUTE_MS)],
])('the backlight is dim until %s', async (_cause, wakeDevice) => {
  const app = await renderQuietHours('06:57');
  expect(app.services.backlight.isDimmed).toBe(true);

  await wakeDevice(app);

  expect(app.services.backlight.isDimmed).toBe(false);
});
