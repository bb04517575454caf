import { joinSentences } from '@/model/text/formatText';
import appConfig from '../../app.json';

/** A field is empty until the publisher sets it in `app.json`. */
export interface Publisher {
  name: string;
  /** An email address, a postal address or a URL. */
  contact: string;
}

export const PUBLISHER: Publisher = appConfig.expo.extra.publisher;

/** Returns null when neither field is set. */
export function describePublisher(publisher: Publisher): string | null {
  const name = publisher.name.trim();
  const contact = publisher.contact.trim();
  const lines = [
    name && joinSentences([`Backbench is published by ${name}`]),
    contact && `Contact: ${contact}`,
  ];
  return lines.filter(Boolean).join('\n') || null;
}
