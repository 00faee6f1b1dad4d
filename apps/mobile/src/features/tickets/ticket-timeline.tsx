import { TICKET_STATE_LABELS } from '@foyer/contracts/ticket-labels';
import type { TicketTimelineEntry } from '@foyer/contracts/tickets';
import { formatDateTime } from '@foyer/contracts/time-format';
import { Card, createThemedStyles, IconCircle, InsetPanel, SPACING, Text } from '@foyer/mobile-ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCurrentMembership } from '../memberships/current-membership';
import { STATE_APPEARANCES } from './ticket-appearance';

const COMMENT_APPEARANCE = { icon: 'chatbubble-outline', tone: 'neutral' } as const;

interface TimelineItemProps {
  entry: TicketTimelineEntry;
  isAfterResolution: boolean;
  isLast: boolean;
}

function TimelineItem({ entry, isAfterResolution, isLast }: TimelineItemProps): ReactElement {
  const styles = useStyles();
  const { userId, community } = useCurrentMembership();
  const { state, body } = entry;
  const { icon, tone } = state ? STATE_APPEARANCES[state] : COMMENT_APPEARANCE;
  const author = entry.authorId === userId ? 'You' : entry.authorName;
  const time = formatDateTime(entry.at, community.timezone);
  const isReopening = state === 'in_progress' && isAfterResolution;
  const title = state ? TICKET_STATE_LABELS[state] : 'Comment';

  return (
    <View accessible style={styles.item}>
      <View style={styles.marker}>
        <IconCircle name={icon} tone={tone} size={32} />
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={[styles.content, !isLast && styles.spaced]}>
        <Text variant="label">
          {isReopening ? 'Reopened' : title}
          {author ? <Text variant="secondary" color="textMuted">{` · ${author}`}</Text> : null}
        </Text>
        <Text variant="caption" color="textMuted">
          {time}
        </Text>
        {body ? (
          <InsetPanel style={styles.comment}>
            <Text selectable>{body}</Text>
          </InsetPanel>
        ) : null}
      </View>
    </View>
  );
}

export function TicketTimeline({ entries }: { entries: TicketTimelineEntry[] }): ReactElement {
  const styles = useStyles();
  const resolutionIndex = entries.findIndex((entry) => entry.state === 'resolved');
  return (
    <Card style={styles.card}>
      {entries.map((entry, index) => (
        <TimelineItem
          key={entry.id}
          entry={entry}
          isAfterResolution={resolutionIndex !== -1 && index > resolutionIndex}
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
  comment: { marginTop: SPACING.xs, padding: SPACING.sm },
}));
