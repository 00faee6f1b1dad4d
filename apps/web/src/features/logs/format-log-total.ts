import { MAX_EXACT_LOG_COUNT } from '@foyer/contracts/common';
import { formatCount, formatNumber } from '../../components/text-format';

export function formatLogTotal(totalCount: number): string {
  if (totalCount > MAX_EXACT_LOG_COUNT) {
    return `More than ${formatNumber(MAX_EXACT_LOG_COUNT)} entries`;
  }
  return formatCount(totalCount, 'entry', 'entries');
}
