/** Returns whether value has the types and keys of template. A null in template allows anything. */
export function hasSameShape(value, template) {
  if (template === null || template === undefined) return true;
  if (Array.isArray(template)) return Array.isArray(value);
  if (value === null || typeof value !== typeof template) return false;
  return (
    typeof template !== 'object' ||
    Object.keys(template).every((key) => hasSameShape(value[key], template[key]))
  );
}
