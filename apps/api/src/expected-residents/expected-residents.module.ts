import { Module } from '@nestjs/common';
import { ExpectedResidentsService } from './expected-residents.service';

@Module({
  providers: [ExpectedResidentsService],
  exports: [ExpectedResidentsService],
})
export class ExpectedResidentsModule {}
