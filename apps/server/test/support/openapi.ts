import type { Caller } from '@fdm/contract';
import fc from 'fast-check';
import type { TestServer } from './server.ts';

export interface JsonSchema {
  type?: string;
  format?: string;
  enum?: unknown[];
  anyOf?: JsonSchema[];
  properties?: Record<string, JsonSchema>;
  required?: string[];
  items?: JsonSchema;
  minimum?: number;
  maximum?: number;
  maxLength?: number;
}

export interface Operation {
  name: string;
  method: string;
  path: string;
  callers: Caller[];
  query: JsonSchema;
  body?: JsonSchema;
}

interface Described {
  operationId: string;
  'x-callers': Caller[];
  parameters?: { in: string; name: string; schema: JsonSchema }[];
  requestBody?: { content: { 'application/json': { schema: JsonSchema } } };
}

/** Every route that the running server says it has. */
export async function operationsOf(server: TestServer): Promise<Operation[]> {
  const response = await server.fetch('/openapi.json');
  const { paths } = (await response.json()) as { paths: Record<string, Record<string, Described>> };
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { parameters = [], ...described }]) => ({
      name: described.operationId,
      method: method.toUpperCase(),
      path,
      callers: described['x-callers'],
      query: {
        type: 'object',
        properties: Object.fromEntries(
          parameters.filter((one) => one.in === 'query').map(({ name, schema }) => [name, schema]),
        ),
      },
      body: described.requestBody?.content['application/json'].schema,
    })),
  );
}

const AWKWARD_TEXT = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  '\udc00\ud800',
  '\u200b',
  '\u0301',
  '%',
  '\\',
  "'",
  '"}',
  '$1',
];
const AWKWARD_TIMES = [
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59-23:59',
  '2027-01-01T00:00Z',
  '2016-12-31T23:59:60Z',
];
const AWKWARD_NUMBERS = [-1, 0, 0.5, 5e-324, 2 ** 15, 2 ** 31, 2 ** 53, 1e308];

const anything = fc.oneof(
  fc.constantFrom<unknown>(...AWKWARD_TEXT, ...AWKWARD_TIMES, ...AWKWARD_NUMBERS),
  fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
);

/** Values that a schema alone would hardly ever hit on, by field name. */
export type Known = Record<string, fc.Arbitrary<unknown>>;

function fitting(schema: JsonSchema, known: Known): fc.Arbitrary<unknown> {
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.anyOf) return fc.oneof(...schema.anyOf.map((option) => fitting(option, known)));
  if (schema.format === 'uuid') return fc.uuid();
  if (schema.format === 'date-time') return fc.constantFrom(...AWKWARD_TIMES);
  const { minimum: min, maximum: max } = schema;
  switch (schema.type) {
    case 'object': {
      const fields = Object.entries(schema.properties ?? {}).map(([name, field]) => [
        name,
        mostlyFitting(field, known, known[name]),
      ]);
      return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
    }
    case 'array':
      return fc.array(mostlyFitting(schema.items ?? {}, known), { maxLength: 4 });
    case 'string':
      return fc.string({ unit: 'binary', minLength: 1, maxLength: schema.maxLength ?? 20, size: 'max' });
    case 'integer':
      return fc.integer({ min, max });
    case 'number':
      return fc.double({ min, max, noNaN: true });
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    default:
      return anything;
  }
}

/** Right often enough that whole requests pass validation and reach the database. */
export function mostlyFitting(
  schema: JsonSchema,
  known: Known,
  usual?: fc.Arbitrary<unknown>,
): fc.Arbitrary<unknown> {
  const fits = fitting(schema, known);
  return fc.oneof(
    { weight: 20, arbitrary: usual ?? fits },
    { weight: 2, arbitrary: fits },
    { weight: 1, arbitrary: anything },
  );
}
