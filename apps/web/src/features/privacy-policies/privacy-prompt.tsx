import { useAcceptPrivacyPolicy } from '@foyer/api-client/memberships';
import { usePrivacyPolicy } from '@foyer/api-client/privacy-policies';
import { Banner } from '@foyer/web-ui/banner';
import { Button } from '@foyer/web-ui/button';
import { Dialog } from '@foyer/web-ui/dialog';
import type { ReactElement } from 'react';
import { DialogButton } from '../../components/dialog-button';
import { QueryView } from '../../components/query-view';
import { useCommunity, useMembership } from '../portal/community-context';
import { getStartHref, useCurrentHref } from '../portal/portal-pages';
import { PolicySections } from './policy-sections';

function AcceptanceDialog({ onClose }: { onClose: () => void }): ReactElement {
  const community = useCommunity();
  const policyQuery = usePrivacyPolicy(community.id);
  const acceptPolicy = useAcceptPrivacyPolicy(community.id);

  return (
    <Dialog
      title={`Privacy at ${community.name}`}
      className="sm:max-w-2xl"
      onClose={onClose}
      footer={
        <>
          <Button variant="secondary" onClick={onClose}>
            Not now
          </Button>
          <Button
            disabled={!policyQuery.data}
            isLoading={acceptPolicy.isPending}
            onClick={() => acceptPolicy.mutate()}
          >
            Accept
          </Button>
        </>
      }
    >
      <QueryView query={policyQuery}>{(policy) => <PolicySections policy={policy} />}</QueryView>
    </Dialog>
  );
}

/** Asks on the member's start page, as the phone app does on Home. It blocks nothing. */
export function PrivacyPrompt(): ReactElement | null {
  const membership = useMembership();
  const isStartPage = useCurrentHref() === getStartHref(membership);
  if (membership.privacyAcceptedAt || !isStartPage) return null;

  return (
    <Banner
      title="How your data is used"
      className="print:hidden"
      action={
        <DialogButton renderDialog={(onClose) => <AcceptanceDialog onClose={onClose} />}>
          Read it
        </DialogButton>
      }
    >
      Please read and accept your community’s privacy page. Everything keeps working meanwhile.
    </Banner>
  );
}
