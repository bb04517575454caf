import { screen } from '@testing-library/react-native';

import { SAMPLE_MEMBER_IDS } from '../fakes/parliament/sampleMemberIds';
import { goBack, pressControl } from '../support/actions';
import { readWholeList } from '../support/lists';
import { REQUESTS, SERVER_ERROR } from '../support/requests';
import { device } from '../support/testDevice';

it('has Home behind a profile that was opened at a cold start', async () => {
  await device.launchProfile();

  await goBack();

  expect(screen.getByText('Find your MP')).toBeOnTheScreen();
});

it.each(['app://mp/900008', 'backbench://mp/900008', 'app://mp/900008/?source=lords'])(
  'opens %s while running',
  async (url) => {
    await device.launchProfile();

    await device.openLink(url);

    expect(screen.getByRole('heading', { name: 'Owen Tranter' })).toBeOnTheScreen();
  },
);

it('has Home behind a profile that was opened while running', async () => {
  await device.launchApp();
  await pressControl('Settings');
  await device.openLink('app://mp/900008');

  await goBack();

  expect(screen.getByText('Find your MP')).toBeOnTheScreen();
});

it.each(['abc', '-1', '1e3', '', '%E0%A4', '123456', SAMPLE_MEMBER_IDS.peerNeverMp])(
  'cannot find the MP "%s"',
  async (id) => {
    await device.launchApp(`app://mp/${id}`);

    expect(screen.getByText('This MP could not be found.')).toBeOnTheScreen();
  },
);

it('does not let a link declare a seat vacant', async () => {
  await device.launchApp(`app://mp/${SAMPLE_MEMBER_IDS.former}?vacantSeatName=Anywhere`);

  expect(screen.getByText('Judith Carmody')).toBeOnTheScreen();
  expect(screen.queryByText(/is vacant/)).toBeNull();
});

it('offers a retry, not "could not be found", when the source fails', async () => {
  device.parliament.addRule({ match: REQUESTS.member, response: SERVER_ERROR });

  await device.launchProfile();

  expect(screen.getByText('This MP could not be loaded.')).toBeOnTheScreen();
});

describe('a former MP who is now a peer', () => {
  it('is a former MP of their last Commons seat', async () => {
    await device.launchProfile(SAMPLE_MEMBER_IDS.peerFormerMp);

    expect(screen.getByText('Former MP')).toBeOnTheScreen();
    expect(screen.getByText(/ · Thornleigh Forest$/)).toBeOnTheScreen();
  });

  it('has no Lords activity', async () => {
    device.store.setAccount('oneOff');
    await device.launchProfile(SAMPLE_MEMBER_IDS.peerFormerMp);

    const labels = await readWholeList();

    expect(labels).not.toEqual([]);
    expect(labels.filter((label) => /^[^.]* 202\d\./.test(label))).toEqual([]);
  });
});
