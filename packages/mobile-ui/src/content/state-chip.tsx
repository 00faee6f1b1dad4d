import { RADII, SPACING, TONES, type Tone } from '@foyer/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_FONT_SCALE } from '../theme/fonts';
import { useTheme } from '../theme/theme-provider';
import { Icon, type IconName } from './icon';
import { Text } from './text';

export interface StateChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function StateChip({ label, tone = 'neutral', icon }: StateChipProps): ReactElement {
  const { colors } = useTheme();
  const { solid, subtle } = TONES[tone];
  return (
    <View style={[styles.chip, { backgroundColor: colors[subtle] }]}>
      {icon && <Icon name={icon} size={14} color={solid} />}
      <Text
        variant="caption"
        color={solid}
        maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACING.xxs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxs,
    borderRadius: RADII.control,
  },
  label: { flexShrink: 1 },
});
