import type { ActivityItem } from '@/model/activity/activity';
import { labelItemDate, TYPE_LABELS } from '@/model/activity/activityLabels';
import { formatLongDate } from '@/model/dates/formatDate';
import { collapseWhitespace } from '@/model/text/whitespace';
import type { Member } from './member';
import type { ContactDetails, ContactPoint } from './profile';

export interface EmailChoice {
  address: string;
  /** The offices that give this address. */
  offices: ContactPoint[];
}

/** Returns each distinct address, in the record's order. */
export function getEmailChoices({ offices }: ContactDetails): EmailChoice[] {
  const choices = new Map<string, EmailChoice>();
  for (const office of offices) {
    for (const address of office.emails) {
      const choice = choices.get(address.toLowerCase()) ?? { address, offices: [] };
      choice.offices.push(office);
      choices.set(address.toLowerCase(), choice);
    }
  }
  return [...choices.values()];
}

/** Encodes `address`, so that its text cannot add a recipient or a header. */
export function createMailtoUrl(address: string): string {
  return `mailto:${encodeURIComponent(address).replace('%40', '@')}`;
}

function describeReference(item: ActivityItem): string[] {
  const date = labelItemDate(item, formatLongDate(item.date));
  return [`${TYPE_LABELS[item.type].singular}: ${item.title}`, date, item.sourceUrl, ''];
}

/** A draft that suggests no opinion. Offices reply only to people who give a name and address. */
export function createDraftUrl(address: string, member: Member, item?: ActivityItem): string {
  const subject = item ? collapseWhitespace(item.title) : `Message for ${member.displayName}`;
  const body = [
    `Dear ${member.displayName},`,
    '',
    ...(item ? ['I am writing about this item on the record:', ...describeReference(item)] : []),
    '[Your message]',
    '',
    'Yours sincerely,',
    '[Your full name]',
    '[Your full address and postcode]',
  ].join('\r\n');
  const query = `subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`;
  return `${createMailtoUrl(address)}?${query}`;
}
