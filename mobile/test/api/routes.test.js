import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import openApiDocument from '../../../backend/openapi.json';
import { ROW_DESCRIBERS } from '../../src/utils/conflicts/describeVersions';

const API_DIRECTORY = path.join(__dirname, '../../src/api');
const MODULE_PATHS = readdirSync(API_DIRECTORY, { recursive: true })
  .filter((fileName) => fileName.endsWith('.js'))
  .map((fileName) => path.join(API_DIRECTORY, fileName));
const SOURCE_TEXT = MODULE_PATHS.map((modulePath) => readFileSync(modulePath, 'utf8')).join('\n');
const RESOURCES = MODULE_PATHS.flatMap((modulePath) =>
  Object.values(jest.requireActual(modulePath)),
).filter((exportedValue) => exportedValue?.path && exportedValue.methods);

function formatRoute(method, routePath) {
  return `${method.toUpperCase()} ${routePath.replace(/\$?\{[^}]*\}/g, '{}')}`;
}

const OPERATIONS_BY_ROUTE = new Map(
  Object.entries(openApiDocument.paths).flatMap(([routePath, operations]) =>
    Object.entries(operations).map(([method, operation]) => [
      formatRoute(method, routePath),
      operation,
    ]),
  ),
);

function listMissingRoutes(routes) {
  return routes.filter((route) => !OPERATIONS_BY_ROUTE.has(route));
}

function listResourceRoutes(resource) {
  const rowPath = `${resource.path}/{}`;
  const routes = resource.methods.map((method) =>
    formatRoute(method, method === 'GET' ? resource.path : rowPath),
  );
  return resource.detailFields.length > 0 ? [...routes, formatRoute('GET', rowPath)] : routes;
}

test('openapi.json has every route that an API module calls directly', () => {
  const calls = [...SOURCE_TEXT.matchAll(/\.(get|post|put|patch|delete)\(\s*['`](\/[^'`?]*)/g)];
  const routes = calls.map(([, method, routePath]) => formatRoute(method, routePath));

  expect(routes).toContain('POST /albums/{}/media');
  expect(listMissingRoutes(routes)).toEqual([]);
});

test.each(RESOURCES)('openapi.json has every route of the resource $name', (resource) => {
  expect(listMissingRoutes(listResourceRoutes(resource))).toEqual([]);
});

test.each(RESOURCES.filter(({ methods }) => methods.includes('PUT')))(
  'the fields of the resource $name are those of its request schema',
  (resource) => {
    const { requestBody } = OPERATIONS_BY_ROUTE.get(`PUT ${resource.path}/{}`);
    const schemaName = requestBody.content['application/json'].schema.$ref.split('/').pop();
    const { properties } = openApiDocument.components.schemas[schemaName];

    expect(Object.keys(resource.fields)).toEqual(Object.keys(properties));
  },
);

test.each(RESOURCES.filter(({ fields }) => 'baseVersion' in fields))(
  'the conflict card can describe the resource $name',
  ({ name }) => {
    expect(ROW_DESCRIBERS).toHaveProperty(name);
  },
);

test('openapi.json has every schema that a JSDoc type references', () => {
  const schemaNames = [...SOURCE_TEXT.matchAll(/\['schemas'\]\['(\w+)'\]/g)].map(
    ([, name]) => name,
  );

  expect(schemaNames.filter((name) => !(name in openApiDocument.components.schemas))).toEqual([]);
});
