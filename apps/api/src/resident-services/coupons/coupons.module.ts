import { Module } from '@nestjs/common';
import { PointsModule } from '../points/points.module';
import { CouponsController } from './coupons.controller';
import { CouponsService } from './coupons.service';

@Module({
  imports: [PointsModule],
  controllers: [CouponsController],
  providers: [CouponsService],
})
export class CouponsModule {}
