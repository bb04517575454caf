import { findCurrentPost } from '@/profile/currentPost';

const TODAY = '2027-01-10';
const buildRole = (kind, name, overrides = {}) => ({
  kind,
  name,
  detail: null,
  start: '2024-07-05',
  end: null,
  ...overrides,
});
const findPost = (roles, status = 'current') => findCurrentPost(roles, { status }, TODAY);

it.each([
  {
    input: [
      buildRole('other', 'Leader of the Civic Party'),
      buildRole('government', 'Prime Minister'),
    ],
    expected: 'Prime Minister',
  },
  {
    input: [
      buildRole('government', 'Parliamentary Under-Secretary of State (Ports)'),
      buildRole('government', 'Secretary of State for Wales'),
    ],
    expected: 'Secretary of State for Wales',
  },
  {
    input: [
      buildRole('opposition', 'Opposition Whip'),
      buildRole('opposition', 'Shadow Minister (Ports)'),
    ],
    expected: 'Shadow Minister (Ports)',
  },
  {
    input: [buildRole('committee', 'Ferries Committee', { detail: 'Chair' })],
    expected: 'Chair, Ferries Committee',
  },
])('names $expected', ({ input, expected }) => {
  expect(findPost(input)).toBe(expected);
});

it.each([
  { input: 'a post that has ended', role: buildRole('government', 'Minister', { end: TODAY }) },
  {
    input: 'a post that has not begun',
    role: buildRole('government', 'Minister', { start: '2027-01-11' }),
  },
  { input: 'a committee membership', role: buildRole('committee', 'Ferries Committee') },
  { input: 'a commission membership', role: buildRole('other', 'Member, Ferries Commission') },
  {
    input: 'the chair of a bill committee',
    role: buildRole('billCommittee', 'Ferries Bill', { detail: 'Chair' }),
  },
])('does not name $input', ({ role }) => {
  expect(findPost([role])).toBeNull();
});

it('does not name a former MP’s post that has no end date', () => {
  expect(findPost([buildRole('government', 'Minister')], 'former')).toBeNull();
});
