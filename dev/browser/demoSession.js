const TOKEN_KEY = 'sessionToken';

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
