import type { SpeechRecord } from '../fakes/parliament/records/speech';
import { pressControl } from '../support/actions';
import { device } from '../support/testDevice';

export const DEBATE_REQUEST = /debates\/debate\//;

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
