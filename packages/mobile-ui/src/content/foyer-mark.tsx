import { COLOR_SCHEMES, MARK } from '@foyer/design-tokens';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

/** Matches the app icon, so it keeps the light scheme's colours in dark mode. */
export function FoyerMark({ size = 56 }: { size?: number }): ReactElement {
  const { accent, onAccent } = COLOR_SCHEMES.light;
  return (
    <View accessible role="img" aria-label="Foyer">
      <Svg width={size} height={size} viewBox={MARK.viewBox}>
        <Rect width="100%" height="100%" rx={MARK.cornerRadius} fill={accent} />
        <Path d={MARK.path} fill={onAccent} />
      </Svg>
    </View>
  );
}
