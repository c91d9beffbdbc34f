import { pairDevice, verifySignInCode } from '../../src/api/account/auth';
import { saveProfile } from '../../src/api/account/profile';
import { NOTICE_CARDS } from '../../src/api/calendar/noticeCards';
import { STORIES } from '../../src/api/stories';
import { readPinRecord, writePinRecord } from '../../src/store/pinStorage';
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
  setUpDataTests,
  waitForCacheSave,
} from '../support/dataRuntime';
import { buildCardRow } from '../support/events';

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
  await saveRow(context.app, NOTICE_CARDS, buildCardRow({ value: 'unsent' }));
  await advanceTime();
  return context;
}

function pairAgain({ app, server, senior }) {
  const fields = { code: 'ACDE3456', timeZone: 'America/Toronto' };
  server.acceptSignIn(senior);
  return app.session.signIn(() => pairDevice(app.anonymousClient, fields));
}

function signInByEmail({ app, server }, user) {
  server.acceptSignIn(user);
  return app.session.signIn(() => verifySignInCode(app.anonymousClient, user.email, '123456'));
}

function listSignOutTokens(server) {
  return server.getRequests('POST /auth/sign-out').map(({ token }) => token);
}

describe('401', () => {
  test('session_revoked clears the token, the cache and every file', async () => {
    const { app, server, senior, tablet } = await launchTablet();
    tablet.setOnline(false);
    await saveRow(app, NOTICE_CARDS, buildCardRow({ value: 'unsent' }));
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
    await pairAgain(context);
    await advanceTime();

    expect(context.cards.appliedWrites).toMatchObject([{ value: 'unsent' }]);
  });

  test('the revocation that pairing again causes does not clear the device', async () => {
    const context = await launchTablet();
    const releaseResponse = context.tablet.holdNextResponse('POST /auth/pair');
    const pairing = pairAgain(context);
    context.server.rejectSessions(context.senior, 'session_revoked');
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
    const { app, server, cards } = await launchRejectedTablet();
    await signInByEmail({ app, server }, server.addUser());
    expect(app.getRows(STORIES)).toEqual([]);
    expect(app.localMedia.listFiles()).toEqual([]);

    await app.restart();

    expect(cards.appliedWrites).toEqual([]);
  });

  test("another user does not inherit a family member's PIN", async () => {
    const { server, owner } = createHousehold();
    const phone = server.createDevice({ user: owner });
    const app = await launchRuntime(phone);
    await writePinRecord(phone.services.secureStorage, { salt: 'salt', hash: 'hash' });
    server.rejectSessions(owner, 'invalid_token');

    await signInByEmail({ app, server }, server.addUser());

    expect(await readPinRecord(phone.services.secureStorage)).toBeNull();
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
    const profile = {
      displayName: 'Luc',
      language: 'en',
      role: 'family',
      timeZone: 'UTC',
      country: 'CA',
    };
    app.session.updateUser(() => saveProfile(app.client, profile));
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

    expect(listSignOutTokens(server)).toEqual([token]);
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

    expect(listSignOutTokens(server)).toEqual([token]);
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

    expect(listSignOutTokens(server)).toEqual([token, token]);
  });

  test('that is sent late does not revoke the next session', async () => {
    const { app, server, phone, owner, token } = await signOutOffline();
    server.failNext('POST /auth/sign-out', { status: 503, code: 'service_unavailable' });
    phone.setOnline(true);
    phone.loseNextResponse('POST /auth/sign-out');
    await signInByEmail({ app, server }, owner);

    await advanceTime(3 * MAX_RETRY_DELAY_MS);

    expect(new Set(listSignOutTokens(server))).toEqual(new Set([token]));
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

  test('a new token is renewed once when responses ask for it', async () => {
    const { server, tablet } = await launchTablet();
    const previousToken = getStoredToken(tablet);
    for (const route of ['GET /group/revisions', 'POST /auth/renew'])
      tablet.addNextResponseHeaders(route, { 'Veranda-Renew-Token': 'true' });

    await advanceTime(2 * SYNC_INTERVAL_MS);

    expect(server.getRequests('POST /auth/renew')).toHaveLength(1);
    expect(getStoredToken(tablet)).not.toBe(previousToken);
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
