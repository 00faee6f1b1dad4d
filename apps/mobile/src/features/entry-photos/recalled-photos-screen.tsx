import { useEntryPhotos } from '@foyer/api-client/entry-photos';
import { useKiosks } from '@foyer/api-client/kiosks';
import type { EntryPhoto, RecallFilter } from '@foyer/contracts/entry-photos';
import { formatPhotoFileName, formatRecallRange } from '@foyer/contracts/visit-outcome';
import { IconText, PagedList, SPACING, showAlert } from '@foyer/mobile-ui';
import { Stack, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createDayFormatter } from '../../day-formatter';
import { useCurrentMembership } from '../memberships/current-membership';
import { PhotoViewer } from '../photos/photo-viewer';
import { DownloadPhotoButton } from './download-photo-button';
import { describeVisit } from './entry-photo-text';
import { EntryPhotoTile } from './entry-photo-tile';

export function RecalledPhotosScreen(): ReactElement {
  const { id: communityId, timezone } = useCurrentMembership().community;
  const { kioskId, from, to } = useLocalSearchParams<RecallFilter>();
  const kiosk = useKiosks(communityId, 'all').data?.find(({ id }) => id === kioskId);
  const photos = useEntryPhotos(communityId, { kioskId, from, to });
  const [openPhotoId, setOpenPhotoId] = useState<string>();
  const formatDay = createDayFormatter(timezone);
  const rangeLabel = formatRecallRange({ from, to }, timezone);

  const viewerPhotos = (photos.data ?? []).flatMap((photo) => {
    const { id, photoUrl: url, thumbnailUrl } = photo;
    if (!url || !thumbnailUrl) return [];
    const caption = `${describeVisit(photo, timezone)}\n${photo.kioskName} · ${rangeLabel}`;
    const fileName = formatPhotoFileName(photo, timezone);
    const action = <DownloadPhotoButton path={url} fileName={fileName} />;
    return { id, url, thumbnailUrl, caption, action };
  });
  const openIndex = viewerPhotos.findIndex(({ id }) => id === openPhotoId);
  const canLoadMore = photos.hasNextPage && !photos.isFetching && !photos.isFetchNextPageError;

  function openPhoto(photo: EntryPhoto): void {
    if (photo.photoUrl) setOpenPhotoId(photo.id);
    else showAlert('The kiosk couldn’t take a photo', describeVisit(photo, timezone));
  }

  return (
    <>
      <Stack.Screen options={{ title: 'Entry photos' }} />
      <PagedList
        query={photos}
        layout="grid"
        header={
          <View style={styles.summary}>
            {kiosk && <IconText icon="location-outline" text={kiosk.name} color="text" />}
            <IconText icon="time-outline" text={rangeLabel} />
            {photos.data?.some((photo) => photo.openedDoor) && (
              <IconText
                icon="lock-open-outline"
                text="Marks a visitor who was let in"
                color="success"
              />
            )}
          </View>
        }
        getSectionTitle={(photo) => formatDay(photo.startedAt)}
        renderItem={(photo) => <EntryPhotoTile photo={photo} onPress={() => openPhoto(photo)} />}
        empty={{
          icon: 'images-outline',
          title: 'No visits in this range',
          message: 'Go back and try other dates or another kiosk.',
        }}
      />
      {openIndex >= 0 && (
        <PhotoViewer
          photos={viewerPhotos}
          initialIndex={openIndex}
          onEndReached={canLoadMore ? photos.fetchNextPage : undefined}
          onClose={() => setOpenPhotoId(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.xxs },
});
