import { pino } from 'pino';
import { expect, it, onTestFinished } from 'vitest';
import { createPool } from '#platform/database/create-pool';
import { createTestDatabase } from '../../support/databases';

it('turns JIT compilation off on its connections', async () => {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  const logger = pino({ enabled: false });
  const pool = createPool({ databaseUrl: database.url, maxConnections: 1, logger });
  onTestFinished(() => pool.end());

  const { rows } = await pool.query('show jit');

  expect(rows).toEqual([{ jit: 'off' }]);
});
