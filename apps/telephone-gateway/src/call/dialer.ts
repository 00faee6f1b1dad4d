import { RING_TIMEOUT_MS } from '@foyer/contracts/call-timing';
import type { DialCommand, TestCallCommand } from '@foyer/contracts/telephone-gateways';
import type { Logger } from 'pino';
import { LinePlayout } from '../audio/line-playout';
import type { Prompts } from '../audio/prompts';
import type { GatewayConfig } from '../config';
import type { KioskLink, KioskLinkOptions } from '../kiosk/kiosk-link';
import type { Line, Trunk } from '../trunk/trunk';
import { CallParticipant } from './call-participant';
import { type CallPorts, MediaPortPool } from './media-port-pool';
import { TelephoneCall } from './telephone-call';

/** Many trunks allow one new call a second, and would refuse a second housemate's. */
const HOUSEMATE_DIAL_INTERVAL_MS = 1100;

interface DialerOptions {
  config: GatewayConfig;
  trunk: Trunk;
  prompts: Prompts;
  logger: Logger;
  createKioskLink: (options: KioskLinkOptions) => KioskLink;
}

/** Places the calls that the API asks for. */
export class Dialer {
  private readonly completionByCallKey = new Map<string, Promise<unknown>>();
  private readonly portPool: MediaPortPool;

  constructor(private readonly options: DialerOptions) {
    this.portPool = new MediaPortPool(options.config.media.portRange);
  }

  placeCall({ visitId, callToken, phoneNumber, language }: DialCommand): void {
    const { config, prompts, logger, createKioskLink } = this.options;
    // Residents of one unit can share a landline, which rings once for all of them.
    const callKey = `${visitId}:${phoneNumber}`;
    if (this.completionByCallKey.has(callKey)) return;
    const delayMs = this.countVisitCalls(visitId) * HOUSEMATE_DIAL_INTERVAL_MS;
    const dialedLine = this.dialNumber(phoneNumber, delayMs);
    if (!dialedLine) return;

    const { line, ports } = dialedLine;
    const call = new TelephoneCall({
      line,
      participant: new CallParticipant({ apiUrl: config.apiUrl, visitId, callToken }),
      logger: logger.child({ visitId }),
      getPrompt: (name) => prompts.getSamples(language, name),
      createKioskLink: (options) =>
        createKioskLink({ ...options, media: config.media, portRange: ports.kioskPortRange }),
    });
    const completion = call.runUntilEnded().then(() => this.completionByCallKey.delete(callKey));
    this.completionByCallKey.set(callKey, completion);
  }

  placeTestCall({ phoneNumber, language }: TestCallCommand): void {
    const line = this.dialNumber(phoneNumber, 0)?.line;
    if (!line) return;
    const ringTimer = setTimeout(() => line.hangUp(), RING_TIMEOUT_MS);
    line.once('end', () => clearTimeout(ringTimer));
    line.once('established', async () => {
      clearTimeout(ringTimer);
      const samples = this.options.prompts.getSamples(language, 'test-call');
      await new LinePlayout(line).playSamples(samples);
      line.hangUp();
    });
  }

  /** Resolves once every visitor's call has ended, and the API has been told. */
  async waitUntilIdle(): Promise<void> {
    await Promise.all(this.completionByCallKey.values());
  }

  private countVisitCalls(visitId: string): number {
    return [...this.completionByCallKey.keys()].filter((key) => key.startsWith(visitId)).length;
  }

  private dialNumber(
    phoneNumber: string,
    delayMs: number,
  ): { line: Line; ports: CallPorts } | undefined {
    const { trunk, logger } = this.options;
    if (trunk.status === 'unreachable') {
      logger.warn('Call dropped: the trunk is unreachable');
      return undefined;
    }
    const ports = this.portPool.acquirePorts();
    if (!ports) {
      logger.warn('Call dropped: every port of MEDIA_PORTS is in use');
      return undefined;
    }
    const line = trunk.placeCall({ phoneNumber, rtpPort: ports.trunkPort, delayMs });
    line.once('end', () => this.portPool.releasePorts(ports));
    return { line, ports };
  }
}
