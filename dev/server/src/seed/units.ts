import { UnitsService } from '@foyer/api/identity/units/units.service';
import { Database } from '@foyer/api/platform/database/database';
import type { CreateUnitInput, Unit } from '@foyer/contracts/units';
import type { ApiApp } from './seed-context';

const BUILDINGS = ['Alder', 'Birch'];
const FLOORS = [1, 2, 3, 4];
const DOOR_POSITIONS = [
  'the first door on the left',
  'the first door on the right',
  'the second door on the left',
  'the second door on the right',
  'at the end of the hall',
];

function listFloorUnits(building: string, floor: number): CreateUnitInput[] {
  return DOOR_POSITIONS.map((position, index) => {
    const label = `${floor}0${index + 1}`;
    const steps = [
      `Cross the courtyard to the ${building} lobby.`,
      floor === 1 ? 'Walk past the mailboxes.' : `Take the elevator to floor ${floor}.`,
      `${label} is ${position}.`,
    ];
    return { building, floor, label, directionsText: steps.join('\n') };
  });
}

export function seedUnits(app: ApiApp, communityId: string): Promise<Unit[]> {
  const inputs = BUILDINGS.flatMap((building) =>
    FLOORS.flatMap((floor) => listFloorUnits(building, floor)),
  );
  return app.get(Database).runTransaction(async (transaction) => {
    const units: Unit[] = [];
    for (const input of inputs)
      units.push(await app.get(UnitsService).addUnit(transaction, communityId, input));
    return units;
  });
}

/** `unitName` is a building and a label, such as "Alder 204". */
export function getUnit(units: Unit[], unitName: string): Unit {
  const unit = units.find(({ building, label }) => `${building} ${label}` === unitName);
  if (!unit) throw new RangeError(`unitName must name a seeded unit, got "${unitName}"`);
  return unit;
}
