import { formatRosterDate, formatRowLocation } from '@foyer/contracts/roster-imports';
import { formatUnitName } from '@foyer/contracts/unit-name';
import type { CurrentResident } from './current-residents.repository';
import { type FileRow, hasSharedContact } from './match-residents';
import type { Proposal } from './proposed-change';
import { getDayEnd, getDayStart, toRosterDate } from './roster-dates';

const IMMEDIATE_MOVE_OUT = { action: { kind: 'move_out' }, effect: 'Access ends now.' } as const;

export interface CommunityTime {
  now: Date;
  timeZone: string;
}

/** A roster often omits housemates who are not on the lease, so their absence is weaker evidence. */
export function proposeAbsence(isHouseholdListed: boolean): Proposal {
  const proposal = { ...IMMEDIATE_MOVE_OUT, isPreselected: false };
  return isHouseholdListed
    ? {
        ...proposal,
        basis: 'absent_from_household',
        evidence: 'Not in the file, though others in their unit are.',
      }
    : { ...proposal, basis: 'absent', evidence: 'Not in the file.' };
}

export function proposeMoveOut(
  person: CurrentResident,
  row: FileRow,
  { now, timeZone }: CommunityTime,
): Proposal | undefined {
  const { moveOut } = row;
  if (!moveOut) return undefined;
  const { basis } = moveOut;
  const location = formatRowLocation(row.location);
  if (basis === 'marked_past') {
    const evidence = `${location} marks them as a past resident.`;
    return { ...IMMEDIATE_MOVE_OUT, basis, evidence, isPreselected: true };
  }

  const date = formatRosterDate(moveOut.date);
  const endsAt = getDayEnd(moveOut.date, timeZone);
  const evidence = `${location} gives the move-out date ${date}.`;
  if (endsAt <= now) {
    if (row.skipReason) return { ...IMMEDIATE_MOVE_OUT, basis, evidence, isPreselected: true };
    const holdoverEvidence = `${evidence} Their status says that they still live here.`;
    return { ...IMMEDIATE_MOVE_OUT, basis, evidence: holdoverEvidence, isPreselected: false };
  }
  const isScheduled =
    person.endsAt &&
    person.endsAt >= getDayStart(moveOut.date, timeZone) &&
    person.endsAt <= endsAt;
  if (isScheduled) return undefined;
  return {
    action: { kind: 'move_out', endsAt: endsAt.toISOString() },
    basis,
    evidence: person.endsAt ? `${evidence} Foyer has another date.` : evidence,
    effect: `Access ends after ${date}.`,
    isPreselected: !person.endsAt,
  };
}

/** A rent roll often omits staff housing, so the move-out is never preselected. */
export function toStaffMoveOut(moveOut: Proposal): Proposal {
  const effect = `${moveOut.effect} That is only as a resident: they stay on the staff.`;
  return { ...moveOut, basis: 'staff_member', effect, isPreselected: false };
}

/** A transfer gives another unit's doors, so a name alone never preselects it. */
export function proposeTransfer(
  person: CurrentResident,
  row: FileRow,
  { isCovered, isFormerUnit }: { isCovered: boolean; isFormerUnit: boolean },
): Proposal {
  const unit = { building: row.building, label: row.unitLabel };
  const location = formatRowLocation(row.location);
  const isConfirmed = hasSharedContact(person, row);
  const sentences = [
    isConfirmed
      ? `${location} has the same name and contact details.`
      : `${location} has the same name.`,
    !isCovered && 'The file does not cover their present building.',
    isFormerUnit && 'They have left that unit before, so the file may be out of date.',
  ];
  return {
    action: { kind: 'transfer', unit },
    basis: 'listed_elsewhere',
    evidence: sentences.filter(Boolean).join(' '),
    effect: person.endsAt
      ? `Moves to ${formatUnitName(unit)}, and no longer moves out.`
      : `Moves to ${formatUnitName(unit)}.`,
    isPreselected: isConfirmed && isCovered && !isFormerUnit,
  };
}

/** An empty cell erases nothing, and a detail that the person signs in with is not new. */
export function findNewDetail(
  { listing, account }: CurrentResident,
  row: FileRow,
  field: 'email' | 'phone',
): string | undefined {
  const value = row[field];
  return value && value !== listing?.[field] && value !== account?.[field] ? value : undefined;
}

/** Only a future resident's date can change, so that no file suspends access that has begun. */
function findNewMoveInDate(
  { startsAt }: CurrentResident,
  { moveInDate }: FileRow,
  { now, timeZone }: CommunityTime,
): string | undefined {
  if (!moveInDate || !startsAt || startsAt <= now) return undefined;
  return moveInDate === toRosterDate(startsAt, timeZone) ? undefined : moveInDate;
}

export function proposeContactChange(
  person: CurrentResident,
  row: FileRow,
  time: CommunityTime,
): Proposal | undefined {
  const { listing, account } = person;
  const email = listing ? findNewDetail(person, row, 'email') : undefined;
  const phone = listing ? findNewDetail(person, row, 'phone') : undefined;
  const moveInDate = findNewMoveInDate(person, row, time);
  if (!email && !phone && !moveInDate) return undefined;

  const startsAt = moveInDate && getDayStart(moveInDate, time.timeZone).toISOString();
  const evidence = [
    `${formatRowLocation(row.location)} has new details.`,
    email && listing?.email && `Foyer has ${listing.email}.`,
    phone && listing?.phone && `Foyer has ${listing.phone}.`,
  ];
  const effects = [
    email && `Email becomes ${email}.`,
    phone && `Phone becomes ${phone}.`,
    moveInDate && `Access starts on ${formatRosterDate(moveInDate)}.`,
    (email ?? phone) && (account?.email ?? account?.phone) && 'How they sign in stays the same.',
  ];
  return {
    action: { kind: 'contact_change', email, phone, startsAt },
    basis: 'new_details',
    evidence: evidence.filter(Boolean).join(' '),
    effect: effects.filter(Boolean).join(' '),
    isPreselected: true,
  };
}
