/** Managers are notified when a paired device has sent no heartbeat for this long. */
export const OFFLINE_ALERT_DELAY_MINUTES = 2;
