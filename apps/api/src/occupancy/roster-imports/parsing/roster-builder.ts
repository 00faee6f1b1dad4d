import type {
  RosterResident,
  RosterUnit,
  RowLocation,
  RowNote,
  SkippedRow,
  SkipReason,
} from '@foyer/contracts/roster-imports';
import { formatUnitName } from '@foyer/contracts/unit-name';
import type { CountryCode } from 'libphonenumber-js';
import { normalizeName } from '#occupancy/expected-residents/resident-matching';
import type { UnitRow } from './assign-units';
import { parseOccupancy } from './occupancy';
import { assignContacts, type Contact, listEmails } from './parse-contacts';
import { hasAmbiguousComma, parseNames } from './parse-names';
import { getUnitKey, parseFloor, type UnitName } from './parse-unit';
import { getResidency, type Residency, type ResidencyRules } from './residency';
import { findNameSkipReason, findUnitSkipReason } from './skip-reasons';

export type ParsedUnit = RosterUnit & { location: RowLocation };
export type ParsedResident = RosterResident &
  Pick<Residency, 'moveOut'> & { location: RowLocation };
/** A person whom the file names, but not as a resident to import. */
export type SkippedPerson = ParsedResident & { skipReason: SkipReason };

const NO_CONTACT: Contact = { email: null, phone: null };

export function summarizeRow(unit: UnitName, names: string[]): string {
  return [unit.label && formatUnitName(unit), names.join(', ')].filter(Boolean).join(' · ');
}

/** A renewal lists a person twice: one lease ends and the next begins, while they stay. */
function mergeDuplicate(resident: ParsedResident, duplicate: ParsedResident): void {
  resident.email ??= duplicate.email;
  resident.phone ??= duplicate.phone;
  if (!duplicate.moveInDate) resident.moveInDate = null;
  if (!duplicate.moveOut) resident.moveOut = undefined;
}

/** Turns each data row into a unit, residents or a skipped row, and removes duplicates. */
export class RosterBuilder {
  readonly unitByKey = new Map<string, ParsedUnit>();
  readonly residentByKey = new Map<string, ParsedResident>();
  readonly skippedRows: SkippedRow[] = [];
  readonly skippedPeople: SkippedPerson[] = [];
  readonly warnings: RowNote[] = [];
  hasAmbiguousMoveOut = false;

  constructor(
    private readonly rules: ResidencyRules,
    private readonly defaultCountry: CountryCode,
    private readonly ambiguousLabels: Set<string>,
  ) {}

  addRow(row: UnitRow): void {
    const names = parseNames(row.nameValues);
    const residency = getResidency(row, this.rules);
    const people = this.createPeople(row, names, residency);
    const unitSkipReason = findUnitSkipReason(row, this.ambiguousLabels);
    const skipReason =
      unitSkipReason ?? (names.length > 0 ? residency.skipReason : this.findUnnamedSkipReason(row));
    if (!unitSkipReason) this.addUnit(row);
    if (skipReason) {
      this.skipRow(row, names, skipReason);
      this.skippedPeople.push(...people.map((person) => ({ ...person, skipReason })));
    } else if (names.length > 0) {
      for (const person of people) this.addResident(row, person);
      this.addContactWarnings(row, people);
      this.addResidencyWarnings(row, residency);
    }
  }

  private createPeople(row: UnitRow, names: string[], residency: Residency): ParsedResident[] {
    const mainNameCount = names.length - parseNames(row.nameValues.slice(1)).length;
    const contacts = assignContacts(row.values, { names, mainNameCount }, this.defaultCountry);
    return names.map((displayName, index) => ({
      building: row.unit.building,
      unitLabel: row.unit.label,
      displayName,
      ...(contacts[index] ?? NO_CONTACT),
      moveInDate: residency.moveInDate ?? null,
      moveOut: residency.moveOut,
      location: row.location,
    }));
  }

