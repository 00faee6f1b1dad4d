import { subDays } from 'date-fns/subDays';
import { expect, it } from 'vitest';
import { getTimelineEntryTitle, listTicketActions } from '../src/ticket-text';

const ACTORS = {
  creator: { canWorkTickets: false, isCreator: true },
  technician: { canWorkTickets: true, isCreator: false },
};

it.each([
  ['creator', 'submitted', ['Cancel request'], null],
  ['creator', 'assigned', [], null],
  ['technician', 'submitted', ['Start work', 'Cancel request'], null],
  ['technician', 'in_progress', ['Mark resolved', 'Cancel request'], null],
  ['technician', 'resolved', ['Reopen', 'Close request'], subDays(new Date(), 13)],
  ['technician', 'resolved', ['Close request'], subDays(new Date(), 15)],
])('offers a %s in state %s the actions %j', (actorName, state, expectedLabels, resolvedAt) => {
  const actions = listTicketActions({ state, resolvedAt }, ACTORS[actorName]);

  expect(actions.map(({ label }) => label)).toEqual(expectedLabels);
});

it('titles in_progress after a resolution "Reopened"', () => {
  const timeline = [{ state: 'in_progress' }, { state: 'resolved' }, { state: 'in_progress' }];

  expect(timeline.map((entry) => getTimelineEntryTitle(entry, timeline))).toEqual([
    'In progress',
    'Resolved',
    'Reopened',
  ]);
});
