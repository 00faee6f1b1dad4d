import { createDoor } from '../../support/factories';
import { createPairedKiosk, placeCall } from '../../support/test-kiosks';

async function createKiosk(community) {
  return createPairedKiosk(community.manager, await createDoor(community));
}

export async function listDirectoryNames(community, unit) {
  const kiosk = await createKiosk(community);
  const { body } = await kiosk.get('/kiosk/directory').expect(200);
  return body.units.find(({ id }) => id === unit.id).residentNames;
}

export async function listCalledMemberIds(community, unit) {
  const { body } = await placeCall(await createKiosk(community), unit.id, null).expect(201);
  const rows = await community.api.runQuery(
    'select membership_id from visit_recipients where visit_id = $1',
    [body.visitId],
  );
  return rows.map((row) => row.membership_id);
}
