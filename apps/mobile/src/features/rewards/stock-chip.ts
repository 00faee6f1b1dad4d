import type { StateChipProps } from '@foyer/mobile-ui';

const LOW_STOCK_THRESHOLD = 5;

export function getStockChip(stock: number): StateChipProps | undefined {
  if (stock === 0) return { label: 'Out of stock' };
  return stock <= LOW_STOCK_THRESHOLD ? { label: `${stock} left`, tone: 'warning' } : undefined;
}
