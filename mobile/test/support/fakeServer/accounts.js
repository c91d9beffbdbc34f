import { randomUUID } from 'node:crypto';
import { HttpError } from './router';

export const SIGN_IN_CODE = '123456';
const PAIRING_CODE_LIFETIME_MS = 30 * 60 * 1000;
const EARLIER_PAIRING_TIMESTAMP = '2026-01-01T12:00:00.000Z';
const PUBLIC = { isPublic: true };

function normalizeCode(code) {
  return code.replace(/[\s-]/g, '').toUpperCase();
}

/** Adds the sign-in, profile, group and pairing routes, and the factories for their data. */
export function installAccounts(server) {
  const pairingsByCode = new Map();
  const redemptionsByKey = new Map();
  let pairingCount = 0;

  function addGroup(owner, fields) {
    const group = {
      id: randomUUID(),
      ownerId: owner.id,
      seniorUserId: owner.role === 'senior' ? owner.id : null,
      plan: 'none',
      planStatus: 'none',
      planExpiresAt: null,
      phoneNumber: null,
      country: 'CA',
      timeZone: 'America/Toronto',
      ...fields,
    };
    server.groups.set(group.id, group);
    owner.groupId = group.id;
  }

  /** Adds a user. With a role and no groupId, the user owns a new group. */
  server.addUser = (fields) => {
    const user = {
      id: randomUUID(),
      email: `user${server.users.size + 1}@example.com`,
      displayName: 'Claire',
      language: 'en',
      role: 'family',
      groupId: null,
      relationship: null,
      photo: null,
      isPaired: false,
      pairedAt: null,
      createdAt: server.getTimestamp(),
      ...fields,
    };
    server.users.set(user.id, user);
    if (user.role && !user.groupId) addGroup(user);
    return user;
  };

  function addSenior(group, fields) {
    const senior = server.addUser({
      email: null,
      displayName: 'Margaret',
      role: 'senior',
      groupId: group.id,
      isPaired: true,
      pairedAt: EARLIER_PAIRING_TIMESTAMP,
      ...fields,
    });
    group.seniorUserId = senior.id;
    return senior;
  }

  /** Adds an owner, a paired senior and their group. `overrides` has fields under those keys. */
  server.addFamily = (overrides = {}) => {
    const owner = server.addUser({ relationship: 'daughter', ...overrides.owner });
    const group = Object.assign(server.groups.get(owner.groupId), overrides.group);
    return { owner, group, senior: addSenior(group, overrides.senior) };
  };

  server.addPairingCode = (owner, { displayName = 'Margaret', language = 'en' } = {}) => {
    pairingCount += 1;
    const code = `ACDE${3455 + pairingCount}`;
    pairingsByCode.set(code, { owner, profile: { displayName, language } });
    return code;
  };

  function getPairing(code) {
    const pairing = pairingsByCode.get(normalizeCode(code));
    if (!pairing) throw new HttpError(422, 'invalid_code');
    return pairing;
  }

  const buildRedemptionKey = ({ code, deviceKey }) => `${normalizeCode(code)}:${deviceKey}`;

  function redeemPairingCode(body, joiningUser) {
    const { code, timeZone, deviceKey } = body;
    const redemption = redemptionsByKey.get(buildRedemptionKey(body));
    if (redemption) return redemption.credentials;
    const { owner, profile } = getPairing(code);
    pairingsByCode.delete(normalizeCode(code));
    const group = server.groups.get(owner.groupId);
    const senior = server.users.get(group.seniorUserId) ?? joiningUser ?? addSenior(group);
    Object.assign(senior, profile, {
      groupId: group.id,
      isPaired: true,
      pairedAt: server.getTimestamp(),
      isAwaitingDevice: true,
    });
    Object.assign(group, { timeZone, seniorUserId: senior.id });
    server.rejectSessions(senior, 'session_revoked');
    server.notifyChange(group.id, 'group');
    const credentials = { token: server.issueToken(senior), user: senior };
    if (deviceKey) redemptionsByKey.set(buildRedemptionKey(body), { owner, profile, credentials });
    return credentials;
  }

  function previewPairingCode({ body }) {
    const { owner, profile } =
      redemptionsByKey.get(buildRedemptionKey(body)) ?? getPairing(body.code);
    if (body.expectedGroupId && body.expectedGroupId !== owner.groupId)
      throw new HttpError(422, 'code_of_other_group');
    return { ownerName: owner.displayName, seniorName: profile.displayName };
  }

  function verifySignInCode({ body }) {
    if (normalizeCode(body.code) !== SIGN_IN_CODE) throw new HttpError(422, 'invalid_code');
    const email = body.email.trim().toLowerCase();
    const user =
      [...server.users.values()].find((candidate) => candidate.email === email) ??
      server.addUser({ email, displayName: null, role: null });
    return { token: server.issueToken(user), user };
  }

  server.addRoute('POST /auth/code', () => undefined, PUBLIC);
  server.addRoute('POST /auth/verify', verifySignInCode, PUBLIC);
  server.addRoute('POST /auth/pair', ({ body }) => redeemPairingCode(body), PUBLIC);
  server.addRoute('POST /auth/pair/preview', previewPairingCode, PUBLIC);
  server.addRoute('POST /auth/renew', ({ user, session }) => ({
    token: server.issueToken(user, session.id),
  }));
  server.addRoute('POST /auth/sign-out', ({ session }) => {
    session.errorCode = 'session_revoked';
  });
  server.addRoute('POST /auth/sign-out-others', () => undefined);
  server.addRoute('GET /me', ({ user }) => user);
  server.addRoute('PUT /me', ({ user, body: { timeZone, country, role, ...profile } }) => {
    Object.assign(user, profile, { timeZone, role: user.role ?? role });
    if (!user.groupId) addGroup(user, { timeZone, country });
    server.notifyChange(user.groupId, 'me', 'group');
    return user;
  });
  server.addRoute('GET /group', ({ user, group }) => ({
    ...group,
    members: server
      .listMembers(group.id)
      .map((member) => ({ ...member, email: user.role === 'senior' ? null : member.email })),
  }));
  server.addRoute('POST /group/pairing-codes', ({ user, body }) => ({
    code: server.addPairingCode(user, body),
    expiresAt: new Date(server.getTimeMs() + PAIRING_CODE_LIFETIME_MS).toISOString(),
  }));
  server.addRoute('POST /group/join', ({ user, body }) => redeemPairingCode(body, user));
  server.addRoute('DELETE /group/senior-device', ({ group }) => {
    const senior = server.users.get(group.seniorUserId);
    Object.assign(senior, { isPaired: false, pairedAt: null });
    server.rejectSessions(senior, 'session_revoked');
    server.notifyChange(group.id, 'group');
  });
}
