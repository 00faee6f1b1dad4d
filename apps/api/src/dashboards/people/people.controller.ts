import { type CountedPage, createCountedPageSchema } from '@foyer/contracts/common';
import {
  type PeopleQuery,
  type Person,
  type PersonSummary,
  peopleQuerySchema,
  personSchema,
  personSummarySchema,
} from '@foyer/contracts/people';
import { Controller, Get, Query } from '@nestjs/common';
import { Endpoint } from '#platform/http/endpoint.decorator';
import { IdParam } from '#platform/http/id-param.decorator';
import type { MemberPrincipal } from '#platform/principals/principals';
import { Principal } from '#platform/principals/request.decorators';
import { PeopleService } from './people.service';

@Controller('communities/:communityId/people')
export class PeopleController {
  constructor(private readonly people: PeopleService) {}

  @Get()
  @Endpoint({
    permission: 'residents.read',
    summary: 'List current and former residents and staff by name',
    response: createCountedPageSchema(personSummarySchema),
  })
  listPeople(
    @Principal() caller: MemberPrincipal,
    @Query({ schema: peopleQuerySchema }) query: PeopleQuery,
  ): Promise<CountedPage<PersonSummary>> {
    return this.people.listPeople(caller, query);
  }

  @Get(':membershipId')
  @Endpoint({
    permission: 'residents.read',
    summary: 'Get a current or former resident or staff member',
    response: personSchema,
  })
  getPerson(
    @Principal() caller: MemberPrincipal,
    @IdParam('membershipId') membershipId: string,
  ): Promise<Person> {
    return this.people.getPerson(caller, membershipId);
  }
}
