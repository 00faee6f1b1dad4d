import { DIAGRAM, projectOntoDiagram, type RouteGeometry } from '@foyer/contracts/route-geometry';
import type { ReactElement } from 'react';

export function RouteDiagram({ geometry }: { geometry: RouteGeometry }): ReactElement {
  const { pin, destination, polylinePoints } = projectOntoDiagram(geometry);
  return (
    <svg
      role="img"
      aria-label="Diagram of the entrance and route"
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
    </svg>
  );
}
