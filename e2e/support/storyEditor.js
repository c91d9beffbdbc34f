export const GRANTED_PERMISSIONS = { permissions: { defaultStatus: 'granted' } };

/** Returns the Story Editor's actions on page. */
export function createStoryEditor(page, translate) {
  const getControl = (role, key, values) =>
    page.getByRole(role, { name: translate(key, values), exact: true });
  const pressButton = (key, values) => getControl('button', key, values).click();
  const selectOption = (key) => getControl('radio', key).click();
  const openAlbum = (title) => page.getByRole('button', { name: `${title},` }).click();
  const openList = () => getControl('tab', 'common.tabs.stories').click();
  const fillTitle = (title) => getControl('textbox', 'stories.details.labels.title').fill(title);
  const fillCaption = (number, caption) =>
    getControl('textbox', 'stories.slides.caption', { number }).fill(caption);

  async function openNewStory() {
    await openList();
    await pressButton('stories.list.newLabels.stories');
  }

  /** Fills in a per-photo story from all of a gallery album; `Family` has 12 photos. */
  async function composeStory({ albumTitle = 'Family', title, captions = [] }) {
    await openNewStory();
    await openAlbum(albumTitle);
    await pressButton('stories.photos.selectAll');
    await pressButton('common.continue');
    await fillTitle(title);
    for (const [index, caption] of captions.entries()) await fillCaption(index + 1, caption);
  }

  return {
    composeStory,
    fillCaption,
    fillTitle,
    getControl,
    openAlbum,
    openList,
    openNewStory,
    pressButton,
    saveStory: () => pressButton('stories.details.save'),
    selectOption,
  };
}
