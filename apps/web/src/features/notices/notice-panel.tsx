import { hasErrorCode } from '@foyer/api-client/api-error';
import { useCancelNotice, useDeleteNotice, useNotice } from '@foyer/api-client/notices';
import {
  CANCELLATION_PROMPT,
  describeAudience,
  getDeletionPrompt,
} from '@foyer/contracts/notice-text';
import { isScheduled, type Notice } from '@foyer/contracts/notices';
import { formatDateTime } from '@foyer/contracts/time-format';
import { DetailList, DetailPanel } from '@foyer/web-ui/detail-panel';
import type { ReactElement } from 'react';
import { ConfirmedActionButton } from '../../components/confirmed-action-button';
import { DialogButton } from '../../components/dialog-button';
import { QueryView } from '../../components/query-view';
import { CheckInSection } from '../event-check-ins/check-in-section';
import { Picture } from '../photos/picture';
import { useCommunity } from '../portal/community-context';
import { NoticeChip } from './notice-chip';
import { EditNoticeDialog } from './notice-dialogs';
import { ReachSection } from './reach-section';

function NoticeDetails({ notice }: { notice: Notice }): ReactElement {
  const { timezone } = useCommunity();
  const { startsAt, endsAt, editedAt } = notice;
  const items = [
    { label: 'Kind', value: <NoticeChip notice={notice} /> },
    { label: 'For', value: describeAudience(notice) },
    { label: 'Starts', value: startsAt && formatDateTime(startsAt, timezone) },
    { label: 'Ends', value: endsAt && formatDateTime(endsAt, timezone) },
    { label: 'Place', value: notice.location },
    { label: 'Posted', value: formatDateTime(notice.createdAt, timezone) },
    { label: 'Edited', value: editedAt && formatDateTime(editedAt, timezone) },
  ];
  return (
    <>
      <Picture picture={notice.picture} />
      <p className="whitespace-pre-wrap">{notice.body}</p>
      <DetailList items={items.filter(({ value }) => value)} />
      {!notice.cancelledAt && notice.kind === 'event' && <CheckInSection notice={notice} />}
      <ReachSection notice={notice} />
    </>
  );
}

function NoticeActions({
  notice,
  onDeleted,
}: {
  notice: Notice;
  onDeleted: () => void;
}): ReactElement {
  const cancelNotice = useCancelNotice(notice);
  const deleteNotice = useDeleteNotice(notice, onDeleted);
  const deletionPrompt = getDeletionPrompt(notice);
  return (
    <>
      <ConfirmedActionButton
        label="Delete"
        buttonProps={{ variant: 'danger' }}
        title={deletionPrompt.title}
        description={deletionPrompt.message}
        successMessage="Post deleted"
        onConfirm={deleteNotice.mutateAsync}
      />
      {isScheduled(notice, new Date()) && (
        <ConfirmedActionButton
          label="Mark as cancelled"
          title={CANCELLATION_PROMPT.title}
          description={CANCELLATION_PROMPT.message}
          successMessage="Marked as cancelled"
          onConfirm={cancelNotice.mutateAsync}
        />
      )}
      {!notice.cancelledAt && (
        <DialogButton
          renderDialog={(onClose) => <EditNoticeDialog notice={notice} onClose={onClose} />}
        >
          Edit
        </DialogButton>
      )}
    </>
  );
}

interface NoticePanelProps {
  noticeId: string;
  onClose: () => void;
}

export function NoticePanel({ noticeId, onClose }: NoticePanelProps): ReactElement {
  const query = useNotice({ id: noticeId, communityId: useCommunity().id });
  if (hasErrorCode(query.error, 'not_found')) {
    return (
      <DetailPanel title="This post was removed" onClose={onClose}>
        <p className="text-text-muted">Residents no longer see it.</p>
      </DetailPanel>
    );
  }
  return (
    <DetailPanel
      title={query.data?.title ?? 'Post'}
      onClose={onClose}
      footer={query.data && <NoticeActions notice={query.data} onDeleted={onClose} />}
    >
      <QueryView query={query}>{(notice) => <NoticeDetails notice={notice} />}</QueryView>
    </DetailPanel>
  );
}
