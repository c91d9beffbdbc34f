import { useSession } from '../../../src/context/SessionContext';
import { useGroup } from '../../../src/hooks/account/useGroup';
import { usePairing } from '../../../src/hooks/account/usePairing';
import { useProfilePhoto } from '../../../src/hooks/account/useProfilePhoto';
import { useDeviceSettings } from '../../../src/hooks/settings/useDeviceSettings';
import { useStories } from '../../../src/hooks/stories/useStories';
import { buildPickedFiles } from '../../standIns';
import {
  createHousehold,
  performAction,
  renderDataHook,
  setUpDataTests,
} from '../../support/dataRuntime';

setUpDataTests();

const PAIRING_CODE = 'ACDE3456';
const TIME_ZONE = 'America/Toronto';

function useAccount() {
  return {
    ...useSession(),
    ...useGroup(),
    ...usePairing(),
    ...useProfilePhoto(useSession().user?.id),
    ...useDeviceSettings(),
    ...useStories(),
  };
}

test('a new address signs in, enrols and owns a group', async () => {
  const { server } = createHousehold();
  server.acceptSignIn(server.addUser({ displayName: null, role: null }));
  const { result } = await renderDataHook(server.createDevice(), useAccount);
  expect(result.current.status).toBe('signedOut');

  await performAction(() => result.current.verifySignInCode('new@example.com', '123456'));
  expect(result.current.status).toBe('enrolling');

  await performAction(() =>
    result.current.saveProfile({
      displayName: 'Luc',
      language: 'fr',
      role: 'family',
      timeZone: TIME_ZONE,
      country: 'CA',
    }),
  );
  expect(result.current).toMatchObject({ status: 'signedIn', isOwner: true, hasActivePlan: false });
});

test('sign-in rejects with network_error when the server is unreachable', async () => {
  const { server } = createHousehold();
  const { result } = await renderDataHook(server.createDevice(), useAccount);
  server.setReachable(false);

  await expect(result.current.requestSignInCode('new@example.com', 'en')).rejects.toMatchObject({
    status: null,
    code: 'network_error',
  });
});

test('the preview of a pairing code names the owner and the senior', async () => {
  const { server } = createHousehold();
  const preview = { ownerName: 'Claire', seniorName: 'Odile' };
  server.addRoute('POST /auth/pair/preview', () => preview);
  const { result } = await renderDataHook(server.createDevice(), useAccount);

  expect(await result.current.previewPairingCode(PAIRING_CODE)).toEqual(preview);
});

test('a pairing code signs a device in as the senior', async () => {
  const { server, senior } = createHousehold();
  server.acceptSignIn(senior);
  const { result } = await renderDataHook(server.createDevice(), useAccount);

  await performAction(() => result.current.pairDevice({ code: PAIRING_CODE, timeZone: TIME_ZONE }));

  expect(result.current).toMatchObject({ isSenior: true, senior: { id: senior.id } });
});

test("unpairing signs the senior's device out", async () => {
  const { server, senior, tablet } = createHousehold();
  const { result } = await renderDataHook(tablet, useAccount);

  await performAction(() => server.rejectSessions(senior, 'session_revoked', 'unpaired'));

  expect(result.current).toMatchObject({ status: 'signedOut', group: null });
});

test("joining another group replaces the previous group's data in mounted hooks", async () => {
  const { server } = createHousehold();
  const senior = server.addUser({ role: 'senior' });
  const nextOwner = server.addUser();
  server.addStory(senior, { title: 'Previous group' });
  server.addStory(nextOwner, { title: 'Next group' });
  const { result } = await renderDataHook(server.createDevice({ user: senior }), useAccount);

  server.acceptSignIn({ ...senior, groupId: nextOwner.groupId });

  await performAction(() => result.current.joinGroup({ code: PAIRING_CODE, timeZone: TIME_ZONE }));

  expect(result.current.stories).toMatchObject([{ title: 'Next group' }]);
});

test('chooseProfilePhoto gives the user a photo', async () => {
  const { server, owner, phone } = createHousehold();
  const photo = server.addMediaItem(owner);
  server.addRoute('POST /group/members/:id/photo', () => server.updateUser(owner, { photo }).photo);
  const { result } = await renderDataHook(phone, useAccount);
  phone.services.mediaPicker.pickedFiles = buildPickedFiles(1);

  await performAction(result.current.chooseProfilePhoto);

  expect(result.current.user.photo.thumbnailUrl).toBe(photo.thumbnailUrl);
});

test('removeProfilePhoto removes the photo', async () => {
  const { server, owner, phone } = createHousehold();
  owner.photo = server.addMediaItem(owner);
  server.addRoute('DELETE /group/members/:id/photo', () => {
    server.updateUser(owner, { photo: null });
  });
  const { result } = await renderDataHook(phone, useAccount);

  await performAction(result.current.removeProfilePhoto);

  expect(result.current.user.photo).toBeNull();
});

test('sign-out keeps the display settings and resets the others', async () => {
  const { server, owner } = createHousehold();
  const device = server.createDevice({ user: owner, settings: { fontScale: 150, pinned: true } });
  const { result } = await renderDataHook(device, useAccount);

  await performAction(result.current.signOut);

  expect(result.current.settings).toMatchObject({ fontScale: 150, pinned: false });
});
