import { randomUUID } from 'node:crypto';
import { USER_ID } from './factories';

export const TICKET_ID = '00000000-0000-4000-8000-0000000000a1';

export function createTimelineEntry(overrides = {}) {
  return {
    id: randomUUID(),
    authorId: randomUUID(),
    authorName: 'Morgan Lee',
    state: null,
    body: null,
    isInternal: false,
    photos: [],
    at: '2026-03-05T18:30:00.000Z',
    ...overrides,
  };
}

/** Has the fields of both a list item and a detail. */
export function createTicket(overrides = {}) {
  return {
    id: TICKET_ID,
    unitId: randomUUID(),
    unit: { label: '4B', building: 'North' },
    creatorId: USER_ID,
    creatorName: 'Ana Reyes',
    location: '',
    isFiledByStaff: false,
    hasMovedOut: false,
    hasNewComment: false,
    assigneeId: null,
    assigneeName: null,
    priority: 'normal',
    contacts: [],
    category: 'plumbing',
    description: 'The kitchen faucet drips',
    photoUrls: [],
    thumbnailUrls: [],
    permissionToEnter: true,
    state: 'submitted',
    createdAt: '2026-03-05T18:30:00.000Z',
    updatedAt: '2026-03-05T18:30:00.000Z',
    resolvedAt: null,
    timeline: [createTimelineEntry({ authorId: USER_ID, state: 'submitted' })],
    ...overrides,
  };
}
