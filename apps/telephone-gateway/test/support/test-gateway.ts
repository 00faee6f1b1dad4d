import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pino } from 'pino';
import { expect, onTestFinished } from 'vitest';
import { PCMU } from '../../src/audio/g711';
import { parseConfig } from '../../src/config';
import { startGateway } from '../../src/start-gateway';
import { SipTrunk } from '../../src/trunk/sip-trunk';
import { MockApi } from './mock-api';
import { MockTrunk } from './mock-trunk';
import { writeWaveFile } from './wave-files';

export const RESIDENT_NUMBER = '+14155550123';

/** Tests replace each of these prompts with one frame that repeats a PCMU byte. */
const PROMPT_BY_BYTE = new Map([
  [1, 'en/menu'],
  [2, 'en/door-opened'],
  [3, 'en/door-failed'],
  [4, 'en/audio-failed'],
  [5, 'en/call-ended'],
  [6, 'en/test-call'],
  [7, 'es/menu'],
]);

export function listHeardPrompts(telephone) {
  return telephone.receivedPayloads.flatMap((payload) => PROMPT_BY_BYTE.get(payload[0]) ?? []);
}

export async function createTemporaryDirectory() {
  const directory = await mkdtemp(join(tmpdir(), 'foyer-gateway-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return directory;
}

async function createPromptDirectory() {
  const directory = await createTemporaryDirectory();
  for (const [byte, name] of PROMPT_BY_BYTE) {
    await writeWaveFile(join(directory, `${name}.wav`), PCMU.decode(Buffer.alloc(160, byte)));
  }
  return directory;
}

class FakeKioskLink {
  isConnected = false;
  isClosed = false;
  sentPayloads = [];

  constructor(readonly options) {}

  async createOffer() {
    return 'offer-sdp';
  }

  async acceptAnswer() {
    this.isConnected = true;
  }

  sendAudio({ payload }) {
    this.sentPayloads.push(payload);
  }

  async close() {
    this.isClosed = true;
  }
}

/** Starts the gateway between a mock API and a mock trunk, without waiting for either. */
export async function startTestGateway(environment = {}) {
  const api = await MockApi.start();
  const trunk = await MockTrunk.start();
  const config = parseConfig({
    ...api.environment,
    ...trunk.environment,
    PROMPT_DIRECTORY: await createPromptDirectory(),
    ...environment,
  });
  const logLines = [];
  const logger = pino({}, { write: (line) => logLines.push(line) });
  const kioskLinks = [];
  const sipTrunk = new SipTrunk({ ...config, logger });
  const gateway = await startGateway({
    config,
    adapters: {
      trunk: sipTrunk,
      createKioskLink: (options) => {
        kioskLinks.push(new FakeKioskLink(options));
        return kioskLinks.at(-1);
      },
      logger,
    },
  });
  onTestFinished(async () => {
    await gateway.stop();
    await Promise.all([api.close(), trunk.close()]);
  });
  return { api, trunk, gateway, sipTrunk, kioskLinks, logLines };
}

export async function waitForTrunkStatus({ api }, expectedStatus) {
  await expect.poll(() => api.trunkStatus).toBe(expectedStatus);
}

export async function startOnlineGateway(environment = {}) {
  const fixture = await startTestGateway(environment);
  await waitForTrunkStatus(fixture, 'available');
  return fixture;
}

export async function placeCall(fixture, { phoneNumber = RESIDENT_NUMBER, ...command } = {}) {
  const nextCall = fixture.trunk.waitForCall();
  const participant = fixture.api.dialNumber(phoneNumber, command);
  await once(participant, 'connect');
  return { ...fixture, participant, telephone: await nextCall };
}

export async function startRingingCall(command = {}) {
  return placeCall(await startOnlineGateway(), command);
}

export async function pickUpCall(call) {
  await call.telephone.pickUp();
  return call;
}

export async function startEstablishedCall(command = {}) {
  return pickUpCall(await startRingingCall(command));
}

/** The resident has pressed 1, and the gateway has sent its offer. */
export async function startAnsweredCall() {
  const call = await startEstablishedCall();
  call.telephone.pressKey('1');
  await expect.poll(() => call.participant.signals).toHaveLength(1);
  return { ...call, kioskLink: call.kioskLinks[0] };
}
