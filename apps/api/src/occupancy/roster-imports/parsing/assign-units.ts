import { hasBuildingWord } from './layout-rows';
import { parseOccupancy } from './occupancy';
import { parseUnitName, type UnitName } from './parse-unit';
import type { DataRow, ScannedSheet } from './sheet-scanner';

const GENERIC_SHEET_NAME =
  /^(sheet|report|page|table|data|export|copy)|\b(floor|level|units?|residents?|tenants?|contacts?|roster|roll|20\d\d)\b/i;

export interface UnitRow extends DataRow {
  unit: UnitName;
}

/** Sheets are buildings if their names say so, or if only their names tell equal labels apart. */
function findBuildingSheetNames(sheets: ScannedSheet[]): string[] {
  const candidates = sheets.filter(
    ({ name, dataRows }) =>
      dataRows.length > 0 && !GENERIC_SHEET_NAME.test(name) && !parseOccupancy(name),
  );
  const labels = candidates.flatMap(({ dataRows }) => [
    ...new Set(dataRows.map((row) => row.values.unit?.[0] ?? '').filter(Boolean)),
  ]);
  const names = candidates.map((sheet) => sheet.name);
  return new Set(labels).size < labels.length ? names : names.filter(hasBuildingWord);
}

/** A row's building comes from its own cells, its heading, its total row or its sheet, in order. */
export function assignUnits(sheets: ScannedSheet[], defaultBuilding = ''): UnitRow[] {
  const rows = sheets.flatMap((sheet) => sheet.dataRows);
  const buildingSheetNames = findBuildingSheetNames(sheets);
  // A single total names the whole community rather than one of its buildings.
  const hasSeveralTotals = new Set(rows.flatMap((row) => row.totalBuilding ?? [])).size > 1;
  const spellingByKey = new Map<string, string>();

  return rows.map((row) => {
    const { building, label } = parseUnitName(row.values);
    const candidates = [
      building,
      row.section.building,
      hasSeveralTotals ? row.totalBuilding : undefined,
      buildingSheetNames.find((name) => name === row.location.sheetName),
    ];
    const name = candidates.find(Boolean) ?? defaultBuilding;
    const key = name.toLowerCase().replace(/\.$/, '');
    const firstSpelling = spellingByKey.get(key) ?? name;
    spellingByKey.set(key, firstSpelling);
    return { ...row, unit: { building: firstSpelling, label } };
  });
}

/**
 * Merged cells leave a building on only the first of its rows. Rows without a building that share a
 * label but follow different buildings may be different units, so they must not become one.
 */
export function findAmbiguousLabels(rows: UnitRow[]): Set<string> {
  const precedingBuildingByLabel = new Map<string, string>();
  const ambiguousLabels = new Set<string>();
  let precedingBuilding = '';
  for (const { unit } of rows) {
    precedingBuilding = unit.building || precedingBuilding;
    if (unit.building) continue;
    const earlierBuilding = precedingBuildingByLabel.get(unit.label) ?? precedingBuilding;
    if (earlierBuilding !== precedingBuilding) ambiguousLabels.add(unit.label);
    precedingBuildingByLabel.set(unit.label, precedingBuilding);
  }
  return ambiguousLabels;
}
