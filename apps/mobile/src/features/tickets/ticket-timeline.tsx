import { formatStoredName } from '@foyer/contracts/erased-names';
import { getTimelineEntryTitle, TICKET_STATE_TONES } from '@foyer/contracts/ticket-text';
import type { TicketTimelineEntry } from '@foyer/contracts/tickets';
import { formatDateTime } from '@foyer/contracts/time-format';
import {
  Card,
  createThemedStyles,
  IconCircle,
  type IconName,
  InsetPanel,
  SPACING,
  Text,
  type Tone,
} from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCurrentMembership } from '../memberships/current-membership';
import { PhotoThumbnails } from '../photos/photo-thumbnails';
import { STATE_ICONS } from './ticket-appearance';

function getAppearance({ state, isInternal }: TicketTimelineEntry): { icon: IconName; tone: Tone } {
  if (state) return { icon: STATE_ICONS[state], tone: TICKET_STATE_TONES[state] };
  return isInternal
    ? { icon: 'lock-closed-outline', tone: 'warning' }
    : { icon: 'chatbubble-outline', tone: 'neutral' };
}

interface TimelineItemProps {
  entry: TicketTimelineEntry;
  title: string;
  isLast: boolean;
}

function TimelineItem({ entry, title, isLast }: TimelineItemProps): ReactElement {
  const { i18n } = useLingui();
  const styles = useStyles();
  const { userId, community } = useCurrentMembership();
  const { body, photos } = entry;
  const { icon, tone } = getAppearance(entry);
  const author = entry.authorId === userId ? i18n.t('You') : formatStoredName(entry.authorName);
  const time = formatDateTime(entry.at, community.timezone);

  return (
    // A screen reader cannot reach the photos' buttons inside an accessible view.
    <View accessible={photos.length === 0} style={styles.item}>
      <View style={styles.marker}>
        <IconCircle name={icon} tone={tone} size={32} />
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={[styles.content, !isLast && styles.spaced]}>
        <Text variant="label">
          {title}
          {author ? <Text variant="secondary" color="textMuted">{` · ${author}`}</Text> : null}
        </Text>
        <Text variant="caption" color="textMuted">
          {time}
        </Text>
        {body ? (
          <InsetPanel style={styles.comment}>
            <Text selectable>{body}</Text>
            {photos.length > 0 && <PhotoThumbnails photos={photos} />}
          </InsetPanel>
        ) : null}
      </View>
    </View>
  );
}

export function TicketTimeline({ entries }: { entries: TicketTimelineEntry[] }): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {entries.map((entry, index) => (
        <TimelineItem
          key={entry.id}
          entry={entry}
          title={getTimelineEntryTitle(entry, entries)}
          isLast={index === entries.length - 1}
        />
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 0 },
  item: { flexDirection: 'row', gap: SPACING.sm },
  marker: { alignItems: 'center' },
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  content: { flex: 1 },
  spaced: { paddingBottom: SPACING.lg },
  comment: { gap: SPACING.xs, marginTop: SPACING.xs, padding: SPACING.sm },
}));
