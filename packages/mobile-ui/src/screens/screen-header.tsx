import { MIN_TOUCH_TARGET, SPACING } from '@foyer/design-tokens';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ButtonAction } from '../actions/button';
import { SpringPressable } from '../actions/spring-pressable';
import { Icon } from '../content/icon';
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
  /** Makes the subtitle a button. Screen readers announce `label` after it. */
  subtitleAction?: ButtonAction;
  action?: ReactNode;
}

export function ScreenHeader({
  label,
  title,
  subtitle,
  isSubtitleCompact,
  subtitleAction,
  action,
}: ScreenHeaderProps): ReactElement {
  const subtitleText = subtitle ? (
    <Text color="textMuted" style={styles.subtitle} {...(isSubtitleCompact && COMPACT_LINE_PROPS)}>
      {subtitle}
    </Text>
  ) : null;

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
      {subtitleAction ? (
        <SpringPressable
          aria-label={`${subtitle}, ${subtitleAction.label}`}
          onPress={subtitleAction.onPress}
          style={styles.subtitleButton}
        >
          {subtitleText}
          <Icon name="chevron-down" size={18} color="accent" />
        </SpringPressable>
      ) : (
        subtitleText
      )}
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
    rowGap: SPACING.xs,
    columnGap: SPACING.sm,
  },
  titles: { flexGrow: 1, maxWidth: '100%', gap: 2 },
  subtitle: { flexShrink: 1 },
  subtitleButton: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACING.xxs,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_TARGET,
    marginVertical: -SPACING.xs,
  },
  actions: { flexDirection: 'row', gap: SPACING.xs },
});
