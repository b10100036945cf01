import { toJsonSchema } from '@valibot/to-json-schema';
import { VERSION } from '../version.js';

const PATH_PARAMETER = /:(\w+)/g;
const BEARER = { bearer: [] };
const SECURITY = { public: [], optional: [{}, BEARER], user: [BEARER], admin: [BEARER] };
const STRING = { type: 'string' };
const ERROR = {
  type: 'object',
  required: ['error'],
  properties: {
    error: {
      type: 'object',
      required: ['code', 'message'],
      properties: { code: STRING, message: STRING, fields: { type: 'object', additionalProperties: STRING } },
    },
  },
};

// JSON Schema cannot state rules across fields, so the document leaves those out.
const jsonSchema = (schema) => toJsonSchema(schema, { target: 'draft-2020-12', errorMode: 'ignore' });
const asJson = (schema) => ({ 'application/json': { schema } });

function parameters({ path, query }) {
  const { properties = {}, required = [] } = query ? jsonSchema(query) : {};
  return [
    ...[...path.matchAll(PATH_PARAMETER)].map(([, name]) => ({ name, in: 'path', required: true, schema: STRING })),
    ...Object.entries(properties).map(([name, schema]) => ({
      name,
      in: 'query',
      required: required.includes(name),
      schema,
    })),
  ];
}

function success({ status = 200, answer }) {
  if (!answer) return { 204: { description: 'Done' } };
  const content = typeof answer === 'string' ? { [answer]: {} } : asJson(jsonSchema(answer));
  return { [status]: { description: 'Done', content } };
}

const operation = (route) => ({
  summary: route.summary,
  tags: [route.access === 'admin' ? 'admin' : route.path.split('/')[1]],
  security: SECURITY[route.access],
  parameters: parameters(route),
  requestBody: route.body && {
    content: route.body === 'bytes' ? { 'application/octet-stream': {} } : asJson(jsonSchema(route.body)),
  },
  responses: {
    ...success(route),
    default: { description: 'Refused', content: asJson({ $ref: '#/components/schemas/Error' }) },
  },
});

export function openApiDocument(routes) {
  const paths = {};
  for (const route of routes)
    (paths[route.path.replace(PATH_PARAMETER, '{$1}')] ??= {})[route.method] = operation(route);
  return {
    openapi: '3.1.0',
    info: { title: 'Campus Schedule Planner', version: VERSION },
    paths,
    components: { schemas: { Error: ERROR }, securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
  };
}
