import { randomBytes } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createResident, createTestCommunity, createUnit } from '../../support/factories';
import { addResident, getHousehold, moveOut } from '../../support/resident-factories';
import { setUpTestApi } from '../../support/set-up-test-api';

const api = await setUpTestApi();

describe('the list of units', async () => {
  const community = await createTestCommunity(api);
  const alder = await createUnit(community, { building: 'Alder', label: '204' });
  const birch = await createUnit(community, { building: 'Birch', label: '301' });
  await createUnit(community, { building: 'Birch', label: '99' });
  await createResident(community, {
    unit: alder,
    displayName: 'Lucía O’Neill',
    email: 'lu.on@example.com',
  });
  await addResident(community, birch, { email: 'hw@example.org', phone: '510 555 0142' });

  async function listHouseholds(query) {
    return (await community.manager.get(`${community.path}/households`).query(query).expect(200))
      .body;
  }

  async function listLabels(query) {
    return (await listHouseholds(query)).items.map((unit) => unit.label);
  }

  it('shows each unit’s residents with their status', async () => {
    expect((await listHouseholds({})).items).toMatchObject([
      { label: '204', residents: [{ displayName: 'Lucía O’Neill', status: 'joined' }] },
      { label: '99', residents: [] },
      { label: '301', residents: [{ displayName: 'Hannah Weiss', status: 'not_invited' }] },
    ]);
  });

  it.each([
    ['alder-204', ['204']],
    ['Apt. #204', ['204']],
    ["  O'NEILL, lucia ", ['204']],
    ['Lu.On@Example.com', ['204']],
    ['weiss', ['301']],
    ['birch weiss', ['301']],
    ['alder weiss', []],
    ['(510) 555-0142', ['301']],
    ['+1 510.555.0142', ['301']],
    ['0015105550142', ['301']],
    ['0142', ['301']],
    ['510', []],
    ['%', []],
    ['\\', []],
  ])('matches the search %j with %j', async (search, expectedLabels) => {
    expect(await listLabels({ search })).toEqual(expectedLabels);
  });

  it.each([
    ['joined', ['204']],
    ['not_joined', ['301']],
    ['vacant', ['99']],
  ])('filters by %s', async (filter, expectedLabels) => {
    expect(await listLabels({ filter })).toEqual(expectedLabels);
  });

  it('counts the units of all pages', async () => {
    expect((await listHouseholds({ limit: 2 })).totalCount).toBe(3);
  });

  it('continues after the cursor', async () => {
    const { nextCursor } = await listHouseholds({ limit: 2 });

    expect(await listLabels({ cursor: nextCursor })).toEqual(['301']);
  });
});

describe('a search of seven or more digits', async () => {
  const community = await createTestCommunity(api);

  async function searchUnitIds(search) {
    const response = await community.manager.get(`${community.path}/households`).query({ search });
    return response.body.items.map((unit) => unit.id);
  }

  it('finds a unit in a building that is named by its street number', async () => {
    const unit = await createUnit(community, { building: '1200', label: '304' });

    expect(await searchUnitIds('1200 304')).toEqual([unit.id]);
  });

  it('finds a unit whose label has a dash', async () => {
    const unit = await createUnit(community, { label: '1401-1402' });

    expect(await searchUnitIds('1401-1402')).toEqual([unit.id]);
  });

  it('finds a phone number typed with a trunk prefix after its country code', async () => {
    const unit = await createUnit(community);
    await addResident(community, unit, { phone: '+442079460958' });

    expect(await searchUnitIds('+44 (0)20 7946 0958')).toEqual([unit.id]);
  });
});

describe('an expected resident', async () => {
  const community = await createTestCommunity(api);
  const { manager, path } = community;

  it('is stored with a normalized email address and phone number', async () => {
    const unit = await createUnit(community);

    await addResident(community, unit, { email: ' Hannah@Example.COM ', phone: '(510) 555-0142' });

    expect((await getHousehold(community, unit)).expectedResidents).toMatchObject([
      { email: 'hannah@example.com', phone: '+15105550142' },
    ]);
  });

  it.each([
    [{ email: 'hannah@' }, { email: 'Enter a valid email address' }],
    [{ phone: '12' }, { phone: 'Enter a valid phone number' }],
  ])('is refused with %o', async (fields, expectedErrors) => {
    const unit = await createUnit(community);

    const response = await manager.post(`${path}/units/${unit.id}/expected-residents`, {
      displayName: 'Hannah',
      ...fields,
    });

    expect(response.body.fieldErrors).toEqual(expectedErrors);
  });

  it('fits the search indexes with the longest name, address and unit name', async () => {
    // NFKD expands U+FDFA to 33 bytes, more than any other character.
    const name = '\ufdfa'.repeat(60);
    const unit = await createUnit(community, { building: name, label: name.slice(0, 20) });
    const email = `${randomBytes(121).toString('hex')}@example.com`;

    const resident = await addResident(community, unit, {
      displayName: name,
      email,
      phone: '5105550142',
    });

    expect(resident).toMatchObject({ displayName: name, email });
  });

  it('cannot be listed twice in a unit', async () => {
    const unit = await createUnit(community);
    await addResident(community, unit);

    const response = await manager.post(`${path}/units/${unit.id}/expected-residents`, {
      displayName: 'WEISS, Hannah',
    });

    expect(response.body.code).toBe('already_listed');
  });

  it.each([
    ['patch', { displayName: 'Hannah Berg' }, { displayName: 'Hannah Berg' }],
    ['patch', { phone: '' }, { phone: null }],
    ['patch', {}, {}],
    ['put', { displayName: 'Hannah Weiss' }, { email: null, phone: null }],
  ])('answers a %s of %j by changing only %j', async (method, input, expectedChanges) => {
    const details = { displayName: 'Hannah Weiss', email: 'hw@example.org', phone: '+15105550142' };
    const resident = await addResident(community, await createUnit(community), details);

    const response = await manager[method](resident.path, input);

    expect(response.body).toMatchObject({ ...details, ...expectedChanges });
  });

  it('can be someone who once moved out', async () => {
    const resident = await createResident(community, { displayName: 'Hannah Weiss' });
    await moveOut(community, resident);

    await addResident(community, resident.unit);

    expect((await getHousehold(community, resident.unit)).expectedResidents).toMatchObject([
      { status: 'not_invited' },
    ]);
  });

  it('is out of reach of another community’s manager', async () => {
    const unit = await createUnit(community);
    const { id } = await addResident(community, unit);
    const otherCommunity = await createTestCommunity(api);
    const input = { displayName: 'Eve' };

    const responses = await Promise.all([
      otherCommunity.manager.get(`${otherCommunity.path}/households/${unit.id}`),
      otherCommunity.manager.post(
        `${otherCommunity.path}/units/${unit.id}/expected-residents`,
        input,
      ),
      otherCommunity.manager.post(`${otherCommunity.path}/invite-letters`, { unitId: unit.id }),
      otherCommunity.manager.put(`${otherCommunity.path}/expected-residents/${id}`, input),
      otherCommunity.manager.patch(`${otherCommunity.path}/expected-residents/${id}`, input),
      otherCommunity.manager.post(`${otherCommunity.path}/expected-residents/${id}/invite`),
      otherCommunity.manager.delete(`${otherCommunity.path}/expected-residents/${id}`),
    ]);

    expect(responses.map(({ status }) => status)).toEqual([404, 404, 404, 404, 404, 404, 404]);
  });
});
