import type { Directions } from '@foyer/contracts/directions';
import { listDestinationFields } from '@foyer/contracts/directions-text';
import { createRouteMapContent } from '@foyer/contracts/route-map';
import { useLingui } from '@lingui/react';
import { MapPin } from 'lucide-react';
import type { ReactElement } from 'react';
import { RouteMap } from './route-map';

export interface DirectionsPanelProps {
  directions: Directions;
  mapboxToken: string | null;
}

export function DirectionsPanel({ directions, mapboxToken }: DirectionsPanelProps): ReactElement {
  const { i18n } = useLingui();
  const { entrance, steps } = directions;
  const mapContent = createRouteMapContent(directions);
  return (
    <div className="space-y-4">
      {mapContent && <RouteMap {...mapContent} mapboxToken={mapboxToken} />}
      {entrance && (
        <p className="flex gap-2 font-semibold">
          <MapPin aria-hidden className="h-lh w-5 shrink-0 text-accent" />
          <span className="min-w-0">
            {i18n.t('Start at {entranceName}', { entranceName: entrance.name })}
          </span>
        </p>
      )}
      <dl className="flex flex-wrap gap-2">
        {listDestinationFields(directions).map(({ label, value }) => (
          <div key={label} className="min-w-0 grow rounded-control bg-surface-muted p-3">
            <dt className="font-semibold text-text-muted text-xs">{label}</dt>
            <dd className="font-bold text-xl">{value}</dd>
          </div>
        ))}
      </dl>
      {steps.length > 0 && (
        <ol className="space-y-3">
          {steps.map((step) => (
            <li key={step.number} className="flex gap-3">
              <span className="flex size-[1.75rem] shrink-0 items-center justify-center rounded-full bg-accent-subtle font-semibold text-accent text-sm">
                {step.number}
              </span>
              <span className="min-w-0 pt-0.5">{step.text}</span>
            </li>
          ))}
        </ol>
      )}
    </div>
  );
}
