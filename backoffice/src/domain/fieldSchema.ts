import { ZodObject, type ZodType } from 'zod';

function acceptsValue(schema: ZodType, fieldName: string, value: unknown): boolean {
  const fieldSchema: ZodType | undefined =
    schema instanceof ZodObject ? schema.shape[fieldName] : undefined;
  return fieldSchema?.safeParse(value).success ?? false;
}

/** Returns what the API expects for a field that was left blank. */
export function getEmptyValue(schema: ZodType, fieldName: string): '' | null {
  return acceptsValue(schema, fieldName, null) ? null : '';
}

export function isOptionalField(schema: ZodType, fieldName: string): boolean {
  return acceptsValue(schema, fieldName, getEmptyValue(schema, fieldName));
}
