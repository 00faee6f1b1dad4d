import { getEffectiveEnd, type Notice } from '@foyer/contracts/notices';
import { Button, showToast } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { type ReactElement, useState } from 'react';
import { useAdapters } from '../../adapters/adapters';
import { useCurrentMembership } from '../memberships/current-membership';

export function AddToCalendarButton({
  notice,
}: {
  notice: Notice & { startsAt: string };
}): ReactElement {
  const { i18n } = useLingui();
  const { calendar } = useAdapters();
  const { community } = useCurrentMembership();
  const [isEditorOpen, setIsEditorOpen] = useState(false);

  async function openEditor(): Promise<void> {
    setIsEditorOpen(true);
    try {
      await calendar.openEventEditor({
        title: notice.title,
        notes: notice.body,
        location: [notice.location, community.address].filter(Boolean).join(', '),
        startDate: new Date(notice.startsAt),
        endDate: getEffectiveEnd(notice),
      });
    } catch {
      showToast('error', i18n.t('Your calendar didn’t open. Check that Foyer may use it.'));
    }
    setIsEditorOpen(false);
  }

  return (
    <Button
      label={i18n.t('Add to calendar')}
      variant="secondary"
      size="small"
      icon="calendar-outline"
      isLoading={isEditorOpen}
      onPress={openEditor}
    />
  );
}
