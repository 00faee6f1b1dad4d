import { describe, expect, it } from 'vitest';
import { parseLines } from './roster-files';

async function listPeople(lines, field = 'email') {
  const { residents } = await parseLines(lines);
  return residents.map((resident) => [resident.displayName, resident[field]]);
}

describe('a column of other residents', () => {
  it.each([
    ['Bo Lee, Cy Lee', ['Bo Lee', 'Cy Lee']],
    ['Bo Lee, Jr., Cy Lee, and Di Roy', ['Bo Lee Jr.', 'Cy Lee', 'Di Roy']],
    ['Lee, Bo', ['Bo Lee']],
    ['Lee, Bo, Roy, Di', ['Bo Lee', 'Di Roy']],
    ['Lee, Bo; Roy, Di', ['Bo Lee', 'Di Roy']],
    ['Lee, Bo & Roy, Di', ['Bo Lee', 'Di Roy']],
  ])('reads %s', async (cell, expectedNames) => {
    const { residents } = await parseLines(['Unit,Name,Other occupants', `1,Ada Obi,"${cell}"`]);

    expect(residents.slice(1).map((resident) => resident.displayName)).toEqual(expectedNames);
  });

  it('does not receive the first person’s second address', async () => {
    const lines = ['Unit,Name,Roommates,Emails', '1,Ada Obi,Bo Lee,x1@example.com x2@example.com'];

    expect(await listPeople(lines)).toEqual([
      ['Ada Obi', 'x1@example.com'],
      ['Bo Lee', null],
    ]);
  });
});

describe('a group of columns per person', () => {
  it.each([
    'Tenant 1,Email 1,Tenant 2,Email 2',
    'NAME1,EMAIL1,NAME2,EMAIL2',
    'Name,Email,Name,Email',
    'Name,Email,2nd Resident,2nd Resident Email',
    'Primary Tenant,Primary Email,Secondary Tenant,Secondary Email',
    'Tenant,Email,Spouse,Spouse Email',
  ])('keeps each address with its person under %s', async (titles) => {
    expect(await listPeople([`Unit,${titles}`, '1,Ada Obi,,Bo Lee,x2@example.com'])).toEqual([
      ['Ada Obi', null],
      ['Bo Lee', 'x2@example.com'],
    ]);
  });

  it('joins each person’s first and last name', async () => {
    const lines = ['Unit,First 1,Last 1,First 2,Last 2', '1,Ada,Obi,Bo,Lee'];

    expect(await listPeople(lines)).toEqual([
      ['Ada Obi', null],
      ['Bo Lee', null],
    ]);
  });

  it('shares the row’s status', async () => {
    const lines = ['Unit,Status,Name 1,Name 2,Email 2', '1,Past,Ada Obi,Bo Lee,bo@example.com'];

    expect(await listPeople(lines)).toEqual([]);
  });

  it('is one person when only the contact columns are numbered', async () => {
    const lines = ['Unit,Name,Email 1,Email 2', '1,Ada Obi,,x2@example.com'];

    expect(await listPeople(lines)).toEqual([['Ada Obi', 'x2@example.com']]);
  });

  it('gives nobody the address of a person whom the file does not name', async () => {
    const lines = ['Unit,Name,Spouse Email', '1,Ada Obi,x2@example.com'];

    expect(await listPeople(lines)).toEqual([['Ada Obi', null]]);
  });
});

describe('a couple in one cell', () => {
  it.each([
    ['yui@example.com; ken@example.com', 'ken@example.com', 'yui@example.com'],
    ['x1@example.com; x2@example.com', 'x1@example.com', 'x2@example.com'],
    ['yito@example.com', null, 'yito@example.com'],
    ['home@example.com', 'home@example.com', null],
    ['ken@example.com; k.ito@example.org', 'ken@example.com', null],
  ])('shares out the addresses %s', async (cell, firstEmail, secondEmail) => {
    expect(await listPeople(['Unit,Name,Emails', `1,Ken & Yui Ito,${cell}`])).toEqual([
      ['Ken Ito', firstEmail],
      ['Yui Ito', secondEmail],
    ]);
  });

  it.each([
    ['212-555-0101; 212-555-0102', '+12125550101', '+12125550102'],
    ['Yui: 212-555-0102', null, '+12125550102'],
    ['Home: 212-555-0100; Cell: 212-555-0101', '+12125550101', null],
  ])('shares out the numbers %s', async (cell, firstPhone, secondPhone) => {
    expect(await listPeople(['Unit,Name,Phones', `1,Ken & Yui Ito,${cell}`], 'phone')).toEqual([
      ['Ken Ito', firstPhone],
      ['Yui Ito', secondPhone],
    ]);
  });
});

describe('a column that is not imported', () => {
  it.each([
    ['Lives with', 'Bo Lee'],
    ['Children', 'bobby'],
    ['Spouse Email', 'bo@example.com'],
  ])('is listed to check if %s holds %s', async (title, cell) => {
    const { warnings } = await parseLines([`Unit,Name,${title}`, `1,Ada Obi,${cell}`]);

    expect(warnings).toMatchObject([{ rowNumber: 1, summary: title }]);
  });

  it.each([
    ['Unit Type', 'One Bedroom'],
    ['Occupants', '3'],
  ])('is not listed if %s holds %s', async (title, cell) => {
    const { warnings } = await parseLines([`Unit,Name,${title}`, `1,Ada Obi,${cell}`]);

    expect(warnings).toEqual([]);
  });
});
