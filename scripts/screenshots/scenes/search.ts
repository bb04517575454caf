import { SAMPLE_MEMBER_IDS } from '../../../test/fakes/parliament/sampleMemberIds';
import { pressControls, type Scene, setControlSheet, type Step, submitField } from '../steps';
import { waitForPrefetch } from './sharedSteps';

const SEARCH = 'Search this MP’s record';

const openSearch = pressControls(SEARCH);
const searchFor = (text: string): Step => submitField(SEARCH, text);

function createFreeScene(...steps: Step[]): Scene {
  return { memberId: SAMPLE_MEMBER_IDS.main, steps: [openSearch, ...steps] };
}

/** `controls` are further options of the control sheet, set once the feed is saved. */
function createEntitledScene(steps: Step[], controls: string[] = []): Scene {
  return {
    memberId: SAMPLE_MEMBER_IDS.main,
    steps: [waitForPrefetch, setControlSheet('One-off', ...controls), openSearch, ...steps],
  };
}

export const SEARCH_SCENES: Record<string, Scene> = {
  'search-free-start': createFreeScene(),
  'search-free': createFreeScene(searchFor('finance bill third reading')),
  'search-free-older': createFreeScene(searchFor('forestry')),
  'search-free-suggestion': createFreeScene(searchFor('hosepipe ban')),
  'search-locked': createFreeScene(pressControls('Speeches')),
  'search-postcode': createFreeScene(searchFor('NW9 4ZZ')),
  'search-start': createEntitledScene([]),
  search: createEntitledScene([searchFor('bus services')]),
  'search-questions': createEntitledScene([searchFor('hosepipe ban'), pressControls('Questions')]),
  'search-suggestion': createEntitledScene([searchFor('hosepipe ban')]),
  'search-empty': createEntitledScene([searchFor('zebra')]),
  'search-speech-match': createEntitledScene([
    searchFor('hosepipe ban'),
    pressControls(/^Speech,/),
  ]),
  'search-answer-match': createEntitledScene([
    searchFor('hosepipe ban'),
    pressControls('Questions', /^Question,/),
  ]),
  'search-loading': createEntitledScene([searchFor('bus services')], ['Slow']),
  'search-error': createEntitledScene([searchFor('hosepipe ban')], ['Hansard API']),
  'search-offline': createEntitledScene([searchFor('librar')], ['Offline']),
};
