import type { Photo } from '@foyer/contracts/photos';
import { Card, CardHeader, IconButton, SPACING, type StateChipProps, Text } from '@foyer/mobile-ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Picture } from '../photos/picture';

interface ManagedPerkCardProps {
  picture: Photo | null;
  title: string;
  subtitle: string;
  chip?: StateChipProps;
  statistics: { label: string; value: number }[];
  onEdit: () => void;
  onRemove: () => void;
}

export function ManagedPerkCard({
  picture,
  statistics,
  onEdit,
  onRemove,
  ...headerProps
}: ManagedPerkCardProps): ReactElement {
  return (
    <Card>
      <Picture picture={picture} />
      <CardHeader {...headerProps} />
      <View style={styles.footer}>
        <View style={styles.statistics}>
          {statistics.map(({ label, value }) => (
            <View key={label} accessible aria-label={`${label}: ${value}`}>
              <Text variant="heading">{value.toLocaleString('en-US')}</Text>
              <Text variant="caption" color="textMuted">
                {label}
              </Text>
            </View>
          ))}
        </View>
        <IconButton
          icon="create-outline"
          accessibilityLabel={`Edit ${headerProps.title}`}
          onPress={onEdit}
        />
        <IconButton
          icon="trash-outline"
          accessibilityLabel={`Remove ${headerProps.title}`}
          onPress={onRemove}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  statistics: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xl },
});
