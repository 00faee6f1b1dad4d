import type {
  HouseholdDecision,
  HouseholdRequest,
  HouseholdRequestKind,
  RequestConflict,
} from './household-requests';
import { formatUnitName } from './unit-name';

/** One answer to the question of who the person in a request is. */
export interface ApprovalChoice {
  id: string;
  label: string;
  /** What the approval then does. */
  description: string;
  decision: HouseholdDecision;
}

export const APPROVAL_LABELS: Record<HouseholdRequestKind, string> = {
  invite: 'Approve and invite',
  no_account: 'Approve',
  join: 'Approve',
};

export const APPROVAL_EXPLANATIONS: Record<HouseholdRequestKind, string> = {
  invite:
    'Approving emails them an invite. Once they join, they open the same doors as the rest of the household.',
  no_account: 'Approving makes them a resident without an account.',
  join: 'They entered the unit’s code, but Foyer couldn’t confirm who they are. Approving lets them open the doors.',
};

export const DECLINE_EXPLANATIONS: Record<HouseholdRequestKind, string> = {
  invite: 'The resident is told, and no invite is sent.',
  no_account: 'The resident is told, and nobody is added.',
  join: 'They get no access. The letter or code that they used stops working.',
};

export function formatRequestSummary({
  kind,
  requesterName,
  displayName,
  unit,
}: Pick<HouseholdRequest, 'kind' | 'requesterName' | 'displayName' | 'unit'>): string {
  const unitName = formatUnitName(unit);
  switch (kind) {
    case 'invite':
      return `${requesterName} asks to add ${displayName} to ${unitName}`;
    case 'no_account':
      return `${requesterName} asks to add ${displayName} to ${unitName}, without an account`;
    case 'join':
      return `${displayName} asks to join ${unitName} with its letter`;
  }
}

export function formatConflict({ kind, displayName, email }: RequestConflict): string {
  const person = email ? `${displayName} (${email})` : displayName;
  switch (kind) {
    case 'listed':
      return `${person} is already listed for this unit.`;
    case 'member':
      return `${person} has already joined this unit.`;
    case 'request':
      return `Another request is waiting for ${person}.`;
  }
}

function describeSamePerson(request: HouseholdRequest, listedEmail: string | null): string {
  if (request.kind === 'join') return 'They join under this name, and its invites are used up.';
  if (request.kind === 'no_account') return 'Nobody new is listed.';
  if (!listedEmail || listedEmail === request.email) return `The invite goes to ${request.email}.`;
  return `${request.email} replaces ${listedEmail}, and an invite sent there stops working.`;
}

/** Empty if the request can only be about a new person. */
export function listApprovalChoices(request: HouseholdRequest): ApprovalChoice[] {
  const { candidates, conflicts } = request;
  if (candidates.length === 0 && conflicts.every(({ kind }) => kind === 'request')) return [];
  const candidateChoices = candidates.map(
    ({ id, displayName, email }): ApprovalChoice => ({
      id,
      label: `The listed ${displayName}`,
      description: describeSamePerson(request, email),
      decision: { state: 'approved', residentId: id },
    }),
  );
  return [
    ...candidateChoices,
    {
      id: 'new_person',
      label: 'A different person',
      description: 'They are added to the unit, and nobody else changes.',
      decision: { state: 'approved', isNewPerson: true },
    },
  ];
}
