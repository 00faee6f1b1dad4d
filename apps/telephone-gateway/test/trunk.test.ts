import { randomUUID } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { SipTrunk } from '../src/trunk/sip-trunk';
import {
  pickUpCall,
  placeCall,
  RESIDENT_NUMBER,
  startAnsweredCall,
  startEstablishedCall,
  startOnlineGateway,
  startRingingCall,
  startTestGateway,
  waitForTrunkStatus,
} from './support/test-gateway';

/** The gateway handles packets in order, so every earlier digit has had its effect afterwards. */
async function answerCall({ participant, telephone }) {
  telephone.pressKey('1');
  await expect.poll(() => participant.actions).toContain('answer');
}

async function rejectCalls(fixture, statusCode, phoneNumbers) {
  for (const phoneNumber of phoneNumbers) {
    const { telephone } = await placeCall(fixture, { phoneNumber });
    telephone.rejectCall(statusCode);
    await expect.poll(() => telephone.receivedMethods).toContain('ACK');
  }
}

describe('dialing', () => {
  it('calls the number from SIP_CALLER_ID, with the account’s password', async () => {
    const { telephone } = await startRingingCall();

    expect(telephone.phoneNumber).toBe('+14155550123');
    expect(telephone.invite).toContain('From: <sip:+14155550100@127.0.0.1>');
  });

  it('dials nothing that is not an E.164 number', async () => {
    const fixture = await startOnlineGateway();

    fixture.api.dialNumber('911');
    await placeCall(fixture);

    expect(fixture.trunk.telephones).toMatchObject([{ phoneNumber: RESIDENT_NUMBER }]);
  });

  it('rings a number once for a visit, however many residents share it', async () => {
    const visitId = randomUUID();
    const fixture = await startRingingCall({ visitId });

    fixture.api.dialNumber(RESIDENT_NUMBER, { visitId });
    await placeCall(fixture, { visitId, phoneNumber: '+14155550111' });

    expect(fixture.trunk.telephones).toMatchObject([
      { phoneNumber: RESIDENT_NUMBER },
      { phoneNumber: '+14155550111' },
    ]);
  });

  it('spaces the calls to a visit’s numbers by more than a second', async () => {
    const trunkCalls = vi.spyOn(SipTrunk.prototype, 'placeCall');
    onTestFinished(() => trunkCalls.mockRestore());
    const visitId = randomUUID();
    const fixture = await startRingingCall({ visitId });

    await placeCall(fixture, { visitId, phoneNumber: '+14155550111' });

    expect(trunkCalls.mock.calls).toMatchObject([[{ delayMs: 0 }], [{ delayMs: 1100 }]]);
  });

  it('accepts a 200 that follows early media', async () => {
    const call = await startRingingCall();
    call.telephone.startEarlyMedia();

    await pickUpCall(call);

    await expect.poll(() => call.telephone.receivedPayloads.length).toBeGreaterThan(0);
  });

  it('hangs up when the trunk chooses a codec that was not offered', async () => {
    const { telephone } = await startRingingCall();
    telephone.payloadType = 18;

    await telephone.pickUp();

    await expect.poll(() => telephone.receivedMethods).toEqual(['ACK', 'BYE']);
  });
});

describe('digits', () => {
  it('accepts a digit as SIP INFO', async () => {
    const { participant, telephone } = await startEstablishedCall();

    const body = 'Signal=9\r\nDuration=160\r\n';
    telephone.sendRequest('INFO', ['Content-Type: application/dtmf-relay'], body);

    await expect.poll(() => participant.actions).toContain('unlock');
  });

  it('ignores a digit in early media', async () => {
    const call = await startRingingCall();

    call.telephone.startEarlyMedia();
    call.telephone.pressKey('9');
    // Placing another call lets the digit arrive before the 200.
    await placeCall(call);
    await answerCall(await pickUpCall(call));

    expect(call.participant.actions).toEqual(['answer']);
  });

  it('ignores a digit from a port that the SDP does not name', async () => {
    const call = await startEstablishedCall();
    const otherSocket = createSocket('udp4');
    await once(otherSocket.bind(0, '127.0.0.1'), 'listening');
    onTestFinished(() => void otherSocket.close());

    call.telephone.pressKey('9', otherSocket);
    await answerCall(call);

    expect(call.participant.actions).toEqual(['answer']);
  });
});

describe('requests from the trunk', () => {
  it('answers a hold', async () => {
    const { telephone } = await startEstablishedCall();

    telephone.holdCall();

    await expect.poll(() => telephone.receivedResponses[0]).toMatch(/^SIP\/2.0 200 .*a=recvonly/s);
  });

  it('refuses a transfer, which would dial another number', async () => {
    const { telephone } = await startEstablishedCall();

    telephone.sendRequest('REFER', ['Refer-To: <sip:+19005550199@127.0.0.1>']);

    await expect.poll(() => telephone.receivedResponses[0]).toMatch(/^SIP\/2.0 403 /);
  });

  it('keeps a call after a keep-alive and a malformed message', async () => {
    const { participant, trunk, telephone } = await startEstablishedCall();

    trunk.sendText('\r\n\r\nnot SIP\r\nContent-Length: 2\r\n\r\né');
    telephone.sendRequest('INFO', ['Content-Type: application/dtmf-relay'], 'Signal=1');

    await expect.poll(() => participant.actions).toContain('answer');
  });
});

describe('the trunk’s status', () => {
  it('registers when SIP_REGISTER is true', async () => {
    const { trunk } = await startOnlineGateway({ SIP_REGISTER: 'true' });

    expect(trunk.registrationCount).toBe(1);
  });

  it('is unreachable while the registration is refused', async () => {
    const fixture = await startTestGateway({ SIP_REGISTER: 'true', SIP_PASSWORD: 'wrong' });

    await expect.poll(() => fixture.logLines.join()).toContain('REGISTER with status 401');
    await waitForTrunkStatus(fixture, 'unreachable');
  });

  it('is unreachable once the trunk has stopped', async () => {
    const fixture = await startOnlineGateway();

    await fixture.trunk.close();

    await waitForTrunkStatus(fixture, 'unreachable');
  });

  it('ends the calls of a lost connection', async () => {
    const { participant, trunk } = await startAnsweredCall();

    trunk.dropConnections();

    await expect.poll(() => participant.actions).toContain('hang-up');
  });

  it('reconnects and registers again after a lost connection', async () => {
    const { trunk } = await startOnlineGateway({ SIP_REGISTER: 'true' });

    trunk.dropConnections();

    await expect.poll(() => trunk.registrationCount).toBe(2);
  });

  it.each([
    [403, ['+14155550111', '+14155550112'], 'rejecting'],
    [403, ['+14155550111', '+14155550111'], 'available'],
    [486, ['+14155550111', '+14155550112'], 'available'],
  ])('after status %i for %j is %s', async (statusCode, phoneNumbers, expectedStatus) => {
    const fixture = await startOnlineGateway();

    await rejectCalls(fixture, statusCode, phoneNumbers);

    expect(fixture.sipTrunk.status).toBe(expectedStatus);
    await waitForTrunkStatus(fixture, expectedStatus);
  });
});
