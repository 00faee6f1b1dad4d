import { getKeyState } from '@foyer/contracts/key-period';
import { isValidKeyState } from '@foyer/contracts/key-state';
import { type Attention, type Move, OVERVIEW_DAY_COUNT } from '@foyer/contracts/overview';
import { Injectable } from '@nestjs/common';
import { subDays } from 'date-fns/subDays';
import { getEffectiveEnd } from '#access/keys/key-reminder';
import { CommunitiesService } from '#identity/communities/communities.service';
import { Clock } from '#platform/adapters/clock';
import { Database } from '#platform/database/database';
import type { MemberPrincipal } from '#platform/principals/principals';
import * as repository from './attention.repository';
import { type CalendarDay, getCalendarDay } from './recent-days';

function toMoves({ startsAt, endsAt, ...person }: repository.MoverRow, hasJoined: boolean): Move[] {
  const moves: Move[] = [];
  if (startsAt) moves.push({ ...person, hasJoined, kind: 'move_in', at: startsAt.toISOString() });
  if (endsAt) moves.push({ ...person, hasJoined, kind: 'move_out', at: endsAt.toISOString() });
  return moves;
}

@Injectable()
export class AttentionService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly communities: CommunitiesService,
  ) {}

  async getAttention({ communityId, membershipId }: MemberPrincipal): Promise<Attention> {
    const { timezone } = await this.communities.getCommunity(communityId);
    const now = this.clock.getNow();
    const alertsSince = subDays(now, OVERVIEW_DAY_COUNT);
    const alerts = await repository.selectUnseenPinAlerts(this.database, membershipId, alertsSince);
    const passes = await repository.selectEndingPasses(this.database, communityId, now);
    return {
      ...(await repository.selectWaitingCounts(this.database, communityId)),
      pinAlerts: alerts.map((alert) => ({
        ...alert,
        communityId,
        alertedAt: alert.alertedAt.toISOString(),
      })),
      moves: await this.listMoves(communityId, getCalendarDay(now, timezone)),
      // SQL cannot tell that a weekly pass is past its last period.
      endingPasses: passes
        .filter((pass) => isValidKeyState(getKeyState(pass, timezone, now)))
        .map((pass) => ({
          id: pass.id,
          holderName: pass.holderName,
          endsAt: getEffectiveEnd(pass, timezone).toISOString(),
        })),
    };
  }

  private async listMoves(communityId: string, day: CalendarDay): Promise<Move[]> {
    const members = await repository.selectMovingMembers(this.database, communityId, day);
    const listedResidents = await repository.selectMovingExpectedResidents(
      this.database,
      communityId,
      day,
    );
    return [
      ...members.flatMap((row) => toMoves(row, true)),
      ...listedResidents.flatMap((row) => toMoves(row, false)),
    ].toSorted((first, second) => first.at.localeCompare(second.at));
  }
}
