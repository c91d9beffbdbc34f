import {
  createNetworkStandIn,
  createPermissionsStandIn,
  createSharingStandIn,
} from 'veranda-mobile/test/standIns';

/** Makes the network stand-in follow the browser's online state. */
export function createBrowserNetwork(options) {
  const network = createNetworkStandIn({ isConnected: navigator.onLine, ...options });
  window.addEventListener('online', () => network.setConnected(true));
  window.addEventListener('offline', () => network.setConnected(false));
  return network;
}

/** Starts like a fresh install, and keeps the answers in localStorage under `storageKey`. */
export function createBrowserPermissions(storageKey, options) {
  const permissions = createPermissionsStandIn({
    defaultStatus: 'undetermined',
    ...options,
    statuses: { ...options?.statuses, ...JSON.parse(localStorage.getItem(storageKey)) },
  });
  const { setStatus } = permissions;
  permissions.setStatus = (name, status) => {
    setStatus(name, status);
    localStorage.setItem(storageKey, JSON.stringify(permissions.statuses));
  };
  return permissions;
}

/** Prints shared text to the console, because a desktop browser may have no share sheet. */
export function createBrowserSharing() {
  const sharing = createSharingStandIn();
  return {
    ...sharing,
    shareText(text) {
      console.info(`Shared text: ${text}`);
      return sharing.shareText(text);
    },
  };
}
