export async function saveCountry(client, country) {
  await client.put('/group/country', { country });
}

export async function transferOwnership(client, userId) {
  await client.put('/group/owner', { userId });
}

export async function removeMember(client, userId) {
  await client.delete(`/group/members/${userId}`);
}

/** @returns {Promise<import('./profile').User>} */
export async function leaveGroup(client, { removeStories }) {
  return (await client.post('/group/leave', { removeStories })).data;
}
