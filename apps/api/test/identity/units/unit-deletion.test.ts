import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { UnitDeletionService } from '#identity/units/unit-deletion.service';
import { createResident, createTestCommunity, createUnit } from '../../support/factories';
import {
  addResident,
  emailResident,
  joinWithCode,
  moveOut,
  updateMember,
} from '../../support/resident-factories';
import { setUpTestApi } from '../../support/set-up-test-api';

const api = await setUpTestApi();
const community = await createTestCommunity(api);
const { manager, path } = community;

const deleteUnit = ({ id }) => manager.delete(`${path}/units/${id}`);

describe('deleting a unit', () => {
  it('finds the rows that refer to it by an index, in every table', async () => {
    const unindexedKeys = await api.runQuery(`
      select conname from pg_constraint
      where confrelid = 'units'::regclass and not exists (
        select from pg_index where indrelid = conrelid and indkey[0] = any(conkey))`);

    expect(unindexedKeys).toEqual([]);
  });

  it('removes one without history', async () => {
    const unit = await createUnit(community);

    await deleteUnit(unit).expect(204);

    expect((await manager.get(`${path}/households/${unit.id}`)).status).toBe(404);
  });

  it('stops the invites of its listed people', async () => {
    const unit = await createUnit(community);
    const inviteCode = await emailResident(community, await addResident(community, unit));

    await deleteUnit(unit).expect(204);

    expect((await joinWithCode(api, inviteCode)).body.code).toBe('invalid_invite_code');
  });

  it('is refused after its resident has moved out', async () => {
    const resident = await createResident(community);
    await moveOut(community, resident);

    expect((await deleteUnit(resident.unit)).body.code).toBe('unit_has_history');
  });

  it('is refused after its resident was transferred', async () => {
    const resident = await createResident(community);
    const { id: unitId } = await createUnit(community);
    await updateMember(community, resident, { unitId });

    expect((await deleteUnit(resident.unit)).body.code).toBe('unit_has_history');
  });

  it('does not find another community’s', async () => {
    const unit = await createUnit(await createTestCommunity(api));

    expect((await deleteUnit(unit)).status).toBe(404);
  });
});

it('deletes the other units when any table refers to one of them', async () => {
  const units = await Promise.all([1, 2, 3].map(() => createUnit(community)));
  const unitIds = units.map(({ id }) => id);
  await api.database.orm.execute(sql`create table unit_notes (unit_id uuid references units)`);
  await api.database.orm.execute(sql`insert into unit_notes values (${unitIds[1]})`);

  const deletedCount = await api.database.runTransaction((transaction) =>
    api.app.get(UnitDeletionService).deleteUnitsWithoutHistory(transaction, unitIds),
  );

  expect(deletedCount).toBe(2);
});
