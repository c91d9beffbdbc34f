/** @typedef {import('../schema').components['schemas']['GroupRead']} Group */

/** @returns {Promise<Group>} */
async function fetchGroup(client, signal) {
  return (await client.get('/group', { signal })).data;
}

/** @returns {Promise<Record<string, number>>} A resource that has never changed is absent. */
export async function fetchRevisions(client) {
  return (await client.get('/group/revisions')).data.revisions;
}

/** @returns {Promise<{code: string, expiresAt: string}>} */
export async function createPairingCode(client, { displayName, language }) {
  return (await client.post('/group/pairing-codes', { displayName, language })).data;
}

export async function unpairSeniorDevice(client) {
  await client.delete('/group/senior-device');
}

/** @returns {Promise<import('./auth').Credentials>} */
export async function joinGroup(client, { code, timeZone }, deviceKey) {
  return (await client.post('/group/join', { code, timeZone, deviceKey })).data;
}

export function buildGroupQuery(client) {
  return { queryKey: ['group'], queryFn: ({ signal }) => fetchGroup(client, signal) };
}
