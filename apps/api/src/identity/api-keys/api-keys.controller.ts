import {
  type ApiKey,
  apiKeySchema,
  type CreateApiKeyInput,
  type CreatedApiKey,
  createApiKeySchema,
  createdApiKeySchema,
} from '@foyer/contracts/api-keys';
import {
  createPageSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '@foyer/contracts/common';
import { Body, Controller, Delete, Get, HttpStatus, Post, Query } from '@nestjs/common';
import { Endpoint } from '#platform/http/endpoint.decorator';
import { IdParam } from '#platform/http/id-param.decorator';
import type { MemberPrincipal } from '#platform/principals/principals';
import { Principal } from '#platform/principals/request.decorators';
import { ApiKeysService } from './api-keys.service';

@Controller('communities/:communityId/api-keys')
export class ApiKeysController {
  constructor(private readonly apiKeys: ApiKeysService) {}

  @Get()
  @Endpoint({
    permission: 'api_keys.manage',
    summary: 'List API keys, newest first',
    response: createPageSchema(apiKeySchema),
  })
  listApiKeys(
    @Principal() manager: MemberPrincipal,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<ApiKey>> {
    return this.apiKeys.listApiKeys(manager.communityId, query);
  }

  @Post()
  @Endpoint({
    permission: 'api_keys.manage',
    summary: 'Create an API key with a role',
    response: createdApiKeySchema,
    status: HttpStatus.CREATED,
  })
  createApiKey(
    @Principal() manager: MemberPrincipal,
    @Body({ schema: createApiKeySchema }) input: CreateApiKeyInput,
  ): Promise<CreatedApiKey> {
    return this.apiKeys.createApiKey(manager, input);
  }

  @Delete(':apiKeyId')
  @Endpoint({ permission: 'api_keys.manage', summary: 'Revoke an API key' })
  revokeApiKey(
    @Principal() manager: MemberPrincipal,
    @IdParam('apiKeyId') apiKeyId: string,
  ): Promise<void> {
    return this.apiKeys.revokeApiKey(manager, apiKeyId);
  }
}
