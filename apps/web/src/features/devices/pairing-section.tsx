import type { PairingCode } from '@foyer/contracts/pairing';
import { formatTime } from '@foyer/contracts/time-format';
import { Button } from '@foyer/web-ui/button';
import { DetailList, DetailSection } from '@foyer/web-ui/detail-panel';
import type { UseMutationResult } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { ConfirmedActionButton } from '../../components/confirmed-action-button';
import { useCommunity } from '../portal/community-context';
import { type DeviceStatus, DeviceStatusChip, formatLastSeen } from './device-status';

interface PairingSectionProps {
  title: 'Controller' | 'Tablet';
  status: DeviceStatus;
  instructions: ReactNode;
  unpairConsequence: string;
  createCode: UseMutationResult<PairingCode, Error, void>;
  unpair: UseMutationResult<unknown, Error, void>;
}

export function PairingSection({
  title,
  status,
  instructions,
  unpairConsequence,
  createCode,
  unpair,
}: PairingSectionProps): ReactElement {
  const { timezone } = useCommunity();
  const deviceNoun = title.toLowerCase();
  const { data: code, reset: clearCode } = createCode;
  const pairedAt = status?.pairedAt;
  const pairLabel = `${status ? 'Replace' : 'Pair'} ${deviceNoun}`;

  // A new pairing time means that the code was used.
  useEffect(() => {
    if (pairedAt) clearCode();
  }, [pairedAt, clearCode]);

  return (
    <DetailSection title={title}>
      <div role="status" className="space-y-4 pb-1">
        <DetailList
          items={[
            { label: 'Status', value: <DeviceStatusChip status={status} /> },
            { label: 'Last seen', value: formatLastSeen(status, timezone) ?? 'Never' },
          ]}
        />
        {code && (
          <div className="space-y-3 rounded-panel bg-surface-muted p-5">
            <figure
              aria-label="Pairing code"
              className="select-all font-bold text-2xl tracking-wider"
            >
              {code.pairingCode}
            </figure>
            {instructions}
            <p className="text-text-muted">
              The code works once, until {formatTime(code.expiresAt, timezone)}.
              {status && ` Using it unpairs the current ${deviceNoun}.`}
            </p>
          </div>
        )}
      </div>
      <div className="flex flex-wrap gap-3">
        <Button
          variant={status || code ? 'secondary' : 'primary'}
          isLoading={createCode.isPending}
          onClick={() => createCode.mutate()}
        >
          {code ? 'Create a new code' : pairLabel}
        </Button>
        {status && (
          <ConfirmedActionButton
            label="Unpair"
            title={`Unpair this ${deviceNoun}?`}
            description={unpairConsequence}
            successMessage={`${title} unpaired`}
            onConfirm={unpair.mutateAsync}
          />
        )}
      </div>
    </DetailSection>
  );
}
