import { SAMPLE_POSTCODES } from '../../../test/fakes/parliament/samplePostcodes';
import { pressControls, type Scene, setControlSheet, type Step, submitField } from '../steps';
import { createFailureScenes, lookUpMain, searchSmith } from './sharedSteps';

const searchBy = (kind: string, text: string): Step[] => [
  pressControls(kind),
  submitField(kind, text),
];

export const LOOKUP_SCENES: Record<string, Scene> = {
  'home-empty': { steps: [] },
  'home-format-error': { steps: [submitField('Postcode', 'ZZ')] },
  'home-postcode-suggestion': { steps: [submitField('Postcode', 'N1O 3AA')] },
  'results-similar-names': { steps: searchBy('Name', 'Margaret Smyth') },
  'results-similar-seats': { steps: searchBy('Constituency', 'Tarn West') },
  'results-post': { steps: searchBy('Name', 'Prime Minister') },
  'results-post-in-lords': { steps: searchBy('Name', 'Attorney General') },
  'results-no-name': { steps: searchBy('Name', 'Zebulon Quixote') },
  results: { steps: searchSmith },
  'results-postcode': { steps: [submitField('Postcode', SAMPLE_POSTCODES.outwardCode)] },
  'results-empty': { steps: [submitField('Postcode', SAMPLE_POSTCODES.unknown)] },
  ...createFailureScenes((condition) => ({
    home: { steps: [setControlSheet(condition), lookUpMain] },
  })),
};
