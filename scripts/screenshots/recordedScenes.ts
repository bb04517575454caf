import { createRecordingServer, SPEAKER_ID } from './recordingServer';
import { press, type Scene, scroll, scrollToText, setSheet, type Step } from './steps';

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
    steps: [useRecordingTime, setSheet('One-off', 'Live data'), ...steps],
  });
  const openQuestion = press('Questions', /^Question, /);

  return {
    'recorded-votes': createScene(SPEAKER_ID, press('Votes'), scroll(400)),
    'recorded-vote': createScene(
      SPEAKER_ID,
      press('Votes', /^Vote, .*Reasoned Amendment/),
      scroll(380),
    ),
    'recorded-speeches': createScene(185, press('Speeches'), scroll(300)),
    'recorded-speech': createScene(185, press('Speeches', /^Speech, /)),
    'recorded-summary': createScene(185, press('Speeches', 'Summary'), scroll(400)),
    'recorded-question-table': createScene(4592, openQuestion, scrollToText(/^Scroll sideways/)),
    'recorded-question-list': createScene(4934, openQuestion, scrollToText('•')),
    'recorded-bill': createScene(4923, press('Bills', /^Bill, /), scroll(400)),
    'recorded-roles': createScene(1442, press('Roles & Committees'), scroll(300)),
    'recorded-interests': createScene(4514, press('Interests'), scroll(200)),
    'recorded-contact': createScene(5120, press('Contact'), scroll(400)),
    'recorded-contact-islands': createScene(1442, press('Contact'), scroll(400)),
  };
}
