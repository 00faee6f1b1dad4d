import type { Directions } from './directions';
import { i18n } from './i18n';

const LIST_MARKER = /^(\d{1,2}[.)]|[-*•])(\s+|$)/;

/** One step a line. Typed numbers and bullets are dropped, because the steps are shown numbered. */
export function parseDirectionSteps(directionsText: string): Directions['steps'] {
  return directionsText
    .split(/[\r\n]+/)
    .map((line) => line.trim().replace(LIST_MARKER, ''))
    .filter((text) => text !== '')
    .map((text, index) => ({ number: index + 1, text }));
}

/** The building, floor and unit, without those that are not set. */
export function listDestinationFields({
  building,
  floor,
  unitLabel,
}: Directions): { label: string; value: string }[] {
  return [
    { label: i18n.t('Building'), value: building },
    { label: i18n.t('Floor'), value: floor?.toString() ?? '' },
    { label: i18n.t('Unit'), value: unitLabel },
  ].filter(({ value }) => value !== '');
}
