import type { QuestionText } from './questionText';

export const NEWEST_MAIN_QUESTION: QuestionText = {
  departmentKey: 'health',
  heading: 'Dentistry: Northwold',
  request:
    'how many adults in Northwold were seen by an NHS dentist in each of the last three years.',
  answerHtml:
    '<p>The following table shows the number of adults seen in each financial year:</p><table><tbody><tr><td><p><strong>Year</strong></p></td><td><p><strong>Adults seen</strong></p></td></tr><tr><td><p>2023/24</p></td><td><p>31,204</p></td></tr><tr><td><p>2024/25</p></td><td><p>29,877</p></td></tr><tr><td><p>2025/26</p></td><td><p>30,512</p></td></tr></tbody></table><p>Patients are counted by the location of the practice that they attended, which may not be where they live. An adult who was seen more than once in a year is counted once.</p><p>The integrated care board is responsible for commissioning NHS dentistry in Northwold, and has been asked to publish a recovery plan by the end of the financial year.</p>',
};

/** The last 30 days, newest first. */
export const RECENT_MAIN_QUESTIONS: QuestionText[] = [
  {
    departmentKey: 'transport',
    heading: null,
    request:
      'whether she plans to publish guidance on franchising bus services in areas without an elected mayor.',
  },
  {
    departmentKey: 'environment',
    heading: 'Flood Control: River Wend',
    request:
      'what proportion of flood defences on the River Wend were below their required condition at the most recent inspection.',
  },
  {
    departmentKey: 'health',
    heading: 'Social Care: Vacancies',
    request:
      'what estimate he has made of the vacancy rate in adult social care in rural districts.',
    isHolding: true,
    answerHtml:
      '<p>The Department has indicated that it will not be possible to answer this question within the usual time period. An answer is being prepared and will be provided as soon as it is available.</p>',
  },
  {
    departmentKey: 'education',
    heading: 'Apprentices: Small Businesses',
    request:
      'what support is available to small employers that offer apprenticeships for the first time.',
    answerHtml:
      '<p>Employers with fewer than 50 staff can receive:</p><ul><li>the full cost of training an apprentice aged under 22;</li><li>a payment of &pound;1,000 for each apprentice aged 16 to 18; and</li><li>free advice from a local skills adviser, including help with enrolment.</li></ul><p>From next year, colleges will also be able to administer apprenticeships on behalf of groups of small employers. We expect this to halve the time that a firm spends on paperwork.</p>',
  },
  {
    departmentKey: 'transport',
    heading: 'Bus Services: Finance',
    request:
      'how much funding for bus services was allocated to Northwold County Council in the current financial year.',
    answerHtml:
      '<p>The council was allocated &pound;4.6 million, of which &pound;2.9 million is for running services and &pound;1.7 million is for vehicles, shelters and passenger information.</p><p>An earlier version of this answer omitted the second amount.</p>',
    originalAnswerHtml: '<p>The council was allocated &pound;2.9 million.</p>',
  },
  {
    departmentKey: 'health',
    heading: 'Pharmacy: Closures',
    request:
      'how many community pharmacies have closed in market towns in each of the last five years.',
    hasDeclaredInterest: true,
    answerHtml:
      '<p>Closures are not recorded by type of settlement. Monthly openings and closures for each local authority are published at the following link:</p><p><a href="https://example.org/statistics/pharmacy-openings-and-closures">https://example.org/statistics/pharmacy-openings-and-closures</a></p><p>Pharmacies that are more than a mile from the next nearest may qualify for an additional payment to protect access.</p>',
  },
  {
    departmentKey: 'environment',
    heading: 'Flood Control: Finance',
    request:
      'if he will publish a list of the flood defences scheduled for repair in Northwold and Eastmere constituency.',
    answerHtml:
      '<p>Eleven assets are scheduled for repair over the next two years, at an estimated cost of &pound;7.3 million. They are listed in the attached table. Dates may change after winter inspections.</p>',
    attachments: [
      {
        title: 'Scheduled repairs by asset',
        url: 'https://example.org/attachments/scheduled-repairs.xlsx',
        fileType: 'xlsx',
        fileSizeBytes: 24_576,
      },
    ],
  },
  {
    departmentKey: 'transport',
    heading: 'Bus Services: Rural Areas',
    request:
      'what assessment she has made of the potential impact of the withdrawal of evening and Sunday bus services on the ability of people in rural areas to reach (a) employment, (b) further education, (c) hospital appointments and (d) leisure facilities; and if she will make it her policy to set a minimum level of service for market towns.',
    answerHtml:
      '<p>The Government recognises that evening and Sunday bus services matter to shift workers, students and patients. Research commissioned by the Department found that the loss of a last evening journey also reduces daytime use of the same route, because passengers cannot rely on getting home.</p><p>The Bus Services Bill will require local transport authorities to identify socially necessary routes and to consider alternatives before one is withdrawn. We have no plans to set a national minimum, as local leaders are best placed to judge what their communities need.</p>',
  },
  {
    departmentKey: 'health',
    heading: 'Dental Services: Children',
    request: 'how many primary schools take part in supervised toothbrushing schemes.',
    isWithdrawn: true,
  },
];

