import { useRosterProposals } from '@foyer/api-client/roster-imports';
import { Banner } from '@foyer/web-ui/banner';
import { getButtonClasses } from '@foyer/web-ui/button-classes';
import Link from 'next/link';
import type { ReactElement } from 'react';
import { formatCount } from '../../components/text-format';
import { useCommunity } from '../portal/community-context';

export function WaitingChangesBanner(): ReactElement | null {
  const changeCount = useRosterProposals(useCommunity().id).data?.changes.length;
  if (!changeCount) return null;

  return (
    <Banner
      tone="warning"
      title={`${formatCount(changeCount, 'roster change')} to review`}
      action={
        <Link href="/manage/import" className={getButtonClasses({ variant: 'secondary' })}>
          Review
        </Link>
      }
    >
      Your property system sent a roster that differs from Foyer.
    </Banner>
  );
}
