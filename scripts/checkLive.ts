// Usage: npm run check:live -- [postcode of a backbench MP who votes, speaks and tables questions]
import { createParliamentApi } from '@/api/createParliamentApi';
import { runLiveChecks } from './liveChecks/runLiveChecks';

const DEFAULT_POSTCODE = 'BA1 1AA';

async function checkLive(postcode: string): Promise<void> {
  const results = await runLiveChecks(createParliamentApi({ fetch }), postcode);
  for (const { name, problem } of results) {
    console.log(problem === null ? `pass  ${name}` : `FAIL  ${name}\n      ${problem}`);
  }
  const failureCount = results.filter(({ problem }) => problem !== null).length;
  console.log(`${results.length - failureCount} passed, ${failureCount} failed`);
  process.exitCode = failureCount === 0 ? 0 : 1;
}

void checkLive(process.argv[2] ?? DEFAULT_POSTCODE);
