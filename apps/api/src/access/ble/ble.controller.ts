import {
  type BleCredential,
  bleCredentialSchema,
  type IssueBleCredentialsInput,
  issueBleCredentialsSchema,
} from '@foyer/contracts/ble';
import { createPageSchema, type Page } from '@foyer/contracts/common';
import { Body, Controller, Post } from '@nestjs/common';
import { Endpoint } from '#platform/http/endpoint.decorator';
import type { MemberPrincipal } from '#platform/principals/principals';
import { Principal } from '#platform/principals/request.decorators';
import { BleCredentialsService } from './ble-credentials.service';

@Controller('communities/:communityId/ble-credentials')
export class BleController {
  constructor(private readonly credentials: BleCredentialsService) {}

  @Post()
  @Endpoint({
    permission: 'doors.open',
    summary: 'Issue a 24-hour Bluetooth credential for each door that the member may open',
    response: createPageSchema(bleCredentialSchema),
  })
  async issueCredentials(
    @Principal() member: MemberPrincipal,
    @Body({ schema: issueBleCredentialsSchema }) { publicKey }: IssueBleCredentialsInput,
  ): Promise<Page<BleCredential>> {
    return { items: await this.credentials.issueCredentials(member, publicKey), nextCursor: null };
  }
}
