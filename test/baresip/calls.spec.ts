import { expect } from '@playwright/test';
import { clickButton } from '../web/support/buttons';
import { getHeading } from '../web/support/kiosk';
import {
  test as baseTest,
  getKioskToneHz,
  getToneFrequencyHz,
  openTelephoneKiosk,
  VISITOR_TONE_HZ,
} from '../web/support/telephone';
import { Baresip, RESIDENT_TONE_HZ } from './baresip';

const test = baseTest.extend({
  trunkOptions: [{ transport: 'tls', codec: 'PCMU' }, { option: true }],

  baresip: async ({ trunkOptions }, provideFixture, testInfo) => {
    const baresip = await Baresip.start(testInfo.outputPath('baresip'), trunkOptions);
    await provideFixture(baresip);
    await baresip.stop();
    await testInfo.attach('baresip output', { body: baresip.output });
  },

  /** A visitor's call that rings on baresip. */
  call: async ({ backend, page, baresip, startGateway }, provideFixture) => {
    const [gateway, kioskFixture] = await Promise.all([
      startGateway(baresip.environment),
      openTelephoneKiosk(backend, page),
    ]);
    await clickButton(page, 'Call North 204');
    await baresip.waitForEvent('CALL_INCOMING');

    async function pickUpAndPress(digit) {
      baresip.sendCommand('accept');
      await baresip.waitForEvent('CALL_RTPESTAB');
      baresip.sendCommand('sndcode', digit);
    }

    async function startTalking() {
      await pickUpAndPress('1');
      await getHeading(page, 'Connected to North 204').waitFor();
    }

    await provideFixture({ ...kioskFixture, gateway, pickUpAndPress, startTalking });
  },
});

for (const trunkOptions of [
  { transport: 'tls', codec: 'PCMU' },
  { transport: 'tcp', codec: 'PCMA' },
]) {
  test.describe(`over ${trunkOptions.transport} with ${trunkOptions.codec}`, () => {
    test.use({ trunkOptions });

    test('each side hears the other after the digit 1', async ({ page, baresip, call }) => {
      await call.startTalking();

      await expect.poll(() => getKioskToneHz(page)).toBe(RESIDENT_TONE_HZ);
      await expect
        .poll(async () => getToneFrequencyHz(await baresip.readReceivedSamples()))
        .toBe(VISITOR_TONE_HZ);
    });
  });
}

test('the digit 9 opens the door once', async ({ baresip, call }) => {
  await call.pickUpAndPress('9');

  await baresip.waitForEvent('CALL_CLOSED');
  expect(await call.door.getPulseCount()).toBe(1);
});

test('a busy telephone leaves the call ringing', async ({ page, baresip, call }) => {
  baresip.sendCommand('hangup');
  await call.gateway.waitForOutput(/"statusCode":486/);
  // The gateway has sent the API its last request once it has exited.
  await call.gateway.stop();

  expect((await call.listCalls()).activeCalls).toMatchObject([{ visit: { callState: 'ringing' } }]);
  await expect(getHeading(page, 'Calling North 204')).toBeVisible();
});

test('the visitor’s cancel stops the ringing', async ({ page, baresip, call: _call }) => {
  await clickButton(page, 'Cancel call');

  await baresip.waitForEvent('CALL_CLOSED');
});

test('the visitor’s hang-up ends the telephone’s call', async ({ page, baresip, call }) => {
  await call.startTalking();

  await clickButton(page, 'End call');

  await baresip.waitForEvent('CALL_CLOSED');
});

test('the resident’s hang-up ends the kiosk’s call', async ({ page, baresip, call }) => {
  await call.startTalking();

  baresip.sendCommand('hangup');

  // After 15 s, the API's disconnect timeout would end the call even without the hang-up.
  await expect(getHeading(page, 'Call ended')).toBeVisible({ timeout: 10_000 });
});
