import type { Interest } from '@/model/member/interest';
import type { Member } from '@/model/member/member';
import { getMemberPageUrl } from '@/model/recordUrls';
import { joinDetails } from '@/model/text/formatText';
import { createInterestDetails } from './interestDetails';
import { createEntryHeadline, createPaymentHeadline, describeHeadline } from './interestHeadline';

interface SharedInterest {
  interest: Interest;
  categoryName: string;
  /** Given when `interest` is a payment. */
  payer?: Interest;
}

/** The entry with its qualifiers and any payments, then the register's address. */
export function createInterestShareText(
  member: Member,
  { interest, categoryName, payer }: SharedInterest,
): string {
  const headline = payer
    ? createPaymentHeadline(interest, payer)
    : createEntryHeadline(interest, true);
  const { description } = createInterestDetails(interest);
  const headlineText = describeHeadline(headline);
  const paymentLines = interest.payments.map((payment) =>
    describeHeadline({ ...createPaymentHeadline(payment, interest), captions: [] }),
  );
  return [
    joinDetails([member.displayName, 'Register of Members’ Financial Interests', categoryName]),
    headlineText,
    description && !headlineText.includes(description) && `“${description}”`,
    paymentLines.join('\n'),
    getMemberPageUrl(member.id, 'registeredinterests'),
  ]
    .filter(Boolean)
    .join('\n\n');
}
