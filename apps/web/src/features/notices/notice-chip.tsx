import { NOTICE_KIND_LABELS } from '@foyer/contracts/notice-text';
import type { Notice } from '@foyer/contracts/notices';
import { StateChip } from '@foyer/web-ui/state-chip';
import type { ReactElement } from 'react';

export function NoticeChip({ notice }: { notice: Notice }): ReactElement {
  if (notice.cancelledAt) return <StateChip tone="danger">Cancelled</StateChip>;
  if (notice.isUrgent) return <StateChip tone="warning">Urgent</StateChip>;
  return <StateChip>{NOTICE_KIND_LABELS[notice.kind]}</StateChip>;
}
