import { type DynamicModule, Global, Module, type Provider } from '@nestjs/common';
import { APP_FILTER, APP_GUARD, APP_PIPE } from '@nestjs/core';
import { SocketPushGateway } from '#messaging/push/socket-push-gateway';
import { AccessLossFilesService } from '#platform/access-losses/access-loss-files.service';
import { AccessLossesService } from '#platform/access-losses/access-losses.service';
import { RestoreRecoveryService } from '#platform/access-losses/restore-recovery.service';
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
import { DatabaseHealthService } from '#platform/database/database-health.service';
import { EndpointGuard } from '#platform/http/endpoint.guard';
import { ErrorFilter } from '#platform/http/error.filter';
import { validationPipe } from '#platform/http/validation';
import { JobsService } from '#platform/jobs/jobs.service';
import { LOGGER } from '#platform/logging/logger';
import { PrincipalGuard } from '#platform/principals/principal.guard';
import { PrincipalResolvers } from '#platform/principals/principal-resolvers';
import { RateLimitsService } from '#platform/rate-limits/rate-limits.service';
import { RequestLimitsService } from '#platform/rate-limits/request-limits.service';
import { SocketPubSub } from '#platform/realtime/socket-pub-sub';
import { UserSockets } from '#platform/realtime/user-sockets';
import { SecretsService } from '#platform/secrets/secrets.service';
import { SentMessagesService } from '#platform/sent-messages/sent-messages.service';

/** Configuration, adapters and infrastructure, injectable in every feature module. */
@Global()
@Module({
  controllers: [TimeController],
  providers: [
    PrincipalGuard,
    RequestLimitsService,
    { provide: APP_GUARD, useClass: EndpointGuard },
    { provide: APP_PIPE, useValue: validationPipe },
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
      {
        provide: Mailer,
        useFactory: (sentMessages: SentMessagesService) =>
          sentMessages.createCountingMailer(adapters.mailer),
        inject: [SentMessagesService],
      },
      { provide: PushGateway, useFactory: adapters.createPushGateway, inject: [SocketPushGateway] },
      ClockSyncService,
      {
        provide: SmsGateway,
        useFactory: (sentMessages: SentMessagesService) =>
          adapters.smsGateway && sentMessages.createCountingSmsGateway(adapters.smsGateway),
        inject: [SentMessagesService],
      },
      AccessLossesService,
      AccessLossFilesService,
      Database,
      DatabaseHealthService,
      JobsService,
      PrincipalResolvers,
      RateLimitsService,
      RestoreRecoveryService,
      SecretsService,
      SentMessagesService,
      SocketPubSub,
      SocketPushGateway,
      UserSockets,
    ];
    return { module: CoreModule, providers, exports: providers };
  }
}
