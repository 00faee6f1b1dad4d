import type {
  ChannelSetting,
  RingSettings,
  TestCall,
  UnreachableUnit,
  UpdateRingSettingInput,
} from '@foyer/contracts/ring-settings';
import { Inject, Injectable } from '@nestjs/common';
import type { Logger } from 'pino';
import { Clock } from '#platform/adapters/clock';
import { Database } from '#platform/database/database';
import { LOGGER } from '#platform/logging/logger';
import type { MemberPrincipal } from '#platform/principals/principals';
import { type RateLimit, RateLimitsService } from '#platform/rate-limits/rate-limits.service';
import { type RingChannel, RingChannels } from './ring-channel';
import * as repository from './ring-settings.repository';

// Test calls count toward the hourly caps, and must leave most of them to visitors.
const TEST_CALLS: RateLimit = { name: 'test_calls', maxAttempts: 5, windowSeconds: 3600 };

/** Who can be rung on which channel. */
@Injectable()
export class RingSettingsService {
  constructor(
    @Inject(LOGGER) private readonly logger: Logger,
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly channels: RingChannels,
    private readonly rateLimits: RateLimitsService,
  ) {}

  async getSettings(member: MemberPrincipal): Promise<RingSettings> {
    const disabledRows = await repository.selectDisabledChannels(this.database, [
      member.membershipId,
    ]);
    const settings: ChannelSetting[] = [];
    for (const channel of this.listAvailableChannels()) {
      const [row] = await channel.listDestinations([member.membershipId]);
      settings.push({
        channel: channel.name,
        isEnabled: !disabledRows.some((disabledRow) => disabledRow.channel === channel.name),
        destination: row?.destination ?? null,
      });
    }
    return { channels: settings };
  }

  async updateSetting(
    member: MemberPrincipal,
    { channel, isEnabled }: UpdateRingSettingInput,
  ): Promise<RingSettings> {
    const row = { membershipId: member.membershipId, channel };
    if (isEnabled) await repository.enableChannel(this.database, row);
    else await repository.disableChannel(this.database, row);
    return this.getSettings(member);
  }

  /** Rings every enabled channel at once, also with Do Not Disturb on. */
  async placeTestCall(member: MemberPrincipal): Promise<TestCall> {
    await this.rateLimits.consumeAttempt(TEST_CALLS, member.membershipId);
    const disabledRows = await repository.selectDisabledChannels(this.database, [
      member.membershipId,
    ]);
    const channels = this.listAvailableChannels().filter(
      ({ name }) => !disabledRows.some((row) => row.channel === name),
    );
    const results = await Promise.all(channels.map((channel) => this.tryTestCall(channel, member)));
    return { rungChannels: channels.filter((_, index) => results[index]).map(({ name }) => name) };
  }

  /** Ignores Do Not Disturb, which is private to each resident. */
  async listUnreachableUnits(communityId: string): Promise<UnreachableUnit[]> {
    const units = await repository.selectUnitsWithoutApp(
      this.database,
      communityId,
      this.clock.getNow(),
    );
    const reachableIds = await this.findReachableMembers(
      units.flatMap((unit) => unit.membershipIds),
    );
    return units
      .filter(({ membershipIds }) => !membershipIds.some((id) => reachableIds.has(id)))
      .map(({ membershipIds, ...unit }) => ({ ...unit, residentCount: membershipIds.length }));
  }

  private async findReachableMembers(membershipIds: string[]): Promise<Set<string>> {
    if (membershipIds.length === 0) return new Set();
    const disabledRows = await repository.selectDisabledChannels(this.database, membershipIds);
    const reachableIds = new Set<string>();
    for (const channel of this.listAvailableChannels()) {
      const disabledIds = new Set(
        disabledRows.filter((row) => row.channel === channel.name).map((row) => row.membershipId),
      );
      for (const { membershipId } of await channel.listDestinations(membershipIds)) {
        if (!disabledIds.has(membershipId)) reachableIds.add(membershipId);
      }
    }
    return reachableIds;
  }

  private listAvailableChannels(): RingChannel[] {
    return this.channels.listChannels().filter((channel) => channel.isAvailable());
  }

  private async tryTestCall(channel: RingChannel, member: MemberPrincipal): Promise<boolean> {
    try {
      return await channel.placeTestCall(member);
    } catch (error) {
      this.logger.warn({ error, channel: channel.name }, 'Test call was not placed');
      return false;
    }
  }
}
