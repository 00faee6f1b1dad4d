import type { SensorState } from '@foyer/contracts/controller-status';
import { type DoorStatus, getDoorStatus } from '@foyer/contracts/door-rules';
import { formatDoorStatus } from '@foyer/contracts/door-status-text';
import type { Door } from '@foyer/contracts/doors';
import type { Tone } from '@foyer/design-tokens';
import { StateChip } from '@foyer/web-ui/state-chip';
import type { ReactElement } from 'react';

const TONE_BY_DOOR_STATE: Record<DoorStatus['state'], Tone> = {
  normal: 'neutral',
  outside_hours: 'neutral',
  held_open: 'info',
  closed: 'warning',
  locked_down: 'danger',
};

const SENSOR_CHIPS: Record<SensorState, { tone: Tone; label: string }> = {
  open: { tone: 'warning', label: 'Sensor: open' },
  closed: { tone: 'neutral', label: 'Sensor: closed' },
  unknown: { tone: 'neutral', label: 'Sensor: unknown' },
};

/** The door's mode or hours, and what its sensor reads. */
export function DoorChips({ door }: { door: Door }): ReactElement {
  const now = new Date();
  const status = getDoorStatus(door, now);
  const sensorChip = SENSOR_CHIPS[door.controller?.sensorState ?? 'unknown'];
  return (
    <span className="flex flex-wrap gap-1.5">
      <StateChip tone={TONE_BY_DOOR_STATE[status.state]} className="shrink whitespace-normal">
        {formatDoorStatus(status, door.timeZone, now)}
      </StateChip>
      {door.hasSensor && <StateChip tone={sensorChip.tone}>{sensorChip.label}</StateChip>}
    </span>
  );
}
