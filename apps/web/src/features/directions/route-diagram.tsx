import { DIAGRAM, projectOntoDiagram, type RouteGeometry } from '@foyer/contracts/route-geometry';
import { type DiagramLabel, LABEL_FONT_SIZE } from '@foyer/contracts/route-map';
import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';

interface RouteDiagramProps {
  geometry: RouteGeometry;
  labels?: DiagramLabel[];
}

export function RouteDiagram({ geometry, labels = [] }: RouteDiagramProps): ReactElement {
  const { i18n } = useLingui();
  const { pin, destination, polylinePoints } = projectOntoDiagram(geometry);
  return (
    <svg
      role="img"
      aria-label={i18n.t('Diagram of the entrance and route')}
      viewBox={`0 0 ${DIAGRAM.width} ${DIAGRAM.height}`}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <path d={DIAGRAM.gridPath} className="stroke-border-strong" strokeOpacity={0.15} />
      <path d={DIAGRAM.compassPath} className="stroke-text-muted" strokeWidth={1.5} />
      {destination && (
        <>
          <polyline points={polylinePoints} className="stroke-surface" strokeWidth={13} />
          <polyline points={polylinePoints} className="stroke-info" strokeWidth={5} />
          <circle
            cx={destination.x}
            cy={destination.y}
            r={8}
            className="fill-surface stroke-info"
            strokeWidth={5}
          />
        </>
      )}
      {pin && (
        <path
          d={DIAGRAM.pinPath}
          transform={`translate(${pin.x} ${pin.y})`}
          className="fill-accent"
          fillRule="evenodd"
        />
      )}
      {labels.map(({ text, x, y }) => (
        <text
          key={y}
          x={x}
          y={y}
          textAnchor="middle"
          fontSize={LABEL_FONT_SIZE}
          className="fill-text font-semibold"
        >
          {text}
        </text>
      ))}
    </svg>
  );
}
