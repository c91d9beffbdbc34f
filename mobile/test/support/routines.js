import { act } from '@testing-library/react-native';
import { advanceTime } from './dataRuntime';
import { createFakeServer } from './fakeServer';
import { renderScreen } from './renderScreen';

/** A Tuesday. */
export const TODAY = '2027-01-12';

/** Returns the Date at which the group's clock reads timeOfDay. */
export const buildInstant = (timeOfDay, date = TODAY) => new Date(`${date}T${timeOfDay}:00-05:00`);

/** Renders at timeOfDay for a family with routines, of which each holds overrides for addRoutine. */
export async function renderWithRoutines(
  timeOfDay,
  { routines = [{}], member = 'owner', render = renderScreen, prepare, ...options } = {},
) {
  jest.setSystemTime(buildInstant(timeOfDay));
  const server = createFakeServer();
  const family = server.addFamily();
  const rows = routines.map((fields) => server.addRoutine(family.group, fields));
  const household = { ...family, server, routine: rows[0] };
  prepare?.(household);
  const app = await render({ server, user: family[member], ...options });
  await advanceTime();
  return { ...household, ...app };
}

/** Makes a change on the server, and lets the device fetch it. */
export async function changeRemotely(change) {
  await act(async () => change());
  await advanceTime(1000);
}
