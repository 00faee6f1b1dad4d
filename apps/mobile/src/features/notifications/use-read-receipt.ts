import { useHomeSummary } from '@foyer/api-client/home';
import { useMarkSubjectRead } from '@foyer/api-client/notifications';
import { useEffect, useEffectEvent } from 'react';
import { useCurrentMembership } from '../memberships/current-membership';

/** Marks the notifications about `subjectId` as read. Pass undefined until the subject is shown. */
export function useReadReceipt(subjectId: string | undefined, { isAlwaysSent = false } = {}): void {
  const { communityId } = useCurrentMembership();
  const hasUnreadNotifications = Boolean(useHomeSummary(communityId).data?.unreadNotificationCount);
  const { mutate: markSubjectRead } = useMarkSubjectRead(communityId);

  // Only opening the subject counts: its screen also stays mounted while the phone is locked.
  const sendReceipt = useEffectEvent((id: string): void => {
    if (isAlwaysSent || hasUnreadNotifications) markSubjectRead(id);
  });

  useEffect(() => {
    if (subjectId) sendReceipt(subjectId);
  }, [subjectId]);
}
