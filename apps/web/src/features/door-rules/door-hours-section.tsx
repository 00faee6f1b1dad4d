import { type Door, weeklyPeriodsSchema } from '@foyer/contracts/doors';
import { formatWeeklyHours } from '@foyer/contracts/key-text';
import { WEEKDAYS, type WeeklyHours } from '@foyer/contracts/weekly-hours';
import { Banner } from '@foyer/web-ui/banner';
import { DetailSection } from '@foyer/web-ui/detail-panel';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';
import { DialogButton } from '../../components/dialog-button';
import { FormDialog } from '../../components/form-dialog';
import { useApiForm } from '../../components/use-api-form';
import { useSaveDoor } from '../devices/use-save-door';
import { formatTimeZoneNote } from '../portal/time-zone-note';
import { useEntranceWarning } from './use-entrance-warning';
import { WeeklyPeriodsField } from './weekly-periods-field';

type HoursSetting = 'openingHours' | 'holdOpenHours';

interface SettingContent {
  title: string;
  editLabel: string;
  description: string;
  emptyText: string;
  newPeriod: WeeklyHours;
  toChanges(periods: WeeklyHours[]): Partial<Pick<Door, HoursSetting>>;
}

const CONTENT_BY_SETTING: Record<HoursSetting, SettingContent> = {
  openingHours: {
    title: 'Opening hours',
    editLabel: 'Edit hours',
    description:
      'Residents and their guests can open the door only in these periods. Staff always can.',
    emptyText: 'Opens at any time',
    newPeriod: { weekdays: [...WEEKDAYS], startTime: '06:00', endTime: '22:00' },
    toChanges: (periods) => ({ openingHours: periods.length > 0 ? periods : null }),
  },
  holdOpenHours: {
    title: 'Hold-open schedule',
    editLabel: 'Edit schedule',
    description: 'The door stays unlocked for everyone in these periods, on holidays too.',
    emptyText: 'No schedule',
    newPeriod: {
      weekdays: ['mon', 'tue', 'wed', 'thu', 'fri'],
      startTime: '09:00',
      endTime: '17:00',
    },
    toChanges: (periods) => ({ holdOpenHours: periods }),
  },
};

const hoursFormSchema = z.object({ periods: weeklyPeriodsSchema });

interface DoorHoursProps {
  door: Door;
  setting: HoursSetting;
}

function DoorHoursDialog({
  door,
  setting,
  onClose,
}: DoorHoursProps & { onClose: () => void }): ReactElement {
  const { title, description, emptyText, newPeriod, toChanges } = CONTENT_BY_SETTING[setting];
  const saveDoor = useSaveDoor(door);
  const { form, formProps } = useApiForm({
    schema: hoursFormSchema,
    defaultValues: { periods: door[setting] ?? [] },
    onSubmit: ({ periods }, changes) => saveDoor(changes && toChanges(periods)).then(onClose),
  });
  const typedPeriods = weeklyPeriodsSchema.safeParse(
    useWatch({ control: form.control, name: 'periods' }),
  );
  const warning = useEntranceWarning({ ...door, ...toChanges(typedPeriods.data ?? []) });

  return (
    <FormDialog
      title={title}
      description={`${description} ${formatTimeZoneNote(door.timeZone)}`}
      submitLabel={warning ? 'Save anyway' : 'Save'}
      onClose={onClose}
      {...formProps}
    >
      {warning && <Banner tone="warning">{warning}</Banner>}
      <WeeklyPeriodsField control={form.control} newPeriod={newPeriod} emptyText={emptyText} />
    </FormDialog>
  );
}

export function DoorHoursSection({ door, setting }: DoorHoursProps): ReactElement {
  const { title, editLabel, emptyText } = CONTENT_BY_SETTING[setting];

  return (
    <DetailSection
      title={title}
      action={
        <DialogButton
          variant="ghost"
          renderDialog={(onClose) => (
            <DoorHoursDialog door={door} setting={setting} onClose={onClose} />
          )}
        >
          {editLabel}
        </DialogButton>
      }
    >
      <p className="whitespace-pre-line">
        {door[setting]?.map(formatWeeklyHours).join('\n') || emptyText}
      </p>
    </DetailSection>
  );
}
