import { pickKeys } from '../objectKeys';
import { serializeFields } from './writeFields';

/**
 * @typedef {{base: *, local: *, remote: *}} Sides One value in the three versions of a row.
 *
 * @typedef {object} MergeOptions The names apply at every depth of a row.
 * @property {'local' | 'remote'} winner The side whose value stays where both changed one field.
 * @property {string[][]} [fieldGroups] Keys that come from one side together. A key that is not a
 *   write field follows its group and is never compared.
 * @property {Object<string, string>} [listKeys] The lists that merge by element, each with the
 *   field that identifies an element.
 * @property {string[]} [objectNames] The objects that merge by field.
 */

export function mapSides({ base, local, remote }, mapValue) {
  return { base: mapValue(base), local: mapValue(local), remote: mapValue(remote) };
}

/** Returns the side that has every change to fields, or null when the sides differ in theirs. */
function findCompleteSide(sides, fields) {
  const { base, local, remote } = mapSides(sides, (value) => serializeFields(value, fields));
  if (local === base || local === remote) return 'remote';
  return remote === base ? 'local' : null;
}

/** Orders keys that all sides have. Moves within separate parts of the list all survive. */
function mergeOrder(keys, winner) {
  const mergedKeys = keys.base.map((baseKey, index) => {
    const sides = mapSides(keys, (sideKeys) => sideKeys[index]);
    return sides[findCompleteSide(sides)];
  });
  const isPermutation = new Set(mergedKeys.filter(Boolean)).size === keys.base.length;
  return isPermutation ? mergedKeys : keys[winner];
}

/** Returns the keys of both sides. One that a side added stays before the key that it preceded. */
function mergeKeys(elementsByKey, winner) {
  const isCommon = (key) => Object.values(elementsByKey).every((elements) => elements.has(key));
  const keys = mapSides(elementsByKey, (elements) => [...elements.keys()]);
  const commonKeys = mapSides(keys, (sideKeys) => sideKeys.filter(isCommon));
  // null stands for the end of the list.
  const precedingKeys = new Map([...mergeOrder(commonKeys, winner), null].map((key) => [key, []]));
  for (const sideKeys of [keys.remote, keys.local]) {
    const addedKeys = [];
    for (const key of [...sideKeys, null]) {
      if (precedingKeys.has(key)) precedingKeys.get(key).push(...addedKeys.splice(0));
      else addedKeys.push(key);
    }
  }
  const mergedKeys = [...precedingKeys].flatMap(([key, addedKeys]) => [...addedKeys, key]);
  return [...new Set(mergedKeys.slice(0, -1))];
}

/** Merges objects of which any can be missing, because a side has added or removed it. */
function mergeObjects(objects, fields, options) {
  const side = findCompleteSide(objects, fields);
  if (side) return objects[side];
  if (!objects.local || !objects.remote) return objects[options.winner];
  return mergeFields({ ...objects, base: objects.base ?? {} }, fields, options);
}

function mergeLists(lists, keyName, fields, options) {
  const elementsByKey = mapSides(
    lists,
    (elements = []) => new Map(elements.map((element) => [element[keyName], element])),
  );
  return mergeKeys(elementsByKey, options.winner)
    .map((key) => mapSides(elementsByKey, (elements) => elements.get(key)))
    .map((elements) => mergeObjects(elements, fields, options))
    .filter(Boolean);
}

/**
 * Merges three versions of an object. A key that is not in fields comes from the remote side.
 * @param {Sides} objects
 * @param {import('./writeFields').WriteFields} fields
 * @param {MergeOptions} options
 */
export function mergeFields(objects, fields, options) {
  const { winner, fieldGroups = [], listKeys = {}, objectNames = [] } = options;
  const merged = { ...objects.local, ...objects.remote };
  // A list's summary lacks the fields of the row's detail, which then stay local.
  for (const name of Object.keys(fields).filter((key) => key in objects.remote)) {
    const group = fieldGroups.find((names) => names.includes(name)) ?? [name];
    const side = findCompleteSide(objects, pickKeys(fields, group));
    const values = mapSides(objects, (object) => object[name]);
    if (!side && name in listKeys) {
      merged[name] = mergeLists(values, listKeys[name], fields[name], options);
    } else if (!side && objectNames.includes(name)) {
      merged[name] = mergeObjects(values, fields[name], options);
    } else {
      Object.assign(merged, pickKeys(objects[side ?? winner], group));
    }
  }
  return merged;
}
