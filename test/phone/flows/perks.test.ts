import {
  adjustPoints,
  createCoupon,
  createEvent,
  createReward,
  getBalance,
  getRewardPath,
  markCouponUsed,
  redeemReward,
} from '@foyer/api/test/perks-factories';
import { createTicket } from '@foyer/api/test/ticket-factories';
import { scanQrCode } from '@foyer/mobile/test/support/fake-qr-scanner';
import {
  enterText,
  pressAlertButton,
  pressButton,
  pressControl,
} from '@foyer/mobile/test/support/interactions';
import { findQrCodeValue } from '@foyer/mobile/test/support/qr-codes';
import { act, screen, waitFor } from '@testing-library/react-native';
import { backend } from '../support/backend';
import { renderPhone, submitWithLostResponse } from '../support/render-phone';

let community: Awaited<ReturnType<typeof backend.createCommunity>>;
let resident: Awaited<ReturnType<typeof community.createResident>>;

beforeEach(async () => {
  community = await backend.createCommunity();
  resident = await community.createResident();
});

describe('a resident', () => {
  it('acceptance 8: marking a 50-point coupon used makes the balance 50 and disables "Mark used"', async () => {
    await createCoupon(community, { pointsOnUse: 50 });
    await renderPhone(backend, { user: resident, path: '/perks' });
    await screen.findByLabelText('Your balance: 0 points');

    await pressButton(/^Mark used/);
    await pressAlertButton('Mark used');

    await screen.findByText('You earned 50 points');
    expect(await screen.findByLabelText('Your balance: 50 points')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Mark used/, busy: false })).toBeDisabled();
  });

  it('acceptance 9: redeeming a 50-point reward with 40 points shows "Not enough points"', async () => {
    await adjustPoints(community, resident, 40);
    await createReward(community, { pointsCost: 50 });
    await renderPhone(backend, { user: resident, path: '/perks' });

    await pressControl('tab', 'Rewards');
    await pressButton('Redeem Tote bag');

    expect(await screen.findByText('Not enough points')).toBeOnTheScreen();
    expect(await getBalance(resident)).toBe(40);
  });

  it('sees a coupon’s code as a QR code', async () => {
    await createCoupon(community, { code: 'JUNIPER20' });

    await renderPhone(backend, { user: resident, path: '/perks' });

    expect(await findQrCodeValue('QR code for 20% off any drink')).toBe('JUNIPER20');
  });

  it('gets the claim code that the manager sees', async () => {
    await adjustPoints(community, resident, 50);
    await createReward(community);
    await renderPhone(backend, { user: resident });

    await pressButton(/^50 points/);
    await pressButton('Redeem Tote bag');
    await pressAlertButton('Redeem');

    await screen.findByText('Claim code');
    const { items } = (await community.manager.get(`${community.path}/redemptions`)).body;
    expect(screen.getByText(items[0].claimCode)).toBeOnTheScreen();
  });

  it('sees an adjustment in the open history', async () => {
    await renderPhone(backend, { user: resident, path: '/perks?segment=history' });
    await screen.findByText('No points yet');

    await act(() => adjustPoints(community, resident, 30, { note: 'Garden day' }).then(() => {}));

    expect(
      await screen.findByLabelText(/^Garden day, 30 points added, Adjustment · (Today|Yesterday)$/),
    ).toBeOnTheScreen();
  });

  it('earns points by rating a resolved request', async () => {
    const ticket = await createTicket(community, resident, { state: 'resolved' });
    await renderPhone(backend, { user: resident, path: `/tickets/${ticket.id}` });

    await pressControl('radio', '4 of 5 stars');
    await pressButton('Send rating');

    expect(await screen.findByLabelText('Rated 4 of 5 stars')).toBeOnTheScreen();
    expect(await getBalance(resident)).toBe(10);
  });

  it('earns points by scanning an event’s QR code', async () => {
    const event = await createEvent(community);
    await renderPhone(backend, { user: resident, path: `/notices/${event.id}` });

    await pressButton('Scan to check in');
    await scanQrCode(event.code);
    await pressButton('Done');

    expect(await screen.findByText('You’re checked in')).toBeOnTheScreen();
    expect(await getBalance(resident)).toBe(25);
  });
});

