import { hasErrorCode } from '@foyer/api-client/api-error';
import { usePlayableVideo } from '@foyer/api-client/videos';
import { formatDate } from '@foyer/contracts/time-format';
import { DetailScreen, EmptyState, QueryState, SPACING, Text } from '@foyer/mobile-ui';
import { router, Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCurrentMembership } from '../memberships/current-membership';
import { VideoCardSkeleton } from './video-card';
import { VideoPlayback } from './video-playback';

export function VideoScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { community } = useCurrentMembership();
  const query = usePlayableVideo(community.id, id);

  return (
    <DetailScreen>
      <Stack.Screen options={{ title: 'Media Center' }} />
      {hasErrorCode(query.error, 'not_found') ? (
        <EmptyState
          icon="videocam-off-outline"
          tone="neutral"
          title="This video is no longer available"
          action={{ label: 'Go back', onPress: () => router.back() }}
        />
      ) : (
        <QueryState query={query} skeleton={<VideoCardSkeleton />}>
          {(video) => (
            <>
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
            </>
          )}
        </QueryState>
      )}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.xxs },
});
