import type { Coupon } from '@foyer/contracts/coupons';
import { InsetPanel, SPACING, Text } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { QrCode } from '../qr-codes/qr-code';

const INLINE_QR_CODE_SIZE = 112;
/** A longer code has more modules, which need the larger size to stay scannable. */
const STACKED_QR_CODE_SIZE = 160;
/** The characters that fit beside the QR code at a font scale of 1. */
const MAX_INLINE_CODE_LENGTH = 10;

export function CouponCodePanel({ coupon }: { coupon: Coupon }): ReactElement {
  const { i18n } = useLingui();
  const isStacked = coupon.code.length * useWindowDimensions().fontScale > MAX_INLINE_CODE_LENGTH;
  const textAlignment = isStacked ? 'center' : 'left';
  return (
    <InsetPanel style={isStacked ? styles.stackedPanel : styles.inlinePanel}>
      <QrCode
        value={coupon.code}
        size={isStacked ? STACKED_QR_CODE_SIZE : INLINE_QR_CODE_SIZE}
        accessibilityLabel={i18n.t('QR code for {title}', { title: coupon.title })}
      />
      <View style={isStacked ? styles.stackedText : styles.inlineText}>
        <Text variant="caption" color="textMuted" align={textAlignment}>
          {i18n.t('Show at checkout')}
        </Text>
        <Text variant="heading" align={textAlignment} selectable>
          {coupon.code}
        </Text>
      </View>
    </InsetPanel>
  );
}

const styles = StyleSheet.create({
  inlinePanel: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, padding: SPACING.xs },
  inlineText: { flex: 1, gap: 2 },
  stackedPanel: { alignItems: 'center' },
  stackedText: { alignSelf: 'stretch', gap: 2 },
});
