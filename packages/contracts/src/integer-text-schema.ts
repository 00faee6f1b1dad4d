import * as z from 'zod';

const INTEGER_PATTERN = /^(\d+|\d{1,3}([,\s]\d{3})+)$/;

function parseInteger(text: string): number {
  return INTEGER_PATTERN.test(text.trim()) ? Number(text.replace(/\D/g, '')) : Number.NaN;
}

/** Applies a contract's integer schema to a text field. Thousands separators are accepted. */
export function createIntegerTextSchema(
  integerSchema: z.ZodType<number, number>,
): z.ZodType<number, string> {
  return z.string().transform(parseInteger).pipe(integerSchema);
}
