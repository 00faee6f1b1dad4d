import type { SharedKey } from '@foyer/contracts/keys';
import { Card, createThemedStyles, Icon, RADII, SPACING, Text } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { router } from 'expo-router';
import { type ReactElement, useRef } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { KeySummary } from './key-summary';
import { useKeyRevocation } from './use-key-revocation';

function RevokePanel(): ReactElement {
  const { i18n } = useLingui();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.revokePanel}>
      <Icon name="close-circle-outline" color="onDanger" />
      <Text variant="label" color="onDanger">
        {i18n.t('Revoke')}
      </Text>
    </View>
  );
}

export function KeyCard({ sharedKey }: { sharedKey: SharedKey }): ReactElement {
  const { i18n } = useLingui();
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwipingRef = useRef(false);
  const { canRevoke, requestRevocation } = useKeyRevocation(sharedKey);

  // The row never stays open, so a recycled cell cannot inherit that state.
  async function handleSwipe(): Promise<void> {
    await requestRevocation();
    swipeableRef.current?.close();
  }

  function setIsSwiping(isSwiping: boolean): void {
    isSwipingRef.current = isSwiping;
  }

  function handlePress(): void {
    if (!isSwipingRef.current) router.navigate(`/keys/${sharedKey.id}`);
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={canRevoke}
      overshootRight={false}
      renderRightActions={() => <RevokePanel />}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableOpen={handleSwipe}
      onSwipeableClose={() => setIsSwiping(false)}
      containerStyle={styles.swipeContainer}
    >
      <Card
        onPress={handlePress}
        accessibilityActions={canRevoke ? [{ name: 'revoke', label: i18n.t('Revoke') }] : []}
        onAccessibilityAction={requestRevocation}
      >
        <KeySummary sharedKey={sharedKey} maxDoorLineCount={2} />
      </Card>
    </Swipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The default would clip the card's shadow.
  swipeContainer: { overflow: 'visible' },
  revokePanel: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    marginLeft: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.danger,
  },
}));
