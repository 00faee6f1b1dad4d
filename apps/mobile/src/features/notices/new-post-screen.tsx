import { useCreateNotice } from '@foyer/api-client/notices';
import type { CreateNoticeInput } from '@foyer/contracts/notices';
import { showToast } from '@foyer/mobile-ui';
import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useCurrentMembership } from '../memberships/current-membership';
import { getDefaultStart, NoticeForm } from './notice-form';

export function NewPostScreen(): ReactElement {
  const { community } = useCurrentMembership();
  const isEvent = useLocalSearchParams<{ kind?: string }>().kind === 'event';
  const createNotice = useCreateNotice(community.id);
  // One id per form: a retry after a lost response must not notify the residents again.
  const [requestId] = useState(randomUUID);

  async function postNotice(input: CreateNoticeInput): Promise<void> {
    await createNotice.mutateAsync({ ...input, requestId });
    showToast('success', input.kind === 'event' ? 'Posted to Events' : 'Posted to Notices');
  }

  return (
    <NoticeForm
      title="New post"
      submitLabel="Post"
      hint="Residents are notified once."
      defaultValues={{
        kind: isEvent ? 'event' : 'general',
        title: '',
        body: '',
        startsAt: isEvent ? getDefaultStart(community.timezone) : null,
      }}
      onSubmit={postNotice}
    />
  );
}
