import { createStubApi } from '../stubApi';

const getResult = (body) => createStubApi(() => body).api.getElectionResult(5);
const buildBody = (overrides) => ({ value: { electionDate: '2024-07-04T00:00:00', ...overrides } });

it.each([
  { input: 'HTTP 404', body: new Response('', { status: 404 }) },
  { input: 'a notional result', body: buildBody({ isNotional: true }) },
])('has no result for $input', async ({ body }) => {
  expect(await getResult(body)).toBeNull();
});

it.each([
  { input: 'HTTP 500', body: new Response('', { status: 500 }), expected: 'httpStatus' },
  {
    input: 'a malformed candidate',
    body: buildBody({
      candidates: [
        { name: 'A', votes: null },
        { name: 'B', votes: 5 },
      ],
    }),
    expected: 'malformedBody',
  },
])('rejects for $input', async ({ body, expected }) => {
  await expect(getResult(body)).rejects.toMatchObject({ failure: { kind: expected } });
});
