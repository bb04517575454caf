import { screen } from '@testing-library/react-native';

import { buildQuestion } from '../fakes/parliament/builders';
import type { QuestionRecord } from '../fakes/parliament/records/question';
import { MINISTER_IDS } from '../fakes/parliament/sampleMemberIds';
import { pressControl, submitText } from '../support/actions';
import { getCardLabels } from '../support/lists';
import { device } from '../support/testDevice';

export const SEARCH_LABEL = 'Search this MP’s record';
/** Longer than an excerpt. */
export const FILLER = 'These words only add length. '.repeat(30);

/** Opens the main member's search and submits `text`. */
export async function searchRecord(text: string): Promise<void> {
  await device.launchProfile();
  await pressControl(SEARCH_LABEL);
  await submitText(SEARCH_LABEL, text);
}

/** The titles of the mounted results, from the top. */
export function getResultTitles(): (string | undefined)[] {
  return getCardLabels().map((label) => label.split('. ')[1]);
}

export function getHighlights(testId: 'highlight' | 'current-highlight' = 'highlight'): string[] {
  return screen.getAllByTestId(testId).map((element) => element.props.children);
}

export function buildAnsweredQuestion(heading: string, date: string, html: string): QuestionRecord {
  return buildQuestion({
    heading,
    date,
    answer: { ministerId: MINISTER_IDS.transport, date, html },
  });
}
