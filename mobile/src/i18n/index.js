import { I18n } from 'i18n-js';
import { createDateFormatters } from './dateFormatters';
import en from './en';
import fr from './fr';

const BYTES_PER_MEGABYTE = 1e6;

/** Each language is labelled in that language, so that anyone can find their own. */
export const LANGUAGE_OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'fr', label: 'Français' },
];

/** Adds the top-level `errors` scope, merged from the `errors` of every feature. */
function mergeErrorScopes(features) {
  const errorScopes = Object.values(features).map((feature) => feature.errors);
  return { ...features, errors: Object.assign({}, ...errorScopes) };
}

const i18n = new I18n({ en: mergeErrorScopes(en), fr: mergeErrorScopes(fr) });

i18n.pluralization.register('fr', (_i18n, count) => {
  if (count === 0) return ['zero', 'one'];
  return count < 2 ? ['one'] : ['other'];
});

// The default implementation makes one pass per placeholder, so it would also expand a
// placeholder that a user typed in an earlier value.
i18n.interpolate = (_i18n, message, values) =>
  message.replace(i18n.placeholder, (placeholder, name) => values[name] ?? placeholder);

export function createLocale(language) {
  const translate = (key, values) => i18n.translate(key, { ...values, locale: language });
  const describeRelationship = (relationship) => translate(`family.relatives.${relationship}`);

  return {
    language,
    translate,
    ...createDateFormatters(language, translate),

    /** "your daughter" */
    describeRelationship,

    /** "Claire, your daughter", or "Claire" without a relationship. */
    describeMember: ({ displayName, relationship }) =>
      relationship ? `${displayName}, ${describeRelationship(relationship)}` : displayName,

    /** Returns the user-facing sentence for an ApiError, or for any `{code, details?}`. */
    describeError: ({ code, details = {} }) =>
      translate(`limits.${code}.${details.resource}`, {
        ...details,
        limit: details.limit?.toLocaleString(language),
        limitMb: details.limit / BYTES_PER_MEGABYTE,
        defaults: [{ scope: `errors.${code}` }, { scope: 'errors.unknown' }],
      }),
  };
}
