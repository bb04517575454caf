import { SAMPLE_MEMBER_IDS } from '../../test/fakes/parliament/sampleMemberIds';
import { SAMPLE_POSTCODES } from '../../test/fakes/parliament/samplePostcodes';
import { goBack } from '../preview/actions';
import { press, type Scene, scroll, scrollToText, setSheet, type Step, submit } from './steps';

const { main, veteran, ...members } = SAMPLE_MEMBER_IDS;
const lookUpMain = submit('Postcode', 'NW9 4ZZ');
const searchSmith = [press('Name'), submit('Name', 'Smith')];
const waitForPrefetch: Step = (page) => page.waitForTimeout(1000);
const corruptSavedVotes: Step = (page) =>
  page.evaluate((key) => {
    const entry = { key, json: '{"items":0}', fetchedAt: Date.now(), ttlHours: 6 };
    localStorage.setItem(`sample/cache/v1/${key}`, JSON.stringify(entry));
  }, `activity/${main}/vote/newest`);
const unlock = setSheet('One-off');
const openVote = press(/^Vote.*New Clause 4/);
const openSpeech = press(/^Speech.*Rural Bus Services/);
const openQuestion = press('Questions', /^Question.*Dentistry: Northwold/);
const openBill = press('Bills', /^Bill.*Community Transport/);
const openUpgrade = press('Settings', /^The complete record/);
const openSearch = press('Search speeches and answers');
const searchBuses = submit('Search speeches and answers', 'bus services');
const openUnsavedProfile = (condition: string): Step[] => [
  press('Name'),
  submit('Name', 'Smith'),
  setSheet(condition),
  press(/^Marguerite Smith/),
];

const FAILURE_CONDITIONS = { loading: 'Slow', error: 'Error', 'offline-unsaved': 'Offline' };

/** The loading, error and offline states of each screen that fetches something of its own. */
const FAILURE_SCENES = Object.entries(FAILURE_CONDITIONS).flatMap(([state, condition]) =>
  Object.entries<Scene>({
    home: { steps: [setSheet(condition), lookUpMain] },
    activity: { steps: openUnsavedProfile(condition) },
    roles: { steps: [...openUnsavedProfile(condition), press('Roles & Committees')] },
    interests: { steps: [...openUnsavedProfile(condition), press('Interests')] },
    contact: { steps: [...openUnsavedProfile(condition), press('Contact')] },
    vote: { memberId: main, steps: [waitForPrefetch, setSheet(condition), openVote, scroll(400)] },
    question: { memberId: main, steps: [waitForPrefetch, setSheet(condition), openQuestion] },
    bill: { memberId: main, steps: [waitForPrefetch, setSheet(condition), openBill] },
    search: {
      memberId: main,
      steps: [waitForPrefetch, setSheet('One-off', condition), openSearch, searchBuses],
    },
    summary: { steps: [unlock, ...openUnsavedProfile(condition), press('Summary')] },
    link: {
      memberId: main,
      steps: [openVote, waitForPrefetch, setSheet(condition), press(/^(?!Priya).*Voted Aye\.$/)],
    },
  }).map(([screen, scene]) => [`${screen}-${state}`, scene] as const),
);

