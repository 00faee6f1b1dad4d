import type { ReactElement } from 'react';
import { useHasStaffPermission } from '../memberships/current-membership';
import { CheckInCodeCard } from './check-in-code-card';
import { CheckInStatusCard } from './check-in-status-card';

/** A manager gets the QR code to show at the event, and a resident the button that scans it. */
export function EventCheckInCard({ noticeId }: { noticeId: string }): ReactElement {
  const canShowCode = useHasStaffPermission('notices.post');
  return canShowCode ? (
    <CheckInCodeCard noticeId={noticeId} />
  ) : (
    <CheckInStatusCard noticeId={noticeId} />
  );
}
