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
import { SIGN_IN_CODE } from '../../support/fakeServer';

setUpDataTests();

const TIME_ZONE = 'America/Toronto';

function useAccount() {
  return {
    ...useSession(),
    ...useGroup(),
    ...usePairing(),
    ...useProfilePhoto(),
    ...useDeviceSettings(),
    ...useStories(),
  };
}

test('a new address signs in, enrols and owns a group', async () => {
  const { result } = await renderDataHook(createHousehold().server.createDevice(), useAccount);
  expect(result.current.status).toBe('signedOut');

  await performAction(() => result.current.verifySignInCode('new@example.com', SIGN_IN_CODE));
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

async function renderWithPairingCode() {
  const { server, phone } = createHousehold();
  const { result: ownerResult } = await renderDataHook(phone, useAccount);
  const { result } = await renderDataHook(server.createDevice(), useAccount);
  const { code } = await ownerResult.current.createPairingCode({
    displayName: 'Odile',
    language: 'fr',
  });
  return { result, code };
}

test('the preview of a pairing code names the owner and the senior', async () => {
  const { result, code } = await renderWithPairingCode();

  expect(await result.current.previewPairingCode(code)).toEqual({
    ownerName: 'Claire',
    seniorName: 'Odile',
  });
});

test("the owner's pairing code signs another device in as the senior", async () => {
  const { result, code } = await renderWithPairingCode();

  await performAction(() => result.current.pairDevice({ code, timeZone: TIME_ZONE }));

  expect(result.current).toMatchObject({ isSenior: true, senior: { displayName: 'Odile' } });
});

test("unpairing signs the senior's device out", async () => {
  const { phone, tablet } = createHousehold();
  const { result: ownerResult } = await renderDataHook(phone, useAccount);
  const { result } = await renderDataHook(tablet, useAccount);

  await performAction(ownerResult.current.unpairSeniorDevice);

  expect(result.current).toMatchObject({ status: 'signedOut', group: null });
});

test("joining another group replaces the previous group's data in mounted hooks", async () => {
  const { server } = createHousehold();
  const senior = server.addUser({ role: 'senior' });
  const nextOwner = server.addUser();
  server.addStory(senior, { title: 'Previous group' });
  server.addStory(nextOwner, { title: 'Next group' });
  const { result } = await renderDataHook(server.createDevice({ user: senior }), useAccount);

  await performAction(() =>
    result.current.joinGroup({ code: server.addPairingCode(nextOwner), timeZone: TIME_ZONE }),
  );

  expect(result.current.stories).toMatchObject([{ title: 'Next group' }]);
});

test('saveProfilePhoto gives the user a photo', async () => {
  const { result } = await renderDataHook(createHousehold().phone, useAccount);

  await performAction(() => result.current.saveProfilePhoto(buildPickedFiles(1)[0]));

  expect(result.current.user.photo.thumbnailUrl).toContain('/thumbnail/');
});

test('removeProfilePhoto removes the photo', async () => {
  const { result } = await renderDataHook(createHousehold().phone, useAccount);
  await performAction(() => result.current.saveProfilePhoto(buildPickedFiles(1)[0]));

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
