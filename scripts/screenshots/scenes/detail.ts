import { SAMPLE_MEMBER_IDS } from '../../../test/fakes/parliament/sampleMemberIds';
import {
  pressControls,
  type Scene,
  scrollDown,
  scrollToText,
  setControlSheet,
  type Step,
} from '../steps';
import { createFailureScenes, grantOneOff, waitForPrefetch } from './sharedSteps';

const openQuestion = pressControls('Questions', /^Question.*Dentistry: Northwold/);
const openBill = pressControls('Bills', /^Bill.*Community Transport/);

const openVotedBill = pressControls(/^Vote.*Bus Services Bill: Third Reading/, /^About this bill/);

function createQuestionScene(heading: string, ...setupSteps: Step[]): Scene {
  return {
    memberId: SAMPLE_MEMBER_IDS.main,
    steps: [...setupSteps, pressControls('Questions', new RegExp(`^Question.*${heading}`))],
  };
}

export const DETAIL_SCENES: Record<string, Scene> = {
  'question-locked': { memberId: SAMPLE_MEMBER_IDS.main, steps: [openQuestion] },
  question: { memberId: SAMPLE_MEMBER_IDS.main, steps: [grantOneOff, openQuestion] },
  'question-holding': {
    memberId: SAMPLE_MEMBER_IDS.main,
    steps: [pressControls('Questions', /Holding answer\.$/)],
  },
  'question-term': {
    memberId: SAMPLE_MEMBER_IDS.main,
    steps: [pressControls('Questions', /Holding answer\.$/, 'holding answer')],
  },
  'question-attachment': createQuestionScene('Flood Control: Finance'),
  'question-prorogued': createQuestionScene('Railway Stations: Northwold'),
  'question-long-table': {
    memberId: SAMPLE_MEMBER_IDS.main,
    steps: [
      ...createQuestionScene('Community Assets', grantOneOff).steps,
      scrollToText(/^Rows 1 to/),
    ],
  },
  'question-long-table-locked': createQuestionScene('Community Assets'),
  bill: { memberId: SAMPLE_MEMBER_IDS.main, steps: [openBill] },
  'bill-stages': { memberId: SAMPLE_MEMBER_IDS.main, steps: [openBill, scrollDown(900)] },
  'bill-no-votes': {
    memberId: SAMPLE_MEMBER_IDS.main,
    steps: [pressControls('Bills', /^Bill.*Dental Services/)],
  },
  'bill-older-votes': { memberId: SAMPLE_MEMBER_IDS.main, steps: [openBill, scrollDown(350)] },
  'bill-of-vote': { memberId: SAMPLE_MEMBER_IDS.main, steps: [openVotedBill] },
  'bill-votes': { memberId: SAMPLE_MEMBER_IDS.main, steps: [openVotedBill, scrollDown(600)] },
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
