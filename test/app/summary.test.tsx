import { screen } from '@testing-library/react-native';

import { pressControl } from '../support/actions';
import { getCardLabels } from '../support/lists';
import { REQUESTS, SERVER_ERROR } from '../support/requests';
import { device } from '../support/testDevice';
import { DAY_MS } from '../support/time';

async function openSummary() {
  await device.launchProfile();
  await pressControl('Summary');
}

beforeEach(() => device.store.setAccount('oneOff'));

it('counts each type, without "No vote recorded"', async () => {
  await openSummary();

  expect(getCardLabels(/^[\w ]+: \d+\.$/)).toEqual([
    'Votes: 13.',
    'Speeches: 12.',
    'Questions: 10.',
    'Bills updated: 1.',
  ]);
});

it('gives its chart a text equivalent', async () => {
  await openSummary();

  expect(
    screen.getByRole('img', { name: /^Activity by day\..* 7 January: 2 items\.$/ }),
  ).toBeOnTheScreen();
});

it('searches for a topic when it is tapped', async () => {
  await openSummary();

  await pressControl(/^bus services, in \d+/);

  expect(screen.getByDisplayValue('bus services')).toBeOnTheScreen();
  expect(getCardLabels()).not.toEqual([]);
});

it('gives no count for a source that did not load', async () => {
  device.parliament.addRule({ match: REQUESTS.speeches, response: SERVER_ERROR });

  await openSummary();

  expect(screen.getByLabelText('Speeches. Not loaded.')).toBeOnTheScreen();
});

it('names the dates that old saved data covers', async () => {
  await device.launchProfile();
  await device.setIsOnline(false);
  jest.setSystemTime(Date.now() + 2 * DAY_MS);

  await openSummary();

  expect(
    screen.getByLabelText(/^Speeches: \d+\. 14 December to 10 January only\.$/),
  ).toBeOnTheScreen();
});
