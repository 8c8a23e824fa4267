import fc from 'fast-check';

interface JsonSchema {
  type?: string | string[];
  format?: string;
  enum?: unknown[];
  anyOf?: JsonSchema[];
  oneOf?: JsonSchema[];
  minimum?: number;
  maximum?: number;
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
  required?: string[];
}

export interface Operation {
  method: string;
  path: string;
  security: unknown[];
  parameters?: {
    name: string;
    in: 'path' | 'query' | 'header';
    required?: boolean;
    schema: JsonSchema;
  }[];
  requestBody?: { content: Record<string, { schema: JsonSchema }> };
}

const BAD_VALUES = [
  ...[null, true, [], {}, [[['nested']]], -1, 0.5, 1e308, 5e-324, 2 ** 53, 90, -180],
  ...[
    '',
    ' ',
    'NaN',
    'Infinity',
    'a\0b',
    '🍄🍄🍄',
    'ab\ud83c',
    `'"; --`,
    '%_\\',
    '../..',
    '__proto__',
  ],
  ...['x'.repeat(5000), 'x'.repeat(100_000), '0000-01-01T00:00:00Z', '9999-12-31T23:59:59.999Z'],
  ...['null', '[]', '{"createdAt":1,"id":"x"}', '"\\u0000"'].map((json) =>
    Buffer.from(json).toString('base64url'),
  ),
];

/** Requests share a few ids, so that later ones reach the rows of earlier ones. */
const SHARED_IDS = fc.sample(fc.uuid({ version: 4 }), { seed: 1, numRuns: 3 });

function createValidValue(schema: JsonSchema, knownIds: string[]): fc.Arbitrary<unknown> {
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives)
    return fc.oneof(...alternatives.map((alternative) => createValidValue(alternative, knownIds)));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.format === 'uuid') return fc.constantFrom(...SHARED_IDS, ...knownIds);
  if (schema.format === 'date-time') return fc.constant('2026-10-10T12:00:00.000Z');
  const range = { min: schema.minimum ?? 0, max: schema.maximum ?? 20 };
  switch ([schema.type].flat()[0]) {
    case 'object': {
      const properties = Object.entries(schema.properties ?? {}).map(([name, property]) => [
        name,
        createValidValue(property, knownIds),
      ]);
      return fc.record(Object.fromEntries(properties), { requiredKeys: schema.required ?? [] });
    }
    case 'array':
      return fc.array(createValidValue(schema.items ?? {}, knownIds), { maxLength: 3 });
    case 'boolean':
      return fc.boolean();
    case 'integer':
      return fc.integer(range);
    case 'number':
      return fc.double({ ...range, noNaN: true });
    default:
      return fc.constantFrom('12', '42.5', '-3.25', 'UTC');
  }
}

function getParameterSchema(operation: Operation, location: string): JsonSchema {
  const parameters = (operation.parameters ?? []).filter((parameter) => parameter.in === location);
  return {
    type: 'object',
    properties: Object.fromEntries(parameters.map(({ name, schema }) => [name, schema])),
    required: parameters.filter(({ required }) => required).map(({ name }) => name),
  };
}

function encodeParameters(parameters: Record<string, unknown>): [string, string][] {
  return Object.entries(parameters).map(([name, value]) => [
    name,
    encodeURIComponent(String(value).toWellFormed()),
  ]);
}

/** Returns, for each field and each bad value, an otherwise valid request with that value. */
export function createBadRequests(operation: Operation, knownIds: string[], seed: number) {
  const schemas: Record<string, JsonSchema> = {
    path: getParameterSchema(operation, 'path'),
    query: getParameterSchema(operation, 'query'),
    header: getParameterSchema(operation, 'header'),
    body: Object.values(operation.requestBody?.content ?? {})[0]?.schema ?? { type: 'object' },
  };
  const fields = Object.entries(schemas).flatMap(([location, { properties = {} }]) =>
    Object.keys(properties).map((name) => ({ location, name })),
  );
  const wholeBody = operation.method === 'GET' ? [] : [{ location: 'body', name: undefined }];
  const mutations = [...fields, ...wholeBody].flatMap((field) =>
    BAD_VALUES.map((value) => ({ ...field, value })),
  );
  const validInput = createValidValue(
    { type: 'object', properties: schemas, required: Object.keys(schemas) },
    knownIds,
  );
  const validInputs = fc.sample(validInput, { seed, numRuns: mutations.length });

  return mutations.map(({ location, name, value }, index) => {
    const input = { ...validInputs[index] };
    input[location] = name === undefined ? value : { ...input[location], [name]: value };
    const pathValues = new Map(encodeParameters(input.path));
    const path = operation.path.replace(/\{(\w+)\}/g, (_match, parameter) =>
      pathValues.get(parameter)!,
    );
    const query = encodeParameters(input.query)
      .map((pair) => pair.join('='))
      .join('&');
    return {
      method: operation.method,
      url: `${path}?${query}`,
      headers: {
        'content-type': 'application/json',
        ...Object.fromEntries(encodeParameters(input.header)),
      },
      body: operation.method === 'GET' ? undefined : JSON.stringify(input.body),
    };
  });
}
