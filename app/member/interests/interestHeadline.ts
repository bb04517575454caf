import { formatLongDate } from '@/model/dates/formatDate';
import {
  findDate,
  findFlag,
  findGroups,
  findText,
  getLatestRegisteredDate,
  type Interest,
} from '@/model/member/interest';
import { formatCount, joinDetails, joinSentences } from '@/model/text/formatText';
import { NOT_RECORDED } from '@/model/text/messages';
import { getQualifiers, getQualifyingQuotes } from './interestQualifiers';

/** A name with its amount. A visit has one for each of its donors. */
export interface HeadlineItem {
  title: string;
  amount: string | null;
  /** What changes the meaning of `amount`. */
  qualifiers: string[];
  /** The MP's own words, where they change it too. */
  quotes: string[];
}

/** What an entry shows while it is collapsed. */
export interface InterestHeadline {
  items: HeadlineItem[];
  /** Lines below the items: the work or visit, and the date. */
  captions: string[];
}

function describeRegistration(interest: Interest): string {
  const date = getLatestRegisteredDate(interest);
  if (date)
    return `${interest.payments.length > 1 ? 'Last registered' : 'Registered'} ${formatLongDate(date)}`;
  if (interest.publishedDate) return `Published ${formatLongDate(interest.publishedDate)}`;
  return `Registration date: ${NOT_RECORDED}`;
}

function isAgreement({ fields }: Interest): boolean {
  return findText(fields, 'RegularityOfPayment') !== null;
}

function describePayments(payments: Interest[]): string {
  if (payments.length === 0) return 'No payments listed';
  const agreementCount = payments.filter(isAgreement).length;
  const paymentCount = payments.length - agreementCount;
  return joinDetails([
    paymentCount > 0 && formatCount(paymentCount, 'payment'),
    agreementCount > 0 && formatCount(agreementCount, 'pay agreement'),
  ]);
}

function getPayerName({ fields, summary }: Interest): string {
  return findText(fields, 'PayerName') ?? summary;
}

function createItem(title: string, interest: Interest, fields = interest.fields): HeadlineItem {
  return {
    title,
    amount: findText(fields, 'Value'),
    qualifiers: getQualifiers({ ...interest, fields }),
    quotes: getQualifyingQuotes(fields),
  };
}

function createPayerHeadline(payer: Interest, isExpanded: boolean): InterestHeadline {
  const { fields, payments } = payer;
  const item = createItem(getPayerName(payer), payer);
  // Several payments have no single amount, and the app adds no total.
  const solePayment = payments.length === 1 && !isExpanded ? payments[0] : undefined;
  if (solePayment) {
    const { amount, qualifiers, quotes } = createItem(item.title, solePayment);
    item.amount = amount;
    item.quotes = quotes;
    item.qualifiers = [...new Set([...qualifiers, ...item.qualifiers])];
  }
  const work = findText(fields, 'JobTitle');
  return {
    items: [item],
    captions: [
      joinDetails([work !== item.title && work, describePayments(payments)]),
      describeRegistration(payer),
    ].filter(Boolean),
  };
}

export function createEntryHeadline(interest: Interest, isExpanded = false): InterestHeadline {
  const { fields, summary } = interest;
  if (interest.payments.length > 0 || findText(fields, 'PayerName')) {
    return createPayerHeadline(interest, isExpanded);
  }

  const registration = describeRegistration(interest);
  const visitDonors = findGroups(fields, 'Donors');
  if (visitDonors.length > 0) {
    const items = visitDonors.map((donor) =>
      createItem(findText(donor, 'Name') ?? `Donor: ${NOT_RECORDED}`, interest, donor),
    );
    return { items, captions: [summary, registration] };
  }

  const donorName = findText(fields, 'DonorName');
  if (findText(fields, 'Value')) {
    const title = donorName ?? `Payer or donor: ${NOT_RECORDED}`;
    return { items: [createItem(title, interest)], captions: [registration] };
  }

  // An unpaid role has a "donor" too, so without an amount the register's summary leads.
  const context = joinDetails([
    donorName && !summary.includes(donorName) && donorName,
    findText(fields, 'JobTitle'),
    findText(fields, 'Employer'),
  ]);
  return {
    items: [createItem(summary, interest)],
    captions: [context, registration].filter(Boolean),
  };
}

function describePaymentDate(payment: Interest): string {
  const { fields } = payment;
  if (isAgreement(payment)) {
    const startDate = findDate(fields, 'StartDate');
    return startDate ? `Agreement from ${formatLongDate(startDate)}` : 'Agreement';
  }
  const date = findDate(fields, 'ReceivedDate');
  if (!date) return payment.summary;
  // For a payment that is still due, ReceivedDate is the date of the work.
  const isDue = findFlag(fields, 'PaymentReceived') === false;
  return `${isDue ? 'For services on' : 'Received'} ${formatLongDate(date)}`;
}

/** Names the payer again, whose own row may have scrolled away. */
export function createPaymentHeadline(payment: Interest, payer: Interest): InterestHeadline {
  return {
    items: [createItem(describePaymentDate(payment), payment)],
    captions: [getPayerName(payer)],
  };
}

/** The headline as sentences, for a screen reader and for shared text. */
export function describeHeadline({ items, captions }: InterestHeadline): string {
  return joinSentences([
    ...items.flatMap(({ title, amount, qualifiers, quotes }) => [
      title,
      amount,
      ...qualifiers,
      ...quotes,
    ]),
    ...captions,
  ]);
}
