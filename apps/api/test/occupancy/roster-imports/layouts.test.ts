import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { matchTitle } from '#occupancy/roster-imports/parsing/column-titles';
import {
  createWorkbook,
  listResidents,
  listSkippedRows,
  listUnits,
  parseBytes,
  parseLines,
} from './roster-files';

describe('columns', () => {
  it.each([
    ['Apt. #', 'unit'],
    ['unit_number', 'unit'],
    ['Bldg-Unit', 'buildingAndUnit'],
    ['Resident Name(s)', 'name'],
    ['TenantFirstName', 'firstName'],
    ['Primary E-mail Address', 'email'],
    ['Phone 2', 'phone'],
    ['Move-Out Date', 'moveOut'],
    ['Other Occupants', 'otherNames'],
    ['Co-Tenant E-mail', 'email'],
    ['Unit Type', undefined],
    ['Emergency Contact Phone', undefined],
    ['Lease End', undefined],
    ['Date of Birth', undefined],
  ])('maps the title %s to %s', (title, expectedField) => {
    expect(matchTitle(title)?.field).toBe(expectedField);
  });

  it.each([
    ['first', ['Unit,First,Last', ',Name,Name']],
    ['second', [',First,Last', 'Unit,Name,Name']],
  ])('joins a header over two rows, with Unit in the %s', async (_position, headerLines) => {
    const roster = await parseLines([...headerLines, '1,Ada,Obi']);

    expect(roster.columns.map(({ title }) => title)).toEqual(['Unit', 'First Name', 'Last Name']);
  });

  it('follows a repeated header that changes the order', async () => {
    const roster = await parseLines(['Unit,Name', '1,Ada Obi', 'Name,Unit', 'Bo Park,2']);

    expect(listResidents(roster)).toEqual(['/1/Ada Obi', '/2/Bo Park']);
  });

  it('does not take a data row with title words for a header', async () => {
    const roster = await parseLines(['Unit,Kind,Name,Line', '1,Apartment,Ada Obi,Mobile']);

    expect(listResidents(roster)).toEqual(['/1/Ada Obi']);
  });

  it('asks for the unit column when no title is familiar', async () => {
    const roster = await parseLines(['Wohnung;Mieter', '1;Ada Obi']);

    expect(roster.questions).toMatchObject([{ code: 'unit_column_required' }]);
  });

  it('keeps the first row of a file without a header', async () => {
    const columns = [
      { title: 'Column 1', field: 'unit' },
      { title: 'Column 2', field: 'name' },
    ];

    const roster = await parseLines(['1,Ada Obi', '2,Bo Park'], { columns });

    expect(listResidents(roster)).toEqual(['/1/Ada Obi', '/2/Bo Park']);
  });

  it('returns no value of an ignored column', async () => {
    const roster = await parseLines(['Unit,Name,Rent,Birth date', '1,Ada Obi,1987,1987-02-03']);

    expect(JSON.stringify(roster)).not.toContain('1987');
  });
});

describe('buildings', () => {
  it.each([
    ['a column', ['Building,Unit', 'Elm,1', 'Oak,1']],
    ['a combined column', ['Bldg-Unit,Name', 'Elm-1,', 'Oak-1,']],
    ['the unit cell', ['Unit,Name', 'Elm - 1,Ada Obi', '"Oak, Apt 1",Bo Park']],
    ['labelled headings', ['Unit,Name', 'Building: Elm', '1,', 'Building: Oak', '1,']],
    ['arrow headings', ['Unit,Name', '-> Elm - 4 Mill Lane', '1,', '-> Oak - 6 Mill Lane', '1,']],
    [
      'headings with an address',
      [
        'Unit,Name',
        '"Elm - 4-6 N Mill Lane (rear entrance), Upper Little Hampton, VT 05001"',
        '1,',
        '"Oak - Mill Lane, 05001"',
        '1,',
      ],
    ],
    [
      'headings with an address above the names',
      ['Name,Unit', 'Elm - 4 Mill Lane', ',1', 'Oak - 6 Mill Lane', ',1'],
    ],
    [
      'headings beside a remark',
      ['Unit,Name,Remarks', 'Elm - 4 Mill Lane,,checked', '1,', 'Oak - 6 Mill Lane,,checked', '1,'],
    ],
    ['plain headings', ['Unit,Name', 'Elm', '1,', 'Elm total,1', 'Oak', '1,']],
    ['a heading above each header', ['Elm', 'Unit,Name', '1,', 'Oak', 'Unit,Name', '1,']],
    ['total rows', ['Unit,Code,Name', '1,,', ',Total,Elm(elm)', '1,,', ',Total,Oak(oak)']],
  ])('come from %s', async (_source, lines) => {
    expect(listUnits(await parseLines(lines))).toEqual(['Elm/1', 'Oak/1']);
  });

  it('come from the names of sheets that share a label', async () => {
    const rows = [['Unit', 'Name'], ['1']];

    const roster = await parseBytes(await createWorkbook({ Elm: rows, Oak: rows }));

    expect(listUnits(roster)).toEqual(['Elm/1', 'Oak/1']);
  });

  it('include the property when there are several', async () => {
    const roster = await parseLines(['Property,Building,Unit', 'Elm,A,1', 'Oak,A,1']);

    expect(listUnits(roster)).toEqual(['Elm A/1', 'Oak A/1']);
  });

  it('keep their first spelling', async () => {
    const roster = await parseLines(['Building,Unit', 'Elm,1', 'ELM,2']);

    expect(listUnits(roster)).toEqual(['Elm/1', 'Elm/2']);
  });

  it('are not guessed from a title or a label, and neither are floors', async () => {
    const roster = await parseLines(['Willow House', 'Unit,Name', 'B-304,Ada Obi']);

    expect(roster.units).toMatchObject([{ building: '', label: 'B-304', floor: null }]);
  });

  it('are offered when labels have two parts', async () => {
    const { warnings } = await parseLines(['Unit,Name', '4410-007,Ada Obi']);

    expect(warnings).toMatchObject([{ correction: { title: 'Unit', field: 'buildingAndUnit' } }]);
  });

  it('left blank under two buildings do not merge their units', async () => {
    const roster = await parseLines(['Building,Unit', 'Elm,1', ',2', 'Oak,1', ',2']);

    expect(listSkippedRows(roster)).toEqual([
      [3, 'ambiguous_unit'],
      [5, 'ambiguous_unit'],
    ]);
  });
});

