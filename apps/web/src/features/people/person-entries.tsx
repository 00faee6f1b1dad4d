import { PageSection } from '@foyer/web-ui/page-section';
import type { ReactElement } from 'react';
import { AccessLogTable } from '../access-log/access-log-table';
import { useHasPermission } from '../portal/community-context';
import { PortalLink } from '../portal/portal-link';

export function PersonEntries({ membershipId }: { membershipId: string }): ReactElement | null {
  if (!useHasPermission('access_log.read')) return null;
  return (
    <PageSection title="Their entries, and their guests’">
      <p className="text-sm">
        <PortalLink href={`/manage/access-log?membershipId=${membershipId}`}>
          Filter or export in the access log
        </PortalLink>
      </p>
      <AccessLogTable filter={{ membershipId }} />
    </PageSection>
  );
}
