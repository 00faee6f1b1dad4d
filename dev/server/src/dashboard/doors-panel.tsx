import type { ReactElement } from 'react';
import type { DoorStatus } from '../doors/door-simulator';
import { formatTime, Panel, Row } from './panel';

const STATE_LABELS: Record<DoorStatus['state'], string> = {
  locked: 'Locked',
  open: 'Open',
  offline: 'Offline',
  external: 'Not simulated',
};

function describeDoor({ state, lastOpenedAt, isPropped, hasSensor }: DoorStatus): string {
  if (state === 'external') return 'Paired with, or waiting for, your own controller';
  if (isPropped) return hasSensor ? 'Propped open' : 'Propped open, but it has no sensor';
  return lastOpenedAt
    ? `Last opened at ${formatTime(lastOpenedAt)}`
    : 'Not opened since the API started';
}

function PropButton({ door }: { door: DoorStatus }): ReactElement {
  const label = door.isPropped ? 'Close' : 'Prop open';
  return (
    <form method="post" action={`/doors/${door.doorId}/${door.isPropped ? 'close' : 'prop'}`}>
      <button type="submit" className="button" aria-label={`${label}: ${door.doorName}`}>
        {label}
      </button>
    </form>
  );
}

export function DoorsPanel({ doors }: { doors: DoorStatus[] }): ReactElement {
  return (
    <Panel id="doors" title="Doors" emptyText="No doors. Add one as the manager.">
      {doors.map((door) => (
        <Row key={door.doorId} title={door.doorName} detail={describeDoor(door)}>
          <span className={`chip ${door.state}`}>{STATE_LABELS[door.state]}</span>
          {door.state !== 'external' && <PropButton door={door} />}
        </Row>
      ))}
    </Panel>
  );
}
