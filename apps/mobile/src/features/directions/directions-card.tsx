import type { Directions } from '@foyer/contracts/directions';
import { listDestinationFields } from '@foyer/contracts/directions-text';
import { createRouteMapContent } from '@foyer/contracts/route-map';
import {
  Card,
  createThemedStyles,
  Icon,
  IconText,
  MAX_FONT_SCALE,
  RADII,
  SPACING,
  Text,
} from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RouteMap } from './route-map';

export function DirectionsCard({ directions }: { directions: Directions }): ReactElement {
  const { i18n } = useLingui();
  const styles = useStyles();
  const { entrance, steps } = directions;
  const mapContent = createRouteMapContent(directions);
  return (
    <Card style={styles.card}>
      {mapContent && <RouteMap {...mapContent} />}
      {mapContent?.distanceText && <IconText icon="walk-outline" text={mapContent.distanceText} />}
      {entrance && (
        <View style={styles.entrance}>
          <Icon name="location-outline" color="accent" />
          <Text variant="bodyStrong" style={styles.rowText}>
            {i18n.t('Start at {entranceName}', { entranceName: entrance.name })}
          </Text>
        </View>
      )}
      <View style={styles.fields}>
        {listDestinationFields(directions).map(({ label, value }) => (
          <View key={label} accessible style={styles.field}>
            <Text variant="caption" color="textMuted">
              {label}
            </Text>
            <Text variant="heading">{value}</Text>
          </View>
        ))}
      </View>
      {steps.map((step) => (
        <View key={step.number} accessible style={styles.step}>
          <View style={styles.stepNumber}>
            <Text variant="label" color="accent" maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
              {step.number}
            </Text>
          </View>
          <Text style={styles.rowText}>{step.text}</Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.md },
  entrance: { flexDirection: 'row', gap: SPACING.xs },
  rowText: { flex: 1, alignSelf: 'center' },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  field: {
    flexGrow: 1,
    maxWidth: '100%',
    padding: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceMuted,
  },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  stepNumber: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: colors.accentSubtle,
  },
}));
