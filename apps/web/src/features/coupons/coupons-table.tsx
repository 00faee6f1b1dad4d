import { useCoupons, useRemoveCoupon } from '@foyer/api-client/coupons';
import type { CouponSort } from '@foyer/contracts/coupons';
import { COUPON_SORTS, isCouponExpired } from '@foyer/contracts/coupons';
import { COUPON_REMOVAL_TEXT } from '@foyer/contracts/perk-text';
import { formatPoints } from '@foyer/contracts/points';
import { formatDateTime } from '@foyer/contracts/time-format';
import { Button } from '@foyer/web-ui/button';
import { StateChip } from '@foyer/web-ui/state-chip';
import { Plus, Tags } from 'lucide-react';
import type { ReactElement } from 'react';
import { FilterBar, SortSelect } from '../../components/filter-bar';
import { QueryTable } from '../../components/query-table';
import { setSearchParam, useEnumSearchParam, useSearchParam } from '../../components/search-params';
import { formatCount } from '../../components/text-format';
import { PerkActions } from '../perks/perk-cells';
import { NO_MATCHES, PerkSearchFilter } from '../perks/perk-search';
import { PictureTitle } from '../photos/picture';
import { useCommunity } from '../portal/community-context';
import { EditCouponDialog, NewCouponDialog } from './coupon-dialogs';

const SORT_LABELS: Record<CouponSort, string> = {
  newest: 'Newest first',
  earliest_expiry: 'Earliest expiry first',
  most_used: 'Most used first',
  business: 'By business',
};

const EMPTY_STATE = {
  icon: Tags,
  title: 'No coupons yet',
  message: 'Share an offer from a local business with your residents.',
};

function closeDialog(): void {
  setSearchParam('coupon', '');
}

export function CouponsTable(): ReactElement {
  const community = useCommunity();
  const search = useSearchParam('search');
  const sort = useEnumSearchParam('sort', COUPON_SORTS);
  const selectedId = useSearchParam('coupon');
  const couponsQuery = useCoupons(community.id, 'all', { search, sort });
  const removeCoupon = useRemoveCoupon(community.id);

  return (
    <>
      <FilterBar>
        <PerkSearchFilter placeholder="Business or offer" />
        <SortSelect value={sort} labels={SORT_LABELS} />
        <Button
          icon={<Plus aria-hidden />}
          className="sm:ml-auto"
          onClick={() => setSearchParam('coupon', 'new')}
        >
          New coupon
        </Button>
      </FilterBar>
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
              <PictureTitle
                picture={coupon.picture}
                title={coupon.title}
                icon={Tags}
                subtitle={coupon.businessName}
              />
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
                onEdit={() => setSearchParam('coupon', coupon.id)}
                onRemove={() => removeCoupon.mutateAsync(coupon.id)}
              />
            ),
          },
        ]}
      />
      {selectedId === 'new' && <NewCouponDialog onClose={closeDialog} />}
      {selectedId && selectedId !== 'new' && (
        <EditCouponDialog
          couponId={selectedId}
          listedRow={couponsQuery.data?.find(({ id }) => id === selectedId)}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
