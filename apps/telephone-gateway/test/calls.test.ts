import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { PCMU } from '../src/audio/g711';
import {
  listHeardPrompts,
  pickUpCall,
  RESIDENT_NUMBER,
  startAnsweredCall,
  startEstablishedCall,
  startOnlineGateway,
  startRingingCall,
} from './support/test-gateway';
import { createTone } from './support/tones';

const SPEECH_PAYLOAD = Buffer.alloc(160, 0x55);

function useAdvancingTimers() {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldAdvanceTime: true });
  onTestFinished(() => void vi.useRealTimers());
}

describe('picking up', () => {
  it('repeats the menu', async () => {
    const { telephone } = await startEstablishedCall();

    await expect
      .poll(() => listHeardPrompts(telephone).slice(0, 2))
      .toEqual(['en/menu', 'en/menu']);
  });

  it.each([
    ['es', 'es/menu'],
    ['fr', 'en/menu'],
  ])('plays, for the language %s, %s', async (language, expectedPrompt) => {
    const { telephone } = await startEstablishedCall({ language });

    await expect.poll(() => listHeardPrompts(telephone)).toContain(expectedPrompt);
  });

  it('is neither an answer nor a decline, so voicemail does not affect the call', async () => {
    const { gateway, participant, telephone, kioskLinks } = await startEstablishedCall();

    telephone.sendAudio(SPEECH_PAYLOAD);
    telephone.hangUp();
    await expect.poll(() => participant.socket.connected).toBe(false);
    await gateway.stop();

    expect(participant.actions).toEqual([]);
    expect(kioskLinks).toEqual([]);
  });
});

describe('pressing 1', () => {
  it('answers the call and sends the kiosk an offer', async () => {
    const { participant } = await startAnsweredCall();

    expect(participant.actions).toEqual(['answer']);
    expect(participant.signals).toMatchObject([{ signal: { type: 'offer' } }]);
  });

  it('applies the kiosk’s answer', async () => {
    const { participant, kioskLink } = await startAnsweredCall();

    const signal = { type: 'answer', sdp: 'answer-sdp' };
    participant.socket.emit('call:signal', { ...participant.signals[0], signal });

    await expect.poll(() => kioskLink.isConnected).toBe(true);
  });

  it('forwards the resident’s audio to the kiosk', async () => {
    const { telephone, kioskLink } = await startAnsweredCall();

    telephone.sendAudio(SPEECH_PAYLOAD);

    await expect.poll(() => kioskLink.sentPayloads).toEqual([SPEECH_PAYLOAD]);
  });

  it('forwards the visitor’s audio, except the tone of the digit 9', async () => {
    const { telephone, kioskLink } = await startAnsweredCall();
    const tonePayload = Buffer.from(PCMU.encode(createTone([852, 1477], 160)));

    kioskLink.options.onAudio({ payload: tonePayload, timestamp: 0 });
    kioskLink.options.onAudio({ payload: SPEECH_PAYLOAD, timestamp: 160 });

    await expect.poll(() => telephone.receivedPayloads.at(-1)).toEqual(SPEECH_PAYLOAD);
    expect(telephone.receivedPayloads).not.toContainEqual(tonePayload);
  });

  it('offers the kiosk the codec that the trunk chose', async () => {
    const call = await startRingingCall();
    call.telephone.payloadType = 8;
    await pickUpCall(call);

    call.telephone.pressKey('1');

    await expect.poll(() => call.kioskLinks[0]?.options.codec.name).toBe('PCMA');
  });

  it('connects nothing when the API refuses the answer', async () => {
    const { participant, telephone, kioskLinks } = await startEstablishedCall();
    participant.isDenied = true;

    telephone.pressKey('1');
    telephone.pressKey('9');

    await expect.poll(() => listHeardPrompts(telephone)).toContain('en/door-failed');
    expect(kioskLinks).toEqual([]);
  });

  it('says so and offers again when the kiosk does not connect', async () => {
    useAdvancingTimers();
    const { participant, telephone } = await startAnsweredCall();

    await vi.advanceTimersByTimeAsync(8000);

    await expect.poll(() => participant.signals.length).toBeGreaterThan(1);
    await expect.poll(() => listHeardPrompts(telephone)).toContain('en/audio-failed');
  });
});

