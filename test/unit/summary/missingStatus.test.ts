import { getMissingStatus } from '@/summary/missingStatus';

it.each([
  { input: { statuses: [], isPending: true, isOnline: true }, expected: null },
  { input: { statuses: ['loading'], isPending: true, isOnline: true }, expected: 'loading' },
  { input: { statuses: ['loading'], isPending: false, isOnline: true }, expected: 'idle' },
  { input: { statuses: ['loading'], isPending: false, isOnline: false }, expected: 'offline' },
  {
    input: { statuses: ['loading', 'failed'], isPending: true, isOnline: true },
    expected: 'failed',
  },
])('is $expected for $input', ({ input: { statuses, ...state }, expected }) => {
  const gaps = statuses.map((status) => ({ status }));

  expect(getMissingStatus(gaps, state)).toBe(expected);
});