describe('a manager', () => {
  async function openRewardEditorThenRedeem() {
    await adjustPoints(community, resident, 50);
    const reward = await createReward(community, { stock: 5 });
    await renderPhone(backend, { user: community.manager, path: '/perks?segment=rewards' });
    await pressButton('Edit Tote bag');
    await screen.findByLabelText('Stock');
    await act(() => redeemReward(resident, reward).then(() => {}));
    return reward;
  }

  it('adds a coupon', async () => {
    await renderPhone(backend, { user: community.manager, path: '/perks' });

    await pressButton('New coupon');
    await enterText('Business', 'Fold Laundry');
    await enterText('Offer', '$10 off');
    await enterText('Points for using it', '1,000');
    await pressButton('Add coupon');

    expect(await screen.findByLabelText('Points each: 1000')).toBeOnTheScreen();
  });

  it.each([
    ['coupon', { Business: 'Fold Laundry', Offer: '$10 off' }],
    ['reward', { Reward: 'Tote bag', 'Cost in points': '50', Stock: '9' }],
  ])('adds one %s by a retry after a lost response', async (kind, textsByLabel) => {
    const { manager, path } = community;
    const { adapters } = await renderPhone(backend, { user: manager, path: `/${kind}s/new` });
    for (const [label, text] of Object.entries(textsByLabel)) await enterText(label, text);
    await submitWithLostResponse(adapters, `Add ${kind}`);

    await pressButton(`Add ${kind}`);

    await screen.findByText('Hi, Morgan');
    expect((await manager.get(`${path}/${kind}s`)).body.items).toHaveLength(1);
  });

  it('edits a coupon and keeps its use count', async () => {
    await markCouponUsed(resident, await createCoupon(community));
    await renderPhone(backend, { user: community.manager, path: '/perks' });

    await pressButton('Edit 20% off any drink');
    await enterText('Offer', 'Free refill');
    await pressButton('Save');

    expect(await screen.findByText('Free refill')).toBeOnTheScreen();
    expect(screen.getByLabelText('Used: 1')).toBeOnTheScreen();
  });

  it('removes a coupon', async () => {
    await createCoupon(community);
    await renderPhone(backend, { user: community.manager, path: '/perks' });

    await pressButton('Remove 20% off any drink');
    await pressAlertButton('Remove');

    expect(await screen.findByText('No coupons yet')).toBeOnTheScreen();
  });

  it('renames a reward without undoing a concurrent redemption', async () => {
    await openRewardEditorThenRedeem();

    await enterText('Reward', 'Canvas bag');
    await pressButton('Save');

    await screen.findByText('Canvas bag');
    expect(screen.getByLabelText('In stock: 4')).toBeOnTheScreen();
  });

  it('replaces a stock that changed concurrently only after a warning', async () => {
    const reward = await openRewardEditorThenRedeem();

    await enterText('Stock', '9');
    await pressButton('Save');
    await screen.findByText(/^The stock changed to 4 while you were editing/);
    await pressButton('Save');

    await screen.findByLabelText('In stock: 9');
    expect((await resident.get(getRewardPath(reward))).body.stock).toBe(9);
  });

  it('hands over a redeemed reward', async () => {
    await adjustPoints(community, resident, 50);
    const { claimCode } = (await redeemReward(resident, await createReward(community))).body;
    await renderPhone(backend, { user: community.manager, path: '/perks?segment=hand-over' });

    await pressButton(`Mark handed over: ${claimCode}`);
    await pressAlertButton('Hand over');

    expect(await screen.findByText('Nothing to hand over')).toBeOnTheScreen();
  });

  it('searches the residents', async () => {
    await community.createResident({ displayName: 'Priya Shah' });
    await renderPhone(backend, { user: community.manager, path: '/perks?segment=points' });
    await screen.findByText('Ana Silva');

    await enterText('Search by name or unit', 'priya');

    await waitFor(() => {
      const nameElements = screen.getAllByText(/^(Ana Silva|Priya Shah)$/);
      expect(nameElements.map(({ props }) => props.children)).toEqual(['Priya Shah']);
    });
  });

  it('deducts points with a note', async () => {
    await adjustPoints(community, resident, 50);
    await renderPhone(backend, { user: community.manager, path: '/perks?segment=points' });

    await pressButton(/^Ana Silva/);
    await pressControl('tab', 'Deduct');
    await enterText('Number of points', '20');
    await enterText('Note', 'Added twice');
    await pressButton('Deduct points');

    await screen.findByText('20 points deducted');
    expect(await getBalance(resident)).toBe(30);
  });

  it.each([
    ['Number of points', '30'],
    ['Note', 'Pool party'],
  ])('is told that an edit of "%s" after a lost response was not saved', async (label, text) => {
    const path = `/adjust-points/${resident.membershipId}`;
    const { adapters } = await renderPhone(backend, { user: community.manager, path });
    await enterText('Number of points', '20');
    await enterText('Note', 'Garden day');
    await submitWithLostResponse(adapters, 'Add points');

    await enterText(label, text);
    await pressButton('Add points');

    expect(await screen.findByText(/^Your earlier attempt went through/)).toBeOnTheScreen();
    expect(await getBalance(resident)).toBe(20);
  });

  it('shows an event’s check-in QR code', async () => {
    const event = await createEvent(community);

    await renderPhone(backend, { user: community.manager, path: `/notices/${event.id}` });

    expect(await findQrCodeValue('Check-in QR code')).toBe(event.code);
  });
});