type AnsweredRow = [
  QuestionText['departmentKey'],
  heading: string,
  request: string,
  answer: string,
];

/** One row for each of 650 invented seats. */
function createSeatTable(): string {
  const prefixes = 'Ald Brack Cold Dun Elms Fen Gart Hol Kel Lang Marl Nether Oak'.split(' ');
  const suffixes = 'bourne bridge combe dale field gate holme mere stead wick'.split(' ');
  const divisions = ['Central', 'East', 'North', 'South', 'West'];
  const rows = prefixes
    .flatMap((prefix) => suffixes.map((suffix) => prefix + suffix))
    .flatMap((town) => divisions.map((division) => `${town} ${division}`))
    .map((seat, index) => `<tr><td>${seat}</td><td>${index % 4}</td><td>${index % 3}</td></tr>`);
  return `<table><tr><th>Constituency</th><th>Shops</th><th>Pubs</th></tr>${rows.join('')}</table>`;
}

const EARLIER_ROWS: AnsweredRow[] = [
  [
    'health',
    'Dentistry: Recruitment',
    'how many dentists have accepted a recruitment incentive to work in NHS dentistry in rural areas.',
    'Of the 240 posts that were offered an incentive, 131 have been filled. Dentists who accept one commit to three years of NHS work at the practice.',
  ],
  [
    'transport',
    'Bus Services: Concessions',
    'if she will extend the concessionary travel scheme to community transport.',
    'Local authorities may already extend the scheme to dial-a-ride and similar services at their own expense, and about a third do so. There are no plans to change the statutory scheme.',
  ],
  [
    'education',
    'Apprentices: Travel',
    'what estimate she has made of the average cost of travel to work for people on apprenticeships.',
    'The most recent learner survey found a median cost of &pound;19 a week, rising to &pound;31 in rural areas.',
  ],
  [
    'communities',
    'Community Assets',
    'how many village shops and pubs have been bought by community groups in each constituency.',
    `<p>The following table shows the purchases that the Department has supported:</p>${createSeatTable()}`,
  ],
  [
    'health',
    'Hospitals: Discharges',
    'how many patients at Northwold General Hospital were waiting for social care before discharge in the latest month for which data is available.',
    'On an average day, 38 patients who were ready to leave were waiting for home care or a place in a care home.',
  ],
  [
    'communities',
    'Planning: Flood Plains',
    'how many homes were granted planning permission against advice on flood risk in the last year.',
    'Decisions followed that advice in 97% of cases. The remainder concerned 612 homes.',
  ],
  [
    'transport',
    'Buses: Electric Vehicles',
    'what assessment she has made of the suitability of electric buses for long rural routes.',
    'Vehicles in the rural trial averaged 210 miles on a charge in winter, which was enough for nine routes in ten. Each saved about 46 tonnes of CO<sub>2</sub> a year.',
  ],
  [
    'education',
    'Further Education: Teachers',
    'what steps she is taking to recruit lecturers in construction trades.',
    'Early-career lecturers in shortage subjects can claim a retention payment, and colleges are being funded to share staff with local employers.',
  ],
  [
    'health',
    'Carers: Respite Care',
    'what information his Department holds on waiting times for respite care.',
    'This information is not held centrally. Councils have a duty to assess the needs of carers as part of their social care functions.',
  ],
  [
    'environment',
    'Floods: Warnings',
    'what proportion of homes at risk of flooding in Eastmere are registered for warnings.',
    'Some 82% are registered. Two further river gauges will be installed upstream to give earlier notice.',
  ],
  [
    'transport',
    'Railway Stations: Northwold',
    'when she expects the lifts at Northwold station to enter service.',
    'It has not proved possible to respond to the hon. Member in the time available before Prorogation.',
  ],
  [
    'health',
    'Dentistry: Training',
    'if he will allocate undergraduate dentistry places to regions without a dental school.',
    'Places are allocated by an independent body, which has been asked to take account of regional shortages in its next round.',
  ],
  [
    'environment',
    'Drainage Boards: Energy',
    'what support he is providing to internal drainage boards with the cost of electricity for pumping.',
    'Grants for more efficient pumps have been awarded to 64 boards. A review of how the boards are funded will report in the summer.',
  ],
  [
    'education',
    'Apprentices: Completion',
    'what the completion rate for apprenticeships was in Northwold and Eastmere constituency last year.',
    'The rate was 61%, compared with 58% in England as a whole.',
  ],
  [
    'transport',
    'Bus Services: Tickets',
    'what progress she has made on a single ticket for bus services run by different operators.',
    'A shared payment system is being tested in two regions. Subject to the results, it will be offered to all local transport authorities.',
  ],
];

/** The rest of the last 90 days, newest first. */
export const EARLIER_MAIN_QUESTIONS: QuestionText[] = EARLIER_ROWS.map(
  ([departmentKey, heading, request, answer]) => ({
    departmentKey,
    heading,
    request,
    answerHtml: answer.startsWith('<p>') ? answer : `<p>${answer}</p>`,
  }),
);
