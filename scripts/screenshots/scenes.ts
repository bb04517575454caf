import { SAMPLE_MEMBER_IDS } from '../../test/fakes/parliament/sampleMemberIds';
import { SAMPLE_POSTCODES } from '../../test/fakes/parliament/samplePostcodes';
import { goBack } from '../preview/actions';
import {
  pressControls,
  type Scene,
  scrollDown,
  scrollToText,
  setControlSheet,
  type Step,
  submitField,
} from './steps';

const { main, veteran, ...members } = SAMPLE_MEMBER_IDS;
const lookUpMain = submitField('Postcode', 'NW9 4ZZ');
const searchSmith = [pressControls('Name'), submitField('Name', 'Smith')];
const waitForPrefetch: Step = (page) => page.waitForTimeout(1000);
const corruptSavedVotes: Step = (page) =>
  page.evaluate((key) => {
    const entry = { key, json: '{"items":0}', fetchedAt: Date.now(), ttlHours: 6 };
    localStorage.setItem(`sample/cache/v1/${key}`, JSON.stringify(entry));
  }, `activity/${main}/vote/newest`);
const grantOneOff = setControlSheet('One-off');
const openVote = pressControls(/^Vote.*New Clause 4/);
const openSpeech = pressControls(/^Speech.*Rural Bus Services/);
const openQuestion = pressControls('Questions', /^Question.*Dentistry: Northwold/);
const openBill = pressControls('Bills', /^Bill.*Community Transport/);
const openUpgrade = pressControls('Settings', /^The complete record/);
const openSearch = pressControls('Search speeches and answers');
const searchBuses = submitField('Search speeches and answers', 'bus services');
const openUnsavedProfile = (condition: string): Step[] => [
  pressControls('Name'),
  submitField('Name', 'Smith'),
  setControlSheet(condition),
  pressControls(/^Marguerite Smith/),
];

const FAILURE_CONDITIONS = { loading: 'Slow', error: 'Error', 'offline-unsaved': 'Offline' };

/** The loading, error and offline states of each screen that fetches something of its own. */
const FAILURE_SCENES = Object.entries(FAILURE_CONDITIONS).flatMap(([state, condition]) =>
  Object.entries<Scene>({
    home: { steps: [setControlSheet(condition), lookUpMain] },
    activity: { steps: openUnsavedProfile(condition) },
    roles: { steps: [...openUnsavedProfile(condition), pressControls('Roles & Committees')] },
    interests: { steps: [...openUnsavedProfile(condition), pressControls('Interests')] },
    contact: { steps: [...openUnsavedProfile(condition), pressControls('Contact')] },
    vote: {
      memberId: main,
      steps: [waitForPrefetch, setControlSheet(condition), openVote, scrollDown(400)],
    },
    question: {
      memberId: main,
      steps: [waitForPrefetch, setControlSheet(condition), openQuestion],
    },
    bill: { memberId: main, steps: [waitForPrefetch, setControlSheet(condition), openBill] },
    search: {
      memberId: main,
      steps: [waitForPrefetch, setControlSheet('One-off', condition), openSearch, searchBuses],
    },
    summary: { steps: [grantOneOff, ...openUnsavedProfile(condition), pressControls('Summary')] },
    link: {
      memberId: main,
      steps: [
        openVote,
        waitForPrefetch,
        setControlSheet(condition),
        pressControls(/^(?!Priya).*Voted Aye\.$/),
      ],
    },
  }).map(([screen, scene]) => [`${screen}-${state}`, scene] as const),
);

