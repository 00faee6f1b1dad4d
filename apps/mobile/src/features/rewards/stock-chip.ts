import { i18n } from '@foyer/contracts/i18n';
import type { StateChipProps } from '@foyer/mobile-ui';

const LOW_STOCK_THRESHOLD = 5;

export function getStockChip(stock: number): StateChipProps | undefined {
  if (stock === 0) return { label: i18n.t('Out of stock') };
  if (stock > LOW_STOCK_THRESHOLD) return undefined;
  return {
    label: i18n.t('{stock, plural, one {# left} other {# left}}', { stock }),
    tone: 'warning',
  };
}
