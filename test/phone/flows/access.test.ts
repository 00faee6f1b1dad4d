import { issueKey, unlockWithKey } from '@foyer/api/test/key-factories';
import { TestClient } from '@foyer/api/test/test-client';
import { createPairedKiosk, placeCall } from '@foyer/api/test/test-kiosks';
import {
  enterText,
  pressButton,
  pressControl,
  toggleSwitch,
} from '@foyer/mobile/test/support/interactions';
import { screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { backend } from '../support/backend';
import { renderPhone, submitWithLostResponse } from '../support/render-phone';

async function createResidentWithDoor() {
  const community = await backend.createCommunity();
  const resident = await community.createResident();
  const door = await community.createOnlineDoor({ name: 'Main entrance' });
  return { community, resident, door };
}

it('acceptance 1: tapping a door shows "Open" and writes a granted tap', async () => {
  const { community, resident, door } = await createResidentWithDoor();
  await renderPhone(backend, { user: resident });

  await pressButton('Main entrance, Tap to unlock');

  expect(await screen.findByText('Open')).toBeOnTheScreen();
  const accessLog = await community.manager.get(`${community.path}/access-events`);
  expect(accessLog.body.items).toMatchObject([
    { result: 'granted', method: 'tap', relayStatus: 'pulsed' },
  ]);
  expect(await door.getPulseCount()).toBe(1);
});

it('signs in with the emailed code', async () => {
  const { resident } = await createResidentWithDoor();
  await renderPhone(backend);

  await enterText('Email or phone number', ` ${resident.email.toUpperCase()} `);
  await pressButton('Continue');
  await screen.findByText('Check your email');
  await enterText('6-digit code', await backend.getSignInCode(resident.email));

  expect(await screen.findByText('Main entrance')).toBeOnTheScreen();
});

it('shows "Door did not respond" when the relay stalls', async () => {
  const { resident, door } = await createResidentWithDoor();
  await door.setRelayMode('stall');
  await renderPhone(backend, { user: resident });

  await pressButton('Main entrance, Tap to unlock');

  expect(await screen.findByText('Door did not respond')).toBeOnTheScreen();
});

describe('a shared key', () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  it('shares a link that opens the door', async () => {
    const { resident, door } = await createResidentWithDoor();
    await renderPhone(backend, { user: resident, path: '/keys' });
    await pressButton('New key');
    await enterText('Who is it for?', 'Jordan');

    await pressButton('Create and share');
    await waitFor(() => expect(share).toHaveBeenCalled());

    const holder = new TestClient(backend.apiUrl, share.mock.lastCall[0].message.split('#')[1]);
    await unlockWithKey({ holder }, door);
    expect(await door.getPulseCount()).toBe(1);
  });

  describe('whose response was lost', () => {
    async function createKeyWithLostResponse() {
      const { community, resident } = await createResidentWithDoor();
      const { adapters } = await renderPhone(backend, { user: resident, path: '/new-key' });
      await enterText('Who is it for?', 'Jordan');
      await pressControl('radio', 'Weekly');
      await pressControl('checkbox', 'Thu');
      await pressControl('checkbox', 'Tue');
      await submitWithLostResponse(adapters, 'Create and share');
      return { community, resident };
    }

    it('is shared by a retry, which creates no second key', async () => {
      const { community, resident } = await createKeyWithLostResponse();

      await pressButton('Create and share');

      await waitFor(() => expect(share).toHaveBeenCalled());
      expect((await resident.get(`${community.path}/keys`)).body.items).toHaveLength(1);
    });

    it('is not shared in place of an edited one', async () => {
      await createKeyWithLostResponse();
      await pressControl('radio', 'Single use');

      await pressButton('Create and share');

      await screen.findByText(/^Your earlier attempt went through/);
      expect(share).not.toHaveBeenCalled();
    });
  });

  it('shows a guest’s opening as it happens', async () => {
    const { resident, door } = await createResidentWithDoor();
    const key = await issueKey(resident, [door], { singleUse: true });
    await renderPhone(backend, { user: resident, path: `/keys/${key.id}` });
    await screen.findByText('No openings');

    await unlockWithKey(key, door);

    expect(await screen.findByText('Opened')).toBeOnTheScreen();
    expect(await screen.findByText('Used')).toBeOnTheScreen();
  });

  it('lists a guest’s entry in Activity as it happens', async () => {
    const { resident, door } = await createResidentWithDoor();
    const key = await issueKey(resident, [door]);
    await renderPhone(backend, { user: resident });
    await pressButton(/Activity/);
    await screen.findByText('No activity yet');

    await unlockWithKey(key, door);

    expect(await screen.findByText('Jordan Lee came in')).toBeOnTheScreen();
  });
});

describe('a kiosk call', () => {
  async function renderResidentWithKiosk() {
    const { community, resident, door } = await createResidentWithDoor();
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
});
