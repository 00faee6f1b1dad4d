import { formatPoints } from './points';
import type { CommunityRedemption, Redemption, RedemptionState } from './rewards';
import { REDEMPTION_STATES } from './rewards';
import { formatUnitName } from './unit-name';

interface Resident {
  displayName: string;
  building: string | null;
  unitLabel: string | null;
}

/** displayName is empty until a new member has entered one. */
export function getResidentName({ displayName }: Resident): string {
  return displayName || 'Resident';
}

export function getResidentUnit({ building, unitLabel }: Resident): string {
  if (unitLabel === null) return 'Manager';
  return formatUnitName({ building: building ?? '', label: unitLabel });
}

export const REDEMPTION_STATE_LABELS: Record<RedemptionState, string> = {
  pending: 'To hand over',
  handed_over: 'Handed over',
  voided: 'Voided',
};

export const REDEMPTION_STATE_OPTIONS = REDEMPTION_STATES.map((value) => ({
  value,
  label: REDEMPTION_STATE_LABELS[value],
}));

export function getRedemptionState({ voidedAt, handedOverAt }: Redemption): RedemptionState {
  if (voidedAt) return 'voided';
  return handedOverAt ? 'handed_over' : 'pending';
}

export const COUPON_REMOVAL_TEXT =
  'Residents won’t see it any more. They keep the points that they earned with it.';
export const REWARD_REMOVAL_TEXT =
  'Residents won’t see it any more. Claim codes that they already have stay valid.';

export function describeHandOver(redemption: CommunityRedemption): string {
  return `Check that ${getResidentName(redemption)} shows the code ${redemption.claimCode}.`;
}

export function describeVoiding(redemption: CommunityRedemption): string {
  return `The code stops working and the reward goes back in stock. ${getResidentName(redemption)} gets ${formatPoints(redemption.pointsCost)} back, unless they have moved out.`;
}

export function describeAdjustment(delta: number): string {
  return delta > 0 ? `${formatPoints(delta)} added` : `${formatPoints(-delta)} deducted`;
}
