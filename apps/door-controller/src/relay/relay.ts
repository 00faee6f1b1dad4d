export interface PulseRequest {
  /** The relay's own timer switches it off after this long, even if the controller has died. */
  durationMs: number;
  /** A performance.now() value. Nothing may be sent to the relay at or after it. */
  deadlineMs: number;
}

export interface Relay {
  /**
   * Resolves when the relay confirms that it switched on, and settles by deadlineMs. Any rejection
   * other than a RelayNotPulsedError means that the outcome is unknown.
   */
  sendPulse(request: PulseRequest): Promise<void>;
}

/** The relay certainly did not switch: it refused the request or never received it. */
export class RelayNotPulsedError extends Error {
  override readonly name = 'RelayNotPulsedError';
}
