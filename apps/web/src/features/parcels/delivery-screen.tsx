import { getErrorReason, hasErrorCode } from '@foyer/api-client/api-error';
import { type ApiClient, unwrapResponse } from '@foyer/api-client/client';
import type { DirectoryUnit } from '@foyer/contracts/kiosks';
import { NOT_A_DELIVERY_CODE } from '@foyer/contracts/parcels';
import { Button } from '@foyer/web-ui/button';
import { useLingui } from '@lingui/react';
import { PackageCheck, WifiOff } from 'lucide-react';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { StatusScreen } from '../kiosks/status-screen';
import { DoorOpenScreen } from '../visits/pin-screen';
import { ParcelChecklist } from './parcel-checklist';

/** Long enough for the carrier to take the parcels inside and come back. */
const CHECKLIST_TIMEOUT_MS = 3 * 60_000;
const CONFIRMATION_DURATION_MS = 5000;

type DeliveryStep =
  | { status: 'loading' | 'sent' }
  | { status: 'failed'; reason: string }
  | { status: 'choosing'; units: DirectoryUnit[]; unitIds: string[] };

interface DeliveryScreenProps {
  api: ApiClient;
  /** The unlock request with which a PIN has opened the door. */
  requestId: string;
  isDoorOpen: boolean;
  onClose: () => void;
}

export function DeliveryScreen({
  api,
  requestId,
  isDoorOpen,
  onClose,
}: DeliveryScreenProps): ReactElement {
  const { i18n } = useLingui();
  const [step, setStep] = useState<DeliveryStep>({ status: 'loading' });
  const params = { path: { requestId } };

  const loadUnits = useEffectEvent(async () => {
    try {
      const { units } = await unwrapResponse(
        api.GET('/api/v1/kiosk/unlocks/{requestId}/units', { params }),
      );
      setStep({ status: 'choosing', units, unitIds: [] });
    } catch (error) {
      // Any valid PIN opens the door, but only a carrier's leads to the list.
      if (hasErrorCode(error, NOT_A_DELIVERY_CODE)) onClose();
      else setStep({ status: 'failed', reason: getErrorReason(error) });
    }
  });
  const handleTimeout = useEffectEvent(onClose);

  useEffect(() => {
    if (step.status === 'loading') void loadUnits();
    const timeoutMs = step.status === 'sent' ? CONFIRMATION_DURATION_MS : CHECKLIST_TIMEOUT_MS;
    const timer = setTimeout(() => handleTimeout(), timeoutMs);
    return () => clearTimeout(timer);
  }, [step]);

  async function reportParcels(unitIds: string[]): Promise<void> {
    await api.POST('/api/v1/kiosk/unlocks/{requestId}/parcels', { params, body: { unitIds } });
    setStep({ status: 'sent' });
  }

  if (step.status === 'choosing') {
    return (
      <ParcelChecklist
        units={step.units}
        unitIds={step.unitIds}
        isDoorOpen={isDoorOpen}
        onChange={(unitIds) => setStep({ ...step, unitIds })}
        onSubmit={() => reportParcels(step.unitIds)}
        onClose={onClose}
      />
    );
  }
  if (step.status === 'sent') {
    return (
      <StatusScreen
        icon={PackageCheck}
        tone="success"
        title={/* i18n */ 'Thank you'}
        message={/* i18n */ 'Those units are being told about their parcels.'}
      />
    );
  }
  if (isDoorOpen) return <DoorOpenScreen />;
  return (
    <StatusScreen
      icon={WifiOff}
      tone="warning"
      title={/* i18n */ 'The list of units hasn’t loaded'}
      message={
        step.status === 'failed' ? step.reason : /* i18n */ 'This is taking longer than usual.'
      }
    >
      <Button variant="secondary" size="extraLarge" onClick={onClose}>
        {i18n.t('Close')}
      </Button>
      <Button
        size="extraLarge"
        isLoading={step.status === 'loading'}
        onClick={() => setStep({ status: 'loading' })}
      >
        {i18n.t('Try again')}
      </Button>
    </StatusScreen>
  );
}
