import { randomUUID } from 'node:crypto';
import { createFakeServer } from './index';

export const ACTIVE_PLAN = {
  plan: 'share',
  planStatus: 'active',
  planExpiresAt: '2027-02-08T12:00:00Z',
  planGraceEndsAt: '2027-02-15T12:00:00Z',
};

/** Creates a fake server that also has the purchase, invite, membership and privacy routes. */
export function createPlansServer() {
  const server = createFakeServer();
  const invitesById = new Map();

  function moveUser(user, groupId) {
    user.groupId = groupId;
    // addUser gives a user with no groupId a new group.
    return Object.assign(user, server.addUser(user));
  }

  function acceptInvite(user, inviteId) {
    const { groupId } = invitesById.get(inviteId);
    invitesById.delete(inviteId);
    return moveUser(user, groupId);
  }

  function deleteInvite({ params }) {
    invitesById.delete(params.id);
  }

  function listInvites(predicate) {
    return { items: [...invitesById.values()].filter(predicate) };
  }

  server.addInvite = (owner, email) => {
    const invite = {
      id: randomUUID(),
      email,
      expiresAt: '2027-01-16T12:00:00Z',
      isExpired: false,
      isInviteeSenior: [...server.users.values()].some(
        (user) => user.email === email && user.role === 'senior',
      ),
      groupId: owner.groupId,
      ownerName: owner.displayName,
      ownerEmail: owner.email,
    };
    invitesById.set(invite.id, invite);
    return invite;
  };

  server.cancelInvite = ({ id }) => invitesById.delete(id);

  server.addRoute('POST /group/purchases', ({ group, body }) => {
    const [, plan, planStatus] = body.receipt.split(':');
    return Object.assign(group, ACTIVE_PLAN, { plan, planStatus });
  });
  server.addRoute('POST /group/invites', ({ user, body }) => server.addInvite(user, body.email));
  server.addRoute('GET /group/invites', ({ group }) =>
    listInvites(({ groupId }) => groupId === group.id),
  );
  server.addRoute('GET /me/invites', ({ user }) =>
    listInvites(({ email }) => email === user.email),
  );
  server.addRoute('DELETE /group/invites/:id', deleteInvite);
  server.addRoute('DELETE /me/invites/:id', deleteInvite);
  server.addRoute('POST /me/invites/:id/accept', ({ user, params }) =>
    acceptInvite(user, params.id),
  );
  server.addRoute('PUT /group/country', ({ group, body }) => {
    group.country = body.country;
  });
  server.addRoute('PUT /group/owner', ({ group, body }) => {
    group.ownerId = body.userId;
  });
  server.addRoute('DELETE /group/members/:id', ({ params }) => {
    moveUser(server.users.get(params.id), null);
  });
  server.addRoute('POST /group/leave', ({ user }) => moveUser(user, null));
  server.addRoute('POST /group/export/links', () => ({ url: 'https://veranda.test/export' }));
  server.addRoute('DELETE /me', ({ user }) => server.rejectSessions(user, 'session_revoked'));
  return server;
}

/** Creates that server with Claire (owner), Marc (relative) and Margaret (senior). */
export function createPlansFamily(groupFields = ACTIVE_PLAN) {
  const server = createPlansServer();
  const { owner, senior, group } = server.addFamily({ group: groupFields });
  const relative = server.addUser({ displayName: 'Marc', groupId: group.id });
  return { server, owner, relative, senior, group };
}
