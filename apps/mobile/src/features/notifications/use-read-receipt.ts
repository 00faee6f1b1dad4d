import { useHomeSummary } from '@foyer/api-client/home';
import { useMarkSubjectRead } from '@foyer/api-client/notifications';
import { useEffect } from 'react';
import { useCurrentMembership } from '../memberships/current-membership';

/** Marks the notifications about `subjectId` as read. Pass undefined until the subject is shown. */
export function useReadReceipt(subjectId: string | undefined, { isAlwaysSent = false } = {}): void {
  const { communityId } = useCurrentMembership();
  const hasUnreadNotifications = Boolean(useHomeSummary(communityId).data?.unreadNotificationCount);
  const { mutate: markSubjectRead } = useMarkSubjectRead(communityId);
  const isReceiptNeeded = isAlwaysSent || hasUnreadNotifications;

  useEffect(() => {
    if (subjectId && isReceiptNeeded) markSubjectRead(subjectId);
  }, [subjectId, isReceiptNeeded, markSubjectRead]);
}
