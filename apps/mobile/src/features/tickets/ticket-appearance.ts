import { TICKET_CATEGORY_LABELS, TICKET_STATE_LABELS } from '@foyer/contracts/ticket-labels';
import type { TicketState } from '@foyer/contracts/ticket-states';
import { TICKET_CATEGORIES, type TicketCategory } from '@foyer/contracts/tickets';
import type { ChoiceOption, IconName, StateChipProps, Tone } from '@foyer/mobile-ui';

export const CATEGORY_ICONS: Record<TicketCategory, IconName> = {
  plumbing: 'water-outline',
  electrical: 'flash-outline',
  appliance: 'cube-outline',
  hvac: 'thermometer-outline',
  other: 'hammer-outline',
};

export const CATEGORY_OPTIONS: ChoiceOption<TicketCategory>[] = TICKET_CATEGORIES.map((value) => ({
  value,
  label: TICKET_CATEGORY_LABELS[value],
  icon: CATEGORY_ICONS[value],
}));

export const STATE_APPEARANCES: Record<TicketState, { icon: IconName; tone: Tone }> = {
  submitted: { icon: 'paper-plane-outline', tone: 'accent' },
  assigned: { icon: 'person-outline', tone: 'info' },
  in_progress: { icon: 'construct-outline', tone: 'warning' },
  resolved: { icon: 'checkmark-outline', tone: 'success' },
  closed: { icon: 'archive-outline', tone: 'neutral' },
  cancelled: { icon: 'close-outline', tone: 'neutral' },
};

export function getStateChip(state: TicketState): StateChipProps {
  return { label: TICKET_STATE_LABELS[state], tone: STATE_APPEARANCES[state].tone };
}
