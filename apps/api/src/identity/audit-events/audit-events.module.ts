import { Global, Module } from '@nestjs/common';
import { UsersModule } from '../users/users.module';
import { AuditService } from './audit.service';
import { AuditErasureService } from './audit-erasure.service';

/** Global, because every module with a staff route records events. */
@Global()
@Module({
  imports: [UsersModule],
  providers: [AuditErasureService, AuditService],
  exports: [AuditErasureService, AuditService],
})
export class AuditEventsModule {}
