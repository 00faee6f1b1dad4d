import { Module } from '@nestjs/common';
import { ActivityModule } from './activity/activity.module';
import { HomeModule } from './home/home.module';
import { MetricsModule } from './metrics/metrics.module';
import { OverviewModule } from './overview/overview.module';
import { PeopleModule } from './people/people.module';
import { PrivacyPoliciesModule } from './privacy-policies/privacy-policies.module';

@Module({
  imports: [
    ActivityModule,
    HomeModule,
    MetricsModule,
    OverviewModule,
    PeopleModule,
    PrivacyPoliciesModule,
  ],
})
export class DashboardsModule {}
