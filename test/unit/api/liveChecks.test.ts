import { createParliamentApi } from '@/api/createParliamentApi';
import { runLiveChecks } from '../../../scripts/liveChecks/runLiveChecks';
import { createFakeParliament } from '../../fakes/parliament/createFakeParliament';
import { SAMPLE_POSTCODES } from '../../fakes/parliament/samplePostcodes';
import { installFixedClock } from './fixedClock';

async function getFailures(api, postcode = SAMPLE_POSTCODES.main) {
  return (await runLiveChecks(api, postcode)).filter(({ problem }) => problem !== null);
}

installFixedClock();

it('passes against the fake', async () => {
  expect(await getFailures(createFakeParliament().api)).toEqual([]);
});

it('stops when the lookup fails', async () => {
  const results = await runLiveChecks(createFakeParliament().api, SAMPLE_POSTCODES.unknown);

  expect(results).toMatchObject([{ problem: expect.stringContaining('exactly one seat') }]);
});

it.each([
  {
    parameter: 'MemberId',
    expected: ['The register has dated interests with fields', 'Bills are filtered by member'],
  },
  { parameter: 'expandMember', expected: ['An answer names its minister'] },
  { parameter: 'searchTerm', expected: ['A question search matches a phrase'] },
])('detects a source that ignores $parameter', async ({ parameter, expected }) => {
  const fake = createFakeParliament();
  const api = createParliamentApi({
    fetch: (address, init) => {
      const url = new URL(address);
      url.searchParams.delete(parameter);
      return fake.fetch(url.href, init);
    },
  });

  expect((await getFailures(api)).map(({ name }) => name)).toEqual(expected);
});
