import type {
  RosterColumn,
  RosterOptions,
  RosterWarning,
  RowLocation,
  SkippedRow,
} from '@foyer/contracts/roster-imports';
import { isUnitField } from './column-titles';
import { listColumnWarnings } from './column-warnings';
import { findTables, type Table } from './find-tables';
import {
  findLabelledBuilding,
  findTotalBuilding,
  hasAddress,
  isBuildingHeading,
  isExplicitHeading,
  isLoneUnitLabel,
  isTotalRow,
  parseHeading,
  type Section,
} from './layout-rows';
import { mapColumns } from './map-columns';
import { parseOccupancy } from './occupancy';
import {
  type FieldValues,
  getFieldValues,
  listPersonGroups,
  type MappedColumn,
  type PersonGroup,
} from './person-columns';
import type { Sheet, SheetRow } from './sheet';

/** A row with a group of columns per person yields one of these for each, with one `location`. */
export interface DataRow extends PersonGroup {
  location: RowLocation;
  section: Section;
  hasExtraCells: boolean;
  /** The property that the next total row names. */
  totalBuilding?: string;
}

export interface ScannedSheet {
  name: string;
  columns: RosterColumn[];
  dataRows: DataRow[];
  layoutRows: SkippedRow[];
  warnings: RosterWarning[];
}

function getLoneCell(row: SheetRow | undefined): string | undefined {
  const filledCells = row?.cells.filter(Boolean);
  return filledCells?.length === 1 ? filledCells[0] : undefined;
}

/** Separates a sheet's data rows from its titles, headings and totals, from top to bottom. */
export class SheetScanner {
  private readonly columns: RosterColumn[] = [];
  private readonly dataRows: DataRow[] = [];
  private readonly layoutRows: SkippedRow[] = [];
  private readonly warnings: RosterWarning[] = [];
  private readonly titleTexts = new Set<string>();
  private rowsSinceTotal: DataRow[] = [];
  private section: Section;
  /** The first heading that named a building or a status. */
  private outerHeading: Section | undefined;
  /** Once a sheet marks its buildings, as in "Building: Cedar", unmarked headings are notes. */
  private hasLabelledBuildings = false;

  constructor(
    private readonly sheet: Sheet,
    private readonly corrections: RosterOptions['columns'],
  ) {
    this.section = { occupancy: parseOccupancy(sheet.name) };
  }

  scanSheet(): ScannedSheet {
    const tables = findTables(this.sheet.rows);
    for (const table of tables) {
      if (table.titles.length === 0) this.scanTitleRows(table.rows, tables);
      else this.scanTable(table);
    }
    const { columns, dataRows, layoutRows, warnings } = this;
    return { name: this.sheet.name, columns, dataRows, layoutRows, warnings };
  }

  private scanTitleRows(rows: SheetRow[], tables: Table[]): void {
    // Where different headings precede the first two headers, the first is a heading, not a title.
    const [first, second] = tables.slice(0, -1).map((table) => getLoneCell(table.rows.at(-1)));
    const hasHeading = first && second && first !== second && !/\d\d|^page\b/i.test(second);
    for (const row of rows) {
      const text = row.cells.filter(Boolean).join(' ');
      if (findLabelledBuilding(text) || (hasHeading && text === first)) {
        this.scanHeading(row, text);
      } else {
        this.titleTexts.add(text);
        this.skipRow(row, 'Above the column titles');
      }
    }
  }

  private scanTable(table: Table): void {
    if (this.columns.length > 0) {
      for (const row of table.headerRows) this.skipRow(row, 'Repeated column titles');
    }
    const columns = mapColumns(table, this.corrections);
    this.columns.push(...columns.filter((column, index) => table.titles[index] || column.example));
    this.section = { ...this.section, isSummary: false };
    const hasUnitColumn = columns.some(({ field }) => isUnitField(field));
    const firstRowIndex = this.dataRows.length;
    for (const row of table.rows) {
      if (hasUnitColumn) this.scanRow(row, columns);
      else this.skipRow(row, 'No unit column');
    }
    const rowNumbers = new Set(
      this.dataRows.slice(firstRowIndex).map(({ location }) => location.rowNumber),
    );
    const rows = table.rows.filter((row) => rowNumbers.has(row.rowNumber));
    const [firstRow] = [...table.headerRows, ...rows];
    if (!firstRow) return;
    for (const warning of listColumnWarnings(rows, columns)) {
      this.warnings.push({ ...this.getLocation(firstRow), ...warning });
    }
  }

