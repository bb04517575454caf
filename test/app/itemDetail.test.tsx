import { screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Share } from 'react-native';

import { buildSpeech } from '../fakes/parliament/builders';
import { SAMPLE_MEMBER_IDS } from '../fakes/parliament/sampleMemberIds';
import { pressControl, queryControls } from '../support/actions';
import { getCardLabels, scrollTo } from '../support/lists';
import { REQUESTS, SERVER_ERROR } from '../support/requests';
import { device } from '../support/testDevice';

const OPEN_SPEECH = /^Speech.*Rural Bus Services/;

async function openQuestion(heading) {
  await device.launchProfile();
  await pressControl('Questions', new RegExp(`^Question.*${heading}`));
}

async function openBill() {
  await device.launchProfile();
  await pressControl('Bills', /Community Transport/);
}

describe('a question', () => {
  it('gives the question and the answer each its own author and date', async () => {
    await openQuestion('Dentistry: Northwold');

    expect(screen.getByText('Priya Ashworth asked')).toBeOnTheScreen();
    expect(screen.getByText('5 January 2027')).toBeOnTheScreen();
    expect(screen.getByText('Tom Ellery answered')).toBeOnTheScreen();
    expect(screen.getByText(/Social Care\s8 January 2027$/)).toBeOnTheScreen();
  });

  it.each([
    { input: 'River Wend', expected: 'No answer has been published yet.' },
    { input: 'Social Care: Vacancies', expected: 'This is a holding answer, not the full one.' },
    { input: 'Dental Services: Children', expected: 'This question was withdrawn.' },
    { input: 'Bus Services: Finance', expected: /Corrected \d+ \w+ 20\d\d/ },
  ])('says $expected', async ({ input, expected }) => {
    await openQuestion(input);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('keeps the end of a long answer from a free user', async () => {
    await openQuestion('Dentistry: Northwold');

    expect(screen.queryByText(/counted once/)).toBeNull();
    expect(queryControls(/^Read the whole answer here/)).toHaveLength(1);
  });

  it('keeps the excerpt and offers a retry when the full text fails', async () => {
    device.parliament.addRule({ match: REQUESTS.questionDetail, response: SERVER_ERROR });

    await openQuestion('Dentistry: Northwold');

    expect(screen.getByText(/^To ask the Secretary of State for Health/)).toBeOnTheScreen();
    expect(queryControls('Try again: The full text')).toHaveLength(1);
  });
});

describe('unlocked text', () => {
  beforeEach(() => device.store.setAccount('annual'));

  it('sets a table cell by cell', async () => {
    await openQuestion('Dentistry: Northwold');

    expect(screen.getByText('31,204')).toBeOnTheScreen();
  });

  it('opens a link in the in-app browser', async () => {
    await openQuestion('Pharmacy: Closures');

    await pressControl(/^https:\/\/example\.org\/statistics/);

    expect(openBrowserAsync).toHaveBeenCalledWith(
      'https://example.org/statistics/pharmacy-openings-and-closures',
    );
  });

  it('lists attachments', async () => {
    await openQuestion('Flood Control: Finance');

    expect(queryControls(/^Scheduled repairs by asset/)).toHaveLength(1);
  });

  it('does not make a link of a script URL', async () => {
    device.parliament.dataset.speeches.push(
      buildSpeech({ text: 'See <a href="javascript:run()">this report</a>.' }),
    );
    await device.launchProfile();

    await pressControl(/^Speech.*Village Halls/);

    expect(screen.getByText('See this report.')).toBeOnTheScreen();
    expect(screen.queryByRole('link')).toBeNull();
  });

  it('opens a 213,000-character speech offline after a relaunch', async () => {
    await device.launchProfile(SAMPLE_MEMBER_IDS.veteran);
    await device.setIsOnline(false);
    await device.launchProfile(SAMPLE_MEMBER_IDS.veteran);

    await pressControl('Speeches', /Local Acts \(Repeals\) Bill/);
    await scrollTo(20_000);

    expect(screen.getAllByText(/^.{200,}$/s).length).toBeGreaterThan(5);
  });
});

describe('a bill', () => {
  it('shows its long title and its type', async () => {
    await openBill();

    expect(screen.getByText(/^A Bill to /)).toBeOnTheScreen();
    expect(screen.getByText(/^Private Members' Bill/)).toBeOnTheScreen();
  });

  it('lists its stages in both Houses, with future sittings marked', async () => {
    await openBill();

    expect(getCardLabels(/^(\d\w\w reading|\w+ stage)\. /).slice(-4)).toEqual([
      '3rd reading. Commons · 27 Oct 2026.',
      '1st reading. Lords · 16 Nov 2026.',
      '2nd reading. Lords · 21 Dec 2026.',
      'Committee stage. Lords. Scheduled for 25 Jan 2027 and 15 Feb 2027.',
    ]);
  });

  it('offers a retry when its stages fail', async () => {
    device.parliament.addRule({ match: REQUESTS.billStages, response: SERVER_ERROR });

    await openBill();

    expect(queryControls('Try again: The stages')).toHaveLength(1);
  });
});

it('explains a term in plain English, apart from the record', async () => {
  await openQuestion('Social Care: Vacancies');

  await pressControl('Holding answer');

  expect(
    screen.getByText(/^A short reply saying that the department needs more time/),
  ).toBeOnTheScreen();
  expect(screen.getByText('In plain English. Our words, not the record.')).toBeOnTheScreen();
});

it('shares the speaker, date, title, excerpt and official URL, even when unlocked', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  device.store.setAccount('oneOff');
  await device.launchProfile();

  await pressControl(OPEN_SPEECH, 'Share');

  expect(share.mock.calls[0][0].message.split('\n\n')).toEqual([
    'Priya Ashworth · Speech · 7 January 2027',
    'Rural Bus Services',
    expect.stringMatching(/^“The last bus.{1,287}…”$/),
    expect.stringMatching(/^https:\/\/hansard\.parliament\.uk\//),
  ]);
});

describe('writing about an item', () => {
  it('opens a draft with its title, date and link', async () => {
    await device.launchProfile();

    await pressControl(OPEN_SPEECH, 'Write to Priya Ashworth about this');

    const draft = new URL(Linking.openURL.mock.calls[0][0]);
    expect(draft.pathname).toBe('priya.ashworth@example.org');
    expect(draft.searchParams.get('body')).toMatch(
      /Rural Bus Services\s+7 January 2027\s+https:\/\/hansard/,
    );
  });

  it('is not offered for a former MP', async () => {
    await device.launchProfile(SAMPLE_MEMBER_IDS.lastOfVacantSeat);

    await pressControl(getCardLabels()[0]);

    expect(queryControls('View original record')).toHaveLength(1);
    expect(queryControls(/^Write to/)).toEqual([]);
  });
});
