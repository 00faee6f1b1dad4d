import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { COMMUNITY_ID, createManagerMembership, createMembership } from '../support/factories';
import { createErrorReply, createPage } from '../support/fake-api';
import { scanQrCode } from '../support/fake-qr-scanner';
import {
  advanceTime,
  enterText,
  pressAlertButton,
  pressButton,
  pressControl,
} from '../support/interactions';
import { openRoute } from '../support/launch-app';
import { renderApp } from '../support/render-app';

const REDEEM_ROUTE = 'POST /communities/{communityId}/rewards/{rewardId}/redeem';
const REDEMPTIONS_ROUTE = 'GET /communities/{communityId}/membership/redemptions';
const COUPONS_ROUTE = 'GET /communities/{communityId}/coupons';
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

const REDEMPTION = {
  id: 'redemption-1',
  rewardId: REWARD.id,
  rewardTitle: 'Tote bag',
  pointsCost: 50,
  claimCode: 'ABCD-EFGH',
  redeemedAt: '2027-01-05T18:00:00.000Z',
  handedOverAt: null,
};

it('shows a manager a new claim without a notification', async () => {
  const claimsRoute = 'GET /communities/{communityId}/redemptions';
  const claim = { ...REDEMPTION, displayName: 'Ana Silva', building: 'North', unitLabel: '101' };
  const { api } = await renderApp({
    memberships: [createManagerMembership()],
    replies: { [claimsRoute]: createPage([]) },
  });
  jest.useFakeTimers();
  await openRoute('/perks?segment=hand-over');
  await screen.findByText('Nothing to hand over');
  api.setReply(claimsRoute, createPage([claim]));

  await advanceTime(3000);

  expect(await screen.findByText('ABCD-EFGH')).toBeOnTheScreen();
});

it('shows the balance on Home', async () => {
  await renderApp({ memberships: [createMembership({ pointsBalance: 1250 })] });

  expect(await screen.findByText('1,250 points')).toBeOnTheScreen();
});

describe('a reward', () => {
  function renderRewards(reward = REWARD) {
    return renderApp({
      path: '/perks?segment=rewards',
      memberships: [createMembership({ pointsBalance: 200 })],
      replies: {
        'GET /communities/{communityId}/rewards': createPage([reward]),
        [COUPONS_ROUTE]: createPage([]),
        [REDEMPTIONS_ROUTE]: createPage([]),
      },
    });
  }

  async function redeemWithFailure(api, reason) {
    api.setReply(REDEEM_ROUTE, createErrorReply(504, { code: 'gateway_timeout', reason }));
    await pressButton('Redeem Tote bag');
    await pressAlertButton('Redeem');
    await screen.findByText(reason);
  }

  async function redeemWithLostResponse(api) {
    await redeemWithFailure(api, 'Lost response');
    const [{ body }] = api.getRequests(REDEEM_ROUTE);
    api.setReply(REDEMPTIONS_ROUTE, createPage([{ ...REDEMPTION, requestId: body.requestId }]));
  }

  it('is refused without a confirmation when it costs more than the balance', async () => {
    await renderRewards({ ...REWARD, pointsCost: 201 });

    await pressButton('Redeem Tote bag');

    expect(await screen.findByText('Not enough points')).toBeOnTheScreen();
  });

  it('is not redeemed again by a retry after a lost response', async () => {
    const { api } = await renderRewards();
    await redeemWithLostResponse(api);

    await pressButton('Redeem Tote bag');

    expect(await screen.findByText(/^Your earlier attempt went through/)).toBeOnTheScreen();
    expect(api.getRequests(REDEEM_ROUTE)).toHaveLength(1);
  });

  it('gets a new requestId once the claim code of a lost response was shown', async () => {
    const { api } = await renderRewards();
    await redeemWithLostResponse(api);
    await pressButton('My claim codes');
    await screen.findByText('ABCD-EFGH');
    await act(async () => router.back());

    await redeemWithFailure(api, 'Second timeout');

    const [firstRequest, secondRequest] = api.getRequests(REDEEM_ROUTE);
    expect(secondRequest.body.requestId).not.toBe(firstRequest.body.requestId);
  });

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

  it('keeps its requestId for a retry after leaving the list', async () => {
    const { api } = await renderRewards();

    await redeemWithFailure(api, 'First timeout');
    await pressControl('tab', 'Coupons');
    await pressControl('tab', 'Rewards');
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
      pictureId: null,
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

it('adds a reward with a picture', async () => {
  const picture = { id: '00000000-0000-4000-8000-0000000000b1', url: '/a/full.jpg' };
  const { api } = await renderApp({
    path: '/rewards/new',
    memberships: [createManagerMembership()],
    replies: { 'POST /communities/{communityId}/photos': picture, [CREATE_REWARD_ROUTE]: REWARD },
  });
  await enterText('Reward', 'Tote bag');
  await enterText('Cost in points', '50');
  await enterText('Stock', '9');
  await pressButton('Add picture');
  await screen.findByText('Replace picture');

  await pressButton('Add reward');

  expect((await api.waitForRequest(CREATE_REWARD_ROUTE)).body.pictureId).toBe(picture.id);
});
