import { Row } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';
import { canSwitchView, useActiveView, useCurrentMembership } from './current-membership';
import { getMembershipLabel } from './membership-label';
import { selectView } from './selection-store';

export function ViewSwitchRow(): ReactElement | null {
  const { i18n } = useLingui();
  const membership = useCurrentMembership();
  const otherView = useActiveView() === 'manager' ? 'resident' : 'manager';
  if (!canSwitchView(membership)) return null;

  return (
    <Row
      title={
        otherView === 'resident'
          ? i18n.t('Switch to resident view')
          : i18n.t('Switch to staff view')
      }
      subtitle={
        otherView === 'resident' ? getMembershipLabel(membership) : membership.community.name
      }
      icon="swap-horizontal-outline"
      tone="info"
      onPress={() => selectView(otherView)}
    />
  );
}
