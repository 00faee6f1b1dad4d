import { DIAGRAM, projectOntoDiagram } from '@foyer/contracts/route-geometry';
import { LABEL_FONT_SIZE, type RouteMapContent } from '@foyer/contracts/route-map';
import { FONT_FAMILIES, useTheme } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Polyline, Text } from 'react-native-svg';

export function RouteDiagram({ geometry, labels }: RouteMapContent): ReactElement {
  const { i18n } = useLingui();
  const { colors } = useTheme();
  const { pin, destination, polylinePoints } = projectOntoDiagram(geometry);
  return (
    <View
      accessible
      role="img"
      aria-label={i18n.t('Diagram of the entrance and route')}
      style={StyleSheet.absoluteFill}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${DIAGRAM.width} ${DIAGRAM.height}`}
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d={DIAGRAM.gridPath} stroke={colors.borderStrong} strokeOpacity={0.15} />
        <Path d={DIAGRAM.compassPath} stroke={colors.textMuted} strokeWidth={1.5} />
        {destination && (
          <>
            <Polyline points={polylinePoints} stroke={colors.surface} strokeWidth={13} />
            <Polyline points={polylinePoints} stroke={colors.info} strokeWidth={5} />
            <Circle
              cx={destination.x}
              cy={destination.y}
              r={8}
              fill={colors.surface}
              stroke={colors.info}
              strokeWidth={5}
            />
          </>
        )}
        {pin && (
          <Path
            d={DIAGRAM.pinPath}
            transform={`translate(${pin.x} ${pin.y})`}
            fill={colors.accent}
            fillRule="evenodd"
          />
        )}
        {labels.map(({ text, x, y }) => (
          <Text
            key={y}
            x={x}
            y={y}
            textAnchor="middle"
            fontFamily={FONT_FAMILIES[600]}
            fontSize={LABEL_FONT_SIZE}
            fill={colors.text}
          >
            {text}
          </Text>
        ))}
      </Svg>
    </View>
  );
}
