import { randomUUID } from 'node:crypto';
import type { Door } from '@foyer/contracts/doors';
import type { TestCommunity, TestMember } from './factories';

export async function createAccessGroup(
  { manager, path }: Pick<TestCommunity, 'manager' | 'path'>,
  doors: Pick<Door, 'id'>[],
  members: Pick<TestMember, 'membershipId'>[] = [],
  name: string = randomUUID(),
) {
  const doorIds = doors.map(({ id }) => id);
  const { body } = await manager.post(`${path}/access-groups`, { name, doorIds }).expect(201);
  const groupPath = `${path}/access-groups/${body.id}`;
  for (const { membershipId } of members) {
    await manager.put(`${groupPath}/members/${membershipId}`).expect(204);
  }
  return { ...body, path: groupPath };
}
