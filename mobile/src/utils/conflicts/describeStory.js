const MAX_ORDER_THUMBNAIL_COUNT = 8;

const indexSlides = (story) => new Map(story?.slides?.map((slide) => [slide.mediaItemId, slide]));

function describeRecording({ recordingId, recording }, label) {
  return { label, identity: recordingId ?? null, recording };
}

/** Shows the slides that both versions have, from the first one whose position differs. */
function describeOrder(slides, otherSlides, translate) {
  const [ids, otherIds] = [slides, otherSlides].map((slidesById) =>
    [...slidesById.keys()].filter((id) => slides.has(id) && otherSlides.has(id)),
  );
  const movedIds = ids.filter((id, index) => id !== otherIds[index]);
  return {
    label: translate('conflicts.fields.photoOrder'),
    identity: movedIds.join(),
    mediaItems: movedIds.slice(0, MAX_ORDER_THUMBNAIL_COUNT).map((id) => slides.get(id).mediaItem),
  };
}

function describeSlides(story, otherStory, translate) {
  const [slides, otherSlides] = [story, otherStory].map(indexSlides);
  const slideLines = [...slides.values()].flatMap((slide, index) => {
    const number = index + 1;
    const voiceLabel = translate('stories.status.slideRecording', { number });
    return [
      {
        key: slide.mediaItemId,
        label: translate(`stories.itemNames.${slide.mediaItem.kind}`, { number }),
        text: slide.caption || translate('conflicts.values.noCaption'),
        mediaItems: [slide.mediaItem],
      },
      { key: `${slide.mediaItemId}:recording`, ...describeRecording(slide, voiceLabel) },
    ];
  });
  const removedLines = [...otherSlides.values()]
    .filter(({ mediaItemId }) => !slides.has(mediaItemId))
    .map(({ mediaItemId, mediaItem }) => ({
      key: mediaItemId,
      text: translate('conflicts.values.notInStory'),
      mediaItems: [mediaItem],
    }));
  return [...slideLines, ...removedLines, describeOrder(slides, otherSlides, translate)];
}

/** @returns {import('./describeVersions').Line[]} */
export function describeStory(story, otherStory, { locale: { translate } }) {
  const summaryLines = [
    { label: translate('stories.details.labels.title'), text: story.title },
    {
      label: translate('stories.photos.modesLabel'),
      text: translate(`stories.photos.modes.${story.mode}`),
    },
    {
      label: translate('stories.details.featured'),
      text: translate(story.featured ? 'common.yes' : 'common.no'),
    },
  ];
  // A story that was deleted from the list has only its summary.
  if (!story.slides || (otherStory && !otherStory.slides)) return summaryLines;
  return [
    ...summaryLines,
    { label: translate('stories.details.labels.narration'), text: story.narration },
    describeRecording(story, translate('conflicts.fields.voice')),
    ...describeSlides(story, otherStory, translate),
  ];
}
