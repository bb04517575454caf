import { SAMPLE_MEMBER_IDS } from '../../../test/fakes/parliament/sampleMemberIds';
import { SAMPLE_POSTCODES } from '../../../test/fakes/parliament/samplePostcodes';
import {
  pressControls,
  type Scene,
  scrollDown,
  scrollToText,
  setControlSheet,
  submitField,
} from '../steps';
import {
  createFailureScenes,
  grantOneOff,
  openUnsavedProfile,
  waitForPrefetch,
} from './sharedSteps';

export const ACTIVITY_SCENES: Record<string, Scene> = {
  activity: { memberId: SAMPLE_MEMBER_IDS.main, steps: [] },
  'activity-scrolled': {
    memberId: SAMPLE_MEMBER_IDS.main,
    steps: [waitForPrefetch, scrollDown(800)],
  },
  'activity-votes': { memberId: SAMPLE_MEMBER_IDS.main, steps: [pressControls('Votes')] },
  'activity-long-title': {
    memberId: SAMPLE_MEMBER_IDS.main,
    steps: [pressControls('Votes'), scrollToText(/^.{240,}$/)],
  },
  'activity-subjects': {
    memberId: SAMPLE_MEMBER_IDS.main,
    steps: [waitForPrefetch, scrollDown(200), waitForPrefetch],
  },
  'activity-month-picker': {
    memberId: SAMPLE_MEMBER_IDS.veteran,
    steps: [grantOneOff, pressControls(/^Go to a month/)],
  },
  'activity-month': {
    memberId: SAMPLE_MEMBER_IDS.veteran,
    steps: [grantOneOff, pressControls(/^Go to a month/, '2024', 'March 2024'), waitForPrefetch],
  },
  'activity-not-checked': {
    memberId: SAMPLE_MEMBER_IDS.main,
    steps: [waitForPrefetch, setControlSheet('Offline', '100 days later')],
  },
  'activity-source-failed': {
    memberId: SAMPLE_MEMBER_IDS.main,
    steps: [waitForPrefetch, setControlSheet('Hansard API', '1 day later')],
  },
  'activity-gap': {
    memberId: SAMPLE_MEMBER_IDS.veteran,
    steps: [
      grantOneOff,
      pressControls('Votes', /^Go to a month/, '2024', 'March 2024'),
      waitForPrefetch,
      setControlSheet('Offline'),
      pressControls('Back to latest'),
      scrollToText(/are not saved on this device/),
    ],
  },
  'activity-questions': {
    memberId: SAMPLE_MEMBER_IDS.main,
    steps: [pressControls('Questions'), scrollDown(200)],
  },
  'activity-free-window': {
    memberId: SAMPLE_MEMBER_IDS.main,
    steps: [pressControls('Speeches'), scrollToText('The free version shows')],
  },
  'activity-bills': { memberId: SAMPLE_MEMBER_IDS.main, steps: [pressControls('Bills')] },
  'activity-empty': { memberId: SAMPLE_MEMBER_IDS.quiet, steps: [pressControls('Speeches')] },
  'activity-new-items': {
    memberId: SAMPLE_MEMBER_IDS.main,
    steps: [waitForPrefetch, setControlSheet('Publish only', '1 day later')],
  },
  'activity-recess': {
    memberId: SAMPLE_MEMBER_IDS.main,
    steps: [waitForPrefetch, setControlSheet('Start a recess')],
  },
  'activity-offline': {
    memberId: SAMPLE_MEMBER_IDS.main,
    steps: [waitForPrefetch, setControlSheet('Offline')],
  },
  'activity-long-name': { memberId: SAMPLE_MEMBER_IDS.longName, steps: [] },
  'activity-no-photo': { memberId: SAMPLE_MEMBER_IDS.noPhoto, steps: [] },
  'activity-speaker': { memberId: SAMPLE_MEMBER_IDS.speaker, steps: [] },
  'activity-vacant-seat': { steps: [submitField('Postcode', SAMPLE_POSTCODES.vacantSeat)] },
  'activity-former-mp': { memberId: SAMPLE_MEMBER_IDS.former, steps: [] },
  ...createFailureScenes((condition) => ({
    activity: { steps: openUnsavedProfile(condition) },
  })),
};
