import { getButtonClasses } from '@foyer/web-ui/button-classes';
import { useLingui } from '@lingui/react';
import { ChevronDown, MapPin } from 'lucide-react';
import { type ReactElement, useEffect, useState } from 'react';
import { DirectionsPanel, type DirectionsPanelProps } from '../directions/directions-panel';
import { CARD_CLASSES } from './card-classes';

interface DirectionsDisclosureProps extends DirectionsPanelProps {
  hasEntered: boolean;
}

/** An entry expands it, but only a press downloads Mapbox GL, which exceeds the page's budget. */
export function DirectionsDisclosure({
  hasEntered,
  directions,
  mapboxToken,
}: DirectionsDisclosureProps): ReactElement {
  const { i18n } = useLingui();
  const [isExpanded, setIsExpanded] = useState(hasEntered);
  const [isMapRequested, setIsMapRequested] = useState(false);
  const hasMap = mapboxToken && (directions.entrance || directions.route.length > 0);
  useEffect(() => {
    if (hasEntered) setIsExpanded(true);
  }, [hasEntered]);

  function toggleExpanded(): void {
    setIsExpanded(!isExpanded);
    setIsMapRequested(true);
  }

  return (
    <section className={CARD_CLASSES}>
      <h2>
        <button
          type="button"
          aria-expanded={isExpanded}
          onClick={toggleExpanded}
          className="group flex w-full items-center gap-3 rounded-card p-4 text-left font-semibold active:opacity-70"
        >
          <span className="flex size-10 shrink-0 items-center justify-center rounded-full bg-accent-subtle text-accent">
            <MapPin aria-hidden className="size-5" />
          </span>
          {i18n.t('Directions to unit')}
          <ChevronDown
            aria-hidden
            className="ml-auto size-5 shrink-0 text-text-muted group-aria-expanded:rotate-180 motion-safe:transition"
          />
        </button>
      </h2>
      {isExpanded && (
        <div className="px-4 pb-5">
          <DirectionsPanel
            directions={directions}
            mapboxToken={isMapRequested ? mapboxToken : null}
          />
          {hasMap && !isMapRequested && (
            <button
              type="button"
              onClick={() => setIsMapRequested(true)}
              className={getButtonClasses({ variant: 'secondary', className: 'mt-4 w-full' })}
            >
              {i18n.t('Show the street map')}
            </button>
          )}
        </div>
      )}
    </section>
  );
}
