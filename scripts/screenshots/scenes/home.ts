import { SAMPLE_MEMBER_IDS } from '../../../test/fakes/parliament/sampleMemberIds';
import { goBack } from '../../preview/actions';
import { pressControls, type Scene, setControlSheet } from '../steps';
import { lookUpMain, searchSmith } from './sharedSteps';

export const HOME_SCENES: Record<string, Scene> = {
  home: {
    steps: [
      ...searchSmith,
      pressControls(/^Marguerite Smith/, 'Bookmark this MP'),
      goBack,
      goBack,
      pressControls('Postcode'),
      lookUpMain,
      pressControls('Set as my MP'),
      goBack,
      (page) => page.getByText('Bookmarked on').waitFor({ state: 'hidden' }),
    ],
  },
  'home-former-mp': {
    memberId: SAMPLE_MEMBER_IDS.lastOfVacantSeat,
    steps: [pressControls('Set as my MP'), goBack],
  },
  'home-offline': {
    memberId: SAMPLE_MEMBER_IDS.main,
    steps: [pressControls('Set as my MP'), goBack, setControlSheet('Offline')],
  },
};
