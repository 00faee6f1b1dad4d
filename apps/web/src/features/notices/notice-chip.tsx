import { i18n as pageI18n } from '@foyer/contracts/i18n';
import { NOTICE_KIND_LABELS } from '@foyer/contracts/notice-text';
import type { Notice } from '@foyer/contracts/notices';
import { StateChip } from '@foyer/web-ui/state-chip';
import type { I18n } from '@lingui/core';
import type { ReactElement } from 'react';

interface NoticeChipProps {
  notice: Notice;
  /** The language of a printout. */
  i18n?: I18n;
}

export function NoticeChip({ notice, i18n = pageI18n }: NoticeChipProps): ReactElement {
  if (notice.cancelledAt) return <StateChip tone="danger">{i18n.t('Cancelled')}</StateChip>;
  if (notice.isUrgent) return <StateChip tone="warning">{i18n.t('Urgent')}</StateChip>;
  return <StateChip>{i18n.t(NOTICE_KIND_LABELS[notice.kind])}</StateChip>;
}
