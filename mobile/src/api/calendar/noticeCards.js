import { defineResource } from '../resource';

/** @typedef {import('../schema').components['schemas']['NoticeCardRead']} NoticeCard */

export const NOTICE_CARDS = defineResource({
  name: 'noticeCards',
  path: '/notice-cards',
});
