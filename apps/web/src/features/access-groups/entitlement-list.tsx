import { useDoorEntitlements } from '@foyer/api-client/access-groups';
import { isDoorRuleDenial } from '@foyer/contracts/access-decision';
import type { DoorEntitlement } from '@foyer/contracts/access-groups';
import type { ErrorResponse } from '@foyer/contracts/common';
import { IconCircle } from '@foyer/web-ui/icon-circle';
import type { ReactElement } from 'react';
import { QueryView } from '../../components/query-view';
import { DOOR_KIND_APPEARANCES } from '../devices/door-kinds';
import { useCommunity } from '../portal/community-context';
import { DeviceLink } from '../portal/portal-link';

function listReasons({ isByRole, isByAudience, building, groupNames }: DoorEntitlement): string[] {
  const reasons = groupNames.map((name) => `In the group ${name}`);
  if (isByRole) reasons.unshift('Part of their staff role');
  if (isByAudience) reasons.unshift(building ? `Lives in ${building}` : 'For all residents');
  return reasons;
}

/** The other denials' reasons address the person at the door. */
function describeDenial({ code, reason }: ErrorResponse): string {
  return isDoorRuleDenial(code) ? reason : 'Not now: outside their move-in and move-out dates';
}

/** The doors that a current member may open, and why. */
export function EntitlementList({ membershipId }: { membershipId: string }): ReactElement {
  const entitlementsQuery = useDoorEntitlements(useCommunity().id, membershipId);
  return (
    <QueryView query={entitlementsQuery}>
      {(doors) => (
        <ul aria-label="Doors" className="divide-y text-sm">
          {doors.length === 0 && <li className="text-text-muted">They can’t open any door.</li>}
          {doors.map((door) => (
            <li key={door.id} className="flex gap-3 py-3">
              <IconCircle icon={DOOR_KIND_APPEARANCES[door.kind].icon} className="size-9" />
              <div className="wrap-anywhere">
                <p className="font-semibold">
                  <DeviceLink id={door.id} name={door.name} />
                </p>
                <p className="text-text-muted">{listReasons(door).join(' · ')}</p>
                {door.denial && <p className="text-danger">{describeDenial(door.denial)}</p>}
              </div>
            </li>
          ))}
        </ul>
      )}
    </QueryView>
  );
}
