import { SAMPLE_MEMBER_IDS } from '../../../test/fakes/parliament/sampleMemberIds';
import { pressControls, type Scene, scrollToText, setControlSheet, type Step } from '../steps';
import {
  createFailureScenes,
  grantOneOff,
  openUnsavedProfile,
  waitForPrefetch,
} from './sharedSteps';

const openSummary = pressControls('Summary');

function createScene(memberId: number, ...steps: Step[]): Scene {
  return { memberId, steps: [grantOneOff, waitForPrefetch, openSummary, ...steps] };
}

/** The main member's Summary after a relaunch under the given controls. */
function createReturnScene(controls: string[], ...steps: Step[]): Scene {
  return {
    memberId: SAMPLE_MEMBER_IDS.main,
    steps: [
      grantOneOff,
      waitForPrefetch,
      setControlSheet(...controls),
      waitForPrefetch,
      openSummary,
      ...steps,
    ],
  };
}

const { main, speaker, former, lastOfVacantSeat, longName } = SAMPLE_MEMBER_IDS;

export const SUMMARY_SCENES: Record<string, Scene> = {
  'summary-locked': { memberId: main, steps: [openSummary] },
  summary: createScene(main),
  'summary-bills': createScene(main, scrollToText('Debates spoken in')),
  'summary-days': createScene(main, scrollToText(/^Most in one day/)),
  'summary-items-votes': createScene(main, pressControls(/^Votes: /)),
  'summary-items-topic': createScene(main, pressControls(/^bus services, in/)),
  'summary-speaker': createScene(speaker),
  'summary-former': createScene(former),
  'summary-departed': createScene(lastOfVacantSeat),
  'summary-long-name': createScene(longName),
  'summary-failed-source': createReturnScene(['Hansard API', '1 day later']),
  'summary-offline': createReturnScene(['Offline', '1 day later']),
  'summary-offline-days': createReturnScene(
    ['Offline', '1 day later'],
    scrollToText(/^Most in one day/),
  ),
  ...createFailureScenes((condition) => ({
    summary: { steps: [grantOneOff, ...openUnsavedProfile(condition), openSummary] },
  })),
};
