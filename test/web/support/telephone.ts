import type { Page } from '@playwright/test';
import type { Backend } from '../../support/backend';
import { GATEWAY_TOKEN_ENVIRONMENT, startGatewayProcess } from '../../support/gateway-process';
import type { NodeProcess } from '../../support/node-process';
import { test as baseTest } from './fixtures';
import { openKiosk } from './kiosk';

export const RESIDENT_NUMBER = '+14155550123';
export const VISITOR_TONE_HZ = 600;

interface TelephoneFixtures {
  /** Connects the gateway's production build to `backend` and to the trunk in `environment`. */
  startGateway(environment: NodeJS.ProcessEnv): Promise<NodeProcess>;
}

export const test = baseTest.extend<TelephoneFixtures>({
  apiEnvironment: [GATEWAY_TOKEN_ENVIRONMENT, { scope: 'worker' }],

  startGateway: async ({ backend }, provideFixture) => {
    let gateway: NodeProcess | undefined;
    await provideFixture(async (environment) => {
      gateway = await startGatewayProcess({ API_URL: backend.apiUrl, ...environment });
      return gateway;
    });
    await gateway?.stop();
  },
});

/** Runs in the page. Noise suppression would remove a steady tone from the fake microphone. */
function replaceMicrophone(frequency: number): void {
  const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = async (constraints) => {
    const stream = await getUserMedia(constraints);
    if (!constraints?.audio) return stream;
    const context = new AudioContext();
    const destination = context.createMediaStreamDestination();
    const oscillator = new OscillatorNode(context, { frequency });
    oscillator.connect(new GainNode(context, { gain: 0.3 })).connect(destination);
    oscillator.start();
    return new MediaStream([...stream.getVideoTracks(), ...destination.stream.getAudioTracks()]);
  };
}

/** openKiosk, with RESIDENT_NUMBER on record and a microphone that plays VISITOR_TONE_HZ. */
export async function openTelephoneKiosk(backend: Backend, page: Page) {
  await page.addInitScript(replaceMicrophone, VISITOR_TONE_HZ);
  const fixture = await openKiosk(backend, page);
  const { community, resident } = fixture;
  await community.manager
    .patch(`${community.path}/memberships/${resident.membershipId}`, { callPhone: RESIDENT_NUMBER })
    .expect(204);
  return fixture;
}

/** The frequency of a single tone, from its zero crossings, rounded to 100 Hz. 0 for silence. */
export function getToneFrequencyHz(samples: ArrayLike<number>, sampleRateHz = 8000): number {
  let periodCount = 0;
  for (let index = 1; index < samples.length; index += 1) {
    if (samples[index - 1] < 0 && samples[index] >= 0) periodCount += 1;
  }
  return Math.round((periodCount * sampleRateHz) / samples.length / 100) * 100;
}

/** The frequency of the tone that the kiosk receives. */
export async function getKioskToneHz(page: Page): Promise<number> {
  const { samples, sampleRate } = await page.evaluate(async () => {
    const tracks = window.latestPeerConnection?.getReceivers().map(({ track }) => track) ?? [];
    const audioTracks = tracks.filter(({ kind }) => kind === 'audio');
    const context = new AudioContext();
    const analyser = new AnalyserNode(context, { fftSize: 4096 });
    if (audioTracks.length > 0) {
      context.createMediaStreamSource(new MediaStream(audioTracks)).connect(analyser);
    }
    while (context.currentTime < 0.3) await new Promise(requestAnimationFrame);
    const buffer = new Float32Array(analyser.fftSize);
    analyser.getFloatTimeDomainData(buffer);
    await context.close();
    return { samples: [...buffer], sampleRate: context.sampleRate };
  });
  return getToneFrequencyHz(samples, sampleRate);
}
