import { getPinAlertHref, type PinAlert } from '@foyer/contracts/pin-alerts';
import { getButtonClasses } from '@foyer/web-ui/button-classes';
import { toast } from '@foyer/web-ui/toaster';
import { GuardedLink } from '../../components/navigation-guard';

/** Overview lists the alert for whoever misses the toast. */
const TOAST_DURATION_MS = 30_000;

export function showPinAlertToast(alert: PinAlert): void {
  toast.error(`Wrong PINs at ${alert.kioskName}`, {
    id: alert.kioskId,
    duration: TOAST_DURATION_MS,
    action: (
      <GuardedLink
        href={getPinAlertHref(alert)}
        className={getButtonClasses({ variant: 'secondary', className: 'ml-auto shrink-0' })}
        onClick={() => toast.dismiss(alert.kioskId)}
      >
        See photos
      </GuardedLink>
    ),
  });
}
