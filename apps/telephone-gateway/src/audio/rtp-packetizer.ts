import { RtpHeader, RtpPacket, random16, random32, uint16Add } from 'werift';
import type { AudioFrame } from './g711';

/** Numbers frames as one RTP stream, whichever source they came from. */
export class RtpPacketizer {
  private readonly ssrc = random32();
  private sequenceNumber = random16();
  private nextTimestamp: number | undefined;

  createPacket({ payload, timestamp }: AudioFrame, payloadType: number): RtpPacket {
    this.sequenceNumber = uint16Add(this.sequenceNumber, 1);
    const header = new RtpHeader({
      ssrc: this.ssrc,
      sequenceNumber: this.sequenceNumber,
      payloadType,
      timestamp: timestamp >>> 0,
      // The marker tells a jitter buffer that a gap precedes this packet.
      marker: timestamp !== this.nextTimestamp,
    });
    this.nextTimestamp = timestamp + payload.length;
    return new RtpPacket(header, payload);
  }
}
