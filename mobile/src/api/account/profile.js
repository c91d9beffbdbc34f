/** @typedef {import('../schema').components['schemas']['UserRead']} User */

/** @returns {Promise<User>} */
async function fetchProfile(client, signal) {
  return (await client.get('/me', { signal })).data;
}

/** @returns {Promise<User>} */
export async function saveProfile(client, fields) {
  return (await client.put('/me', fields)).data;
}

/** @param uploadConfig The result of buildUploadConfig. */
export async function uploadProfilePhoto(client, userId, uploadConfig) {
  await client.post(`/group/members/${userId}/photo`, undefined, uploadConfig);
}

export async function deleteProfilePhoto(client, userId) {
  await client.delete(`/group/members/${userId}/photo`);
}

export function buildProfileQuery(client) {
  return { queryKey: ['me'], queryFn: ({ signal }) => fetchProfile(client, signal) };
}
