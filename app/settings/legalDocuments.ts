import type { RootStackParams } from '@/model/routes';
import { describePublisher, type Publisher, PUBLISHER } from './publisher';

interface Section {
  heading: string;
  text: string;
}

type LegalDocuments = Record<
  RootStackParams['Legal']['document'],
  { title: string; sections: Section[] }
>;

export const INDEPENDENCE_STATEMENT =
  'Backbench is independent. It is not affiliated with, or endorsed by, the UK Parliament, the government or any political party.';

export const LICENCE_STATEMENT =
  'Contains Parliamentary information licensed under the Open Parliament Licence v3.0.';

export const SOURCES_STATEMENT =
  'Parliament’s Members, Commons Votes, Hansard (speeches and debates), Written Questions, Bills and Register of Interests services.';

const PRIVACY_SECTIONS: Section[] = [
  {
    heading: 'We collect nothing',
    text: 'Backbench has no account, server, analytics, adverts or tracking. We receive no information about you or how you use the app.',
  },
  {
    heading: 'Your postcode',
    text: 'Your postcode is sent to Parliament’s constituency search to find your MP, and nowhere else. If you set your MP from it, the app repeats that search about once a day while you use it, to notice a change of MP. The postcode is kept on this device with your recent lookups and your MP, and is left out of device backups. “Clear saved postcode” in Settings removes it.',
  },
  {
    heading: 'What Parliament sees',
    text: `The app reads records straight from ${SOURCES_STATEMENT} Like any website, Parliament can see your internet address and what the app asks for, including which MPs you read about or follow and the words that you search for. Its own privacy notice applies.`,
  },
  {
    heading: 'What stays on your device',
    text: 'Your MP, bookmarks, recent lookups, settings, the items that you have seen and saved copies of the record. Settings can clear your recent lookups, your viewing history and the saved copies. Deleting the app deletes them all.',
  },
  {
    heading: 'Purchases',
    text: 'Apple or Google handles payment, and we never see your payment details. The app keeps a note of what you own, which only our other apps on this device can read, and of any purchase that is still waiting.',
  },
  {
    heading: 'Links and email',
    text: 'Websites that you open have their own policies. An email to an MP goes from your own mail app, and we never see it.',
  },
];

const TERMS_SECTIONS: Section[] = [
  { heading: 'Independence', text: INDEPENDENCE_STATEMENT },
  {
    heading: 'The record',
    text: `${LICENCE_STATEMENT} Parliament’s data can be late, incomplete or corrected afterwards. Its votes start in 2016 and its written questions in 2014. Check the original record before you rely on an item.`,
  },
  {
    heading: 'The free version',
    text: 'The free version has no time limit. Whatever a purchase unlocks is also free to read on Parliament’s website.',
  },
  {
    heading: 'The one-off purchase',
    text: 'One payment unlocks everything, with no renewal. Restore Purchases brings it to any device that uses the same store account. Buying it does not cancel a membership.',
  },
  {
    heading: 'The annual membership',
    text: 'The membership renews each year at the price that the store shows, unless you cancel in your store account at least 24 hours before it ends. When it ends, the app returns to the free version.',
  },
  {
    heading: 'Refunds and your rights',
    text: 'Apple or Google handles refunds, and its standard terms for apps also apply. Nothing here affects your statutory rights.',
  },
];

export function createLegalDocuments(publisher: Publisher): LegalDocuments {
  const text = describePublisher(publisher);
  const publisherSections = text ? [{ heading: 'Who we are', text }] : [];
  return {
    privacy: { title: 'Privacy policy', sections: [...PRIVACY_SECTIONS, ...publisherSections] },
    terms: { title: 'Terms of use', sections: [...TERMS_SECTIONS, ...publisherSections] },
  };
}

export const LEGAL_DOCUMENTS = createLegalDocuments(PUBLISHER);
