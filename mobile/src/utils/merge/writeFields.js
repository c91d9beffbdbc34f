import { omitKeys } from '../objectKeys';

/**
 * The fields of a request body, as generated into api/writeFields.json. A field maps to the fields
 * of its object or of its list's elements, or to null for any other value.
 * @typedef {Object<string, WriteFields | null>} WriteFields
 */

/** Returns value with only the keys that fields has, at every depth. */
export function pickWriteFields(value, fields) {
  if (!fields || !value) return value;
  if (Array.isArray(value)) return value.map((element) => pickWriteFields(element, fields));
  return Object.fromEntries(
    Object.entries(fields)
      .filter(([name]) => value[name] !== undefined)
      .map(([name, childFields]) => [name, pickWriteFields(value[name], childFields)]),
  );
}

/** Returns the fields that users edit. */
export function getContentFields(resource) {
  return omitKeys(resource.fields, ['updatedAt', 'baseVersion']);
}

/** Returns a text that is equal for two values with equal fields. A missing field counts as null. */
export function serializeFields(value, fields) {
  return JSON.stringify(pickWriteFields(value, fields), (key, child) => child ?? undefined);
}

export function haveSameContent(firstRow, secondRow, resource) {
  const fields = getContentFields(resource);
  return serializeFields(firstRow, fields) === serializeFields(secondRow, fields);
}

/** Returns the part of row that a merge needs of its base, which is smaller to store. */
export function extractBaseRow(row, resource) {
  return { ...pickWriteFields(row, resource.fields), version: row.version };
}
