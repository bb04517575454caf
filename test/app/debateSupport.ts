import type { SpeechRecord } from '../fakes/parliament/records/speech';
import { MINISTER_IDS } from '../fakes/parliament/sampleMemberIds';
import { pressControl } from '../support/actions';
import { device } from '../support/testDevice';

export const DEBATE_REQUEST = /debates\/debate\//;
/** Longer than an excerpt. */
export const LONG_TEXT = `${'Halls matter. '.repeat(30)}That is the ending.`;

export function buildMinisterItem(text: string): { memberId: number; text: string } {
  return { memberId: MINISTER_IDS.health, text };
}

/** Publishes `speech` and opens it from the feed. `beforeOpening` runs once the feed is loaded. */
export async function openSpeech(
  speech: SpeechRecord,
  beforeOpening?: () => unknown,
): Promise<void> {
  const label = new RegExp(`^Speech.*${speech.title}`);
  device.parliament.dataset.speeches.push(speech);
  await device.launchProfile();
  await beforeOpening?.();
  await pressControl(label);
}
