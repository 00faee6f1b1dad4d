import type { NotificationCenter } from '@foyer/mobile/src/adapters/notification-center';

const BANNER_DURATION_MS = 6000;
const BANNER_ID = 'notification-banner';
const BANNER_STYLE = `
  position: fixed; inset: 8px 8px auto; z-index: 1000; width: calc(100% - 16px); display: grid; gap: 2px;
  padding: 12px 16px; border: 0; border-radius: 18px; box-shadow: 0 6px 24px rgb(0 0 0 / 30%);
  color-scheme: light dark; background: Canvas; color: CanvasText;
  font: 14px system-ui; text-align: left; cursor: pointer;
`;

const tapListeners = new Set<(payload: unknown) => void>();

function removeBanner(): void {
  document.getElementById(BANNER_ID)?.remove();
}

/** Draws the banner that a phone's system would show above the app. */
export const browserNotificationCenter: NotificationCenter = {
  hasPermission: async () => true,
  requestPermission: async () => {},
  dismissNotification: async () => removeBanner(),
  dismissAllNotifications: async () => removeBanner(),
  showNotification: async (notification) => {
    const title = document.createElement('strong');
    title.textContent = notification.title;
    const banner = document.createElement('button');
    banner.id = BANNER_ID;
    banner.style.cssText = BANNER_STYLE;
    banner.append(title, notification.body);
    banner.addEventListener('click', () => {
      banner.remove();
      for (const listener of tapListeners) listener(notification);
    });
    removeBanner();
    document.body.append(banner);
    setTimeout(() => banner.remove(), BANNER_DURATION_MS);
  },
  addTapListener: (listener) => {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};
