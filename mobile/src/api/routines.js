import { defineResource } from './resource';

/** @typedef {import('./schema').components['schemas']['RoutineRead']} Routine */
/** @typedef {import('./schema').components['schemas']['RoutineCompletionRead']} RoutineCompletion */

export const ROUTINES = defineResource({ name: 'routines', path: '/routines' });

/** Disposable, because the server rejects only the replay of a completion that was deleted. */
export const ROUTINE_COMPLETIONS = defineResource({
  name: 'routineCompletions',
  path: '/routine-completions',
  isDisposable: true,
});
