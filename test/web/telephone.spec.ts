import { MockTrunk } from '@foyer/telephone-gateway/test/mock-trunk';
import { expect } from '@playwright/test';
import { confineWebRtc, getInboundStatistic } from '../support/loopback-webrtc';
import { clickButton } from './support/buttons';
import { getHeading } from './support/kiosk';
import { getKioskToneHz, openTelephoneKiosk, test, VISITOR_TONE_HZ } from './support/telephone';

let trunk: MockTrunk;

test.beforeEach(async ({ startGateway }) => {
  trunk = await MockTrunk.start();
  await startGateway(trunk.environment);
});

test.afterEach(() => trunk.close());

test('a telephone takes a call whose video a housemate’s app is showing', async ({
  backend,
  page,
  openPhone,
}) => {
  const { community, resident } = await openTelephoneKiosk(backend, page);
  const phone = await openPhone(await community.createResident({ unit: resident.unit }));
  await phone.evaluate(confineWebRtc);
  const nextCall = trunk.waitForCall();
  await clickButton(page, 'Call North 204');
  const telephone = await nextCall;
  telephone.isEchoing = true;
  await telephone.pickUp();
  await expect.poll(() => getInboundStatistic(phone, 'video', 'framesDecoded')).toBeGreaterThan(0);

  telephone.pressKey('1');

  await expect(getHeading(page, 'Connected to North 204')).toBeVisible();
  await expect(phone.locator('video')).toBeHidden();
  await expect.poll(() => getKioskToneHz(page)).toBe(VISITOR_TONE_HZ);
});
