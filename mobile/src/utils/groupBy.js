/** Returns a Map of items by selectKey(item), in their order. */
export function groupBy(items, selectKey) {
  const groups = new Map();
  for (const item of items) {
    const key = selectKey(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return groups;
}
