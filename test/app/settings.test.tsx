import { screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import { DARK_COLORS } from '@/theme/colors';
import { goBack, pressControl, queryControls, searchFor, setMyMp } from '../support/actions';
import { device } from '../support/testDevice';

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

  it('confirms with a toast', async () => {
    await pressControl(/^Clear saved postcode/);

    expect(screen.getByText('Saved postcode cleared.')).toBeOnTheScreen();
  });

  it('keeps My MP', async () => {
    await pressControl(/^Clear saved postcode/);

    await device.launchApp();

    expect(queryControls(/^My MP: Priya Ashworth/)).toHaveLength(1);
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

  it('removes the saved item from the My MP card', async () => {
    await pressControl(/^Clear cache/);

    await goBack();

    expect(queryControls(/^Latest/)).toEqual([]);
  });
});

it('keeps the chosen appearance after a relaunch', async () => {
  await pressControl('Dark');

  await device.launchApp();

  expect(screen.getByText('Find your MP')).toHaveStyle({ color: DARK_COLORS.textPrimary });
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
