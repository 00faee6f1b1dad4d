import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { CallSignal } from '@foyer/contracts/call-signals';
import pLimit from 'p-limit';
import type { Logger } from 'pino';
import { LinePlayout } from '../audio/line-playout';
import type { PromptName } from '../audio/prompts';
import type { KioskLink, KioskLinkOptions } from '../kiosk/kiosk-link';
import type { Line } from '../trunk/trunk';
import type { CallParticipant } from './call-participant';

const TALK_DIGIT = '1';
const UNLOCK_DIGIT = '9';
const MENU_PAUSE_MS = 1500;
const KIOSK_CONNECT_TIMEOUT_MS = 8000;

interface TelephoneCallOptions {
  line: Line;
  participant: CallParticipant;
  logger: Logger;
  getPrompt: (name: PromptName) => Int16Array;
  createKioskLink: (options: Pick<KioskLinkOptions, 'codec' | 'onAudio'>) => KioskLink;
}

/**
 * A visitor's call on one resident's telephone. Only a key press is reported as an answer, so
 * voicemail takes no call from anyone, and the visitor never hears its greeting.
 */
export class TelephoneCall {
  private readonly playout: LinePlayout;
  /** Key presses and the API's stop take effect in order, each after the previous one's prompt. */
  private readonly actionQueue = pLimit(1);
  private kiosk: { connectionId: string; link: KioskLink; timer: NodeJS.Timeout } | undefined;
  private isUnlocking = false;
  private isStopped = false;

  constructor(private readonly options: TelephoneCallOptions) {
    this.playout = new LinePlayout(options.line);
  }

  /** Resolves once the line has ended and the API has been told. It never rejects. */
  async runUntilEnded(): Promise<void> {
    const { line, participant } = this.options;
    line.once('established', () => void this.repeatMenu());
    line.on('digit', (digit) => this.handleDigit(digit));
    line.on('audio', (frame) => this.kiosk?.link.sendAudio(frame));
    participant.on('signal', (message) => this.receiveSignal(message));
    participant.on('stop', () => this.stopCall());

    await once(line, 'end');
    this.isStopped = true;
    await this.closeKioskLink();
    await this.actionQueue(() => participant.leaveCall()).catch(this.logError);
  }

  private receiveSignal({ connectionId, signal }: CallSignal): void {
    if (signal.type !== 'answer' || connectionId !== this.kiosk?.connectionId) return;
    this.kiosk.link.acceptAnswer(signal.sdp).catch(this.logError);
  }

  /** Disconnects the visitor at once. A resident who has picked up hears that the call is over. */
  private stopCall(): void {
    if (this.isStopped) return;
    this.isStopped = true;
    void this.closeKioskLink();
    this.enqueueAction(async () => {
      await this.playPrompt('call-ended');
      this.options.line.hangUp();
    });
  }

  private handleDigit(digit: string): void {
    if (this.isStopped) return;
    if (digit === TALK_DIGIT) this.enqueueAction(() => this.answerCall());
    if (digit === UNLOCK_DIGIT && !this.isUnlocking) {
      this.isUnlocking = true;
      // The request does not wait in the queue, because a door must not open late.
      const isOpened = this.tryRequest(this.options.participant.unlockDoor());
      this.enqueueAction(() => this.announceUnlock(isOpened));
    }
  }

  private async answerCall(): Promise<void> {
    if (this.kiosk || this.isStopped) return;
    this.playout.stopPlayback();
    if (await this.tryRequest(this.options.participant.answerCall())) await this.connectKiosk();
    else void this.repeatMenu();
  }

  private async announceUnlock(outcome: Promise<boolean>): Promise<void> {
    this.playout.stopPlayback();
    const isOpened = await outcome;
    await this.playPrompt(isOpened ? 'door-opened' : 'door-failed');
    this.isUnlocking = false;
    if (this.kiosk) return;
    if (isOpened) this.options.line.hangUp();
    else void this.repeatMenu();
  }

  private async connectKiosk(): Promise<void> {
    const { line, participant, createKioskLink } = this.options;
    if (this.isStopped || !line.codec) return;
    const connectionId = randomUUID();
    const link = createKioskLink({
      codec: line.codec,
      onAudio: (frame) => this.playout.forwardVisitorAudio(frame),
    });
    const timer = setTimeout(
      () => this.enqueueAction(() => this.replaceUnconnectedLink()),
      KIOSK_CONNECT_TIMEOUT_MS,
    );
    this.kiosk = { connectionId, link, timer };
    participant.sendOffer(connectionId, await link.createOffer());
  }

  private async replaceUnconnectedLink(): Promise<void> {
    if (!this.kiosk || this.kiosk.link.isConnected) return;
    this.options.logger.warn('The kiosk has not reached MEDIA_ADDRESS; sending a new offer');
    void this.playPrompt('audio-failed');
    await this.closeKioskLink();
    await this.connectKiosk();
  }

  private async closeKioskLink(): Promise<void> {
    const { kiosk } = this;
    this.kiosk = undefined;
    clearTimeout(kiosk?.timer);
    await kiosk?.link.close().catch(this.logError);
  }

  private async repeatMenu(): Promise<void> {
    const samples = this.options.getPrompt('menu');
    let isRepeating = !this.isStopped;
    while (isRepeating) isRepeating = await this.playout.playSamples(samples, MENU_PAUSE_MS);
  }

  private async playPrompt(name: PromptName): Promise<void> {
    await this.playout.playSamples(this.options.getPrompt(name));
  }

  private enqueueAction(action: () => Promise<void>): void {
    this.actionQueue(action).catch(this.logError);
  }

  /** Resolves to whether the API granted the request. */
  private async tryRequest(request: Promise<void>): Promise<boolean> {
    try {
      await request;
      return true;
    } catch (error) {
      this.logError(error);
      return false;
    }
  }

  private readonly logError = (error: unknown): void => {
    this.options.logger.warn({ err: error }, 'A step of the call failed');
  };
}
