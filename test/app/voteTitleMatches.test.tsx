import { pressControl, queryControls } from '../support/actions';
import { getHighlights, searchRecord } from './recordSearchSupport';

describe('a vote opened from a search', () => {
  beforeEach(async () => {
    await searchRecord('bus third');
    await pressControl(/^Vote.*Bus Services Bill: Third Reading/);
  });

  it('highlights the words in its title, also within a term', () => {
    expect(getHighlights()).toEqual(['Bus', 'Third']);
  });

  it('keeps a highlighted term tappable', async () => {
    await pressControl('Third Reading');

    expect(queryControls(/^Close: Third reading/i)).toHaveLength(1);
  });
});
