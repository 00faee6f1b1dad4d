import { OUTDATED_CHANGES_CODE } from '@foyer/contracts/roster-changes';
import { Injectable } from '@nestjs/common';
import { lockMemberships } from '#identity/locks';
import { MovesService } from '#identity/memberships/moves.service';
import type { Transaction } from '#platform/database/database';
import { createConflictError } from '#platform/errors/api-error';
import type { MemberPrincipal } from '#platform/principals/principals';
import { ExpectedResidentsService } from '../expected-residents/expected-residents.service';
import type { CurrentResident } from './comparison/current-residents.repository';
import type { ChangeAction, ProposedChange } from './comparison/proposed-change';

/** `targetUnitId` is set for a transfer, once its destination exists. */
export type ResolvedChange = ProposedChange & { targetUnitId: string | null };

/** Throws unless every one of `acceptedIds` is still proposed. */
export function getAcceptedChanges<Change extends ProposedChange>(
  changes: Change[],
  acceptedIds: string[] = [],
): Change[] {
  const distinctIds = new Set(acceptedIds);
  const acceptedChanges = changes.filter(({ id }) => distinctIds.has(id));
  if (acceptedChanges.length === distinctIds.size) return acceptedChanges;
  throw createConflictError(
    OUTDATED_CHANGES_CODE,
    'Some ticked changes no longer apply, or were made already. Nothing was saved this time. Review the list again.',
  );
}

@Injectable()
export class RosterChangesService {
  constructor(
    private readonly expectedResidents: ExpectedResidentsService,
    private readonly moves: MovesService,
  ) {}

  /** The caller holds lockCommunity. */
  async applyChanges(
    transaction: Transaction,
    manager: MemberPrincipal,
    changes: ResolvedChange[],
  ): Promise<void> {
    await lockMemberships(
      transaction,
      changes.flatMap(({ person }) => person.membership?.id ?? []),
    );
    for (const { person, proposal, targetUnitId } of changes) {
      const { action } = proposal;
      if (action.kind === 'move_out') {
        await this.applyMoveOut(transaction, manager, person, action.endsAt);
      } else if (action.kind === 'contact_change') {
        await this.applyDetails(transaction, manager, person, action);
      } else if (targetUnitId) {
        await this.applyTransfer(transaction, manager, person, targetUnitId);
      }
    }
  }

  private applyMoveOut(
    transaction: Transaction,
    manager: MemberPrincipal,
    { id, membership }: CurrentResident,
    instant: string | undefined,
  ): Promise<void> {
    const endsAt = instant ? new Date(instant) : undefined;
    return membership
      ? this.moves.moveOutMember(transaction, manager, membership.id, endsAt)
      : this.expectedResidents.moveOutResident(transaction, manager, id, endsAt);
  }

  private applyTransfer(
    transaction: Transaction,
    manager: MemberPrincipal,
    { id, membership }: CurrentResident,
    unitId: string,
  ): Promise<void> {
    return membership
      ? this.moves.transferMember(transaction, manager, membership.id, unitId)
      : this.expectedResidents.transferResident(transaction, manager, id, unitId);
  }

  private async applyDetails(
    transaction: Transaction,
    manager: MemberPrincipal,
    person: CurrentResident,
    { email, phone, startsAt }: Extract<ChangeAction, { kind: 'contact_change' }>,
  ): Promise<void> {
    if (email || phone) {
      await this.expectedResidents.changeResident(transaction, manager, person.id, {
        email,
        phone,
      });
    }
    if (startsAt) await this.applyMoveIn(transaction, manager, person, new Date(startsAt));
  }

  private async applyMoveIn(
    transaction: Transaction,
    manager: MemberPrincipal,
    { id, membership }: CurrentResident,
    startsAt: Date,
  ): Promise<void> {
    if (membership) await this.moves.changeDates(transaction, manager, membership.id, { startsAt });
    else await this.expectedResidents.changeResident(transaction, manager, id, { startsAt });
  }
}
