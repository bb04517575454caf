import { getToday } from '@/model/dates/calendarDate';
import { BILL_TYPES } from './billTypes';
import type { BillRecord } from './records/bill';
import type { DivisionRecord } from './records/division';
import type { QuestionRecord } from './records/question';
import type { SpeechRecord } from './records/speech';
import { PARTIES } from './sample/parties';
import { SAMPLE_MEMBER_IDS, WHIP_IDS } from './sampleMemberIds';

// Above every id of the sample dataset, so a built record sorts first among those of its date.
let nextId = 99_000_001;

/** Defaults: dated today, passed by 300 to 200, with an Aye from the `main` member. */
export function buildDivision(fields: Partial<DivisionRecord> = {}): DivisionRecord {
  const id = fields.id ?? nextId++;
  return {
    id,
    number: 500 + (id % 500),
    date: fields.date ?? getToday(),
    title: 'Public Footpaths Bill: Third Reading',
    ayeCount: 300,
    noCount: 200,
    ayePartyIds: [PARTIES.civic.id],
    memberVotes: { [SAMPLE_MEMBER_IDS.main]: 'aye' },
    ayeTellerIds: [SAMPLE_MEMBER_IDS.teller, WHIP_IDS.civicChief],
    noTellerIds: [WHIP_IDS.unionChief, WHIP_IDS.unionJunior],
    isDeferred: false,
    description: null,
    resultText: null,
    ...fields,
  };
}

/** Defaults: made today by the `main` member. */
export function buildSpeech(fields: Partial<SpeechRecord> = {}): SpeechRecord {
  return {
    id: fields.id ?? nextId++,
    memberId: SAMPLE_MEMBER_IDS.main,
    house: 'Commons',
    date: fields.date ?? getToday(),
    title: 'Village Halls',
    venue: 'Commons Chamber',
    text: 'Will the Minister join me in thanking the volunteers who keep our village halls open?',
    ...fields,
  };
}

/** Defaults: tabled today by the `main` member, and awaiting an answer. */
export function buildQuestion(fields: Partial<QuestionRecord> = {}): QuestionRecord {
  const id = fields.id ?? nextId++;
  return {
    id,
    uin: String(id % 100_000),
    memberId: SAMPLE_MEMBER_IDS.main,
    house: 'Commons',
    date: fields.date ?? getToday(),
    heading: 'Level Crossings: Safety',
    department: 'Department for Transport',
    text: 'To ask the Secretary of State for Transport, how many level crossings were inspected last year.',
    hasDeclaredInterest: false,
    isWithdrawn: false,
    answer: null,
    ...fields,
  };
}

/** Defaults: presented today by the `main` member. */
export function buildBill(fields: Partial<BillRecord> = {}): BillRecord {
  const date = fields.date ?? getToday();
  return {
    id: fields.id ?? nextId++,
    memberId: SAMPLE_MEMBER_IDS.main,
    date,
    title: 'Community Orchards Bill',
    longTitle: 'A Bill to make provision about community orchards; and for connected purposes.',
    typeId: BILL_TYPES.presentation.id,
    isAct: false,
    isDefeated: false,
    withdrawnDate: null,
    stages: [{ name: '1st reading', house: 'Commons', sittingDates: [date] }],
    ...fields,
  };
}
