/** @typedef {import('./schema').components['schemas']['StatsRead']} Stats */

export function buildStatsQuery(client) {
  return { queryKey: ['stats'], queryFn: async () => (await client.get('/stats')).data };
}
