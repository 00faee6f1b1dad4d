import { MAX_RATING_SCORE } from '@foyer/contracts/ticket-ratings';
import { Icon, MIN_TOUCH_TARGET, SPACING, SpringPressable } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const SCORES = Array.from({ length: MAX_RATING_SCORE }, (_, index) => index + 1);

function Star({ isFilled, size }: { isFilled: boolean; size: number }): ReactElement {
  return (
    <Icon
      name={isFilled ? 'star' : 'star-outline'}
      color={isFilled ? 'accent' : 'borderStrong'}
      size={size}
    />
  );
}

export function StarScore({ score }: { score: number }): ReactElement {
  const { i18n } = useLingui();

  return (
    <View
      accessible
      role="img"
      aria-label={i18n.t('Rated {score} of {maxScore} stars', {
        score,
        maxScore: MAX_RATING_SCORE,
      })}
      style={styles.stars}
    >
      {SCORES.map((starScore) => (
        <Star key={starScore} isFilled={starScore <= score} size={22} />
      ))}
    </View>
  );
}

interface StarInputProps {
  value: number;
  onChange: (score: number) => void;
}

export function StarInput({ value, onChange }: StarInputProps): ReactElement {
  const { i18n } = useLingui();

  return (
    <View role="radiogroup" aria-label={i18n.t('Rating')} style={[styles.stars, styles.input]}>
      {SCORES.map((score) => (
        <SpringPressable
          key={score}
          accessibilityRole="radio"
          aria-label={i18n.t('{score} of {maxScore} stars', { score, maxScore: MAX_RATING_SCORE })}
          aria-checked={score === value}
          onPress={() => onChange(score)}
          style={styles.target}
        >
          <Star isFilled={score <= value} size={32} />
        </SpringPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', gap: SPACING.xxs },
  input: { justifyContent: 'space-evenly' },
  target: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
