import * as v from 'valibot';

/** Returns `undefined` unless `value` matches `schema`. */
export function parseValue<T>(schema: v.GenericSchema<unknown, T>, value: unknown): T | undefined {
  const result = v.safeParse(schema, value);
  return result.success ? result.output : undefined;
}

/** Returns `undefined` unless `json` is well formed and matches `schema`. */
export function parseJson<T>(
  schema: v.GenericSchema<unknown, T>,
  json: string | null,
): T | undefined {
  return parseValue(v.pipe(v.string(), v.parseJson(), schema), json);
}

/** Returns the first message that `schema` has for `value`. */
export function getFieldError(schema: v.GenericSchema, value: unknown): string | undefined {
  return v.safeParse(schema, value).issues?.[0].message;
}
