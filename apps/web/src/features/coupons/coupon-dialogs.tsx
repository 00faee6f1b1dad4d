import {
  matchesCouponInput,
  useCoupon,
  useCreateCoupon,
  useUpdateCoupon,
} from '@foyer/api-client/coupons';
import type { Coupon, CreateCouponInput, UpdateCouponInput } from '@foyer/contracts/coupons';
import { createLocalTimeSchema, formatLocalTime } from '@foyer/contracts/local-time';
import { couponFormSchema, getCouponFormValues } from '@foyer/contracts/perk-forms';
import { TextArea } from '@foyer/web-ui/text-area';
import { TextField } from '@foyer/web-ui/text-field';
import { toast } from '@foyer/web-ui/toaster';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { FormDialog } from '../../components/form-dialog';
import { LocalTimeField } from '../../components/local-time-field';
import { RecordDialog } from '../../components/record-dialog';
import { useApiForm } from '../../components/use-api-form';
import { useIdempotentRequest } from '../../components/use-idempotent-request';
import { PictureField } from '../photos/picture-field';
import { useCommunity } from '../portal/community-context';
import { formatTimeZoneNote } from '../portal/time-zone-note';

interface CouponDialogProps {
  /** Omitted for a new coupon. */
  coupon?: Coupon;
  onSubmit: (input: CreateCouponInput, changes: UpdateCouponInput | undefined) => Promise<unknown>;
  onClose: () => void;
}

function CouponDialog({ coupon, onSubmit, onClose }: CouponDialogProps): ReactElement {
  const { timezone } = useCommunity();
  const values = getCouponFormValues(coupon, timezone);
  const { form, formProps, registerField } = useApiForm({
    schema: couponFormSchema.extend({ expiresAt: createLocalTimeSchema(timezone) }),
    defaultValues: { ...values, expiresAt: formatLocalTime(values.expiresAt, timezone) },
    onSubmit: async (input, changes) => {
      await onSubmit(input, changes);
      toast.success('Coupon saved');
      onClose();
    },
  });

  return (
    <FormDialog
      title={coupon ? 'Edit coupon' : 'New coupon'}
      submitLabel={coupon ? 'Save' : 'Add coupon'}
      onClose={onClose}
      {...formProps}
    >
      <TextField label="Business" {...registerField('businessName')} />
      <TextField label="Offer" placeholder="20% off any drink" {...registerField('title')} />
      <LocalTimeField
        label="Expires"
        hint={formatTimeZoneNote(timezone)}
        {...registerField('expiresAt')}
      />
      <TextField
        label="Points for using it"
        inputMode="numeric"
        {...registerField('pointsOnUse')}
      />
      <TextField
        label="Code (optional)"
        hint="What the business scans. Leave it empty to generate one."
        {...registerField('code')}
      />
      <TextArea
        label="Details (optional)"
        placeholder="Conditions, address or opening hours"
        rows={2}
        {...registerField('details')}
      />
      <Controller
        control={form.control}
        name="pictureId"
        render={({ field, fieldState }) => (
          <PictureField
            initialPicture={coupon?.picture}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
    </FormDialog>
  );
}

export function NewCouponDialog({ onClose }: { onClose: () => void }): ReactElement {
  const createCoupon = useIdempotentRequest({
    sendRequest: useCreateCoupon(useCommunity().id).mutateAsync,
    matchesInput: matchesCouponInput,
  });
  return <CouponDialog onSubmit={createCoupon} onClose={onClose} />;
}

function LoadedCouponDialog({
  coupon,
  onClose,
}: {
  coupon: Coupon;
  onClose: () => void;
}): ReactElement {
  const updateCoupon = useUpdateCoupon(coupon.communityId, coupon.id);
  return (
    <CouponDialog
      coupon={coupon}
      onSubmit={async (_input, changes) => changes && updateCoupon.mutateAsync(changes)}
      onClose={onClose}
    />
  );
}

interface EditCouponDialogProps {
  couponId: string;
  listedRow: Coupon | undefined;
  onClose: () => void;
}

export function EditCouponDialog({
  couponId,
  listedRow,
  onClose,
}: EditCouponDialogProps): ReactElement {
  const query = useCoupon(useCommunity().id, couponId);
  return (
    <RecordDialog title="Edit coupon" query={query} listedRow={listedRow} onClose={onClose}>
      {(coupon) => <LoadedCouponDialog coupon={coupon} onClose={onClose} />}
    </RecordDialog>
  );
}