describe('pressing 9', () => {
  it('requests one unlock, confirms it and hangs up', async () => {
    const { participant, telephone } = await startEstablishedCall();

    telephone.pressKey('9');

    await expect.poll(() => telephone.receivedMethods).toContain('BYE');
    await expect.poll(() => participant.actions).toEqual(['unlock', 'hang-up']);
    expect(listHeardPrompts(telephone).at(-1)).toBe('en/door-opened');
  });

  it('counts once when it is pressed twice', async () => {
    const { participant, telephone } = await startEstablishedCall();

    telephone.pressKey('9');
    telephone.pressKey('9');

    await expect.poll(() => participant.actions).toEqual(['unlock', 'hang-up']);
  });

  it('keeps a conversation connected', async () => {
    const { telephone, kioskLink } = await startAnsweredCall();

    telephone.pressKey('9');
    await expect.poll(() => listHeardPrompts(telephone)).toContain('en/door-opened');

    await expect
      .poll(() => {
        kioskLink.options.onAudio({ payload: SPEECH_PAYLOAD, timestamp: 0 });
        return telephone.receivedPayloads.at(-1);
      })
      .toEqual(SPEECH_PAYLOAD);
  });

  it('announces a failure and returns to the menu', async () => {
    const { participant, telephone } = await startEstablishedCall();
    participant.isDenied = true;

    telephone.pressKey('9');

    await expect.poll(() => listHeardPrompts(telephone).join()).toContain('door-failed,en/menu');
  });
});

describe('ending', () => {
  it('cancels a ringing call that was answered elsewhere', async () => {
    const { telephone, participant } = await startRingingCall();

    participant.socket.emit('call:answered', { isAnsweringDevice: false });

    await expect.poll(() => telephone.receivedMethods).toContain('CANCEL');
  });

  it('tells a resident who has picked up, and hangs up', async () => {
    const { telephone, participant } = await startAnsweredCall();

    participant.socket.emit('call:ended', {});

    await expect.poll(() => telephone.receivedMethods).toContain('BYE');
    expect(listHeardPrompts(telephone).at(-1)).toBe('en/call-ended');
  });

  it('learns of a lost stop after reconnecting', async () => {
    const { participant, telephone } = await startRingingCall();

    participant.callState = null;
    participant.socket.disconnect(true);

    await expect.poll(() => telephone.receivedMethods).toContain('CANCEL');
  });

  it('hangs up when the API stays unreachable', async () => {
    useAdvancingTimers();
    const { api, telephone } = await startEstablishedCall();

    await api.close();
    await vi.advanceTimersByTimeAsync(15_000);

    await expect.poll(() => telephone.receivedMethods).toContain('BYE');
  });

  it('reports the resident’s hang-up and closes the kiosk’s connection', async () => {
    const { participant, telephone, kioskLink } = await startAnsweredCall();

    telephone.hangUp();

    await expect.poll(() => participant.actions).toEqual(['answer', 'hang-up']);
    expect(kioskLink.isClosed).toBe(true);
  });

  it('hangs up when the gateway stops', async () => {
    const { gateway, telephone } = await startEstablishedCall();

    await gateway.stop();

    await expect.poll(() => telephone.receivedMethods).toContain('BYE');
  });
});

describe('a test call', () => {
  it('plays its message and hangs up', async () => {
    const { api, trunk } = await startOnlineGateway();
    const nextCall = trunk.waitForCall();

    api.gateways.emit('telephone:test-call', { phoneNumber: RESIDENT_NUMBER, language: 'en' });
    const telephone = await nextCall;
    await telephone.pickUp();

    await expect.poll(() => telephone.receivedMethods).toContain('BYE');
    expect(listHeardPrompts(telephone)).toEqual(['en/test-call']);
  });
});
