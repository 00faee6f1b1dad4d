import sharp from 'sharp';

const TRANSITIONS_BY_STATE = {
  submitted: [],
  assigned: ['assigned'],
  in_progress: ['in_progress'],
  resolved: ['in_progress', 'resolved'],
  closed: ['in_progress', 'resolved', 'closed'],
  cancelled: ['cancelled'],
};

export const TICKET_INPUT = { category: 'plumbing', description: 'The kitchen faucet drips' };

export function createImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

export async function uploadPhoto(community, member, content) {
  const file = content ?? (await createImage().png().toBuffer());
  return member.post(`${community.path}/photos`).attach('file', file, 'photo.jpg');
}

/** Submits a ticket as `resident`, moves it to `state`, and returns it with its `path`. */
export async function createTicket(community, resident, { state = 'submitted', ...input } = {}) {
  const { body: ticket } = await resident
    .post(`${community.path}/tickets`, { ...TICKET_INPUT, ...input })
    .expect(201);
  const path = `${community.path}/tickets/${ticket.id}`;
  for (const nextState of TRANSITIONS_BY_STATE[state]) {
    const actor = nextState === 'cancelled' ? resident : community.manager;
    await actor.post(`${path}/transitions`, { state: nextState }).expect(200);
  }
  return { ...ticket, state, path };
}
