import type { DebateItemRecord, SpeechRecord } from '../records/speech';
import { MINISTER_IDS, SAMPLE_MEMBER_IDS as IDS } from '../sampleMemberIds';
import {
  createChamberSpeech,
  createColumnMarker,
  joinParagraphs,
  type SpeechText,
} from './speechText';

export type DebateContext = Pick<SpeechRecord, 'itemsBefore' | 'itemsAfter'>;

function createContribution(memberId: number, ...paragraphs: string[]): DebateItemRecord {
  return { memberId, text: joinParagraphs(paragraphs) };
}

const MINISTER_ID = MINISTER_IDS.transport;

/** Surrounds `NEWEST_MAIN_SPEECH`. The opening speech continues in an item that has no speaker. */
export const RURAL_BUS_CONTEXT: DebateContext = {
  itemsBefore: [
    { tag: 'hs_76fChair', text: '[Sir Alistair Penhallow <em>in the Chair</em>]' },
    {
      time: '16:30',
      ...createContribution(
        IDS.sittingSmith,
        'I beg to move,',
        'That this House has considered rural bus services.',
        'It is a pleasure to serve with you in the Chair, Sir Alistair. I came here this morning by bus, train and bus, and only the first of those needed a week’s planning. In half of the parishes that I represent, the timetable now fits on the back of a postcard.',
      ),
    },
    {
      text: 'I do not ask for a bus every ten minutes down every lane. I ask that somebody who cannot drive should be able to reach a doctor, a college and a job, and to get home again on the same day.',
    },
    createContribution(
      IDS.noInterests,
      'My hon. Friend mentions colleges. Ours has moved its first lesson to half past ten, because that is when the only bus arrives. Does she agree that the timetable should follow the college, and not the other way round?',
    ),
    createContribution(
      IDS.sittingSmith,
      'I do, and I hope that the Minister will tell us who is to have the power to make that happen.',
    ),
    {
      time: '16:48',
      ...createContribution(
        MINISTER_ID,
        'I congratulate the hon. Lady on securing the debate. She is right that a village without a bus is a village in which it is hard to be young, old or poor. For too long, the people who know a route best have had the least say in whether it runs.',
        'That is changing. The grant that supports country routes has been protected for this year, the fare cap stays, and every authority will have the power to franchise its own routes from April.',
      ),
    },
  ],
  itemsAfter: [
    createContribution(
      MINISTER_ID,
      'I will gladly meet my hon. Friend. Eastmere is exactly the kind of place that these powers are for.',
    ),
    createContribution(IDS.accented, '<em>rose—</em>'),
    createContribution(
      MINISTER_ID,
      `I am sorry, but I have only a minute left. ${createColumnMarker(213)}On the Committee’s report, we accept the case for a single ticket, and we will answer the other two recommendations in the spring.`,
      '<em>Question put and agreed to.</em>',
    ),
    { time: '17:00', text: '<em>Sitting adjourned.</em>' },
  ],
};

/** The `main` member's speeches in the debate that holds the newest divisions, newest first. */
export const BUS_BILL_SPEECHES: (SpeechText & DebateContext)[] = [
  {
    ...createChamberSpeech(
      'Bus Services Bill',
      'I shall vote for new clause 4. An evening bus looks empty on a spreadsheet, because the spreadsheet does not show the morning journeys that depend on it. Nobody takes the bus to work if there is no bus home.',
      `On new clause 2, I share the wish to keep fares low, but ${createColumnMarker(419)}a review every year would leave operators guessing every year. They need certainty more than they need another report.`,
    ),
    itemsAfter: [
      createContribution(
        IDS.longName,
        'In my constituency the nearest bus stop can be a ferry ride away. I ask the Minister to confirm that the assessment will cover the islands, where a missed connection means a night in a waiting room.',
      ),
      {
        time: '18:41',
        ...createContribution(
          MINISTER_ID,
          'I can confirm that. This has been a thoughtful debate, and I have listened to it. The Government will not oppose new clause 4, although we may need to tidy its drafting in the other place.',
          'I cannot say the same of new clause 2. The fare cap is already reviewed at each spending round, and I ask the House to reject it.',
        ),
      },
    ],
  },
  {
    ...createChamberSpeech(
      'Bus Services Bill',
      'Does the hon. Lady agree that the count must include those who have already given up on the bus?',
    ),
    itemsBefore: [
      { text: '<em>Consideration of Bill, as amended in the Public Bill Committee</em>' },
      {
        memberId: IDS.deputySpeaker,
        attributedTo: 'Mr Deputy Speaker (Gethin Pryce)',
        text: 'Many Members wish to speak, and the votes must begin at 7 o’clock. I ask for short speeches and shorter interventions.',
      },
      {
        time: '15:12',
        ...createContribution(
          IDS.sittingSmith,
          'New clause 4 asks for very little: that before a route is cut, somebody counts the people who will be stranded.',
        ),
      },
    ],
    itemsAfter: [
      createContribution(IDS.sittingSmith, 'I do, and subsection (2) provides for that.'),
      { attributedTo: 'Several hon. Members rose—', text: '' },
    ],
  },
];

/** Hansard files a witness's answer inside the member's question. */
export const COMMITTEE_SPEECH: SpeechText & DebateContext = {
  title: 'Community Pharmacies Bill (First sitting)',
  venue: 'Public Bill Committees',
  text: joinParagraphs([
    '<QNum>Q4</QNum> How often is a patient sent back to the surgery for a change that you could safely make yourself?',
    '<em><strong>Dr Amara Linfield:</strong></em> In my own pharmacy, about a dozen times a week. It is nearly always a matter of strength or pack size.',
    'The patient loses a day, and the surgery loses an appointment.',
  ]),
  itemsBefore: [
    {
      attributedTo: 'The Chair',
      text: 'We will now hear from Dr Linfield. We have until 10.30 am for this panel.',
    },
  ],
  itemsAfter: [
    {
      attributedTo: 'The Chair',
      text: 'That brings us to the end of the time allotted. I thank our witness.',
    },
    { text: '<em>Adjourned till this day at Two o’clock.</em>' },
  ],
};
