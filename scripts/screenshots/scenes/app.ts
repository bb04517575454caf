import { SAMPLE_MEMBER_IDS } from '../../../test/fakes/parliament/sampleMemberIds';
import { pressControls, type Scene, setControlSheet, type Step } from '../steps';
import { createFailureScenes, openVote, waitForPrefetch } from './sharedSteps';

const corruptSavedVotes: Step = (page) =>
  page.evaluate((key) => {
    const entry = {
      key,
      json: '{"startDate":"2000-01-01","endDate":"2999-01-01","items":0}',
      fetchedAt: Date.now(),
      ttlHours: 6,
    };
    localStorage.setItem(`sample/cache/v2/${key}#0`, JSON.stringify(entry));
  }, `activity/${SAMPLE_MEMBER_IDS.main}/vote/2000-01-01/2999-01-01`);

export const APP_SCENES: Record<string, Scene> = {
  recovery: {
    memberId: SAMPLE_MEMBER_IDS.main,
    steps: [waitForPrefetch, corruptSavedVotes, setControlSheet('Relaunch')],
  },
  'development-controls': {
    steps: [(page) => page.getByTestId('control-bar').dispatchEvent('click')],
  },
  'link-not-found': { memberId: 'abc', steps: [] },
  ...createFailureScenes((condition) => ({
    link: {
      memberId: SAMPLE_MEMBER_IDS.main,
      steps: [
        openVote,
        waitForPrefetch,
        setControlSheet(condition),
        pressControls(/^(?!Priya).*Voted Aye\.$/),
      ],
    },
  })),
};
