import { SAMPLE_MEMBER_IDS } from '../../../test/fakes/parliament/sampleMemberIds';
import { pressControls, type Scene } from '../steps';
import { createFailureScenes, grantOneOff, openUnsavedProfile } from './sharedSteps';

export const SUMMARY_SCENES: Record<string, Scene> = {
  'summary-locked': { memberId: SAMPLE_MEMBER_IDS.main, steps: [pressControls('Summary')] },
  summary: { memberId: SAMPLE_MEMBER_IDS.main, steps: [grantOneOff, pressControls('Summary')] },
  'summary-empty': {
    memberId: SAMPLE_MEMBER_IDS.former,
    steps: [grantOneOff, pressControls('Summary')],
  },
  ...createFailureScenes((condition) => ({
    summary: { steps: [grantOneOff, ...openUnsavedProfile(condition), pressControls('Summary')] },
  })),
};