  private findUnnamedSkipReason({ values, unit }: UnitRow): SkipReason | undefined {
    if (values.email || values.phone || values.mobilePhone) {
      return { code: 'invalid_name', reason: 'Contact details without a name' };
    }
    const isRepeated = this.unitByKey.has(getUnitKey(unit.building, unit.label));
    return isRepeated ? { code: 'duplicate', reason: 'The unit is listed already' } : undefined;
  }

  private addUnit(row: UnitRow): void {
    const key = getUnitKey(row.unit.building, row.unit.label);
    const unit = this.unitByKey.get(key) ?? { ...row.unit, floor: null, location: row.location };
    this.unitByKey.set(key, unit);
    const [floorText] = row.values.floor ?? [];
    const floor = floorText ? parseFloor(floorText) : (row.section.floor ?? null);
    unit.floor ??= floor;
    if (floorText && floor === null) {
      this.addWarning(row, `“${floorText}” is not a floor number, and is left out`);
    } else if (floor !== null && floor !== unit.floor) {
      this.addWarning(row, `An earlier row puts this unit on floor ${unit.floor}, which is kept`);
    }
  }

  private addResident(row: UnitRow, person: ParsedResident): void {
    const { building, unitLabel, displayName } = person;
    const key = `${getUnitKey(building, unitLabel)}\n${normalizeName(displayName)}`;
    const earlierResident = this.residentByKey.get(key);
    const nameSkipReason = findNameSkipReason(displayName);
    if (nameSkipReason) {
      this.skipRow(row, [displayName], nameSkipReason);
    } else if (earlierResident) {
      mergeDuplicate(earlierResident, person);
      const reason = `Same person as in row ${earlierResident.location.rowNumber}`;
      this.skipRow(row, [displayName], { code: 'duplicate', reason });
    } else {
      this.residentByKey.set(key, person);
    }
  }

  private addContactWarnings(row: UnitRow, people: Contact[]): void {
    const { email, mobilePhone, phone = mobilePhone } = row.values;
    if (email && !people.some((person) => person.email)) {
      this.addWarning(row, `“${email[0]}” is not an email address, and is left out`);
    }
    if (phone && !people.some((person) => person.phone)) {
      this.addWarning(row, `“${phone[0]}” is not a full phone number, and is left out`);
    }
    const unassignedEmail =
      people.some((person) => !person.email) &&
      listEmails(row.values).find((address) => people.every((person) => person.email !== address));
    if (unassignedEmail) {
      this.addWarning(row, `It is unclear whose address ${unassignedEmail} is, so it is left out`);
    }
  }

  private addResidencyWarnings(row: UnitRow, { ambiguousMoveOut }: Residency): void {
    const { status, moveIn = [], moveOut = [] } = row.values;
    if (ambiguousMoveOut) {
      this.hasAmbiguousMoveOut = true;
      this.addWarning(
        row,
        `The move-out date “${ambiguousMoveOut}” can be read in two ways. Choose the date order.`,
      );
    }
    if (status && !status.some(parseOccupancy)) {
      this.addWarning(row, `The status “${status[0]}” is unfamiliar. Check that they live here.`);
    }
    for (const cell of [...moveIn, ...moveOut]) {
      if (this.rules.getDays(cell).length > 0) continue;
      this.addWarning(row, `“${cell}” is not a date. Check that they live here.`);
    }
    if (hasAmbiguousComma(row.nameValues)) {
      this.addWarning(row, 'Read as one person, last name first. Separate two people with “&”.');
    }
  }

  private addWarning(row: UnitRow, reason: string): void {
    const summary = summarizeRow(row.unit, parseNames(row.nameValues));
    this.warnings.push({ ...row.location, summary, reason });
  }

  private skipRow(row: UnitRow, names: string[], skipReason: SkipReason): void {
    const summary = summarizeRow(row.unit, names);
    this.skippedRows.push({ ...row.location, summary, ...skipReason });
  }
}
