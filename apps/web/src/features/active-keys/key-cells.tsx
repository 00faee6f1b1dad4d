import { KEY_STATE_CHIPS } from '@foyer/contracts/key-state';
import type { ActiveKey } from '@foyer/contracts/keys';
import { StateChip } from '@foyer/web-ui/state-chip';
import type { ReactElement, ReactNode } from 'react';
import { PersonLink, UnitLink } from '../portal/portal-link';

interface KeyProps {
  sharedKey: ActiveKey;
}

export function KeyChip({ sharedKey }: KeyProps): ReactElement {
  const { tone, label } = KEY_STATE_CHIPS[sharedKey.state];
  return <StateChip tone={tone}>{label}</StateChip>;
}

export function IssuerLink({ sharedKey }: KeyProps): ReactElement {
  return <PersonLink id={sharedKey.issuerMembershipId} name={sharedKey.issuerName} />;
}

export function KeyUnitLink({ sharedKey }: KeyProps): ReactNode {
  const { unitId: id, unitLabel: label, unitBuilding: building } = sharedKey;
  return id && <UnitLink unit={{ id, label, building }} />;
}
