'use client';

import { useMemberships } from '@foyer/api-client/memberships';
import { hasPermission } from '@foyer/contracts/permissions';
import { Card } from '@foyer/web-ui/card';
import { PageHeader } from '@foyer/web-ui/page-header';
import { PageSection } from '@foyer/web-ui/page-section';
import type { ReactElement } from 'react';
import { QueryView } from '../../components/query-view';
import { LockdownBanner } from '../door-rules/lockdown-banner';
import { useCommunity } from '../portal/community-context';
import { RetentionPrompt } from '../retention/retention-prompt';
import { AttentionList } from './attention-list';
import { CommunityCards } from './community-cards';
import { EntriesChart } from './entries-chart';
import { SetupChecklist } from './setup-checklist';
import { SummaryCards } from './summary-cards';
import { useCommunityStatus } from './use-community-status';

export function OverviewPage(): ReactElement {
  const community = useCommunity();
  const statusQuery = useCommunityStatus();
  const { data: memberships = [] } = useMemberships();
  const managedMemberships = memberships.filter((item) => hasPermission(item, 'overview.read'));
  const hasSeveralCommunities = managedMemberships.length > 1;

  return (
    <>
      <PageHeader title="Overview" description={`${community.name} · ${community.address}`} />
      <QueryView query={statusQuery}>
        {(status) => (
          <>
            <LockdownBanner doors={status.devices.doors} />
            <PageSection title="Needs attention">
              {hasSeveralCommunities ? (
                <CommunityCards memberships={managedMemberships} />
              ) : (
                <Card variant="panel" className="overflow-hidden p-0">
                  <AttentionList status={status} />
                </Card>
              )}
              <RetentionPrompt />
            </PageSection>
            <SetupChecklist overview={status.overview} devices={status.devices} />
            {!hasSeveralCommunities && <SummaryCards status={status} />}
            <EntriesChart days={status.overview.dailyEntries} />
          </>
        )}
      </QueryView>
    </>
  );
}
