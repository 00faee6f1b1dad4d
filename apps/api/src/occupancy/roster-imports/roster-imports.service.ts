import { randomUUID } from 'node:crypto';
import type {
  RosterImportResult,
  RosterOptions,
  RosterPreview,
} from '@foyer/contracts/roster-imports';
import { Inject, Injectable } from '@nestjs/common';
import { ApiKeyPrincipalsService } from '#identity/api-keys/api-key-principals.service';
import { AuditService } from '#identity/audit-events/audit.service';
import { BuildingsService } from '#identity/buildings/buildings.service';
import { selectCommunity } from '#identity/communities/communities.repository';
import { lockCommunity, lockCommunityAsMember } from '#identity/locks';
import { UnitsService } from '#identity/units/units.service';
import { Clock } from '#platform/adapters/clock';
import { CONFIG, type Config } from '#platform/config/config';
import { Database, type Transaction } from '#platform/database/database';
import { createConflictError, createForbiddenError } from '#platform/errors/api-error';
import { type CommunityPrincipal, isApiKey } from '#platform/principals/principals';
import {
  ExpectedResidentsService,
  type ListedResident,
} from '../expected-residents/expected-residents.service';
import type { BuildingRename } from './comparison/building-names';
import type { RosterComparison } from './comparison/compare-roster';
import type { ProposedChange } from './comparison/proposed-change';
import { RosterComparisonService } from './comparison/roster-comparison.service';
import { getDayStart, toRosterDate } from './comparison/roster-dates';
import { UnitIndex } from './comparison/unit-index';
import type { ParsedRoster } from './parsing/parse-roster';
import { RosterProposalsService } from './proposals/roster-proposals.service';
import {
  getAcceptedChanges,
  type ResolvedChange,
  RosterChangesService,
} from './roster-changes.service';
import { insertImport } from './roster-imports.repository';
import { RosterParserService } from './roster-parser.service';
import type { RosterUpload } from './roster-upload';

function resolveChange(change: ProposedChange, unitIndex: UnitIndex): ResolvedChange {
  const { action } = change.proposal;
  const targetUnitId =
    action.kind === 'transfer'
      ? unitIndex.getUnitId(action.unit.building, action.unit.label)
      : null;
  return { ...change, targetUnitId };
}

function listNewResidents(
  { preview, timeZone }: RosterComparison,
  unitIndex: UnitIndex,
): (ListedResident & { startsAt: Date | null })[] {
  return preview.residents
    .filter((resident) => resident.isNew)
    .map(({ building, unitLabel, displayName, email, phone, moveInDate }) => ({
      id: randomUUID(),
      unitId: unitIndex.getUnitId(building, unitLabel),
      displayName,
      email,
      phone,
      startsAt: moveInDate ? getDayStart(moveInDate, timeZone) : null,
    }));
}

