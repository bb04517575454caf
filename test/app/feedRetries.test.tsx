import { screen } from '@testing-library/react-native';

import { SAMPLE_MEMBER_IDS } from '../fakes/parliament/sampleMemberIds';
import { goBack, pressControl, queryControls, searchFor, setMyMp } from '../support/actions';
import { REQUESTS, SERVER_ERROR } from '../support/requests';
import { device } from '../support/testDevice';
import { advanceTime, DAY_MS } from '../support/time';

async function advanceBySeconds(secondCount) {
  for (let second = 0; second < secondCount; second += 3) await advanceTime(3000);
}

async function saveMyMp() {
  await device.launchApp();
  await searchFor('Postcode', 'NW9 4ZZ');
  await setMyMp();
  await goBack();
}

describe('two sources that fail nine seconds apart', () => {
  function failSlowly() {
    device.parliament.addRule({ match: REQUESTS.speeches, delayMs: Infinity });
    device.parliament.addRule({ match: REQUESTS.questions, delayMs: 6000, response: SERVER_ERROR });
  }

  it('are requested once on Home', async () => {
    await saveMyMp();
    device.closeAppFor(DAY_MS);
    failSlowly();

    await device.launchApp();
    await advanceBySeconds(45);

    expect(device.getRequestUrls(REQUESTS.speeches)).toHaveLength(1);
    expect(device.getRequestUrls(REQUESTS.questions)).toHaveLength(1);
  });

  it('are requested once on a profile with no recent item', async () => {
    device.parliament.dataset.divisions = [];
    failSlowly();

    await device.launchProfile(SAMPLE_MEMBER_IDS.quiet);
    await advanceBySeconds(45);

    expect(device.getRequestUrls(REQUESTS.speeches)).toHaveLength(1);
    expect(device.getRequestUrls(REQUESTS.questions)).toHaveLength(1);
  });
});

it('keeps a retry card in place when the first activity arrives late', async () => {
  device.parliament.addRule({ match: /./, delayMs: 6000 });
  device.parliament.addRule({ match: REQUESTS.speeches, delayMs: 0, response: SERVER_ERROR });

  await device.launchProfile();
  await advanceBySeconds(15);

  expect(queryControls('Try again: Speeches')).toHaveLength(1);
  expect(device.getRequestUrls(REQUESTS.speeches)).toHaveLength(1);
});

it('repeats a failed request of a bookmark on returning to Home', async () => {
  await device.launchProfile();
  await pressControl(/^Bookmark/);
  device.closeAppFor(DAY_MS);
  device.parliament.addRule({ match: REQUESTS.speeches, count: 1, response: SERVER_ERROR });
  await device.launchApp();
  await advanceBySeconds(9);
  expect(screen.getByText('Could not be updated.')).toBeOnTheScreen();

  await pressControl('Settings');
  await goBack();

  expect(screen.queryByText('Could not be updated.')).toBeNull();
});
