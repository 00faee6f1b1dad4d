import { usePersonalPin } from '@foyer/api-client/pins';
import { formatDateTime } from '@foyer/contracts/time-format';
import { Banner } from '@foyer/web-ui/banner';
import { Button } from '@foyer/web-ui/button';
import { DetailList } from '@foyer/web-ui/detail-panel';
import { Dialog } from '@foyer/web-ui/dialog';
import { PressGuard } from '@foyer/web-ui/press-guard';
import type { ReactElement } from 'react';
import { ConfirmedActionButton } from '../../components/confirmed-action-button';
import { DialogButton } from '../../components/dialog-button';
import { QueryView } from '../../components/query-view';
import { useCommunity } from '../portal/community-context';
import { PrintablePinCard } from './printable-pin-card';

interface PinOwnerProps {
  /** `id` is that of the membership. */
  member: { id: string; displayName: string; hasAccount: boolean };
}

function PersonalPinDialog({
  member,
  onClose,
}: PinOwnerProps & { onClose: () => void }): ReactElement {
  const community = useCommunity();
  const { statusQuery, newPin, createPin, removePin } = usePersonalPin(community.id, member.id);
  const hasPin = Boolean(statusQuery.data?.createdAt);

  const buttons = hasPin ? (
    <>
      <ConfirmedActionButton
        label="Remove PIN"
        buttonProps={{ variant: 'danger' }}
        title={`Remove the PIN of ${member.displayName}?`}
        description="It stops opening doors at once."
        successMessage="PIN removed"
        onConfirm={removePin.mutateAsync}
      />
      <ConfirmedActionButton
        label="Replace PIN"
        title={`Replace the PIN of ${member.displayName}?`}
        description="The old PIN stops opening doors at once, so hand over the new one."
        successMessage="PIN replaced"
        onConfirm={createPin.mutateAsync}
      />
      <Button onClick={onClose}>Done</Button>
    </>
  ) : (
    <Button
      disabled={!statusQuery.data}
      isLoading={createPin.isPending}
      onClick={() => createPin.mutate()}
    >
      Create PIN
    </Button>
  );

  return (
    <Dialog
      title={`Personal PIN for ${member.displayName}`}
      description={
        member.hasAccount
          ? 'It opens their doors at a kiosk. They are told in the app when you change it.'
          : 'It opens their doors at a kiosk, and ends when they move out.'
      }
      footer={<PressGuard contentKey={hasPin}>{buttons}</PressGuard>}
      onClose={onClose}
    >
      {newPin && (
        <>
          <PrintablePinCard
            holderName={member.displayName}
            pin={newPin.pin}
            kind="personal"
            locale={newPin.locale}
          />
          <Banner>Print it or write it down now. It isn’t shown again.</Banner>
        </>
      )}
      <QueryView query={statusQuery}>
        {({ createdAt, doorNames }) => (
          <DetailList
            items={[
              {
                label: 'Created',
                value: createdAt ? formatDateTime(createdAt, community.timezone) : 'No PIN yet',
              },
              {
                label: 'Opens',
                value: doorNames.join(', ') || 'None of their doors has a kiosk yet',
              },
            ]}
          />
        )}
      </QueryView>
    </Dialog>
  );
}

export function PersonalPinButton({ member }: PinOwnerProps): ReactElement {
  return (
    <DialogButton
      variant={member.hasAccount ? 'secondary' : 'tonal'}
      renderDialog={(onClose) => <PersonalPinDialog member={member} onClose={onClose} />}
    >
      Personal PIN
    </DialogButton>
  );
}
