import { defineResource } from '../resource';

/** @typedef {import('../schema').components['schemas']['EventRead']} Event */

export const EVENTS = defineResource({
  name: 'events',
  path: '/events',
  fields: [
    'title',
    'start',
    'end',
    'allDay',
    'note',
    'reminderMin',
    'recurrence',
    'lastDate',
    'exceptions',
    'updatedAt',
  ],
  hasIdFilter: true,
});
