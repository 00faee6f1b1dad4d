import { renderMessage } from '@foyer/contracts/messages';
import type { UnreadUnit } from '@foyer/contracts/notice-reach';
import { createScheduleMessages } from '@foyer/contracts/notice-text';
import type { Notice } from '@foyer/contracts/notices';
import { createUnitNameMessage } from '@foyer/contracts/unit-name';
import type { ReactElement } from 'react';
import { createPrintI18n, pickHouseholdLocale } from '../languages/print-i18n';
import { useCommunity } from '../portal/community-context';
import { NoticeChip } from './notice-chip';

export function DoorSlip({ notice, unit }: { notice: Notice; unit: UnreadUnit }): ReactElement {
  const community = useCommunity();
  const i18n = createPrintI18n(pickHouseholdLocale(unit.locales, community.locale));
  const unitName = renderMessage(i18n, createUnitNameMessage(unit));
  return (
    <article
      lang={i18n.locale}
      aria-label={i18n.t('Slip for {unitName}', { unitName })}
      data-theme="light"
      className="break-inside-avoid space-y-3 border border-border-strong border-dashed bg-surface p-6 text-text not-first:border-t-0 [print-color-adjust:exact]"
    >
      <div className="flex flex-wrap items-center justify-between gap-3">
        <p className="font-bold text-sm uppercase tracking-wider">
          {i18n.t('To the residents of {unitName}', { unitName })}
        </p>
        <NoticeChip notice={notice} i18n={i18n} />
      </div>
      <h2 className="font-bold text-2xl tracking-tight">
        {notice.cancelledAt ? i18n.t('Cancelled: {title}', { title: notice.title }) : notice.title}
      </h2>
      <p className="whitespace-pre-wrap font-semibold empty:hidden">
        {createScheduleMessages(notice, community.timezone)
          .map((message) => renderMessage(i18n, message))
          .join('\n')}
      </p>
      <p className="whitespace-pre-wrap">{notice.body}</p>
      <p className="text-sm text-text-muted">
        {i18n.t('From the management of {communityName}', { communityName: community.name })}
      </p>
    </article>
  );
}
