/** @typedef {import('../schema').components['schemas']['UserRead']} User */
/** @typedef {{token: string, user: User}} Credentials */

export async function requestSignInCode(client, email, language) {
  await client.post('/auth/code', { email, language });
}

/** @returns {Promise<Credentials>} */
export async function verifySignInCode(client, email, code, deviceKey) {
  return (await client.post('/auth/verify', { email, code, deviceKey })).data;
}

/** @returns {Promise<Credentials>} */
export async function pairDevice(client, { code, timeZone }, deviceKey) {
  return (await client.post('/auth/pair', { code, timeZone, deviceKey })).data;
}

/** @returns {Promise<{ownerName: string, seniorName: string}>} */
export async function previewPairingCode(client, { code, expectedGroupId }, deviceKey) {
  return (await client.post('/auth/pair/preview', { code, expectedGroupId, deviceKey })).data;
}

/** @returns {Promise<string>} */
export async function renewToken(client) {
  return (await client.post('/auth/renew')).data.token;
}

/** token is a parameter because the client has none after a sign-out. */
export async function revokeSession(client, token) {
  await client.post('/auth/sign-out', undefined, { headers: { Authorization: `Bearer ${token}` } });
}

export async function revokeOtherSessions(client) {
  await client.post('/auth/sign-out-others');
}
