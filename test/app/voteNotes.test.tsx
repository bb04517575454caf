import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { buildDivision } from '../fakes/parliament/builders';
import { SAMPLE_MEMBER_IDS } from '../fakes/parliament/sampleMemberIds';
import { pressControl } from '../support/actions';
import { getCardLabels } from '../support/lists';
import { device } from '../support/testDevice';

const ANNULMENT = 'Ferry Fares Regulations 2026: motion to annul';

async function launchWithDivision(fields) {
  device.parliament.dataset.divisions.push(buildDivision(fields));
  await device.launchProfile();
}

async function getSharedText(label) {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await pressControl(label, 'Share');
  return share.mock.calls[0][0].message;
}

describe('a motion to annul', () => {
  beforeEach(() => launchWithDivision({ title: ANNULMENT }));

  it('says on its card that an Aye is against the regulations', () => {
    expect(getCardLabels()[0]).toContain('Aye is against them. Voted Aye.');
  });

  it('says on the vote screen that an Aye cancels them', async () => {
    await pressControl(/^Vote.*motion to annul/);

    expect(screen.getByText(/^An Aye is a vote to cancel the regulations/)).toBeOnTheScreen();
  });

  it('carries its note in shared text', async () => {
    expect(await getSharedText(/^Vote.*motion to annul/)).toContain('Aye is against them.');
  });
});

it('shares a vote’s subject with its direction', async () => {
  await device.launchProfile();

  expect(await getSharedText(/^Vote.*Bus Services Bill Report Stage: New Clause 4/)).toContain(
    'An Aye is a vote to add the new clause “Evening services in rural areas”.',
  );
});

it('explains "No vote recorded" in an England-only division', async () => {
  await launchWithDivision({
    restrictedTo: 'England',
    memberVotes: { [SAMPLE_MEMBER_IDS.main]: 'notRecorded' },
  });

  expect(getCardLabels()[0]).toMatch(/No vote recorded\..*Only MPs for English seats could vote/);
});

it('decodes an entity in a title', async () => {
  await launchWithDivision({ title: 'Ferries Bill: Lords Amendments 31, 35 &amp; 36' });

  expect(getCardLabels()[0]).toContain('Lords Amendments 31, 35 & 36.');
});
