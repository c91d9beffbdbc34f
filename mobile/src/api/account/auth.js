/** @typedef {import('../schema').components['schemas']['UserRead']} User */
/** @typedef {{token: string, user: User}} Credentials */

export async function requestSignInCode(client, email, language) {
  await client.post('/auth/code', { email, language });
}

/** @returns {Promise<Credentials>} */
export async function verifySignInCode(client, email, code) {
  return (await client.post('/auth/verify', { email, code })).data;
}

/** @returns {Promise<Credentials>} */
export async function pairDevice(client, { code, timeZone }) {
  return (await client.post('/auth/pair', { code, timeZone })).data;
}

/** @returns {Promise<{ownerName: string, seniorName: string}>} */
export async function previewPairingCode(client, code) {
  return (await client.post('/auth/pair/preview', { code })).data;
}

/** @returns {Promise<string>} */
export async function renewToken(client) {
  return (await client.post('/auth/renew')).data.token;
}

export async function revokeSession(client) {
  await client.post('/auth/sign-out');
}
