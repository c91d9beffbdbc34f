import { randomUUID } from 'node:crypto';
import { createFakeServer } from '../../support/fakeServer';

export const ACTIVE_PLAN = {
  plan: 'share',
  planStatus: 'active',
  planExpiresAt: '2027-02-08T12:00:00Z',
  planGraceEndsAt: '2027-02-15T12:00:00Z',
};

/** Creates a server with Claire (owner), Marc (relative) and Margaret (senior). */
export function createPlansFamily(groupFields = ACTIVE_PLAN) {
  const server = createFakeServer();
  const { owner, senior, group } = server.addFamily({ group: groupFields });
  const relative = server.addUser({ displayName: 'Marc', groupId: group.id });
  return { server, owner, relative, senior, group };
}

/** Makes the server list an invite from each of owners, and returns the invites. */
export function serveReceivedInvites(server, ...owners) {
  const items = owners.map(({ displayName, email }) => ({
    id: randomUUID(),
    ownerName: displayName,
    ownerEmail: email,
  }));
  server.addRoute('GET /me/invites', () => ({ items }));
  return items;
}
