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
import { createFailureScenes, openUnsavedProfile, waitForPrefetch } from './sharedSteps';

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
  'activity-vote-search': {
    memberId: SAMPLE_MEMBER_IDS.main,
    steps: [
      pressControls('Votes'),
      submitField('Find a vote by its title', 'bus services'),
      scrollDown(220),
    ],
  },
  'activity-vote-search-empty': {
    memberId: SAMPLE_MEMBER_IDS.main,
    steps: [
      pressControls('Votes'),
      submitField('Find a vote by its title', 'zebra'),
      scrollDown(220),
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
    steps: [waitForPrefetch, setControlSheet('Publish new items')],
  },
  'activity-quiet-period': {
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
