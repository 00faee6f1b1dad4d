import { i18n } from '@foyer/contracts/i18n';
import { TICKET_CATEGORY_OPTIONS, TICKET_STATE_LABELS } from '@foyer/contracts/ticket-labels';
import type { TicketState } from '@foyer/contracts/ticket-states';
import { TICKET_STATE_TONES } from '@foyer/contracts/ticket-text';
import type { TicketCategory } from '@foyer/contracts/tickets';
import type { ChoiceOption, IconName, StateChipProps } from '@foyer/mobile-ui';

export const CATEGORY_ICONS: Record<TicketCategory, IconName> = {
  plumbing: 'water-outline',
  electrical: 'flash-outline',
  appliance: 'cube-outline',
  hvac: 'thermometer-outline',
  other: 'hammer-outline',
};

export function listCategoryOptions(): ChoiceOption<TicketCategory>[] {
  return TICKET_CATEGORY_OPTIONS.map(({ value, label }) => ({
    value,
    label: i18n.t(label),
    icon: CATEGORY_ICONS[value],
  }));
}

export const STATE_ICONS: Record<TicketState, IconName> = {
  submitted: 'paper-plane-outline',
  assigned: 'person-outline',
  in_progress: 'construct-outline',
  resolved: 'checkmark-outline',
  closed: 'archive-outline',
  cancelled: 'close-outline',
};

export function getStateChip(state: TicketState): StateChipProps {
  return { label: i18n.t(TICKET_STATE_LABELS[state]), tone: TICKET_STATE_TONES[state] };
}
