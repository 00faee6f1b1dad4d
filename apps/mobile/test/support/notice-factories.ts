import { randomUUID } from 'node:crypto';
import { COMMUNITY_ID } from './factories';

export const NOTICE_ID = '00000000-0000-4000-8000-0000000000a1';

export function createNotice(overrides = {}) {
  return {
    id: NOTICE_ID,
    communityId: COMMUNITY_ID,
    kind: 'maintenance',
    title: 'Water off',
    body: 'From nine until noon.',
    startsAt: null,
    endsAt: null,
    location: '',
    pictureId: null,
    picture: null,
    isCommunityWide: true,
    buildings: [],
    isUrgent: false,
    pushSent: true,
    cancelledAt: null,
    createdAt: '2026-03-02T17:00:00.000Z',
    editedAt: null,
    ...overrides,
  };
}

export function createNotification(overrides = {}) {
  return {
    id: randomUUID(),
    communityId: COMMUNITY_ID,
    role: 'resident',
    type: 'maintenance_notice',
    title: 'Water off',
    body: 'From nine…',
    subject: { kind: 'notice', id: NOTICE_ID },
    isRead: false,
    createdAt: '2026-03-02T17:00:00.000Z',
    ...overrides,
  };
}
