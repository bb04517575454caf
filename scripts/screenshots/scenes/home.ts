import { SAMPLE_MEMBER_IDS } from '../../../test/fakes/parliament/sampleMemberIds';
import { SAMPLE_POSTCODES } from '../../../test/fakes/parliament/samplePostcodes';
import { goBack } from '../../preview/actions';
import {
  pressControls,
  type Scene,
  scrollToText,
  setControlSheet,
  type Step,
  submitField,
} from '../steps';
import { lookUpMain, waitForPrefetch } from './sharedSteps';

const bookmarkByName = (name: string): Step[] => [
  pressControls('Name'),
  submitField('Name', name),
  pressControls('Bookmark this MP'),
  goBack,
];
const waitForRefresh: Step = (page) => page.waitForTimeout(1500);
const saveMembers: Step[] = [
  ...bookmarkByName('Judith Carmody'),
  ...bookmarkByName('Tom Ellery'),
  ...bookmarkByName('Marguerite Smith'),
  pressControls('Postcode'),
  lookUpMain,
  pressControls('Set as my MP'),
  waitForPrefetch,
  goBack,
];
const relaunchWith = (...controlNames: string[]): Step[] => [
  ...saveMembers,
  setControlSheet(...controlNames),
  waitForRefresh,
];

/** Stores a postcode of another seat with My MP, which is what a boundary change leaves. */
const replaceSavedPostcode: Step = async (page) => {
  await page.evaluate((postcode) => {
    for (const key of Object.keys(localStorage).filter((name) => name.endsWith('user/myMp'))) {
      localStorage.setItem(key, localStorage.getItem(key)?.replace('NW9 4ZZ', postcode) ?? '');
    }
  }, SAMPLE_POSTCODES.teller);
};

export const HOME_SCENES: Record<string, Scene> = {
  home: { steps: relaunchWith('Publish only', '1 day later') },
  'home-bookmarks': {
    steps: [...relaunchWith('1 day later'), scrollToText('Judith Carmody'), waitForRefresh],
  },
  'home-refreshing': { steps: relaunchWith('Slow', '1 day later') },
  'home-source-failed': { steps: relaunchWith('Hansard API', '1 day later') },
  'home-offline': { steps: relaunchWith('Offline', '100 days later') },
  'home-new-mp': {
    steps: [...saveMembers, replaceSavedPostcode, setControlSheet('1 day later'), waitForRefresh],
  },
  'home-recent-failed': {
    steps: [
      ...relaunchWith('Members API', '1 day later'),
      pressControls(/^NW9 4ZZ/),
      scrollToText(/^Search results/),
    ],
  },
  'home-former-mp': {
    memberId: SAMPLE_MEMBER_IDS.lastOfVacantSeat,
    steps: [pressControls('Set as my MP'), goBack],
  },
};
