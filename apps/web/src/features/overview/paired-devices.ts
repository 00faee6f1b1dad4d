import { type DeviceStatus, getKioskStatus } from '../devices/device-status';
import type { Devices } from '../devices/use-devices';

export interface PairedDevice {
  id: string;
  name: string;
  kindLabel: string;
  status: NonNullable<DeviceStatus>;
}

export function listPairedDevices({ doors, kiosks }: Devices): PairedDevice[] {
  return [
    ...doors.map((door) => ({ ...door, kindLabel: 'Door', status: door.controller })),
    ...kiosks.map((kiosk) => ({ ...kiosk, kindLabel: 'Kiosk', status: getKioskStatus(kiosk) })),
  ].flatMap(({ id, name, kindLabel, status }) => (status ? [{ id, name, kindLabel, status }] : []));
}
