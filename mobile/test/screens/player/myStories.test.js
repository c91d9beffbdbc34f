import { act, fireEvent, screen } from '@testing-library/react-native';
import { getCurrentRoute, pressControl } from '../../support/controls';
import { createFakeServer } from '../../support/fakeServer';
import { advanceSeconds, pressAndWait } from '../../support/playback';
import { renderScreen } from '../../support/renderScreen';

const NOW = new Date('2027-01-14T12:00:00Z');
const TWO_CARD_AREA = { width: 358, height: 600 };
const STORIES = [
  { title: 'Picnic', publishedAt: '2025-08-10T10:00:00Z' },
  { title: 'Tooth', publishedAt: '2027-01-14T09:00:00Z' },
  { title: 'Birthday', publishedAt: '2027-01-12T10:00:00Z', featured: false },
];

async function renderMyStories(storyFields = STORIES) {
  jest.setSystemTime(NOW);
  const server = createFakeServer();
  const { owner, senior } = server.addFamily();
  const stories = storyFields.map((fields) => server.addStory(owner, fields));
  await renderScreen({ route: 'MyStories', server, user: senior });
  await advanceSeconds(2);
  const grid = screen.queryByTestId('cover-grid');
  if (grid) fireEvent(grid, 'layout', { nativeEvent: { layout: TWO_CARD_AREA } });
  return { server, stories };
}

function listTitles() {
  return screen.getAllByText(/^(Picnic|Tooth|Birthday)$/).map(({ props }) => props.children);
}

test('the first page has the newest stories, featured or not', async () => {
  await renderMyStories();
  expect(listTitles()).toEqual(['Tooth', 'Birthday']);
});

test('a card says who sent the story and when', async () => {
  await renderMyStories();
  expect(screen.getByText('Claire · Tuesday')).toBeOnTheScreen();
});

// Hermes keeps the zone of the launch for Date, which is UTC here. The device is in Toronto.
test('the day is that of the zone that the device has moved to', async () => {
  await renderMyStories([{ title: 'Tooth', publishedAt: '2027-01-14T02:00:00Z' }]);
  expect(screen.getByText('Claire · Yesterday')).toBeOnTheScreen();
});

test('only a story that has not been seen is marked New', async () => {
  const { server, stories } = await renderMyStories();
  const lastSeenAt = server.getTimestamp();
  const seenStory = server.collections.stories.getRow(stories[2].id);
  act(() => server.storeStoryReceipt(seenStory, { seenAt: lastSeenAt, lastSeenAt }));
  await advanceSeconds(2);
  expect(screen.getByRole('button', { name: /New$/ })).toHaveTextContent(/New.*Tooth/);
});

test('Older stories shows the next page', async () => {
  await renderMyStories();
  await pressAndWait('Older stories');
  expect(listTitles()).toEqual(['Picnic']);
  expect(screen.getByText('Page 2 of 2')).toBeOnTheScreen();
});

test('Newer stories returns to the previous page', async () => {
  await renderMyStories();
  await pressAndWait('Older stories');
  await pressAndWait('Newer stories');
  expect(listTitles()).toEqual(['Tooth', 'Birthday']);
});

test('a single page has no page buttons', async () => {
  await renderMyStories(STORIES.slice(0, 2));
  expect(screen.queryByRole('button', { name: /stories$/ })).toBeNull();
});

test('the previous page shows when the only story of the last page is deleted', async () => {
  const { server, stories } = await renderMyStories();
  await pressAndWait('Older stories');
  act(() => server.collections.stories.deleteRow(stories[0].id));
  await advanceSeconds(2);
  expect(listTitles()).toEqual(['Tooth', 'Birthday']);
});

test('a card opens its story', async () => {
  const { stories } = await renderMyStories();
  await pressControl(/Tooth/);
  expect(getCurrentRoute()).toMatchObject({
    name: 'StoryPlayer',
    params: { storyId: stories[1].id },
  });
});

test('without stories, it says where they will come from', async () => {
  await renderMyStories([]);
  expect(screen.getByText('No stories yet')).toBeOnTheScreen();
});
