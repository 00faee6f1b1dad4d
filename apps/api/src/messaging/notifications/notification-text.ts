import type { Locale } from '@foyer/contracts/locales';
import { type CodedMessage, renderMessage } from '@foyer/contracts/messages';
import { getI18n } from '#platform/languages/catalogs';
import { toStoredMessage } from '#platform/languages/stored-message';
import type { NotificationRow } from './notifications.tables';

type TextColumns = Pick<NotificationRow, 'title' | 'titleMessage' | 'body' | 'bodyMessage'>;

/** A string is stored and read as written, so it must be what someone typed. */
export type NotificationMessages = Record<'title' | 'body', string | CodedMessage>;

export function toTextColumns({ title, body }: NotificationMessages): TextColumns {
  return {
    title: typeof title === 'string' ? title : '',
    titleMessage: typeof title === 'string' ? null : toStoredMessage(title),
    body: typeof body === 'string' ? body : '',
    bodyMessage: typeof body === 'string' ? null : toStoredMessage(body),
  };
}

export function renderNotificationText(
  { title, titleMessage, body, bodyMessage }: TextColumns,
  locale: Locale,
): { title: string; body: string } {
  const i18n = getI18n(locale);
  return {
    title: titleMessage ? renderMessage(i18n, titleMessage) : title,
    body: bodyMessage ? renderMessage(i18n, bodyMessage) : body,
  };
}

/** For an email or a text that repeats a notification. */
export function renderNotificationMessages(
  messages: NotificationMessages,
  locale: Locale,
): { title: string; body: string } {
  return renderNotificationText(toTextColumns(messages), locale);
}
