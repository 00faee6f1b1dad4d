/** How often a door controller or a kiosk sends a heartbeat. */
export const HEARTBEAT_INTERVAL_MS = 10_000;

const HEARTBEAT_TIMEOUT_MS = 25_000;

export interface DevicePresence {
  /** Id of the socket that sent the last heartbeat, or null after that socket has disconnected. */
  socketId: string | null;
  lastSeenAt: Date | null;
}

/** The timeout covers a killed API process, which cannot clear socketId. */
export function isDeviceOnline({ socketId, lastSeenAt }: DevicePresence, now: Date): boolean {
  if (socketId === null || lastSeenAt === null) return false;
  return now.getTime() - lastSeenAt.getTime() < HEARTBEAT_TIMEOUT_MS;
}
