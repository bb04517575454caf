import { mapActivityTypes } from '@/model/activity/activity';
import { explainZeros } from '@/summary/zeroNotes';

const range = { startDate: '2026-12-12', endDate: '2027-01-10' };
const MEMBER = {
  party: 'Civic Party',
  status: 'current',
  latestService: { startDate: '2019-12-12', endDate: null },
};
const MINISTER_ROLE = {
  kind: 'government',
  name: 'Minister of State',
  start: '2024-07-08',
  end: null,
};

function explain({
  zeroTypes,
  member = MEMBER,
  roles = [],
  extent = 'complete',
  hasDivisions = true,
}) {
  const counts = mapActivityTypes((type) => (zeroTypes.includes(type) ? 0 : 1));
  const coverage = mapActivityTypes((type) => ({ type, extent }));
  return explainZeros({ counts, coverage }, { member, roles, range, hasDivisions });
}

it('explains a Sinn Féin MP’s zeros once', () => {
  const member = { ...MEMBER, party: 'Sinn Féin' };

  expect(explain({ zeroTypes: ['vote', 'speech', 'question'], member })).toEqual([
    expect.stringMatching(/^Sinn Féin MPs do not take their seats/),
  ]);
});

it('explains the Speaker’s zero votes without their roles', () => {
  const member = { ...MEMBER, party: 'Speaker' };

  expect(explain({ zeroTypes: ['vote'], member })).toEqual([
    expect.stringMatching(/^The Speaker does not vote/),
  ]);
});

it('explains a minister’s zero questions', () => {
  expect(explain({ zeroTypes: ['question'], roles: [MINISTER_ROLE] })).toEqual([
    expect.stringMatching(/^Ministers/),
  ]);
});

it.each([
  { name: 'a past minister', input: { ...MINISTER_ROLE, end: '2026-09-05' } },
  { name: 'an envoy', input: { ...MINISTER_ROLE, name: 'Special Envoy for Ferries' } },
  { name: 'a shadow minister', input: { ...MINISTER_ROLE, kind: 'opposition' } },
])('gives no reason for the zero questions of $name', ({ input }) => {
  expect(explain({ zeroTypes: ['question'], roles: [input] })).toEqual([]);
});

it('gives no reason for zero votes that nothing explains', () => {
  expect(explain({ zeroTypes: ['vote'] })).toEqual([]);
});

it('does not say that the Commons held no votes when some dates are not loaded', () => {
  expect(explain({ zeroTypes: ['vote'], hasDivisions: false, extent: 'partial' })).toEqual([]);
});

it('does not say that the Commons held no votes when the member was just elected', () => {
  const member = { ...MEMBER, latestService: { startDate: '2027-01-07', endDate: null } };

  expect(explain({ zeroTypes: ['vote'], hasDivisions: false, member })).toEqual([]);
});
