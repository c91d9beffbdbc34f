// Exports backend/openapi.json and derives the app's API types, limits and write fields.
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { execa } from 'execa';
import generateTypes, { astToString } from 'openapi-typescript';
import { BACKEND_DIRECTORY, MOBILE_DIRECTORY, PYTHON_PATH } from './paths.mjs';

const LIMIT_KEYWORDS = [
  'enum',
  'minLength',
  'maxLength',
  'minimum',
  'maximum',
  'minItems',
  'maxItems',
];

/** Maps the values of object and drops the entries whose result is an empty object. */
function mapNonEmptyValues(object, mapValue) {
  const entries = Object.entries(object).map(([key, value]) => [key, mapValue(value)]);
  return Object.fromEntries(entries.filter(([, value]) => Object.keys(value).length > 0));
}

function extractPropertyLimits(property) {
  // A nullable property is anyOf: [schema, { type: 'null' }].
  const schema = property.anyOf?.[0] ?? property;
  return Object.fromEntries(Object.entries(schema).filter(([key]) => LIMIT_KEYWORDS.includes(key)));
}

function extractFieldLimits(openApiDocument) {
  return mapNonEmptyValues(openApiDocument.components.schemas, (schema) =>
    schema.properties
      ? mapNonEmptyValues(schema.properties, extractPropertyLimits)
      : extractPropertyLimits(schema),
  );
}

/** Returns the fields of an object or of a list's elements, or null for any other schema. */
function extractSchemaFields(schema, namedSchemas) {
  const innerSchema = schema.$ref
    ? namedSchemas[schema.$ref.split('/').at(-1)]
    : (schema.anyOf?.[0] ?? schema.items);
  if (innerSchema) return extractSchemaFields(innerSchema, namedSchemas);
  if (!schema.properties) return null;
  return Object.fromEntries(
    Object.entries(schema.properties).map(([name, property]) => [
      name,
      extractSchemaFields(property, namedSchemas),
    ]),
  );
}

/** Maps the path of each PUT or PATCH, without a trailing id, to the fields of its body. */
function extractWriteFields({ paths, components }) {
  const entries = Object.entries(paths).flatMap(([routePath, { put, patch }]) => {
    const schema = (put ?? patch)?.requestBody?.content['application/json']?.schema;
    const collectionPath = routePath.replace(/\/\{\w+\}$/, '');
    return schema ? [[collectionPath, extractSchemaFields(schema, components.schemas)]] : [];
  });
  return Object.fromEntries(entries);
}

/** Maps each media kind to the largest file that the server accepts, in bytes. */
function extractUploadLimits({ paths }) {
  const { content } = paths['/albums/{album_id}/media'].post.requestBody;
  return content['multipart/form-data'].schema.properties.file['x-max-byte-sizes'];
}

function writeJson(filePath, value) {
  return writeFile(filePath, `${JSON.stringify(value, null, 2)}\n`);
}

const { stdout } = await execa(PYTHON_PATH, ['-m', 'app.cli', 'export-openapi'], {
  cwd: BACKEND_DIRECTORY,
});
const openApiDocument = JSON.parse(stdout);
const apiDirectory = path.join(MOBILE_DIRECTORY, 'src/api');

await mkdir(apiDirectory, { recursive: true });
await writeJson(path.join(BACKEND_DIRECTORY, 'openapi.json'), openApiDocument);
await writeJson(path.join(apiDirectory, 'fieldLimits.json'), extractFieldLimits(openApiDocument));
await writeJson(path.join(apiDirectory, 'uploadLimits.json'), extractUploadLimits(openApiDocument));
await writeJson(path.join(apiDirectory, 'writeFields.json'), extractWriteFields(openApiDocument));
await writeFile(
  path.join(apiDirectory, 'schema.d.ts'),
  astToString(await generateTypes(openApiDocument)),
);
