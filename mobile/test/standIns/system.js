import { createEmitter } from './emitter';

function createStateStandIn(initialState) {
  const { subscribe, emitEvent, getListenerCount } = createEmitter();
  let state = initialState;
  return {
    subscribe,
    getListenerCount,
    getState: async () => state,
    setState(changes) {
      state = { ...state, ...changes };
      emitEvent(state);
    },
  };
}

/** Stands in for `network`. Like NetInfo, it reports the current state to each new listener. */
export function createNetworkStandIn({ isConnected = true } = {}) {
  const { subscribe, emitEvent, getListenerCount } = createEmitter();
  const network = {
    isConnected,
    getListenerCount,
    subscribe(listener) {
      listener(network.isConnected);
      return subscribe(listener);
    },
    setConnected(nextIsConnected) {
      network.isConnected = nextIsConnected;
      emitEvent(nextIsConnected);
    },
  };
  return network;
}

export function createBatteryStandIn(initialState) {
  return createStateStandIn({ level: 0.8, isCharging: false, ...initialState });
}

export function createScreenReaderStandIn({ isEnabled = false } = {}) {
  const announcedTexts = [];
  return {
    ...createStateStandIn({ isEnabled }),
    announcedTexts,
    announceText(text) {
      if (isEnabled) announcedTexts.push(text);
    },
    focusView() {},
  };
}

export function createBacklightStandIn() {
  const backlight = {
    isDimmed: false,
    async setDimmed(isDimmed) {
      backlight.isDimmed = isDimmed;
    },
  };
  return backlight;
}

/** Stands in for `homeApp`, whose user always chooses Veranda. isHomeApp is null on iOS. */
export function createHomeAppStandIn({ isHomeApp = false } = {}) {
  const homeApp = createStateStandIn({ isHomeApp });
  let settingsOpenCount = 0;
  return {
    ...homeApp,
    getSettingsOpenCount: () => settingsOpenCount,
    requestHomeRole: async () => homeApp.setState({ isHomeApp: true }),
    async releaseHomeRole() {
      if (isHomeApp !== null) homeApp.setState({ isHomeApp: false });
    },
    async openSystemSettings() {
      settingsOpenCount += 1;
    },
  };
}

/** Stands in for `pinning`. As on iOS, an app cannot start or stop `guidedAccess`. */
export function createPinningStandIn({ mechanism = 'screenPinning', isPinned = false } = {}) {
  const pinning = createStateStandIn({ mechanism, isPinned });

  async function requestPinned(nextIsPinned) {
    if (mechanism === 'screenPinning') {
      pinning.setState({ isPinned: nextIsPinned });
    }
  }

  return {
    ...pinning,
    startPinning: () => requestPinned(true),
    stopPinning: () => requestPinned(false),
  };
}

export function createKeepAwakeStandIn() {
  const activeTags = new Set();
  return {
    async activateKeepAwake(tag) {
      activeTags.add(tag);
    },
    async deactivateKeepAwake(tag) {
      activeTags.delete(tag);
    },
    getActiveTags: () => [...activeTags],
  };
}

/** Stands in for `location`. Set `coordinates` to null to make the lookup reject. */
export function createLocationStandIn({
  coordinates = { latitude: 45.5019, longitude: -73.5674 },
} = {}) {
  const locationStandIn = {
    coordinates,
    async getCoordinates() {
      if (!locationStandIn.coordinates) {
        throw new Error('The current position is unavailable');
      }
      return locationStandIn.coordinates;
    },
  };
  return locationStandIn;
}

export function createLocalizationStandIn(localeInfo) {
  return {
    getLocaleInfo: () => ({
      language: 'en',
      region: 'CA',
      timeZone: 'America/Toronto',
      ...localeInfo,
    }),
  };
}

export function createSharingStandIn() {
  const sharing = {
    sharedTexts: [],
    openedUrls: [],
    async shareText(text) {
      sharing.sharedTexts.push(text);
    },
    async openUrl(url) {
      sharing.openedUrls.push(url);
    },
  };
  return sharing;
}

export function createSplashScreenStandIn() {
  const splashScreen = {
    isVisible: true,
    hideSplashScreen() {
      splashScreen.isVisible = false;
    },
  };
  return splashScreen;
}

/** Stands in for `crypto` with a non-cryptographic hash, which settles under fake timers. */
export function createCryptoStandIn() {
  return {
    generateSalt: async () => crypto.randomUUID(),
    hashSecret: async (secret, salt) =>
      [...`${salt}:${secret}`]
        .reduce((hash, character) => (Math.imul(hash, 31) + character.codePointAt(0)) >>> 0, 7)
        .toString(16),
  };
}
