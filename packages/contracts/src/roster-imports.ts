import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import * as z from 'zod';
import { createTextSchema, idSchema, instantSchema, MAX_NAME_LENGTH } from './common';
import { changeIdsSchema, rosterChangeListSchema } from './roster-changes';

export const MAX_ROSTER_MEGABYTES = 10;
export const MAX_ROSTER_BYTES = MAX_ROSTER_MEGABYTES * 1024 * 1024;
export const MAX_ROSTER_ROWS = 20_000;
export const MAX_ROSTER_COLUMNS = 200;
export const ROSTER_TOO_LARGE_REASON = `This file is over ${MAX_ROSTER_MEGABYTES} MB. Export fewer columns, or one building at a time.`;

export const ROSTER_FIELDS = [
  'unit',
  'building',
  'buildingAndUnit',
  'floor',
  'name',
  'firstName',
  'lastName',
  'otherNames',
  'email',
  'mobilePhone',
  'phone',
  'status',
  'residentType',
  'moveIn',
  'moveOut',
] as const;
export type RosterField = (typeof ROSTER_FIELDS)[number];

export const DATE_ORDERS = ['month_first', 'day_first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The encodings that a manager can name for a CSV file. */
export const ROSTER_ENCODINGS = [
  'utf-8',
  'windows-1252',
  'macintosh',
  'windows-1250',
  'windows-1251',
  'gb18030',
  'big5',
  'shift_jis',
  'euc-kr',
] as const;
export type RosterEncoding = (typeof ROSTER_ENCODINGS)[number];

const columnMappingSchema = z.object({
  title: z.string(),
  field: z.enum(ROSTER_FIELDS).nullable().describe('Null for a column that is not imported.'),
});

/** What to do with a building that the file seems to list under another name. */
export const BUILDING_ACTIONS = ['rename', 'keep_name', 'add'] as const;
const MAX_BUILDING_ANSWERS = 200;

const buildingAnswerSchema = z.object({
  nameInFile: createTextSchema(MAX_NAME_LENGTH),
  action: z.enum(BUILDING_ACTIONS),
});
export type BuildingAnswer = z.infer<typeof buildingAnswerSchema>;

export const rosterOptionsSchema = z.object({
  columns: z.array(columnMappingSchema).max(MAX_ROSTER_COLUMNS).optional(),
  dateOrder: z.enum(DATE_ORDERS).optional(),
  encoding: z.enum(ROSTER_ENCODINGS).optional(),
  /** Whether an applicant who has a move-in date is imported as a future resident. */
  includesApplicants: z.boolean().optional(),
  /** The building of every row that names none. */
  defaultBuilding: createTextSchema(MAX_NAME_LENGTH).optional(),
  /** Whether a row that names no building means the existing unit with its label. */
  matchByLabel: z.boolean().optional(),
  buildings: z.array(buildingAnswerSchema).max(MAX_BUILDING_ANSWERS).optional(),
  /** Proposed transfers that are really two people with one name. */
  rejectedTransferIds: changeIdsSchema.optional(),
  /** Without it, an import only adds. */
  acceptedChangeIds: changeIdsSchema.optional(),
});
export type RosterOptions = z.infer<typeof rosterOptionsSchema>;

const rosterColumnSchema = columnMappingSchema.extend({ example: z.string() });
export type RosterColumn = z.infer<typeof rosterColumnSchema>;

const rosterUnitSchema = z.object({
  building: z.string(),
  label: z.string(),
  floor: z.int().nullable(),
});
export type RosterUnit = z.infer<typeof rosterUnitSchema>;

const rosterResidentSchema = z.object({
  building: z.string(),
  unitLabel: z.string(),
  displayName: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  moveInDate: z.iso.date().nullable().describe('Set for a future resident.'),
});
export type RosterResident = z.infer<typeof rosterResidentSchema>;

const rowLocationSchema = z.object({
  sheetName: z.string().describe('Empty unless the file has several sheets.'),
  rowNumber: z.int(),
});
export type RowLocation = z.infer<typeof rowLocationSchema>;

const rowNoteSchema = rowLocationSchema.extend({ summary: z.string(), reason: z.string() });
export type RowNote = z.infer<typeof rowNoteSchema>;

const rosterWarningSchema = rowNoteSchema.extend({
  correction: columnMappingSchema.optional().describe('An entry to offer for `options.columns`.'),
});
export type RosterWarning = z.infer<typeof rosterWarningSchema>;

const skippedRowSchema = rowNoteSchema.extend({
  code: z.enum([
    'layout',
    'extra_cells',
    'invalid_unit',
    'ambiguous_unit',
    'invalid_name',
    'vacant',
    'non_resident',
    'past_resident',
    'future_resident',
    'applicant',
    'ambiguous_date',
    'duplicate',
    'moved_out',
  ]),
});
export type SkippedRow = z.infer<typeof skippedRowSchema>;
export type SkipReason = Pick<SkippedRow, 'code' | 'reason'>;

const rosterQuestionSchema = z.object({
  code: z.enum([
    'unit_column_required',
    'date_order_required',
    'building_required',
    'building_renamed',
  ]),
  reason: z.string(),
});
export type RosterQuestion = z.infer<typeof rosterQuestionSchema>;

const renamedBuildingSchema = z.object({ nameInFile: z.string(), currentName: z.string() });
export type RenamedBuilding = z.infer<typeof renamedBuildingSchema>;

export const rosterPreviewSchema = z
  .object({
    columns: z.array(rosterColumnSchema),
    units: z.array(rosterUnitSchema.extend({ isNew: z.boolean() })),
    residents: z.array(rosterResidentSchema.extend({ isNew: z.boolean() })),
    ...rosterChangeListSchema.shape,
    renamedBuildings: z
      .array(renamedBuildingSchema)
      .describe('Each needs an entry in `options.buildings`.'),
    skippedRows: z.array(skippedRowSchema),
    warnings: z.array(rosterWarningSchema).describe('Columns and values to check.'),
    hasAmbiguousDate: z.boolean().describe('Whether `options.dateOrder` would change the result.'),
    questions: z.array(rosterQuestionSchema).describe('An import is refused while any is open.'),
  })
  .meta({ id: 'RosterPreview' });
export type RosterPreview = z.infer<typeof rosterPreviewSchema>;

export const rosterImportResultSchema = z
  .object({
    id: idSchema,
    addedUnitCount: z.int(),
    addedResidentCount: z.int(),
    addedEmailCount: z.int().describe('How many of the added residents have an email address.'),
    appliedChangeCount: z.int(),
    waitingChangeCount: z.int().describe('How many of an API key’s proposals wait for a manager.'),
  })
  .meta({ id: 'RosterImportResult' });
export type RosterImportResult = z.infer<typeof rosterImportResultSchema>;

export const rosterImportSchema = rosterImportResultSchema
  .pick({ id: true, addedUnitCount: true, addedResidentCount: true, appliedChangeCount: true })
  .extend({
    actorName: z.string().describe('The name of the manager or of the API key.'),
    createdAt: instantSchema,
    undoneAt: instantSchema.nullable(),
  })
  .meta({ id: 'RosterImport' });
export type RosterImport = z.infer<typeof rosterImportSchema>;

export const rosterUndoResultSchema = z
  .object({ removedUnitCount: z.int(), removedResidentCount: z.int() })
  .meta({ id: 'RosterUndoResult' });
export type RosterUndoResult = z.infer<typeof rosterUndoResultSchema>;

export function formatRowLocation({ sheetName, rowNumber }: RowLocation): string {
  return sheetName ? `${sheetName}, row ${rowNumber}` : `Row ${rowNumber}`;
}

/** "Mar 5, 2027" for "2027-03-05". */
export function formatRosterDate(date: string): string {
  return format(parseISO(date), 'MMM d, yyyy');
}
