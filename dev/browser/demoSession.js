const TOKEN_KEY = 'sessionToken';
const SETTINGS_KEY = 'settings';
const DEMO_SETTINGS = {
  isSetupComplete: true,
  weatherLocation: { name: 'Montréal', latitude: 45.5, longitude: -73.6 },
};

async function storeDemoToken(secureStorage, serverUrl, demoUser) {
  if (await secureStorage.getItem(TOKEN_KEY)) {
    return;
  }
  const response = await fetch(`${serverUrl}/dev/sessions`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ demoUser }),
  });
  if (!response.ok) {
    throw new Error(`POST /dev/sessions returned status ${response.status}`);
  }
  await secureStorage.setItem(TOKEN_KEY, (await response.json()).token);
}

/** Wraps `secureStorage` so that reads wait until `demoUser` has been signed in. */
export function addDemoSession(secureStorage, serverUrl, demoUser) {
  const signInAttempt = storeDemoToken(secureStorage, serverUrl, demoUser).catch((error) =>
    console.error(`Cannot sign in as demoUser ${demoUser}`, error),
  );
  return {
    ...secureStorage,
    getItem: (key) => signInAttempt.then(() => secureStorage.getItem(key)),
  };
}

/** Wraps `keyValueStorage` so that a device with no stored settings starts with DEMO_SETTINGS. */
export function addDemoSettings(keyValueStorage) {
  // redux-persist serializes each key of a slice separately.
  const entries = Object.entries(DEMO_SETTINGS).map(([key, value]) => [key, JSON.stringify(value)]);
  const defaultItems = { [SETTINGS_KEY]: JSON.stringify(Object.fromEntries(entries)) };
  return {
    ...keyValueStorage,
    getItem: async (key) => (await keyValueStorage.getItem(key)) ?? defaultItems[key] ?? null,
  };
}
