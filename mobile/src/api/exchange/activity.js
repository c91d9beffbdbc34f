import { defineResource } from '../resource';

/** @typedef {import('../schema').components['schemas']['ActivityItemRead']} ActivityItem */
/** @typedef {import('../schema').components['schemas']['TodayRead']} Today */

const ACTIVITY_PAGE_SIZE = 50;

/** Deleting the id of an open activity item closes it for this member. */
export const FOLLOW_UPS = defineResource({
  name: 'followUps',
  path: '/follow-ups',
  methods: ['DELETE'],
  affectedNames: ['activity', 'activityToday'],
  isDisposable: true,
});

/** @returns {Promise<{items: ActivityItem[], nextCursor: string | null}>} */
async function fetchActivityPage(client, cursor, signal) {
  const params = { cursor, limit: ACTIVITY_PAGE_SIZE };
  return (await client.get('/activity', { params, signal })).data;
}

export function buildActivityQuery(client) {
  return {
    queryKey: ['activity'],
    queryFn: ({ pageParam, signal }) => fetchActivityPage(client, pageParam, signal),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  };
}

/** @returns {Promise<Today>} */
async function fetchToday(client, signal) {
  return (await client.get('/activity/today', { signal })).data;
}

export function buildTodayQuery(client) {
  return { queryKey: ['activityToday'], queryFn: ({ signal }) => fetchToday(client, signal) };
}
