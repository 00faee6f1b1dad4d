import { Module } from '@nestjs/common';
import { PairingService } from './pairing.service';

@Module({
  providers: [PairingService],
  exports: [PairingService],
})
export class PairingModule {}
