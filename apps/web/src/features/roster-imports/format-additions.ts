import { formatCount } from '../../components/text-format';

/** "2 units and 1 resident", without a part that is zero. Empty if both are. */
export function formatAdditions(unitCount: number, residentCount: number): string {
  return [
    unitCount > 0 && formatCount(unitCount, 'unit'),
    residentCount > 0 && formatCount(residentCount, 'resident'),
  ]
    .filter(Boolean)
    .join(' and ');
}
