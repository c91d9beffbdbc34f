import { fireEvent, screen } from '@testing-library/react-native';
import { flushPromises, pressControl } from './controls';
import { advanceTime } from './dataRuntime';
import { createFakeServer } from './fakeServer';
import { renderScreen } from './renderScreen';

/** Tuesday, January 12, 2027, 10:24 in the group's zone. */
export const CURRENT_TIME = new Date('2027-01-12T10:24:00-05:00');

/** Renders a screen for a family whose server holds events and cards. render replaces renderScreen. */
export async function renderWithCalendar({
  events = [],
  cards = [],
  member = 'owner',
  render = renderScreen,
  ...options
}) {
  const server = createFakeServer();
  const family = server.addFamily();
  events.forEach((event) => server.collections.events.storeRow(family.group.id, event));
  cards.forEach((card) => server.collections.noticeCards.storeRow(family.group.id, card));
  return { ...family, ...(await render({ server, user: family[member], ...options })) };
}

/** Opens the date or time field with this label and picks value. */
export async function pickValue(label, value) {
  await pressControl(new RegExp(`^${label},`));
  fireEvent.changeText(screen.getByTestId(/-picker$/), value);
  await flushPromises();
}

export function advanceMinutes(minuteCount) {
  return advanceTime(minuteCount * 60_000);
}

/** Unlike advanceMinutes, renders after each minute, as a device does. */
export async function advanceEachMinute(minuteCount) {
  for (let index = 0; index < minuteCount; index += 1) await advanceMinutes(1);
}
