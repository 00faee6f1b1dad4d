import { useDoors } from '@foyer/api-client/doors';
import { usePass, useReplacePassPin, useRevokePass } from '@foyer/api-client/passes';
import { isPassDoor } from '@foyer/contracts/access-decision';
import type { Door } from '@foyer/contracts/doors';
import { suggestRenewalEnd } from '@foyer/contracts/key-presets';
import { isCurrentKey, isValidKeyState } from '@foyer/contracts/key-state';
import { describeKeyLimits } from '@foyer/contracts/key-text';
import { PASS_WINDOW_LIMIT } from '@foyer/contracts/key-window';
import { PASS_PRESETS } from '@foyer/contracts/pass-presets';
import type { Pass } from '@foyer/contracts/passes';
import { formatDateTime } from '@foyer/contracts/time-format';
import { Banner } from '@foyer/web-ui/banner';
import { DetailList, DetailPanel, DetailSection } from '@foyer/web-ui/detail-panel';
import type { ReactElement } from 'react';
import { combineQueries } from '../../components/combine-queries';
import { ConfirmedActionButton } from '../../components/confirmed-action-button';
import { CopyField } from '../../components/copy-field';
import { DialogButton } from '../../components/dialog-button';
import { QueryView } from '../../components/query-view';
import { PrintablePinCard } from '../pins/printable-pin-card';
import { useCommunity } from '../portal/community-context';
import { DoorLinks, PersonLink } from '../portal/portal-link';
import { PassChip } from './pass-chip';
import { RenewPassDialog } from './renew-pass-dialog';

function PassButtons({ pass }: { pass: Pass }): ReactElement {
  const replacePin = useReplacePassPin(pass);
  const revokePass = useRevokePass(pass);
  const renewalEnd = suggestRenewalEnd(
    pass,
    useCommunity().timezone,
    new Date(),
    PASS_WINDOW_LIMIT,
  );
  const isValid = isValidKeyState(pass.state);

  return (
    <>
      {isCurrentKey(pass.state, pass) && (
        <ConfirmedActionButton
          label="Revoke pass"
          buttonProps={{ variant: 'danger' }}
          title={`Revoke the pass for ${pass.holderName}?`}
          description="Its link and PIN stop working at once, and can’t be restored."
          successMessage="Pass revoked"
          onConfirm={revokePass.mutateAsync}
        />
      )}
      {isValid && (
        <ConfirmedActionButton
          label="New PIN and link"
          title={`Give ${pass.holderName} a new PIN and link?`}
          description="The old PIN and link stop working at once, so send the holder the new ones."
          successMessage="The pass has a new PIN and link"
          onConfirm={replacePin.mutateAsync}
        />
      )}
      {renewalEnd && (
        <DialogButton
          renderDialog={(onClose) => (
            <RenewPassDialog pass={pass} suggestedEnd={renewalEnd} onClose={onClose} />
          )}
        >
          Renew
        </DialogButton>
      )}
    </>
  );
}

function PassDetails({ pass, doors }: { pass: Pass; doors: Door[] }): ReactElement {
  const { timezone, locale } = useCommunity();
  const passDoors = doors.filter((door) => isPassDoor(pass, door));

  return (
    <>
      <DetailList
        items={[
          { label: 'Status', value: <PassChip pass={pass} /> },
          { label: 'Kind', value: PASS_PRESETS[pass.purpose].label },
          { label: 'Doors', value: <DoorLinks doors={passDoors} /> },
          { label: 'Starts', value: formatDateTime(pass.startsAt, timezone) },
          { label: 'Ends', value: formatDateTime(pass.endsAt, timezone) },
          { label: 'Limits', value: describeKeyLimits(pass).join(' · ') || 'None' },
          {
            label: 'Issued by',
            value: (
              <PersonLink
                id={pass.issuerMembershipId}
                name={pass.issuerName || 'A former member of staff'}
              />
            ),
          },
          {
            label: 'Last visit',
            value: pass.arrivedAt ? formatDateTime(pass.arrivedAt, timezone) : 'None yet',
          },
        ]}
      />
      {pass.url && (
        <DetailSection title="For the holder">
          <CopyField label="Link" buttonLabel="Copy the link" value={pass.url} />
          {!passDoors.some((door) => door.kioskId) && (
            <Banner>None of this pass’s doors has a kiosk, so only its link opens them.</Banner>
          )}
          {pass.pin && (
            <PrintablePinCard
              holderName={pass.holderName}
              pin={pass.pin}
              kind={pass.purpose === 'carrier' ? 'carrier' : 'pass'}
              locale={locale}
            />
          )}
        </DetailSection>
      )}
    </>
  );
}

interface PassPanelProps {
  passId: string;
  onClose: () => void;
}

export function PassPanel({ passId, onClose }: PassPanelProps): ReactElement {
  const communityId = useCommunity().id;
  const passQuery = usePass(communityId, passId);
  const doorsQuery = useDoors(communityId);
  const detailsQuery = combineQueries(
    [passQuery, doorsQuery],
    passQuery.data && doorsQuery.data && { pass: passQuery.data, doors: doorsQuery.data },
  );
  return (
    <DetailPanel
      title={passQuery.data?.holderName ?? 'Pass'}
      footer={passQuery.data && !passQuery.data.revokedAt && <PassButtons pass={passQuery.data} />}
      onClose={onClose}
    >
      <QueryView query={detailsQuery}>{(details) => <PassDetails {...details} />}</QueryView>
    </DetailPanel>
  );
}
