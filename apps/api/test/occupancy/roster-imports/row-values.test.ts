import { describe, expect, it } from 'vitest';
import { listResidents, listSkippedRows, listUnits, parseLines } from './roster-files';

const parseCell = (title, cell, options) =>
  parseLines([`Unit,Name,${title}`, `1,Ada Obi,"${cell}"`], options);

describe('names', () => {
  it.each([
    ['de la Cruz,  Eva', ['Eva de la Cruz']],
    ['Hall, Jr., Ray', ['Ray Hall Jr.']],
    ["O'HARA, MARY-JO", ["Mary-Jo O'Hara"]],
    ['Ken & Yui Ito', ['Ken Ito', 'Yui Ito']],
    ['Ito, Ken and Yui', ['Ken Ito', 'Yui Ito']],
    ['Obi, Ada; Park, Bo', ['Ada Obi', 'Bo Park']],
    ['Stone & Reed, LLC', ['Stone & Reed, LLC']],
    ['Lisette Model', ['Lisette Model']],
    ['Ken & Mary Jo Ito', ['Ken Ito', 'Mary Jo Ito']],
    ['Leo and Eva de la Cruz', ['Leo de la Cruz', 'Eva de la Cruz']],
    ['Obi, *', ['Obi']],
    ['* Ada Obi**', ['Ada Obi']],
    ['Obi, N/A', ['Obi']],
    ['*', []],
    ['-- Vacant --', []],
  ])('reads %s', async (cell, expectedNames) => {
    const { residents } = await parseLines(['Unit,Name', `1,"${cell}"`]);

    expect(residents.map((resident) => resident.displayName)).toEqual(expectedNames);
  });

  it('merges the contact details of a person listed twice', async () => {
    const lines = ['Unit,Name,Email', '1,Ada Obi,', '1,"OBI, ADA",ada@example.com'];

    expect((await parseLines(lines)).residents).toMatchObject([{ email: 'ada@example.com' }]);
  });
});

describe('contact details', () => {
  it.each([
    'Home: 212-555-0100, Cell: 212-555-0142',
    'Home: 212-555-0100 Mobile: 212-555-0142',
    '212-555-0100 (home) / 212-555-0142 (cell)',
    'Fax: 212-555-0100; Office: 212-555-0142 x12',
    '555-0100 or +1 212 555 0142',
    '2125550142.0',
  ])('selects the best number in %s', async (cell) => {
    expect((await parseCell('Phone', cell)).residents).toMatchObject([{ phone: '+12125550142' }]);
  });

  it('prefers the mobile column', async () => {
    const roster = await parseLines(['Unit,Name,Phone,Cell', '1,Ada Obi,2125550100,2125550142']);

    expect(roster.residents).toMatchObject([{ phone: '+12125550142' }]);
  });

  it('selects the first email address', async () => {
    const roster = await parseCell('Email', 'Ada <ADA@example.com>; obi@example.org');

    expect(roster.residents).toMatchObject([{ email: 'ada@example.com' }]);
  });
});

it.each([
  ['Email', 'ada at example'],
  ['Phone', '2.12556E+09'],
  ['Floor', 'Ground'],
  ['Status', 'Gold'],
  ['Move out', 'soon'],
])('keeps the resident and warns when %s is %s', async (title, cell) => {
  const roster = await parseCell(title, cell);

  expect(listResidents(roster)).toEqual(['/1/Ada Obi']);
  expect(roster.warnings).toMatchObject([{ rowNumber: 2, reason: expect.stringContaining(cell) }]);
});

it.each([
  [',Ada Obi,', 'invalid_unit'],
  ['#REF!,Ada Obi,', 'invalid_unit'],
  ['3-Feb,Ada Obi,', 'invalid_unit'],
  [`${'9'.repeat(21)},Ada Obi,`, 'invalid_unit'],
  ['1,r00917,', 'invalid_name'],
  ['1,,ada@example.com', 'invalid_name'],
  [`1,${'a'.repeat(61)},`, 'invalid_name'],
])('skips the row %s as %s', async (line, expectedCode) => {
  expect(listSkippedRows(await parseLines(['Unit,Name,Email', line]))).toEqual([[2, expectedCode]]);
});

