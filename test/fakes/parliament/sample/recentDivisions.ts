import type { DivisionRecord, LobbyVote } from '../records/division';

export interface DivisionOptions extends Partial<
  Pick<
    DivisionRecord,
    'description' | 'isDeferred' | 'restrictedTo' | 'resultText' | 'unlistedAyeCount'
  >
> {
  /** The vote of the `main` member, who otherwise follows her party. */
  mainVote?: LobbyVote | 'ayeTeller';
}

export type DivisionRow = [title: string, ayeCount: number, noCount: number, DivisionOptions?];

/** The last sitting day, newest first. */
export const NEWEST_DIVISIONS: DivisionRow[] = [
  ['Bus Services Bill: Third Reading', 341, 172],
  ['Bus Services Bill Report Stage: New Clause 4', 312, 198],
  ['Bus Services Bill Report Stage: New Clause 2', 164, 329],
];

/** The last 30 days, newest first. */
export const RECENT_DIVISIONS: DivisionRow[] = [
  ['Flood Resilience Bill: Second Reading', 341, 172],
  ['Flood Resilience Bill: Reasoned Amendment to Second Reading', 176, 338],
  ['Opposition Day: Rural Post Offices', 231, 304, { mainVote: 'notRecorded' }],
  ['Apprenticeships and Skills Bill: Motion to disagree with Lords Amendment 12', 309, 226],
  [
    'Draft Road Vehicles (Lighting and Signalling) (Amendment) Regulations',
    372,
    104,
    { isDeferred: true },
  ],
  [
    'Ten Minute Rule Motion: School Holidays (Regional Variation)',
    118,
    118,
    {
      mainVote: 'aye',
      description:
        'The numbers being equal, the Deputy Speaker gave a casting vote with the Ayes, to allow further discussion.',
      resultText:
        'The numbers being equal, the Deputy Speaker declared himself with the Ayes. Question accordingly agreed to.',
    },
  ],
  ['Night Trains (Minimum Service) Bill: Second Reading', 142, 61, { mainVote: 'ayeTeller' }],
  [
    'Motion to sit in private',
    2,
    27,
    {
      mainVote: 'notRecorded',
      resultText:
        'The Deputy Speaker declared that the Question was not decided because fewer than 40 Members had participated in the Division (Standing Order No. 41).',
    },
  ],
  ['Social Care Workforce Bill Committee: Amendment 17', 219, 301],
  [
    'Draft Combined Authorities (Transfer of Passenger Transport, Highway Maintenance and Concessionary Travel Functions) (Northwold, Eastmere and the Wyncliffe Levels) (Consequential, Transitional and Supplementary Provisions) Order: Approval Motion',
    318,
    166,
  ],
  ['Sittings of the House (Friday Business)', 204, 187, { mainVote: 'both', unlistedAyeCount: 2 }],
  ['Social Care Workforce Bill Committee: Clause 9 stand part', 315, 191],
  ['Public Libraries Bill: Third Reading', 388, 72],
  ['Public Libraries Bill Report Stage: New Clause 2', 247, 289, { mainVote: 'aye' }],
];

/** The rest of the last 90 days, newest first. */
export const EARLIER_DIVISIONS: DivisionRow[] = [
  ['Finance Bill: Third Reading', 326, 241],
  ['Finance Bill Report Stage: Amendment 31', 238, 322],
  ['Finance Bill Report Stage: New Clause 7', 94, 319],
  ['Opposition Day: Small Business Rates', 244, 311],
  ['Draft Sea Fisheries (Quota Allocation) Order', 307, 263, { isDeferred: true }],
  ['Apprenticeships and Skills Bill: Motion to disagree with Lords Amendment 3', 314, 229],
  ['Coastal Paths Bill: Second Reading', 352, 88, { mainVote: 'notRecorded' }],
  [
    'Closure motion',
    87,
    34,
    {
      resultText:
        'Question not decided in the affirmative, because fewer than 100 Members voted in the majority (Standing Order No. 37).',
    },
  ],
  ['Social Care Workforce Bill: Second Reading', 334, 183],
  ['Social Care Workforce Bill: Programme Motion', 321, 236],
  ['Digital Records Bill: Third Reading', 329, 177],
  ['Digital Records Bill Report Stage: Amendment 5', 252, 306],
  ['Digital Records Bill Report Stage: New Clause 11', 79, 313],
  ['Opposition Day: Armed Forces Housing', 249, 298],
  ['Draft Packaging Waste (Deposit Scheme) Regulations', 361, 149, { isDeferred: true }],
  ['Bus Services Bill: Money Resolution', 331, 170],
  ['Bus Services Bill: Second Reading', 347, 181],
  ['Bus Services Bill: Reasoned Amendment to Second Reading', 184, 343],
  ['Budget Resolution No. 4: Income tax (charge)', 328, 257],
  ['Budget Resolution No. 19: Vehicle excise duty', 323, 261],
  ['Budget Resolution No. 33: Landfill tax', 330, 202],
  ['Tenancy Deposits Bill: Motion to disagree with Lords Amendment 8', 302, 233],
  ['Tenancy Deposits Bill: Motion to disagree with Lords Amendment 21', 305, 228],
  ['Ten Minute Rule Motion: Pavement Parking', 163, 49],
  ['Energy Networks Bill: Third Reading', 336, 194, { mainVote: 'notRecorded' }],
  ['Energy Networks Bill Report Stage: Amendment 44', 227, 308, { mainVote: 'notRecorded' }],
  ['Opposition Day: Farm Incomes', 268, 303],
  ['Draft Local Elections (Polling Hours) Order', 311, 158],
  ['Courts (Remote Hearings) Bill: Third Reading', 379, 66],
  ['Courts (Remote Hearings) Bill Committee: New Schedule 1', 214, 297],
  ['Public Libraries Bill: Second Reading', 366, 91],
  ['Draft Medical Devices (Registration Fees) Regulations', 317, 174, { isDeferred: true }],
  ['Opposition Day: Neighbourhood Policing', 240, 316],
  ['Ports and Harbours Bill: Third Reading', 320, 199],
  ['Ports and Harbours Bill Report Stage: Amendment 2', 271, 295],
  ['Business of the House (Today)', 299, 221],
  ['Apprenticeships and Skills Bill: Third Reading', 344, 168],
  ['Apprenticeships and Skills Bill Report Stage: New Clause 6', 235, 310],
  ['Draft Water Abstraction (Licensing) Regulations', 306, 189],
  ['Museums (Loans) Bill: Second Reading', 358, 43],
  ['Opposition Day: Rail Fares', 255, 307],
  ['Energy Networks Bill Committee: Amendment 9', 209, 300],
  ['Digital Records Bill: Second Reading', 333, 186],
  ['Draft Building Safety (Inspection Periods) Order', 324, 161],
  ['Tenancy Deposits Bill: Third Reading', 339, 179],
];
