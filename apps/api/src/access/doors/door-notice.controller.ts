import { findDoorRuleDenial } from '@foyer/contracts/access-decision';
import { type DoorNotice, doorNoticeSchema } from '@foyer/contracts/doors';
import { renderMessage } from '@foyer/contracts/messages';
import type { I18n } from '@lingui/core';
import { Controller, Get } from '@nestjs/common';
import { Endpoint } from '#platform/http/endpoint.decorator';
import { RequestI18n } from '#platform/languages/request-language';
import { Principal, ReceivedAt } from '#platform/principals/request.decorators';
import type { KioskPrincipal } from '../kiosks/kiosk-sockets';
import { DoorsService } from './doors.service';

@Controller('kiosk/door-notice')
export class DoorNoticeController {
  constructor(private readonly doors: DoorsService) {}

  @Get()
  @Endpoint({
    principal: 'kiosk',
    summary: 'Read why the kiosk’s door is closed or locked down, if it is',
    response: doorNoticeSchema,
  })
  async getDoorNotice(
    @Principal() { communityId, doorId }: KioskPrincipal,
    @ReceivedAt() receivedAt: Date,
    @RequestI18n() i18n: I18n,
  ): Promise<DoorNotice> {
    const door = await this.doors.getDoor(communityId, doorId);
    const denial = findDoorRuleDenial(null, door, receivedAt);
    return { notice: denial && renderMessage(i18n, denial.reason) };
  }
}
