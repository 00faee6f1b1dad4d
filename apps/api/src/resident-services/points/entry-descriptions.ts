import { renderMessage } from '@foyer/contracts/messages';
import type { I18n } from '@lingui/core';
import type { ListedEntryRow } from './points.repository';

export const RATING_DESCRIPTION = /* i18n */ 'Rated a repair';

export function describeRefund(rewardTitle: string, i18n: I18n): string {
  return renderMessage(i18n, /* i18n */ { id: 'Refund: {rewardTitle}', values: { rewardTitle } });
}

/** Translates the descriptions that Foyer wrote. The others are titles and notes that people typed. */
export function describeEntry(row: ListedEntryRow, i18n: I18n): string {
  if (row.refundedRewardTitle) return describeRefund(row.refundedRewardTitle, i18n);
  return row.reason === 'maintenance_feedback' ? i18n.t(RATING_DESCRIPTION) : row.description;
}
