import { TICKET_STATE_LABELS } from '@foyer/contracts/ticket-labels';
import { TICKET_STATES, type TicketState } from '@foyer/contracts/ticket-states';
import type { TicketCounts } from '@foyer/contracts/tickets';
import {
  Card,
  createThemedStyles,
  MAX_FONT_SCALE,
  RADII,
  SPACING,
  SpringPressable,
  Text,
} from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';

interface TicketStateSelectorProps {
  /** undefined until they have loaded. */
  counts: TicketCounts | undefined;
  value: TicketState;
  onChange: (state: TicketState) => void;
}

export function TicketStateSelector({
  counts,
  value,
  onChange,
}: TicketStateSelectorProps): ReactElement {
  const { i18n } = useLingui();
  const styles = useStyles();
  return (
    <Card role="radiogroup" style={styles.grid}>
      {TICKET_STATES.map((state) => {
        const isSelected = state === value;
        const label = i18n.t(TICKET_STATE_LABELS[state]);
        return (
          <SpringPressable
            key={state}
            accessibilityRole="radio"
            aria-label={counts ? `${label}, ${counts[state]}` : label}
            aria-checked={isSelected}
            onPress={() => onChange(state)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <Text variant="heading" color={isSelected ? 'onAccent' : 'text'}>
              {counts?.[state] ?? '–'}
            </Text>
            <Text
              variant="caption"
              color={isSelected ? 'onAccent' : 'textMuted'}
              maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
            >
              {label}
            </Text>
          </SpringPressable>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: SPACING.xs },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    minWidth: '33%',
    paddingTop: SPACING.xxs,
    paddingBottom: SPACING.xs,
    borderRadius: RADII.control,
  },
  selected: { backgroundColor: colors.accent },
}));
