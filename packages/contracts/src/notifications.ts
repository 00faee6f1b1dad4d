import * as z from 'zod';
import { idSchema, instantSchema } from './common';
import { ROLES } from './users';

/** Each type has a switch in Settings. */
export const NOTIFICATION_TYPES = [
  'ticket_update',
  'missed_call',
  'guest_arrival',
  'maintenance_notice',
  'event_notice',
  'general_notice',
  'video',
  'reward',
  'household_request',
  'device_offline',
  'pin_failures',
] as const;
const notificationTypeSchema = z.enum(NOTIFICATION_TYPES);
export type NotificationType = z.infer<typeof notificationTypeSchema>;

/** The phone app maps each kind to the route that a tap opens. */
export const SUBJECT_KINDS = [
  'ticket',
  'notice',
  'visit',
  'video',
  'reward',
  'points',
  'door',
  'key',
  'kiosk',
  'household_request',
] as const;
const notificationSubjectSchema = z.object({ kind: z.enum(SUBJECT_KINDS), id: idSchema });

/** An inbox item, and the payload of its push. */
export const notificationSchema = z
  .object({
    id: idSchema,
    communityId: idSchema,
    /** The role in which the recipient was addressed. A manager with a unit has both. */
    role: z.enum(ROLES),
    type: notificationTypeSchema,
    title: z.string(),
    body: z.string(),
    subject: notificationSubjectSchema,
    isRead: z.boolean(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Notification' });
export type Notification = z.infer<typeof notificationSchema>;

export const registerPushTokenSchema = z.object({ token: idSchema });
export type RegisterPushTokenInput = z.infer<typeof registerPushTokenSchema>;

/** Whether the user receives each type, in all of their communities. */
export const notificationSettingsSchema = z
  .object({ mutedTypes: z.array(notificationTypeSchema) })
  .meta({ id: 'NotificationSettings' });
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

export const updateNotificationSettingSchema = z.object({
  type: notificationTypeSchema,
  isEnabled: z.boolean(),
});
export type UpdateNotificationSettingInput = z.infer<typeof updateNotificationSettingSchema>;
