import { usePlayableVideo } from '@foyer/api-client/videos';
import { formatDate } from '@foyer/contracts/time-format';
import { DetailScreen, SPACING, Text } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScreenLoader } from '../../navigation/screen-loader';
import { useCurrentMembership } from '../memberships/current-membership';
import { useReadReceipt } from '../notifications/use-read-receipt';
import { VideoCardSkeleton } from './video-card';
import { VideoPlayback } from './video-playback';

export function VideoScreen(): ReactElement {
  const { i18n } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { community } = useCurrentMembership();
  const query = usePlayableVideo(community.id, id);
  useReadReceipt(query.data?.id);

  return (
    <ScreenLoader
      title={i18n.t('Media Center')}
      notFoundTitle={i18n.t('This video is no longer available')}
      query={query}
      skeleton={<VideoCardSkeleton />}
    >
      {(video) => (
        <DetailScreen>
          <VideoPlayback
            key={video.id}
            video={video}
            refetchVideo={async () => (await query.refetch()).data ?? video}
          />
          <View style={styles.details}>
            <Text role="heading" variant="heading">
              {video.title}
            </Text>
            <Text variant="secondary" color="textMuted">
              {community.name} · {formatDate(video.createdAt, community.timezone)}
            </Text>
          </View>
        </DetailScreen>
      )}
    </ScreenLoader>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.xxs },
});
