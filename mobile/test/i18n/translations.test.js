import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import fieldLimits from '../../src/api/fieldLimits.json';
import { createLocale } from '../../src/i18n';
import en from '../../src/i18n/en';
import fr from '../../src/i18n/fr';

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');
const SCOPES = [...Object.keys(en), 'errors'];
const KEY_LITERAL_PATTERN = new RegExp(`(?<=['"])(${SCOPES.join('|')})(\\.\\w+)+(?=['"])`, 'g');

function listMessages(scope, prefix = '') {
  return Object.entries(scope).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : listMessages(value, `${prefix}${name}.`),
  );
}

/** count is excluded because a singular form may spell the number out. */
function mapKeysToPlaceholders(translations) {
  return Object.fromEntries(
    listMessages(translations).map(([key, message]) => [
      key,
      new Set(message.match(/\{\{(?!count\})\w+\}\}/g)),
    ]),
  );
}

function listKeyLiterals() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((fileName) => fileName.endsWith('.js'))
    .map((fileName) => readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'))
    .flatMap((source) => source.match(KEY_LITERAL_PATTERN) ?? []);
}

function isMissingKey(key) {
  return String(createLocale('en').translate(key)).startsWith('[missing');
}

test('English and French have the same keys and placeholders', () => {
  expect(mapKeysToPlaceholders(fr)).toEqual(mapKeysToPlaceholders(en));
});

test('no French message has a word before a name that a vowel would elide', () => {
  const elisionPattern = /\b(de|que|lorsque|puisque) \{\{\w*name\}\}/i;

  expect(listMessages(fr).filter(([, message]) => elisionPattern.test(message))).toEqual([]);
});

test('every key literal in the source has a translation', () => {
  const keys = listKeyLiterals();

  expect(keys).toContain('common.back');
  expect(keys.filter(isMissingKey)).toEqual([]);
});

test('every relationship that the server accepts has a translation', () => {
  const keys = fieldLimits.Relationship.enum.flatMap((relationship) => [
    `family.relationships.${relationship}`,
    `family.relatives.${relationship}`,
  ]);

  expect(keys.filter(isMissingKey)).toEqual([]);
});

test('no error code is translated by two features', () => {
  const codes = Object.values(en).flatMap((feature) => Object.keys(feature.errors ?? {}));

  expect(codes).toEqual([...new Set(codes)]);
});
