import { beforeEach, describe, expect, it } from 'vitest';
import { createBackup } from '../../support/backups';
import { createTestCommunity, createUnit } from '../../support/factories';
import { addResident, createLetters, joinWithCode } from '../../support/resident-factories';
import { importRoster, listOccupants, listUnitNames } from '../../support/roster-factories';
import { setUpTestApi } from '../../support/set-up-test-api';

const LINES = ['Building,Unit,Name', 'Elm,1,Ada Obi', 'Elm,2,Bo Lee'];

const api = await setUpTestApi();
let community = await createTestCommunity(api);

beforeEach(async () => {
  community = await createTestCommunity(api);
});

const createImport = async () => (await importRoster(community, LINES).expect(201)).body;
const undoImport = ({ id }) =>
  community.manager.post(`${community.path}/roster-imports/${id}/undo`);
const getFirstUnit = async () =>
  (await community.manager.get(`${community.path}/units`)).body.items[0];

describe('undoing an import', () => {
  it('removes its units and residents', async () => {
    const { body } = await undoImport(await createImport()).expect(200);

    expect(body).toEqual({ removedUnitCount: 2, removedResidentCount: 2 });
    expect(await listUnitNames(community)).toEqual([]);
  });

  it('lets the same file be imported again', async () => {
    await createUnit(community, { building: 'Elm', label: '1' });
    await undoImport(await createImport());

    expect(await createImport()).toMatchObject({ addedUnitCount: 1, addedResidentCount: 2 });
  });

  it('keeps a person who has joined, and their unit', async () => {
    const rosterImport = await createImport();
    const [letter] = await createLetters(community);
    await joinWithCode(api, letter.inviteCode, { displayName: 'Ada Obi' });

    await undoImport(rosterImport).expect(200);

    expect(await listOccupants(community)).toEqual(['1/Ada Obi']);
  });

  it('keeps a unit in which someone else has been listed', async () => {
    const rosterImport = await createImport();
    await addResident(community, await getFirstUnit(), { displayName: 'Cy Roy' });

    await undoImport(rosterImport).expect(200);

    expect(await listOccupants(community)).toEqual(['1/Cy Roy']);
  });

  describe('for a unit that stays', () => {
    async function createImportWithLetter() {
      await createUnit(community, { building: 'Elm', label: '1' });
      const rosterImport = await createImport();
      const [{ inviteCode }] = await createLetters(community);
      return { rosterImport, inviteCode };
    }

    it('revokes its letter', async () => {
      const { rosterImport, inviteCode } = await createImportWithLetter();

      await undoImport(rosterImport).expect(200);

      expect((await joinWithCode(api, inviteCode)).body.code).toBe('invalid_invite_code');
    });

    it('keeps its letter revoked after the restore of an older backup', async () => {
      const { rosterImport, inviteCode } = await createImportWithLetter();
      const backup = await createBackup(api);
      await undoImport(rosterImport).expect(200);

      await backup.restoreAndRecover();

      expect((await joinWithCode(api, inviteCode)).body.code).toBe('invalid_invite_code');
    });
  });

  it('does not find another community’s import', async () => {
    const { body } = await importRoster(await createTestCommunity(api), LINES).expect(201);

    expect((await undoImport(body)).status).toBe(404);
  });

  it('shows in the list of imports', async () => {
    await undoImport(await createImport());

    const { body } = await community.manager.get(`${community.path}/roster-imports`);

    expect(body.items).toMatchObject([
      { actorName: 'Morgan Reyes', addedUnitCount: 2, undoneAt: expect.any(String) },
    ]);
  });
});
