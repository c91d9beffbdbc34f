import { findTextViolation } from '../text';

/**
 * The Story Editor's state, which is plain JSON.
 * @typedef {object} EditorDraft
 * @property {string} id The story's id. A new story has it from the start, so it is created once.
 * @property {boolean} isNew
 * @property {object | null} [baseRow] For a stored story, the version that the draft started from.
 * @property {SourceAlbum | null} album The album that the story is based on.
 * @property {'album' | 'photo'} mode
 * @property {string} title
 * @property {string} narration
 * @property {object | null} recording
 * @property {boolean} featured
 * @property {string[]} slideKeys The slides in order.
 * @property {Object<string, object>} slidesByKey Also holds removed slides that had a caption or a
 *   recording, so that selecting the photo again restores them.
 *
 * @typedef {object} SourceAlbum
 * @property {string} key
 * @property {string} [id] Present for an album that the server has.
 * @property {string} [source] `group`, or a key of services.photoSources.
 * @property {string} [externalRef]
 */

/** Followed by a story's id, this is the key of its EditorDraft in the drafts slice. */
export const DRAFT_KEY_PREFIX = 'story:';

export function describeGroupAlbum({ id, title, itemCount, cover }) {
  return { key: id, id, source: 'group', title, itemCount, cover };
}

export function describeSourceAlbum(source, album) {
  return { key: `${source}:${album.externalRef}`, source, ...album };
}

export function buildMediaSlide(mediaItem, { caption = '', recording = null } = {}) {
  return { key: mediaItem.id, mediaItem, caption, recording };
}

export function buildSourceSlide(source, sourceItem) {
  const key = `${source}:${sourceItem.externalRef}`;
  return { key, source, sourceItem, caption: '', recording: null };
}

/** @returns {EditorDraft} */
export function createEmptyDraft(id, album = null) {
  return {
    id,
    isNew: true,
    album,
    mode: 'photo',
    title: '',
    narration: '',
    recording: null,
    featured: true,
    slideKeys: [],
    slidesByKey: {},
  };
}

/** @returns {EditorDraft} */
export function createDraftFromStory(story) {
  const { id, albumId, mode, title, narration, recording, featured } = story;
  const slidesByKey = Object.fromEntries(
    story.slides.map((slide) => [slide.mediaItem.id, buildMediaSlide(slide.mediaItem, slide)]),
  );
  return {
    id,
    isNew: false,
    album: { key: albumId, id: albumId },
    mode,
    title,
    narration,
    recording,
    featured,
    slideKeys: Object.keys(slidesByKey),
    slidesByKey,
  };
}

export function hasDraftContent({ title, narration, recording, slidesByKey }) {
  return Boolean(title || narration || recording) || Object.keys(slidesByKey).length > 0;
}

/** Converts an EditorDraft to the StoryDraft of saveStory. */
export function buildStoryDraft({ isNew, album, slideKeys, slidesByKey, ...fields }) {
  // Only a new story can switch modes, which hides the text that was entered in the other mode.
  const hiddenStoryFields = isNew && fields.mode === 'photo' && { narration: '', recording: null };
  const hiddenSlideFields = isNew && fields.mode === 'album' && { caption: '', recording: null };
  return {
    ...fields,
    albumId: album.id,
    sourceAlbum: album,
    title: fields.title.trim(),
    narration: fields.narration.trim(),
    ...hiddenStoryFields,
    slides: slideKeys
      .map((key) => slidesByKey[key])
      .map((slide) => ({ ...slide, caption: slide.caption.trim(), ...hiddenSlideFields })),
  };
}

/** Returns the first invalid field of a StoryDraft as `{name, slideIndex?}`, or null. */
export function findInvalidField(storyDraft, limits) {
  const name = ['title', 'narration'].find((fieldName) =>
    findTextViolation(storyDraft[fieldName], limits[fieldName]),
  );
  if (name) return { name };
  const slideIndex = storyDraft.slides.findIndex(({ caption }) =>
    findTextViolation(caption, limits.caption),
  );
  return slideIndex === -1 ? null : { name: 'caption', slideIndex };
}
