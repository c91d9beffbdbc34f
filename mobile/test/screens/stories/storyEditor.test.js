import { screen, waitFor } from '@testing-library/react-native';
import { PlayLogger } from '../../../src/navigation/background/serverSync';
import { buildSourceItems } from '../../standIns';
import { fillField, getCurrentRoute, openRoute, pressControl } from '../../support/controls';
import { advanceTime } from '../../support/dataRuntime';
import { setAppState } from '../../support/playback';
import { renderScreen } from '../../support/renderScreen';
import {
  composeGalleryStory,
  renderNewStory,
  renderStory,
  waitForStoredStory,
} from './editorSteps';

const CAPTIONS = ['First', 'Second', 'Third'];

function buildCaptionedSlides(...captions) {
  return captions.map((caption) => ({ caption }));
}

test('a per-photo story is saved with the selected photos and their captions', async () => {
  const { server } = await renderNewStory();

  await pressControl(/^All photos/);
  await pressControl('Photo 3', 'checkbox');
  await pressControl('Photo 1', 'checkbox');
  await pressControl('Continue');
  await fillField('Title', ' Picnic ');
  await fillField('Caption for photo 2', 'The lake');
  await pressControl('Show on Home', 'switch');
  await pressControl('Save story');

  await waitForStoredStory(server, {
    title: 'Picnic',
    mode: 'photo',
    featured: false,
    slides: buildCaptionedSlides('', 'The lake'),
  });
});

test('saving a new story opens the Story List', async () => {
  const { server } = await renderNewStory();
  await composeGalleryStory();

  await pressControl('Save story');

  await waitForStoredStory(server, {});
  expect(getCurrentRoute().name).toBe('Stories');
});

test('params.albumId starts a story on that group album', async () => {
  const { server, story } = await renderStory('Stories');
  await openRoute('StoryEditor', { albumId: story.albumId });

  await pressControl('Whole album', 'radio');
  await pressControl('Continue');
  await fillField('Title', 'Summer');
  await fillField('Narration', 'Our summer');
  await pressControl('Save story');

  await waitFor(() =>
    expect(server.collections.stories.listRows()).toContainEqual(
      expect.objectContaining({ albumId: story.albumId, title: 'Summer', narration: 'Our summer' }),
    ),
  );
});

test.each([
  ['Title', ' ', 'Please fill this in.'],
  ['Caption for photo 2', 'a'.repeat(501), 'The caption of photo 2 is too long.'],
])('an invalid "%s" keeps the editor open', async (label, text, expectedMessage) => {
  await renderStory('StoryEditor');

  await fillField(label, text);
  await pressControl('Save story');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(getCurrentRoute().name).toBe('StoryEditor');
});

test('moved and removed slides are saved in their new order', async () => {
  const { server } = await renderStory('StoryEditor', { captions: CAPTIONS });

  await pressControl('Options for photo 3');
  await pressControl('Move earlier');
  await pressControl('Options for photo 1');
  await pressControl('Remove from story');
  await pressControl('Save story');

  await waitForStoredStory(server, { slides: buildCaptionedSlides('Third', 'Second') });
});

test('Undo returns a removed slide to its position', async () => {
  await renderStory('StoryEditor', { captions: CAPTIONS });
  await pressControl('Options for photo 2');
  await pressControl('Remove from story');

  await pressControl('Undo');

  expect(screen.getByLabelText('Caption for photo 2')).toHaveDisplayValue('Second');
});

test('a gallery photo can be added to a saved story', async () => {
  const { server } = await renderStory('StoryEditor', { captions: ['First'] });

  await pressControl('Add photos');
  await pressControl(/^All photos/);
  await pressControl('Photo 2', 'checkbox');
  await pressControl('Done');
  await pressControl('Save story');

  await waitForStoredStory(server, { slides: buildCaptionedSlides('First', '') });
});

