import { SAMPLE_MEMBER_IDS } from '../../../test/fakes/parliament/sampleMemberIds';
import {
  pressControls,
  type Scene,
  scrollDown,
  scrollToText,
  setControlSheet,
  type Step,
} from '../steps';
import { createFailureScenes, grantOneOff, openVote, waitForPrefetch } from './sharedSteps';

const openSpeech = pressControls(/^Speech.*Rural Bus Services/);
const openBillSpeech = pressControls(/^Speech.*the count must include/);
const openWitnessSpeech = pressControls(/^Speech.*First sitting/);
const openDebate = pressControls(/^Read the whole debate/);

const createScene = (...steps: Step[]): Scene => ({ memberId: SAMPLE_MEMBER_IDS.main, steps });

const createWitnessScene = (...steps: Step[]): Scene => ({
  memberId: SAMPLE_MEMBER_IDS.saintSeat,
  steps,
});

export const SPEECH_SCENES: Record<string, Scene> = {
  'speech-locked': createScene(openSpeech),
  'speech-locked-end': createScene(openSpeech, scrollDown(2000)),
  speech: createScene(grantOneOff, openSpeech),
  'speech-short': createScene(grantOneOff, openBillSpeech),
  'speech-citation': createScene(
    grantOneOff,
    openBillSpeech,
    pressControls(/^Does the hon\. Lady/),
  ),
  'speech-oral-question': createScene(
    grantOneOff,
    pressControls('Speeches', /^Speech.*Young People/),
  ),
  'speech-witness': createWitnessScene(grantOneOff, openWitnessSpeech),
  ...createFailureScenes((condition) => ({
    speech: createScene(waitForPrefetch, setControlSheet(condition), openSpeech),
    // A witness's answer is part of the speech, so it opens the debate before that is loaded.
    debate: createWitnessScene(
      pressControls('Speeches'),
      waitForPrefetch,
      setControlSheet(condition),
      openWitnessSpeech,
      pressControls(/^Just after/),
    ),
  })),
  debate: createScene(grantOneOff, openBillSpeech, openDebate),
  'debate-start': createScene(grantOneOff, openBillSpeech, openDebate, scrollDown(-2000)),
  'debate-divisions': createScene(
    grantOneOff,
    openBillSpeech,
    openDebate,
    scrollToText('Division 184'),
  ),
  'debate-member': createScene(
    grantOneOff,
    openBillSpeech,
    openDebate,
    pressControls(/^Priya Ashworth \d/),
  ),
  'debate-votes': createScene(grantOneOff, openBillSpeech, openDebate, pressControls(/^Votes \d/)),
  'debate-at-division': createScene(openVote, pressControls(/^Read the debate/)),
  'debate-committee': createWitnessScene(grantOneOff, openWitnessSpeech, openDebate),
  'debate-locked': createScene(openSpeech, openDebate),
};
