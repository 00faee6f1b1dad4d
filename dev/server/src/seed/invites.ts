import { InvitesService } from '@foyer/api/occupancy/invites/invites.service';
import type { SeedContext } from './seed-context';
import { getUnit } from './units';

const VACANT_UNIT_NAME = 'Birch 101';

export async function seedInvites({
  app,
  members,
  units,
  addShortcut,
}: SeedContext): Promise<void> {
  const { inviteCode } = await app.get(InvitesService).createInvite(members.manager, {
    role: 'resident',
    unitId: getUnit(units, VACANT_UNIT_NAME).id,
    maxUses: 10,
  });
  addShortcut({
    label: 'Invite code',
    description: `Sign in with a new address to join ${VACANT_UNIT_NAME}`,
    code: inviteCode,
  });
}
