import { addCalendarDays, type CalendarDate } from '@/model/dates/calendarDate';
import { buildDivision } from '../builders';
import { getCyclicItem, getHash } from '../hash';
import type { DivisionRecord } from '../records/division';
import { SAMPLE_MEMBER_IDS, WHIP_IDS } from '../sampleMemberIds';
import { distributeOverDates, type SampleCalendar } from './calendar';
import { PARTIES } from './parties';
import {
  type DivisionRow,
  EARLIER_DIVISIONS,
  NEWEST_DIVISIONS,
  RECENT_DIVISIONS,
} from './recentDivisions';
import { SAMPLE_QUESTIONS_PUT } from './sampleQuestionsPut';

const NEWEST_DIVISION_ID = 930_000;
const NEWEST_DIVISION_NUMBER = 185;
const DIVISIONS_PER_SESSION = 200;

// The largest lobby that the Union Party fills without the smaller parties.
const UNION_LOBBY_SIZE = 200;

const HISTORIC_BILLS = `Rural Broadband, Community Pharmacies, Drainage Boards, Heritage Railways,
  Air Quality, Prisons (Education), Pension Transfers, School Buildings, Consumer Credit, Forestry,
  Electric Vehicles, Local Audit, Food Labelling, Civil Aviation, Charities, Veterans (Support),
  Marine Conservation, Leasehold Charges, Postal Services, Mental Health Services, Export Finance,
  Animal Health, Sports Grounds, Childcare, Space Industry Licensing, Victims (Compensation),
  High Streets, Research Funding, Cycling and Walking`.split(/,\s+/);

const ENGLAND_ONLY_DATE = '2020-02-05';
const ENGLAND_ONLY_DIVISION: DivisionRow = [
  'Hospital Funding Bill: Legislative Grand Committee (England) Amendment 2',
  163,
  286,
  { restrictedTo: 'England', mainVote: 'notRecorded' },
];

interface DatedRow {
  row: DivisionRow;
  date: CalendarDate;
}

function listHistoricRows(date: CalendarDate, index: number): DatedRow[] {
  const title = `${getCyclicItem(HISTORIC_BILLS, index)} Bill`;
  const majority = 290 + (getHash(index, 60) % 35);
  const minority = 160 + (getHash(index, 61) % 100);
  const rows: DivisionRow[] =
    index % 3 === 0
      ? [[`${title}: Second Reading`, majority, minority]]
      : [
          [`${title}: Third Reading`, majority, minority],
          [`${title} Report Stage: Amendment ${1 + (index % 23)}`, minority + 6, majority - 4],
        ];
  if (date === ENGLAND_ONLY_DATE) rows.push(ENGLAND_ONLY_DIVISION);
  return rows.map((row) => ({ row, date }));
}

/** The Civic Party is in the larger lobby. */
function getAyePartyIds(ayeCount: number, noCount: number): number[] {
  const { civic, union, coastal, commonweal, highlands, independent } = PARTIES;
  const isUnionAlone = Math.min(ayeCount, noCount) <= UNION_LOBBY_SIZE;
  const smallerParties = [coastal, commonweal, highlands, independent];
  const majorityParties = isUnionAlone ? [civic, ...smallerParties] : [civic];
  const minorityParties = isUnionAlone ? [union] : [union, ...smallerParties];
  return (ayeCount >= noCount ? majorityParties : minorityParties).map(({ id }) => id);
}

function createDivision({ row, date }: DatedRow, index: number): DivisionRecord {
  const [title, ayeCount, noCount, options = {}] = row;
  const isCivicAye = ayeCount >= noCount;
  const { mainVote = isCivicAye ? 'aye' : 'no', ...fields } = options;
  const juniorWhipId = index % 2 === 1 ? SAMPLE_MEMBER_IDS.teller : WHIP_IDS.civicJunior;
  const civicTellerIds = [
    mainVote === 'ayeTeller' ? SAMPLE_MEMBER_IDS.main : juniorWhipId,
    WHIP_IDS.civicChief,
  ];
  const unionTellerIds = [WHIP_IDS.unionChief, WHIP_IDS.unionJunior];
  const sessionIndex =
    (index + DIVISIONS_PER_SESSION - NEWEST_DIVISION_NUMBER) % DIVISIONS_PER_SESSION;
  return buildDivision({
    id: NEWEST_DIVISION_ID - index,
    number: DIVISIONS_PER_SESSION - sessionIndex,
    date,
    title,
    ayeCount,
    noCount,
    ayePartyIds: getAyePartyIds(ayeCount, noCount),
    memberVotes: mainVote === 'ayeTeller' ? {} : { [SAMPLE_MEMBER_IDS.main]: mainVote },
    ayeTellerIds: isCivicAye ? civicTellerIds : unionTellerIds,
    noTellerIds: isCivicAye ? unionTellerIds : civicTellerIds,
    resultText: `Question accordingly ${isCivicAye ? 'agreed to' : 'negatived'}.`,
    question: SAMPLE_QUESTIONS_PUT[title],
    ...fields,
  });
}

/** Returns the divisions newest first. */
export function createDivisions(calendar: SampleCalendar): DivisionRecord[] {
  const distributeRows = (rows: DivisionRow[], dates: CalendarDate[]): DatedRow[] =>
    distributeOverDates(
      rows.map((row) => ({ row })),
      dates,
    );
  const { today, recentDates, earlierDates, historyDates } = calendar;
  return [
    ...distributeRows(NEWEST_DIVISIONS, [addCalendarDays(today, -3)]),
    ...distributeRows(RECENT_DIVISIONS, recentDates),
    ...distributeRows(EARLIER_DIVISIONS, earlierDates),
    // Indexed from the oldest, so that the division of a past date does not depend on `today`.
    ...historyDates.flatMap((date, index) => listHistoricRows(date, historyDates.length - index)),
  ].map(createDivision);
}
