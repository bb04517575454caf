import type { CalendarDate } from '@/model/dates/calendarDate';
import { BILL_TYPES } from '../billTypes';
import { buildBill } from '../builders';
import { getCyclicItem } from '../hash';
import type { BillRecord, BillStageRecord } from '../records/bill';
import { SAMPLE_MEMBER_IDS as IDS } from '../sampleMemberIds';
import { getSittingDate, type SampleCalendar } from './calendar';

const FIRST_BILL_ID = 990_001;
const STAGE_NAMES = [
  '1st reading',
  '2nd reading',
  'Committee stage',
  'Report stage',
  '3rd reading',
];

/** Returns the first stages in `house`: one for each element of `sittings`. */
function createStages(
  house: 'Commons' | 'Lords',
  ...sittings: CalendarDate[][]
): BillStageRecord[] {
  return sittings.map((sittingDates, index) => ({
    name: getCyclicItem(STAGE_NAMES, index),
    house,
    sittingDates,
  }));
}

function listRecentBills({ today, recentDates }: SampleCalendar): Partial<BillRecord>[] {
  const getDates = (...dayCounts: number[]): CalendarDate[] =>
    dayCounts.map((dayCount) => getSittingDate(today, dayCount));
  return [
    {
      title: 'Community Transport (Licensing) Bill',
      longTitle:
        'A Bill to simplify the licensing of minibuses operated by charities and community groups; to permit concessionary travel passes to be used on such services; and for connected purposes.',
      typeId: BILL_TYPES.ballot.id,
      date: getCyclicItem(recentDates, 1),
      stages: [
        ...createStages(
          'Commons',
          getDates(-230),
          getDates(-180),
          getDates(-140, -120),
          getDates(-75),
          getDates(-75),
        ),
        ...createStages('Lords', getDates(-55), [getCyclicItem(recentDates, 1)], getDates(12, 33)),
      ],
    },
    {
      title: 'Dental Services (Rural Access) Bill',
      longTitle:
        'A Bill to require the Secretary of State to report annually on access to NHS dentistry in rural areas; to make provision about mobile dental surgeries; and for connected purposes.',
      typeId: BILL_TYPES.tenMinuteRule.id,
      date: getSittingDate(today, -48),
      stages: createStages('Commons', getDates(-48), getDates(40)),
    },
    {
      memberId: IDS.accented,
      title: 'Lifeboat Stations (Rates Relief) Bill',
      longTitle: 'A Bill to exempt independent lifeboat stations from non-domestic rates.',
      date: getSittingDate(today, -35),
      withdrawnDate: getSittingDate(today, -35),
      stages: createStages('Commons', getDates(-110)),
    },
    {
      memberId: IDS.sittingSmith,
      title: 'Fireworks (Noise Limits) Bill',
      longTitle: 'A Bill to lower the noise limit for fireworks sold to the public.',
      date: getSittingDate(today, -60),
      isDefeated: true,
      stages: createStages('Commons', getDates(-150), getDates(-60)),
    },
    {
      memberId: IDS.peerFormerMp,
      title: 'Ancient Woodland (Inventory) Bill [HL]',
      longTitle: 'A Bill to require a complete inventory of ancient woodland in England.',
      typeId: BILL_TYPES.lordsPrivateMember.id,
      date: getSittingDate(today, -20),
      stages: createStages('Lords', getDates(-20)),
    },
  ];
}

function listHistoricBills(): Partial<BillRecord>[] {
  return [
    {
      memberId: IDS.veteran,
      title: 'Hedgerows (Protection) Act 2023',
      longTitle: 'A Bill to make provision for the protection and management of hedgerows.',
      typeId: BILL_TYPES.ballot.id,
      date: '2023-07-20',
      isAct: true,
      stages: [
        ...createStages(
          'Commons',
          ['2022-06-15'],
          ['2022-10-28'],
          ['2022-11-30'],
          ['2023-02-03'],
          ['2023-02-03'],
        ),
        ...createStages(
          'Lords',
          ['2023-02-06'],
          ['2023-04-21'],
          ['2023-06-07'],
          [],
          ['2023-07-14'],
        ),
        { name: 'Royal Assent', house: 'Unassigned', sittingDates: ['2023-07-20'] },
      ],
    },
    {
      memberId: IDS.veteran,
      title: 'Traditional Orchards Bill',
      longTitle:
        'A Bill to establish a register of traditional orchards; and for connected purposes.',
      date: '2016-05-13',
      stages: createStages('Commons', ['2015-07-06'], []),
    },
    {
      memberId: IDS.former,
      title: 'School Crossing Patrols Bill',
      longTitle:
        'A Bill to require local authorities to assess the need for school crossing patrols.',
      typeId: BILL_TYPES.tenMinuteRule.id,
      date: '2018-11-23',
      stages: createStages('Commons', ['2018-03-14'], []),
    },
  ];
}

export function createBills(calendar: SampleCalendar): BillRecord[] {
  return [...listRecentBills(calendar), ...listHistoricBills()].map((fields, index) =>
    buildBill({ id: FIRST_BILL_ID + index, ...fields }),
  );
}
