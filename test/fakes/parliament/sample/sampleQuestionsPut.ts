import type { QuestionPutRecord } from '../records/division';
import { SAMPLE_AMENDMENTS } from './sampleAmendments';

/** What Hansard prints before a division, by the division's title. */
export const SAMPLE_QUESTIONS_PUT: Record<string, QuestionPutRecord> = {
  'Bus Services Bill: Third Reading': { text: 'That the Bill be now read the Third time.' },
  'Bus Services Bill Report Stage: New Clause 4': {
    location: 'New Clause 4',
    heading: 'Evening services in rural areas',
    clauseLines: SAMPLE_AMENDMENTS['Bus Services Bill Report Stage: New Clause 4']?.lines,
    text: 'That the clause be added to the Bill.',
    mover: 'Marguerite Smith',
  },
  'Bus Services Bill Report Stage: New Clause 2': {
    location: 'New Clause 2',
    heading: 'Review of the fare cap',
    clauseLines: SAMPLE_AMENDMENTS['Bus Services Bill Report Stage: New Clause 2']?.lines,
    text: 'That the clause be added to the Bill.',
    mover: 'Sir Alistair Penhallow',
  },
  'Flood Resilience Bill: Reasoned Amendment to Second Reading': {
    amendmentText:
      'leave out from “That” to the end of the Question and add “this House declines to give a Second Reading to the Flood Resilience Bill because it gives drainage boards new duties and no means to pay for them.”',
    text: 'That the amendment be made.',
    mover: 'Sir Alistair Penhallow',
  },
  'Opposition Day: Rural Post Offices': {
    text: 'That this House regrets the closure of rural post offices; notes that many were the last source of cash in their village; and calls on the Government to guarantee a branch within three miles of every home.',
    mover: 'Sir Alistair Penhallow',
  },
  'Apprenticeships and Skills Bill: Motion to disagree with Lords Amendment 12': {
    location: 'After Clause 7',
    heading: 'Travel costs of apprentices under 19',
    text: 'That this House disagrees with Lords amendment 12.',
    mover: 'Beatrice Oyelaran',
  },
  'Apprenticeships and Skills Bill: Motion to disagree with Lords Amendment 3': {
    location: 'Clause 2',
    heading: 'Minimum length of an apprenticeship',
    text: 'That this House disagrees with Lords amendment 3.',
    mover: 'Beatrice Oyelaran',
  },
  'Tenancy Deposits Bill: Motion to disagree with Lords Amendment 8': {
    text: 'That this House disagrees with Lords amendment 8.',
    mover: 'Howard Lisle',
  },
  'Draft Road Vehicles (Lighting and Signalling) (Amendment) Regulations': {
    text: 'That the draft Road Vehicles (Lighting and Signalling) (Amendment) Regulations, which were laid before this House, be approved.',
  },
  'Social Care Workforce Bill Committee: Clause 9 stand part': {
    location: 'Clause 9',
    heading: 'Register of care workers',
    text: 'That the clause stand part of the Bill.',
  },
  'Ten Minute Rule Motion: School Holidays (Regional Variation)': {
    text: 'That leave be given to bring in a Bill to allow school holidays to differ between regions; and for connected purposes.',
    mover: 'Imogen Varley',
  },
  'Motion to sit in private': { text: 'That the House sit in private.', mover: 'Leonard Whitlow' },
};
