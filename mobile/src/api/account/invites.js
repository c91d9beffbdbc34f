/** @typedef {import('../schema').components['schemas']['SentInviteRead']} SentInvite */
/** @typedef {import('../schema').components['schemas']['ReceivedInviteRead']} ReceivedInvite */

/** @returns {Promise<SentInvite[]>} */
export async function fetchSentInvites(client) {
  return (await client.get('/group/invites')).data.items;
}

/** @returns {Promise<SentInvite>} */
export async function sendInvite(client, { email, language }) {
  return (await client.post('/group/invites', { email, language })).data;
}

export async function revokeInvite(client, inviteId) {
  await client.delete(`/group/invites/${inviteId}`);
}

/** @returns {Promise<ReceivedInvite[]>} */
export async function fetchReceivedInvites(client) {
  return (await client.get('/me/invites')).data.items;
}

/** @returns {Promise<import('./profile').User>} */
export async function acceptInvite(client, inviteId) {
  return (await client.post(`/me/invites/${inviteId}/accept`)).data;
}

export async function declineInvite(client, inviteId) {
  await client.delete(`/me/invites/${inviteId}`);
}
