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
import {
  createFailureScenes,
  lookUpMain,
  openUnsavedProfile,
  searchSmith,
  waitForPrefetch,
} from './sharedSteps';

const findInterest = (text: string): Step => submitField('Find a payer, donor or place', text);

export const PROFILE_SCENES: Record<string, Scene> = {
  'profile-header': { memberId: SAMPLE_MEMBER_IDS.main, steps: [waitForPrefetch] },
  'profile-replaced-mp': {
    memberId: SAMPLE_MEMBER_IDS.main,
    steps: [
      pressControls('Set as my MP'),
      goBack,
      ...searchSmith,
      pressControls(/^Marguerite Smith/, 'Set as my MP'),
    ],
  },
  'profile-abolished-seat': { memberId: SAMPLE_MEMBER_IDS.formerSmith, steps: [waitForPrefetch] },
  roles: { memberId: SAMPLE_MEMBER_IDS.main, steps: [pressControls('Roles & Committees')] },
  'roles-long-career': {
    memberId: SAMPLE_MEMBER_IDS.veteran,
    steps: [pressControls('Roles & Committees'), scrollDown(700)],
  },
  'roles-empty': {
    memberId: SAMPLE_MEMBER_IDS.quiet,
    steps: [pressControls('Roles & Committees')],
  },
  'roles-career': {
    memberId: SAMPLE_MEMBER_IDS.veteran,
    steps: [pressControls('Roles & Committees'), scrollToText('Party history')],
  },
  'roles-election': {
    memberId: SAMPLE_MEMBER_IDS.main,
    steps: [
      pressControls('Roles & Committees'),
      scrollToText('2024 General Election'),
      scrollDown(200),
    ],
  },
  'roles-election-offline': {
    memberId: SAMPLE_MEMBER_IDS.quiet,
    steps: [
      waitForPrefetch,
      setControlSheet('Offline'),
      pressControls('Roles & Committees'),
      scrollToText(/election result/),
    ],
  },
  interests: { memberId: SAMPLE_MEMBER_IDS.main, steps: [pressControls('Interests')] },
  'interests-donation': {
    memberId: SAMPLE_MEMBER_IDS.main,
    steps: [pressControls('Interests', /^Donations \d/)],
  },
  'interests-payments': {
    memberId: SAMPLE_MEMBER_IDS.main,
    steps: [pressControls('Interests', /^Fenside Pharmacy/), scrollDown(150)],
  },
  'interests-payment-details': {
    memberId: SAMPLE_MEMBER_IDS.main,
    steps: [pressControls('Interests', /^The Northwold Chronicle/, /^Received/), scrollDown(250)],
  },
  'interests-gift': {
    memberId: SAMPLE_MEMBER_IDS.main,
    steps: [pressControls('Interests', /^Gifts \d/, /^Eastmere Agricultural/), scrollDown(150)],
  },
  'interests-visit': {
    memberId: SAMPLE_MEMBER_IDS.main,
    steps: [pressControls('Interests', /^Visits \d/, /^North Sea/), scrollDown(150)],
  },
  'interests-long-register': {
    memberId: SAMPLE_MEMBER_IDS.veteran,
    steps: [pressControls('Interests', /^The Wexcombe Courier/), scrollDown(2700)],
  },
  'interests-search': {
    memberId: SAMPLE_MEMBER_IDS.veteran,
    steps: [pressControls('Interests'), findInterest('wexcombe')],
  },
  'interests-no-match': {
    memberId: SAMPLE_MEMBER_IDS.main,
    steps: [pressControls('Interests'), findInterest('casino')],
  },
  'interests-outdated': {
    steps: [
      lookUpMain,
      pressControls('Interests', /^Earnings/),
      setControlSheet('Interests API', '100 days later'),
      lookUpMain,
      pressControls('Interests'),
    ],
  },
  'interests-former-mp': {
    memberId: SAMPLE_MEMBER_IDS.former,
    steps: [pressControls('Interests')],
  },
  'interests-empty': {
    memberId: SAMPLE_MEMBER_IDS.noInterests,
    steps: [pressControls('Interests')],
  },
  'interests-peer': {
    memberId: SAMPLE_MEMBER_IDS.peerFormerMp,
    steps: [pressControls('Interests')],
  },
  contact: { memberId: SAMPLE_MEMBER_IDS.main, steps: [pressControls('Contact'), scrollDown(180)] },
  'contact-address-choice': {
    memberId: SAMPLE_MEMBER_IDS.veteran,
    steps: [pressControls('Contact', /^Write to/)],
  },
  'contact-text-number': {
    memberId: SAMPLE_MEMBER_IDS.veteran,
    steps: [pressControls('Contact'), scrollToText('Text message')],
  },
  'item-address-choice': {
    memberId: SAMPLE_MEMBER_IDS.veteran,
    steps: [pressControls(/^Vote, /, /^Write to/)],
  },
  'contact-offline': {
    memberId: SAMPLE_MEMBER_IDS.noPhoto,
    steps: [waitForPrefetch, setControlSheet('Offline'), pressControls('Contact')],
  },
  'contact-former-mp': { memberId: SAMPLE_MEMBER_IDS.former, steps: [pressControls('Contact')] },
  ...createFailureScenes((condition) => ({
    roles: { steps: [...openUnsavedProfile(condition), pressControls('Roles & Committees')] },
    interests: { steps: [...openUnsavedProfile(condition), pressControls('Interests')] },
    contact: { steps: [...openUnsavedProfile(condition), pressControls('Contact')] },
  })),
};
