import { screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { COMMUNITY_ID, createDoor, createMembership } from '../support/factories';
import { createPage } from '../support/fake-api';
import { enterText, pressAlertButton, pressButton, pressControl } from '../support/interactions';
import { renderApp } from '../support/render-app';

describe('a concierge’s passes', () => {
  const PASSES_PATH = '/communities/{communityId}/community-keys';
  const PASS_ID = '00000000-0000-4000-8000-0000000000d1';
  const DOORS = [
    createDoor(),
    createDoor({ name: 'Mail room', kind: 'package_room' }),
    createDoor({ name: 'Roof', audience: 'managers' }),
  ];

  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  function renderWithPass(path) {
    const pass = {
      id: PASS_ID,
      communityId: COMMUNITY_ID,
      purpose: 'carrier',
      holderName: 'City Mail',
      doorIds: [DOORS[0].id],
      restrictedDoorIds: [],
      startsAt: '2100-06-04T17:00:00.000Z',
      endsAt: '2100-09-04T17:00:00.000Z',
      url: 'https://foyer.test/key#secret',
      pin: '11112222',
    };
    return renderApp({
      path,
      memberships: [createMembership({ role: 'concierge', unit: null })],
      doors: DOORS,
      replies: {
        [`GET ${PASSES_PATH}`]: createPage([pass]),
        [`GET ${PASSES_PATH}/{passId}`]: pass,
        [`POST ${PASSES_PATH}`]: pass,
        [`POST ${PASSES_PATH}/{passId}/pin`]: () => Object.assign(pass, { pin: '33334444' }),
      },
    });
  }

  it('are listed from Home', async () => {
    await renderWithPass();

    await pressButton(/^Passes/);

    expect(await screen.findByText('City Mail')).toBeOnTheScreen();
  });

  it('are issued from a preset and shared', async () => {
    const { api } = await renderWithPass('/new-pass');
    await enterText('Who is it for?', 'City Mail');
    await pressControl('radio', 'Carrier');

    await pressButton('Issue and share');

    expect((await api.waitForRequest(`POST ${PASSES_PATH}`)).body).toMatchObject({
      purpose: 'carrier',
      doorIds: [DOORS[0].id, DOORS[1].id],
      weeklyHours: { startTime: '07:00', endTime: '21:00' },
    });
    await waitFor(() =>
      expect(Share.share).toHaveBeenCalledWith({ message: expect.stringContaining('1111 2222') }),
    );
  });

  it('offer no managers-only door', async () => {
    await renderWithPass('/new-pass');

    await screen.findByRole('checkbox', { name: 'Mail room' });

    expect(screen.queryByRole('checkbox', { name: 'Roof' })).toBeNull();
  });

  it('get a new PIN after a confirmation', async () => {
    await renderWithPass(`/passes/${PASS_ID}`);

    await pressButton('New PIN and link');
    await pressAlertButton('Replace');

    expect(await screen.findByText('3333 4444')).toBeOnTheScreen();
  });
});

describe('the personal PIN', () => {
  const PIN_PATH = '/communities/{communityId}/memberships/{membershipId}/pin';

  async function createPinFromSettings() {
    const status = { createdAt: null, doorNames: ['Main entrance'] };
    await renderApp({
      path: '/settings',
      replies: {
        [`GET ${PIN_PATH}`]: status,
        [`POST ${PIN_PATH}`]: () => {
          status.createdAt = '2027-01-05T17:00:00.000Z';
          return { ...status, pin: '01234567' };
        },
        [`DELETE ${PIN_PATH}`]: () => {
          status.createdAt = null;
        },
      },
    });
    await pressButton(/^Personal PIN/);
    await pressButton('Create my PIN');
  }

  it('is shown once it is created', async () => {
    await createPinFromSettings();

    expect(await screen.findByText('0123 4567')).toBeOnTheScreen();
  });

  it('leaves the screen when it is removed', async () => {
    await createPinFromSettings();
    await screen.findByText('0123 4567');

    await pressButton('Remove PIN');
    await pressAlertButton('Remove');

    await screen.findByText('Create my PIN');
    expect(screen.queryByText('0123 4567')).toBeNull();
  });
});
