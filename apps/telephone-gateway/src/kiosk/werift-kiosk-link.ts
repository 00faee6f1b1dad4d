import { MediaStreamTrack, type Message, RTCPeerConnection, RTCRtpCodecParameters } from 'werift';
import { type AudioFrame, SAMPLE_RATE_HZ } from '../audio/g711';
import { RtpPacketizer } from '../audio/rtp-packetizer';
import type { KioskLink, KioskLinkOptions } from './kiosk-link';

const CANDIDATE_LINE_PATTERN = /^a=(candidate:|end-of-candidates).*\r?\n/gm;

/** An ICE lite agent: the kiosk sends the checks, so it must be able to reach the gateway. */
export class WeriftKioskLink implements KioskLink {
  private readonly connection: RTCPeerConnection;
  private readonly track = new MediaStreamTrack({ kind: 'audio' });
  private readonly packetizer = new RtpPacketizer();

  constructor(private readonly options: KioskLinkOptions) {
    const { media, portRange, codec, onAudio } = options;
    const codecParameters = new RTCRtpCodecParameters({
      mimeType: `audio/${codec.name}`,
      payloadType: codec.payloadType,
      clockRate: SAMPLE_RATE_HZ,
    });
    this.connection = new RTCPeerConnection({
      codecs: { audio: [codecParameters] },
      // Without iceLite, werift contacts a public STUN server even when iceServers is empty.
      iceLite: true,
      iceServers: [],
      iceUseIpv4: false,
      iceUseIpv6: false,
      iceAdditionalHostAddresses: [media.publicAddress],
      iceInterfaceAddresses: { udp4: media.bindAddress },
      icePortRange: portRange,
      iceFilterStunResponse: (check) => this.isOwnIceCheck(check),
    });
    this.connection.addTransceiver(this.track, { direction: 'sendrecv' });
    this.connection.onTrack.subscribe((track) => {
      track.onReceiveRtp.subscribe(({ header, payload }) => {
        if (payload.length > 0) onAudio({ payload, timestamp: header.timestamp });
      });
    });
  }

  get isConnected(): boolean {
    return this.connection.connectionState === 'connected';
  }

  async createOffer(): Promise<string> {
    await this.connection.setLocalDescription(await this.connection.createOffer());
    const description = this.connection.localDescription;
    if (!description) throw new Error('localDescription is unset after setLocalDescription');
    return description.sdp;
  }

  /** An ICE lite agent needs no remote candidate, and werift would resolve some by multicast. */
  async acceptAnswer(sdp: string): Promise<void> {
    await this.connection.setRemoteDescription({
      type: 'answer',
      sdp: sdp.replace(CANDIDATE_LINE_PATTERN, ''),
    });
  }

  sendAudio(frame: AudioFrame): void {
    this.track.writeRtp(this.packetizer.createPacket(frame, this.options.codec.payloadType));
  }

  close(): Promise<void> {
    return this.connection.close();
  }

  /** werift accepts any check, including those of an earlier call that used the same port. */
  private isOwnIceCheck(check: Message): boolean {
    const username = String(check.getAttributeValue('USERNAME'));
    return this.connection.iceTransports.some(({ connection }) =>
      username.startsWith(`${connection.localUsername}:`),
    );
  }
}
