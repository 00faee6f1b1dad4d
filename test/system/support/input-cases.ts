import { randomUUID } from 'node:crypto';

/** The part of JSON Schema that the API's contracts use, with references resolved. */
export interface JsonSchema {
  type?: string | string[];
  format?: string;
  enum?: unknown[];
  const?: unknown;
  minimum?: number;
  maximum?: number;
  minItems?: number;
  required?: string[];
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
  anyOf?: JsonSchema[];
  oneOf?: JsonSchema[];
}

/** The API may accept or refuse a boundary value, so its outcome is "any". */
export type ExpectedOutcome = 'success' | 'error' | 'any';

export interface InputCase<Value = unknown> {
  description: string;
  value: Value;
  expectedOutcome: ExpectedOutcome;
}

/** Valid values by field name, for the rules that a schema does not state. */
export type SampleValues = Record<string, unknown>;

// Longer than any field, and short enough that a body or packet with it reaches validation.
const OVERSIZED_TEXT = 'x'.repeat(60_000);

const BOUNDARY_VALUES = {
  string: ['', ' ', '\ud800', '%_\\\'"', '__proto__', 'ß'.repeat(60)],
  'date-time': ['0000-01-01T00:00:00Z', '0001-01-01T00:00:00+14:00', '9999-12-31T23:59:59-12:00'],
  uuid: ['00000000-0000-0000-0000-000000000000', 'ABCDEF00-0000-4000-8000-000000000000'],
  integer: [-1, 0, 0.5, 2 ** 15, 2 ** 31 - 1, 2 ** 31, Number.MAX_SAFE_INTEGER],
  number: [-1e308, 1e-320, 1e308],
  array: [[]],
  object: [{}],
};

function listVariants(schema: JsonSchema): JsonSchema[] {
  const variants = schema.anyOf ?? schema.oneOf;
  if (variants) return variants.flatMap(listVariants);
  const types = [schema.type].flat().filter((type) => type !== 'null');
  return types.map((type) => ({ ...schema, type }));
}

export function createValidValue(anySchema: JsonSchema, name: string, samples: SampleValues) {
  const [schema] = listVariants(anySchema);
  if (schema.enum) return schema.enum.includes(samples[name]) ? samples[name] : schema.enum[0];
  if (name in samples) return samples[name];
  if (schema.format === 'uuid') return randomUUID();
  if (schema.format === 'date-time') return new Date().toISOString();
  switch (schema.type) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {}).map(([fieldName, fieldSchema]) => [
          fieldName,
          createValidValue(fieldSchema, fieldName, samples),
        ]),
      );
    case 'array':
      return Array.from({ length: schema.minItems || 1 }, () =>
        createValidValue(schema.items, `${name}[]`, samples),
      );
    case 'integer':
    case 'number':
      return Math.max(schema.minimum ?? 1, 1);
    case 'boolean':
      return false;
    default:
      return schema.const ?? `Sample ${randomUUID().slice(0, 8)}`;
  }
}

function listInvalidValues(schema: JsonSchema, validValue: unknown): unknown[] {
  const wrongTypeValues = [[[{ toString: 1 }]], 'a\0b'];
  if (schema.type === 'array') return [...wrongTypeValues, Array(20_000).fill(0)];
  if (schema.type !== 'string') return wrongTypeValues;
  const text = String(validValue);
  return [...wrongTypeValues, `${text.slice(0, -1)}\0${text.slice(-1)}`, OVERSIZED_TEXT];
}

function listNestedCases(schema: JsonSchema, name: string, samples: SampleValues): InputCase[] {
  const createParent = () => createValidValue(schema, name, samples);
  if (schema.items) {
    return listInputCases(schema.items, `${name}[]`, samples).map((inputCase) => ({
      ...inputCase,
      value: [inputCase.value, ...createParent().slice(1)],
    }));
  }
  return Object.entries(schema.properties ?? {}).flatMap(([fieldName, fieldSchema]) =>
    listInputCases(fieldSchema, fieldName, samples).map((inputCase) => ({
      ...inputCase,
      value: { ...createParent(), [fieldName]: inputCase.value },
    })),
  );
}

/** Each case is a valid value in which one field, at any depth, is replaced. */
export function listInputCases(
  anySchema: JsonSchema,
  name: string,
  samples: SampleValues,
): InputCase[] {
  const createCase = (value: unknown, expectedOutcome: ExpectedOutcome): InputCase => ({
    description: `${name} = ${JSON.stringify(value).slice(0, 48)}`,
    value,
    expectedOutcome,
  });
  return listVariants(anySchema).flatMap((schema) => {
    const invalidValues = listInvalidValues(schema, createValidValue(schema, name, samples));
    const boundaryValues = BOUNDARY_VALUES[schema.format] ?? BOUNDARY_VALUES[schema.type] ?? [];
    const limits = [schema.minimum, schema.maximum].filter((limit) => limit !== undefined);
    return [
      ...invalidValues.map((value) => createCase(value, 'error')),
      ...[null, ...limits, ...(schema.enum ?? boundaryValues)].map((value) =>
        createCase(value, 'any'),
      ),
      ...listNestedCases(schema, name, samples),
    ];
  });
}