describe('a rent roll with sections', async () => {
  const rows = [
    ['Lease summary for Willow House'],
    ['Apt', 'Tenant', 'Name', 'Monthly', 'Move'],
    [null, null, null, 'Rent', 'In'],
    ['Current Tenants'],
    ['011', 'r00917', 'Ada Obi', 1400, new Date('2025-02-01')],
    ['012', 'VACANT', 'VACANT', 1500],
    ['013', 'ADMIN', 'ADMIN', 0],
    ['Future Tenants', null, null, 1500],
    ['012', 'r00988', 'Bo Park', 1500, new Date('2027-09-01')],
    [null, 'Total', 'Willow House(willow)', 4400],
    ['Summary'],
    ['Vacant Units', null, null, 1500],
  ];
  const roster = await parseBytes(await createWorkbook({ Export: rows }));

  it('creates vacant and admin units, and none from totals', () => {
    expect(listUnits(roster)).toEqual(['/011', '/012', '/013']);
  });

  it('lists residents by name rather than by code', () => {
    expect(listResidents(roster)).toEqual(['/011/Ada Obi', '/012/Bo Park']);
  });

  it('gives a move-in date to the future tenants only', () => {
    expect(roster.residents.map((resident) => resident.moveInDate)).toEqual([null, '2027-09-01']);
  });

  it('does not take the tenant codes for people', () => {
    expect(roster.warnings).toEqual([]);
  });
});

it('skips the people on a sheet of past residents', async () => {
  const workbook = await createWorkbook({
    Residents: [
      ['Unit', 'Name'],
      ['1', 'Ada Obi'],
    ],
    'Past residents': [
      ['Unit', 'Name'],
      ['1', 'Bo Park'],
    ],
  });

  const { skippedRows } = await parseBytes(workbook);

  expect(skippedRows).toMatchObject([{ sheetName: 'Past residents', code: 'past_resident' }]);
});

it('takes a floor from a heading', async () => {
  const roster = await parseLines(['Unit,Name', '2nd floor', 'A,', 'Floor 3', 'B,']);

  expect(roster.units.map((unit) => unit.floor)).toEqual([2, 3]);
});

it.each(['Page 1 of 2', 'Printed on,6/1/2027', '6/1/2027', '12 Units', 'Vacant: 3'])(
  'creates no unit from the footer %s',
  async (footer) => {
    expect(listUnits(await parseLines(['Unit,Name', '1,Ada Obi', footer]))).toEqual(['/1']);
  },
);

it('reports every row that is not blank as a unit, a resident or a skipped row', async () => {
  const cell = fc.constantFrom('', '', '1', '2', 'Elm', 'Ada Obi', 'Past', 'Total', 'VACANT', '&');
  const line = fc
    .array(cell, { minLength: 1, maxLength: 5 })
    .filter((cells) => cells.some(Boolean))
    .map((cells) => cells.join());
  const property = fc.asyncProperty(fc.array(line), async (lines) => {
    const roster = await parseLines(['Unit,Building,Name,Status', '1,,Bo Park,', ...lines]);

    const locations = [...roster.units, ...roster.residents].map((item) => item.location);
    const rowNumbers = [...locations, ...roster.skippedRows].map((item) => item.rowNumber);
    expect(new Set(rowNumbers).size).toBe(lines.length + 1);
  });

  await fc.assert(property, { seed: 1, numRuns: 300, examples: [[['1,,&']]] });
});
