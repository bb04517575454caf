import { createStubApi } from './stubApi';

const createApi = (value) => createStubApi(() => ({ value })).api;

describe('getBiography', () => {
  const houseMemberships = [
    { id: 1, house: 1, startDate: '2005-05-05', endDate: '2019-11-06' },
    { id: 2, house: 2, startDate: '2020-09-01' },
  ];
  const getCommittees = (...entries) =>
    createApi({
      houseMemberships,
      committeeMemberships: entries.map((entry) => ({
        id: 5,
        house: 1,
        name: 'Ferries Committee',
        ...entry,
      })),
    })
      .getBiography(7)
      .then(({ roles }) => roles);

  it.each([
    ['Ferries Committee', 'committee', 'https://committees.parliament.uk/committee/5/'],
    [
      'Consolidation Bills (Joint Committee)',
      'committee',
      'https://committees.parliament.uk/committee/5/',
    ],
    ['Ferries Bill [HL]', 'billCommittee', 'https://members.parliament.uk/member/7/career'],
  ])('classifies %s as %s', async (name, kind, sourceUrl) => {
    expect(await getCommittees({ name })).toMatchObject([{ kind, sourceUrl }]);
  });

  it('gives each period of one committee its own id', async () => {
    const [first, second] = await getCommittees(
      { startDate: '2006-01-01' },
      { startDate: '2012-01-01' },
    );

    expect(first.id).not.toBe(second.id);
  });

  it.each([{ house: 2 }, { house: null, startDate: '2021-01-01' }])(
    'leaves out the Lords role %j',
    async (entry) => {
      expect(await getCommittees(entry)).toEqual([]);
    },
  );

  it.each([
    [
      { name: 'Ferries Bill', startDate: '1929-01-01', endDate: '1929-02-01' },
      { start: null, end: null },
    ],
    [
      { startDate: '2012-01-01', endDate: '2011-01-01' },
      { start: null, end: '2011-01-01' },
    ],
  ])('discards the impossible dates of %j', async (entry, expected) => {
    expect(await getCommittees(entry)).toMatchObject([expected]);
  });

  it('does not read an unrelated object as an empty biography', async () => {
    await expect(createApi({}).getBiography(7)).rejects.toMatchObject({
      failure: { kind: 'malformedBody' },
    });
  });
});

describe('getContactDetails', () => {
  const getDetails = (row) =>
    createApi([{ typeId: 4, type: 'Constituency office', ...row }]).getContactDetails(7);

  it.each([
    [{ line1: 'Constituency Office ' }, null],
    [
      { line1: 'Constituency office', line3: '1 High Street', postcode: 'ZZ1 1ZZ' },
      '1 High Street\nZZ1 1ZZ',
    ],
  ])('builds the address of %j', async (row, expected) => {
    expect((await getDetails(row)).offices).toMatchObject([
      { kind: 'constituency', address: expected },
    ]);
  });

  it('splits and trims email addresses', async () => {
    const { offices } = await getDetails({ email: ' a@example.org; b@example.org ' });

    expect(offices[0].emails).toEqual(['a@example.org', 'b@example.org']);
  });

  it.each([
    [{ isWebAddress: true, line1: ' www.example.org/mp ' }, ['https://www.example.org/mp']],
    [{ isWebAddress: true, line1: 'http://example.org' }, ['http://example.org']],
    [{ isWebAddress: true, line1: 'javascript:alert(1)' }, []],
    [{ isWebAddress: true, line1: '@handle' }, []],
    [{ website: 'https://example.org/form' }, ['https://example.org/form']],
    [{ website: '01632 960001' }, []],
  ])('reads the websites of %j', async (row, expected) => {
    expect((await getDetails(row)).websites.map((website) => website.url)).toEqual(expected);
  });
});
