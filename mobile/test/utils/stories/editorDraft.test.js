import fieldLimits from '../../../src/api/fieldLimits.json';
import { editorDraftSlice, selectAddableSlides } from '../../../src/store/editorDraftSlice';
import {
  buildMediaSlide,
  buildStoryDraft,
  createDraftFromStory,
  createEmptyDraft,
  describeGroupAlbum,
  findInvalidField,
  hasDraftContent,
} from '../../../src/utils/stories/storyDraft';

const {
  albumSelected,
  fieldsChanged,
  slideChanged,
  slideMoved,
  slidesAdded,
  slidesRemoved,
  slidesReversed,
  wholeAlbumSelected,
} = editorDraftSlice.actions;

const LIMITS = { ...fieldLimits.StoryWrite, ...fieldLimits.SlideWrite };
const SUMMER_ALBUM = describeGroupAlbum({ id: 'summer', title: 'Summer' });
const WINTER_ALBUM = describeGroupAlbum({ id: 'winter', title: 'Winter' });

function buildSlides(...ids) {
  return ids.map((id) => buildMediaSlide({ id }));
}

/** Applies actions to a draft with the slides a, b and c. */
function reduceDraft(...actions) {
  return [slidesAdded({ slides: buildSlides('a', 'b', 'c') }), ...actions].reduce(
    editorDraftSlice.reducer,
    createEmptyDraft('story', SUMMER_ALBUM),
  );
}

test.each([
  ['a move', slideMoved({ key: 'a', index: 2 }), 'bca'],
  ['a reversal', slidesReversed(), 'cba'],
  ['a removal', slidesRemoved(['b']), 'ac'],
  ['an insertion', slidesAdded({ slides: buildSlides('d'), index: 1 }), 'adbc'],
  ['adding a listed slide', slidesAdded({ slides: buildSlides('a') }), 'abc'],
  ['selecting the same album', albumSelected(SUMMER_ALBUM), 'abc'],
  ['selecting another album', albumSelected(WINTER_ALBUM), ''],
])('the slide order after %s', (_description, action, expectedKeys) => {
  expect(reduceDraft(action).slideKeys.join('')).toBe(expectedKeys);
});

test('selecting a removed photo again restores its caption', () => {
  const draft = reduceDraft(
    slideChanged({ key: 'a', caption: 'The lake' }),
    slidesRemoved(['a']),
    slidesAdded({ slides: buildSlides('a') }),
  );

  expect(draft.slidesByKey.a.caption).toBe('The lake');
});

test('a draft with no slides and no text has no content', () => {
  expect(hasDraftContent(reduceDraft(slidesRemoved(['a', 'b', 'c'])))).toBe(false);
});

test.each([
  ['', 'Summer'],
  ['Our holiday', 'Our holiday'],
])('a whole album turns the title "%s" into "%s"', (title, expectedTitle) => {
  expect(reduceDraft(fieldsChanged({ title }), wholeAlbumSelected([])).title).toBe(expectedTitle);
});

test('slides past maxSlideCount are not addable', () => {
  expect(selectAddableSlides(reduceDraft(), buildSlides('c', 'd', 'e'), 4)).toEqual({
    addableSlides: buildSlides('d'),
    isTruncated: true,
  });
});

test.each([
  ['photo', '', 'The lake'],
  ['album', 'Our summer', ''],
])('a new story in %s mode omits the other mode’s text', (mode, narration, caption) => {
  const draft = reduceDraft(
    fieldsChanged({ mode, narration: 'Our summer' }),
    slideChanged({ key: 'a', caption: 'The lake' }),
  );

  expect(buildStoryDraft(draft)).toMatchObject({ narration, slides: [{ caption }, {}, {}] });
});

test('an existing story keeps text that its mode does not show', () => {
  const story = { title: 'Lake', mode: 'photo', narration: 'Our summer', slides: buildSlides('a') };

  expect(buildStoryDraft(createDraftFromStory(story)).narration).toBe('Our summer');
});

test.each([
  ['a blank title', { title: '  ' }, '', { name: 'title' }],
  ['a title of 80 emoji', { title: '🎂'.repeat(80) }, '', null],
  ['a title of 81 letters', { title: 'a'.repeat(81) }, '', { name: 'title' }],
  ['a long narration', { mode: 'album', narration: 'a'.repeat(2001) }, '', { name: 'narration' }],
  ['a long caption', {}, 'a'.repeat(501), { name: 'caption', slideIndex: 2 }],
])('findInvalidField with %s', (_description, fields, caption, expectedField) => {
  const draft = reduceDraft(
    fieldsChanged({ title: 'Lake', ...fields }),
    slideChanged({ key: 'c', caption }),
  );

  expect(findInvalidField(buildStoryDraft(draft), LIMITS)).toEqual(expectedField);
});
