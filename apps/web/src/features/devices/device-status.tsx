import {
  type ControllerStatus,
  DOOR_FAULT_TEXTS,
  type DoorFault,
} from '@foyer/contracts/controller-status';
import type { Kiosk } from '@foyer/contracts/kiosks';
import { formatDateTime } from '@foyer/contracts/time-format';
import { StateChip } from '@foyer/web-ui/state-chip';
import { MicOff, TriangleAlert, Unplug, Wifi, WifiOff } from 'lucide-react';
import type { ReactElement } from 'react';

/** null while no controller or tablet is paired. */
export type DeviceStatus =
  | (Pick<ControllerStatus, 'online' | 'lastSeenAt'> & {
      pairedAt?: string | null;
      fault?: DoorFault | null;
      isMicrophoneMissing?: boolean;
    })
  | null;

export function isMicrophoneMissing({ online, isKeypadOnly, hasMicrophone }: Kiosk): boolean {
  return online && !isKeypadOnly && !hasMicrophone;
}

export function getKioskStatus(kiosk: Kiosk): DeviceStatus {
  return kiosk.isPaired ? { ...kiosk, isMicrophoneMissing: isMicrophoneMissing(kiosk) } : null;
}

export function formatLastSeen(status: DeviceStatus, timeZone: string): string | null {
  if (!status) return null;
  if (status.online) return 'Just now';
  return status.lastSeenAt ? formatDateTime(status.lastSeenAt, timeZone) : 'Never';
}

export function DeviceStatusChip({ status }: { status: DeviceStatus }): ReactElement {
  if (!status) {
    return (
      <StateChip>
        <Unplug aria-hidden />
        Not paired
      </StateChip>
    );
  }
  if (status.fault) {
    return (
      <StateChip tone="danger">
        <TriangleAlert aria-hidden />
        {DOOR_FAULT_TEXTS[status.fault].label}
      </StateChip>
    );
  }
  if (status.isMicrophoneMissing) {
    return (
      <StateChip tone="warning">
        <MicOff aria-hidden />
        No microphone
      </StateChip>
    );
  }
  return status.online ? (
    <StateChip tone="success">
      <Wifi aria-hidden />
      Online
    </StateChip>
  ) : (
    <StateChip tone="danger">
      <WifiOff aria-hidden />
      Offline
    </StateChip>
  );
}
