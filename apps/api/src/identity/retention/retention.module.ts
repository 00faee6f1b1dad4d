import { Module } from '@nestjs/common';
import { CommunitiesModule } from '../communities/communities.module';
import { FormerResidentsService } from './former-residents.service';
import { RetentionController } from './retention.controller';
import { RetentionService } from './retention.service';

@Module({
  imports: [CommunitiesModule],
  controllers: [RetentionController],
  providers: [FormerResidentsService, RetentionService],
})
export class RetentionModule {}
