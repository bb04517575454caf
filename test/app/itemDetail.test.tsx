import { screen } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';

import { buildSpeech } from '../fakes/parliament/builders';
import { SAMPLE_MEMBER_IDS } from '../fakes/parliament/sampleMemberIds';
import { pressControl, queryControls } from '../support/actions';
import { getCardLabels, scrollTo } from '../support/lists';
import { device } from '../support/testDevice';

const OPEN_SPEECH = /^Speech.*Rural Bus Services/;

describe('unlocked text', () => {
  beforeEach(() => device.store.setAccount('annual'));

  it('does not make a link of a script URL', async () => {
    device.parliament.dataset.speeches.push(
      buildSpeech({ text: 'See <a href="javascript:run()">this report</a>.' }),
    );
    await device.launchProfile();

    await pressControl(/^Speech.*Village Halls/);

    expect(screen.getByText('See this report.')).toBeOnTheScreen();
    expect(screen.queryByRole('link', { name: 'this report' })).toBeNull();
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
