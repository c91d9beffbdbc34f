/**
 * Stands in for `permissions`. A request changes only an `undetermined` status, to
 * `requestResults[name]` or else `granted`.
 */
export function createPermissionsStandIn({
  defaultStatus = 'granted',
  statuses = {},
  requestResults = {},
} = {}) {
  const permissions = {
    statuses: { ...statuses },
    requestResults: { ...requestResults },
    requestedNames: [],
    openedSettingsCount: 0,
    getStatus: async (name) => permissions.statuses[name] ?? defaultStatus,
    async requestPermission(name) {
      permissions.requestedNames.push(name);
      if ((await permissions.getStatus(name)) === 'undetermined') {
        permissions.setStatus(name, permissions.requestResults[name] ?? 'granted');
      }
      return permissions.getStatus(name);
    },
    async openSystemSettings() {
      permissions.openedSettingsCount += 1;
    },
    setStatus(name, status) {
      permissions.statuses[name] = status;
    },
  };
  return permissions;
}
