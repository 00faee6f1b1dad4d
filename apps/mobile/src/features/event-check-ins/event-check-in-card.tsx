import type { ReactElement } from 'react';
import { useHasPermission, useHasStaffPermission } from '../memberships/current-membership';
import { CheckInCodeCard } from './check-in-code-card';
import { CheckInStatusCard } from './check-in-status-card';

/** Staff get the QR code to show at the event, and a resident the button that scans it. */
export function EventCheckInCard({ noticeId }: { noticeId: string }): ReactElement | null {
  const canShowCode = useHasStaffPermission('notices.post');
  const canCheckIn = useHasPermission('perks.use');
  if (canShowCode) return <CheckInCodeCard noticeId={noticeId} />;
  return canCheckIn ? <CheckInStatusCard noticeId={noticeId} /> : null;
}
