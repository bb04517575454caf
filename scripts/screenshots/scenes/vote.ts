import { SAMPLE_MEMBER_IDS } from '../../../test/fakes/parliament/sampleMemberIds';
import {
  pressControls,
  type Scene,
  scrollDown,
  scrollToText,
  setControlSheet,
  submitField,
} from '../steps';
import { createFailureScenes, openVote, waitForPrefetch } from './sharedSteps';

export const VOTE_SCENES: Record<string, Scene> = {
  vote: { memberId: SAMPLE_MEMBER_IDS.main, steps: [openVote] },
  'vote-every-mp': {
    memberId: SAMPLE_MEMBER_IDS.main,
    steps: [
      pressControls('Set as my MP'),
      openVote,
      pressControls('Teller'),
      scrollToText('Tellers 4'),
    ],
  },
  'vote-name-filter': {
    memberId: SAMPLE_MEMBER_IDS.main,
    steps: [openVote, submitField('Find an MP in this vote', 'smith')],
  },
  ...createFailureScenes((condition) => ({
    vote: {
      memberId: SAMPLE_MEMBER_IDS.main,
      steps: [waitForPrefetch, setControlSheet(condition), openVote, scrollDown(400)],
    },
  })),
};
