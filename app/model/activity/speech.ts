import type { ActivityFields } from './activityFields';

export interface SpeechItem extends ActivityFields {
  type: 'speech';
  /** For example "Westminster Hall". */
  venue: string | null;
  excerpt: string;
  /** Hansard markup, for `parseMarkup`. */
  fullText: string | null;
}
