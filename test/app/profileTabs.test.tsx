import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

import { SAMPLE_MEMBER_IDS } from '../fakes/parliament/sampleMemberIds';
import { pressControl, pressFirstRow, queryControls } from '../support/actions';
import { getCardLabels } from '../support/lists';
import { REQUESTS, SERVER_ERROR } from '../support/requests';
import { device } from '../support/testDevice';
import { DAY_MS } from '../support/time';

async function openTab(tab, memberId) {
  await device.launchProfile(memberId);
  await pressControl(tab);
}

const getHeadings = () => screen.getAllByRole('heading').map((heading) => heading.props.children);

it.each([
  { input: 'Roles & Committees', request: REQUESTS.roles, expected: 'Roles and committees' },
  { input: 'Interests', request: REQUESTS.interests, expected: 'Interests' },
  { input: 'Contact', request: REQUESTS.contact, expected: 'Contact details' },
])(
  'shows a failed $input tab as a retry card, never as empty',
  async ({ input, request, expected }) => {
    device.parliament.addRule({ match: request, response: SERVER_ERROR });

    await openTab(input);

    expect(queryControls(`Try again: ${expected}`)).toHaveLength(1);
    expect(screen.queryByText(/^Nothing recorded/)).toBeNull();
  },
);

describe('Roles & Committees', () => {
  it('lists current roles, then open-ended bill committees, then past roles, by kind', async () => {
    await openTab('Roles & Committees');

    expect(getHeadings().slice(1)).toEqual([
      ...['Current', 'Other posts', 'Committees'],
      ...['No end date recorded', 'Bill committees'],
      ...['Past', 'Opposition posts', 'Committees', 'Bill committees'],
      ...['In the Commons', 'Party history', 'Last election in this seat'],
    ]);
  });

  it('opens a chaired committee’s own page', async () => {
    await openTab('Roles & Committees');

    await pressControl(/^Transport Committee\. Chair\. Since 11 Sept? 2024/);

    expect(openBrowserAsync).toHaveBeenCalledWith(
      expect.stringMatching(/^https:\/\/committees\.parliament\.uk\//),
    );
  });

  it('expands a long group on request', async () => {
    await openTab('Roles & Committees', SAMPLE_MEMBER_IDS.veteran);
    const collapsedCount = screen.getAllByRole('link').length;

    await pressControl(/^Show all/);

    expect(screen.getAllByRole('link').length).toBeGreaterThan(collapsedCount);
  });

  it('says that nothing is recorded in an empty group', async () => {
    await openTab('Roles & Committees', SAMPLE_MEMBER_IDS.quiet);

    expect(screen.getAllByText('Nothing recorded in the parliamentary data.')).toHaveLength(2);
  });

  it('lists each period in the Commons with its seat', async () => {
    await openTab('Roles & Committees', SAMPLE_MEMBER_IDS.veteran);

    expect(getCardLabels(/\. Wexcombe Vale\.$/)).toEqual([
      'Since 12 Dec 2019. Wexcombe Vale.',
      '9 Jun 1983 to 3 May 2017. Wexcombe Vale.',
    ]);
  });

  it('lists each party', async () => {
    await openTab('Roles & Committees', SAMPLE_MEMBER_IDS.veteran);

    expect(getCardLabels(/^(Union Party|Coastal Alliance)\./)).toEqual([
      'Union Party. Since 12 Mar 1987.',
      'Coastal Alliance. 9 Jun 1983 to 12 Mar 1987.',
    ]);
  });

  it('shows the last election with the winner first', async () => {
    await openTab('Roles & Committees');

    expect(getCardLabels(/ votes\. /)[0]).toBe('Priya Ashworth. Civic Party. 22,633 votes. 47.6%.');
  });

  it('requests no election result for a former MP', async () => {
    await openTab('Roles & Committees', SAMPLE_MEMBER_IDS.former);

    expect(device.getRequestUrls(/ElectionResult/)).toEqual([]);
  });

  it('keeps the roles when the election result fails', async () => {
    device.parliament.addRule({ match: /ElectionResult/, response: SERVER_ERROR });

    await openTab('Roles & Committees');

    expect(queryControls(/^(Transport Committee|Try again: The election result)/)).toHaveLength(2);
  });
});

describe('Contact', () => {
  it.each([
    { input: 'Email priya.ashworth@example.org', expected: 'mailto:priya.ashworth@example.org' },
    { input: 'Call 01632 960 118 (casework)', expected: 'tel:01632960118' },
    { input: 'Call 01632 960 119 (diary)', expected: 'tel:01632960119' },
  ])('opens $expected', async ({ input, expected }) => {
    await openTab('Contact');

    await pressControl(input);

    expect(Linking.openURL).toHaveBeenCalledWith(expected);
  });

  it('copies an address', async () => {
    await openTab('Contact');

    await pressControl(/^Copy 4 Corn Street/);

    expect(setStringAsync).toHaveBeenCalledWith('4 Corn Street\nNorthwold');
  });

  it('copies the number, and says so, on a device with no phone app', async () => {
    Linking.canOpenURL.mockResolvedValueOnce(false);
    Linking.openURL.mockRejectedValue(new Error('No handler for tel:'));
    await openTab('Contact');

    await pressControl('Call 020 7946 0142');

    expect(setStringAsync).toHaveBeenCalledWith('020 7946 0142');
    expect(
      screen.getByText('This device has no phone app, so the number was copied.'),
    ).toBeOnTheScreen();
  });

  it('shows "Not recorded." for a missing field', async () => {
    await openTab('Contact');

    expect(screen.getByLabelText('Not recorded. Email.')).toBeOnTheScreen();
  });

  it('opens a draft with blanks for a name and address', async () => {
    await openTab('Contact');

    await pressControl('Write to Priya Ashworth');

    const body = new URL(Linking.openURL.mock.calls[0][0]).searchParams.get('body');
    expect(body).toContain('[Your full name]\r\n[Your full address and postcode]');
  });

  it('opens a message for a number labelled "Text"', async () => {
    await openTab('Contact', SAMPLE_MEMBER_IDS.veteran);

    await pressControl('Text 07700 900 002');

    expect(Linking.openURL).toHaveBeenCalledWith('sms:07700900002');
  });

  it('does not present a former MP’s details', async () => {
    await openTab('Contact', SAMPLE_MEMBER_IDS.lastOfVacantSeat);

    expect(screen.getByText('Graham Pellew is no longer an MP.')).toBeOnTheScreen();
    expect(queryControls(/^(Email|Call|Write)/)).toEqual([]);
  });
});

describe.each([
  { input: 'Contact', openScreen: () => pressControl('Contact') },
  { input: 'Item Detail', openScreen: () => pressFirstRow(/^Speech, /) },
])('Write to, in $input, with several addresses', ({ openScreen }) => {
  const CONSTITUENCY_CHOICE = /^Constituency office\. .*please use the constituency office/;

  beforeEach(async () => {
    await device.launchProfile(SAMPLE_MEMBER_IDS.veteran);
    await openScreen();
    await pressControl(/^Write to/);
  });

  it('shows the record’s note before it opens a draft', () => {
    expect(queryControls(CONSTITUENCY_CHOICE)).toHaveLength(1);
    expect(Linking.openURL).not.toHaveBeenCalled();
  });

  it('opens a draft to the chosen address', async () => {
    await pressControl(CONSTITUENCY_CHOICE);

    expect(Linking.openURL).toHaveBeenCalledWith(
      expect.stringMatching(/^mailto:alistair\.penhallow\.casework@example\.org\?/),
    );
  });

  it('closes on Cancel', async () => {
    await pressControl('Cancel');

    expect(queryControls(CONSTITUENCY_CHOICE)).toEqual([]);
  });
});

it('writes to the saved address offline, however old', async () => {
  await openTab('Contact');
  await device.setIsOnline(false);
  await device.resumeFromBackground(30 * DAY_MS);

  await pressControl('Write to Priya Ashworth');

  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringMatching(/^mailto:priya\.ashworth@/));
});
