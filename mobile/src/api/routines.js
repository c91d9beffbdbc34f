import { defineResource } from './resource';

/** @typedef {import('./schema').components['schemas']['RoutineRead']} Routine */
/** @typedef {import('./schema').components['schemas']['RoutineCompletionRead']} RoutineCompletion */

export const ROUTINES = defineResource({ name: 'routines', path: '/routines' });

/** The server refuses only the replay of a completion that was undone, which needs no message. */
export const ROUTINE_COMPLETIONS = defineResource({
  name: 'routineCompletions',
  path: '/routine-completions',
  isDisposable: true,
});
