import { addCalendarDays, type CalendarDate } from '@/model/dates/calendarDate';
import { formatLongDate } from '@/model/dates/formatDate';
import { getCyclicItem, getHash } from '../hash';
import {
  buildDonation,
  buildPayer,
  buildPayment,
  type InterestFields,
  type InterestRecord,
} from '../records/interest';

const GIFT_OFFERS = [
  { donor: 'Eastmere Agricultural Society', gift: 'Two tickets and lunch at the county show' },
  { donor: 'Wyncliffe Festival Trust', gift: 'Two tickets to the opening concert, with supper' },
  { donor: 'Halbridge Rovers Football Club', gift: 'Two match tickets with hospitality' },
  { donor: 'Guild of Regional Theatres', gift: 'A ticket to the annual awards dinner' },
  { donor: 'Penhaven Regatta Ltd', gift: 'Two day passes with lunch' },
  { donor: 'Orrminster Literary Festival', gift: 'Rail travel and one night’s accommodation' },
  { donor: 'Ravenstead Cricket Club', gift: 'Two pavilion tickets with afternoon tea' },
];

const UNPAID_POSTS = [
  'Trustee of a local hospice charity.',
  'Governor of a further education college.',
  'Patron of a community transport scheme.',
  'President of a branch of the town’s history society.',
  'Director of a community-owned village shop.',
];

const VETERAN_ENGAGEMENTS = [
  { work: 'Weekly column', payer: 'The Wexcombe Courier', address: '2 Printworks Yard, Wexcombe' },
  { work: 'Book reviews', payer: 'The Quarterly Folio Ltd', address: '18 Lantern Court, London' },
  { work: 'Lectures on parliamentary history', payer: 'Orrminster College', address: 'Orrminster' },
  {
    work: 'Radio commentary',
    payer: 'Vale Sound Broadcasting Ltd',
    address: 'Mill Quay, Wexcombe',
  },
  {
    work: 'Royalties for “A Seat by the Door”',
    payer: 'Heron & Larch Publishers',
    address: 'London',
  },
  { work: 'Non-executive director', payer: 'Vale Orchards Co-operative Ltd', address: 'Wexcombe' },
  { work: 'Opinion surveys', payer: 'Plumbline Research Ltd', address: '40 Tanner Row, London' },
  { work: 'After-dinner speaking', payer: 'Lectern Speakers Agency Ltd', address: 'Halbridge' },
];

function createGift(index: number, date: CalendarDate): InterestRecord {
  const { donor, gift } = getCyclicItem(GIFT_OFFERS, index);
  return buildDonation('3', donor, 310 + (getHash(index, 40) % 40) * 10, date, {
    PaymentType: 'In kind',
    PaymentDescription: gift,
    IsSoleBeneficiary: !gift.startsWith('Two'),
  });
}

function createUnpaidPost(post: string, date: CalendarDate): InterestRecord {
  const summary = `${post} This is an unpaid role.`;
  const fields = { Description: summary, MiscellaneousInterestType: 'Unpaid role' };
  return { categoryNumber: '8', summary, date, fields };
}

function createVisit(startDate: CalendarDate, date: CalendarDate): InterestRecord {
  const endDate = addCalendarDays(startDate, 3);
  const createDonor = (name: string, description: string, value: number): InterestFields => ({
    Name: name,
    IsPrivateIndividual: false,
    PaymentType: 'In kind',
    PaymentDescription: description,
    Value: value,
    IsSoleBeneficiary: true,
  });
  return {
    categoryNumber: '4',
    summary: `International visit to Netherlands between ${formatLongDate(startDate)} and ${formatLongDate(endDate)}`,
    date,
    fields: {
      VisitLocations: [{ Country: 'Netherlands', Destination: 'Rotterdam and Nijmegen' }],
      Purpose: 'To study flood defences and river management.',
      StartDate: startDate,
      EndDate: endDate,
      Appg: null,
      Donors: [
        createDonor('North Sea Lowlands Forum', 'Rail travel and accommodation', 860),
        createDonor('Waal Delta Institute', 'Meals and local transport', 145.5),
      ],
    },
  };
}

