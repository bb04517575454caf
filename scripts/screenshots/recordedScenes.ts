import { createRecordingServer, SPEAKER_ID } from './recordingServer';
import {
  pressControls,
  type Scene,
  scrollDown,
  scrollToText,
  setControlSheet,
  type Step,
} from './steps';

// Just after the newest recorded division and speech.
const RECORDING_TIME = '2026-07-16T12:00:00Z';

const useRecordingTime: Step = (page) =>
  page.evaluate(`{
    const getRealTime = Date.now;
    const offsetMs = Date.parse('${RECORDING_TIME}') - getRealTime();
    Date.now = () => getRealTime() + offsetMs;
  }`);

/** Real records have longer titles, wider tables and odder addresses than the sample data. */
export function createRecordedScenes(directory: string): Record<string, Scene> {
  const answerRequest = createRecordingServer(directory);
  const createScene = (memberId: number, ...steps: Step[]): Scene => ({
    memberId,
    answerRequest,
    steps: [useRecordingTime, setControlSheet('One-off', 'Live data'), ...steps],
  });
  const openQuestion = pressControls('Questions', /^Question, /);

  return {
    'recorded-votes': createScene(SPEAKER_ID, pressControls('Votes'), scrollDown(400)),
    'recorded-vote': createScene(
      SPEAKER_ID,
      pressControls('Votes', /^Vote, .*Reasoned Amendment/),
      scrollDown(380),
    ),
    'recorded-speeches': createScene(185, pressControls('Speeches'), scrollDown(300)),
    'recorded-speech': createScene(185, pressControls('Speeches', /^Speech, /)),
    'recorded-summary': createScene(185, pressControls('Speeches', 'Summary'), scrollDown(400)),
    'recorded-question-table': createScene(4592, openQuestion, scrollToText(/^Scroll sideways/)),
    'recorded-question-list': createScene(4934, openQuestion, scrollToText('•')),
    'recorded-bill': createScene(4923, pressControls('Bills', /^Bill, /), scrollDown(400)),
    'recorded-roles': createScene(1442, pressControls('Roles & Committees'), scrollDown(300)),
    'recorded-career': createScene(
      1489,
      pressControls('Roles & Committees'),
      scrollToText('Party history'),
    ),
    'recorded-election': createScene(
      4602,
      pressControls('Roles & Committees'),
      scrollToText(/^Majority/),
    ),
    'recorded-interests': createScene(1489, pressControls('Interests'), scrollDown(150)),
    'recorded-interest-visit': createScene(
      1489,
      pressControls('Interests', /^Visits/, /International visit/),
      scrollDown(150),
    ),
    'recorded-address-choice': createScene(4514, pressControls('Contact', /^Write to/)),
    'recorded-contact': createScene(5120, pressControls('Contact'), scrollDown(400)),
    'recorded-contact-islands': createScene(1442, pressControls('Contact'), scrollDown(400)),
  };
}
