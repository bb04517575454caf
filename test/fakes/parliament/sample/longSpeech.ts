import { getCyclicItem } from '../hash';
import { createChamberSpeech, createColumnMarker, type SpeechText } from './speechText';

// The length of the longest contribution in Hansard's search.
const LONG_SPEECH_LENGTH = 213_000;

const INTRODUCTION =
  'I have been advised that brevity is a virtue, and I have tried it on several occasions since 1983 without noticeable reward. The schedule to this Bill would repeal several hundred local Acts in a single afternoon. Each was once important enough for somebody to petition this House, and I propose to take them in turn.';

const CONCLUSION = 'With those few preliminary remarks, I beg to move.';

// The three list lengths are pairwise coprime, so a combination repeats only every 462 paragraphs.
const SUBJECTS = [
  'the upkeep of a towpath',
  'the tolls of a cattle market',
  'the lighting of a harbour',
  'the grazing of a common',
  'the repair of a packhorse bridge',
  'the dredging of a mill stream',
  'the licensing of a ferry',
  'the trustees of an almshouse',
  'the fencing of a village green',
  'the closing hours of a corn exchange',
  'the draining of a salt marsh',
];

const OBSERVATIONS = [
  'The Department describes it as spent, although the parish council relied on it as recently as last winter.',
  'I have read the original in the Library, and it is a good deal clearer than what would replace it.',
  'Nobody in the district appears to have been consulted, or even told.',
  'It has survived two world wars and five reorganisations of local government without troubling anyone.',
  'The explanatory notes devote nine words to it, of which one is misspelt.',
  'Its repeal would leave a duty to be performed and nobody obliged to perform it.',
  'I concede that the case for keeping it is weaker, but the case has not been heard.',
];

const REQUESTS = [
  'Will the Minister say who is to be responsible in future?',
  'I ask only that it be left until the county has been asked for its view.',
  'A single saving provision would meet the point.',
  'I should be content with an assurance in writing.',
  'The House ought to know what it is abolishing before it does so.',
  'Perhaps inspiration will reach the Minister before she replies.',
];

function createParagraph(index: number): string {
  const columnMarker = index % 12 === 0 ? createColumnMarker(300 + index / 12) : '';
  return [
    `Paragraph ${index + 1} of the schedule ${columnMarker}repeals an Act of ${1790 + ((index * 37) % 120)} concerning ${getCyclicItem(SUBJECTS, index)}.`,
    getCyclicItem(OBSERVATIONS, index),
    getCyclicItem(REQUESTS, index),
  ].join(' ');
}

export function createLongSpeech(): SpeechText {
  const paragraphs: string[] = [];
  let characterCount = INTRODUCTION.length + CONCLUSION.length;
  while (characterCount < LONG_SPEECH_LENGTH) {
    const paragraph = createParagraph(paragraphs.length);
    paragraphs.push(paragraph);
    characterCount += paragraph.length + '\r\n\r\n'.length;
  }
  return createChamberSpeech('Local Acts (Repeals) Bill', INTRODUCTION, ...paragraphs, CONCLUSION);
}