export function createOrdinaryInterests(memberId: number, dates: CalendarDate[]): InterestRecord[] {
  return [
    createGift(memberId, getCyclicItem(dates, memberId)),
    createUnpaidPost(getCyclicItem(UNPAID_POSTS, memberId), getCyclicItem(dates, memberId + 5)),
  ];
}

export function createMainInterests(today: CalendarDate): InterestRecord[] {
  const getPastDate = (dayCount: number): CalendarDate => addCalendarDays(today, -dayCount);
  return [
    buildPayer('Locum pharmacist', 'Fenside Pharmacy Ltd', '12 Market Hill, Eastmere', [
      buildPayment(240, getPastDate(34), { HoursWorked: '8.00' }),
      buildPayment(180, getPastDate(125), { HoursWorked: '6.00' }),
      buildPayment(240, getPastDate(216), { HoursWorked: '8.00' }),
    ]),
    buildPayer('Writing an article', 'The Northwold Chronicle', '3 Sheep Street, Northwold', [
      buildPayment(150, getPastDate(76), {
        HoursWorked: '3.00',
        IsPaymentDonated: true,
        DonateePaidBy: 'Paid direct to the recipient by the payer',
        DonateeType: 'Charity',
      }),
    ]),
    {
      ...buildDonation('2', 'Helena Marchbank', 2500, getPastDate(188), {
        DonationSource: '(b) Any other support not included in Category 2(a)',
        PaymentDescription: 'Towards a summer internship, paid in two instalments',
        DonorStatus: 'Individual',
      }),
      updatedDate: getPastDate(153),
      rectifiedDetails: 'This interest was registered late.',
    },
    createGift(0, getPastDate(174)),
    createGift(5, getPastDate(27)),
    createVisit(getPastDate(118), getPastDate(104)),
    createUnpaidPost('Trustee of Eastmere Community Transport.', getPastDate(300)),
  ];
}

/** Over 300 rows, in categories whose alphabetical order is not their numerical order. */
export function createVeteranInterests(today: CalendarDate): InterestRecord[] {
  const dates = Array.from({ length: 48 }, (_, index) => addCalendarDays(today, -10 - index * 7));
  const oldestDate = getCyclicItem(dates, dates.length - 1);
  const payers = VETERAN_ENGAGEMENTS.map(({ work, payer, address }, payerIndex) => {
    const payments = dates
      .slice(payerIndex * 3)
      .map((date, index) => buildPayment(75 + (getHash(index, payerIndex) % 30) * 25, date));
    return buildPayer(work, payer, address, payments);
  });
  return [
    ...payers,
    buildPayer('Adviser on heritage', 'Wexcombe Canal Company', 'Lock House, Wexcombe', [
      {
        categoryNumber: '1.2',
        summary: `Agreement starting ${formatLongDate(oldestDate)} - £1,250.00`,
        date: oldestDate,
        fields: {
          RegularityOfPayment: 'Monthly',
          StartDate: oldestDate,
          PaymentType: 'Monetary',
          Value: 1250,
        },
      },
    ]),
    {
      categoryNumber: '10',
      summary: 'Harriet Penhallow employed as Lobbyist',
      date: oldestDate,
      fields: {
        JobTitle: 'Policy adviser',
        Employer: 'Association of Orchard Growers',
        PersonName: 'Harriet Penhallow',
        FamilyRelationType: 'Daughter',
      },
    },
    ...GIFT_OFFERS.map((_, index) => createGift(index, getCyclicItem(dates, index * 6))),
    {
      categoryNumber: '6',
      summary: 'Land in Wexcombe',
      date: oldestDate,
      fields: { IsSoleOwner: true, Location: 'Wexcombe', IsLand: true, LandUse: 'Orchard' },
    },
    ...UNPAID_POSTS.map((post) => createUnpaidPost(post, oldestDate)),
  ];
}
