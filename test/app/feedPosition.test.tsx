import { fireEvent, screen } from '@testing-library/react-native';

import { addCalendarDays } from '@/model/dates/calendarDate';
import { buildDivision, buildSpeech } from '../fakes/parliament/builders';
import { pressControl } from '../support/actions';
import { getCardLabels, scrollTo } from '../support/lists';
import { device } from '../support/testDevice';

function reportLayout(testId, height) {
  fireEvent(screen.getByTestId(testId), 'layout', { nativeEvent: { layout: { y: 0, height } } });
}

it('shows the newest row of a chip that is chosen while scrolled', async () => {
  const dates = Array.from({ length: 80 }, (_, index) => addCalendarDays('2027-01-09', -index));
  Object.assign(device.parliament.dataset, {
    divisions: dates.map((date) => buildDivision({ date, title: 'Motion' })),
    speeches: dates.slice(0, 5).map((date) => buildSpeech({ date })),
    questions: [],
    bills: [],
  });
  await device.launchProfile();
  await scrollTo(5000);

  await pressControl('Votes');
  // The scroll view reports the offset that the screen has set.
  await scrollTo(0);

  expect(getCardLabels()[0]).toMatch(/^Vote, 9 January 2027/);
});

describe.each([
  { testId: 'leading-content', height: 150 },
  { testId: 'list-status', height: 30 },
])('$testId', ({ testId, height }) => {
  beforeEach(async () => {
    await device.launchProfile();
    reportLayout('leading-content', 150);
    reportLayout('list-status', 30);
    await scrollTo(2000);
  });

  it('keeps its height while it is above the screen', () => {
    expect(screen.getByTestId(testId)).toHaveStyle({ height });
  });

  it('fits its content again at the top', async () => {
    await scrollTo(0);

    expect(screen.getByTestId(testId)).not.toHaveStyle({ height });
  });
});
