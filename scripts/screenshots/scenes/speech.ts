import { SAMPLE_MEMBER_IDS } from '../../../test/fakes/parliament/sampleMemberIds';
import { pressControls, type Scene } from '../steps';
import { grantOneOff } from './sharedSteps';

const openSpeech = pressControls(/^Speech.*Rural Bus Services/);

export const SPEECH_SCENES: Record<string, Scene> = {
  'speech-locked': { memberId: SAMPLE_MEMBER_IDS.main, steps: [openSpeech] },
  speech: { memberId: SAMPLE_MEMBER_IDS.main, steps: [grantOneOff, openSpeech] },
};
