import { EventEmitter } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import type { Logger } from 'pino';
import { type Info, Inviter, type Session, SessionState, URI, type UserAgent } from 'sip.js';
import type { AudioFrame, Codec } from '../audio/g711';
import type { MediaConfig, SipConfig } from '../config';
import { RtpChannel } from './rtp-channel';
import { SdpHandler } from './sdp-handler';
import type { CallRequest, Line, LineEvents } from './trunk';

/** The body of an INFO request of type application/dtmf-relay. */
const INFO_DIGIT_PATTERN = /^Signal\s*=\s*([\d*#])\s*$/im;

/** Responses that blame the account, the media settings or the trunk rather than the number. */
const TRUNK_FAULT_STATUS_CODES = [401, 402, 403, 407, 488, 500, 502, 503, 606];

export interface SipLineOptions extends CallRequest {
  sip: SipConfig;
  media: MediaConfig;
  logger: Logger;
  onFinalResponse: (isTrunkFault: boolean) => void;
}

/** SIP.js's sessionDescriptionHandlerFactory for the sessions that SipLine creates. */
export function getSdpHandler(session: Session): SdpHandler {
  if (session.data instanceof SdpHandler) return session.data;
  throw new TypeError(`session.data of session ${session.id} must be an SdpHandler`);
}

export class SipLine extends EventEmitter<LineEvents> implements Line {
  private readonly inviter: Inviter;
  private readonly rtp = new RtpChannel({
    onAudio: (frame) => this.emit('audio', frame),
    onDigit: (digit) => this.emit('digit', digit),
  });
  private hasEnded = false;

  constructor(
    userAgent: UserAgent,
    private readonly options: SipLineOptions,
  ) {
    super();
    const { sip, media, phoneNumber } = options;
    // Without the earlyMedia option, no SDP is applied before the 200, so nothing is received.
    this.inviter = new Inviter(userAgent, new URI('sip', phoneNumber, sip.domain), {
      params: { fromUri: new URI('sip', sip.callerId, sip.domain) },
      delegate: {
        onInfo: (info) => this.receiveInfo(info),
        // SIP.js would otherwise dial whichever number a REFER names.
        onRefer: (referral) => void referral.reject({ statusCode: 403 }),
      },
    });
    this.inviter.data = new SdpHandler(this.rtp, {
      publicAddress: media.publicAddress,
      isEncrypted: sip.transport === 'tls',
    });
    this.inviter.stateChange.addListener((state) => this.handleStateChange(state));
    this.sendInvite().catch((error: unknown) => {
      options.logger.error({ err: error }, 'The INVITE was not sent');
      this.hangUp();
    });
  }

  get codec(): Codec | undefined {
    return this.hasEnded ? undefined : this.rtp.remoteMedia?.codec;
  }

  sendAudio(frame: AudioFrame): void {
    this.rtp.sendAudio(frame);
  }

  hangUp(): void {
    if (this.hasEnded) return;
    this.hasEnded = true;
    // dispose() sends CANCEL, BYE or nothing, as the session's state requires.
    this.inviter.dispose().catch((error: unknown) => {
      this.options.logger.warn({ err: error }, 'The hang-up was not sent');
    });
    this.rtp.close();
    this.emit('end');
  }

  private async sendInvite(): Promise<void> {
    const { media, rtpPort, delayMs, logger, onFinalResponse } = this.options;
    if (delayMs > 0) await setTimeout(delayMs);
    if (this.hasEnded) return;
    await this.rtp.bindSocket(media.bindAddress, rtpPort);
    await this.inviter.invite({
      requestDelegate: {
        onAccept: () => onFinalResponse(this.rtp.remoteMedia === undefined),
        onReject: ({ message: { statusCode = 0 } }) => {
          logger.info({ statusCode }, 'The INVITE was rejected');
          onFinalResponse(TRUNK_FAULT_STATUS_CODES.includes(statusCode));
        },
      },
    });
  }

  private handleStateChange(state: SessionState): void {
    if (state === SessionState.Terminated) this.hangUp();
    if (state === SessionState.Established) this.emit('established');
  }

  private receiveInfo(info: Info): void {
    void info.accept();
    const digit = INFO_DIGIT_PATTERN.exec(info.request.body)?.[1];
    if (digit) this.emit('digit', digit);
  }
}
