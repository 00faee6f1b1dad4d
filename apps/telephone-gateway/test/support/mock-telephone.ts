import { randomUUID } from 'node:crypto';
import type { Socket as UdpSocket } from 'node:dgram';
import { EventEmitter, once } from 'node:events';
import type { Socket } from 'node:net';
import { formatMessage, formatResponse, getHeader, getTaggedRecipient } from './sip-text';

const RTP_HEADER_BYTE_LENGTH = 12;
const DTMF_PAYLOAD_TYPE = 101;
const PACKETS_PER_KEY_PRESS = 6;
const SDP_HEADERS = [
  'Contact: <sip:telephone@127.0.0.1;transport=tcp>',
  'Content-Type: application/sdp',
];

/** The called side of one call that reached a MockTrunk. */
export class MockTelephone {
  state: 'ringing' | 'established' | 'ended' = 'ringing';
  /** 0 is PCMU, and 8 is PCMA. */
  payloadType = 0;
  /** Whether received audio is sent back. */
  isEchoing = false;
  /** The methods of the gateway's requests after the INVITE. */
  readonly receivedMethods: string[] = [];
  /** The gateway's final responses to sendRequest. */
  readonly receivedResponses: string[] = [];
  readonly receivedPayloads: Buffer[] = [];
  readonly gatewayRtpPort: number;
  /** Emits the method of each of the gateway's requests. */
  private readonly requests = new EventEmitter();
  private requestCount = 0;
  private packetCount = 0;

  constructor(
    readonly invite: string,
    private readonly sipSocket: Socket,
    private readonly rtpSocket: UdpSocket,
  ) {
    this.gatewayRtpPort = Number(/^m=audio (\d+)/m.exec(invite)?.[1]);
    rtpSocket.on('message', (packet) => {
      const payload = packet.subarray(RTP_HEADER_BYTE_LENGTH);
      this.receivedPayloads.push(payload);
      if (this.isEchoing) this.sendAudio(payload);
    });
  }

  get phoneNumber(): string {
    return /^INVITE sip:(.+)@/.exec(this.invite)?.[1] ?? '';
  }

  get callId(): string {
    return getHeader(this.invite, 'Call-ID');
  }

  startEarlyMedia(): void {
    this.sipSocket.write(formatResponse(this.invite, 183, SDP_HEADERS, this.createSdp()));
  }

  /** Resolves when the gateway's ACK arrives. */
  async pickUp(): Promise<void> {
    this.sipSocket.write(formatResponse(this.invite, 200, SDP_HEADERS, this.createSdp()));
    await once(this.requests, 'ACK');
  }

  rejectCall(statusCode: number): void {
    this.sipSocket.write(formatResponse(this.invite, statusCode));
    this.endCall();
  }

  hangUp(): void {
    this.sendRequest('BYE');
    this.endCall();
  }

  holdCall(): void {
    this.sendRequest('INVITE', SDP_HEADERS, `${this.createSdp()}a=sendonly\r\n`);
  }

  /** Sends an RFC 4733 event, repeated as a telephone repeats it. */
  pressKey(digit: string, socket = this.rtpSocket): void {
    const timestamp = this.packetCount * 160;
    for (let index = 0; index < PACKETS_PER_KEY_PRESS; index += 1) {
      const endFlag = index >= PACKETS_PER_KEY_PRESS - 3 ? 0x80 : 0;
      const payload = Buffer.from([Number(digit), endFlag, index, 0]);
      this.sendPacket(socket, DTMF_PAYLOAD_TYPE, timestamp, payload);
    }
  }

  sendAudio(payload: Uint8Array): void {
    this.sendPacket(this.rtpSocket, this.payloadType, this.packetCount * 160, payload);
  }

  sendRequest(method: string, headers: string[] = [], body = ''): void {
    this.requestCount += 1;
    const target = /<(.+)>/.exec(getHeader(this.invite, 'Contact'))?.[1];
    const lines = [
      `${method} ${target} SIP/2.0`,
      `Via: SIP/2.0/TCP 127.0.0.1;branch=z9hG4bK${randomUUID()}`,
      `From: ${getTaggedRecipient(this.invite)}`,
      `To: ${getHeader(this.invite, 'From')}`,
      `Call-ID: ${this.callId}`,
      `CSeq: ${this.requestCount} ${method}`,
    ];
    this.sipSocket.write(formatMessage([...lines, ...headers], body));
  }

  receiveMessage(message: string): void {
    const [method = '', statusCode] = message.split(' ');
    if (method === 'SIP/2.0') {
      if (Number(statusCode) >= 200) this.receivedResponses.push(message);
      return;
    }
    this.receivedMethods.push(method);
    if (method !== 'ACK') this.sipSocket.write(formatResponse(message, 200));
    if (method === 'ACK' && this.state === 'ringing') this.state = 'established';
    if (method === 'CANCEL') this.rejectCall(487);
    if (method === 'BYE') this.endCall();
    this.requests.emit(method);
  }

  /** Releases the RTP socket without any signalling. */
  endCall(): void {
    if (this.state !== 'ended') this.rtpSocket.close();
    this.state = 'ended';
  }

  private createSdp(): string {
    return [
      'v=0',
      `o=- 1 ${this.requestCount} IN IP4 127.0.0.1`,
      's=-',
      'c=IN IP4 127.0.0.1',
      't=0 0',
      `m=audio ${this.rtpSocket.address().port} RTP/AVP ${this.payloadType} ${DTMF_PAYLOAD_TYPE}`,
      `a=rtpmap:${DTMF_PAYLOAD_TYPE} telephone-event/8000`,
      '',
    ].join('\r\n');
  }

  private sendPacket(
    socket: UdpSocket,
    payloadType: number,
    timestamp: number,
    payload: Uint8Array,
  ): void {
    if (this.state === 'ended') return;
    const header = Buffer.alloc(RTP_HEADER_BYTE_LENGTH);
    header.set([0x80, payloadType]);
    header.writeUInt16BE(this.packetCount % 2 ** 16, 2);
    header.writeUInt32BE(timestamp, 4);
    this.packetCount += 1;
    socket.send([header, payload], this.gatewayRtpPort, '127.0.0.1');
  }
}
