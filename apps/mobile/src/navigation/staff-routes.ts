import type { Permission } from '@foyer/contracts/permissions';

/** Every route in `app/(manager)` other than the tabs, which ManagerTabs guards. */
export const PERMISSION_BY_STAFF_ROUTE: Record<string, Permission> = {
  '(modal)/adjust-points/[id]': 'perks.manage',
  '(modal)/cancel-ticket/[id]': 'tickets.work',
  '(modal)/coupons/[id]': 'perks.manage',
  '(modal)/coupons/new': 'perks.manage',
  '(modal)/edit-post': 'notices.post',
  '(modal)/new-pass': 'passes.issue',
  '(modal)/new-post': 'notices.post',
  '(modal)/new-video': 'videos.manage',
  '(modal)/renew-pass': 'passes.issue',
  '(modal)/new-ticket': 'tickets.submit_as_staff',
  '(modal)/rewards/[id]': 'perks.manage',
  '(modal)/rewards/new': 'perks.manage',
  '(modal)/smart-home-settings': 'community.manage',
  '(modal)/ticket-photos/[id]': 'tickets.work',
  'household-requests/[id]': 'residents.manage',
  'household-requests/index': 'residents.manage',
  lockdown: 'doors.lock_down',
  'passes/[id]': 'passes.issue',
  'passes/index': 'passes.issue',
  'recall-log': 'entry_photos.recall',
  'recalled-photos': 'entry_photos.recall',
};
