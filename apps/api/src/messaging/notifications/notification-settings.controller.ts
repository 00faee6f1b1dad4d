import {
  type NotificationSettings,
  notificationSettingsSchema,
  type RegisterPushTokenInput,
  registerPushTokenSchema,
  type UpdateNotificationSettingInput,
  updateNotificationSettingSchema,
} from '@foyer/contracts/notifications';
import { Body, Controller, Get, Patch, Put } from '@nestjs/common';
import { PushGateway } from '#platform/adapters/push-gateway';
import { Endpoint } from '#platform/http/endpoint.decorator';
import type { UserPrincipal } from '#platform/principals/principals';
import { Principal } from '#platform/principals/request.decorators';
import { NotificationSettingsService } from './notification-settings.service';

@Controller()
export class NotificationSettingsController {
  constructor(
    private readonly settings: NotificationSettingsService,
    private readonly pushGateway: PushGateway,
  ) {}

  @Put('push-token')
  @Endpoint({ principal: 'user', summary: 'Receive pushes on this installation until sign-out' })
  registerPushToken(
    @Principal() { userId, sessionId }: UserPrincipal,
    @Body({ schema: registerPushTokenSchema }) input: RegisterPushTokenInput,
  ): Promise<void> {
    return this.pushGateway.register({ installationId: input.token, userId, sessionId });
  }

  @Get('notification-settings')
  @Endpoint({
    principal: 'user',
    summary:
      'Get the notification types that the caller has turned off, and those that are emailed',
    response: notificationSettingsSchema,
  })
  getSettings(@Principal() user: UserPrincipal): Promise<NotificationSettings> {
    return this.settings.getSettings(user.userId);
  }

  @Patch('notification-settings')
  @Endpoint({
    principal: 'user',
    summary: 'Turn a notification type, or its emails, on or off',
    response: notificationSettingsSchema,
  })
  updateSetting(
    @Principal() user: UserPrincipal,
    @Body({ schema: updateNotificationSettingSchema }) input: UpdateNotificationSettingInput,
  ): Promise<NotificationSettings> {
    return this.settings.updateSetting(user.userId, input);
  }
}
