import { eq } from 'drizzle-orm';
import { isKioskInService, kiosks } from '#access/kiosks/kiosks.tables';
import type { Executor } from '#platform/database/database';
import { type GatewayRow, telephoneGateway } from './telephone.tables';

export async function findGateway({ orm }: Executor): Promise<GatewayRow | undefined> {
  const [row] = await orm.select().from(telephoneGateway);
  return row;
}

export async function upsertGateway({ orm }: Executor, fields: Partial<GatewayRow>): Promise<void> {
  await orm
    .insert(telephoneGateway)
    .values(fields)
    .onConflictDoUpdate({ target: telephoneGateway.id, set: fields });
}

/** Changes nothing when the gateway has already reconnected with another socket. */
export async function clearSocketId({ orm }: Executor, socketId: string): Promise<void> {
  await orm
    .update(telephoneGateway)
    .set({ socketId: null })
    .where(eq(telephoneGateway.socketId, socketId));
}

/** Each community that has a kiosk, with one of its kiosks' doors. */
export function selectKioskCommunities({
  orm,
}: Executor): Promise<{ communityId: string; doorId: string }[]> {
  return orm
    .selectDistinctOn([kiosks.communityId], {
      communityId: kiosks.communityId,
      doorId: kiosks.doorId,
    })
    .from(kiosks)
    .where(isKioskInService);
}
