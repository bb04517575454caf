import { SAMPLE_MEMBER_IDS } from '../../../test/fakes/parliament/sampleMemberIds';
import { pressControls, type Scene, scrollDown, setControlSheet } from '../steps';
import { createFailureScenes, openUnsavedProfile, waitForPrefetch } from './sharedSteps';

export const PROFILE_SCENES: Record<string, Scene> = {
  roles: { memberId: SAMPLE_MEMBER_IDS.main, steps: [pressControls('Roles & Committees')] },
  'roles-long-career': {
    memberId: SAMPLE_MEMBER_IDS.veteran,
    steps: [pressControls('Roles & Committees'), scrollDown(700)],
  },
  'roles-empty': {
    memberId: SAMPLE_MEMBER_IDS.quiet,
    steps: [pressControls('Roles & Committees')],
  },
  interests: {
    memberId: SAMPLE_MEMBER_IDS.main,
    steps: [pressControls('Interests'), scrollDown(180)],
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
