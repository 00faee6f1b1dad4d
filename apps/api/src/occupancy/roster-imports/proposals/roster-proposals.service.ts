import type { RosterChangeList, RosterDecision } from '@foyer/contracts/roster-changes';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { AuditService } from '#identity/audit-events/audit.service';
import { lockCommunityAsMember } from '#identity/locks';
import { PersonalDataService } from '#identity/personal-data/personal-data.service';
import { Clock } from '#platform/adapters/clock';
import { Database, type Executor, type Transaction } from '#platform/database/database';
import type { ApiKeyPrincipal, MemberPrincipal } from '#platform/principals/principals';
import { createChangeList } from '../comparison/change-list';
import type { RosterComparison } from '../comparison/compare-roster';
import {
  type CurrentResident,
  selectCurrentResidents,
} from '../comparison/current-residents.repository';
import { createChangeId } from '../comparison/proposed-change';
import {
  getAcceptedChanges,
  type ResolvedChange,
  RosterChangesService,
} from '../roster-changes.service';
import { ProposalAlertsService } from './proposal-alerts.service';
import * as repository from './roster-proposals.repository';

/** Holds the changes that an API key's import proposes until a manager decides. */
@Injectable()
export class RosterProposalsService implements OnModuleInit {
  constructor(
    private readonly alerts: ProposalAlertsService,
    private readonly audit: AuditService,
    private readonly changes: RosterChangesService,
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly personalData: PersonalDataService,
  ) {}

  onModuleInit(): void {
    this.personalData.personErased.addHandler(repository.deletePersonProposals);
  }

  async listProposals(communityId: string): Promise<RosterChangeList> {
    const { changes, people } = await this.loadWaitingChanges(this.database, communityId);
    return createChangeList(changes, people);
  }

  decideProposals(
    manager: MemberPrincipal,
    { acceptedChangeIds = [], dismissedChangeIds = [] }: RosterDecision,
  ): Promise<void> {
    const { communityId } = manager;
    return this.database.runTransaction(async (transaction) => {
      await lockCommunityAsMember(transaction, manager);
      const { changes } = await this.loadWaitingChanges(transaction, communityId);
      const acceptedChanges = getAcceptedChanges(changes, acceptedChangeIds);
      await this.changes.applyChanges(transaction, manager, acceptedChanges);
      await repository.deleteProposals(transaction, communityId, acceptedChangeIds);
      await repository.dismissProposals(transaction, communityId, dismissedChangeIds);
      await this.audit.recordEvent(transaction, manager, {
        action: 'roster_changes.reviewed',
        subject: { name: 'Roster' },
        after: {
          appliedChangeCount: acceptedChanges.length,
          dismissedChangeCount: dismissedChangeIds.length,
        },
      });
    });
  }

  async listDismissedIds(executor: Executor, communityId: string): Promise<string[]> {
    const rows = await repository.selectProposals(executor, communityId);
    return rows.filter((row) => row.isDismissed).map((row) => row.changeId);
  }

  /** For the buildings that it covers, the newest file replaces what earlier ones proposed. */
  async discardSuperseded(
    transaction: Transaction,
    communityId: string,
    { changes, coveredPeople }: RosterComparison,
  ): Promise<void> {
    const changeIds = new Set(changes.map(({ id }) => id));
    const personIds = new Set(
      [...coveredPeople, ...changes.map(({ person }) => person)].map(({ id }) => id),
    );
    const supersededIds = (await repository.selectProposals(transaction, communityId))
      .filter(({ personId, changeId }) => personIds.has(personId) && !changeIds.has(changeId))
      .map(({ changeId }) => changeId);
    await repository.deleteProposals(transaction, communityId, supersededIds);
  }

  /** Returns how many of `changes` wait. Managers are told only if one of them is new. */
  async saveProposals(
    transaction: Transaction,
    apiKey: ApiKeyPrincipal,
    importId: string,
    changes: ResolvedChange[],
  ): Promise<number> {
    const { communityId } = apiKey;
    const storedRows = await repository.selectProposals(transaction, communityId);
    const rowByChangeId = new Map(storedRows.map((row) => [row.changeId, row]));
    const newRows = changes
      .filter(({ id }) => !rowByChangeId.has(id))
      .map(({ id, person, proposal, targetUnitId }) => ({
        communityId,
        changeId: id,
        personId: person.id,
        listingId: person.listing?.id,
        targetUnitId,
        proposal,
      }));
    await repository.insertProposals(transaction, newRows);
    if (newRows.length > 0) await this.alerts.alertManagers(transaction, apiKey, importId);
    return changes.filter(({ id }) => !rowByChangeId.get(id)?.isDismissed).length;
  }

  /** Omits a proposal whose person has since left, or whose record has changed. */
  private async loadWaitingChanges(
    executor: Executor,
    communityId: string,
  ): Promise<{ changes: ResolvedChange[]; people: CurrentResident[] }> {
    const rows = (await repository.selectProposals(executor, communityId)).filter(
      (row) => !row.isDismissed,
    );
    if (rows.length === 0) return { changes: [], people: [] };
    const people = await selectCurrentResidents(executor, communityId, this.clock.getNow());
    const personById = new Map(people.map((person) => [person.id, person]));
    const changes = rows.flatMap(({ changeId, personId, proposal, targetUnitId }) => {
      const person = personById.get(personId);
      if (!person || createChangeId(person, proposal) !== changeId) return [];
      return { id: changeId, person, proposal, targetUnitId };
    });
    return { changes, people };
  }
}
