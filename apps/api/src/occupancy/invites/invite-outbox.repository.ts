import type { Locale } from '@foyer/contracts/locales';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { communities } from '#identity/communities/communities.tables';
import type { UnitName } from '#identity/units/units.repository';
import { units } from '#identity/units/units.tables';
import type { Executor } from '#platform/database/database';
import { expectedResidents } from '../expected-residents/expected-residents.tables';
import { listingLocale } from '../expected-residents/listing-locale';
import { type InviteRow, invites, isUsableInvite } from './invites.tables';

export interface UnsentInvite {
  email: string;
  role: InviteRow['role'];
  communityName: string;
  unit: UnitName | null;
  locale: Locale;
}

export async function findUnsentInvite(
  { orm }: Executor,
  inviteId: string,
  now: Date,
): Promise<UnsentInvite | undefined> {
  const [invite] = await orm
    .select({
      email: sql<string>`${invites.email}`,
      role: invites.role,
      communityName: communities.name,
      unit: { building: units.building, label: units.label },
      locale: listingLocale,
    })
    .from(invites)
    .innerJoin(communities, eq(communities.id, invites.communityId))
    .leftJoin(units, eq(units.id, invites.unitId))
    .leftJoin(expectedResidents, eq(expectedResidents.id, invites.expectedResidentId))
    .where(and(eq(invites.id, inviteId), isNotNull(invites.nextSendAt), isUsableInvite(now)));
  return invite;
}

export async function updateCodeHash(
  { orm }: Executor,
  inviteId: string,
  codeHash: string,
): Promise<void> {
  await orm.update(invites).set({ codeHash }).where(eq(invites.id, inviteId));
}

/** `sentAt` is null when the last attempt has failed. */
export async function saveSendResult(
  { orm }: Executor,
  inviteId: string,
  sentAt: Date | null,
): Promise<void> {
  await orm.update(invites).set({ sentAt, nextSendAt: null }).where(eq(invites.id, inviteId));
}
