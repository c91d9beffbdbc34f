import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BarChart } from 'react-native-gifted-charts';
import { palettes } from '../../../src/theme';
import { getCurrentRoute, pressControl } from '../../support/controls';
import { createFakeServer } from '../../support/fakeServer';
import { renderScreen } from '../../support/renderScreen';

const storyId = randomUUID();
const STATS = {
  dailyPlayCounts: [
    { date: '2027-01-10', playCount: 7, seniorPlayCount: 7 },
    { date: '2027-01-11', playCount: 0, seniorPlayCount: 0 },
    { date: '2027-01-12', playCount: 5, seniorPlayCount: 3 },
  ],
  topStories: [
    {
      storyId,
      title: 'Picnic',
      authorName: 'Claire',
      playCount: 12,
      seniorPlayCount: 10,
      cover: null,
    },
  ],
};

function renderStats(server = createFakeServer()) {
  server.addRoute('GET /stats', () => STATS);
  return renderScreen({ server, family: { group: { timeZone: 'UTC' } }, route: 'Stats' });
}

beforeEach(() => {
  jest.setSystemTime(new Date('2027-01-12T23:59:45Z'));
});

describe('the chart', () => {
  let bars;

  beforeEach(async () => {
    await renderStats();
    const plot = await screen.findByTestId('daily-play-bars', { includeHiddenElements: true });
    fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 300, height: 150 } } });
    bars = screen.UNSAFE_getByType(BarChart).props.data;
  });

  test('has a bar for each day', () => {
    expect(bars.map(({ value }) => value)).toEqual([7, 0, 5]);
  });

  test('highlights only today', () => {
    const isHighlighted = ({ frontColor }) => frontColor === palettes.light.chartHighlightBar;

    expect(bars.map(isHighlighted)).toEqual([false, false, true]);
  });
});

test('the chart opens the count of every day as text', async () => {
  await renderStats();

  await pressControl(/Today: 5\. Highest: 7, on January 10/);

  expect(await screen.findByText('Yesterday, January 11')).toBeOnTheScreen();
  expect(screen.getByText('No plays by Margaret')).toBeOnTheScreen();
  expect(screen.getByText('7 plays by Margaret')).toBeOnTheScreen();
});

test('the tiles count the senior’s plays, and the family’s separately', async () => {
  await renderStats();

  await screen.findByText('Margaret’s plays today');

  expect(screen.getByText('3')).toBeOnTheScreen();
  expect(screen.getByText('10')).toBeOnTheScreen();
  expect(screen.getAllByText('+2 by the family')).toHaveLength(2);
});

test('without a senior, the counts include every play', async () => {
  const server = createFakeServer();
  server.addRoute('GET /stats', () => STATS);

  await renderScreen({ server, user: server.addUser(), route: 'Stats' });

  expect(await screen.findByRole('button', { name: 'Picnic, 12 plays' })).toBeOnTheScreen();
});

test('a top story opens in the player', async () => {
  await renderStats();

  await pressControl('Picnic, 10 plays by Margaret\n2 by the family');

  expect(getCurrentRoute()).toMatchObject({ name: 'StoryPlayer', params: { storyId } });
});

test('the count of today restarts at midnight in the time zone of the group', async () => {
  await renderStats();
  await screen.findByRole('button', { name: /Today: 5/ });

  await act(() => jest.advanceTimersByTimeAsync(16_000));

  expect(screen.getByRole('button', { name: /Today: 0/ })).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const server = createFakeServer();
  server.failNext('GET /stats', { status: 404, code: 'not_found' });
  await renderStats(server);

  await pressControl('Retry');

  expect(await screen.findByText('Top stories')).toBeOnTheScreen();
});
