import type { RosterImportResult, RosterPreview } from '@foyer/contracts/roster-imports';
import { toWallClock } from '@foyer/contracts/wall-clock';
import { Inject, Injectable } from '@nestjs/common';
import { formatISO } from 'date-fns/formatISO';
import { CommunitiesService } from '#identity/communities/communities.service';
import { lockCommunity, lockMembership } from '#identity/locks';
import { UnitsService } from '#identity/units/units.service';
import { Clock } from '#platform/adapters/clock';
import { CONFIG, type Config } from '#platform/config/config';
import { Database, type Executor, type Transaction } from '#platform/database/database';
import { createConflictError } from '#platform/errors/api-error';
import type { MemberPrincipal } from '#platform/principals/principals';
import { ExpectedResidentsService } from '../expected-residents/expected-residents.service';
import { KnownResidentsService } from '../expected-residents/known-residents.service';
import { type CommunityRoster, createPreview } from './create-preview';
import type { ParsedRoster } from './parsing/parse-roster';
import { RosterParserService } from './roster-parser.service';
import type { RosterUpload } from './roster-upload';
import { UnitIndex } from './unit-index';

@Injectable()
export class RosterImportsService {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly clock: Clock,
    private readonly communities: CommunitiesService,
    private readonly database: Database,
    private readonly expectedResidents: ExpectedResidentsService,
    private readonly knownResidents: KnownResidentsService,
    private readonly parser: RosterParserService,
    private readonly units: UnitsService,
  ) {}

  async previewRoster(communityId: string, upload: RosterUpload): Promise<RosterPreview> {
    const roster = await this.parseUpload(communityId, upload);
    const communityRoster = await this.loadCommunityRoster(this.database, communityId);
    return createPreview(roster, communityRoster, upload.options.matchByLabel);
  }

  async importRoster(manager: MemberPrincipal, upload: RosterUpload): Promise<RosterImportResult> {
    const { communityId } = manager;
    const roster = await this.parseUpload(communityId, upload);
    return this.database.runTransaction(async (transaction) => {
      // The lock serializes imports and move-outs, so each compares against the last one's result.
      await lockCommunity(transaction, manager.communityId);
      await lockMembership(transaction, manager);
      const communityRoster = await this.loadCommunityRoster(transaction, communityId);
      const preview = createPreview(roster, communityRoster, upload.options.matchByLabel);
      const [question] = preview.questions;
      if (question) throw createConflictError(question.code, question.reason);
      return this.insertNewRecords(transaction, communityId, preview);
    });
  }

  private async parseUpload(communityId: string, upload: RosterUpload): Promise<ParsedRoster> {
    const { timezone } = await this.communities.getCommunity(communityId);
    return this.parser.parseFile({
      ...upload,
      today: formatISO(toWallClock(this.clock.getNow(), timezone), { representation: 'date' }),
      defaultCountry: this.config.DEFAULT_PHONE_COUNTRY,
    });
  }

  private async loadCommunityRoster(
    executor: Executor,
    communityId: string,
  ): Promise<CommunityRoster> {
    return {
      unitIndex: new UnitIndex(await this.units.listUnitNames(executor, communityId)),
      getStatus: await this.knownResidents.loadStatusLookup(executor, communityId),
    };
  }

  private async insertNewRecords(
    transaction: Transaction,
    communityId: string,
    { units, residents }: RosterPreview,
  ): Promise<RosterImportResult> {
    const newUnits = units.filter((unit) => unit.isNew);
    const addedUnitCount = await this.units.addUnits(transaction, communityId, newUnits);
    const unitIndex = new UnitIndex(await this.units.listUnitNames(transaction, communityId));
    const newResidents = residents
      .filter((resident) => resident.isNew)
      .map(({ building, unitLabel, displayName, email, phone }) => {
        const [unit] = unitIndex.findCandidates(building, unitLabel);
        // PostgreSQL and JavaScript disagree on the lowercase form of a few letters, such as İ.
        if (!unit) {
          const reason = `${building} ${unitLabel} differs from another unit only by capital letters. Spell both the same way.`;
          throw createConflictError('duplicate_unit', reason.trim());
        }
        return { unitId: unit.id, displayName, email, phone };
      });
    await this.expectedResidents.addExpectedResidents(transaction, communityId, newResidents);
    return {
      addedUnitCount,
      addedResidentCount: newResidents.length,
      addedEmailCount: newResidents.filter((resident) => resident.email).length,
    };
  }
}
