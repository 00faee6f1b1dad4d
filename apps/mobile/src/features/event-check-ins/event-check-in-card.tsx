import { invalidatePerks } from '@foyer/api-client/perks-cache';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useSocketEvent } from '../../api/socket';
import { useActiveRole } from '../memberships/current-membership';
import { CheckInCodeCard } from './check-in-code-card';
import { CheckInStatusCard } from './check-in-status-card';

/** A manager gets the QR code to show at the event, and a resident the button that scans it. */
export function EventCheckInCard({ noticeId }: { noticeId: string }): ReactElement {
  const queryClient = useQueryClient();
  // Editing an event's start moves its check-in window.
  useSocketEvent('notices:update', ({ communityId }) => {
    void invalidatePerks(queryClient, communityId);
  });

  const isManager = useActiveRole() === 'manager';
  return isManager ? (
    <CheckInCodeCard noticeId={noticeId} />
  ) : (
    <CheckInStatusCard noticeId={noticeId} />
  );
}
