import * as z from 'zod';
import { registerValidationMessage } from './messages';

export const DEFAULT_PAGE_SIZE = 25;
export const MAX_PAGE_SIZE = 200;
export const MAX_NAME_LENGTH = 60;

export const idSchema = z.uuid().toLowerCase();

const INVALID_INSTANT_MESSAGE = /* i18n */ 'Enter a valid date and time';

/** The pattern limits the year to 1900–2999 and the offset to ±15:59, which PostgreSQL accepts. */
export const instantSchema = z.iso
  .datetime({ offset: true, error: INVALID_INSTANT_MESSAGE })
  .refine((text) => /^(19|2).+(Z|[+-](0\d|1[0-5]):\d\d)$/.test(text), INVALID_INSTANT_MESSAGE);

export const latitudeSchema = z.number('Enter a latitude from -90 to 90').min(-90).max(90);
export const longitudeSchema = z.number('Enter a longitude from -180 to 180').min(-180).max(180);

// PostgreSQL stores neither NUL nor an unpaired UTF-16 surrogate.
const storableTextCheck = z.refine<string>(
  (text) => !text.includes('\0') && !/[\ud800-\udfff]/u.test(text),
  /* i18n */ 'This text contains a character that cannot be saved',
);

/** Text that a program wrote, such as SDP, and that must not be trimmed. */
export function createVerbatimTextSchema(maxLength: number): z.ZodString {
  return z.string().max(maxLength).check(storableTextCheck);
}

/** Trimmed text that may be empty. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string(/* i18n */ 'This field is required')
    .trim()
    .max(
      maxLength,
      registerValidationMessage(
        /* i18n */ { id: 'Use at most {maxLength} characters', values: { maxLength } },
      ),
    )
    .check(storableTextCheck);
}

// U+2800 is the blank Braille pattern.
const INVISIBLE_TEXT_PATTERN = /^[\s\p{Cc}\p{Cf}\p{Default_Ignorable_Code_Point}\u2800]+$/u;

/** Text without a visible character counts as empty. */
export function createRequiredTextSchema(maxLength: number, emptyMessage: string): z.ZodString {
  return createTextSchema(maxLength)
    .min(1, emptyMessage)
    .refine((text) => !INVISIBLE_TEXT_PATTERN.test(text), emptyMessage);
}

/** Body of a PATCH: any of the fields of `schema`, and at least one. */
export function createPatchSchema<Shape extends z.ZodRawShape>(
  schema: z.ZodObject<Shape>,
): z.ZodObject<{ -readonly [Key in keyof Shape]: z.ZodOptional<Shape[Key]> }> {
  return schema
    .partial()
    .refine((changes) => Object.keys(changes).length > 0, /* i18n */ 'There is nothing to change');
}

export const pageQuerySchema = z.object({
  cursor: z.string().max(1000).optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<ItemSchema extends z.ZodType>(
  itemSchema: ItemSchema,
): z.ZodObject<{ items: z.ZodArray<ItemSchema>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export interface CountedPage<Item> extends Page<Item> {
  /** The number of items on all pages. */
  totalCount: number;
}

/** A log stops counting one row past this, so a greater totalCount means "more than this". */
export const MAX_EXACT_LOG_COUNT = 1000;

export function createCountedPageSchema<ItemSchema extends z.ZodType>(
  itemSchema: ItemSchema,
): z.ZodObject<{
  items: z.ZodArray<ItemSchema>;
  nextCursor: z.ZodNullable<z.ZodString>;
  totalCount: z.ZodInt;
}> {
  return z.object({ ...createPageSchema(itemSchema).shape, totalCount: z.int() });
}

/** Body of a request that spends or opens something. A repeated requestId returns the first result. */
export const idempotentRequestSchema = z.object({ requestId: idSchema });
export type IdempotentRequest = z.infer<typeof idempotentRequestSchema>;

export const errorResponseSchema = z
  .object({
    code: z.string(),
    reason: z.string(),
    fieldErrors: z.record(z.string(), z.string()).optional(),
    challenge: z.string().optional().describe('Only with the code authenticator_code_required.'),
  })
  .meta({ id: 'ErrorResponse' });
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
