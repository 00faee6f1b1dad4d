import { DOOR_FAULT_TEXTS } from '@foyer/contracts/controller-status';
import type { Door } from '@foyer/contracts/doors';
import { Banner } from '@foyer/web-ui/banner';
import type { ReactElement } from 'react';
import { LockdownBanner } from '../door-rules/lockdown-banner';

/** A lockdown, and each door that is online but does not open. */
export function DoorWarnings({ doors }: { doors: Door[] }): ReactElement {
  return (
    <>
      <LockdownBanner doors={doors} />
      {doors.map(
        ({ id, name, controller }) =>
          controller?.fault && (
            <Banner key={id} tone="danger" title={`${name} is out of order`}>
              {DOOR_FAULT_TEXTS[controller.fault].advice}
            </Banner>
          ),
      )}
    </>
  );
}
