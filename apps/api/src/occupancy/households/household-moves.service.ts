import type { CancelMoveOutQuery, MoveOutInput } from '@foyer/contracts/households';
import { Injectable } from '@nestjs/common';
import { lockCommunityAsMember, lockMemberships } from '#identity/locks';
import { NO_MOVE_OUT } from '#identity/memberships/move-out-schedule';
import { MovesService } from '#identity/memberships/moves.service';
import { applyPeriodFields, OPEN_PERIOD, type Period } from '#identity/memberships/period-fields';
import { getUnit } from '#identity/units/get-unit';
import { Clock } from '#platform/adapters/clock';
import { Database, type Transaction } from '#platform/database/database';
import { createConflictError } from '#platform/errors/api-error';
import type { MemberPrincipal } from '#platform/principals/principals';
import { ExpectedResidentsService } from '../expected-residents/expected-residents.service';
import * as repository from './households.repository';

interface UnitPeople {
  members: repository.MemberRow[];
  residents: repository.ListedRow[];
}

function includesAll(people: { id: string }[], ids: string[]): boolean {
  return ids.every((id) => people.some((person) => person.id === id));
}

/** Moves several people out of a unit in one transaction, whether or not they have joined. */
@Injectable()
export class HouseholdMovesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly expectedResidents: ExpectedResidentsService,
    private readonly moves: MovesService,
  ) {}

  async moveOutHousehold(
    manager: MemberPrincipal,
    unitId: string,
    input: MoveOutInput,
  ): Promise<void> {
    const { membershipIds, residentIds } = input;
    const endsAt = applyPeriodFields(OPEN_PERIOD, input, this.clock.getNow()).endsAt ?? undefined;
    await this.database.runTransaction(async (transaction) => {
      const { members, residents } = await this.lockUnitPeople(transaction, manager, unitId);
      if (!includesAll(members, membershipIds) || !includesAll(residents, residentIds)) {
        throw createConflictError(
          'household_changed',
          'Someone has just joined or left this unit. Check who lives there, and try again.',
        );
      }
      for (const membershipId of new Set(membershipIds)) {
        await this.moves.moveOutMember(transaction, manager, membershipId, endsAt);
      }
      for (const residentId of new Set(residentIds)) {
        await this.expectedResidents.moveOutResident(transaction, manager, residentId, endsAt);
      }
    });
  }

  cancelMoveOuts(
    manager: MemberPrincipal,
    unitId: string,
    { personId }: CancelMoveOutQuery,
  ): Promise<void> {
    const isCancellable = ({ id, endsAt }: Period & { id: string }): boolean =>
      (!personId || id === personId) && endsAt !== null && endsAt > this.clock.getNow();
    return this.database.runTransaction(async (transaction) => {
      const { members, residents } = await this.lockUnitPeople(transaction, manager, unitId);
      if (![...members, ...residents].some(isCancellable)) {
        throw createConflictError(
          'no_scheduled_move_out',
          'This move-out has already happened or been cancelled',
        );
      }
      for (const { id } of members.filter(isCancellable)) {
        await this.moves.changeDates(transaction, manager, id, NO_MOVE_OUT);
      }
      for (const { id } of residents.filter(isCancellable)) {
        await this.expectedResidents.changeResident(transaction, manager, id, { endsAt: null });
      }
    });
  }

  private async lockUnitPeople(
    transaction: Transaction,
    manager: MemberPrincipal,
    unitId: string,
  ): Promise<UnitPeople> {
    const { communityId } = manager;
    await lockCommunityAsMember(transaction, manager);
    await getUnit(transaction, communityId, unitId);
    const now = this.clock.getNow();
    const members = await repository.selectUnitMembers(transaction, [unitId], now);
    await lockMemberships(
      transaction,
      members.map(({ id }) => id),
    );
    const residents = await repository.selectExpectedResidents(transaction, { communityId, now }, [
      unitId,
    ]);
    return { members, residents };
  }
}
