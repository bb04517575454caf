import type { SubjectHeading } from '@/model/subject/voteSubject';

const DISAGREEMENT = 'That this House disagrees with Lords amendment';

type ExpectedHeading = [
  ayeAction: SubjectHeading['ayeAction'],
  partNumber: string | null,
  text: string,
];

/**
 * The subjects of the recorded debates by division number, model-labelled from the raw responses.
 * `words` is a part of the text that no neighbouring question has.
 */
export const EXPECTED_SUBJECTS: Record<
  number,
  [words: string, mover: string | null, heading?: ExpectedHeading]
> = {
  8: ['proposed: 9, in clause 2', 'Rebecca Paul'],
  9: ['proposed: 48, in clause 2', 'Naz Shah'],
  10: ['proposed: 402, in clause 2', 'Naz Shah'],
  11: ['proposed: 11, in clause 2', 'Rebecca Paul'],
  12: ['proposed: 283, in clause 2', 'Rebecca Paul'],
  71: [
    'amendment 539, in clause 33',
    'Kim Leadbeater',
    ['change', '33', 'Notifications to Chief Medical Officers'],
  ],
  72: ['proposed: 451, in clause 34', 'Naz Shah'],
  73: ['proposed: 274, in clause 34', 'Sarah Olney'],
  74: ['proposed: 493, in clause 35', 'Daniel Francis'],
  75: ['amendment 491, in clause 35', 'Daniel Francis'],
  76: [
    'amendment 454, in clause 36',
    'Daniel Francis',
    ['change', '36', 'Disqualification from being witness or proxy'],
  ],
  77: ['proposed: 545, in clause 39', 'Kim Leadbeater'],
  78: ['amendment 527, in clause 40', 'Danny Kruger'],
  79: ['proposed: 531, in clause 42', 'Sarah Olney'],
  80: ['proposed: 489, in clause 42', 'Naz Shah'],
  81: ['proposed: 548, clause 42', 'Kim Leadbeater'],
  82: ['proposed: 535, in clause 42', 'Sarah Olney'],
  83: ['proposed: 490, in clause 42', 'Sarah Olney'],
  85: [
    'There is to be a Voluntary',
    'Kim Leadbeater',
    ['add', null, 'Voluntary Assisted Dying Commissioner'],
  ],
  86: ['to new clause 17: (a)', 'Rebecca Paul'],
  88: [
    'where a person’s case is referred',
    'Kim Leadbeater',
    ['add', null, 'Determination by panel of eligibility for assistance'],
  ],
  89: ['to new clause 21: (d)', 'Sean Woodcock'],
  90: ['to new clause 21: (c)', 'Rebecca Paul'],
  91: ['to new clause 21: (a)', null],
  92: ['to new clause 21: (b)', 'Rebecca Paul'],
  93: [
    'securing that arrangements',
    'Kim Leadbeater',
    ['add', null, 'Voluntary assisted dying services: England'],
  ],
  94: ['to new clause 36: (a)', 'Danny Kruger'],
  95: ['to new clause 36: (c)', 'Sarah Olney'],
  96: ['to new clause 36: (d)', 'Sarah Olney'],
  97: ['to new clause 36: (e)', 'Sarah Olney'],
  99: [
    'publishes an advertisement',
    'Rebecca Paul',
    ['add', null, 'Advertising offences: services of coordinating and independent doctors'],
  ],
  100: [
    'record information on',
    'Sarah Olney',
    ['add', null, 'Collection of information on assistance'],
  ],
  101: ['specialised training', 'Daniel Francis', ['add', null, 'Obligations related to training']],
  102: [
    'choice of language',
    'Liz Saville Roberts',
    ['add', null, 'Provision of information in English and Welsh'],
  ],
  103: [
    'operates premises',
    'Danny Kruger',
    ['add', null, 'No obligation for occupiers and operators of premises'],
  ],
  104: [
    'No regulated care home',
    'Rebecca Paul',
    ['add', null, 'No detriment for care home or hospice not providing assistance'],
  ],
  105: [
    'publish an assessment',
    'Daniel Francis',
    ['add', null, '12-month Assessment of this Act'],
  ],
  106: ['statistics specified', 'Sarah Olney', ['add', null, 'Collection of Statistics (No.2)']],
  107: [
    'to be a medical treatment',
    'Danny Kruger',
    ['add', null, 'Assisted Dying Not a Medical Treatment'],
  ],
  110: ['to new schedule 2: (b)', 'Daniel Francis'],
  467: [`${DISAGREEMENT} 2.`, 'Sarah Jones', ['rejectLords', '4', 'Fixed penalty notices']],
  468: [
    `${DISAGREEMENT} 6.`,
    'Sarah Jones',
    ['rejectLords', '9', 'Guidance on fly-tipping enforcement in England'],
  ],
  469: [
    `${DISAGREEMENT} 11.`,
    'Sarah Jones',
    ['rejectLords', null, 'Seizure of vehicles in connection with a fly-tipping offence'],
  ],
  470: [
    `${DISAGREEMENT} 311.`,
    'Sarah Jones',
    ['rejectLords', null, 'Designation and restriction of Extreme Criminal Protest Groups'],
  ],
  471: [
    `${DISAGREEMENT} 333.`,
    'Sarah Jones',
    ['rejectLords', null, 'Duration of closure notices and orders: extension'],
  ],
  472: [`${DISAGREEMENT} 334.`, 'Sarah Jones'],
  473: [
    `${DISAGREEMENT} 342.`,
    'Sarah Jones',
    ['rejectLords', '167', 'Power to make youth diversion orders'],
  ],
  474: [
    `${DISAGREEMENT} 357.`,
    'Sarah Jones',
    ['rejectLords', null, 'Glorification of terrorism: removal of emulation requirement'],
  ],
  475: [
    `${DISAGREEMENT} 359.`,
    'Sarah Jones',
    ['rejectLords', null, 'Proscription status of Iran-related entities: review'],
  ],
  476: ['agrees with Lords amendments 1, 3 to 5', null],
  477: [`${DISAGREEMENT} 1.`, 'Torsten Bell', ['rejectLords', '2', 'Asset management']],
  478: [`${DISAGREEMENT} 5.`, 'Torsten Bell', ['rejectLords', '137', 'Commencement']],
  479: [`${DISAGREEMENT} 15.`, 'Torsten Bell'],
  480: [
    `${DISAGREEMENT} 26.`,
    'Torsten Bell',
    [
      'rejectLords',
      '40',
      'Certain schemes providing money purchase benefits: scale and asset allocation',
    ],
  ],
  481: [`${DISAGREEMENT} 35.`, 'Torsten Bell'],
  482: [`${DISAGREEMENT} 43.`, 'Torsten Bell', ['rejectLords', null, 'Innovation and competition']],
  483: [
    `${DISAGREEMENT} 77.`,
    'Torsten Bell',
    ['rejectLords', null, 'Review of public service pension schemes'],
  ],
  484: [
    `${DISAGREEMENT} 78.`,
    'Torsten Bell',
    ['rejectLords', null, 'Discharge of liabilities in respect of compensation: commencement'],
  ],
  502: ['does not insist on its amendment 88B', 'Torsten Bell'],
  509: ['proposes further amendments (a) to (f)', 'Andrew Western'],
  513: ['88E to 88P, 88R, 88S and 88W', 'Torsten Bell'],
};

/** Divisions whose question has no clause or schedule heading in Hansard's usual form above it. */
export const DIVISIONS_WITHOUT_SUBJECT = [84, 87, 98, 108, 109];
