import { NOTICE_KIND_LABELS } from '@foyer/contracts/notice-text';
import type { Notice, NoticeKind } from '@foyer/contracts/notices';
import { SPACING, StateChip, type StateChipProps } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const APPEARANCE_BY_KIND: Record<NoticeKind, Omit<StateChipProps, 'label'>> = {
  maintenance: { icon: 'hammer-outline', tone: 'warning' },
  event: { icon: 'calendar-outline', tone: 'success' },
  general: { icon: 'megaphone-outline', tone: 'info' },
};

interface NoticeChipsProps {
  notice: Notice;
  isKindHidden?: boolean;
}

export function NoticeChips({ notice, isKindHidden }: NoticeChipsProps): ReactElement | null {
  const { i18n } = useLingui();
  const { kind, isUrgent, cancelledAt } = notice;
  if (isKindHidden && !isUrgent && !cancelledAt) return null;
  return (
    <View style={styles.row}>
      {cancelledAt ? (
        <StateChip
          label={i18n.t({ id: 'notice_state.cancelled', message: 'Cancelled' })}
          icon="close-circle-outline"
          tone="danger"
        />
      ) : null}
      {isUrgent && <StateChip label={i18n.t('Urgent')} icon="alert-circle-outline" tone="danger" />}
      {!isKindHidden && (
        <StateChip label={i18n.t(NOTICE_KIND_LABELS[kind])} {...APPEARANCE_BY_KIND[kind]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: SPACING.xs },
});
