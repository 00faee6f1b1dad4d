import { useCoupons, useRemoveCoupon } from '@foyer/api-client/coupons';
import { isCouponExpired } from '@foyer/contracts/coupons';
import { COUPON_REMOVAL_TEXT } from '@foyer/contracts/perk-text';
import { formatPoints } from '@foyer/contracts/points';
import { formatDateTime } from '@foyer/contracts/time-format';
import { StateChip } from '@foyer/web-ui/state-chip';
import { Plus, Tags } from 'lucide-react';
import type { ReactElement } from 'react';
import { DialogButton } from '../../components/dialog-button';
import { QueryTable } from '../../components/query-table';
import { formatCount } from '../../components/text-format';
import { PerkActions, PerkTitle } from '../perks/perk-cells';
import { NO_MATCHES, PerkSearchBar, usePerkSearch } from '../perks/perk-search';
import { useCommunity } from '../portal/community-context';
import { EditCouponDialog, NewCouponDialog } from './coupon-dialogs';

const EMPTY_STATE = {
  icon: Tags,
  title: 'No coupons yet',
  message: 'Share an offer from a local business with your residents.',
};

export function CouponsTable(): ReactElement {
  const community = useCommunity();
  const search = usePerkSearch();
  const couponsQuery = useCoupons(community.id, 'all', search);
  const removeCoupon = useRemoveCoupon(community.id);

  return (
    <>
      <PerkSearchBar placeholder="Business or offer">
        <DialogButton
          variant="primary"
          icon={<Plus aria-hidden />}
          className="sm:ml-auto"
          renderDialog={(onClose) => <NewCouponDialog onClose={onClose} />}
        >
          New coupon
        </DialogButton>
      </PerkSearchBar>
      <QueryTable
        label="Coupons"
        query={couponsQuery}
        totalLabel={formatCount(couponsQuery.totalCount, 'coupon')}
        empty={search ? NO_MATCHES : EMPTY_STATE}
        columns={[
          {
            header: 'Offer',
            stackedAs: 'title',
            renderCell: (coupon) => (
              <PerkTitle perk={coupon} icon={Tags} subtitle={coupon.businessName} />
            ),
          },
          {
            header: 'Expires',
            renderCell: (coupon) =>
              isCouponExpired(coupon, new Date()) ? (
                <StateChip>Expired</StateChip>
              ) : (
                formatDateTime(coupon.expiresAt, community.timezone)
              ),
          },
          { header: 'Earns', renderCell: (coupon) => formatPoints(coupon.pointsOnUse) },
          { header: 'Used', renderCell: (coupon) => formatCount(coupon.useCount, 'use') },
          {
            header: 'Actions',
            isHeaderHidden: true,
            stackedAs: 'line',
            renderCell: (coupon) => (
              <PerkActions
                title={coupon.title}
                removalText={COUPON_REMOVAL_TEXT}
                renderEditDialog={(onClose) => (
                  <EditCouponDialog coupon={coupon} onClose={onClose} />
                )}
                onRemove={() => removeCoupon.mutateAsync(coupon.id)}
              />
            ),
          },
        ]}
      />
    </>
  );
}
