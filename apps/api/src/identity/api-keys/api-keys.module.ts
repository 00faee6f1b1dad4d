import { Module } from '@nestjs/common';
import { MembershipsModule } from '../memberships/memberships.module';
import { ApiKeyPrincipalsService } from './api-key-principals.service';
import { ApiKeysController } from './api-keys.controller';
import { ApiKeysService } from './api-keys.service';

@Module({
  imports: [MembershipsModule],
  controllers: [ApiKeysController],
  providers: [ApiKeyPrincipalsService, ApiKeysService],
  exports: [ApiKeyPrincipalsService],
})
export class ApiKeysModule {}
