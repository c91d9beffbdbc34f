import { defineResource } from './resource';

/** @typedef {import('./schema').components['schemas']['StorySummary']} StorySummary */
/** @typedef {import('./schema').components['schemas']['StoryRead']} Story */

export const STORIES = defineResource({
  name: 'stories',
  path: '/stories',
  detailFields: ['narration', 'recordingId', 'recording', 'slides'],
  hasIdFilter: true,
});

// This request blocks a confirmation dialog, which falls back to the cache after the timeout.
const LOOKUP_TIMEOUT_MS = 5000;

/** Builds the query for the summaries of the stories that show a media item. */
export function buildStoriesByMediaItemQuery(client, mediaItemId) {
  const config = { params: { mediaItemId }, timeout: LOOKUP_TIMEOUT_MS };
  return {
    queryKey: ['storiesByMediaItem', mediaItemId],
    queryFn: async () => (await client.get('/stories', config)).data.items,
    gcTime: 0,
    meta: { isEphemeral: true },
  };
}

export const PLAY_LOGS = defineResource({
  name: 'playLogs',
  path: '/play-logs',
  methods: ['PUT'],
  affectedNames: ['stats'],
  isDisposable: true,
});

export const STORY_REACTIONS = defineResource({
  name: 'storyReactions',
  path: '/story-reactions',
  methods: ['PUT'],
  affectedRow: { resourceName: STORIES.name, idField: 'storyId' },
  isDisposable: true,
});
