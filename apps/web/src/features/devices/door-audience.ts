import type { DoorAudience } from '@foyer/contracts/door-access';
import type { Door } from '@foyer/contracts/doors';

export const AUDIENCE_LABELS: Record<DoorAudience, string> = {
  all_residents: 'All residents',
  building: 'Residents of one building',
  managers: 'Managers and access groups only',
};

export function formatAudience({
  audience,
  building,
}: Pick<Door, 'audience' | 'building'>): string {
  return building ? `Residents of ${building}` : AUDIENCE_LABELS[audience];
}
