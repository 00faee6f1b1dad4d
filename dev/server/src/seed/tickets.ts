import { PhotosService } from '@foyer/api/photos/photos.service';
import type { MemberPrincipal } from '@foyer/api/platform/principals/principals';
import { TicketCommentsService } from '@foyer/api/resident-services/tickets/ticket-comments.service';
import { TicketEditsService } from '@foyer/api/resident-services/tickets/ticket-edits.service';
import { TicketsService } from '@foyer/api/resident-services/tickets/tickets.service';
import type { TicketState } from '@foyer/contracts/ticket-states';
import type { TicketCategory, TicketPriority } from '@foyer/contracts/tickets';
import { subHours } from 'date-fns/subHours';
import { drawSamplePicture, type PictureName } from './sample-pictures';
import type { SeedContext, SeededMembers } from './seed-context';

const MINUTES_BETWEEN_STEPS = 47;

type TicketStep =
  { state: TicketState } | { author: 'manager' | 'creator'; body: string; isInternal?: boolean };

interface SampleTicket {
  creator: MemberPrincipal;
  location?: string;
  priority?: TicketPriority;
  ageHours: number;
  category: TicketCategory;
  description: string;
  permissionToEnter: boolean;
  pictures?: PictureName[];
  steps?: TicketStep[];
}

function listSampleTickets({ ana, marco, priya, concierge }: SeededMembers): SampleTicket[] {
  return [
    {
      creator: concierge,
      ageHours: 5,
      location: 'Garage',
      priority: 'urgent',
      category: 'electrical',
      description: 'All the lights on the lower level are out.',
      permissionToEnter: false,
      steps: [{ state: 'assigned' }],
    },
    {
      creator: ana,
      ageHours: 27,
      category: 'plumbing',
      description: 'The kitchen faucet drips all night, and there is now a puddle under the sink.',
      permissionToEnter: true,
      pictures: ['faucet', 'drainPipe'],
      steps: [
        { state: 'assigned' },
        { author: 'manager', body: 'Our plumber will stop by. Could you clear out the cabinet?' },
        { author: 'creator', body: 'Done. The cat is friendly, but please keep the door closed.' },
        {
          author: 'manager',
          body: 'Third leak here this year. Replace the whole faucet.',
          isInternal: true,
        },
        { state: 'in_progress' },
      ],
    },
    {
      creator: ana,
      ageHours: 5 * 24,
      category: 'hvac',
      description: 'The bedroom radiator stays cold even with the thermostat at 74.',
      permissionToEnter: true,
      steps: [
        { state: 'in_progress' },
        { author: 'manager', body: 'There was air in the line. It should warm up within an hour.' },
        { state: 'resolved' },
      ],
    },
    {
      creator: ana,
      ageHours: 33 * 24,
      category: 'other',
      description: 'The balcony door sticks and takes two hands to lock.',
      permissionToEnter: false,
      steps: [{ state: 'in_progress' }, { state: 'resolved' }, { state: 'closed' }],
    },
    {
      creator: priya,
      ageHours: 2,
      category: 'electrical',
      description: 'The outlet by my desk sparked and has a scorch mark. I stopped using it.',
      permissionToEnter: false,
      pictures: ['outlet'],
    },
    {
      creator: marco,
      ageHours: 50,
      category: 'appliance',
      description: 'The dishwasher stops halfway and leaves water in the bottom.',
      permissionToEnter: true,
    },
    {
      creator: priya,
      ageHours: 3 * 24,
      category: 'plumbing',
      description: 'The shower drains very slowly.',
      permissionToEnter: true,
      steps: [{ state: 'assigned' }],
    },
  ];
}

async function seedTicket(
  { app, clock, members }: SeedContext,
  { creator, ageHours, pictures = [], steps = [], ...fields }: SampleTicket,
): Promise<void> {
  const photos = app.get(PhotosService);
  const tickets = app.get(TicketsService);
  clock.setTime(subHours(new Date(), ageHours));

  const photoUrls: string[] = [];
  for (const name of pictures) {
    const photoId = await photos.storePhoto(creator.membershipId, await drawSamplePicture(name));
    photoUrls.push(photos.signPhoto(photoId).url);
  }
  const { id } = await tickets.createTicket(creator, { ...fields, photoUrls });

  for (const step of steps) {
    clock.advanceBy({ minutes: MINUTES_BETWEEN_STEPS });
    if ('state' in step && step.state === 'assigned') {
      const changes = { assigneeId: members.technician.userId };
      await app.get(TicketEditsService).updateTicket(members.manager, id, changes);
    } else if ('state' in step) {
      await tickets.transitionTicket(members.manager, id, step);
    } else {
      const author = step.author === 'manager' ? members.manager : creator;
      await app.get(TicketCommentsService).createComment(author, id, step);
    }
  }
}

export async function seedTickets(context: SeedContext): Promise<void> {
  for (const ticket of listSampleTickets(context.members)) await seedTicket(context, ticket);
}
