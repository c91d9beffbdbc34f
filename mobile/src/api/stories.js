import { defineResource } from './resource';

/** @typedef {import('./schema').components['schemas']['StorySummary']} StorySummary */
/** @typedef {import('./schema').components['schemas']['StoryRead']} Story */

export const STORIES = defineResource({
  name: 'stories',
  path: '/stories',
  fields: [
    'albumId',
    'title',
    'mode',
    'narration',
    'featured',
    'recordingId',
    'slides',
    'updatedAt',
  ],
  detailFields: ['narration', 'recordingId', 'recording', 'slides'],
  hasIdFilter: true,
});

export const PLAY_LOGS = defineResource({
  name: 'playLogs',
  path: '/play-logs',
  fields: ['storyId', 'startedAt', 'secondsWatched', 'trigger'],
  methods: ['PUT'],
  affectedNames: ['stats'],
  isDisposable: true,
});

export const STORY_REACTIONS = defineResource({
  name: 'storyReactions',
  path: '/story-reactions',
  fields: ['storyId'],
  methods: ['PUT'],
  affectedNames: [STORIES.name],
  isDisposable: true,
});
