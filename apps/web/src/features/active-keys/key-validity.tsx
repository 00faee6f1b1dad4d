import { describeKeyLimits } from '@foyer/contracts/key-text';
import type { ActiveKey } from '@foyer/contracts/keys';
import type { Pass } from '@foyer/contracts/passes';
import { formatDateTimeRange } from '@foyer/contracts/time-format';
import type { ReactElement } from 'react';
import { useCommunity } from '../portal/community-context';

export function KeyValidity({ sharedKey }: { sharedKey: ActiveKey | Pass }): ReactElement {
  const { timezone } = useCommunity();
  return (
    <>
      <p>{formatDateTimeRange(sharedKey, timezone)}</p>
      <p className="text-text-muted text-xs">{describeKeyLimits(sharedKey).join(' · ')}</p>
    </>
  );
}
