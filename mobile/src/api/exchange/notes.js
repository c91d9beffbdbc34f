import { defineResource } from '../resource';

/** @typedef {import('../schema').components['schemas']['NoteRead']} Note */

export const NOTES = defineResource({
  name: 'notes',
  path: '/notes',
  listParams: { includeExpiredUnseen: true },
});
