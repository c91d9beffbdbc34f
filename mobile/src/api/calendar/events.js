import { defineResource } from '../resource';

/** @typedef {import('../schema').components['schemas']['EventRead']} Event */

export const EVENTS = defineResource({
  name: 'events',
  path: '/events',
  hasIdFilter: true,
});
