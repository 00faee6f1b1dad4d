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
import { selectEmail, selectPhone } from './parse-contacts';
import { hasAmbiguousComma, parseNames } from './parse-names';
import { getUnitKey, parseFloor, type UnitName } from './parse-unit';
import {
  type Calendar,
  findNameSkipReason,
  findResidentSkipReason,
  findUnitSkipReason,
} from './skip-reasons';

export type ParsedUnit = RosterUnit & { location: RowLocation };
export type ParsedResident = RosterResident & { location: RowLocation };
type Contact = Pick<RosterResident, 'email' | 'phone'>;

const NO_CONTACT: Contact = { email: null, phone: null };

export function summarizeRow(unit: UnitName, names: string[]): string {
  return [unit.label && formatUnitName(unit), names.join(', ')].filter(Boolean).join(' · ');
}

/** Turns each data row into a unit, residents or a skipped row, and removes duplicates. */
export class RosterBuilder {
  readonly unitByKey = new Map<string, ParsedUnit>();
  readonly residentByKey = new Map<string, ParsedResident>();
  readonly skippedRows: SkippedRow[] = [];
  readonly warnings: RowNote[] = [];

  constructor(
    private readonly calendar: Calendar,
    private readonly defaultCountry: CountryCode,
    private readonly ambiguousLabels: Set<string>,
  ) {}

  addRow(row: UnitRow): void {
    const names = parseNames(row.values);
    const unitSkipReason = findUnitSkipReason(row, this.ambiguousLabels);
    const skipReason =
      unitSkipReason ??
      (names.length > 0
        ? findResidentSkipReason(row, this.calendar)
        : this.findUnnamedSkipReason(row));
    if (!unitSkipReason) this.addUnit(row);
    if (skipReason) this.skipRow(row, names, skipReason);
    else if (names.length > 0) this.addResidents(row, names);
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

  /** The row's contact details belong to the first person that it names. */
  private addResidents(row: UnitRow, names: string[]): void {
    const contact = {
      email: selectEmail(row.values),
      phone: selectPhone(row.values, this.defaultCountry),
    };
    for (const [index, name] of names.entries()) {
      const skipReason = findNameSkipReason(name);
      if (skipReason) this.skipRow(row, [name], skipReason);
      else this.addResident(row, name, index === 0 ? contact : NO_CONTACT);
    }
    this.addResidentWarnings(row, contact);
  }

  private addResident(row: UnitRow, displayName: string, contact: Contact): void {
    const { building, label } = row.unit;
    const key = `${getUnitKey(building, label)}\n${normalizeName(displayName)}`;
    const earlierResident = this.residentByKey.get(key);
    if (!earlierResident) {
      const { location } = row;
      this.residentByKey.set(key, {
        building,
        unitLabel: label,
        displayName,
        ...contact,
        location,
      });
      return;
    }
    earlierResident.email ??= contact.email;
    earlierResident.phone ??= contact.phone;
    const reason = `Same person as in row ${earlierResident.location.rowNumber}`;
    this.skipRow(row, [displayName], { code: 'duplicate', reason });
  }

  private addResidentWarnings(row: UnitRow, contact: Contact): void {
    const {
      email,
      mobilePhone,
      phone = mobilePhone,
      status,
      moveIn = [],
      moveOut = [],
    } = row.values;
    if (email && !contact.email) {
      this.addWarning(row, `“${email[0]}” is not an email address, and is left out`);
    }
    if (phone && !contact.phone) {
      this.addWarning(row, `“${phone[0]}” is not a full phone number, and is left out`);
    }
    if (status && !status.some(parseOccupancy)) {
      this.addWarning(row, `The status “${status[0]}” is unfamiliar. Check that they live here.`);
    }
    for (const cell of [...moveIn, ...moveOut]) {
      if (this.calendar.getDays(cell).length > 0) continue;
      this.addWarning(row, `“${cell}” is not a date. Check that they live here.`);
    }
    if (hasAmbiguousComma(row.values)) {
      this.addWarning(row, 'Read as one person, last name first. Separate two people with “&”.');
    }
  }

  private addWarning(row: UnitRow, reason: string): void {
    const summary = summarizeRow(row.unit, parseNames(row.values));
    this.warnings.push({ ...row.location, summary, reason });
  }

  private skipRow(row: UnitRow, names: string[], skipReason: SkipReason): void {
    const summary = summarizeRow(row.unit, names);
    this.skippedRows.push({ ...row.location, summary, ...skipReason });
  }
}
