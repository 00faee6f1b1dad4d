import type { RosterChange, RosterChangeList } from '@foyer/contracts/roster-changes';
import { formatUnitName } from '@foyer/contracts/unit-name';
import { Banner } from '@foyer/web-ui/banner';
import { Button } from '@foyer/web-ui/button';
import { Card } from '@foyer/web-ui/card';
import { Checkbox } from '@foyer/web-ui/checkbox';
import { type ReactElement, useId } from 'react';
import { formatNumber } from '../../components/text-format';
import type { ChangeSelection } from './use-change-selection';

interface Group {
  bases: RosterChange['basis'][];
  title: string;
  hint: string;
}

const GROUPS: Group[] = [
  {
    bases: ['marked_past', 'move_out_date'],
    title: 'Move-outs',
    hint: 'Their doors, keys and invites stop working.',
  },
  { bases: ['absent'], title: 'Missing from the file', hint: 'Tick those who have moved out.' },
  {
    bases: ['absent_from_household'],
    title: 'Missing housemates',
    hint: 'They may just not be on the lease. Tick those who have moved out.',
  },
  {
    bases: ['staff_member'],
    title: 'Staff who live here',
    hint: 'Tick those who have moved out. They keep their role.',
  },
  {
    bases: ['listed_elsewhere'],
    title: 'Transfers',
    hint: 'They keep their points, requests and keys. Without a tick, they stay where they are.',
  },
  {
    bases: ['new_details'],
    title: 'New details',
    hint: 'An invite sent to an old email address stops working.',
  },
];

interface SelectionProps {
  selection: ChangeSelection;
  /** Omitted where the file is no longer at hand, so that no namesake can be added. */
  onRejectTransfer?: (change: RosterChange) => void;
}

function ChangeItem({
  change,
  selection,
  onRejectTransfer,
}: SelectionProps & { change: RosterChange }): ReactElement {
  const descriptionId = useId();
  const unitName = formatUnitName({ building: change.building, label: change.unitLabel });
  const isSelected = selection.isSelected(change);
  return (
    <li className="wrap-anywhere grid items-center gap-x-6 border-t px-5 py-1 md:grid-cols-[minmax(0,2fr)_minmax(0,3fr)]">
      <div className="font-semibold">
        <Checkbox
          label={`${change.displayName} · ${unitName}`}
          aria-describedby={descriptionId}
          checked={isSelected}
          onChange={({ target }) => selection.setSelected([change], target.checked)}
        />
      </div>
      <div className="flex flex-wrap items-center gap-x-3 text-sm max-md:pb-2 max-md:pl-8">
        <p id={descriptionId} className="flex-1 basis-[14em]">
          {change.effect} <span className="text-text-muted">{change.evidence}</span>
        </p>
        {change.kind === 'transfer' && !isSelected && onRejectTransfer && (
          <Button variant="ghost" onClick={() => onRejectTransfer(change)}>
            Not the same person
          </Button>
        )}
      </div>
    </li>
  );
}

function ChangeGroup({
  group,
  changes,
  ...selectionProps
}: SelectionProps & { group: Group; changes: RosterChange[] }): ReactElement | null {
  const { isSelected, setSelected } = selectionProps.selection;
  if (changes.length === 0) return null;

  return (
    <Card variant="panel" className="p-0">
      <section aria-label={group.title}>
        <div className="flex flex-wrap items-center justify-between gap-x-6 px-5 py-3">
          <div>
            <h3 className="font-bold">
              {group.title} ({formatNumber(changes.length)})
            </h3>
            <p className="text-sm text-text-muted">{group.hint}</p>
          </div>
          {changes.length > 1 && (
            <Checkbox
              label="Tick all"
              checked={changes.every(isSelected)}
              onChange={({ target }) => setSelected(changes, target.checked)}
            />
          )}
        </div>
        <ul>
          {changes.map((change) => (
            <ChangeItem key={change.id} change={change} {...selectionProps} />
          ))}
        </ul>
      </section>
    </Card>
  );
}

export function ChangeGroups({
  changeList,
  ...selectionProps
}: SelectionProps & { changeList: RosterChangeList }): ReactElement {
  const { changes, removalWarning } = changeList;
  return (
    <>
      {removalWarning && (
        <Banner tone="danger" title="That is a lot of move-outs">
          {removalWarning}
        </Banner>
      )}
      {GROUPS.map((group) => (
        <ChangeGroup
          key={group.title}
          group={group}
          changes={changes.filter(({ basis }) => group.bases.includes(basis))}
          {...selectionProps}
        />
      ))}
    </>
  );
}
