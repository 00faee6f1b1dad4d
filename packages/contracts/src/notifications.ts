import * as z from 'zod';
import { APP_VIEWS } from './app-views';
import { idSchema, instantSchema } from './common';
import { hasPermission, type Permission, type PermissionHolder } from './permissions';

/** Each type has a switch in Settings. */
export const NOTIFICATION_TYPES = [
  'ticket_update',
  'missed_call',
  'guest_arrival',
  'key_overuse',
  'key_ending',
  'pass_ending',
  'parcel',
  'personal_pin',
  'maintenance_notice',
  'event_notice',
  'general_notice',
  'video',
  'reward',
  'roster_changes',
  'household_request',
  'move',
  'device_offline',
  'door_left_open',
  'pin_failures',
] as const;
const notificationTypeSchema = z.enum(NOTIFICATION_TYPES);
export type NotificationType = z.infer<typeof notificationTypeSchema>;

/** The permission that staff need to receive each type. null marks a type for residents only. */
export const STAFF_PERMISSION_BY_NOTIFICATION_TYPE: Record<NotificationType, Permission | null> = {
  ticket_update: 'tickets.work',
  missed_call: 'office_calls.answer',
  guest_arrival: null,
  key_overuse: 'keys.manage',
  key_ending: null,
  pass_ending: 'passes.issue',
  parcel: null,
  personal_pin: 'membership.edit_own',
  maintenance_notice: null,
  event_notice: null,
  general_notice: null,
  video: null,
  reward: 'rewards.hand_over',
  roster_changes: 'rosters.import',
  household_request: 'residents.manage',
  move: null,
  device_offline: 'devices.manage',
  door_left_open: 'doors.monitor',
  pin_failures: 'entry_photos.recall',
};

export function listStaffNotificationTypes(member: PermissionHolder): NotificationType[] {
  return NOTIFICATION_TYPES.filter((type) => {
    const permission = STAFF_PERMISSION_BY_NOTIFICATION_TYPE[type];
    return permission !== null && hasPermission(member, permission);
  });
}

/** The phone app maps each kind to the route that a tap opens. */
export const SUBJECT_KINDS = [
  'ticket',
  'notice',
  'visit',
  'video',
  'reward',
  'roster_import',
  'points',
  'door',
  'key',
  'pass',
  'personal_pin',
  'kiosk',
  'household_request',
  'membership',
] as const;
const notificationSubjectSchema = z.object({ kind: z.enum(SUBJECT_KINDS), id: idSchema });

/** An inbox item, and the payload of its push. */
export const notificationSchema = z
  .object({
    id: idSchema,
    communityId: idSchema,
    /** The view in which a tap opens the subject. A manager with a unit has both. */
    role: z.enum(APP_VIEWS),
    type: notificationTypeSchema,
    title: z.string(),
    body: z.string(),
    subject: notificationSubjectSchema,
    isRead: z.boolean(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Notification' });
export type Notification = z.infer<typeof notificationSchema>;

export const markInboxReadQuerySchema = z.object({
  subjectId: idSchema.optional().describe('Marks only the notifications about this subject.'),
});
export type MarkInboxReadQuery = z.infer<typeof markInboxReadQuerySchema>;

export const registerPushTokenSchema = z.object({ token: idSchema });
export type RegisterPushTokenInput = z.infer<typeof registerPushTokenSchema>;

/** A resident's notification is emailed once it has been unread for this long. */
export const EMAIL_DELAY_MINUTES = 15;

/** How the user receives each type, in all of their communities. */
export const notificationSettingsSchema = z
  .object({
    mutedTypes: z.array(notificationTypeSchema),
    emailedTypes: z.array(notificationTypeSchema).describe('Emailed if unread, unless muted.'),
  })
  .meta({ id: 'NotificationSettings' });
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

export const updateNotificationSettingSchema = z
  .object({
    type: notificationTypeSchema,
    isEnabled: z.boolean().optional(),
    isEmailed: z.boolean().optional(),
  })
  .refine(
    ({ isEnabled, isEmailed }) => (isEnabled ?? isEmailed) !== undefined,
    /* i18n */ 'There is nothing to change',
  );
export type UpdateNotificationSettingInput = z.infer<typeof updateNotificationSettingSchema>;
