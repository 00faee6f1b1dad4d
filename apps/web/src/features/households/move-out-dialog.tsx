import { useMoveOutHousehold } from '@foyer/api-client/households';
import type { ExpectedResident, Member } from '@foyer/contracts/households';
import { createLocalTimeSchema, formatLocalTime } from '@foyer/contracts/local-time';
import { hasMovedIn } from '@foyer/contracts/membership-period';
import { isStaffRole } from '@foyer/contracts/users';
import { Banner } from '@foyer/web-ui/banner';
import { CheckboxGroup } from '@foyer/web-ui/checkbox-group';
import { ConfirmDialog } from '@foyer/web-ui/confirm-dialog';
import { RadioGroup, type RadioOption } from '@foyer/web-ui/radio-group';
import { toast } from '@foyer/web-ui/toaster';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';
import { Form } from '../../components/form';
import { LocalTimeField } from '../../components/local-time-field';
import { useApiForm } from '../../components/use-api-form';
import { useCommunity } from '../portal/community-context';
import { formatTimeZoneNote } from '../portal/time-zone-note';
import { formatNameWithDates } from './person-labels';

const TIMING_OPTIONS: RadioOption[] = [
  { value: 'now', label: 'Now', description: 'This can’t be undone.' },
  {
    value: 'scheduled',
    label: 'At a set time',
    description: 'They are told, and you can change or cancel it until then.',
  },
];

export interface MoveOutScope {
  unitId: string;
  members: Member[];
  expectedResidents: ExpectedResident[];
}

interface MoveOutDialogProps extends MoveOutScope {
  title: string;
  onClose: () => void;
}

export function MoveOutDialog({
  title,
  unitId,
  members,
  expectedResidents,
  onClose,
}: MoveOutDialogProps): ReactElement {
  const { id: communityId, timezone } = useCommunity();
  const moveOut = useMoveOutHousehold(communityId, unitId);
  const people = [...members, ...expectedResidents];
  const scheduledEnd = people.find(({ endsAt }) => endsAt)?.endsAt;
  const [selectedIds, setSelectedIds] = useState(() => {
    // Someone who has yet to move in belongs to the next household.
    const occupants =
      people.length === 1 ? people : people.filter((person) => hasMovedIn(person, new Date()));
    return occupants.map(({ id }) => id);
  });
  const includesStaff = members.some(
    ({ id, role }) => selectedIds.includes(id) && isStaffRole(role),
  );
  const listSelectedIds = (group: { id: string }[]): string[] =>
    group.map(({ id }) => id).filter((id) => selectedIds.includes(id));

  const { form, formProps, registerField } = useApiForm({
    schema: z.discriminatedUnion('timing', [
      z.object({ timing: z.literal('now'), endsAt: z.string() }),
      z.object({ timing: z.literal('scheduled'), endsAt: createLocalTimeSchema(timezone) }),
    ]),
    defaultValues: {
      timing: scheduledEnd ? 'scheduled' : 'now',
      endsAt: scheduledEnd ? formatLocalTime(scheduledEnd, timezone) : '',
    },
    onSubmit: async ({ timing, endsAt }) => {
      await moveOut.mutateAsync({
        membershipIds: listSelectedIds(members),
        residentIds: listSelectedIds(expectedResidents),
        endsAt: timing === 'scheduled' ? endsAt : undefined,
      });
      toast.success(
        timing === 'scheduled' ? 'The move-out is scheduled' : 'The move-out is complete',
      );
      onClose();
    },
  });
  const isScheduled = useWatch({ control: form.control, name: 'timing' }) === 'scheduled';

  return (
    <ConfirmDialog
      title={title}
      description="Their doors, shared keys and kiosk calls end, and the unit’s letter stops working. Other people’s email invites stay valid."
      confirmLabel={isScheduled ? 'Schedule move-out' : 'Move out'}
      isConfirmDisabled={listSelectedIds(people).length === 0}
      isLoading={formProps.isSubmitting}
      onConfirm={formProps.onSubmit}
      onClose={onClose}
    >
      <Form {...formProps}>
        {people.length > 1 && (
          <CheckboxGroup
            label="Who moves out"
            options={people.map((person) => ({
              value: person.id,
              label: formatNameWithDates(person, timezone),
            }))}
            value={selectedIds}
            onChange={setSelectedIds}
          />
        )}
        {includesStaff && (
          <Banner>
            Staff keep their role and its doors. To end those too, remove them under Staff.
          </Banner>
        )}
        <RadioGroup label="When" options={TIMING_OPTIONS} {...registerField('timing')} />
        {isScheduled && (
          <LocalTimeField
            label="Access ends"
            hint={formatTimeZoneNote(timezone)}
            {...registerField('endsAt')}
          />
        )}
      </Form>
    </ConfirmDialog>
  );
}
