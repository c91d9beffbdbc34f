/** @returns {Promise<string>} A signed URL that is valid for five minutes. */
export async function createExportUrl(client) {
  return (await client.post('/group/export/links')).data.url;
}

export async function deleteAccount(client, { removeStories }) {
  await client.delete('/me', { params: { removeStories } });
}
