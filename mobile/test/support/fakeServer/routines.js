import { randomUUID } from 'node:crypto';
import { ROUTINES } from '../../../src/api/routines';
import { createCollection } from './collections';

const ROUTINE_DEFAULTS = {
  title: 'Morning pills',
  note: null,
  timeOfDay: '08:00',
  days: [0, 1, 2, 3, 4, 5, 6],
  enabled: true,
  alertsWhenMissed: true,
  activeSince: '2026-01-01T12:00:00Z',
};

/** Serves routines and their completions, and adds server.addRoutine and server.addCompletion. */
export function addRoutineRoutes(server) {
  const routines = createCollection(server, ROUTINES, (row) => ({ ...ROUTINE_DEFAULTS, ...row }));
  server.collections.routines = routines;
  server.completions = [];

  server.addRoutine = (group, fields) =>
    routines.storeRow(group.id, { ...ROUTINE_DEFAULTS, ...fields });

  /** Returns the stored completion, which is an earlier one when the date is done already. */
  server.addCompletion = (member, fields) => {
    const storedCompletion = server.completions.find(
      ({ routineId, date }) => routineId === fields.routineId && date === fields.date,
    );
    if (storedCompletion) return storedCompletion;
    const defaults = { id: randomUUID(), completedAt: server.getTimestamp(), memberId: member.id };
    server.completions.push({ ...defaults, ...fields });
    server.notifyChange(member.groupId, 'routineCompletions');
    return server.completions.at(-1);
  };

  server.addRoute('GET /routine-completions', () => ({ items: server.completions }));
  server.addRoute('PUT /routine-completions/:id', ({ user, params, body }) =>
    server.addCompletion(user, { ...params, ...body }),
  );
  server.addRoute('DELETE /routine-completions/:id', ({ user, params }) => {
    server.completions = server.completions.filter(({ id }) => id !== params.id);
    server.notifyChange(user.groupId, 'routineCompletions');
  });
}
