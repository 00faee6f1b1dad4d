import { DrizzleQueryError } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { createLogger } from '#platform/logging/logger';

it('logs a failed query without its parameters', () => {
  const lines = [];
  const logger = createLogger('error', { write: (line) => lines.push(line) });

  logger.error(
    { error: new DrizzleQueryError('select $1', ['secret-value'], new Error('deadlock')) },
    'Failed',
  );

  expect(lines[0]).toContain('deadlock');
  expect(lines[0]).not.toContain('secret-value');
});
