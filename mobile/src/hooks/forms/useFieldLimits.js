import fieldLimits from '../../api/fieldLimits.json';

/**
 * Returns the server's limits for the fields of a request schema,
 * such as useFieldLimits('StoryWrite').title.maxLength.
 */
export function useFieldLimits(schemaName) {
  const limits = fieldLimits[schemaName];
  if (!limits) throw new Error(`schemaName ${schemaName} is not in fieldLimits.json`);
  return limits;
}
