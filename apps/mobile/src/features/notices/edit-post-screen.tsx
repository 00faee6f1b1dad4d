import { useUpdateNotice } from '@foyer/api-client/notices';
import type { Notice } from '@foyer/contracts/notices';
import type { ReactElement } from 'react';
import { NoticeForm } from './notice-form';
import { NoticeLoader } from './notice-loader';

function EditPostForm({ notice }: { notice: Notice }): ReactElement {
  const updateNotice = useUpdateNotice(notice);
  const { kind, title, body, startsAt } = notice;
  return (
    <NoticeForm
      title="Edit post"
      submitLabel="Save"
      hint="Residents aren’t notified again."
      defaultValues={{ kind, title, body, startsAt }}
      onSubmit={(input) => updateNotice.mutateAsync(input)}
    />
  );
}

export function EditPostScreen(): ReactElement {
  return <NoticeLoader>{(notice) => <EditPostForm notice={notice} />}</NoticeLoader>;
}
