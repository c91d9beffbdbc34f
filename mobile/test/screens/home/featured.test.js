import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createScreenReaderStandIn } from '../../standIns';
import { getCurrentRoute, pressControl } from '../../support/controls';
import { advanceTime } from '../../support/dataRuntime';
import { renderScreen } from '../../support/renderScreen';
import { createHousehold } from './homeHousehold';

const TILE_QUERY = ['button', { name: /From Claire$/ }];

function getTitles() {
  return screen.getAllByText(/^Story /).map(({ props }) => props.children);
}

async function renderRotation({ storyCount = 7, ...options } = {}) {
  const household = createHousehold({ storyCount });
  const app = await renderScreen({
    server: household.server,
    user: household.senior,
    route: 'Home',
    ...options,
  });
  const [firstTile] = await screen.findAllByRole(...TILE_QUERY);
  return { ...household, ...app, firstTile, initialTitles: getTitles() };
}

function publishStory({ server, owner }, title) {
  return act(async () => {
    server.addStory(owner, { title });
    server.notifyChange(owner.groupId, 'stories');
  });
}

test('a tile opens its story with the featured trigger', async () => {
  const { server } = await renderRotation({ storyCount: 1 });

  await pressControl('Story 0, From Claire');

  expect(getCurrentRoute()).toMatchObject({
    name: 'StoryPlayer',
    params: { storyId: server.collections.stories.listRows()[0].id, trigger: 'featured' },
  });
});

test('three other stories are shown after 60 seconds', async () => {
  const { initialTitles } = await renderRotation();

  await advanceTime(58_000);
  expect(getTitles()).toEqual(initialTitles);
  await advanceTime(2000);

  expect(new Set([...initialTitles, ...getTitles()]).size).toBe(6);
});

test('an offline restart resumes at the same stories', async () => {
  const { server, device, unmount } = await renderRotation();
  await advanceTime(61_000);
  const expectedTitles = getTitles();
  unmount();
  device.setOnline(false);

  await renderScreen({ server, device, route: 'Home' });

  expect(getTitles()).toEqual(expectedTitles);
});

test('a new story is shown first, at once', async () => {
  const household = await renderRotation();

  await publishStory(household, 'Story new');

  await waitFor(() => expect(getTitles()[0]).toBe('Story new'));
});

test('the tiles do not change until a press ends', async () => {
  const { firstTile, initialTitles, ...household } = await renderRotation();

  fireEvent(firstTile, 'pressIn');
  await publishStory(household, 'Story new');
  await advanceTime(90_000);
  expect(getTitles()).toEqual(initialTitles);
  fireEvent(firstTile, 'pressOut');

  await waitFor(() => expect(getTitles()[0]).toBe('Story new'));
});

describe('with a screen reader', () => {
  const renderWithScreenReader = () =>
    renderRotation({ services: { screenReader: createScreenReaderStandIn({ isEnabled: true }) } });

  test('the tiles do not change by themselves', async () => {
    const { initialTitles } = await renderWithScreenReader();

    await advanceTime(90_000);

    expect(getTitles()).toEqual(initialTitles);
  });

  test('an action shows other stories', async () => {
    const { firstTile, initialTitles } = await renderWithScreenReader();

    fireEvent(firstTile, 'accessibilityAction', { nativeEvent: { actionName: 'showOthers' } });

    await waitFor(() => expect(new Set([...initialTitles, ...getTitles()]).size).toBe(6));
  });
});

test('a family member with no story is invited to add one', async () => {
  const { server, owner } = createHousehold();

  await renderScreen({ server, user: owner, route: 'Home' });

  expect(await screen.findByRole('button', { name: 'Add your first story' })).toBeOnTheScreen();
});

test('a family member whose stories are all unfeatured is told so', async () => {
  const { server, owner } = createHousehold();
  server.addStory(owner, { featured: false });

  await renderScreen({ server, user: owner, route: 'Home' });

  expect(await screen.findByText(/^None of your stories/)).toBeOnTheScreen();
});
