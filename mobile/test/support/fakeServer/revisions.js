/** Adds the revision counters, and the methods that announce a change. */
export function addRevisions(server) {
  const revisionsByGroupId = new Map();

  /** Raises a counter without an event, and returns that event's payload. */
  server.raiseRevision = (groupId, resource) => {
    const revisions = revisionsByGroupId.get(groupId) ?? {};
    const previousRevision = revisions[resource] ?? 0;
    const revision = previousRevision + 1;
    revisionsByGroupId.set(groupId, { ...revisions, [resource]: revision });
    return { resource, previousRevision, revision };
  };

  server.notifyRowChange = (groupId, resource, rowId) =>
    server.emitToGroup(groupId, 'resource:changed', {
      ...server.raiseRevision(groupId, resource),
      rowId,
    });

  server.notifyChange = (groupId, ...resourceNames) =>
    resourceNames.forEach((resource) => server.notifyRowChange(groupId, resource));

  server.addRoute('GET /group/revisions', ({ user }) => ({
    revisions: revisionsByGroupId.get(user.groupId) ?? {},
  }));
}
