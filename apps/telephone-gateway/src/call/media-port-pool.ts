/** An even RTP port, the RTCP port after it, and the two ports of werift's smallest range. */
export const PORTS_PER_CALL = 4;

export interface PortRange {
  firstPort: number;
  lastPort: number;
}

/** The operating system assigns a port that is undefined. */
export interface CallPorts {
  trunkPort?: number;
  kioskPortRange?: [number, number];
}

/**
 * Gives each call ports of its own. werift probes a port before it binds it, so two connections
 * that share a range can choose the same one.
 */
export class MediaPortPool {
  /** A queue, so that a port rests for as long as possible before it is reused. */
  private readonly freePorts: CallPorts[] = [];

  constructor(private readonly range: PortRange | undefined) {
    if (!range) return;
    const firstEvenPort = range.firstPort + (range.firstPort % 2);
    for (let port = firstEvenPort; port + 3 <= range.lastPort; port += PORTS_PER_CALL) {
      this.freePorts.push({ trunkPort: port, kioskPortRange: [port + 2, port + 3] });
    }
  }

  /** Returns undefined when every port of the range is in use. */
  acquirePorts(): CallPorts | undefined {
    return this.range ? this.freePorts.shift() : {};
  }

  releasePorts(ports: CallPorts): void {
    if (this.range) this.freePorts.push(ports);
  }
}
