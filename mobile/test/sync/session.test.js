import { pairDevice, verifySignInCode } from '../../src/api/account/auth';
import { saveProfile } from '../../src/api/account/profile';
import { STORIES } from '../../src/api/stories';
import {
  selectIsAuthRejected,
  selectSessionStatus,
  selectUser,
} from '../../src/store/sessionSlice';
import { saveRow } from '../../src/sync/outbox/outboxWrites';
import { SYNC_INTERVAL_MS } from '../../src/sync/syncEngine';
import { MAX_RETRY_DELAY_MS } from '../../src/utils/taskScheduling';
import {
  advanceTime,
  createHousehold,
  DAY_MS,
  launchRuntime,
  NOTES,
  setUpDataTests,
  waitForCacheSave,
} from '../support/dataRuntime';
import { SIGN_IN_CODE } from '../support/fakeServer';

setUpDataTests();

const getStatus = (app) => selectSessionStatus(app.store.getState());
const getStoredToken = (device) => device.services.secureStorage.values.get('sessionToken');

async function launchTablet() {
  const household = createHousehold();
  household.server.addStory(household.owner, { title: 'Picnic' });
  const app = await launchRuntime(household.tablet);
  await waitForCacheSave();
  return { ...household, app };
}

async function launchRejectedTablet() {
  const context = await launchTablet();
  context.server.rejectSessions(context.senior, 'invalid_token');
  await saveRow(context.app, NOTES, { text: 'unsent' });
  await advanceTime();
  return context;
}

function redeemNewPairingCode({ app, server, owner }) {
  const fields = { code: server.addPairingCode(owner), timeZone: 'America/Toronto' };
  return app.session.signIn(() => pairDevice(app.anonymousClient, fields));
}

describe('401', () => {
  test('session_revoked clears the token, the cache and every file', async () => {
    const { app, server, senior, tablet } = await launchTablet();
    tablet.setOnline(false);
    await saveRow(app, NOTES, { text: 'unsent' });
    server.rejectSessions(senior, 'session_revoked');
    tablet.setOnline(true);
    await waitForCacheSave();

    expect(getStatus(app)).toBe('signedOut');
    expect(getStoredToken(tablet)).toBeUndefined();
    expect([...app.getRows(STORIES), ...app.getEntries()]).toEqual([]);
    expect([...tablet.services.files.contents.keys()]).toEqual([]);
  });

  test('invalid_token keeps the cached data, also across a restart', async () => {
    const app = await (await launchRejectedTablet()).app.restart();

    expect(getStatus(app)).toBe('signedIn');
    expect(selectIsAuthRejected(app.store.getState())).toBe(true);
    expect(app.getRows(STORIES)).toHaveLength(1);
  });

  test('pairing again after invalid_token sends the kept outbox', async () => {
    const context = await launchRejectedTablet();
    await redeemNewPairingCode(context);
    await advanceTime();

    expect(context.notes.appliedWrites).toMatchObject([{ text: 'unsent' }]);
  });

  test('the revocation that pairing again causes does not clear the device', async () => {
    const context = await launchTablet();
    const releaseResponse = context.tablet.holdNextResponse('POST /auth/pair');
    const pairing = redeemNewPairingCode(context);
    await advanceTime();
    releaseResponse();
    await pairing;
    await advanceTime();

    expect(getStatus(context.app)).toBe('signedIn');
    expect(context.server.getRequests('GET /stories/:id')).toHaveLength(1);
  });
});

