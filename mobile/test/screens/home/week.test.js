import { act, screen } from '@testing-library/react-native';
import { createSpeechStandIn } from '../../standIns';
import { pressControl } from '../../support/controls';
import { advanceTime } from '../../support/dataRuntime';
import { renderScreen } from '../../support/renderScreen';
import { setTabletWindow } from '../../support/windows';
import { createHousehold } from './homeHousehold';

const TEA = { title: 'Tea', start: '2027-01-12T14:30:00' };
const CARDIOLOGIST = { title: 'Cardiologist', start: '2027-01-15T09:30:00', note: 'No breakfast.' };

async function renderWeek(events, options) {
  const { server, senior } = createHousehold({ events });
  const app = await renderScreen({ server, user: senior, route: 'MyWeek', ...options });
  await advanceTime(1000);
  return app;
}

function getTexts(pattern) {
  return screen.queryAllByText(pattern).map(({ props }) => props.children);
}

test('each day shows its events with their time and note', async () => {
  await renderWeek([CARDIOLOGIST, TEA]);

  expect(getTexts(/\w/)).toEqual([
    ...['Home', 'My week'],
    ...['Today', 'January 12', '2:30\u00A0p.m.', 'Tea'],
    ...['Friday', 'January 15', '9:30\u00A0a.m.', 'Cardiologist', 'No breakfast.'],
    'Read to me',
  ]);
});

test('a daily event is listed on seven days', async () => {
  await renderWeek([{ ...TEA, recurrence: 'daily' }]);

  expect(getTexts('Tea')).toHaveLength(7);
});

test('an event of several days is listed on each', async () => {
  await renderWeek([{ ...TEA, start: '2027-01-10T14:30:00', end: '2027-01-13T09:00:00' }]);

  expect(getTexts(/^(All day|Until.*)$/)).toEqual(['All day', 'Until 9:00\u00A0a.m.']);
});

test('today is listed also when its events are over', async () => {
  await renderWeek([{ ...TEA, start: '2027-01-12T08:00:00' }, CARDIOLOGIST]);

  expect(screen.getByText('Nothing planned for the rest of today')).toBeOnTheScreen();
  expect(screen.queryByText('Tea')).toBeNull();
});

test('a week without events says so, and has nothing to read', async () => {
  await renderWeek([{ ...TEA, start: '2027-01-19T00:00:00' }]);

  expect(screen.getByText('Nothing is planned for the next seven days.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Read to me' })).toBeNull();
});

describe('on a tablet', () => {
  beforeEach(setTabletWindow);

  test('a single day is followed by a sentence that nothing else is planned', async () => {
    await renderWeek([TEA]);

    expect(screen.getByText('Nothing else is planned for the next seven days.')).toBeOnTheScreen();
  });

  test('a full week has no such sentence', async () => {
    await renderWeek([{ ...TEA, recurrence: 'daily' }]);

    expect(screen.queryByText(/^Nothing else/)).toBeNull();
  });
});

test('Read to me speaks each day, and then can be pressed again', async () => {
  const { services } = await renderWeek([TEA, CARDIOLOGIST]);

  await pressControl('Read to me');
  await advanceTime(1000);

  expect(services.speech.utterances.map(({ text }) => text)).toEqual([
    'Today, January 12. 2:30\u00A0p.m., Tea.',
    'Friday, January 15. 9:30\u00A0a.m., Cardiologist. No breakfast.',
  ]);
  expect(screen.getByRole('button', { name: 'Read to me' })).toBeOnTheScreen();
});

test('Stop reading leaves the later days unread', async () => {
  const speech = createSpeechStandIn({ finishesImmediately: false });
  await renderWeek([TEA, CARDIOLOGIST], { services: { speech } });
  await pressControl('Read to me');
  await advanceTime(1000);

  await pressControl('Stop reading');
  await act(async () => speech.finishSpeaking());

  expect([speech.isSpeaking(), speech.utterances.length]).toEqual([false, 1]);
});
