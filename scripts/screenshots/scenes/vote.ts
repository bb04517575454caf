import { SAMPLE_MEMBER_IDS } from '../../../test/fakes/parliament/sampleMemberIds';
import { goBack } from '../../preview/actions';
import {
  pressControls,
  type Scene,
  scrollDown,
  scrollToText,
  setControlSheet,
  type Step,
  submitField,
} from '../steps';
import { createFailureScenes, lookUpMain, openVote, waitForPrefetch } from './sharedSteps';

/** Opens the main member's newest vote whose title ends as `title` does. */
function createVoteScene(title: string, ...steps: Step[]): Scene {
  return {
    memberId: SAMPLE_MEMBER_IDS.main,
    steps: [pressControls('Votes'), pressControls(new RegExp(`^Vote.*${title}`)), ...steps],
  };
}

export const VOTE_SCENES: Record<string, Scene> = {
  vote: { memberId: SAMPLE_MEMBER_IDS.main, steps: [openVote] },
  'vote-clause-text': createVoteScene(
    'New Clause 4',
    pressControls('Read the new clause'),
    scrollToText(/^\(1\) Each local/),
  ),
  'vote-to-debate': createVoteScene('New Clause 4', pressControls(/^Read the debate/)),
  'vote-to-bill': createVoteScene('New Clause 4', pressControls(/^About this bill/)),
  'vote-long-title': createVoteScene('Third Reading'),
  'vote-amendment': createVoteScene('Amendment 17'),
  'vote-no-statement': createVoteScene('Amendment 31'),
  'vote-lords-clause': createVoteScene('Lords Amendment 12'),
  'vote-lords-change': createVoteScene('Lords Amendment 3'),
  'vote-reasoned-amendment': createVoteScene('Reasoned Amendment'),
  'vote-motion': createVoteScene('Rural Post Offices'),
  'vote-deferred': createVoteScene('Draft Road Vehicles'),
  'vote-tie': createVoteScene('School Holidays', pressControls('Outcome not recorded')),
  'vote-teller': createVoteScene('Night Trains', pressControls('Teller')),
  'vote-saved': {
    steps: [
      lookUpMain,
      openVote,
      waitForPrefetch,
      setControlSheet('Offline', '1 day later'),
      pressControls(/^NW9 4ZZ/),
      openVote,
    ],
  },
  'vote-no-subject': createVoteScene('Draft Combined Authorities'),
  'vote-party-totals': createVoteScene('Friday Business', scrollToText(/^These rows count/)),
  'vote-every-mp': {
    memberId: SAMPLE_MEMBER_IDS.main,
    steps: [
      pressControls('Set as my MP'),
      openVote,
      submitField('Find an MP in this vote', 'achebe'),
      pressControls(/^Dame Rosalind Achebe/, 'Bookmark this MP'),
      goBack,
      pressControls('Tellers 4'),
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
