import { createResident, createTestCommunity } from '../../support/factories';
import { createOnlineDoor } from '../../support/fake-door-controller';
import { issueKey } from '../../support/key-factories';
import { createPairedKiosk } from '../../support/test-kiosks';

/** A resident's key to two online doors: Gate, which has a kiosk, and Lobby. */
export async function createGuestFixture(api, keyInput, communityInput = {}) {
  const community = await createTestCommunity(api, communityInput);
  const resident = await createResident(community);
  const gate = await createOnlineDoor(community, { name: 'Gate' });
  const lobby = await createOnlineDoor(community, { name: 'Lobby' });
  const kiosk = await createPairedKiosk(community.manager, gate.door);
  const key = await issueKey(resident, [gate.door, lobby.door], keyInput);

  /** Keeps both doors online. */
  async function setTime(time) {
    api.clock.setTime(time);
    await Promise.all([gate.controller.sendHeartbeat(), lobby.controller.sendHeartbeat()]);
  }

  async function listItems(member, path) {
    return (await member.get(`${community.path}/${path}`).expect(200)).body.items;
  }

  function listEntryPhotos() {
    const query = `kioskId=${kiosk.id}&from=${key.startsAt}&to=${key.endsAt}`;
    return listItems(community.manager, `entry-photos?${query}`);
  }

  return { community, resident, gate, lobby, kiosk, key, setTime, listItems, listEntryPhotos };
}
