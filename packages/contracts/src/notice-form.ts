import type { CreateNoticeInput, Notice, NoticeKind } from './notices';

export function getNewPostValues(kind: NoticeKind, startsAt: string | null): CreateNoticeInput {
  return {
    kind,
    title: '',
    body: '',
    startsAt,
    endsAt: null,
    location: '',
    pictureId: null,
    buildings: [],
    isUrgent: false,
  };
}

export function getEditableValues(notice: Notice): CreateNoticeInput {
  const { kind, title, body, startsAt, endsAt, location, pictureId } = notice;
  return { kind, title, body, startsAt, endsAt, location, pictureId };
}