describe('occupancy', () => {
  it.each([
    ['Status', 'Notice-Rented'],
    ['Status', 'EVICTION'],
    ['Status', 'Past due'],
    ['Status', 'Not renewing'],
    ['Status', 'Occupied No Notice'],
    ['Status', 'Not moved out'],
    ['Lease end', '2020-01-31'],
    ['Move out', '2027-06-15'],
    ['Move in', '2027-06-15'],
    ['Move in', '03/04/2020'],
  ])('keeps a resident whose %s is %s', async (title, cell) => {
    expect(listResidents(await parseCell(title, cell))).toEqual(['/1/Ada Obi']);
  });

  it.each([
    ['Status', 'Former', 'past_resident'],
    ['Status', 'Not active', 'past_resident'],
    ['Status', 'Non-current', 'past_resident'],
    ['Status', 'No longer a resident', 'past_resident'],
    ['Status', 'Not occupied', 'vacant'],
    ['Status', 'Future', 'future_resident'],
    ['Status', 'Applicant', 'future_resident'],
    ['Status', 'Model', 'vacant'],
    ['Role', 'Guarantor', 'non_resident'],
    ['Tenant type', 'cosigner', 'non_resident'],
    ['Move out', '6/14/27', 'past_resident'],
    ['Move out', '14.06.2027', 'past_resident'],
    ['Move out', '14-Jun-27', 'past_resident'],
    ['Move out', '46552', 'past_resident'],
  ])('skips a person whose %s is %s, and keeps the unit', async (title, cell, expectedCode) => {
    const roster = await parseCell(title, cell);

    expect(listSkippedRows(roster)).toEqual([[2, expectedCode]]);
    expect(listUnits(roster)).toEqual(['/1']);
  });

  it('keeps a resident on notice past the planned move-out', async () => {
    const roster = await parseLines(['Unit,Name,Status,Move out', '1,Ada Obi,Notice,2027-05-31']);

    expect(listResidents(roster)).toEqual(['/1/Ada Obi']);
  });
});

describe('a future resident', () => {
  const APPLICANT_LINES = ['Unit,Name,Status,Move in', '1,Ada Obi,Applicant,2027-07-01'];

  it.each(['June 16th, 2027', '2027-06-16T00:00:00'])('has the move-in date %s', async (cell) => {
    const { residents } = await parseCell('Move in', cell);

    expect(residents).toMatchObject([{ moveInDate: '2027-06-16' }]);
  });

  it('is skipped while an applicant', async () => {
    expect(listSkippedRows(await parseLines(APPLICANT_LINES))).toEqual([[2, 'applicant']]);
  });

  it('may be an applicant with includesApplicants', async () => {
    const { residents } = await parseLines(APPLICANT_LINES, { includesApplicants: true });

    expect(residents).toMatchObject([{ moveInDate: '2027-07-01' }]);
  });

  it('is a current one if the future row renews their lease', async () => {
    const { residents } = await parseLines([
      'Unit,Name,Status,Move in,Move out',
      '1,Ada Obi,Future,2027-07-01,',
      '1,Ada Obi,Current,2026-07-01,2027-06-30',
    ]);

    expect(residents).toMatchObject([{ moveInDate: null, moveOut: undefined }]);
  });
});

describe('a date whose order decides the result', () => {
  it('is named in a question', async () => {
    const { questions } = await parseCell('Move in', '03/09/2027');

    expect(questions).toEqual([
      {
        code: 'date_order_required',
        reason:
          'Row 2: “03/09/2027” can be read with the month or the day first. Choose how this file writes dates.',
      },
    ]);
  });

  it('follows dateOrder', async () => {
    const roster = await parseCell('Move in', '03/09/2027', { dateOrder: 'day_first' });

    expect(roster.residents).toMatchObject([{ moveInDate: '2027-09-03' }]);
  });

  it('follows the order that another date proves', async () => {
    const lines = ['Unit,Name,Move in', '1,Ada Obi,03/09/2027', '2,Bo Park,01/25/2026'];

    expect(listResidents(await parseLines(lines))).toEqual(['/1/Ada Obi', '/2/Bo Park']);
  });
});
