import { createParliamentApi } from '@/api/createParliamentApi';
import { MAX_MATCH_COUNT } from '@/api/members/membersApi';
import { installFixedClock } from './fixedClock';
import { createStubApi, sliceRows } from './stubApi';

const LORDS = { house: 2, membershipFrom: 'Life peer', membershipStartDate: '2020-09-01T00:00:00' };

function buildMember(id, membership = {}, fields = {}) {
  const latestHouseMembership = {
    house: 1,
    membershipFrom: 'Northwold',
    membershipFromId: 3,
    membershipStartDate: '2010-05-06T00:00:00',
    ...membership,
  };
  return { value: { id, nameDisplayAs: 'Ada Example', latestHouseMembership, ...fields } };
}

function createSearchApi(rows) {
  return createStubApi((url) => ({ items: sliceRows(rows, url), totalResults: rows.length }));
}

installFixedClock();

describe('getMember', () => {
  it('maps a sitting MP in one request', async () => {
    const fields = {
      latestParty: { name: 'Civic', backgroundColour: 'AA0011' },
      thumbnailUrl: 'x',
    };
    const { api, urls } = createStubApi(() => buildMember(7, {}, fields));

    expect(await api.getMember(7)).toEqual({
      id: 7,
      displayName: 'Ada Example',
      party: 'Civic',
      partyColor: '#aa0011',
      constituencyId: 3,
      constituencyName: 'Northwold',
      thumbnailUrl: 'https://members-api.parliament.uk/api/Members/7/Thumbnail',
      status: 'current',
      latestService: { startDate: '2010-05-06', endDate: null },
      peerSince: null,
      lastFetched: Date.now(),
    });
    expect(urls).toHaveLength(1);
  });

  it('gives null for a missing party and thumbnail', async () => {
    const { api } = createStubApi(() =>
      buildMember(7, {}, { latestParty: null, thumbnailUrl: '' }),
    );

    expect(await api.getMember(7)).toMatchObject({
      party: null,
      partyColor: null,
      thumbnailUrl: null,
    });
  });

  it('does not read an invalid end date as a sitting MP', async () => {
    const { api } = createStubApi(() => buildMember(7, { membershipEndDate: 'unknown' }));

    await expect(api.getMember(7)).rejects.toMatchObject({ failure: { kind: 'malformedBody' } });
  });

  it('returns null for an unknown id', async () => {
    const { api } = createStubApi(() => new Response('Not found', { status: 404 }));

    expect(await api.getMember(7)).toBeNull();
  });

  it('does not report a server error as an unknown id', async () => {
    const { api } = createStubApi(() => new Response('', { status: 500 }));

    await expect(api.getMember(7)).rejects.toMatchObject({ failure: { status: 500 } });
  });

  function getPeer(biography) {
    const peer = buildMember(7, LORDS, {
      latestParty: { name: 'Crossbench', backgroundColour: '999999' },
    });
    return createStubApi((url) =>
      url.pathname.endsWith('Biography') ? { value: biography } : peer,
    ).api.getMember(7);
  }

  it('describes a peer by their last seat and their party at that time', async () => {
    const member = await getPeer({
      houseMemberships: [
        { id: 2, house: 2, startDate: '2020-09-01' },
        { id: 1, house: 1, startDate: '2005-05-05', endDate: '2019-11-06' },
      ],
      representations: [
        { id: 2, house: 1, name: 'Old Wold', startDate: '2005-05-05', endDate: '2010-05-06' },
        { id: 3, house: 1, name: 'Northwold', startDate: '2010-05-06', endDate: '2019-11-06' },
      ],
      partyAffiliations: [
        { id: 6, name: 'Crossbench', startDate: '2019-11-06' },
        { id: 5, name: 'Civic', startDate: '2005-05-05', endDate: '2019-11-06' },
      ],
    });

    expect(member).toMatchObject({
      status: 'former',
      party: 'Civic',
      partyColor: null,
      constituencyName: 'Northwold',
      latestService: { startDate: '2005-05-05', endDate: '2019-11-06' },
      peerSince: '2020-09-01',
    });
  });

  it('returns null for a peer who never sat in the Commons', async () => {
    expect(await getPeer({ houseMemberships: [{ id: 2, house: 2 }] })).toBeNull();
  });
});

describe('searchMembers', () => {
  const buildMembers = (count) => Array.from({ length: count }, (_, id) => buildMember(id));

  it('fetches every page', async () => {
    const { api } = createSearchApi(buildMembers(MAX_MATCH_COUNT));

    expect(await api.searchMembers('a')).toHaveLength(MAX_MATCH_COUNT);
  });

  it('stops after one request when too many match', async () => {
    const { api, urls } = createSearchApi(buildMembers(MAX_MATCH_COUNT + 1));

    expect(await api.searchMembers('a')).toBe('tooMany');
    expect(urls).toHaveLength(1);
  });

  it('lists sitting MPs, then former MPs, and no peers', async () => {
    const former = buildMember(1, {
      membershipEndDate: '2024-05-30',
      membershipStatus: { statusIsActive: true },
    });
    const { api } = createSearchApi([former, buildMember(2, LORDS), buildMember(3)]);

    expect(await api.searchMembers('a')).toMatchObject([
      { id: 3, status: 'current' },
      { id: 1, status: 'former' },
    ]);
  });
});

describe('seats', () => {
  it('asks the platform not to cache the search', async () => {
    const fetch = jest.fn(async () => new Response('{"items":[],"totalResults":0}'));

    await createParliamentApi({ fetch }).searchSeats('ZZ1 1ZZ');

    expect(fetch.mock.calls[0][1].headers['Cache-Control']).toBe('no-store');
  });

  it('reports a vacant seat, and does not report a malformed one as vacant', async () => {
    const { api } = createSearchApi([
      { value: { id: 1, name: 'Northwold', currentRepresentation: null } },
      { value: { id: 2, name: 'Southwold', currentRepresentation: { member: {} } } },
    ]);

    expect(await api.searchSeats('wold')).toEqual([{ id: 1, name: 'Northwold', member: null }]);
  });

  it('returns no last member for a seat without representations', async () => {
    expect(await createStubApi(() => ({ value: [] })).api.getLastMemberOfSeat(1)).toBeNull();
  });

  it('does not name an earlier member when the last one is malformed', async () => {
    const { api } = createStubApi(() => ({ value: [{ member: {} }, { member: buildMember(7) }] }));

    await expect(api.getLastMemberOfSeat(1)).rejects.toMatchObject({
      failure: { kind: 'malformedBody' },
    });
  });
});

it("returns the member's own Commons periods, newest first", async () => {
  const houseMembershipHistory = [
    { house: 1, membershipStartDate: '2005-05-05', membershipEndDate: '2010-04-12' },
    { house: 1, membershipStartDate: '2015-05-07', membershipEndDate: '2019-11-06' },
    LORDS,
  ];
  const { api } = createStubApi(() =>
    [7, 8].map((id) => ({ value: { id, houseMembershipHistory } })),
  );

  expect(await api.getServicePeriods(7)).toEqual([
    { startDate: '2015-05-07', endDate: '2019-11-06' },
    { startDate: '2005-05-05', endDate: '2010-04-12' },
  ]);
});
