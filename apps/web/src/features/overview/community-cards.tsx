import type { Membership } from '@foyer/contracts/memberships';
import { Card } from '@foyer/web-ui/card';
import { StateChip } from '@foyer/web-ui/state-chip';
import type { ReactElement } from 'react';
import { QueryView } from '../../components/query-view';
import { MembershipContext, useCommunity } from '../portal/community-context';
import { addCommunityToHref } from '../portal/portal-hrefs';
import { PortalLink } from '../portal/portal-link';
import { AttentionList } from './attention-list';
import { listSummaries } from './summaries';
import { type CommunityStatus, useCommunityStatus } from './use-community-status';

function FigureList({ status }: { status: CommunityStatus }): ReactElement {
  return (
    <dl className="flex flex-wrap gap-x-5 gap-y-2 border-b px-5 pb-4 sm:gap-x-8">
      {listSummaries(status).map(({ title, value, href }) => (
        <div key={title}>
          <dt className="text-text-muted text-xs">{title}</dt>
          <dd className="font-bold text-xl">
            <PortalLink href={addCommunityToHref(href, status.community.id)}>{value}</PortalLink>
          </dd>
        </div>
      ))}
    </dl>
  );
}

interface CommunityCardProps {
  communityCount: number;
  isSelected: boolean;
}

function CommunityCard({ communityCount, isSelected }: CommunityCardProps): ReactElement {
  const { id, name } = useCommunity();
  const statusQuery = useCommunityStatus(communityCount);
  const hasLockdown = statusQuery.data?.devices.doors.some(({ mode }) => mode === 'locked_down');
  return (
    <Card variant="panel" role="group" aria-label={name} className="overflow-hidden p-0">
      <div className="flex items-start justify-between gap-3 px-5 pt-4 pb-3">
        <h3 className="wrap-anywhere font-bold text-base">
          <PortalLink href={addCommunityToHref('/manage', id)}>{name}</PortalLink>
        </h3>
        {isSelected && <StateChip tone="info">Selected</StateChip>}
        {/* The page's banner shows the lockdown of the selected community. */}
        {!isSelected && hasLockdown && <StateChip tone="danger">Locked down</StateChip>}
      </div>
      <QueryView query={statusQuery}>
        {(status) => (
          <>
            <FigureList status={status} />
            <AttentionList status={status} />
          </>
        )}
      </QueryView>
    </Card>
  );
}

export function CommunityCards({ memberships }: { memberships: Membership[] }): ReactElement {
  const selectedId = useCommunity().id;
  return (
    <div className="grid grid-cols-[repeat(auto-fit,minmax(min(22rem,100%),1fr))] items-start gap-4">
      {memberships.map((membership) => (
        <MembershipContext key={membership.communityId} value={membership}>
          <CommunityCard
            communityCount={memberships.length}
            isSelected={membership.communityId === selectedId}
          />
        </MembershipContext>
      ))}
    </div>
  );
}
