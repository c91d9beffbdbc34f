import { act, screen } from '@testing-library/react-native';
import { getCurrentRoute, openRoute } from '../../support/controls';
import {
  advanceSeconds,
  pressAndWait,
  renderPlayer,
  renderWithStory,
} from '../../support/playback';

async function editSlides({ server, story, owner }, selectSlides) {
  const { stories } = server.collections;
  const row = stories.getRow(story.id);
  act(() => {
    stories.storeRow(owner.groupId, { ...row, slides: selectSlides(row.slides) });
  });
  await advanceSeconds(2);
}

test('Next and Back change the slide and its caption', async () => {
  await renderPlayer();
  await pressAndWait('Next');
  await pressAndWait('Next');
  await pressAndWait('Back');
  expect(screen.getByText('2 of 3')).toBeOnTheScreen();
  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('Finish on the last slide returns a family member to Home', async () => {
  await renderPlayer({ member: 'owner', story: { slides: [{}, {}] } });
  await pressAndWait('Next');
  await pressAndWait('Finish');
  expect(getCurrentRoute().name).toBe('Home');
});

test('a preview of unsaved gallery items returns to the screen that opened it', async () => {
  await renderWithStory({ member: 'owner' });
  const sourceItem = { externalRef: 'IMG_1', kind: 'photo', previewUri: 'ph://IMG_1' };
  await openRoute('Profile');
  await openRoute('StoryPreview', {
    story: { mode: 'photo', slides: [{ sourceItem }, { sourceItem }] },
  });
  await pressAndWait('Next');
  await pressAndWait('Finish');
  expect(getCurrentRoute().name).toBe('Profile');
});

test('a story of 1,000 slides mounts only the current slide and its neighbours', async () => {
  await renderWithStory({ member: 'owner' });
  const slides = Array.from({ length: 1000 }, (_, index) => ({
    sourceItem: { externalRef: `IMG_${index}`, previewUri: `ph://IMG_${index}` },
  }));
  await openRoute('StoryPreview', { story: { mode: 'photo', slides } });
  await pressAndWait('Next');
  expect(
    screen.getAllByLabelText(/^Photo \d+ of 1000/, { includeHiddenElements: true }),
  ).toHaveLength(3);
});

test('a downloaded story shows its first photo offline, before any timer runs', async () => {
  const { device, story } = await renderWithStory();
  act(() => device.setOnline(false));
  await openRoute('StoryPlayer', { storyId: story.id, trigger: 'featured' });
  const images = screen.getByLabelText('Photo 1 of 3').findAll(({ props }) => props.source?.uri);
  expect(images[0].props.source.uri).toMatch(/^file:.*display/);
});

describe('an edit that removes an earlier slide', () => {
  let app;

  beforeEach(async () => {
    app = await renderPlayer();
    await pressAndWait('Next');
    await editSlides(app, (slides) => slides.slice(1));
  });

  test('keeps the current slide on screen', () => {
    expect(screen.getByText('1 of 2')).toBeOnTheScreen();
  });

  test('does not restart the narration', () => {
    expect(app.listSpokenTexts()).toEqual(['First', 'Second']);
  });
});

test('the last remaining slide shows when an edit removes the current one', async () => {
  const app = await renderPlayer();
  await pressAndWait('Next');
  await editSlides(app, (slides) => slides.slice(0, 1));
  expect(screen.getByText('First')).toBeOnTheScreen();
});

describe('a story that is deleted while open', () => {
  let app;

  beforeEach(async () => {
    app = await renderPlayer();
    act(() => app.server.collections.stories.deleteRow(app.story.id));
    await advanceSeconds(2);
  });

  test('says so', () => {
    expect(screen.getByText('This story has been removed')).toBeOnTheScreen();
  });

  test('stops its narration', () => {
    expect(app.services.speech.isSpeaking()).toBe(false);
  });
});

test.each([
  ['senior', 'This story isn’t here yet'],
  ['owner', 'Retry'],
])('a story that is not on the offline device of the %s shows "%s"', async (member, text) => {
  const { device, server, owner } = await renderWithStory({ member });
  act(() => device.setOnline(false));
  await openRoute('StoryPlayer', { storyId: server.addStory(owner).id, trigger: 'featured' });
  await advanceSeconds(10);
  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('Next on the last slide asks the senior for an answer', async () => {
  await renderPlayer({ story: { slides: [{}, {}] } });
  await pressAndWait('Next');
  await pressAndWait('Next');
  expect(screen.getByText('Answer Claire?')).toBeOnTheScreen();
});

test('Answer on a story of one photo asks the senior for an answer', async () => {
  await renderPlayer({ story: { slides: [{}] } });
  await pressAndWait('Answer');
  expect(screen.getByText('Answer Claire?')).toBeOnTheScreen();
});

test('the next of several arrivals follows the answer page', async () => {
  const { server, owner, story, finishSpeaking } = await renderWithStory({
    story: { slides: [{}] },
  });
  const nextStory = await act(async () => server.addStory(owner, { captions: ['Next story'] }));
  await openRoute('StoryPlayer', { storyId: story.id, nextStoryIds: [nextStory.id] });
  await advanceSeconds(1);
  await pressAndWait('Answer');
  await finishSpeaking();
  await advanceSeconds(15);
  expect(screen.getByText('Next story')).toBeOnTheScreen();
});
