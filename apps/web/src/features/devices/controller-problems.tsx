import { DOOR_FAULT_TEXTS } from '@foyer/contracts/controller-status';
import type { Door } from '@foyer/contracts/doors';
import { Banner } from '@foyer/web-ui/banner';
import type { ReactElement } from 'react';

export function ControllerProblems({ door: { controller } }: { door: Door }): ReactElement | null {
  if (!controller?.lastSeenAt) return null;
  if (controller.fault) {
    const { label, advice } = DOOR_FAULT_TEXTS[controller.fault];
    return (
      <Banner tone="danger" title={label}>
        {advice.message}
      </Banner>
    );
  }
  if (!controller.canEnforceRules) {
    return (
      <Banner tone="warning" title="Its controller needs an upgrade">
        Until then, this door can’t have opening hours, a closure, a hold, a sensor or another
        release time.
      </Banner>
    );
  }
  if (controller.online || controller.hasCurrentRules) return null;
  return (
    <Banner tone="warning" title="Its controller has not received the latest changes">
      Until it reconnects, Bluetooth entry and holds follow the earlier settings.
    </Banner>
  );
}
