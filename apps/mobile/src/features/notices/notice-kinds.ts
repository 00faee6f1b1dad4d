import type { NoticeKind } from '@foyer/contracts/notices';
import type { StateChipProps } from '@foyer/mobile-ui';

export const NOTICE_KIND_CHIPS: Record<NoticeKind, Required<StateChipProps>> = {
  maintenance: { label: 'Maintenance', icon: 'hammer-outline', tone: 'warning' },
  event: { label: 'Event', icon: 'calendar-outline', tone: 'accent' },
  general: { label: 'General', icon: 'megaphone-outline', tone: 'info' },
};
