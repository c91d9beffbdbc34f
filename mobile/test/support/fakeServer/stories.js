import { createHash } from 'node:crypto';
import { HttpError } from './router';

/** Adds stories, play logs, reactions, and the removal of a media item from its stories. */
export function installStories(server) {
  const { albums } = server.collections;

  function toDetail(story) {
    const slides = story.slides.map((slide) => ({
      recordingId: null,
      ...slide,
      mediaItem: server.readMediaItem(slide.mediaItemId),
      recording: server.readMediaItem(slide.recordingId),
    }));
    const content = JSON.stringify([story, slides.map(({ mediaItem }) => mediaItem.uploadState)]);
    return {
      recordingId: null,
      ...story,
      authorName: server.users.get(story.authorId).displayName,
      contentVersion: createHash('sha256').update(content).digest('hex'),
      cover: slides[0]?.mediaItem ?? null,
      reactionUserIds: reactions
        .listRows()
        .filter(({ storyId }) => storyId === story.id)
        .map(({ userId }) => userId),
      recording: server.readMediaItem(story.recordingId),
      slideCount: slides.length,
      slides,
    };
  }

  const stories = server.addCollection({
    name: 'stories',
    path: '/stories',
    toDetail,
    matchesQuery: ({ slides }, { mediaItemId }) =>
      !mediaItemId || slides.some((slide) => slide.mediaItemId === mediaItemId),
    toSummary(story) {
      const { narration, recordingId, recording, slides, ...summary } = toDetail(story);
      return summary;
    },
    prepareWrite({ body, user }, storedStory) {
      if (!albums.getRow(body.albumId) && !albums.isDeleted(body.albumId))
        throw new HttpError(404, 'not_found');
      const mediaItemIds = [body, ...body.slides].flatMap(({ mediaItemId, recordingId }) => [
        mediaItemId,
        recordingId,
      ]);
      const mediaIds = mediaItemIds.filter((id) => id && !server.mediaItems.has(id));
      if (mediaIds.length > 0) throw new HttpError(422, 'media_missing', { mediaIds });
      return { authorId: storedStory?.authorId ?? user.id };
    },
  });

  function prepareStoryEvent({ body, user }) {
    if (!stories.getRow(body.storyId)) throw new HttpError(404, 'not_found');
    return { userId: user.id };
  }

  server.addCollection({ name: 'playLogs', path: '/play-logs', prepareWrite: prepareStoryEvent });
  const reactions = server.addCollection({
    name: 'storyReactions',
    path: '/story-reactions',
    affectedNames: ['stories'],
    prepareWrite: prepareStoryEvent,
  });

  /** Adds a story on a new group album and returns its detail. `captions` is indexed by slide. */
  server.addStory = (
    author,
    { captions = [], slideCount = captions.length || 3, ...fields } = {},
  ) => {
    const album = server.addAlbum(author, { itemCount: slideCount });
    const story = stories.storeRow(author.groupId, {
      albumId: album.id,
      authorId: author.id,
      title: 'A day at the lake',
      mode: 'photo',
      narration: '',
      featured: true,
      slides: album.items.map(({ id }, index) => ({
        mediaItemId: id,
        caption: captions[index] ?? '',
      })),
      ...fields,
    });
    return toDetail(story);
  };

  /** Deletes an album with its items, as another device would. */
  server.deleteAlbum = (albumId) => {
    for (const item of server.mediaItems.values()) {
      if (item.albumId === albumId) server.mediaItems.delete(item.id);
    }
    albums.deleteRow(albumId);
  };

  server.addRoute('DELETE /media/:id', ({ params, user, group }) => {
    const isOtherSlide = ({ mediaItemId }) => mediaItemId !== params.id;
    const listingStories = stories
      .listRows(group.id)
      .filter(({ slides }) => !slides.every(isOtherSlide));
    const blockingStory = listingStories.find(
      ({ authorId, mode }) => mode === 'photo' && authorId !== user.id,
    );
    if (blockingStory && user.id !== group.ownerId)
      throw new HttpError(422, 'media_in_use', { storyTitle: blockingStory.title });
    for (const story of listingStories) {
      stories.storeRow(group.id, { ...story, slides: story.slides.filter(isOtherSlide) });
    }
    server.mediaItems.delete(params.id);
    server.notifyChange(group.id, 'albums', 'albumMedia');
  });
}
