import {
  type DynamicModule,
  Global,
  Module,
  type Provider,
  StandardSchemaSerializerInterceptor,
} from '@nestjs/common';
import { APP_FILTER, APP_GUARD, APP_INTERCEPTOR, APP_PIPE } from '@nestjs/core';
import { SocketPushGateway } from '#messaging/push/socket-push-gateway';
import type { Adapters } from '#platform/adapters/adapters';
import { Clock } from '#platform/adapters/clock';
import { FileStorage } from '#platform/adapters/file-storage';
import { Mailer } from '#platform/adapters/mailer';
import { PushGateway } from '#platform/adapters/push-gateway';
import { SmsGateway } from '#platform/adapters/sms-gateway';
import { ClockSyncService } from '#platform/clock/clock-sync.service';
import { TimeController } from '#platform/clock/time.controller';
import { CONFIG, type Config } from '#platform/config/config';
import { Database } from '#platform/database/database';
import { ErrorFilter } from '#platform/http/error.filter';
import { validationPipe } from '#platform/http/validation';
import { JobsService } from '#platform/jobs/jobs.service';
import { LOGGER } from '#platform/logging/logger';
import { PrincipalGuard } from '#platform/principals/principal.guard';
import { PrincipalResolvers } from '#platform/principals/principal-resolvers';
import { RateLimitsService } from '#platform/rate-limits/rate-limits.service';
import { SocketPubSub } from '#platform/realtime/socket-pub-sub';
import { UserSockets } from '#platform/realtime/user-sockets';
import { SecretsService } from '#platform/secrets/secrets.service';

/** Configuration, adapters and infrastructure, injectable in every feature module. */
@Global()
@Module({
  controllers: [TimeController],
  providers: [
    { provide: APP_GUARD, useClass: PrincipalGuard },
    { provide: APP_PIPE, useValue: validationPipe },
    { provide: APP_INTERCEPTOR, useClass: StandardSchemaSerializerInterceptor },
    { provide: APP_FILTER, useClass: ErrorFilter },
  ],
})
export class CoreModule {
  static register(config: Config, adapters: Adapters): DynamicModule {
    const providers: Provider[] = [
      { provide: CONFIG, useValue: config },
      { provide: LOGGER, useValue: adapters.logger },
      { provide: Clock, useValue: adapters.clock },
      { provide: FileStorage, useValue: adapters.fileStorage },
      { provide: Mailer, useValue: adapters.mailer },
      { provide: PushGateway, useFactory: adapters.createPushGateway, inject: [SocketPushGateway] },
      { provide: SmsGateway, useValue: adapters.smsGateway },
      ClockSyncService,
      Database,
      JobsService,
      PrincipalResolvers,
      RateLimitsService,
      SecretsService,
      SocketPubSub,
      SocketPushGateway,
      UserSockets,
    ];
    return { module: CoreModule, providers, exports: providers };
  }
}
