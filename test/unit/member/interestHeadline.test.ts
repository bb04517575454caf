import {
  createEntryHeadline,
  createPaymentHeadline,
  describeHeadline,
} from '@/member/interests/interestHeadline';
import { buildInterest } from './buildInterest';

const GIFT = { DonorName: 'Eastmere FC', Value: '£420.00' };
const PAYER = { PayerName: 'Fenside Ltd', JobTitle: 'Locum' };

it.each([
  { input: {}, expected: [] },
  { input: { PaymentType: 'In kind' }, expected: ['In kind'] },
  { input: { IsPaymentDonated: true }, expected: ['Donated onward'] },
  {
    input: { IsPaymentDonated: false, IsSoleBeneficiary: true, PaymentType: 'Monetary' },
    expected: [],
  },
  { input: { IsSoleBeneficiary: false }, expected: ['Not the sole beneficiary'] },
  { input: { RegularityOfPayment: 'Monthly' }, expected: ['Per month'] },
  { input: { RegularityOfPayment: 'Fortnightly' }, expected: ['Fortnightly'] },
  { input: { PaymentReceived: false }, expected: ['Expected when registered'] },
  {
    input: { DonationSource: '(a) Support linked to an MP' },
    expected: ['Received by or through a party organisation'],
  },
  {
    input: { IsUltimatePayerDifferent: true, UltimatePayerName: 'B Ltd' },
    expected: ['Ultimate payer: B Ltd'],
  },
  { input: { EndDate: '2026-05-03' }, expected: ['Until 3 May 2026'] },
])('qualifies an amount with $input as $expected', ({ input, expected }) => {
  expect(createEntryHeadline(buildInterest({ ...GIFT, ...input })).items).toEqual([
    { title: 'Eastmere FC', amount: '£420.00', qualifiers: expected, quotes: [] },
  ]);
});

it.each([
  { input: 'This was returned in May.', expected: ['“This was returned in May.”'] },
  { input: 'Two tickets', expected: [] },
])('quotes $expected beside an amount described as $input', ({ input, expected }) => {
  const { items } = createEntryHeadline(buildInterest({ ...GIFT, PaymentDescription: input }));

  expect(items[0].quotes).toEqual(expected);
});

it('marks a rectified entry', () => {
  const { items } = createEntryHeadline(buildInterest(GIFT, { rectification: { details: null } }));

  expect(items[0].qualifiers).toEqual(['Rectified']);
});

it('gives a payer its sole payment’s amount with that payment’s qualifiers', () => {
  const payments = [buildInterest({ Value: '£900.00', RegularityOfPayment: 'Yearly' })];

  expect(describeHeadline(createEntryHeadline(buildInterest(PAYER, { payments })))).toBe(
    'Fenside Ltd. £900.00. Per year. Locum · 1 pay agreement. Registered 14 December 2026.',
  );
});

it('gives no amount to a payer with several payments', () => {
  const payments = [buildInterest({ Value: '£1.00' }), buildInterest({ Value: '£2.00' })];

  expect(describeHeadline(createEntryHeadline(buildInterest(PAYER, { payments })))).toBe(
    'Fenside Ltd. Locum · 2 payments. Last registered 14 December 2026.',
  );
});

it('does not lead with the organisation of an unpaid role as if it were a donor', () => {
  const role = buildInterest({ DonorName: 'Canal Trust' }, { summary: 'Unpaid adviser' });

  expect(createEntryHeadline(role).items).toMatchObject([
    { title: 'Unpaid adviser', amount: null },
  ]);
});

it('does not call an expected payment received', () => {
  const payment = buildInterest({
    Value: '£5.00',
    PaymentReceived: false,
    ReceivedDate: '2026-11-11',
  });

  expect(describeHeadline(createPaymentHeadline(payment, buildInterest(PAYER)))).toBe(
    'For services on 11 November 2026. £5.00. Expected when registered. Fenside Ltd.',
  );
});

it('labels the publication date of an entry that has no registration date', () => {
  const entry = buildInterest(GIFT, { registeredDate: null, publishedDate: '2024-07-23' });

  expect(createEntryHeadline(entry).captions).toEqual(['Published 23 July 2024']);
});
