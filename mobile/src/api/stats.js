/** @typedef {import('./schema').components['schemas']['StatsRead']} Stats */

export function buildStatsQuery(client) {
  return {
    queryKey: ['stats'],
    queryFn: async ({ signal }) => (await client.get('/stats', { signal })).data,
  };
}