export const SCENES: Record<string, Scene> = {
  'home-empty': { steps: [] },
  'home-format-error': { steps: [submitField('Postcode', 'ZZ')] },
  home: {
    steps: [
      ...searchSmith,
      pressControls(/^Marguerite Smith/, 'Bookmark this MP'),
      goBack,
      goBack,
      pressControls('Postcode'),
      lookUpMain,
      pressControls('Set as my MP'),
      goBack,
      (page) => page.getByText('Bookmarked on').waitFor({ state: 'hidden' }),
    ],
  },
  'home-former-mp': {
    memberId: members.lastOfVacantSeat,
    steps: [pressControls('Set as my MP'), goBack],
  },
  'home-offline': {
    memberId: main,
    steps: [pressControls('Set as my MP'), goBack, setControlSheet('Offline')],
  },
  results: { steps: searchSmith },
  'results-postcode': { steps: [submitField('Postcode', SAMPLE_POSTCODES.outwardCode)] },
  'results-empty': { steps: [submitField('Postcode', SAMPLE_POSTCODES.unknown)] },
  recovery: {
    memberId: main,
    steps: [waitForPrefetch, corruptSavedVotes, setControlSheet('Relaunch')],
  },
  'development-controls': {
    steps: [(page) => page.getByTestId('control-bar').dispatchEvent('click')],
  },
  'link-not-found': { memberId: 'abc', steps: [] },

  activity: { memberId: main, steps: [] },
  'activity-scrolled': { memberId: main, steps: [waitForPrefetch, scrollDown(800)] },
  'activity-votes': { memberId: main, steps: [pressControls('Votes')] },
  'activity-long-title': {
    memberId: main,
    steps: [pressControls('Votes'), scrollToText(/^.{240,}$/)],
  },
  'activity-vote-search': {
    memberId: main,
    steps: [
      pressControls('Votes'),
      submitField('Find a vote by its title', 'bus services'),
      scrollDown(220),
    ],
  },
  'activity-vote-search-empty': {
    memberId: main,
    steps: [
      pressControls('Votes'),
      submitField('Find a vote by its title', 'zebra'),
      scrollDown(220),
    ],
  },
  'activity-questions': { memberId: main, steps: [pressControls('Questions'), scrollDown(200)] },
  'activity-free-window': {
    memberId: main,
    steps: [pressControls('Speeches'), scrollToText('The free version shows')],
  },
  'activity-bills': { memberId: main, steps: [pressControls('Bills')] },
  'activity-empty': { memberId: members.quiet, steps: [pressControls('Speeches')] },
  'activity-new-items': {
    memberId: main,
    steps: [waitForPrefetch, setControlSheet('Publish new items')],
  },
  'activity-quiet-period': {
    memberId: main,
    steps: [waitForPrefetch, setControlSheet('Start a recess')],
  },
  'activity-offline': { memberId: main, steps: [waitForPrefetch, setControlSheet('Offline')] },
  'activity-long-name': { memberId: members.longName, steps: [] },
  'activity-no-photo': { memberId: members.noPhoto, steps: [] },
  'activity-speaker': { memberId: members.speaker, steps: [] },
  'activity-vacant-seat': { steps: [submitField('Postcode', SAMPLE_POSTCODES.vacantSeat)] },
  'activity-former-mp': { memberId: members.former, steps: [] },

  roles: { memberId: main, steps: [pressControls('Roles & Committees')] },
  'roles-long-career': {
    memberId: veteran,
    steps: [pressControls('Roles & Committees'), scrollDown(700)],
  },
  'roles-empty': { memberId: members.quiet, steps: [pressControls('Roles & Committees')] },
  interests: { memberId: main, steps: [pressControls('Interests'), scrollDown(180)] },
  'interests-empty': { memberId: members.noInterests, steps: [pressControls('Interests')] },
  'interests-peer': { memberId: members.peerFormerMp, steps: [pressControls('Interests')] },
  contact: { memberId: main, steps: [pressControls('Contact'), scrollDown(180)] },
  'contact-offline': {
    memberId: members.noPhoto,
    steps: [waitForPrefetch, setControlSheet('Offline'), pressControls('Contact')],
  },
  'contact-former-mp': { memberId: members.former, steps: [pressControls('Contact')] },

  vote: { memberId: main, steps: [openVote] },
  'vote-every-mp': {
    memberId: main,
    steps: [
      pressControls('Set as my MP'),
      openVote,
      pressControls('Teller'),
      scrollToText('Tellers 4'),
    ],
  },
  'vote-name-filter': {
    memberId: main,
    steps: [openVote, submitField('Find an MP in this vote', 'smith')],
  },
  'speech-locked': { memberId: main, steps: [openSpeech] },
  speech: { memberId: main, steps: [grantOneOff, openSpeech] },
  'question-locked': { memberId: main, steps: [openQuestion] },
  question: { memberId: main, steps: [grantOneOff, openQuestion] },
  'question-holding': { memberId: main, steps: [pressControls('Questions', /Holding answer\.$/)] },
  bill: { memberId: main, steps: [openBill] },
  'bill-stages': { memberId: main, steps: [openBill, scrollDown(500)] },

  'search-locked': { memberId: main, steps: [openSearch] },
  'search-start': { memberId: main, steps: [grantOneOff, openSearch] },
  search: { memberId: main, steps: [grantOneOff, openSearch, searchBuses] },
  'search-highlight': {
    memberId: main,
    steps: [grantOneOff, openSearch, searchBuses, pressControls(/^Speech/)],
  },
  'search-empty': {
    memberId: main,
    steps: [grantOneOff, openSearch, submitField('Search speeches and answers', 'zebra')],
  },
  'summary-locked': { memberId: main, steps: [pressControls('Summary')] },
  summary: { memberId: main, steps: [grantOneOff, pressControls('Summary')] },
  'summary-empty': { memberId: members.former, steps: [grantOneOff, pressControls('Summary')] },

  upgrade: { steps: [openUpgrade] },
  'upgrade-loading': { steps: [setControlSheet('Answers slowly'), openUpgrade] },
  'upgrade-unavailable': { steps: [setControlSheet('Fails'), openUpgrade] },
  'upgrade-pending': {
    steps: [setControlSheet('Stays pending'), openUpgrade, pressControls('Buy once')],
  },
  'upgrade-cancelled': {
    steps: [setControlSheet('Cancels'), openUpgrade, pressControls('Buy once')],
  },
  'upgrade-failed': { steps: [openUpgrade, setControlSheet('Fails'), pressControls('Buy once')] },
  'upgrade-member': { steps: [setControlSheet('Annual'), openUpgrade] },
  'upgrade-owner': { steps: [grantOneOff, openUpgrade] },
  settings: { steps: [pressControls('Settings')] },
  'settings-about': {
    steps: [pressControls('Settings', /^Clear saved postcode/), scrollDown(900)],
  },
  'privacy-policy': { steps: [pressControls('Settings', 'Privacy policy')] },
  'terms-of-use': { steps: [pressControls('Settings', 'Terms of use')] },

  ...Object.fromEntries(FAILURE_SCENES),
};
