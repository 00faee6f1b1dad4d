import { randomBytes } from 'node:crypto';
import { createSocket, type RemoteInfo } from 'node:dgram';
import { once } from 'node:events';
import { ProtectionProfileAes128CmHmacSha1_80, RtpPacket, SrtpSession } from 'werift';
import type { AudioFrame, Codec } from '../audio/g711';
import { RtpPacketizer } from '../audio/rtp-packetizer';

const SRTP_KEY_BYTE_LENGTH = 16;
/** The master key, followed by a 14-byte salt. */
export const SRTP_SECRET_BYTE_LENGTH = 30;

/** Indexed by RFC 4733 event code. */
const DTMF_DIGITS = '0123456789*#';
const DTMF_PAYLOAD_BYTE_LENGTH = 4;

/** What the trunk's SDP says about its side of the stream. */
export interface RemoteMedia {
  address: string;
  port: number;
  codec: Codec;
  /** Undefined when the trunk sends digits as SIP INFO instead. */
  dtmfPayloadType: number | undefined;
  srtpSecret: Buffer | undefined;
  /** False while the telephone has the call on hold. */
  isReceiving: boolean;
}

interface RtpHandlers {
  onAudio: (frame: AudioFrame) => void;
  onDigit: (digit: string) => void;
}

/** The audio stream between the gateway and the trunk. */
export class RtpChannel {
  /** The payload type that the gateway's offers give to telephone events. */
  static readonly DTMF_PAYLOAD_TYPE = 101;

  readonly srtpSecret = randomBytes(SRTP_SECRET_BYTE_LENGTH);
  private readonly socket = createSocket('udp4');
  private readonly packetizer = new RtpPacketizer();
  /** A key press arrives as many packets that share a source and a timestamp. */
  private readonly seenKeyPresses = new Set<string>();
  private remote: RemoteMedia | undefined;
  private srtp: SrtpSession | undefined;
  private isClosed = false;

  constructor(private readonly handlers: RtpHandlers) {
    this.socket.on('message', (datagram, sender) => this.receiveDatagram(datagram, sender));
  }

  get localPort(): number {
    return this.socket.address().port;
  }

  get remoteMedia(): RemoteMedia | undefined {
    return this.remote;
  }

  async bindSocket(address: string, port: number | undefined): Promise<void> {
    await once(this.socket.bind({ address, port }), 'listening');
  }

  setRemoteMedia(remote: RemoteMedia): void {
    const previousSecret = this.remote?.srtpSecret;
    this.remote = remote;
    // An unchanged key keeps its session, which holds the rollover counters.
    if (!remote.srtpSecret || previousSecret?.equals(remote.srtpSecret)) return;
    this.srtp = new SrtpSession({
      profile: ProtectionProfileAes128CmHmacSha1_80,
      keys: {
        localMasterKey: this.srtpSecret.subarray(0, SRTP_KEY_BYTE_LENGTH),
        localMasterSalt: this.srtpSecret.subarray(SRTP_KEY_BYTE_LENGTH),
        remoteMasterKey: remote.srtpSecret.subarray(0, SRTP_KEY_BYTE_LENGTH),
        remoteMasterSalt: remote.srtpSecret.subarray(SRTP_KEY_BYTE_LENGTH),
      },
    });
  }

  sendAudio(frame: AudioFrame): void {
    if (this.isClosed || !this.remote?.isReceiving) return;
    const packet = this.packetizer.createPacket(frame, this.remote.codec.payloadType);
    const datagram = this.srtp?.encrypt(packet.payload, packet.header) ?? packet.serialize();
    this.socket.send(datagram, this.remote.port, this.remote.address);
  }

  close(): void {
    if (!this.isClosed) this.socket.close();
    this.isClosed = true;
  }

  private receiveDatagram(datagram: Buffer, sender: RemoteInfo): void {
    const { remote } = this;
    // A digit opens a door, so the stream never moves to whoever sends to this port.
    if (sender.address !== remote?.address || sender.port !== remote.port) return;
    const packet = this.parsePacket(datagram);
    if (!packet) return;

    const { payloadType, timestamp } = packet.header;
    if (payloadType === remote.codec.payloadType) {
      this.handlers.onAudio({ payload: packet.payload, timestamp });
    } else if ([RtpChannel.DTMF_PAYLOAD_TYPE, remote.dtmfPayloadType].includes(payloadType)) {
      this.receiveTelephoneEvent(packet);
    }
  }

  /** Returns undefined for a datagram that is malformed or fails authentication. */
  private parsePacket(datagram: Buffer): RtpPacket | undefined {
    try {
      return RtpPacket.deSerialize(this.srtp ? this.srtp.decrypt(datagram) : datagram);
    } catch {
      return undefined;
    }
  }

  private receiveTelephoneEvent({ header, payload }: RtpPacket): void {
    const keyPress = `${header.ssrc}:${header.timestamp}`;
    if (payload.length < DTMF_PAYLOAD_BYTE_LENGTH || this.seenKeyPresses.has(keyPress)) return;
    this.seenKeyPresses.add(keyPress);
    const digit = DTMF_DIGITS[payload.readUInt8(0)];
    if (digit) this.handlers.onDigit(digit);
  }
}
