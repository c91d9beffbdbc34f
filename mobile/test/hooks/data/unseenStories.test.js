import { useMarkStorySeen } from '../../../src/hooks/exchange/useStorySeenTimes';
import { useUnseenStoryIds } from '../../../src/hooks/exchange/useUnseenStoryIds';
import {
  createHousehold,
  performAction,
  renderDataHook,
  setUpDataTests,
} from '../../support/dataRuntime';

setUpDataTests();

const useSubject = () => ({ unseenIds: useUnseenStoryIds(), markStorySeen: useMarkStorySeen() });

test('a story is unseen until its receipt has a seen time', async () => {
  const { server, owner, tablet } = createHousehold();
  const [seenStory, deliveredStory] = [server.addStory(owner), server.addStory(owner)];
  const time = server.getTimestamp();
  const items = [
    { id: seenStory.id, deliveredAt: time, seenAt: time, lastSeenAt: time },
    { id: deliveredStory.id, deliveredAt: time, seenAt: null, lastSeenAt: null },
  ];
  server.addRoute('GET /story-receipts', () => ({ items }));

  const { result } = await renderDataHook(tablet, useSubject);

  expect([...result.current.unseenIds]).toEqual([deliveredStory.id]);
});

test('a play counts as seen before the server has it', async () => {
  const { server, owner, tablet } = createHousehold();
  const story = server.addStory(owner);
  const { result } = await renderDataHook(tablet, useSubject);
  expect(result.current.unseenIds.has(story.id)).toBe(true);

  await performAction(() => result.current.markStorySeen(story.id));

  expect(result.current.unseenIds.size).toBe(0);
});

test('nothing is unseen while the receipts are unknown', async () => {
  const { server, owner, tablet } = createHousehold();
  server.addStory(owner);
  server.failNext('GET /story-receipts', { status: 503, code: 'service_unavailable' });

  const { result } = await renderDataHook(tablet, useSubject);

  expect(result.current.unseenIds.size).toBe(0);
});

test('nothing is unseen on a family phone', async () => {
  const { server, owner, phone } = createHousehold();
  server.addStory(owner);

  const { result } = await renderDataHook(phone, useSubject);

  expect(result.current.unseenIds.size).toBe(0);
});
