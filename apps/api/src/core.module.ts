import { type DynamicModule, Global, Module, type Provider } from '@nestjs/common';
import { APP_FILTER, APP_GUARD, APP_PIPE } from '@nestjs/core';
import type { Adapters } from './adapters/adapters';
import { Clock } from './adapters/clock';
import { FileStorage } from './adapters/file-storage';
import { Mailer } from './adapters/mailer';
import { PushGateway } from './adapters/push-gateway';
import { SmsGateway } from './adapters/sms-gateway';
import { CONFIG, type Config } from './config/config';
import { Database } from './database/database';
import { ErrorFilter } from './http/error.filter';
import { validationPipe } from './http/validation';
import { JobsService } from './jobs/jobs.service';
import { LOGGER } from './logging/logger';
import { PrincipalGuard } from './principals/principal.guard';
import { PrincipalResolvers } from './principals/principal-resolvers';
import { SocketPushGateway } from './push/socket-push-gateway';
import { RateLimitsService } from './rate-limits/rate-limits.service';
import { SocketPubSub } from './realtime/socket-pub-sub';
import { UserSockets } from './realtime/user-sockets';
import { SecretsService } from './secrets/secrets.service';

/** Configuration, adapters and infrastructure, injectable in every feature module. */
@Global()
@Module({
  providers: [
    { provide: APP_GUARD, useClass: PrincipalGuard },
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
      { provide: Mailer, useValue: adapters.mailer },
      { provide: PushGateway, useFactory: adapters.createPushGateway, inject: [SocketPushGateway] },
      { provide: SmsGateway, useValue: adapters.smsGateway },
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
