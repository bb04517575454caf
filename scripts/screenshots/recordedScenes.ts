import { createRecordingServer, FIRST_VOTER_DATE, SPEAKER_ID, VOTER_ID } from './recordingServer';
import { waitForPrefetch } from './scenes/sharedSteps';
import {
  pressControls,
  type Scene,
  scrollDown,
  scrollToText,
  setControlSheet,
  type Step,
} from './steps';

// Each date is just after the records that its scenes show.
const SUMMER_DATE = '2026-07-16';
const LORDS_AMENDMENTS_DATE = '2026-04-16';
const LORDS_MESSAGE_DATE = '2026-04-29';
const REPORT_STAGE_DATE = '2026-09-09';

const MINISTER_ID = 5069;

const setDate =
  (date: string): Step =>
  (page) =>
    page.evaluate(`{
      const getRealTime = Date.now;
      const offsetMs = Date.parse('${date}T12:00:00Z') - getRealTime();
      Date.now = () => getRealTime() + offsetMs;
    }`);

const openVote = (title: string): Step => pressControls('Votes', new RegExp(`^Vote, .*${title}`));

/** Real records have longer titles, wider tables and odder addresses than the sample data. */
export function createRecordedScenes(directory: string): Record<string, Scene> {
  const createDatedScene = (date: string, memberId: number, ...steps: Step[]): Scene => ({
    memberId,
    answerRequest: createRecordingServer(directory, memberId === VOTER_ID ? FIRST_VOTER_DATE : ''),
    steps: [setDate(date), setControlSheet('One-off', 'Live data'), ...steps],
  });
  const createScene = (memberId: number, ...steps: Step[]): Scene =>
    createDatedScene(SUMMER_DATE, memberId, ...steps);
  const createLordsScene = (...steps: Step[]): Scene =>
    createDatedScene(LORDS_AMENDMENTS_DATE, SPEAKER_ID, ...steps);
  const createReportStageScene = (...steps: Step[]): Scene =>
    createDatedScene(REPORT_STAGE_DATE, VOTER_ID, ...steps);
  const createMinisterScene = (...steps: Step[]): Scene =>
    createDatedScene(LORDS_MESSAGE_DATE, MINISTER_ID, ...steps);
  const openReading = openVote('Asylum Bill: Second Reading');
  const openNewClause = openVote('New Clause 142');
  const openLordsAmendment = openVote('Pension Schemes Bill.*Lords Amendment 15\\b');
  const openMinisterSpeech = pressControls('Speeches', /^Speech, /);
  const openQuestion = pressControls('Questions', /^Question, /);

  return {
    'recorded-votes': createScene(SPEAKER_ID, pressControls('Votes'), scrollDown(400)),
    'recorded-vote': createScene(SPEAKER_ID, openVote('Reasoned Amendment'), scrollDown(380)),
    'recorded-vote-reading': createScene(SPEAKER_ID, openReading),
    'recorded-subjects-commons': createReportStageScene(pressControls('Votes'), scrollDown(400)),
    'recorded-subjects-lords': createLordsScene(
      pressControls('Votes'),
      scrollToText('Motion to disagree with Lords Amendment 43'),
      waitForPrefetch,
    ),
    'recorded-vote-2421': createReportStageScene(openNewClause),
    'recorded-vote-2421-text': createReportStageScene(
      openNewClause,
      pressControls('Read the new clause'),
      scrollToText('Hide the new clause'),
    ),
    'recorded-vote-2301': createLordsScene(openVote('Policing Bill.*Lords Amendment 6\\b')),
    'recorded-vote-2314': createLordsScene(openLordsAmendment),
    'recorded-debate-division': createLordsScene(
      openLordsAmendment,
      pressControls(/^Read the debate/),
    ),
    'recorded-debate-votes': createLordsScene(
      openLordsAmendment,
      pressControls(/^Read the debate/, /^Votes \d/),
    ),
    'recorded-bill-votes': createReportStageScene(openNewClause, pressControls(/^About this bill/)),
    'recorded-bill-overview': createScene(
      SPEAKER_ID,
      openReading,
      pressControls(/^About this bill/),
    ),
    'recorded-speech-context': createMinisterScene(openMinisterSpeech),
    'recorded-debate': createMinisterScene(
      openMinisterSpeech,
      pressControls(/^Read the whole debate/),
    ),
    'recorded-speeches': createScene(185, pressControls('Speeches'), scrollDown(300)),
    'recorded-speech': createScene(185, pressControls('Speeches', /^Speech, /)),
    'recorded-summary': createScene(185, pressControls('Speeches', 'Summary'), scrollDown(400)),
    'recorded-question': createScene(4592, openQuestion),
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
