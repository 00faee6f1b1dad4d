import { bleAttemptSchema } from '@foyer/contracts/ble';
import { idSchema } from '@foyer/contracts/common';
import {
  holdEventSchema,
  movementReportSchema,
  relayReportSchema,
  unlockCommandSchema,
} from '@foyer/contracts/door-controllers';
import * as z from 'zod';
import { parseJson } from '../parse-json';

export const JOURNAL_FORMAT_VERSION = 1;

const headerSchema = z.object({ formatVersion: z.number() });

const commandEntrySchema = z.object({
  type: z.literal('command'),
  expiresAt: unlockCommandSchema.shape.expiresAt,
  ...relayReportSchema.shape,
  isAcknowledged: z.boolean(),
});

const bleEntrySchema = z.object({
  type: z.literal('ble'),
  ...bleAttemptSchema.shape,
  isAcknowledged: z.boolean(),
});

const holdEntrySchema = z.object({
  type: z.literal('hold'),
  doorId: idSchema,
  ...holdEventSchema.shape,
  isAcknowledged: z.boolean(),
});

const movementEntrySchema = z.object({
  type: z.literal('movement'),
  eventId: idSchema,
  ...movementReportSchema.shape,
  isAcknowledged: z.boolean(),
});

const entrySchema = z.discriminatedUnion('type', [
  commandEntrySchema,
  bleEntrySchema,
  holdEntrySchema,
  movementEntrySchema,
]);
export type JournalEntry = z.infer<typeof entrySchema>;

interface ParsedJournal {
  /** null if the header is unreadable. */
  formatVersion: number | null;
  /** In file order. The last entry with a given eventId is its current state. */
  entries: JournalEntry[];
  corruptLineCount: number;
}

/** The journal is JSON Lines: a header, then one whole entry per change. */
export function serializeJournal(entries: JournalEntry[]): string {
  const header = JSON.stringify({ formatVersion: JOURNAL_FORMAT_VERSION });
  return `${header}\n${entries.map(serializeEntry).join('')}`;
}

export function serializeEntry(entry: JournalEntry): string {
  return `${JSON.stringify(entry)}\n`;
}

export function parseJournal(content: string): ParsedJournal {
  // Text after the last newline is a torn write. Its fsync never returned, so nothing acted on it.
  const [headerLine = '', ...entryLines] = content.split('\n').slice(0, -1);
  const entries = entryLines
    .map((line) => parseJson(line, entrySchema))
    .filter((entry) => entry !== null);
  return {
    formatVersion: parseJson(headerLine, headerSchema)?.formatVersion ?? null,
    entries,
    corruptLineCount: entryLines.length - entries.length,
  };
}
