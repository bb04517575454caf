import { addCalendarDays, type CalendarDate } from '@/model/dates/calendarDate';
import { formatLongDate } from '@/model/dates/formatDate';
import { getCyclicItem, getHash } from '../hash';
import type { InterestCategoryRecord, InterestRecord } from '../records/member';

const EMPLOYMENT = '1. Employment and earnings';
const SUPPORT = '2. (b) Any other support not included in Category 2(a)';
const GIFTS = '3. Gifts, benefits and hospitality from UK sources';
const VISITS = '4. Visits outside the UK';
const PROPERTY =
  '6. Land and property portfolio with a value over £100,000 and where indicated, the portfolio provides a rental income of over £10,000 a year';
const MISCELLANEOUS = '8. Miscellaneous';
const FAMILY_LOBBYING = '10. Family members engaged in third-party lobbying';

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
  { work: 'Weekly column', payer: 'The Wexcombe Courier, 2 Printworks Yard, Wexcombe' },
  { work: 'Book reviews', payer: 'The Quarterly Folio Ltd, 18 Lantern Court, London' },
  { work: 'Lectures on parliamentary history', payer: 'Orrminster College, Orrminster' },
  { work: 'Radio commentary', payer: 'Vale Sound Broadcasting Ltd, Mill Quay, Wexcombe' },
  { work: 'Royalties for “A Seat by the Door”', payer: 'Heron & Larch Publishers, London' },
  { work: 'Non-executive director', payer: 'Vale Orchards Co-operative Ltd, Wexcombe' },
  { work: 'Opinion surveys', payer: 'Plumbline Research Ltd, 40 Tanner Row, London' },
  { work: 'After-dinner speaking', payer: 'Lectern Speakers Agency Ltd, Halbridge' },
];

// Each `date` below is formatted as the register prints it: "20 March 2026".

function createGift(index: number, date: string): InterestRecord {
  const { donor, gift } = getCyclicItem(GIFT_OFFERS, index);
  return {
    lines: [
      `Name of donor: ${donor}`,
      `Amount of donation or nature and value if donation in kind: ${gift}, value £${310 + (getHash(index, 40) % 40) * 10}`,
      `Date received: ${date}`,
      'Donor status: company',
      `(Registered ${date})`,
    ],
  };
}

function createPayment(amount: number, hours: number, date: string): InterestRecord {
  return {
    lines: [
      `Payment: £${amount}`,
      `Received on: ${date}. Hours: ${hours} hrs.`,
      `(Registered ${date})`,
    ],
  };
}

function createEngagement(work: string, payer: string, payments: InterestRecord[]): InterestRecord {
  return { lines: [`Role, work or services: ${work}`, `Payer: ${payer}`], payments };
}

function createUnpaidPost(description: string, date: string): InterestRecord {
  return { lines: [`${description} This is an unpaid role.`, `(Registered ${date})`] };
}

export function createOrdinaryInterests(
  memberId: number,
  dates: string[],
): InterestCategoryRecord[] {
  const post = getCyclicItem(UNPAID_POSTS, memberId);
  return [
    { name: GIFTS, interests: [createGift(memberId, getCyclicItem(dates, memberId))] },
    {
      name: MISCELLANEOUS,
      interests: [createUnpaidPost(post, getCyclicItem(dates, memberId + 5))],
    },
  ];
}

export function createMainInterests(today: CalendarDate): InterestCategoryRecord[] {
  const formatPastDate = (dayCount: number): string =>
    formatLongDate(addCalendarDays(today, -dayCount));
  return [
    {
      name: EMPLOYMENT,
      interests: [
        createEngagement('Locum pharmacist', 'Fenside Pharmacy Ltd, 12 Market Hill, Eastmere', [
          createPayment(240, 8, formatPastDate(34)),
          createPayment(180, 6, formatPastDate(125)),
          createPayment(240, 8, formatPastDate(216)),
        ]),
        createEngagement(
          'Writing an article',
          'The Northwold Chronicle, 3 Sheep Street, Northwold',
          [createPayment(150, 3, formatPastDate(76))],
        ),
      ],
    },
    {
      name: SUPPORT,
      interests: [
        {
          lines: [
            'Name of donor: Helena Marchbank',
            'Address of donor: private',
            'Amount of donation or nature and value if donation in kind: £2,500 towards the cost of a summer internship',
            'Donor status: individual',
            `(Registered ${formatPastDate(188)}; updated ${formatPastDate(153)})`,
          ],
        },
      ],
    },
    {
      name: GIFTS,
      interests: [
        createGift(0, formatPastDate(174)),
        { ...createGift(2, formatPastDate(340)), isDeleted: true },
      ],
    },
    {
      name: VISITS,
      interests: [
        {
          lines: [
            'Name of donor: North Sea Lowlands Forum',
            'Estimate of the probable value (or amount of any donation): Rail travel and accommodation, value £860',
            'Destination of visit: Netherlands (Rotterdam and Nijmegen)',
            'Purpose of visit: To study flood defences and river management.',
            `(Registered ${formatPastDate(104)})`,
          ],
        },
      ],
    },
    {
      name: MISCELLANEOUS,
      interests: [
        createUnpaidPost('Trustee of Eastmere Community Transport.', formatPastDate(300)),
      ],
    },
  ];
}

/** Over 300 entries, in categories whose alphabetical order is not their numerical order. */
export function createVeteranInterests(today: CalendarDate): InterestCategoryRecord[] {
  const dates = Array.from({ length: 48 }, (_, index) =>
    formatLongDate(addCalendarDays(today, -10 - index * 7)),
  );
  const oldestDate = getCyclicItem(dates, dates.length - 1);
  const engagements = VETERAN_ENGAGEMENTS.map(({ work, payer }, engagementIndex) => {
    const payments = dates.slice(engagementIndex * 3).map((date, index) => {
      const hash = getHash(index, engagementIndex);
      return createPayment(75 + (hash % 30) * 25, 2 + (hash % 5), date);
    });
    return createEngagement(work, payer, payments);
  });
  return [
    { name: EMPLOYMENT, interests: engagements },
    {
      name: FAMILY_LOBBYING,
      interests: [
        {
          lines: [
            'Name: Harriet Penhallow',
            'Relationship: Daughter',
            'Role: Policy adviser, Association of Orchard Growers',
            `(Registered ${oldestDate})`,
          ],
        },
      ],
    },
    {
      name: GIFTS,
      interests: GIFT_OFFERS.map((_, index) => createGift(index, getCyclicItem(dates, index * 6))),
    },
    {
      name: PROPERTY,
      interests: [
        {
          lines: [
            'Type of land/property: Agricultural land (orchard)',
            'Location: Wexcombe',
            `(Registered ${oldestDate})`,
          ],
        },
      ],
    },
    {
      name: MISCELLANEOUS,
      interests: UNPAID_POSTS.map((post) => createUnpaidPost(post, oldestDate)),
    },
  ];
}
