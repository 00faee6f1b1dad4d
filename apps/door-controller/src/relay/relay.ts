export interface PulseRequest {
  /** The relay's own timer switches it off after this long, even if the controller has died. */
  durationMs: number;
  /** A performance.now() value. Nothing may be sent to the relay at or after it. */
  deadlineMs: number;
}

/** Every method settles by its deadlineMs, a performance.now() value. */
export interface Relay {
  /**
   * Resolves when the relay confirms that it switched on and restarted its timer. Any rejection
   * other than a RelayNotPulsedError means that the outcome is unknown.
   */
  sendPulse(request: PulseRequest): Promise<void>;
  /** Switches off before the timer does. */
  endPulse(deadlineMs: number): Promise<void>;
  /** Resolves if the relay would accept a pulse. It switches nothing. */
  probeSwitch(deadlineMs: number): Promise<void>;
  /** Resolves with whether the contact on the relay's input is closed. */
  readInput(deadlineMs: number): Promise<boolean>;
}

/** The relay certainly did not switch: it refused the request or never received it. */
export class RelayNotPulsedError extends Error {
  override readonly name = 'RelayNotPulsedError';
}

/** The relay is reachable, so the cause is its password, certificate, settings or condition. */
export class RelayRefusedError extends RelayNotPulsedError {}
