import { getErrorReason, hasErrorCode } from '@foyer/api-client/api-error';
import { useAcceptInvite } from '@foyer/api-client/memberships';
import { type AcceptInviteInput, APPROVAL_REQUIRED_CODE } from '@foyer/contracts/invites';
import type { Membership } from '@foyer/contracts/memberships';
import { useOfferRingPhone } from '../ringing/use-ring-phone';

interface CommunityJoin {
  /** Resolves to undefined if a manager has to approve the user first. */
  submitCode: (input: AcceptInviteInput) => Promise<Membership | undefined>;
  /** Set while the last code waits for that approval. */
  approvalMessage: string | undefined;
}

function ignoreApprovalRequired(error: unknown): undefined {
  if (!hasErrorCode(error, APPROVAL_REQUIRED_CODE)) throw error;
}

/** Joining accepts the privacy page, so the form must show PrivacyConsent. */
export function useJoinCommunity(): CommunityJoin {
  const { mutateAsync, error } = useAcceptInvite();
  const offerRingPhone = useOfferRingPhone();
  return {
    submitCode: async (input) => {
      const membership = await mutateAsync({ ...input, acceptsPrivacyPolicy: true }).catch(
        ignoreApprovalRequired,
      );
      if (membership) void offerRingPhone(membership);
      return membership;
    },
    approvalMessage: hasErrorCode(error, APPROVAL_REQUIRED_CODE)
      ? getErrorReason(error)
      : undefined,
  };
}
