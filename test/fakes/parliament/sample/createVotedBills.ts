import { getEarlierDate, getLaterDate } from '@/model/dates/calendarDate';
import { BILL_TYPES } from '../billTypes';
import { buildBill } from '../builders';
import type { BillRecord, BillStageRecord } from '../records/bill';
import type { DivisionRecord } from '../records/division';
import { MINISTER_IDS } from '../sampleMemberIds';
import { getSittingDate } from './calendar';
import { SAMPLE_AMENDMENTS } from './sampleAmendments';

const FIRST_BILL_ID = 991_001;
const FIRST_READING_LEAD_DAYS = 21;

const { transport, environment, health, education, communities } = MINISTER_IDS;

/** The Government bills on which the House has lately divided. Other titles match no bill. */
const BILL_ROWS: [title: string, memberId: number, purpose: string][] = [
  ['Bus Services Bill', transport, 'local bus services'],
  ['Flood Resilience Bill', environment, 'flood defences and the duties of drainage boards'],
  ['Apprenticeships and Skills Bill', education, 'apprenticeships and technical education'],
  ['Social Care Workforce Bill', health, 'the registration, training and pay of care workers'],
  ['Public Libraries Bill', communities, 'the duties of library authorities'],
  ['Finance Bill', communities, 'finance'],
  ['Tenancy Deposits Bill', communities, 'the protection and return of tenancy deposits'],
  ['Courts (Remote Hearings) Bill', communities, 'hearings held by video link'],
];

/** In procedural order, each with the words that a division at that stage has in its title. */
const STAGE_PATTERNS: [name: string, pattern: RegExp][] = [
  ['2nd reading', /Second Reading/],
  ['Programme motion', /Programme Motion/],
  ['Money resolution', /Money Resolution/],
  ['Committee of the whole House', /Committee/],
  ['Report stage', /Report Stage/],
  ['3rd reading', /Third Reading/],
  ['Consideration of Lords amendments', /Lords Amendment/],
];

/** Returns a first reading, then each stage at which one of `divisions` was held. */
function createStagesOfDivisions(divisions: DivisionRecord[]): BillStageRecord[] {
  const firstDate = divisions.map(({ date }) => date).reduce(getEarlierDate);
  const firstReadingDate = getSittingDate(firstDate, -FIRST_READING_LEAD_DAYS);
  const laterStages = STAGE_PATTERNS.map(([name, pattern]): BillStageRecord => {
    const stageDivisions = divisions.filter(({ title }) => pattern.test(title));
    return {
      name,
      house: 'Commons',
      sittingDates: [...new Set(stageDivisions.map(({ date }) => date))].sort(),
      amendments: stageDivisions.flatMap(({ title }) => SAMPLE_AMENDMENTS[title] ?? []),
    };
  });
  return [
    { name: '1st reading', house: 'Commons', sittingDates: [firstReadingDate] },
    ...laterStages.filter(({ sittingDates }) => sittingDates.length > 0),
  ];
}

export function createVotedBills(divisions: DivisionRecord[]): BillRecord[] {
  return BILL_ROWS.map(([title, memberId, purpose], index) => {
    const billDivisions = divisions.filter((division) => division.title.startsWith(title));
    return buildBill({
      id: FIRST_BILL_ID + index,
      memberId,
      title,
      longTitle: `A Bill to make provision about ${purpose}; and for connected purposes.`,
      typeId: BILL_TYPES.government.id,
      date: billDivisions.map(({ date }) => date).reduce(getLaterDate),
      stages: createStagesOfDivisions(billDivisions),
    });
  });
}
