import { SAMPLE_MEMBER_IDS } from '../../../test/fakes/parliament/sampleMemberIds';
import { pressControls, type Scene, scrollDown, setControlSheet } from '../steps';
import { createFailureScenes, grantOneOff, waitForPrefetch } from './sharedSteps';

const openQuestion = pressControls('Questions', /^Question.*Dentistry: Northwold/);
const openBill = pressControls('Bills', /^Bill.*Community Transport/);

export const DETAIL_SCENES: Record<string, Scene> = {
  'question-locked': { memberId: SAMPLE_MEMBER_IDS.main, steps: [openQuestion] },
  question: { memberId: SAMPLE_MEMBER_IDS.main, steps: [grantOneOff, openQuestion] },
  'question-holding': {
    memberId: SAMPLE_MEMBER_IDS.main,
    steps: [pressControls('Questions', /Holding answer\.$/)],
  },
  bill: { memberId: SAMPLE_MEMBER_IDS.main, steps: [openBill] },
  'bill-stages': { memberId: SAMPLE_MEMBER_IDS.main, steps: [openBill, scrollDown(500)] },
  ...createFailureScenes((condition) => ({
    question: {
      memberId: SAMPLE_MEMBER_IDS.main,
      steps: [waitForPrefetch, setControlSheet(condition), openQuestion],
    },
    bill: {
      memberId: SAMPLE_MEMBER_IDS.main,
      steps: [waitForPrefetch, setControlSheet(condition), openBill],
    },
  })),
};
