import { SAMPLE_POSTCODES } from '../../../test/fakes/parliament/samplePostcodes';
import { type Scene, setControlSheet, submitField } from '../steps';
import { createFailureScenes, lookUpMain, searchSmith } from './sharedSteps';

export const LOOKUP_SCENES: Record<string, Scene> = {
  'home-empty': { steps: [] },
  'home-format-error': { steps: [submitField('Postcode', 'ZZ')] },
  results: { steps: searchSmith },
  'results-postcode': { steps: [submitField('Postcode', SAMPLE_POSTCODES.outwardCode)] },
  'results-empty': { steps: [submitField('Postcode', SAMPLE_POSTCODES.unknown)] },
  ...createFailureScenes((condition) => ({
    home: { steps: [setControlSheet(condition), lookUpMain] },
  })),
};
