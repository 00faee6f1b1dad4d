'use client';

import { useOverview } from '@foyer/api-client/overview';
import { PageHeader } from '@foyer/web-ui/page-header';
import type { ReactElement } from 'react';
import { combineQueries } from '../../components/combine-queries';
import { QueryView } from '../../components/query-view';
import { useDevices } from '../devices/use-devices';
import { useCommunity } from '../portal/community-context';
import { RetentionPrompt } from '../retention/retention-prompt';
import { WaitingChangesBanner } from '../roster-imports/waiting-changes-banner';
import { DoorWarnings } from './door-warnings';
import { EntriesChart } from './entries-chart';
import { OfflineDevices } from './offline-devices';
import { listPairedDevices } from './paired-devices';
import { SetupChecklist } from './setup-checklist';
import { SummaryCards } from './summary-cards';

export function OverviewPage(): ReactElement {
  const community = useCommunity();
  const overviewQuery = useOverview(community.id);
  const devicesQuery = useDevices();
  const query = combineQueries(
    [overviewQuery, devicesQuery],
    overviewQuery.data &&
      devicesQuery.data && { overview: overviewQuery.data, devices: devicesQuery.data },
  );

  return (
    <>
      <PageHeader title="Overview" description={`${community.name} · ${community.address}`} />
      <WaitingChangesBanner />
      <RetentionPrompt />
      <QueryView query={query}>
        {({ overview, devices }) => {
          const pairedDevices = listPairedDevices(devices);
          return (
            <>
              <DoorWarnings doors={devices.doors} />
              <SetupChecklist overview={overview} devices={devices} />
              <SummaryCards overview={overview} pairedDevices={pairedDevices} />
              <OfflineDevices pairedDevices={pairedDevices} />
              <EntriesChart days={overview.dailyEntries} />
            </>
          );
        }}
      </QueryView>
    </>
  );
}
