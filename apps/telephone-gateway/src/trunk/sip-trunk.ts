import { EventEmitter } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { type BackoffPolicy, getBackoffDelayMs } from '@foyer/contracts/backoff';
import type { TrunkStatus } from '@foyer/contracts/telephone-gateways';
import type { Logger } from 'pino';
import type { MediaConfig, SipConfig } from '../config';
import { SipConnection } from './sip-connection';
import { SipLine } from './sip-line';
import type { CallRequest, Line, Trunk, TrunkEvents } from './trunk';

/** The long maximum keeps a wrong password from getting the address banned. */
const RECONNECT_BACKOFF: BackoffPolicy = { initialDelayMs: 500, maxDelayMs: 60_000 };

/** One number that the trunk refuses, however often, says nothing about the trunk. */
const MIN_REJECTED_NUMBER_COUNT = 2;

interface SipTrunkOptions {
  sip: SipConfig;
  media: MediaConfig;
  logger: Logger;
}

/** Keeps a connection to a SIP trunk or PBX from its construction until close(). */
export class SipTrunk extends EventEmitter<TrunkEvents> implements Trunk {
  private readonly lines = new Set<Line>();
  /** The numbers whose calls met a trunk fault since the last call that did not. */
  private readonly rejectedNumbers = new Set<string>();
  private readonly stopController = new AbortController();
  private readonly connectionLoop: Promise<void>;
  private connection: SipConnection | undefined;
  private isReachable = false;

  constructor(private readonly options: SipTrunkOptions) {
    super();
    this.connectionLoop = this.maintainConnection();
  }

  get status(): TrunkStatus {
    if (!this.isReachable) return 'unreachable';
    return this.rejectedNumbers.size >= MIN_REJECTED_NUMBER_COUNT ? 'rejecting' : 'available';
  }

  placeCall(request: CallRequest): Line {
    if (!this.connection || !this.isReachable) throw new Error('The trunk is unreachable');
    const line = new SipLine(this.connection.userAgent, {
      ...this.options,
      ...request,
      onFinalResponse: (isTrunkFault) => this.recordResponse(request.phoneNumber, isTrunkFault),
    });
    this.lines.add(line);
    return line.once('end', () => this.lines.delete(line));
  }

  async close(): Promise<void> {
    this.stopController.abort();
    await this.closeConnection();
    await this.connectionLoop;
  }

  private async maintainConnection(): Promise<void> {
    const { sip, logger } = this.options;
    const { signal } = this.stopController;
    for (let retryCount = 0; !signal.aborted; retryCount += 1) {
      try {
        this.connection = await SipConnection.open(sip, logger, signal);
        await this.connection.verifyTrunk();
        retryCount = 0;
        this.setReachable(true);
        await this.connection.runProbeLoop();
      } catch (error) {
        if (!signal.aborted) logger.warn({ err: error }, 'Trunk unreachable');
      }
      await this.closeConnection();
      const delayMs = getBackoffDelayMs(RECONNECT_BACKOFF, retryCount);
      await Promise.allSettled([setTimeout(delayMs, undefined, { signal })]);
    }
  }

  private async closeConnection(): Promise<void> {
    this.setReachable(false);
    for (const line of this.lines) line.hangUp();
    await this.connection?.close();
  }

  private recordResponse(phoneNumber: string, isTrunkFault: boolean): void {
    const previousStatus = this.status;
    if (isTrunkFault) this.rejectedNumbers.add(phoneNumber);
    else this.rejectedNumbers.clear();
    if (this.status !== previousStatus) this.emit('statusChange');
  }

  private setReachable(isReachable: boolean): void {
    if (this.isReachable === isReachable) return;
    this.isReachable = isReachable;
    this.emit('statusChange');
  }
}
