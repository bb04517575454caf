import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

import { getMemberRecord } from '../fakes/parliament/membership';
import { SAMPLE_MEMBER_IDS } from '../fakes/parliament/sampleMemberIds';
import { pressControl, queryControls } from '../support/actions';
import { getCardLabels, scrollTo } from '../support/lists';
import { REQUESTS, SERVER_ERROR } from '../support/requests';
import { device } from '../support/testDevice';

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
});

describe('Interests', () => {
  it('nests each dated payment under its payer', async () => {
    await openTab('Interests');

    expect(getCardLabels(/^(Role, work|Payment)/).slice(0, 2)).toEqual([
      expect.stringContaining('Payer: Fenside Pharmacy Ltd'),
      'Payment: £240. Received on: 7 December 2026. Hours: 8 hrs. Registered 7 December 2026.',
    ]);
  });

  it('says that nothing is recorded under an empty category', async () => {
    getMemberRecord(device.parliament.dataset, SAMPLE_MEMBER_IDS.main).interestCategories = [
      {
        name: '1. Employment and earnings',
        interests: [{ lines: ['Payer: Fenside Pharmacy Ltd'] }],
      },
      { name: '4. Visits outside the UK', interests: [] },
    ];

    await openTab('Interests');

    expect(screen.getByRole('heading', { name: '4. Visits outside the UK' })).toBeOnTheScreen();
    expect(screen.getByText('Nothing recorded in the parliamentary data.')).toBeOnTheScreen();
  });

  it('opens the register from an entry', async () => {
    await openTab('Interests');

    await pressControl(/Fenside Pharmacy/);

    expect(openBrowserAsync).toHaveBeenCalledWith(
      'https://members.parliament.uk/member/900001/registeredinterests',
    );
  });

  it('mounts only a screenful of hundreds of entries', async () => {
    await openTab('Interests', SAMPLE_MEMBER_IDS.veteran);

    await scrollTo(20_000);

    expect(screen.getAllByRole('link').length).toBeLessThan(60);
  });

  it('does not show the Lords register for a peer', async () => {
    await openTab('Interests', SAMPLE_MEMBER_IDS.peerFormerMp);

    expect(screen.getByText('The Lords keep their own register of interests.')).toBeOnTheScreen();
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

  it('does not present a former MP’s details', async () => {
    await openTab('Contact', SAMPLE_MEMBER_IDS.lastOfVacantSeat);

    expect(screen.getByText('Graham Pellew is no longer an MP.')).toBeOnTheScreen();
    expect(queryControls(/^(Email|Call|Write)/)).toEqual([]);
  });
});
