import { screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import { DARK_COLORS } from '@/theme/colors';
import { goBack, pressControl, queryControls, searchFor, setMyMp } from '../support/actions';
import { device } from '../support/testDevice';

const readStoredState = (key) => JSON.parse(device.storage.rows.get(key)).state;

beforeEach(async () => {
  await device.launchApp();
  await searchFor('Postcode', 'NW9 4ZZ');
  await setMyMp();
  await goBack();
  await pressControl('Settings');
});

describe('Clear saved postcode', () => {
  it('leaves the postcode in no stored key or value', async () => {
    const getStoredText = () => JSON.stringify([...device.storage.rows]);
    expect(getStoredText()).toContain('NW9 4ZZ');

    await pressControl(/^Clear saved postcode/);

    expect(getStoredText()).not.toMatch(/NW9\W*4ZZ/i);
  });

  it('keeps My MP', async () => {
    await pressControl(/^Clear saved postcode/);

    await device.launchApp();

    expect(queryControls(/^My MP: Priya Ashworth/)).toHaveLength(1);
  });
});

describe('Clear recent lookups', () => {
  it('shows how many are saved', () => {
    expect(queryControls('Clear recent lookups. 1 saved.')).toHaveLength(1);
  });

  it('removes them from storage', async () => {
    expect(readStoredState('user/lookups').lookups).toHaveLength(1);

    await pressControl(/^Clear recent lookups/);

    expect(readStoredState('user/lookups').lookups).toEqual([]);
  });

  it('keeps My MP', async () => {
    await pressControl(/^Clear recent lookups/);

    expect(readStoredState('user/myMp').myMp.member.displayName).toBe('Priya Ashworth');
  });
});

describe('Clear viewing history', () => {
  it('removes the viewed items from storage', async () => {
    expect(readStoredState('user/visits').visits).toHaveLength(1);

    await pressControl(/^Clear viewing history/);

    expect(readStoredState('user/visits').visits).toEqual([]);
  });

  it('keeps the recent lookups', async () => {
    await pressControl(/^Clear viewing history/);

    expect(readStoredState('user/lookups').lookups).toHaveLength(1);
  });
});

describe('Clear cache', () => {
  it('shows the size of the cache', () => {
    expect(screen.getByText(/^[1-9]\d+ KB saved for offline use$/)).toBeOnTheScreen();
  });

  it('deletes saved activity and keeps user data', async () => {
    await pressControl(/^Clear cache/);

    const keys = [...device.storage.rows.keys()];
    expect(keys.filter((key) => key.includes('activity'))).toEqual([]);
    expect(keys).toContain('user/myMp');
  });

  it('leaves the My MP card with no saved activity', async () => {
    await device.setIsOnline(false);
    await pressControl(/^Clear cache/);

    await goBack();

    expect(screen.getByText('Their activity is not saved on this device.')).toBeOnTheScreen();
  });
});

it.each([
  { input: /^Clear saved postcode/, expected: 'Saved postcode cleared.' },
  { input: /^Clear recent lookups/, expected: 'Recent lookups cleared.' },
  { input: /^Clear viewing history/, expected: 'Viewing history cleared.' },
  { input: /^Clear cache/, expected: 'Cache cleared.' },
])('confirms with "$expected"', async ({ input, expected }) => {
  await pressControl(input);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it.each([/^Clear saved postcode/, /^Clear recent lookups/, /^Clear viewing history/])(
  'reports a failed write after %s',
  async (name) => {
    device.storage.failWrites('user/');

    await pressControl(name);

    expect(screen.getByText(/could not be cleared\. Try again\.$/)).toBeOnTheScreen();
  },
);

it('lists the sources in the privacy policy', async () => {
  await pressControl('Privacy policy');

  expect(
    screen.getByText(/Hansard \(speeches and debates\).*Register of Interests/),
  ).toBeOnTheScreen();
});

it('keeps the chosen appearance after a relaunch', async () => {
  await pressControl('Dark');

  await device.launchApp();

  expect(screen.getByText('Backbench')).toHaveStyle({ color: DARK_COLORS.textPrimary });
});

it('links the licence statement to the licence', async () => {
  await pressControl(
    /Contains Parliamentary information licensed under the Open Parliament Licence v3\.0\./,
  );

  expect(openBrowserAsync).toHaveBeenCalledWith(expect.stringContaining('open-parliament-licence'));
});

it.each([/^Backbench is independent/, /CC BY 3\.0/, /Version 1\.0\.0/])('states %s', (text) => {
  expect(screen.getByText(text)).toBeOnTheScreen();
});
