import { readFileSync } from 'node:fs';
import Ajv from 'ajv/dist/2020';

const DOCUMENT_ID = 'openapi.json';
const FORMATS = {
  binary: true,
  date: /^\d{4}-\d\d-\d\d$/,
  // The document also gives this format to wall-clock times, which have no offset.
  'date-time': /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?(Z|[+-]\d\d:\d\d)?$/,
  uuid: /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/,
};

/** Makes each $ref absolute, and closes every object schema except that of an error. */
function prepareSchema(key, value) {
  if (key === '$ref') return `${DOCUMENT_ID}${value}`;
  const isClosed = value?.type === 'object' && value.properties && key !== 'ErrorRead';
  return isClosed ? { ...value, additionalProperties: false } : value;
}

const documentText = readFileSync(require.resolve('../../../../backend/openapi.json'), 'utf8');
const { components, paths } = JSON.parse(documentText, prepareSchema);

function createValidator(options) {
  const ajv = new Ajv({ formats: FORMATS, strict: false, validateSchema: false, ...options });
  ajv.addSchema({ components }, DOCUMENT_ID);
  return function assertValid(schema, value, dataVar) {
    if (!ajv.validate(schema, value)) {
      const [{ params }] = ajv.errors;
      throw new Error(`${ajv.errorsText(ajv.errors, { dataVar })} ${JSON.stringify(params)}`);
    }
  };
}

const assertValidJson = createValidator();
const assertValidText = createValidator({ coerceTypes: true });
// As FastAPI's response model does, this removes the keys that the schema lacks.
const assertValidResponse = createValidator({ removeAdditional: true });

function buildParameterSchema({ parameters = [] }, location) {
  const entries = parameters.filter((parameter) => parameter.in === location);
  return {
    properties: Object.fromEntries(entries.map(({ name, schema }) => [name, schema])),
    required: entries.filter(({ required }) => required).map(({ name }) => name),
    additionalProperties: false,
  };
}

const OPERATIONS = Object.entries(paths).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, operation]) => ({
    ...operation,
    pattern: new RegExp(`^${method.toUpperCase()} ${path.replace(/{(\w+)}/g, '(?<$1>[^/]+)')}$`),
    pathSchema: buildParameterSchema(operation, 'path'),
    querySchema: buildParameterSchema(operation, 'query'),
  })),
);

/** Returns the operation for a route such as 'PUT /stories/:id'. */
export function getOperation(route) {
  const operation = OPERATIONS.find(({ pattern }) => pattern.test(route));
  if (!operation) throw new Error(`${DOCUMENT_ID} has no route ${route}`);
  return operation;
}

/** Throws unless request matches operation. Converts the values of request.query to their types. */
export function validateRequest(operation, { method, path, query, body, file }) {
  const { pattern, pathSchema, querySchema, requestBody } = operation;
  assertValidText(pathSchema, { ...pattern.exec(`${method} ${path}`).groups }, 'path');
  assertValidText(querySchema, query, 'query');
  if (body === undefined && !requestBody?.required) return;
  const mediaType = file ? 'multipart/form-data' : 'application/json';
  const schema = requestBody?.content[mediaType]?.schema;
  if (!schema) throw new Error(`the route takes no ${mediaType} body`);
  if (file) assertValidText(schema, { ...body, file: file.content }, 'request');
  else assertValidJson(schema, body, 'request');
}

/** Returns the text of a response, and throws unless status and data match operation. */
export function serializeResponse({ responses }, { status, data }) {
  const response = responses[status < 300 ? status : 'default'];
  if (!response) throw new Error(`the route has no response with status ${status}`);
  const schema = response.content?.['application/json']?.schema;
  if (!schema) return data ?? '';
  const body = JSON.parse(JSON.stringify(data));
  assertValidResponse(schema, body, 'response');
  return JSON.stringify(body);
}
