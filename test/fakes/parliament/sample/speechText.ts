import type { SpeechRecord } from '../records/speech';

export type SpeechText = Pick<SpeechRecord, 'title' | 'venue' | 'text'>;

function createSpeechText(venue: string, title: string, paragraphs: string[]): SpeechText {
  return { title, venue, text: paragraphs.join('\r\n\r\n') };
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
