import { screen } from '@testing-library/react-native';

import { buildDivision } from '../fakes/parliament/builders';
import { SAMPLE_MEMBER_IDS } from '../fakes/parliament/sampleMemberIds';
import { pressControl, queryControls } from '../support/actions';
import { getCardLabels, MINIMUM_VIEW_TIME_MS, scrollTo } from '../support/lists';
import { SERVER_ERROR } from '../support/requests';
import { device } from '../support/testDevice';
import { advanceTime, DAY_MS } from '../support/time';

const SUBJECT_REQUEST = /SearchTerm|Amendments|debates\/debate|search\/divisions/;
const HEADING = 'Evening services in rural areas';

describe('a card that is shared', () => {
  beforeEach(() => device.launchProfile());

  it('holds one bill’s votes of a day under the bill’s name', () => {
    expect(screen.getByText('3 votes')).toBeOnTheScreen();
    expect(getCardLabels(/^Vote, 7 January/)).toHaveLength(3);
  });

  it('holds the speeches of one debate', () => {
    expect(getCardLabels(/^Speech, 7 January 2027. Bus Services Bill/)).toHaveLength(2);
    expect(screen.getAllByText('2 speeches')).not.toEqual([]);
  });

  it('opens each row by itself', async () => {
    await pressControl(/^Vote.*Bus Services Bill Report Stage: New Clause 2/);

    expect(screen.getByRole('heading', { name: /New Clause 2$/ })).toBeOnTheScreen();
  });
});

describe('a vote’s subject', () => {
  it('is on its row, with the direction of the vote', async () => {
    await device.launchProfile();
    await advanceTime(MINIMUM_VIEW_TIME_MS);

    expect(screen.getByText(`“${HEADING}”`)).toBeOnTheScreen();
    expect(getCardLabels(new RegExp(HEADING))).toEqual([
      expect.stringContaining(`An Aye is a vote to add the new clause “${HEADING}”.`),
    ]);
  });

  it('is requested only once its row is on screen', async () => {
    const buildVotes = (count, fields) =>
      Array.from({ length: count }, () => buildDivision(fields));
    device.parliament.dataset.divisions = [
      ...buildVotes(16, { title: 'Motion' }),
      ...buildVotes(1, { date: '2027-01-09', title: 'Canals Bill Report Stage: New Clause 1' }),
    ];
    await device.launchProfile();
    await advanceTime(1000);
    expect(getCardLabels(/Canals Bill/)).toHaveLength(1);
    expect(device.getRequestUrls(SUBJECT_REQUEST)).toEqual([]);

    await scrollTo(600);

    expect(device.getRequestUrls(/SearchTerm=.*canals/i)).toHaveLength(1);
  });

  it('leaves the row and its note when it fails', async () => {
    device.parliament.addRule({ match: SUBJECT_REQUEST, response: SERVER_ERROR });

    await device.launchProfile();
    await advanceTime(1000);

    expect(getCardLabels(/Bus Services Bill Report Stage: New Clause 4/)).toEqual([
      expect.stringContaining('A vote on a proposed addition'),
    ]);
    expect(queryControls(/^Try again/)).toEqual([]);
  });

  it('is on the row of another MP with no further request', async () => {
    await device.launchProfile();
    await advanceTime(1000);
    device.closeAppFor(20 * DAY_MS);
    device.parliament.addRule({ match: SUBJECT_REQUEST, delayMs: Infinity });

    await device.launchProfile(SAMPLE_MEMBER_IDS.teller);

    expect(getCardLabels(new RegExp(HEADING))).toHaveLength(1);
  });
});
