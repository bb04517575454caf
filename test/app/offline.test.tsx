import { screen } from '@testing-library/react-native';

import { buildSpeech } from '../fakes/parliament/builders';
import { pressControl, queryControls, searchFor, setMyMp } from '../support/actions';
import { getCardLabels, readWholeList } from '../support/lists';
import { REQUESTS } from '../support/requests';
import { device } from '../support/testDevice';
import { DAY_MS, HOUR_MS } from '../support/time';

const CONNECT_MESSAGE = 'Connect to the internet to look up MPs.';
const OFFLINE_BANNER = 'Offline — showing saved data from 10 January 2027';

/** Relaunches on the profile after `durationMs`, and forgets the earlier requests. */
async function relaunchAfter(durationMs) {
  device.closeAppFor(durationMs);
  await device.launchProfile();
}

describe('with nothing saved', () => {
  beforeEach(() => device.setIsOnline(false));

  it('asks for a connection on a lookup', async () => {
    await device.launchApp();

    await searchFor('Postcode', 'NW9 4ZZ');

    expect(screen.getByText(CONNECT_MESSAGE)).toBeOnTheScreen();
  });

  it('asks for a connection on a link, and loads on reconnecting', async () => {
    await device.launchProfile();
    expect(screen.getByText(CONNECT_MESSAGE)).toBeOnTheScreen();

    await device.setIsOnline(true);

    expect(getCardLabels()).not.toEqual([]);
  });
});

describe('an offline relaunch on the following day', () => {
  beforeEach(async () => {
    await device.launchApp();
    await searchFor('Postcode', 'NW9 4ZZ');
    await device.setIsOnline(false);
    jest.setSystemTime(Date.now() + DAY_MS + HOUR_MS);
    await device.launchApp();
    await searchFor('Postcode', 'nw94zz');
  });

  it('shows the saved votes under the banner', async () => {
    await pressControl('Votes');

    expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
    expect((await readWholeList()).length).toBeGreaterThan(55);
  });

  it.each([
    { input: 'Roles & Committees', expected: 'Transport Committee' },
    { input: 'Interests', expected: 'Fenside Pharmacy Ltd' },
    { input: 'Contact', expected: 'priya.ashworth@example.org' },
  ])('shows the $input tab, which was never opened', async ({ input, expected }) => {
    await pressControl(input);

    expect(screen.getByText(expected)).toBeOnTheScreen();
    expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
  });

  it('shows a saved speech under the banner', async () => {
    await pressControl(/^Speech.*Rural Bus Services/);

    expect(screen.getByText(/^The last bus from Eastmere/)).toBeOnTheScreen();
    expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
  });

  it('refreshes on reconnecting', async () => {
    device.parliament.dataset.speeches.push(buildSpeech({ title: 'Village Halls' }));

    await device.setIsOnline(true);

    expect(getCardLabels()[0]).toContain('Village Halls');
    expect(screen.queryByText(/^Offline/)).toBeNull();
  });
});

describe('the cache', () => {
  beforeEach(() => device.launchProfile());

  it('answers a relaunch within 6 hours with no request', async () => {
    await relaunchAfter(5.9 * HOUR_MS);

    expect(getCardLabels()).not.toEqual([]);
    expect(device.getRequestUrls()).toEqual([]);
  });

  it('refetches activity, but not the profile, after 6 hours', async () => {
    await relaunchAfter(6.1 * HOUR_MS);

    expect(device.getRequestUrls(REQUESTS.bills)).toHaveLength(1);
    expect(device.getRequestUrls(/members-api/)).toEqual([]);
  });

  it('refetches the profile after 24 hours', async () => {
    await relaunchAfter(24.1 * HOUR_MS);

    expect(device.getRequestUrls(REQUESTS.member)).toHaveLength(1);
  });

  it('shows stale data at once while it refreshes', async () => {
    device.parliament.setCondition('slow');

    await relaunchAfter(2 * DAY_MS);

    expect(getCardLabels()[0]).toContain('Bus Services Bill: Third Reading');
  });

  it('refreshes what is stale on returning to the foreground', async () => {
    device.parliament.dataset.speeches.push(buildSpeech({ title: 'Village Halls' }));

    await device.resumeFromBackground(7 * HOUR_MS);

    expect(getCardLabels()[0]).toContain('Village Halls');
  });

  it('refetches a corrupt entry alone', async () => {
    const billKey = [...device.storage.rows.keys()].find((key) => key.includes('/900001/bill/'));
    device.storage.rows.set(billKey, '{"key":');

    await relaunchAfter(0);

    expect(device.getRequestUrls()).toEqual([expect.stringMatching(REQUESTS.bills)]);
  });
});

describe('when cache writes fail', () => {
  beforeEach(async () => {
    device.storage.failWrites('cache/');
    await device.launchProfile();
  });

  it('the screen keeps its data', () => {
    expect(getCardLabels()).not.toEqual([]);
  });

  it('My MP survives an offline relaunch', async () => {
    await setMyMp();
    await device.setIsOnline(false);

    await device.launchApp();

    expect(queryControls(/^My MP: Priya Ashworth/)).toHaveLength(1);
  });
});

it('says so when My MP cannot be saved', async () => {
  await device.launchProfile();
  device.storage.failWrites('user/');

  await setMyMp();

  expect(screen.getByText(/^That change could not be saved/)).toBeOnTheScreen();
});
