import type { CountedPage } from '@foyer/contracts/common';
import type { PeopleQuery, Person, PersonSummary } from '@foyer/contracts/people';
import { hasPermission } from '@foyer/contracts/permissions';
import { Injectable } from '@nestjs/common';
import { selectMemberGroups } from '#access/access-groups/access-holders.repository';
import { toMember } from '#occupancy/households/households.service';
import { Clock } from '#platform/adapters/clock';
import { Database } from '#platform/database/database';
import { addTotalCount, createPage } from '#platform/database/pagination';
import { createNotFoundError } from '#platform/errors/api-error';
import type { MemberPrincipal } from '#platform/principals/principals';
import * as repository from './people.repository';

function toPersonSummary(row: repository.PersonRow): PersonSummary {
  return { ...toMember(row), unit: row.unit, endedAt: row.endedAt?.toISOString() ?? null };
}

/** Everyone who has or has had a membership in a community. */
@Injectable()
export class PeopleService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async listPeople(
    caller: MemberPrincipal,
    query: PeopleQuery,
  ): Promise<CountedPage<PersonSummary>> {
    const visibility = this.getVisibility(caller);
    const page = createPage(await repository.selectPeoplePage(this.database, visibility, query), {
      limit: query.limit,
      getSortKey: (row) => [row.displayName, row.id],
      toItem: toPersonSummary,
    });
    return addTotalCount(page, query, () =>
      repository.countPeople(this.database, visibility, query),
    );
  }

  async getPerson(caller: MemberPrincipal, membershipId: string): Promise<Person> {
    const visibility = this.getVisibility(caller);
    const row = await repository.findPerson(this.database, visibility, membershipId);
    if (!row) throw createNotFoundError('person');
    const groups = row.endedAt ? [] : await selectMemberGroups(this.database, membershipId);
    // A link to a later membership would name the erased person.
    const otherRows = row.erasedAt
      ? []
      : await repository.selectOtherMemberships(this.database, visibility, row);
    return {
      ...toPersonSummary(row),
      privacyAcceptedAt: row.privacyAcceptedAt?.toISOString() ?? null,
      isErased: row.erasedAt !== null,
      groupNames: groups.map(({ name }) => name),
      otherMemberships: otherRows.map(({ id, joinedAt }) => ({
        id,
        joinedAt: joinedAt.toISOString(),
      })),
    };
  }

  private getVisibility(caller: MemberPrincipal): repository.Visibility {
    return {
      communityId: caller.communityId,
      includesStaff: hasPermission(caller, 'staff.manage'),
      now: this.clock.getNow(),
    };
  }
}
