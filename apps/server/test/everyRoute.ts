import fc from 'fast-check';
import type { App } from '../src/services';

export interface Route {
  method: string;
  /** Such as `/plots/{id}`. */
  path: string;
  access: 'guest' | 'grower' | 'moderator';
  /** JSON Schemas. */
  query: object;
  body?: object;
}

/** Every route that the app has registered, so that a new one is covered as soon as it exists. */
export function routesOf(app: App): Route[] {
  return Object.entries(app.swagger().paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { security, parameters = [], requestBody }]) => {
      const inQuery = parameters.filter((parameter) => parameter.in === 'query');
      return {
        method: method.toUpperCase(),
        path,
        access: security.length === 0 ? 'guest' : (security[0].token[0] ?? 'grower'),
        query: {
          type: 'object',
          properties: Object.fromEntries(inQuery.map(({ name, schema }) => [name, schema])),
          required: inQuery.filter(({ required }) => required).map(({ name }) => name),
        },
        body: requestBody?.content['application/json'].schema,
      };
    }),
  );
}

export function urlOf({ path }: Route, id: string, query: object = {}): string {
  const pairs = Object.entries(query).map(([name, value]) => [
    name,
    typeof value === 'string' ? value : JSON.stringify(value),
  ]);
  return `${path.replace(/\{\w+\}/g, id)}?${new URLSearchParams(pairs)}`;
}

/** Values that mostly fit a JSON Schema. `known` gives real ones by field name, such as ids that exist. */
export function fitting(
  schema,
  known: (field: string) => unknown[] | undefined,
  field = '',
): fc.Arbitrary<unknown> {
  const inner = (part, name = field) => fitting(part, known, name);
  const choices =
    schema.anyOf ??
    schema.oneOf ??
    (Array.isArray(schema.type) && schema.type.map((type) => ({ ...schema, type })));
  if (choices) return fc.oneof(...choices.map((choice) => inner(choice)));
  if (schema.enum || 'const' in schema) return fc.constantFrom(...(schema.enum ?? [schema.const]));
  const { minimum = schema.exclusiveMinimum ?? 0, maximum = 1000 } = schema;
  switch (schema.type) {
    case 'object': {
      const fields = Object.entries(schema.properties ?? {}).map(([name, part]) => [name, inner(part, name)]);
      return fc.record(Object.fromEntries(fields), {
        requiredKeys: schema.required ?? [],
        noNullPrototype: true,
      });
    }
    case 'array':
      if (schema.prefixItems) return fc.tuple(...schema.prefixItems.map((part) => inner(part)));
      return fc.array(inner(schema.items ?? {}), {
        minLength: schema.minItems,
        maxLength: (schema.minItems ?? 0) + 2,
      });
    case 'string':
      if (known(field)) return fc.constantFrom(...known(field));
      if (schema.format === 'uuid') return fc.uuid({ version: 4 });
      if (schema.format === 'date') return fc.constantFrom('1900-01-01', '2026-05-01', '2999-12-31');
      if (schema.format === 'date-time')
        return fc.constantFrom('1900-01-01T00:00:00+14:00', '2026-05-01T08:00:00.123456Z');
      return fc.string({
        unit: 'grapheme',
        minLength: schema.minLength,
        maxLength: Math.min(schema.maxLength ?? 12, 12),
      });
    case 'integer':
    case 'number':
      return fc.oneof(
        fc.constantFrom(minimum, maximum),
        fc.integer({ min: Math.ceil(minimum), max: Math.floor(maximum) }),
      );
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    default:
      return known(field) ? fc.constantFrom(...known(field)) : fc.jsonValue({ maxDepth: 2 });
  }
}
