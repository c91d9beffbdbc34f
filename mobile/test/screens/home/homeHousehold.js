import { advanceTime } from '../../support/dataRuntime';
import { createFakeServer } from '../../support/fakeServer';

/** 10:24:30 a.m. on a Tuesday, in the stand-in device's zone. */
const START_TIME = new Date('2027-01-12T15:24:30Z');

export const MONTREAL = { name: 'Montréal', latitude: 45.5, longitude: -73.6 };

/** Sets the clock to the minute before instant, then runs the timers of that minute. */
export function advanceTimeTo(instant) {
  jest.setSystemTime(Date.parse(instant) - 60_000);
  return advanceTime(60_000);
}

/** Sets the clock, and creates a family on a fake server that has all of Home's routes. Its stories are seen. */
export function createHousehold({ storyCount = 0, events = [], cards = [], weather, group } = {}) {
  jest.setSystemTime(START_TIME);
  const server = createFakeServer();
  const { owner, senior } = server.addFamily({ group: { timeZone: 'America/Toronto', ...group } });
  const { events: eventCollection, noticeCards: cardCollection } = server.collections;

  for (let index = 0; index < storyCount; index += 1) {
    const { id } = server.addStory(owner, { title: `Story ${index}`, slideCount: 1 });
    const seenAt = server.getTimestamp();
    server.storeStoryReceipt({ id, groupId: owner.groupId }, { seenAt, lastSeenAt: seenAt });
  }
  events.forEach((event) =>
    eventCollection.storeRow(owner.groupId, { end: event.start, ...event }),
  );
  cards.forEach((card, order) => cardCollection.storeRow(owner.groupId, { ...card, order }));
  server.addRoute('GET /weather', () => ({
    current: { tempC: -4, code: 3, isDay: true, fetchedAt: START_TIME.toISOString(), ...weather },
  }));
  return { server, owner, senior };
}
