import { defineResource } from '../resource';

/** @typedef {import('../schema').components['schemas']['ReplyWrite']} ReplyWrite */
/** @typedef {import('../schema').components['schemas']['StoryReceiptRead']} StoryReceipt */

export const REPLIES = defineResource({ name: 'replies', path: '/replies', methods: ['PUT'] });

export const DELIVERIES = defineResource({
  name: 'deliveries',
  path: '/deliveries',
  methods: ['PUT'],
  isDisposable: true,
});

/** A receipt has the id of its story. */
export const STORY_RECEIPTS = defineResource({
  name: 'storyReceipts',
  path: '/story-receipts',
  methods: ['GET'],
  hasIdFilter: true,
});