export const SCENES: Record<string, Scene> = {
  'home-empty': { steps: [] },
  'home-format-error': { steps: [submit('Postcode', 'ZZ')] },
  home: {
    steps: [
      ...searchSmith,
      press(/^Marguerite Smith/, 'Bookmark this MP'),
      goBack,
      goBack,
      press('Postcode'),
      lookUpMain,
      press('Set as my MP'),
      goBack,
      (page) => page.getByText('Bookmarked on').waitFor({ state: 'hidden' }),
    ],
  },
  'home-former-mp': { memberId: members.lastOfVacantSeat, steps: [press('Set as my MP'), goBack] },
  'home-offline': { memberId: main, steps: [press('Set as my MP'), goBack, setSheet('Offline')] },
  results: { steps: searchSmith },
  'results-postcode': { steps: [submit('Postcode', SAMPLE_POSTCODES.outwardCode)] },
  'results-empty': { steps: [submit('Postcode', SAMPLE_POSTCODES.unknown)] },
  recovery: { memberId: main, steps: [waitForPrefetch, corruptSavedVotes, setSheet('Relaunch')] },
  'development-controls': {
    steps: [(page) => page.getByTestId('control-bar').dispatchEvent('click')],
  },
  'link-not-found': { memberId: 'abc', steps: [] },

  activity: { memberId: main, steps: [] },
  'activity-scrolled': { memberId: main, steps: [waitForPrefetch, scroll(800)] },
  'activity-votes': { memberId: main, steps: [press('Votes')] },
  'activity-long-title': { memberId: main, steps: [press('Votes'), scrollToText(/^.{240,}$/)] },
  'activity-vote-search': {
    memberId: main,
    steps: [press('Votes'), submit('Find a vote by its title', 'bus services'), scroll(220)],
  },
  'activity-vote-search-empty': {
    memberId: main,
    steps: [press('Votes'), submit('Find a vote by its title', 'zebra'), scroll(220)],
  },
  'activity-questions': { memberId: main, steps: [press('Questions'), scroll(200)] },
  'activity-free-window': {
    memberId: main,
    steps: [press('Speeches'), scrollToText('The free version shows')],
  },
  'activity-bills': { memberId: main, steps: [press('Bills')] },
  'activity-empty': { memberId: members.quiet, steps: [press('Speeches')] },
  'activity-new-items': { memberId: main, steps: [waitForPrefetch, setSheet('Publish new items')] },
  'activity-quiet-period': { memberId: main, steps: [waitForPrefetch, setSheet('Start a recess')] },
  'activity-offline': { memberId: main, steps: [waitForPrefetch, setSheet('Offline')] },
  'activity-long-name': { memberId: members.longName, steps: [] },
  'activity-no-photo': { memberId: members.noPhoto, steps: [] },
  'activity-speaker': { memberId: members.speaker, steps: [] },
  'activity-vacant-seat': { steps: [submit('Postcode', SAMPLE_POSTCODES.vacantSeat)] },
  'activity-former-mp': { memberId: members.former, steps: [] },

  roles: { memberId: main, steps: [press('Roles & Committees')] },
  'roles-long-career': { memberId: veteran, steps: [press('Roles & Committees'), scroll(700)] },
  'roles-empty': { memberId: members.quiet, steps: [press('Roles & Committees')] },
  interests: { memberId: main, steps: [press('Interests'), scroll(180)] },
  'interests-empty': { memberId: members.noInterests, steps: [press('Interests')] },
  'interests-peer': { memberId: members.peerFormerMp, steps: [press('Interests')] },
  contact: { memberId: main, steps: [press('Contact'), scroll(180)] },
  'contact-offline': {
    memberId: members.noPhoto,
    steps: [waitForPrefetch, setSheet('Offline'), press('Contact')],
  },
  'contact-former-mp': { memberId: members.former, steps: [press('Contact')] },

  vote: { memberId: main, steps: [openVote] },
  'vote-every-mp': {
    memberId: main,
    steps: [press('Set as my MP'), openVote, press('Teller'), scrollToText('Tellers 4')],
  },
  'vote-name-filter': {
    memberId: main,
    steps: [openVote, submit('Find an MP in this vote', 'smith')],
  },
  'speech-locked': { memberId: main, steps: [openSpeech] },
  speech: { memberId: main, steps: [unlock, openSpeech] },
  'question-locked': { memberId: main, steps: [openQuestion] },
  question: { memberId: main, steps: [unlock, openQuestion] },
  'question-holding': { memberId: main, steps: [press('Questions', /Holding answer\.$/)] },
  bill: { memberId: main, steps: [openBill] },
  'bill-stages': { memberId: main, steps: [openBill, scroll(500)] },

  'search-locked': { memberId: main, steps: [openSearch] },
  'search-start': { memberId: main, steps: [unlock, openSearch] },
  search: { memberId: main, steps: [unlock, openSearch, searchBuses] },
  'search-highlight': {
    memberId: main,
    steps: [unlock, openSearch, searchBuses, press(/^Speech/)],
  },
  'search-empty': {
    memberId: main,
    steps: [unlock, openSearch, submit('Search speeches and answers', 'zebra')],
  },
  'summary-locked': { memberId: main, steps: [press('Summary')] },
  summary: { memberId: main, steps: [unlock, press('Summary')] },
  'summary-empty': { memberId: members.former, steps: [unlock, press('Summary')] },

  upgrade: { steps: [openUpgrade] },
  'upgrade-loading': { steps: [setSheet('Answers slowly'), openUpgrade] },
  'upgrade-unavailable': { steps: [setSheet('Fails'), openUpgrade] },
  'upgrade-pending': { steps: [setSheet('Stays pending'), openUpgrade, press('Buy once')] },
  'upgrade-cancelled': { steps: [setSheet('Cancels'), openUpgrade, press('Buy once')] },
  'upgrade-failed': { steps: [openUpgrade, setSheet('Fails'), press('Buy once')] },
  'upgrade-member': { steps: [setSheet('Annual'), openUpgrade] },
  'upgrade-owner': { steps: [unlock, openUpgrade] },
  settings: { steps: [press('Settings')] },
  'settings-about': { steps: [press('Settings', /^Clear saved postcode/), scroll(900)] },
  'privacy-policy': { steps: [press('Settings', 'Privacy policy')] },
  'terms-of-use': { steps: [press('Settings', 'Terms of use')] },

  ...Object.fromEntries(FAILURE_SCENES),
};
