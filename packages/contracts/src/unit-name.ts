import { i18n } from './i18n';
import { type CodedMessage, renderMessage } from './messages';

interface UnitName {
  building: string;
  label: string;
}

export function createUnitNameMessage({ building, label }: UnitName): CodedMessage {
  const values = { building, label };
  return building
    ? /* i18n */ { id: 'unit.in_building', message: '{building} {label}', values }
    : /* i18n */ { id: 'unit.without_building', message: 'Unit {label}', values };
}

export function formatUnitName(unit: UnitName): string {
  return renderMessage(i18n, createUnitNameMessage(unit));
}
