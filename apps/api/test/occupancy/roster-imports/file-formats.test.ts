import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import {
  createWorkbook,
  createZipEntry,
  listResidents,
  listSkippedRows,
  listUnits,
  parseBytes,
  parseLines,
} from './roster-files';

const TEXT = 'Unit,Name,Email\n007,Renée Dupré,renee@example.com\n008,Jürgen Weiß,\n';
const EXPECTED_RESIDENTS = ['/007/Renée Dupré', '/008/Jürgen Weiß'];

describe('a text file', () => {
  it.each([
    ['semicolons', TEXT.replaceAll(',', ';')],
    ['tabs', TEXT.replaceAll(',', '\t')],
    ['vertical bars', TEXT.replaceAll(',', '|')],
    ['spaces around cells', TEXT.replaceAll(',', ' , ')],
    ['mixed line endings', TEXT.replace('\n', '\r\n')],
    ['blank rows', TEXT.replaceAll('\n', '\n,,\n\n')],
    ['uppercase titles', TEXT.replace('Unit,Name,Email', 'UNIT,NAME,EMAIL')],
    ['commas in a title row', `Residents, June 1, 2027\n${TEXT.replaceAll(',', ';')}`],
    ['a title that starts like a bitmap file', `BMC Properties\n${TEXT}`],
    ['a formula that keeps leading zeros', TEXT.replace('007', '="007"')],
    ['full-width digits', TEXT.replace('007', '００７')],
    ['a space before a quoted cell', TEXT.replace('Renée Dupré', ' "Dupré, Renée"')],
  ])('gives the same residents with %s', async (_description, text) => {
    expect(listResidents(await parseBytes(Buffer.from(text)))).toEqual(EXPECTED_RESIDENTS);
  });

  it.each(['utf-8', 'utf-16le', 'utf-16be', 'windows-1252'])('is decoded from %s', async (name) => {
    const roster = await parseBytes(iconv.encode(TEXT, name, { addBOM: true }));

    expect(listResidents(roster)).toEqual(EXPECTED_RESIDENTS);
  });

  it('is decoded from windows-1252 whatever language its names suggest', async () => {
    const bytes = iconv.encode('Apt,Name\n101,Ana Muñoz\n102,Jan Kowalski\n', 'windows-1252');

    expect(listResidents(await parseBytes(bytes))).toEqual(['/101/Ana Muñoz', '/102/Jan Kowalski']);
  });

  it('is decoded from GBK', async () => {
    const bytes = iconv.encode('Unit,Name\n1,赵丽娜\n2,孙浩然\n', 'gbk');

    expect(listResidents(await parseBytes(bytes))).toEqual(['/1/赵丽娜', '/2/孙浩然']);
  });

  it('is decoded from the encoding that the options name', async () => {
    const bytes = iconv.encode('Unit,Name\n1,Łucja Wąs\n', 'windows-1250');

    const roster = await parseBytes(bytes, { encoding: 'windows-1250' });

    expect(listResidents(roster)).toEqual(['/1/Łucja Wąs']);
  });

  it('is refused with the row of an unclosed quote, which would hide later rows', async () => {
    const result = parseLines(['Unit,Name', '1,Ada Obi', '2,"Bo Park', '3,Cy Roy']);

    await expect(result).rejects.toThrow('Row 3 has a stray quotation mark');
  });

  it('skips a row whose cells an unquoted comma has shifted', async () => {
    const roster = await parseLines(['Name,Unit', 'Obi, Ada,1']);

    expect(listSkippedRows(roster)).toEqual([[2, 'extra_cells']]);
  });
});

describe('a workbook', () => {
  it('may hold labels, floors and phone numbers as numbers', async () => {
    const rows = [
      ['Unit', 'Floor', 'Name', 'Phone'],
      [305, 3, 'Ada Obi', 2125550142],
    ];

    const roster = await parseBytes(await createWorkbook({ Sheet1: rows }));

    expect(roster.units).toMatchObject([{ label: '305', floor: 3 }]);
    expect(roster.residents).toMatchObject([{ phone: '+12125550142' }]);
  });

  it.each([
    [7, '000', '007'],
    [1204, '000', '1204'],
    [7, '"A"00', 'A07'],
    [1.1, '0.00', '1.10'],
    [101, '0.00', '101'],
    [1204, '#,##0', '1204'],
  ])('reads the unit %d with the format %s as %s', async (value, format, expectedLabel) => {
    const workbook = await createWorkbook({ Sheet1: [['Unit'], [{ value, format }]] });

    expect((await parseBytes(workbook)).units).toMatchObject([{ label: expectedLabel }]);
  });

  it('applies a number format only to its own cell and sheet', async () => {
    const createRows = (firstUnit) => [[], [null, 'Unit'], [null, firstUnit], [null, 8]];
    const workbook = await createWorkbook({
      Elm: createRows(7),
      'Oak & Ash': createRows({ value: 7, format: '000' }),
    });

    expect(listUnits(await parseBytes(workbook))).toEqual([
      'Elm/7',
      'Elm/8',
      'Oak & Ash/007',
      'Oak & Ash/8',
    ]);
  });

  it('is refused when it inflates past the limit, whatever size it declares', async () => {
    const archive = createZipEntry('xl/workbook.xml', Buffer.alloc(101 * 1024 ** 2), 10);

    await expect(parseBytes(archive)).rejects.toMatchObject({ code: 'roster_too_large' });
  });

  it('is refused when truncated', async () => {
    const workbook = await createWorkbook({ Sheet1: [['Unit'], ['1']] });

    const result = parseBytes(workbook.subarray(0, 900));

    await expect(result).rejects.toMatchObject({ code: 'roster_unreadable' });
  });
});

it.each([
  ['an empty file', Buffer.alloc(0)],
  ['a header without rows', Buffer.from('Unit,Name\n')],
  ['an Excel 97 file', Buffer.from('d0cf11e0a1b11ae1'.padEnd(1024, '0'), 'hex')],
  ['a PDF', Buffer.from('%PDF-1.7\n1, 0 obj\n2, 0 obj')],
])('refuses %s', async (_description, bytes) => {
  await expect(parseBytes(bytes)).rejects.toMatchObject({ code: 'roster_unreadable' });
});

describe('the row limit', () => {
  const createLines = (length) => ['Unit', ...Array.from({ length }, (_, index) => `${index}`)];

  it('allows 20,000 rows', async () => {
    expect((await parseLines(createLines(20_000))).units).toHaveLength(20_000);
  });

  it('refuses 20,001 rows', async () => {
    await expect(parseLines(createLines(20_001))).rejects.toThrow('up to 20,000 rows');
  });
});
