import { getKeyState } from '@foyer/contracts/key-period';
import { isCurrentKey } from '@foyer/contracts/key-state';
import type { SharedKey } from '@foyer/contracts/keys';
import type { PagedQueryResult } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { useTimeDependentValue } from '../../use-time-dependent-value';
import { useTimeZone } from '../memberships/current-membership';

interface KeySections<Key> {
  query: PagedQueryResult<Key>;
  getSectionTitle: (key: Key) => string;
}

/** PagedList props that put current keys before past ones. A key moves down when it ends. */
export function useKeySections<Key extends SharedKey>(
  query: PagedQueryResult<Key>,
): KeySections<Key> {
  const { i18n } = useLingui();
  const timeZone = useTimeZone();
  const keys = query.data ?? [];
  // The hook compares values with Object.is, so the ids are joined.
  const currentIds = useTimeDependentValue((now) =>
    keys
      .filter((key) => isCurrentKey(getKeyState(key, timeZone, now), key))
      .map((key) => key.id)
      .join(),
  );
  const isCurrent = (key: Key): boolean => currentIds.includes(key.id);
  const sortedKeys = [...keys.filter(isCurrent), ...keys.filter((key) => !isCurrent(key))];

  return {
    query: { ...query, data: query.data && sortedKeys },
    getSectionTitle: (key) =>
      isCurrent(key)
        ? i18n.t({ id: 'key_section.current', message: 'Current' })
        : i18n.t({ id: 'key_section.past', message: 'Past' }),
  };
}
