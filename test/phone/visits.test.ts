import { createPairedKiosk, placeCall } from '@foyer/api/test/test-kiosks';
import { pressButton, toggleSwitch } from '@foyer/mobile/test/support/interactions';
import { screen, waitFor } from '@testing-library/react-native';
import { renderPhone } from './render-phone';
import { backend } from './support/shared-backend';

async function renderResidentWithKiosk() {
  const community = await backend.createCommunity();
  const resident = await community.createResident();
  const door = await community.createOnlineDoor();
  const kiosk = await createPairedKiosk(community.manager, door);
  const { adapters } = await renderPhone(backend, { user: resident });
  return { resident, door, kiosk, callMedia: adapters.callMedia };
}

function listVisits(kiosk) {
  return backend.runQuery('select call_state, opened_door from visits where kiosk_id = $1', [
    kiosk.id,
  ]);
}

it('acceptance 5: a call rings with the photo, and "Open door" unlocks and sets openedDoor', async () => {
  const { resident, door, kiosk, callMedia } = await renderResidentWithKiosk();
  await placeCall(kiosk, resident.unit.id).expect(201);
  await screen.findByLabelText('Entry photo');
  await waitFor(() => expect(callMedia.isRinging).toBe(true));

  await pressButton('Open door');

  expect(await screen.findByText('Door open')).toBeOnTheScreen();
  expect(await door.getPulseCount()).toBe(1);
  expect(await listVisits(kiosk)).toEqual([{ call_state: 'answered', opened_door: true }]);
});

it('acceptance 6: with Do Not Disturb on, a call does not ring and is dnd_skipped', async () => {
  const { resident, kiosk, callMedia } = await renderResidentWithKiosk();
  await toggleSwitch('Do Not Disturb');
  await waitFor(async () =>
    expect((await resident.get('/memberships')).body.items).toMatchObject([{ dnd: true }]),
  );

  await placeCall(kiosk, resident.unit.id).expect(201);

  await waitFor(async () =>
    expect((await kiosk.get('/kiosk/calls/latest')).body.call.status).toBe('unavailable'),
  );
  expect(callMedia).toMatchObject({ isRinging: false, peerConnections: [] });
  expect(await listVisits(kiosk)).toEqual([{ call_state: 'dnd_skipped', opened_door: false }]);
});
