import type { Response } from 'supertest';
import { vi } from 'vitest';

async function hasBlockedStatement(api) {
  const rows = await api.runQuery(
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
  );
  return rows.length > 0;
}

/** Resolves once the request has finished or waits for a lock. `response` is a promise. */
export async function sendUntilBlocked(api, sendRequest) {
  let hasFinished = false;
  const response = Promise.resolve(sendRequest()).finally(() => {
    hasFinished = true;
  });
  await vi.waitUntil(() => hasFinished || hasBlockedStatement(api), {
    timeout: 60_000,
    interval: 10,
  });
  return { response };
}

/**
 * Pauses the first request's transaction just before its commit, until the second request has
 * finished or waits for a lock. Resolves with both responses.
 */
export async function sendBeforeCommit(api, sendFirstRequest, sendSecondRequest) {
  let secondResponse: Promise<Response> | undefined;
  const spies = [api.database, api.database.entryPath].map((executor) =>
    vi.spyOn(executor, 'runTransaction').mockImplementation((callback) => {
      for (const spy of spies) spy.mockRestore();
      return executor.runTransaction(async (transaction) => {
        const result = await callback(transaction);
        secondResponse = (await sendUntilBlocked(api, sendSecondRequest)).response;
        return result;
      });
    }),
  );
  const firstResponse = await sendFirstRequest();
  if (!secondResponse) throw new Error('sendFirstRequest completed no transaction');
  return [firstResponse, await secondResponse];
}
