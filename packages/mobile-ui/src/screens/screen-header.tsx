import { SPACING } from '@foyer/design-tokens';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../content/text';
import { MAX_FONT_SCALE } from '../theme/fonts';

const COMPACT_LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE.compact };

export interface ScreenHeaderProps {
  /** The small uppercase line above the title. */
  label?: string;
  title: string;
  subtitle?: string;
  /** Keeps the subtitle to one line, so that it never pushes the content off the screen. */
  isSubtitleCompact?: boolean;
  action?: ReactNode;
}

export function ScreenHeader({
  label,
  title,
  subtitle,
  isSubtitleCompact,
  action,
}: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          {label ? (
            <Text variant="overline" color="accent" {...COMPACT_LINE_PROPS}>
              {label}
            </Text>
          ) : null}
          <Text role="heading" variant="title" numberOfLines={2}>
            {title}
          </Text>
        </View>
        {action ? <View style={styles.actions}>{action}</View> : null}
      </View>
      {subtitle ? (
        <Text color="textMuted" {...(isSubtitleCompact && COMPACT_LINE_PROPS)}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xxs, marginBottom: SPACING.xxs },
  // When both do not fit on one line, wrap-reverse moves the actions above the title.
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
  },
  titles: { flexGrow: 1, maxWidth: '100%', gap: 2 },
  actions: { flexDirection: 'row', gap: SPACING.xs },
});
