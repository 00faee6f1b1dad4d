import { Module } from '@nestjs/common';
import { DoorsModule } from '../doors/doors.module';
import { KeysModule } from '../keys/keys.module';
import { PassesController } from './passes.controller';
import { PassesService } from './passes.service';

@Module({
  imports: [DoorsModule, KeysModule],
  controllers: [PassesController],
  providers: [PassesService],
})
export class PassesModule {}
