import WRITE_FIELDS from './writeFields.json';

/**
 * Describes a REST collection. It is plain JSON, because every outbox entry stores a copy.
 * @typedef {object} Resource
 * @property {string} name The first element of the query key, as sent in `resource:changed`.
 * @property {string} path The collection's path; a row is at `${path}/${id}`.
 * @property {import('../utils/merge/writeFields').WriteFields} fields What a PUT to path sends,
 *   according to openapi.json. With `baseVersion` among them, concurrent edits are merged.
 * @property {string[]} methods The supported methods. Without GET, no list is cached.
 * @property {object} [listParams] The query parameters of every `GET ${path}`.
 * @property {string[]} detailFields The keys that the list omits and `GET ${path}/${id}` has.
 * @property {string[]} affectedNames Other resources to refetch after a write.
 * @property {{resourceName: string, idField: string}} [affectedRow] One row of another resource to
 *   refetch after a write, and the field of the written row that has its id.
 * @property {boolean} hasIdFilter Whether `GET ${path}?id=` lists one row, so that a change to it
 *   refetches no other. The readers of such a list sort it themselves.
 * @property {boolean} isDisposable Whether a rejected write is dropped without telling the user.
 */

/** @returns {Resource} */
export function defineResource(options) {
  return {
    fields: WRITE_FIELDS[options.path] ?? {},
    methods: ['GET', 'PUT', 'DELETE'],
    detailFields: [],
    affectedNames: [],
    hasIdFilter: false,
    isDisposable: false,
    ...options,
  };
}

export async function fetchRows(client, resource, { params, signal } = {}) {
  const config = { params: { ...resource.listParams, ...params }, signal };
  return (await client.get(resource.path, config)).data.items;
}

export async function fetchRow(client, resource, rowId) {
  return (await client.get(`${resource.path}/${rowId}`)).data;
}

/** Sends an outbox entry and returns the server's row; a DELETE returns no row. */
export async function sendMutation(client, { id, resource, method, rowId, body, params }) {
  const response = await client.request({
    method,
    url: `${resource.path}/${rowId}`,
    data: body,
    params,
    headers: { 'Idempotency-Key': id },
  });
  return response.data;
}
