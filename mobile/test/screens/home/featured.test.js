import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { NewMark } from '../../../src/components';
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

function measureLargeTile(width) {
  const nativeEvent = { layout: { width, height: 400 } };
  fireEvent(screen.getAllByRole(...TILE_QUERY)[0], 'layout', { nativeEvent });
}

test('the Watch button starts autoplay', async () => {
  await renderRotation({ storyCount: 1 });
  measureLargeTile(358);

  await pressControl('Watch');

  expect(getCurrentRoute()).toMatchObject({
    name: 'StoryPlayer',
    params: { trigger: 'featured', autoplay: true },
  });
});

describe('the large tile', () => {
  const getTopPhotoId = () => screen.UNSAFE_getAllByType(Image).at(-1).props.recyclingKey;

  async function renderLongStory(options) {
    const { server, owner, senior } = createHousehold(options);
    // The rotation starts with the newest story.
    await advanceTime(1000);
    const { slides } = server.addStory(owner, { title: 'Story long', slideCount: 9 });
    await renderScreen({ server, user: senior, route: 'Home', settings: { simpleMode: true } });
    await screen.findByText('Story long');
    await advanceTime(1000);
    return slides.map(({ mediaItem }) => mediaItem.id);
  }

  test('fades through its story’s photos', async () => {
    const photoIds = await renderLongStory();
    const shownIds = [getTopPhotoId()];

    for (let step = 0; step < 2; step += 1) {
      await advanceTime(10_500);
      shownIds.push(getTopPhotoId());
    }

    expect(shownIds).toEqual(photoIds.slice(0, 3));
  });

  test('resumes at the same photo when its story returns', async () => {
    const photoIds = await renderLongStory({ storyCount: 1 });

    for (let second = 0; second < 124; second += 1) await advanceTime(1000);

    expect(getTopPhotoId()).toBe(photoIds[5]);
  });
});

describe.each([false, true])('an unseen story, with simpleMode %s,', (simpleMode) => {
  const BUTTON_NAME = 'New from Claire, Story new';

  async function renderUnseenStory() {
    const household = await renderRotation({ settings: { simpleMode } });
    await publishStory(household, 'Story new');
    await screen.findByText('Story new');
    return household;
  }

  test('is marked New on its tile, and needs no other button', async () => {
    await renderUnseenStory();

    expect(screen.getByRole('button', { name: 'Story new, From Claire, New' })).toBeOnTheScreen();
    expect(screen.getAllByText('New')).toHaveLength(1);
    expect(screen.queryByRole('button', { name: BUTTON_NAME })).toBeNull();
  });

  test('has its mark at the bottom of the photo on a phone, clear of the faces', async () => {
    await renderUnseenStory();

    const markView = screen.UNSAFE_getByType(NewMark).findByType('View');
    expect(markView).toHaveStyle({ position: 'absolute', bottom: 12 });
  });

  test('has a button once it has rotated away, until it has been seen', async () => {
    await renderUnseenStory();
    await advanceTime(61_000);
    expect(getTitles()).not.toContain('Story new');

    await pressControl(BUTTON_NAME);
    await advanceTime(1000);
    await pressControl('Home');

    expect(getCurrentRoute().name).toBe('Home');
    expect(screen.queryByRole('button', { name: BUTTON_NAME })).toBeNull();
  });
});

test('an older unseen story gets the button once the newest has been seen', async () => {
  const { server, owner, senior } = createHousehold();
  server.addStory(owner, { title: 'Picnic', featured: false });
  await advanceTime(1000);
  server.addStory(owner, { title: 'Wedding' });
  await renderScreen({ server, user: senior, route: 'Home' });

  await pressControl('Wedding, From Claire, New');
  await advanceTime(1000);
  await pressControl('Home');

  expect(await screen.findByRole('button', { name: 'New from Claire, Picnic' })).toBeOnTheScreen();
});

test('an unseen story that is not featured has a button', async () => {
  const { server, owner, senior } = createHousehold();
  server.addStory(owner, { title: 'Picnic', featured: false });

  await renderScreen({ server, user: senior, route: 'Home' });

  expect(await screen.findByRole('button', { name: 'New from Claire, Picnic' })).toBeOnTheScreen();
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
