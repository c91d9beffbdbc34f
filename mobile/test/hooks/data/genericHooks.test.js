import { NOTICE_CARDS } from '../../../src/api/calendar/noticeCards';
import { useSession } from '../../../src/context/SessionContext';
import { useStoryActions } from '../../../src/hooks/stories/useStoryActions';
import { useCollection } from '../../../src/hooks/sync/useCollection';
import { useDraft } from '../../../src/hooks/sync/useDraft';
import { useFailedWrites } from '../../../src/hooks/sync/useFailedWrites';
import { usePersistedState } from '../../../src/hooks/sync/usePersistedState';
import { useSocketEvent } from '../../../src/hooks/sync/useSocket';
import { useSyncStatus } from '../../../src/hooks/sync/useSyncStatus';
import { DRAFT_SAVE_DELAY_MS } from '../../../src/sync/draftWriter';
import { ANDROID_MAX_VALUE_LENGTH } from '../../standIns';
import {
  advanceTime,
  createHousehold,
  HOUR_MS,
  performAction,
  renderDataHook,
  setUpDataTests,
  silenceStorageErrors,
} from '../../support/dataRuntime';
import { buildCardRow } from '../../support/events';

setUpDataTests();

async function renderOnPhone(useHook) {
  const household = createHousehold();
  const view = await renderDataHook(household.phone, useHook);
  async function restartApp() {
    view.unmount();
    await advanceTime();
    return (await renderDataHook(household.phone, useHook)).result;
  }
  return { ...household, result: view.result, restartApp };
}

describe('useCollection', () => {
  const useCards = () => ({
    ...useCollection(NOTICE_CARDS),
    ...useFailedWrites(NOTICE_CARDS.name),
    ...useSyncStatus(),
  });

  test('a row saved offline is pending until the device reconnects', async () => {
    const { phone, result } = await renderOnPhone(useCards);
    await performAction(() => phone.setOnline(false));
    await performAction(() => result.current.saveRow(buildCardRow({ value: 'new' })));
    expect(result.current).toMatchObject({
      rows: [{ isPending: true }],
      isOnline: false,
      unsentCount: 1,
    });

    await performAction(() => phone.setOnline(true));

    expect(result.current).toMatchObject({
      rows: [{ value: 'new' }],
      isOnline: true,
      unsentCount: 0,
    });
  });

  test('a first load without a connection reports network_error', async () => {
    const { phone } = createHousehold();
    phone.setOnline(false);
    const { result } = await renderDataHook(phone, useCards);

    expect(result.current).toMatchObject({
      rows: [],
      isLoading: false,
      error: { code: 'network_error' },
    });
  });

  test('a rejected write is listed until it is discarded', async () => {
    const { server, result } = await renderOnPhone(useCards);
    server.failNext('PUT /notice-cards/:id', { status: 403, code: 'plan_required' });
    await performAction(() => result.current.saveRow(buildCardRow({ value: 'new' })));
    expect(result.current).toMatchObject({
      failedCount: 1,
      failedWrites: [{ error: { code: 'plan_required' } }],
    });

    await performAction(() => result.current.discardWrite(result.current.failedWrites[0]));

    expect(result.current).toMatchObject({ failedCount: 0, rows: [] });
  });
});

describe('useDraft', () => {
  const useStoryDraft = () => ({ ...useDraft('story:new'), ...useSession(), ...useStoryActions() });

  test('a draft over 2 MB survives a restart', async () => {
    const { result, restartApp } = await renderOnPhone(useStoryDraft);
    result.current.saveDraft({ text: 'x'.repeat(ANDROID_MAX_VALUE_LENGTH + 1) });

    expect((await restartApp()).current.initialDraft.text).toHaveLength(
      ANDROID_MAX_VALUE_LENGTH + 1,
    );
  });

  test('clearDraft also cancels a save that is still waiting', async () => {
    const { result, restartApp } = await renderOnPhone(useStoryDraft);
    result.current.saveDraft({ title: 'Picnic' });
    await performAction(result.current.clearDraft);

    expect((await restartApp()).current.initialDraft).toBeNull();
  });

  test('a failed write sets hasSaveFailed', async () => {
    silenceStorageErrors();
    const { phone, result } = await renderOnPhone(useStoryDraft);
    phone.services.files.capacityBytes = 0;
    result.current.saveDraft({ title: 'Picnic' });
    await advanceTime(DRAFT_SAVE_DELAY_MS);

    expect(result.current.hasSaveFailed).toBe(true);
  });

  test("a recording's file is kept as long as a draft holds it", async () => {
    const { phone, result } = await renderOnPhone(useStoryDraft);
    const recording = await result.current.storeRecording({
      uri: 'file:///cache/voice.m4a',
      mimeType: 'audio/mp4',
    });
    result.current.saveDraft({ recording });
    await advanceTime(HOUR_MS);
    expect(phone.services.files.contents.has(recording.path)).toBe(true);

    await performAction(result.current.clearDraft);
    await advanceTime(HOUR_MS);

    expect(phone.services.files.contents.has(recording.path)).toBe(false);
  });

  test('a save that is waiting at sign-out writes nothing', async () => {
    const { phone, result } = await renderOnPhone(useStoryDraft);
    result.current.saveDraft({ title: 'Picnic' });
    await performAction(result.current.signOut);
    await advanceTime(DRAFT_SAVE_DELAY_MS);

    expect(phone.services.files.contents.size).toBe(0);
  });
});

test('usePersistedState keeps its value across a restart', async () => {
  const { result, restartApp } = await renderOnPhone(() => usePersistedState('rotationIndex', 3));
  const [, setValue] = result.current;
  await performAction(() => setValue((index) => index + 1));

  const [value] = (await restartApp()).current;
  expect(value).toBe(4);
});

test('useSocketEvent receives events after a reconnect', async () => {
  const onRing = jest.fn();
  const { server, owner } = await renderOnPhone(() => useSocketEvent('call:ring', onRing));
  await performAction(() => server.setReachable(false));
  await performAction(() => server.setReachable(true));
  await performAction(() => server.emitToUser(owner, 'call:ring', { callId: 'call-1' }));

  expect(onRing.mock.calls).toEqual([[{ callId: 'call-1' }]]);
});
