import { createStubApi } from '../stubApi';

const buildEntry = (name, startDate, endDate = null, house = 1) => ({
  id: 1,
  house,
  name,
  startDate,
  endDate,
});

async function getCareer(value) {
  return (await createStubApi(() => ({ value })).api.getBiography(7)).career;
}

it('keeps a break in service that a representation spans', async () => {
  const { commonsPeriods } = await getCareer({
    houseMemberships: [
      buildEntry('Commons', '2010-05-06', '2015-03-30'),
      buildEntry('Commons', '2017-06-08'),
    ],
    representations: [buildEntry('Tarn', '2010-05-06')],
  });

  expect(commonsPeriods.map(({ seats }) => seats)).toEqual([
    [{ name: 'Tarn', start: '2017-06-08', end: null }],
    [{ name: 'Tarn', start: '2010-05-06', end: '2015-03-30' }],
  ]);
});

it('joins a seat to its redrawn successor of the same name, and to no other', async () => {
  const { commonsPeriods } = await getCareer({
    houseMemberships: [buildEntry('Commons', '1997-05-01')],
    representations: [
      buildEntry('St. Aldric', '1997-05-01', '2010-05-06'),
      buildEntry('Aldric West', '2024-07-04'),
      buildEntry('St Aldric', '2010-05-06', '2024-05-30'),
    ],
  });

  expect(commonsPeriods[0].seats).toEqual([
    { name: 'Aldric West', start: '2024-07-04', end: null },
    { name: 'St Aldric', start: '1997-05-01', end: '2024-05-30' },
  ]);
});

it('leaves out a peer’s time and affiliations in the Lords', async () => {
  const career = await getCareer({
    houseMemberships: [
      buildEntry('Commons', '2001-06-07', '2019-11-06'),
      buildEntry('Lords', '2020-09-08', null, 2),
    ],
    partyAffiliations: [
      buildEntry('Crossbench', '2020-09-08'),
      buildEntry('Civic', '2001-06-07', '2020-09-08'),
    ],
  });

  expect(career).toMatchObject({
    commonsPeriods: [{ end: '2019-11-06' }],
    parties: [{ name: 'Civic' }],
  });
});

it('lists the present party above one that was joined and left on the same day', async () => {
  const { parties } = await getCareer({
    houseMemberships: [buildEntry('Commons', '2014-06-05')],
    partyAffiliations: [
      buildEntry('Independent', '2026-01-15', '2026-01-15'),
      buildEntry('Civic', '2026-01-15'),
    ],
  });

  expect(parties.map(({ name }) => name)).toEqual(['Civic', 'Independent']);
});
