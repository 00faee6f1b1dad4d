import { useNoticeReach } from '@foyer/api-client/notices';
import { listReachFigures } from '@foyer/contracts/notice-reach';
import type { Notice } from '@foyer/contracts/notices';
import {
  openLink,
  QueryState,
  Row,
  RowGroup,
  SectionHeader,
  SkeletonCards,
} from '@foyer/mobile-ui';
import type { ReactElement } from 'react';
import { useServerOrigin } from '../auth/session-store';

export function ReachSection({ notice }: { notice: Notice }): ReactElement {
  const origin = useServerOrigin();
  const query = useNoticeReach(notice);
  return (
    <>
      <SectionHeader title="Reach" />
      <QueryState query={query} skeleton={<SkeletonCards count={1} />}>
        {(reach) => (
          <RowGroup>
            {listReachFigures(reach).map(({ label, count }) => (
              <Row key={label} title={label} value={String(count)} />
            ))}
            <Row
              title="Print door slips"
              subtitle="Opens the portal in your browser"
              onPress={() =>
                openLink(
                  `${origin}/manage/posts?community=${notice.communityId}&post=${notice.id}&print=slips`,
                )
              }
            />
          </RowGroup>
        )}
      </QueryState>
    </>
  );
}
