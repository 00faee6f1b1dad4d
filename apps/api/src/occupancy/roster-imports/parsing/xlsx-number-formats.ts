// read-excel-file returns no number formats, so this module reads them from the workbook's XML.
import { posix } from 'node:path';
import { Parser } from 'htmlparser2';
import { format, getFormatInfo, isValidFormat } from 'numfmt';

/** The only built-in format that adds digits to a number without grouping or scaling it. */
const BUILT_IN_FORMATS = [{ numFmtId: '2', formatCode: '0.00' }];

/** The inflated files of a workbook, by their path in the archive. */
export type WorkbookFiles = Map<string, Buffer>;

/** Format codes, such as "000", by cell reference, such as "B7". */
export type SheetFormats = Map<string, string>;

type Attributes = Partial<Record<string, string>>;

/** Calls `onElement` for each element that matches `selector`, which is "<parent name>/<name>". */
function visitElements(
  file: Buffer | undefined,
  selector: string,
  onElement: (attributes: Attributes) => void,
): void {
  const [parentName, elementName] = selector.split('/');
  const openNames: string[] = [];
  const parser = new Parser(
    {
      onopentag(name, attributes) {
        const localName = name.slice(name.indexOf(':') + 1);
        if (localName === elementName && openNames.at(-1) === parentName) onElement(attributes);
        openNames.push(localName);
      },
      onclosetag: () => openNames.pop(),
    },
    { xmlMode: true },
  );
  parser.end(file?.toString());
}

function listElements(file: Buffer | undefined, selector: string): Attributes[] {
  const elements: Attributes[] = [];
  visitElements(file, selector, (attributes) => elements.push(attributes));
  return elements;
}

/** Excludes currencies, percentages and grouped digits: unit 1204 must not become "1,204". */
function isPlainNumberFormat({ formatCode = '' }: Attributes): boolean {
  return isValidFormat(formatCode) && getFormatInfo(formatCode).type === 'number';
}

/** The result's index is a cell's `s` attribute. */
function listStyleFormats(files: WorkbookFiles): (string | undefined)[] {
  const styles = files.get('xl/styles.xml');
  const formats = [...BUILT_IN_FORMATS, ...listElements(styles, 'numFmts/numFmt')];
  const codeById = new Map(
    formats.filter(isPlainNumberFormat).map(({ numFmtId, formatCode }) => [numFmtId, formatCode]),
  );
  return listElements(styles, 'cellXfs/xf').map(({ numFmtId }) => codeById.get(numFmtId));
}

function listSheetFiles(files: WorkbookFiles): { name: string; file: Buffer | undefined }[] {
  const relationships = listElements(
    files.get('xl/_rels/workbook.xml.rels'),
    'Relationships/Relationship',
  );
  const targetById = new Map(relationships.map(({ Id, Target }) => [Id, Target]));
  return listElements(files.get('xl/workbook.xml'), 'sheets/sheet').map((sheet) => {
    const absolutePath = posix.resolve('/xl', targetById.get(sheet['r:id']) ?? '');
    return { name: sheet.name ?? '', file: files.get(absolutePath.slice(1)) };
  });
}

/** Returns the plain number formats of each sheet, by the sheet's name. */
export function readNumberFormats(files: WorkbookFiles): Map<string, SheetFormats> {
  const formatsBySheetName = new Map<string, SheetFormats>();
  const styleFormats = listStyleFormats(files);
  if (!styleFormats.some(Boolean)) return formatsBySheetName;
  for (const { name, file } of listSheetFiles(files)) {
    const sheetFormats: SheetFormats = new Map();
    visitElements(file, 'row/c', ({ r: reference, s: styleIndex = '0' }) => {
      const formatCode = styleFormats[Number(styleIndex)];
      if (reference && formatCode) sheetFormats.set(reference, formatCode);
    });
    formatsBySheetName.set(name, sheetFormats);
  }
  return formatsBySheetName;
}

/** `columnIndex` is zero-based: 0 is "A", and 26 is "AA". */
export function getColumnName(columnIndex: number): string {
  const letter = String.fromCharCode('A'.charCodeAt(0) + (columnIndex % 26));
  return columnIndex < 26 ? letter : getColumnName(Math.floor(columnIndex / 26) - 1) + letter;
}

/** Returns 7 as "007" and 1.1 as "1.10" if the sheet shows them so, but never 101 as "101.00". */
export function formatNumber(value: number, formatCode: string): string {
  const hasDecimals = getFormatInfo(formatCode).maxDecimals > 0;
  return hasDecimals === Number.isInteger(value) ? String(value) : format(formatCode, value);
}
