import type { SpeechRecord } from '../records/speech';

export type SpeechText = Pick<SpeechRecord, 'title' | 'venue' | 'text'>;

export function joinParagraphs(paragraphs: string[]): string {
  return paragraphs.join('\r\n\r\n');
}

function createSpeechText(venue: string, title: string, paragraphs: string[]): SpeechText {
  return { title, venue, text: joinParagraphs(paragraphs) };
}

export function createChamberSpeech(title: string, ...paragraphs: string[]): SpeechText {
  return createSpeechText('Commons Chamber', title, paragraphs);
}

export function createWestminsterHallSpeech(title: string, ...paragraphs: string[]): SpeechText {
  return createSpeechText('Westminster Hall', title, paragraphs);
}

export function createOralQuestion(title: string, number: number, text: string): SpeechText {
  return createChamberSpeech(
    title,
    `<Question>${number}. <QuestionText>${text}</QuestionText> </Question>`,
  );
}

/** The empty element that marks the start of a printed Hansard column. */
export function createColumnMarker(column: number): string {
  return `<span id="${column}" class="column-number" data-column-number="${column}"></span>`;
}
