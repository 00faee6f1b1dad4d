import { Module } from '@nestjs/common';
import { PhotosModule } from '#photos/photos.module';
import { PointsModule } from '../points/points.module';
import { CouponsController } from './coupons.controller';
import { CouponsService } from './coupons.service';

@Module({
  imports: [PhotosModule, PointsModule],
  controllers: [CouponsController],
  providers: [CouponsService],
})
export class CouponsModule {}
