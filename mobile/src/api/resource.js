/**
 * Describes a REST collection. It is plain JSON, because every outbox entry stores a copy.
 * @typedef {object} Resource
 * @property {string} name The first element of the query key, as sent in `resource:changed`.
 * @property {string} path The collection's path; a row is at `${path}/${id}`.
 * @property {string[]} fields The row's keys that a PUT sends. `updatedAt` is set on each save.
 * @property {string[]} methods The supported methods. Without GET, no list is cached.
 * @property {string[]} detailFields The keys that the list omits and `GET ${path}/${id}` has.
 * @property {string[]} affectedNames Other resources to refetch after a write.
 * @property {boolean} hasIdFilter Whether `GET ${path}?id=` lists one row, so that a change to it
 *   refetches no other. The readers of such a list sort it themselves.
 * @property {boolean} isDisposable Whether a rejected write is dropped without telling the user.
 */

/** @returns {Resource} */
export function defineResource(options) {
  return {
    fields: [],
    methods: ['GET', 'PUT', 'DELETE'],
    detailFields: [],
    affectedNames: [],
    hasIdFilter: false,
    isDisposable: false,
    ...options,
  };
}

export async function fetchRows(client, resource, params) {
  return (await client.get(resource.path, { params })).data.items;
}

export async function fetchRow(client, resource, rowId) {
  return (await client.get(`${resource.path}/${rowId}`)).data;
}

/** Sends an outbox entry and returns the server's row; a DELETE returns no row. */
export async function sendMutation(client, { id, resource, method, rowId, body }) {
  const response = await client.request({
    method,
    url: `${resource.path}/${rowId}`,
    data: body,
    headers: { 'Idempotency-Key': id },
  });
  return response.data;
}
