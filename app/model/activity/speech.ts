import type { ActivityFields } from './activityFields';

export interface SpeechItem extends ActivityFields {
  type: 'speech';
  /** Hansard's id of the speech. The ids of the current day are replaced overnight. */
  contributionId: string;
  debateId: string | null;
  /** For example "Westminster Hall". */
  venue: string | null;
  excerpt: string;
  /** Hansard markup, for `parseMarkup`. */
  fullText: string | null;
}
