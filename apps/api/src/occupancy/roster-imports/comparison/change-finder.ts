import { getBuildingKey } from '@foyer/contracts/building-name';
import { formatRosterDate, type RosterWarning } from '@foyer/contracts/roster-imports';
import { isStaffRole } from '@foyer/contracts/users';
import { normalizeName } from '#occupancy/expected-residents/resident-matching';
import type { ParsedRoster } from '../parsing/parse-roster';
import { isNameField } from '../parsing/person-columns';
import { type ParsedResident, summarizeRow } from '../parsing/roster-builder';
import type { CommunityRoster } from './community-roster';
import type { CurrentResident } from './current-residents.repository';
import {
  type FileRow,
  listNames,
  matchResidents,
  matchTransfers,
  type ResidentMatch,
  type TransferMatch,
} from './match-residents';
import {
  findNewDetail,
  proposeAbsence,
  proposeContactChange,
  proposeMoveOut,
  proposeTransfer,
  toStaffMoveOut,
} from './proposals';
import { createChangeId, type Proposal, type ProposedChange } from './proposed-change';

const UNREADABLE_UNIT_CODES = ['extra_cells', 'invalid_unit', 'ambiguous_unit'];

interface Findings {
  changes: ProposedChange[];
  warnings: RosterWarning[];
  /** The rows that name nobody who lives in the community. */
  unknownRows: Set<ParsedResident>;
}

/** A file without names says nothing about who is absent. */
function listCoveredBuildingKeys(
  roster: ParsedRoster,
  { unitIndex }: CommunityRoster,
): Set<string> {
  if (!roster.columns.some(({ field }) => isNameField(field))) return new Set();
  const names = roster.units.map(({ building, label }) => {
    const [unit, otherUnit] = unitIndex.findCandidates(building, label);
    return unit && !otherUnit ? unit.building : building;
  });
  return new Set([...new Set(names)].map(getBuildingKey));
}

/** Decides what a file proposes for each person who lives in the community. */
export class ChangeFinder {
  private readonly changes: ProposedChange[] = [];
  private readonly warnings: RosterWarning[] = [];
  private readonly coveredBuildingKeys: Set<string>;

  constructor(
    private readonly roster: ParsedRoster,
    private readonly community: CommunityRoster,
    private readonly rejectedTransferIds: string[] = [],
  ) {
    this.coveredBuildingKeys = listCoveredBuildingKeys(roster, community);
  }

  findChanges(): Findings {
    const matches = matchResidents(this.roster, this.community.residents, this.community.unitIndex);
    const unknownRows = new Set(this.roster.residents);
    for (const { row } of matches) if (row) unknownRows.delete(row);

    const transferredPeople = new Set<CurrentResident>();
    for (const transfer of matchTransfers(matches, [...unknownRows], (person) =>
      this.isCovered(person),
    )) {
      if (!this.tryAddTransfer(transfer)) continue;
      transferredPeople.add(transfer.person);
      unknownRows.delete(transfer.row);
    }
    const otherMatches = matches.filter(({ person }) => !transferredPeople.has(person));
    for (const { person, row } of otherMatches) if (row) this.compareWithRow(person, row);
    this.addAbsences(otherMatches);
    return { changes: this.changes, warnings: this.warnings, unknownRows };
  }

  isCovered({ building }: CurrentResident): boolean {
    return this.coveredBuildingKeys.has(getBuildingKey(building));
  }

  /** Returns false if the row's unit is unclear, or the manager has said that it names another person. */
  private tryAddTransfer({ person, row }: TransferMatch): boolean {
    const status = this.community.getRowStatus(row);
    if (status === 'ambiguous_unit') return false;
    if (row.moveInDate) {
      const date = formatRosterDate(row.moveInDate);
      this.addWarning(
        row,
        `Moves here from another unit on ${date}. An import from that day on proposes the transfer.`,
      );
      return true;
    }
    const proposal = proposeTransfer(person, row, {
      isCovered: this.isCovered(person),
      isFormerUnit: status === 'moved_out',
    });
    if (this.rejectedTransferIds.includes(createChangeId(person, proposal))) return false;
    this.addChange(person, proposal);
    const contactChange = proposeContactChange(person, row, this.community.time);
    this.addChange(
      person,
      contactChange && { ...contactChange, isPreselected: proposal.isPreselected },
    );
    return true;
  }

  private compareWithRow(person: CurrentResident, row: FileRow): void {
    const { time } = this.community;
    this.addMoveOut(person, proposeMoveOut(person, row, time));
    if (row.skipReason) {
      if (row.moveOut) return;
      this.addWarning(
        row,
        'Lives here in Foyer, and the row is skipped. No move-out is proposed for this status.',
      );
      return;
    }
    this.addChange(person, proposeContactChange(person, row, time));
    if (!person.listing && findNewDetail(person, row, 'email')) {
      this.addWarning(
        row,
        'Has joined without this email address. Only they can change how they sign in.',
      );
    }
  }

  private addAbsences(matches: ResidentMatch[]): void {
    const listedUnitIds = new Set(
      matches.filter(({ row }) => row && !row.skipReason).map(({ person }) => person.unitId),
    );
    // Someone whose row has an unreadable unit is in the file all the same.
    const namesWithoutUnit = new Set(
      this.roster.skippedPeople
        .filter(({ skipReason }) => UNREADABLE_UNIT_CODES.includes(skipReason.code))
        .map(({ displayName }) => normalizeName(displayName)),
    );
    for (const { person, row } of matches) {
      if (row || !this.isCovered(person)) continue;
      if (listNames(person).some((name) => namesWithoutUnit.has(normalizeName(name)))) continue;
      this.addMoveOut(person, proposeAbsence(listedUnitIds.has(person.unitId)));
    }
  }

  private addMoveOut(person: CurrentResident, proposal: Proposal | undefined): void {
    const isStaff = person.membership && isStaffRole(person.membership.role);
    this.addChange(person, proposal && isStaff ? toStaffMoveOut(proposal) : proposal);
  }

  private addChange(person: CurrentResident, proposal: Proposal | undefined): void {
    if (!proposal) return;
    this.changes.push({ id: createChangeId(person, proposal), person, proposal });
  }

  private addWarning(
    { building, unitLabel, displayName, location }: FileRow,
    reason: string,
  ): void {
    const summary = summarizeRow({ building, label: unitLabel }, [displayName]);
    this.warnings.push({ ...location, summary, reason });
  }
}
