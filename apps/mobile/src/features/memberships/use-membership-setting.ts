import { useUpdateMembership } from '@foyer/api-client/memberships';
import type { UpdateMembershipInput } from '@foyer/contracts/memberships';
import { useCurrentMembership } from './current-membership';

interface MembershipSetting {
  value: boolean;
  setValue: (value: boolean) => void;
}

/** `value` changes at once, and returns to the saved one if the write fails. */
export function useMembershipSetting(name: keyof UpdateMembershipInput): MembershipSetting {
  const membership = useCurrentMembership();
  const update = useUpdateMembership(membership.communityId);
  const pendingValue = update.isPending ? update.variables[name] : undefined;
  return {
    value: pendingValue ?? membership[name],
    setValue: (value) => update.mutate({ [name]: value }),
  };
}
