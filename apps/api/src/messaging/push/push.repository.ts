import { eq } from 'drizzle-orm';
import type { PushToken } from '#platform/adapters/push-gateway';
import type { Executor } from '#platform/database/database';
import { pushTokens } from './push.tables';

export async function upsertPushToken({ orm }: Executor, token: PushToken): Promise<void> {
  await orm
    .insert(pushTokens)
    .values(token)
    .onConflictDoUpdate({
      target: pushTokens.sessionId,
      set: { installationId: token.installationId },
    });
}

export async function selectRegisteredSessionIds(
  { orm }: Executor,
  userId: string,
): Promise<string[]> {
  const rows = await orm
    .select({ sessionId: pushTokens.sessionId })
    .from(pushTokens)
    .where(eq(pushTokens.userId, userId));
  return rows.map((row) => row.sessionId);
}
