import { Banner } from '@foyer/web-ui/banner';
import { type ReactElement, useState } from 'react';
import { type Devices, useDevices } from './use-devices';

const MESSAGES: Record<keyof Devices, string> = {
  doors: 'Another door has this name. Residents won’t be able to tell the two apart.',
  kiosks: 'Another kiosk has this name. Residents won’t know where their visitor is.',
};

interface DuplicateNameWarningProps {
  list: keyof Devices;
  /** Omitted for a device that is being added. */
  deviceId?: string;
  name: string | undefined;
}

function normalizeName(name: string): string {
  return name.trim().replace(/\s+/g, ' ').toLowerCase();
}

export function DuplicateNameWarning({
  list,
  deviceId,
  name = '',
}: DuplicateNameWarningProps): ReactElement | null {
  // The list is read once, so that a device is not compared with itself as soon as it is added.
  const [devices = []] = useState(useDevices().data?.[list]);
  const isDuplicate = devices.some(
    (device) => device.id !== deviceId && normalizeName(device.name) === normalizeName(name),
  );
  return isDuplicate ? <Banner tone="warning">{MESSAGES[list]}</Banner> : null;
}
