import { BILL_TYPES } from '../billTypes';
import { buildBill, buildDivision, buildQuestion, buildSpeech } from '../builders';
import type { Dataset } from '../dataset';
import { MINISTER_IDS, SAMPLE_MEMBER_IDS as IDS } from '../sampleMemberIds';
import { getSittingDate, type SampleCalendar } from './calendar';

const TITLE = 'Water Resources (Drought) Bill';
const BILL_ID = 992_001;
const DIVISION_ID = 930_901;
const QUESTION_ID = 9_200_001;
const FIRST_SPEECH_ID = 92_000_001;

const SPEECHES: [memberId: number, paragraphs: string[]][] = [
  [
    MINISTER_IDS.environment,
    [
      'I beg to move, That the Bill be now read a Second time. Last year’s drought showed how little the law asks of a company that is running dry. Clause 3 lets the regulator refuse a hosepipe ban until the leaks are mended, and clause 4 makes every company publish its losses each month.',
    ],
  ],
  [
    IDS.sittingSmith,
    [
      'A hosepipe ban is a blunt tool, but it works within days, and a new main takes years. Under clause 3, what happens to the river while the regulator makes up its mind?',
    ],
  ],
  [
    IDS.main,
    [
      'I am grateful to be called so early. The reservoir above Northwold was built for a town of 9,000 people, and it now serves three times that number. Nobody who has walked along its bank in August needs a hydrologist to explain the problem: the old lane to the drowned farm comes up out of the water a little earlier each year.',
      'The company has known this for two decades. It has published four plans in that time, each of which promised a second source, and each of which was withdrawn before a spade went into the ground. In the same period it has replaced less than one mile in every hundred of its mains.',
      'The growers on the fen have done their part. They have dug their own winter stores, at their own cost, and they irrigate at night. The brewery has cut what it draws by a third. The schools collect the rain from their roofs. There is no shortage of good will, only of water.',
      'Last summer my constituents lived under a hosepipe ban for eleven weeks while the company lost a fifth of its water to leaks. One of them reported the same burst main in Eastmere High Street nine times, and watched it run into the drain from June until the clocks went back.',
      'I therefore welcome clause 3, but I ask the Minister to look again at the timetable. A regulator that has 28 days to decide will take 28 days, and a dry spell does not wait for it.',
      'People will accept a hosepipe ban when they can see that the company has done its share first. That is all that this Bill asks, and I shall support it tonight.',
    ],
  ],
  [
    IDS.accented,
    [
      'We have never had a hosepipe ban on the island, and yet our bills pay for other people’s reservoirs. Will the Minister say how the costs of clause 7 will be shared?',
    ],
  ],
];

const ANSWER_PARAGRAPHS = [
  'Every water company must publish a plan that shows how it will secure supplies for at least 25 years, and must revise it every five years. The regulator reviews progress against each plan annually, and reports its findings to the Department.',
  'The reservoir that serves Northwold stood at 41% of its capacity at the end of the summer, against an average of 68% for the time of year. The company has applied for a permit to draw more from the River Wend over the winter.',
  'A company may impose a hosepipe ban when it is experiencing, or may experience, a serious shortage of water. It must give notice, and it must consider exemptions for customers who are disabled or who depend on water for their livelihood.',
  'The Department expects a company to show that it has reduced its own leakage before it extends a hosepipe ban beyond three months.',
];

/** A bill that MPs discuss under a popular name, "hosepipe ban", which no title holds. */
export function createDroughtBill({
  today,
}: SampleCalendar): Pick<Dataset, 'bills' | 'divisions' | 'questions' | 'speeches'> {
  const date = getSittingDate(today, -33);
  return {
    bills: [
      buildBill({
        id: BILL_ID,
        memberId: MINISTER_IDS.environment,
        title: TITLE,
        longTitle:
          'A Bill to make provision about drought and leakage; and for connected purposes.',
        typeId: BILL_TYPES.government.id,
        date,
        stages: [
          { name: '1st reading', house: 'Commons', sittingDates: [getSittingDate(date, -21)] },
          { name: '2nd reading', house: 'Commons', sittingDates: [date] },
        ],
      }),
    ],
    divisions: [
      buildDivision({
        date,
        number: 201,
        resultText: 'Question accordingly agreed to.',
        id: DIVISION_ID,
        title: `${TITLE}: Second Reading`,
        ayeCount: 327,
        noCount: 181,
      }),
    ],
    questions: [
      buildQuestion({
        id: QUESTION_ID,
        date: getSittingDate(today, -130),
        heading: 'Water Supply: Northwold',
        department: 'Department for Environment, Food and Rural Affairs',
        text: 'To ask the Secretary of State for Environment, Food and Rural Affairs, what assessment she has made of the adequacy of the water supply in Northwold and Eastmere constituency.',
        answer: {
          ministerId: MINISTER_IDS.environment,
          date: getSittingDate(today, -122),
          html: ANSWER_PARAGRAPHS.map((text) => `<p>${text}</p>`).join(''),
        },
      }),
    ],
    speeches: SPEECHES.map(([memberId, paragraphs], index) =>
      buildSpeech({
        id: FIRST_SPEECH_ID + index,
        memberId,
        date,
        title: TITLE,
        text: paragraphs.join('\r\n\r\n'),
      }),
    ),
  };
}
