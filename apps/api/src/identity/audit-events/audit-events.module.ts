import { Global, Module } from '@nestjs/common';
import { AuditService } from './audit.service';
import { AuditErasureService } from './audit-erasure.service';
import { AuditLogController } from './audit-log.controller';
import { AuditLogService } from './audit-log.service';

/** Global, because every module with a staff route records events. */
@Global()
@Module({
  controllers: [AuditLogController],
  providers: [AuditErasureService, AuditLogService, AuditService],
  exports: [AuditErasureService, AuditService],
})
export class AuditEventsModule {}
