import { SAMPLE_MEMBER_IDS } from '../../../test/fakes/parliament/sampleMemberIds';
import { pressControls, type Scene, setControlSheet, submitField } from '../steps';
import { createFailureScenes, grantOneOff, waitForPrefetch } from './sharedSteps';

const openSearch = pressControls('Search speeches and answers');
const searchBuses = submitField('Search speeches and answers', 'bus services');

export const SEARCH_SCENES: Record<string, Scene> = {
  'search-locked': { memberId: SAMPLE_MEMBER_IDS.main, steps: [openSearch] },
  'search-start': { memberId: SAMPLE_MEMBER_IDS.main, steps: [grantOneOff, openSearch] },
  search: { memberId: SAMPLE_MEMBER_IDS.main, steps: [grantOneOff, openSearch, searchBuses] },
  'search-highlight': {
    memberId: SAMPLE_MEMBER_IDS.main,
    steps: [grantOneOff, openSearch, searchBuses, pressControls(/^Speech/)],
  },
  'search-empty': {
    memberId: SAMPLE_MEMBER_IDS.main,
    steps: [grantOneOff, openSearch, submitField('Search speeches and answers', 'zebra')],
  },
  ...createFailureScenes((condition) => ({
    search: {
      memberId: SAMPLE_MEMBER_IDS.main,
      steps: [waitForPrefetch, setControlSheet('One-off', condition), openSearch, searchBuses],
    },
  })),
};