describe('change of account', () => {
  test("another user neither sees nor sends the previous user's data", async () => {
    const { app, server, notes } = await launchRejectedTablet();
    const { email } = server.addUser();
    await app.session.signIn(() => verifySignInCode(app.anonymousClient, email, SIGN_IN_CODE));
    expect(app.getRows(STORIES)).toEqual([]);
    expect(app.localMedia.listFiles()).toEqual([]);

    await app.restart();

    expect(notes.appliedWrites).toEqual([]);
  });

  test("a new groupId from GET /me drops the previous group's data", async () => {
    const { app, server, senior } = await launchTablet();
    senior.groupId = server.addUser().groupId;
    server.notifyChange(senior.groupId, 'me');
    await advanceTime();

    expect(app.getRows(STORIES)).toEqual([]);
    expect(app.localMedia.listFiles()).toEqual([]);
  });

  test('a stored token of another user loads that user', async () => {
    const { app, server, owner, tablet } = await launchTablet();
    tablet.services.secureStorage.values.set('sessionToken', server.issueToken(owner));
    const nextApp = await app.restart();

    expect(selectUser(nextApp.store.getState()).id).toBe(owner.id);
  });

  test('a GET /me that answers during enrolment does not undo it', async () => {
    const { server } = createHousehold();
    const device = server.createDevice({ user: server.addUser({ role: null }) });
    const releaseProfile = device.holdNextResponse('GET /me');
    const releaseEnrolment = device.holdNextResponse('PUT /me');
    const app = await launchRuntime(device);
    app.session.updateUser(() => saveProfile(app.client, { displayName: 'Luc', role: 'family' }));
    releaseProfile();
    await advanceTime();
    const statuses = [];
    app.store.subscribe(() => statuses.push(getStatus(app)));
    releaseEnrolment();
    await advanceTime();

    expect(new Set(statuses.slice(statuses.indexOf('signedIn')))).toEqual(new Set(['signedIn']));
  });
});

describe('sign-out', () => {
  test('revokes the session on the server', async () => {
    const { server, phone } = createHousehold();
    const token = getStoredToken(phone);
    await (await launchRuntime(phone)).session.signOut();
    await advanceTime();

    expect(() => server.authenticate(token)).toThrow('session_revoked');
  });

  test('works offline', async () => {
    const { phone } = createHousehold();
    const app = await launchRuntime(phone);
    phone.setOnline(false);
    await app.session.signOut();

    expect(getStatus(await app.restart())).toBe('signedOut');
  });

  async function signOutOffline() {
    const household = createHousehold();
    const token = getStoredToken(household.phone);
    const app = await launchRuntime(household.phone);
    household.phone.setOnline(false);
    await app.session.signOut();
    await advanceTime();
    return { ...household, app, token };
  }

  test('made offline ends the session when the connection returns, after a restart', async () => {
    const { app, server, phone, token } = await signOutOffline();
    await app.restart();

    phone.setOnline(true);
    await advanceTime();

    expect(() => server.authenticate(token)).toThrow('session_revoked');
    expect([...phone.services.secureStorage.values.keys()]).toEqual([]);
  });

  test.each([
    { status: 503, code: 'service_unavailable' },
    { status: 403, code: 'unexpected_response' },
  ])('is sent again after $code', async (failure) => {
    const { server, phone, token } = await signOutOffline();
    server.failNext('POST /auth/sign-out', failure);

    phone.setOnline(true);
    await advanceTime(MAX_RETRY_DELAY_MS);

    expect(() => server.authenticate(token)).toThrow('session_revoked');
  });

  test('that is sent late spares the next session', async () => {
    const { app, server, phone, owner } = await signOutOffline();
    server.failNext('POST /auth/sign-out', { status: 503, code: 'service_unavailable' });
    phone.setOnline(true);
    phone.loseNextResponse('POST /auth/sign-out');
    await app.session.signIn(() =>
      verifySignInCode(app.anonymousClient, owner.email, SIGN_IN_CODE),
    );

    await advanceTime(3 * MAX_RETRY_DELAY_MS);

    expect(server.authenticate(getStoredToken(phone)).user).toBe(owner);
    expect(getStatus(app)).toBe('signedIn');
  });
});

describe('token renewal', () => {
  test.each([
    [6, 0],
    [7, 1],
  ])('a token that is %i days old is renewed %i times', async (dayCount, expectedCount) => {
    const { server } = await launchTablet();
    jest.setSystemTime(Date.now() + dayCount * DAY_MS);
    await advanceTime(3 * SYNC_INTERVAL_MS);

    expect(server.getRequests('POST /auth/renew')).toHaveLength(expectedCount);
  });

  test('90 days offline, a restart and a lost renewal response leave the device signed in', async () => {
    const { app, server, tablet } = await launchTablet();
    const previousToken = getStoredToken(tablet);
    tablet.setOnline(false);
    jest.setSystemTime(Date.now() + 90 * DAY_MS);
    const nextApp = await app.restart();
    tablet.loseNextResponse('POST /auth/renew');
    tablet.setOnline(true);
    await advanceTime(SYNC_INTERVAL_MS);

    expect(getStatus(nextApp)).toBe('signedIn');
    expect(server.getRequests('POST /auth/renew')).toHaveLength(2);
    expect(getStoredToken(tablet)).not.toBe(previousToken);
  });
});