describe('saving twelve photos of which two are not on the device', () => {
  let app;

  beforeEach(async () => {
    app = await renderNewStory();
    app.services.photoSources.local.unavailableRefs = new Set(['photo-2', 'photo-9']);
    await composeGalleryStory();
    await pressControl('Save story');
  });

  test('sends the other ten', async () => {
    expect((await waitForStoredStory(app.server, {})).slides).toHaveLength(10);
  });

  test('says why the two were skipped', async () => {
    expect(await screen.findAllByText(/^This photo isn’t on this device/)).toHaveLength(2);
  });
});

describe('Cancel during a slow copy', () => {
  /** The second photo's file stays pending until finishCopy() is called. */
  async function cancelSlowCopy() {
    const app = await renderNewStory();
    await composeGalleryStory();
    const gallery = app.services.photoSources.local;
    const { resolveItemFile } = gallery;
    let finishCopy;
    gallery.resolveItemFile = jest
      .fn(resolveItemFile)
      .mockImplementationOnce(resolveItemFile)
      .mockImplementationOnce(
        (item) =>
          new Promise((resolve) => {
            finishCopy = () => resolve(resolveItemFile(item));
          }),
      );
    await pressControl('Save story');
    await advanceTime();
    await pressControl('Cancel');
    return { ...app, gallery, finishCopy };
  }

  test('returns to the editor without waiting for the copy', async () => {
    await cancelSlowCopy();

    expect(await screen.findByRole('button', { name: 'Save story' })).toBeEnabled();
    expect(screen.queryByText(/went wrong/)).toBeNull();
  });

  test('copies no further photo and sends nothing', async () => {
    const { server, gallery, finishCopy } = await cancelSlowCopy();

    finishCopy();
    await advanceTime(1000);

    expect(gallery.resolveItemFile).toHaveBeenCalledTimes(2);
    expect(server.getRequests().filter(({ method }) => method !== 'GET')).toEqual([]);
  });
});

test('a story with no readable photo stays in the editor', async () => {
  const { services } = await renderNewStory();
  const externalRefs = buildSourceItems(12).map(({ externalRef }) => externalRef);
  services.photoSources.local.unavailableRefs = new Set(externalRefs);
  await composeGalleryStory();

  await pressControl('Save story');
  await pressControl('Keep editing');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Picnic');
});

test('a draft can be resumed after a restart', async () => {
  const { server, device, unmount } = await renderNewStory();
  await composeGalleryStory();
  await fillField('Caption for photo 1', 'The lake');
  await setAppState('background');
  unmount();

  await renderScreen({ server, device, route: 'Stories' });
  await pressControl('Resume');

  expect(screen.getByLabelText('Caption for photo 1')).toHaveDisplayValue('The lake');
});

test('saving deletes the draft', async () => {
  const { server } = await renderStory('StoryEditor');
  await fillField('Title', 'Lunch');
  await setAppState('inactive');

  await pressControl('Save story');

  await waitForStoredStory(server, { title: 'Lunch' });
  expect(screen.queryByText('Resume')).toBeNull();
});

test('leaving without a change creates no draft', async () => {
  await renderStory('StoryEditor');
  await screen.findByLabelText('Title');

  await openRoute('Stories');

  expect(screen.queryByText('Resume')).toBeNull();
});

describe('a preview', () => {
  let app;

  beforeEach(async () => {
    app = await renderNewStory({ element: <PlayLogger /> });
    await composeGalleryStory();
    await fillField('Caption for photo 1', 'The lake');
    await pressControl('Preview');
  });

  test('reads the unsaved caption', async () => {
    await waitFor(() => expect(app.services.speech.utterances.at(-1)?.text).toBe('The lake'));
  });

  test('logs no play', async () => {
    await screen.findByText('1 of 12');

    await openRoute('Stories');

    expect(app.server.getRequests('PUT /play-logs/:id')).toEqual([]);
  });
});