  private scanRow(row: SheetRow, columns: MappedColumn[]): void {
    const values = getFieldValues(row.cells, columns);
    const filledCells = row.cells.filter(Boolean);
    const loneCell = getLoneCell(row);
    const [leadingCell] = values.buildingAndUnit ?? values.unit ?? filledCells;
    if (isTotalRow(filledCells, values)) {
      this.scanTotal(row, findTotalBuilding(filledCells));
    } else if (loneCell && this.titleTexts.has(loneCell)) {
      this.skipRow(row, 'Repeated title');
    } else if (loneCell && this.isHeading(loneCell, row, values)) {
      this.scanHeading(row, loneCell);
    } else if (this.section.isSummary) {
      this.skipRow(row, 'Part of the summary');
    } else if (
      leadingCell &&
      (isExplicitHeading(leadingCell) || isBuildingHeading(leadingCell, values))
    ) {
      this.scanHeading(row, leadingCell);
    } else {
      this.addDataRows(row, columns);
    }
  }

  private addDataRows(row: SheetRow, columns: MappedColumn[]): void {
    const location = this.getLocation(row);
    const hasExtraCells = row.cells.slice(columns.length).some(Boolean);
    for (const group of listPersonGroups(row.cells, columns)) {
      const dataRow = { ...group, location, section: this.section, hasExtraCells };
      this.dataRows.push(dataRow);
      this.rowsSinceTotal.push(dataRow);
    }
  }

  private isHeading(text: string, row: SheetRow, values: FieldValues): boolean {
    if (hasAddress(text)) return true;
    if (values.unit || values.buildingAndUnit) return !isLoneUnitLabel(text, values);
    if (values.building || findLabelledBuilding(text)) return true;
    // A lone cell in a name column is usually a person without a unit.
    const isName = values.name || values.firstName || values.lastName;
    return isName ? isExplicitHeading(text) : row.cells[0] === text;
  }

  private scanHeading(row: SheetRow, text: string): void {
    const isGroupedByBuilding = this.dataRows.length === 0 || this.section.building !== undefined;
    const heading = parseHeading(text, isGroupedByBuilding && !this.hasLabelledBuildings);
    this.hasLabelledBuildings ||= findLabelledBuilding(text) !== undefined;
    this.outerHeading ??= heading.building || heading.occupancy ? heading : undefined;
    // A status heading outlasts the building only if the report groups by status first.
    const isStatusReset = heading.building && this.outerHeading?.building;
    this.section = {
      building: this.section.building,
      floor: heading.building || heading.occupancy ? undefined : this.section.floor,
      occupancy: isStatusReset ? parseOccupancy(this.sheet.name) : this.section.occupancy,
      ...heading,
    };
    this.skipRow(
      row,
      heading.building ? 'Names the building of the rows below' : 'Heading or note',
    );
  }

  private scanTotal(row: SheetRow, building: string | undefined): void {
    this.skipRow(row, 'Total');
    if (!building) return;
    for (const dataRow of this.rowsSinceTotal) dataRow.totalBuilding = building;
    this.rowsSinceTotal = [];
    this.section = { occupancy: parseOccupancy(this.sheet.name) };
  }

  private skipRow(row: SheetRow, reason: string): void {
    const summary = row.cells.find(Boolean) ?? '';
    this.layoutRows.push({ ...this.getLocation(row), code: 'layout', summary, reason });
  }

  private getLocation({ rowNumber }: SheetRow): RowLocation {
    return { sheetName: this.sheet.name, rowNumber };
  }
}
