import { SPACING } from '@foyer/design-tokens';
import { createThemedStyles } from '../theme/themed-styles';

export const useScreenStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xl,
  },
}));
