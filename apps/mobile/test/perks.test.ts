import { screen } from '@testing-library/react-native';
import { COMMUNITY_ID, createManagerMembership, createMembership } from './support/factories';
import { createErrorReply, createPage } from './support/fake-api';
import { scanQrCode } from './support/fake-qr-scanner';
import { enterText, pressAlertButton, pressButton } from './support/interactions';
import { renderApp } from './support/render-app';

const REDEEM_ROUTE = 'POST /communities/{communityId}/rewards/{rewardId}/redeem';
const CREATE_REWARD_ROUTE = 'POST /communities/{communityId}/rewards';
const CHECK_IN_ROUTE = 'POST /communities/{communityId}/notices/{noticeId}/check-in';

const REWARD = {
  id: 'reward-1',
  communityId: COMMUNITY_ID,
  title: 'Tote bag',
  pointsCost: 50,
  stock: 9,
  redemptionCount: 0,
};

it('shows the balance on Home', async () => {
  await renderApp({ memberships: [createMembership({ pointsBalance: 1250 })] });

  expect(await screen.findByText('1,250 points')).toBeOnTheScreen();
});

describe('a reward', () => {
  function renderRewards(reward = REWARD) {
    return renderApp({
      path: '/perks?segment=rewards',
      replies: { 'GET /communities/{communityId}/rewards': createPage([reward]) },
    });
  }

  async function redeemWithFailure(api, reason) {
    api.setReply(REDEEM_ROUTE, createErrorReply(504, { code: 'gateway_timeout', reason }));
    await pressButton('Redeem Tote bag');
    await pressAlertButton('Redeem');
    await screen.findByText(reason);
  }

  it('cannot be redeemed when out of stock', async () => {
    await renderRewards({ ...REWARD, stock: 0 });

    expect(await screen.findByRole('button', { name: 'Redeem Tote bag' })).toBeDisabled();
  });

  it('is not redeemed when the confirmation is cancelled', async () => {
    const { api } = await renderRewards();

    await pressButton('Redeem Tote bag');
    await pressAlertButton('Cancel');

    expect(api.getRequests(REDEEM_ROUTE)).toEqual([]);
  });

  it('keeps its requestId for a retry', async () => {
    const { api } = await renderRewards();

    await redeemWithFailure(api, 'First timeout');
    await redeemWithFailure(api, 'Second timeout');

    const [firstRequest, secondRequest] = api.getRequests(REDEEM_ROUTE);
    expect(secondRequest.body).toEqual({
      requestId: firstRequest.body.requestId,
      expectedPointsCost: 50,
    });
  });
});

describe('the reward form', () => {
  async function submitReward(costText) {
    const app = await renderApp({
      path: '/rewards/new',
      memberships: [createManagerMembership()],
      replies: { [CREATE_REWARD_ROUTE]: REWARD },
    });
    await enterText('Reward', 'Tote bag');
    await enterText('Cost in points', costText);
    await enterText('Stock', '9');
    await pressButton('Add reward');
    return app;
  }

  it('accepts a thousands separator', async () => {
    const { api } = await submitReward(' 1,500 ');

    expect((await api.waitForRequest(CREATE_REWARD_ROUTE)).body).toEqual({
      requestId: expect.any(String),
      title: 'Tote bag',
      pointsCost: 1500,
      stock: 9,
    });
  });

  it.each(['', '0', '1,5'])('refuses the cost %j', async (costText) => {
    await submitReward(costText);

    expect(await screen.findByText('Enter a whole number from 1 to 100,000')).toBeOnTheScreen();
  });
});

describe('the check-in screen', () => {
  function renderCheckIn() {
    const errorReply = createErrorReply(409, {
      code: 'check_in_closed',
      reason: 'Check-in has closed',
    });
    return renderApp({ path: '/check-in/notice-1', replies: { [CHECK_IN_ROUTE]: errorReply } });
  }

  it('sends only a check-in code, and only once', async () => {
    const { api } = await renderCheckIn();

    await scanQrCode('WIFI:S:Lobby;P:password;;');
    await scanQrCode('foyer-check-in:abc');

    await screen.findByText('Check-in has closed');
    expect(api.getRequests(CHECK_IN_ROUTE)).toMatchObject([
      { body: { code: 'foyer-check-in:abc' } },
    ]);
  });

  it('scans again after an error', async () => {
    await renderCheckIn();
    await scanQrCode('foyer-check-in:abc');

    await pressButton('Scan again');

    expect(await screen.findByTestId('viewfinder')).toBeOnTheScreen();
  });
});
