import { ChevronDown, MapPin } from 'lucide-react';
import { type ReactElement, useEffect, useState } from 'react';
import { DirectionsPanel, type DirectionsPanelProps } from '../directions/directions-panel';
import { CARD_CLASSES } from './card-classes';

interface DirectionsDisclosureProps extends DirectionsPanelProps {
  hasEntered: boolean;
}

/** The panel mounts only when expanded, so the map is not downloaded until it is requested. */
export function DirectionsDisclosure({
  hasEntered,
  ...panelProps
}: DirectionsDisclosureProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(hasEntered);
  useEffect(() => {
    if (hasEntered) setIsExpanded(true);
  }, [hasEntered]);

  return (
    <section className={CARD_CLASSES}>
      <h2>
        <button
          type="button"
          aria-expanded={isExpanded}
          onClick={() => setIsExpanded(!isExpanded)}
          className="group flex w-full items-center gap-3 rounded-card p-4 text-left font-semibold active:opacity-70"
        >
          <span className="flex size-10 shrink-0 items-center justify-center rounded-full bg-accent-subtle text-accent">
            <MapPin aria-hidden className="size-5" />
          </span>
          Directions to unit
          <ChevronDown
            aria-hidden
            className="ml-auto size-5 shrink-0 text-text-muted group-aria-expanded:rotate-180 motion-safe:transition"
          />
        </button>
      </h2>
      {isExpanded && (
        <div className="px-4 pb-5">
          <DirectionsPanel {...panelProps} />
        </div>
      )}
    </section>
  );
}
