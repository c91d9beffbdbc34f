import { createSlice } from '@reduxjs/toolkit';

function setSlideKeys(draft, slideKeys) {
  const listedKeys = new Set(slideKeys);
  draft.slideKeys = [...listedKeys];
  for (const { key, caption, recording } of Object.values(draft.slidesByKey)) {
    if (!listedKeys.has(key) && !caption && !recording) delete draft.slidesByKey[key];
  }
}

function insertSlides(draft, slides, index) {
  for (const slide of slides) draft.slidesByKey[slide.key] ??= slide;
  setSlideKeys(draft, [
    ...draft.slideKeys.slice(0, index),
    ...slides.map(({ key }) => key),
    ...draft.slideKeys.slice(index),
  ]);
}

/** The edits of an EditorDraft. Each open editor has a store of its own. */
export const editorDraftSlice = createSlice({
  name: 'editorDraft',
  initialState: null,
  reducers: {
    fieldsChanged(draft, { payload: changes }) {
      Object.assign(draft, changes);
    },
    albumSelected(draft, { payload: album }) {
      if (draft.album?.key === album.key) return;
      setSlideKeys(draft, []);
      // The title that wholeAlbumSelected suggested does not carry over to another album.
      if (draft.title === draft.album?.title) draft.title = '';
      draft.album = album;
    },
    wholeAlbumSelected(draft, { payload: slides }) {
      insertSlides(draft, slides, draft.slideKeys.length);
      draft.title ||= draft.album.title ?? '';
    },
    slidesAdded(draft, { payload: { slides, index = draft.slideKeys.length } }) {
      insertSlides(draft, slides, index);
    },
    slidesRemoved(draft, { payload: keys }) {
      const removedKeys = new Set(keys);
      setSlideKeys(
        draft,
        draft.slideKeys.filter((key) => !removedKeys.has(key)),
      );
    },
    slidesReversed(draft) {
      draft.slideKeys.reverse();
    },
    slideChanged(draft, { payload: { key, ...changes } }) {
      Object.assign(draft.slidesByKey[key], changes);
    },
    slideMoved(draft, { payload: { key, index } }) {
      draft.slideKeys.splice(draft.slideKeys.indexOf(key), 1);
      draft.slideKeys.splice(index, 0, key);
    },
  },
});

/** Returns those of slides that draft lacks and has room for, and whether any had no room. */
export function selectAddableSlides({ slideKeys }, slides, maxSlideCount) {
  const listedKeys = new Set(slideKeys);
  const unlistedSlides = slides.filter(({ key }) => !listedKeys.has(key));
  const addableSlides = unlistedSlides.slice(0, maxSlideCount - slideKeys.length);
  return { addableSlides, isTruncated: addableSlides.length < unlistedSlides.length };
}