@Injectable()
export class RosterImportsService {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly apiKeys: ApiKeyPrincipalsService,
    private readonly audit: AuditService,
    private readonly buildings: BuildingsService,
    private readonly changes: RosterChangesService,
    private readonly clock: Clock,
    private readonly comparisons: RosterComparisonService,
    private readonly database: Database,
    private readonly expectedResidents: ExpectedResidentsService,
    private readonly parser: RosterParserService,
    private readonly proposals: RosterProposalsService,
    private readonly units: UnitsService,
  ) {}

  async previewRoster(actor: CommunityPrincipal, upload: RosterUpload): Promise<RosterPreview> {
    const { communityId } = actor;
    const roster = await this.parseUpload(communityId, upload);
    const { preview } = await this.comparisons.compareWithCommunity(
      this.database,
      communityId,
      roster,
      await this.getOptions(actor, upload),
    );
    return preview;
  }

  async importRoster(actor: CommunityPrincipal, upload: RosterUpload): Promise<RosterImportResult> {
    const { communityId } = actor;
    const options = await this.getOptions(actor, upload);
    if (isApiKey(actor) && options.acceptedChangeIds?.length) {
      throw createForbiddenError(
        'manager_approval_required',
        'An API key cannot accept changes. Send the file without them, and a manager will be asked.',
      );
    }
    const roster = await this.parseUpload(communityId, upload);
    return this.database.runTransaction(async (transaction) => {
      // The lock serializes imports and move-outs, so each compares against the last one's result.
      if (isApiKey(actor)) {
        await lockCommunity(transaction, communityId);
        await this.apiKeys.assertNotRevoked(transaction, actor);
      } else {
        await lockCommunityAsMember(transaction, actor);
      }
      const comparison = await this.comparisons.compareWithCommunity(
        transaction,
        communityId,
        roster,
        options,
      );
      const [question] = comparison.preview.questions;
      if (question) throw createConflictError(question.code, question.reason);
      return this.saveImport(transaction, actor, comparison, options.acceptedChangeIds);
    });
  }

  /** For an API key, a dismissed transfer counts as rejected, or its namesake would never be added. */
  private async getOptions(
    actor: CommunityPrincipal,
    { options }: RosterUpload,
  ): Promise<RosterOptions> {
    if (!isApiKey(actor)) return options;
    const { rejectedTransferIds = [] } = options;
    const dismissedIds = await this.proposals.listDismissedIds(this.database, actor.communityId);
    return { ...options, rejectedTransferIds: [...rejectedTransferIds, ...dismissedIds] };
  }

  private async parseUpload(communityId: string, upload: RosterUpload): Promise<ParsedRoster> {
    const { timezone } = await selectCommunity(this.database, communityId);
    return this.parser.parseFile({
      ...upload,
      today: toRosterDate(this.clock.getNow(), timezone),
      defaultCountry: this.config.DEFAULT_PHONE_COUNTRY,
    });
  }

  private async saveImport(
    transaction: Transaction,
    actor: CommunityPrincipal,
    comparison: RosterComparison,
    acceptedChangeIds: string[] | undefined,
  ): Promise<RosterImportResult> {
    const { communityId } = actor;
    const id = randomUUID();
    const newUnits = comparison.preview.units.filter((unit) => unit.isNew);
    const addedUnitIds = await this.units.addUnits(transaction, communityId, newUnits);
    const unitIndex = new UnitIndex(await this.units.listUnitNames(transaction, communityId));

    const changes = comparison.changes.map((change) => resolveChange(change, unitIndex));
    const acceptedChanges = getAcceptedChanges(changes, acceptedChangeIds);
    await this.proposals.discardSuperseded(transaction, communityId, comparison);
    let waitingChangeCount = 0;
    if (isApiKey(actor))
      waitingChangeCount = await this.proposals.saveProposals(transaction, actor, id, changes);
    else await this.changes.applyChanges(transaction, actor, acceptedChanges);

    const newResidents = listNewResidents(comparison, unitIndex);
    await this.expectedResidents.addExpectedResidents(transaction, communityId, newResidents);
    await this.saveRenames(transaction, actor, comparison.renames);

    await insertImport(transaction, {
      id,
      communityId,
      ...(isApiKey(actor) ? { apiKeyId: actor.apiKeyId } : { membershipId: actor.membershipId }),
      addedUnitIds,
      addedResidentIds: newResidents.map((resident) => resident.id),
      appliedChangeCount: acceptedChanges.length,
      createdAt: this.clock.getNow(),
    });
    const counts = {
      addedUnitCount: addedUnitIds.length,
      addedResidentCount: newResidents.length,
      appliedChangeCount: acceptedChanges.length,
      waitingChangeCount,
    };
    await this.audit.recordEvent(transaction, actor, {
      action: 'roster.imported',
      subject: { id, name: 'Roster' },
      after: counts,
    });
    return { id, ...counts, addedEmailCount: newResidents.filter(({ email }) => email).length };
  }

  private async saveRenames(
    transaction: Transaction,
    actor: CommunityPrincipal,
    renames: BuildingRename[],
  ): Promise<void> {
    const buildingIndex = await this.buildings.loadIndex(transaction, actor.communityId);
    for (const { currentName, nameInFile, action } of renames) {
      const { id } = buildingIndex.getBuilding(currentName);
      if (action === 'rename') await this.buildings.saveName(transaction, actor, id, nameInFile);
      if (action === 'keep_name')
        await this.buildings.addAlias(transaction, actor.communityId, id, nameInFile);
    }
  }
}
