import { randomInt } from 'node:crypto';
import { isIPv4 } from 'node:net';
import sdpTransform from 'sdp-transform';
import type { BodyAndContentType, SessionDescriptionHandler } from 'sip.js';
import { type Codec, FRAME_DURATION_MS, PCMA, PCMU, SAMPLE_RATE_HZ } from '../audio/g711';
import { RtpChannel, SRTP_SECRET_BYTE_LENGTH } from './rtp-channel';

const SDP_CONTENT_TYPE = 'application/sdp';
const DTMF_CODEC_NAME = 'telephone-event';
const SRTP_SUITE = 'AES_CM_128_HMAC_SHA1_80';
/** RFC 2543 put a call on hold with this address. */
const HOLD_ADDRESS = '0.0.0.0';
const MAX_PORT = 65_535;

type MediaSection = sdpTransform.SessionDescription['media'][number];
type Direction = NonNullable<MediaSection['direction']>;

const OPPOSITE_DIRECTIONS: Record<Direction, Direction> = {
  sendrecv: 'sendrecv',
  sendonly: 'recvonly',
  recvonly: 'sendonly',
  inactive: 'inactive',
};

/** Negotiates one G.711 stream for SIP.js, in place of the browser's RTCPeerConnection. */
export class SdpHandler implements SessionDescriptionHandler {
  private readonly sessionId = randomInt(2 ** 31);
  private sessionVersion = 0;
  private cryptoTag = 1;
  private isAwaitingAnswer = false;
  /** The direction of a remote offer that has not been answered yet. */
  private offeredDirection: Direction | undefined;

  constructor(
    private readonly rtp: RtpChannel,
    private readonly options: { publicAddress: string; isEncrypted: boolean },
  ) {}

  hasDescription(contentType: string): boolean {
    return contentType === SDP_CONTENT_TYPE;
  }

  async getDescription(): Promise<BodyAndContentType> {
    const direction = OPPOSITE_DIRECTIONS[this.offeredDirection ?? 'sendrecv'];
    this.isAwaitingAnswer = this.offeredDirection === undefined;
    this.offeredDirection = undefined;
    this.sessionVersion += 1;

    const { sessionId, sessionVersion } = this;
    const address = this.options.publicAddress;
    const body = sdpTransform.write({
      version: 0,
      origin: { username: '-', sessionId, sessionVersion, netType: 'IN', ipVer: 4, address },
      name: '-',
      connection: { version: 4, ip: address },
      timing: { start: 0, stop: 0 },
      media: [this.createAudioSection(direction)],
    });
    return { body, contentType: SDP_CONTENT_TYPE };
  }

  async setDescription(sdp: string): Promise<void> {
    const session = sdpTransform.parse(sdp);
    const audio = session.media.find(
      ({ type, port }) => type === 'audio' && port > 0 && port <= MAX_PORT,
    );
    if (!audio) throw new Error('The remote SDP has no audio stream');
    const address = (audio.connection ?? session.connection)?.ip ?? '';
    if (!isIPv4(address)) throw new Error(`The remote SDP address must be IPv4, got "${address}"`);
    const direction = audio.direction ?? session.direction ?? 'sendrecv';

    this.rtp.setRemoteMedia({
      address,
      port: audio.port,
      codec: this.selectCodec(audio),
      dtmfPayloadType: audio.rtp.find(
        ({ codec, rate }) => codec === DTMF_CODEC_NAME && rate === SAMPLE_RATE_HZ,
      )?.payload,
      srtpSecret: this.options.isEncrypted ? this.selectSrtpSecret(audio) : undefined,
      isReceiving: direction.includes('recv') && address !== HOLD_ADDRESS,
    });
    if (!this.isAwaitingAnswer) this.offeredDirection = direction;
    this.isAwaitingAnswer = false;
  }

  /** The gateway sends no digits. */
  sendDtmf(): boolean {
    return false;
  }

  close(): void {
    this.rtp.close();
  }

  /** The codec is fixed after the first answer, because the kiosk's connection uses it too. */
  private listCodecs(): Codec[] {
    return this.rtp.remoteMedia ? [this.rtp.remoteMedia.codec] : [PCMU, PCMA];
  }

  private selectCodec({ payloads = '' }: MediaSection): Codec {
    for (const payloadType of sdpTransform.parsePayloads(payloads)) {
      const codec = this.listCodecs().find((candidate) => candidate.payloadType === payloadType);
      if (codec) return codec;
    }
    throw new Error(`The remote SDP has no usable codec among the payload types "${payloads}"`);
  }

  private selectSrtpSecret({ crypto = [] }: MediaSection): Buffer {
    const attribute = crypto.find(({ suite }) => suite === SRTP_SUITE);
    const encodedSecret = attribute?.config.match(/^inline:([^|]+)/)?.[1] ?? '';
    const secret = Buffer.from(encodedSecret, 'base64');
    if (!attribute || secret.length !== SRTP_SECRET_BYTE_LENGTH) {
      throw new Error(`The remote SDP has no ${SRTP_SUITE} key, which a tls:// trunk requires`);
    }
    this.cryptoTag = attribute.id;
    return secret;
  }

  private createAudioSection(direction: Direction): MediaSection {
    const { isEncrypted } = this.options;
    const dtmfPayloadType = this.rtp.remoteMedia?.dtmfPayloadType ?? RtpChannel.DTMF_PAYLOAD_TYPE;
    const formats = [...this.listCodecs(), { name: DTMF_CODEC_NAME, payloadType: dtmfPayloadType }];
    const config = `inline:${this.rtp.srtpSecret.toString('base64')}`;
    return {
      type: 'audio',
      port: this.rtp.localPort,
      protocol: isEncrypted ? 'RTP/SAVP' : 'RTP/AVP',
      payloads: formats.map(({ payloadType }) => payloadType).join(' '),
      rtp: formats.map(({ name, payloadType }) => ({
        payload: payloadType,
        codec: name,
        rate: SAMPLE_RATE_HZ,
      })),
      fmtp: [{ payload: dtmfPayloadType, config: '0-15' }],
      crypto: isEncrypted ? [{ id: this.cryptoTag, suite: SRTP_SUITE, config }] : [],
      ptime: FRAME_DURATION_MS,
      direction,
    };
  }
}
