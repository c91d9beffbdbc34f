import { waitFor } from '@testing-library/react-native';
import { fillField, pressControl } from '../../support/controls';
import { createFakeServer } from '../../support/fakeServer';
import { renderScreen } from '../../support/renderScreen';

export function renderNewStory(options) {
  return renderScreen({ route: 'StoryEditor', ...options });
}

/** Renders route, as the group's owner, for a story of theirs with storyFields. */
export async function renderStory(route, storyFields, options) {
  const server = createFakeServer();
  const { owner, senior } = server.addFamily();
  const story = server.addStory(owner, { title: 'Picnic', ...storyFields });
  const params = { storyId: story.id };
  return {
    owner,
    senior,
    story,
    ...(await renderScreen({ server, user: owner, route, params, ...options })),
  };
}

/** Goes from the first step to a titled story with every gallery photo. */
export async function composeGalleryStory() {
  await pressControl(/^All photos/);
  await pressControl('Select all');
  await pressControl('Continue');
  await fillField('Title', 'Picnic');
}

export function waitForStoredStory(server, expectedFields) {
  return waitFor(() => {
    const stories = server.collections.stories.listRows();
    expect(stories).toMatchObject([expectedFields]);
    return stories[0];
  });
}

/** Changes the media item of the second slide of a story from renderStory. */
export function updateSecondMediaItem({ server, owner, story }, changes) {
  const { mediaItemId } = story.slides[1];
  Object.assign(server.mediaItems.get(mediaItemId), changes);
  server.collections.stories.storeRow(owner.groupId, { id: story.id });
  return server.readMediaItem(mediaItemId);
}
