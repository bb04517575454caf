import { addCalendarDays } from '@/model/dates/calendarDate';
import { buildSpeech } from '../builders';
import { getCyclicItem } from '../hash';
import type { MemberRecord } from '../records/member';
import type { SpeechRecord } from '../records/speech';
import { SAMPLE_MEMBER_IDS as IDS } from '../sampleMemberIds';
import { scheduleSharedItems } from './activityDates';
import { distributeOverDates, findSittingDate, type SampleCalendar } from './calendar';
import { addDebateContext } from './debateContext';
import { BUS_BILL_SPEECHES, COMMITTEE_SPEECH, RURAL_BUS_CONTEXT } from './featuredDebates';
import { createLongSpeech } from './longSpeech';
import {
  EARLIER_MAIN_SPEECHES,
  HISTORIC_MAIN_SPEECHES,
  MAIDEN_MAIN_SPEECH,
  NEWEST_MAIN_SPEECH,
  RECENT_MAIN_SPEECHES,
} from './mainSpeeches';
import { CHAIR_SPEECHES, LORDS_SPEECH, SHARED_SPEECHES } from './sharedSpeeches';
import type { SpeechText } from './speechText';

const NEWEST_SPEECH_ID = 91_000_000;
const VETERAN_INACTIVE_YEARS_PATTERN = /^20(19|20|21|22)/;

type SpeechFields = SpeechText & Pick<SpeechRecord, 'date'> & Partial<SpeechRecord>;

function listMainSpeeches(calendar: SampleCalendar): SpeechFields[] {
  const { today, recentDates, earlierDates, historyDates } = calendar;
  const serviceDates = historyDates.filter((date) => date >= '2020').slice(9);
  return [
    ...[{ ...NEWEST_MAIN_SPEECH, ...RURAL_BUS_CONTEXT }, ...BUS_BILL_SPEECHES].map((speech) => ({
      ...speech,
      date: addCalendarDays(today, -3),
    })),
    ...distributeOverDates(RECENT_MAIN_SPEECHES, recentDates),
    ...distributeOverDates(EARLIER_MAIN_SPEECHES, earlierDates),
    ...distributeOverDates(HISTORIC_MAIN_SPEECHES, serviceDates),
    { ...MAIDEN_MAIN_SPEECH, date: '2019-12-19' },
  ];
}

function listVeteranSpeeches(calendar: SampleCalendar): SpeechFields[] {
  const earlyCareerSpeeches = Array.from({ length: 10 }, (_, index) => ({
    ...getCyclicItem(SHARED_SPEECHES, index)('Wexcombe Vale'),
    date: findSittingDate(`${2016 - index}-11-15`),
  }));
  return [
    { ...createLongSpeech(), date: getCyclicItem(calendar.recentDates, 3) },
    ...earlyCareerSpeeches,
  ].map((speech) => ({ ...speech, memberId: IDS.veteran }));
}

function listSharedSpeeches(member: MemberRecord, calendar: SampleCalendar): SpeechFields[] {
  if (member.id === IDS.quiet) return [];
  const templates = member.isVoting
    ? SHARED_SPEECHES
    : CHAIR_SPEECHES.map((speech) => () => speech);
  return scheduleSharedItems(member, calendar, templates)
    .filter(({ date }) => member.id !== IDS.veteran || !VETERAN_INACTIVE_YEARS_PATTERN.test(date))
    .map(({ item, date }) => ({ ...item, date, memberId: member.id }));
}

export function createSpeeches(members: MemberRecord[], calendar: SampleCalendar): SpeechRecord[] {
  const speeches: SpeechFields[] = [
    ...listMainSpeeches(calendar),
    ...listVeteranSpeeches(calendar),
    {
      ...LORDS_SPEECH,
      memberId: IDS.peerFormerMp,
      house: 'Lords',
      date: getCyclicItem(calendar.recentDates, 0),
    },
    { ...COMMITTEE_SPEECH, memberId: IDS.saintSeat, date: getCyclicItem(calendar.earlierDates, 2) },
    ...members.flatMap((member) => listSharedSpeeches(member, calendar)),
  ];
  return addDebateContext(
    speeches.map((fields, index) => buildSpeech({ id: NEWEST_SPEECH_ID - index, ...fields })),
  );
}
