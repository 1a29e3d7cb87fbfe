// The OpenAPI description of the API, derived from the route tables.
import * as z from 'zod';
import manifest from '../../../package.json';
import { needsToken, type Route } from './route';

type Schema = z.core.JSONSchema.BaseSchema;
type Json = Record<string, unknown>;

const failureSchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
    details: z.record(z.string(), z.unknown()).optional(),
  }),
  requestId: z.string(),
});

const ACCESS_NOTES: Record<Route['access'], string> = {
  anonymous: 'Needs no token.',
  public: 'Needs no token, and takes the user into account if one is sent.',
  user: 'Needs a session token.',
  verified: 'Needs the session token of a user whose identity is verified.',
  agent: 'Needs the session token of a support agent.',
  sandbox: 'Exists only in the sandbox, for callers on the same machine.',
};

/** Leaves out what zod adds and readers don't need: a pattern beside each format, and the bounds of a safe integer. */
function toSchema(schema: z.ZodType, io: 'input' | 'output'): Schema {
  const { $schema, ...jsonSchema } = z.toJSONSchema(schema, {
    io,
    unrepresentable: 'any',
    override({ jsonSchema: node }) {
      if (node.format) delete node.pattern;
      if (node.minimum === Number.MIN_SAFE_INTEGER) delete node.minimum;
      if (node.maximum === Number.MAX_SAFE_INTEGER) delete node.maximum;
      if (node.additionalProperties === false) delete node.additionalProperties;
    },
  });
  return jsonSchema;
}

function describeInput({ contract }: Route): Json {
  const { properties = {}, required = [] } = toSchema(contract.input, 'input');
  const isInPath = (name: string): boolean => contract.path.split('/').includes(`:${name}`);
  const isParameter = (name: string): boolean => contract.method === 'GET' || isInPath(name);
  const fields = Object.entries(properties);
  const parameters = fields
    .filter(([name]) => isParameter(name))
    .map(([name, schema]) => ({
      name,
      in: isInPath(name) ? 'path' : 'query',
      required: required.includes(name),
      explode: false,
      schema,
    }));
  if (contract.method === 'GET') return { parameters };

  const files = contract.files ?? [];
  const schema = {
    type: 'object',
    properties: {
      ...Object.fromEntries(fields.filter(([name]) => !isParameter(name))),
      ...Object.fromEntries(files.map((name) => [name, { contentMediaType: 'image/*' }])),
    },
    required: [...required.filter((name) => !isParameter(name)), ...files],
  };
  return {
    parameters: [...parameters, { $ref: '#/components/parameters/IdempotencyKey' }],
    requestBody: { content: { [contract.files ? 'multipart/form-data' : 'application/json']: { schema } } },
  };
}

function describeRoute(route: Route): Json {
  const reply = toSchema(z.object({ data: route.contract.output, requestId: z.string() }), 'output');
  return {
    summary: route.contract.summary,
    description: ACCESS_NOTES[route.access],
    security: needsToken(route.access) ? [{ session: [] }] : [],
    ...describeInput(route),
    responses: {
      200: { description: 'Done', content: { 'application/json': { schema: reply } } },
      default: { $ref: '#/components/responses/Failure' },
    },
  };
}

export function describeApi(routes: Route[]): Json {
  const paths: Record<string, Json> = {};
  for (const route of routes.toSorted((a, b) => a.contract.path.localeCompare(b.contract.path, 'en'))) {
    const operations = (paths[route.contract.path.replace(/:(\w+)/g, '{$1}')] ??= {});
    operations[route.contract.method.toLowerCase()] = describeRoute(route);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Long Distance Carpooling', version: manifest.version },
    paths,
    components: {
      securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      parameters: { IdempotencyKey: { name: 'Idempotency-Key', in: 'header', schema: { type: 'string' } } },
      responses: {
        Failure: {
          description: 'Refused',
          content: { 'application/json': { schema: toSchema(failureSchema, 'output') } },
        },
      },
    },
  };
}
