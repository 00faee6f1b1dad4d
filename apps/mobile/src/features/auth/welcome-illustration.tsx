import { COLOR_SCHEMES } from '@foyer/design-tokens';
import { createThemedStyles, FoyerMark, RADII, SPACING, useTheme } from '@foyer/mobile-ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Rect } from 'react-native-svg';

const WIDTH = 320;
const HEIGHT = 168;
const GROUND_Y = HEIGHT - SPACING.sm;
/** The light scheme's `warning` is a brown for text. */
const GLOW_COLOR = COLOR_SCHEMES.dark.warning;
const WINDOW = { width: 12, height: 16, columnPitch: 24, rowPitch: 28, margin: 14 };

interface BuildingProps {
  x: number;
  y: number;
  /** One string per floor and one character per window, where "1" is lit. */
  floors: [string, ...string[]];
}

function Building({ x, y, floors }: BuildingProps): ReactElement {
  const { colors } = useTheme();
  const width = (floors[0].length - 1) * WINDOW.columnPitch + WINDOW.width + 2 * WINDOW.margin;
  const windows = floors.flatMap((floor, rowIndex) =>
    [...floor].map((state, columnIndex) => ({
      left: x + WINDOW.margin + columnIndex * WINDOW.columnPitch,
      top: y + WINDOW.margin + rowIndex * WINDOW.rowPitch,
      isLit: state === '1',
    })),
  );
  return (
    <G>
      <Rect x={x} y={y} width={width} height={HEIGHT} rx={RADII.panel} fill={colors.surface} />
      {windows.map(({ left, top, isLit }) => (
        <Rect
          key={`${left},${top}`}
          x={left}
          y={top}
          width={WINDOW.width}
          height={WINDOW.height}
          rx={3}
          fill={isLit ? GLOW_COLOR : colors.border}
        />
      ))}
    </G>
  );
}

/** Three buildings, with the app's mark as their entrance. */
export function WelcomeIllustration(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
          preserveAspectRatio="xMidYMax"
        >
          <Circle cx={266} cy={44} r={24} fill={GLOW_COLOR} />
          <Building x={36} y={48} floors={['01', '00', '10']} />
          <Building x={104} y={20} floors={['1001', '0100']} />
          <Building x={220} y={62} floors={['00', '01', '10']} />
        </Svg>
      </View>
      <FoyerMark />
      <View style={styles.ground} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    height: HEIGHT,
    overflow: 'hidden',
    borderRadius: RADII.card,
    borderCurve: 'continuous',
    backgroundColor: colors.infoSubtle,
  },
  ground: { alignSelf: 'stretch', height: HEIGHT - GROUND_Y, backgroundColor: colors.border },
}));
