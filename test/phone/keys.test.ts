import { issueKey, unlockWithKey } from '@foyer/api/test/key-factories';
import { TestClient } from '@foyer/api/test/test-client';
import { enterText, pressButton } from '@foyer/mobile/test/support/interactions';
import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { renderPhone } from './render-phone';
import { backend } from './support/shared-backend';

async function createResidentWithDoor() {
  const community = await backend.createCommunity();
  return { resident: await community.createResident(), door: await community.createOnlineDoor() };
}

it('shares a link that opens the door', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const { resident, door } = await createResidentWithDoor();
  await renderPhone(backend, { user: resident, path: '/keys' });
  await pressButton('New key');
  await enterText('Who is it for?', 'Jordan');

  await pressButton('Create and share');
  await screen.findByText('Active');

  const holder = new TestClient(backend.apiUrl, share.mock.lastCall[0].message.split('#')[1]);
  await unlockWithKey({ holder }, door);
  expect(await door.getPulseCount()).toBe(1);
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
