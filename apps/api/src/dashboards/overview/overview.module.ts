import { Module } from '@nestjs/common';
import { CommunitiesModule } from '#identity/communities/communities.module';
import { AttentionService } from './attention.service';
import { OverviewController } from './overview.controller';
import { OverviewService } from './overview.service';

@Module({
  imports: [CommunitiesModule],
  controllers: [OverviewController],
  providers: [AttentionService, OverviewService],
})
export class OverviewModule {}
