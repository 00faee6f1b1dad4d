/** How long a call rings before it counts as missed. */
export const RING_TIMEOUT_MS = 30_000;

/** How long a call may last, measured from its start. */
export const MAX_CALL_DURATION_MS = 5 * 60_000;

/** How long the kiosk or the answering device may stay disconnected before the call ends. */
export const CALL_DISCONNECT_TIMEOUT_MS = 15_000;

/** How long a member's devices have to confirm that they ring, before the other channels start. */
export const RING_CONFIRMATION_TIMEOUT_MS = 2000;
