import { enterText, pressButton } from '@foyer/mobile/test/support/interactions';
import { screen } from '@testing-library/react-native';
import { renderPhone } from './render-phone';
import { backend } from './support/shared-backend';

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
