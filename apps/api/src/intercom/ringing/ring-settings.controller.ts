import { createPageSchema, type Page } from '@foyer/contracts/common';
import {
  type RingSettings,
  ringSettingsSchema,
  type TestCall,
  testCallSchema,
  type UnreachableUnit,
  type UpdateRingSettingInput,
  unreachableUnitSchema,
  updateRingSettingSchema,
} from '@foyer/contracts/ring-settings';
import { Body, Controller, Get, Patch, Post } from '@nestjs/common';
import { Endpoint } from '#platform/http/endpoint.decorator';
import type { MemberPrincipal } from '#platform/principals/principals';
import { Principal } from '#platform/principals/request.decorators';
import { RingSettingsService } from './ring-settings.service';

@Controller('communities/:communityId')
export class RingSettingsController {
  constructor(private readonly ringSettings: RingSettingsService) {}

  @Get('ring-settings')
  @Endpoint({
    permission: 'calls.answer',
    summary: 'Read how visitors’ calls reach the member',
    response: ringSettingsSchema,
  })
  getRingSettings(@Principal() member: MemberPrincipal): Promise<RingSettings> {
    return this.ringSettings.getSettings(member);
  }

  @Patch('ring-settings')
  @Endpoint({
    permission: 'calls.answer',
    summary: 'Switch one of the member’s channels on or off',
    response: ringSettingsSchema,
  })
  updateRingSetting(
    @Principal() member: MemberPrincipal,
    @Body({ schema: updateRingSettingSchema }) input: UpdateRingSettingInput,
  ): Promise<RingSettings> {
    return this.ringSettings.updateSetting(member, input);
  }

  @Post('test-calls')
  @Endpoint({
    permission: 'calls.answer',
    summary: 'Ring the member on every channel that is on, without a visitor',
    response: testCallSchema,
  })
  placeTestCall(@Principal() member: MemberPrincipal): Promise<TestCall> {
    return this.ringSettings.placeTestCall(member);
  }

  @Get('unreachable-units')
  @Endpoint({
    permission: 'residents.read',
    summary: 'List the units in which a call rings nobody, all in one page',
    response: createPageSchema(unreachableUnitSchema),
  })
  async listUnreachableUnits(@Principal() member: MemberPrincipal): Promise<Page<UnreachableUnit>> {
    const items = await this.ringSettings.listUnreachableUnits(member.communityId);
    return { items, nextCursor: null };
  }
}
