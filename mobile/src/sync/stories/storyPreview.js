import { logWarning } from '../../utils/logWarning';
import { buildStoryRow } from './storyWrites';

/** Presents a slide's sourceItem as a MediaItem. An unreadable video becomes its still image. */
async function buildPreviewItem(photoSources, { key, source, sourceItem }) {
  const { previewUri } = sourceItem;
  const stillItem = {
    ...sourceItem,
    id: key,
    kind: 'photo',
    uploadState: 'done',
    displayUrl: previewUri,
    thumbnailUrl: previewUri,
  };
  if (sourceItem.kind === 'photo') return stillItem;
  try {
    const { uri } = await photoSources[source].resolveItemFile(sourceItem);
    return { ...stillItem, kind: 'video', displayUrl: uri, posterUrl: previewUri };
  } catch (error) {
    logWarning(`Resolving the video of slide ${key} failed`, error);
    return stillItem;
  }
}

/** Builds a playable Story from a StoryDraft, without copying or queueing anything. */
export async function buildPreviewStory(runtime, draft) {
  const { photoSources } = runtime.services;
  const slides = await Promise.all(
    draft.slides.map(async (slide) => ({
      ...slide,
      mediaItem: slide.mediaItem ?? (await buildPreviewItem(photoSources, slide)),
    })),
  );
  return buildStoryRow(runtime, { ...draft, slides });
}
