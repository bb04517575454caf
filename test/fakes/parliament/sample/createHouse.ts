import type { CalendarDate } from '@/model/dates/calendarDate';
import type { Dataset } from '../dataset';
import { getCyclicItem, getHash } from '../hash';
import type { MemberRecord, PartyRecord, SeatRecord } from '../records/member';
import { SAMPLE_MEMBER_IDS } from '../sampleMemberIds';
import { assignCabinetPosts } from './cabinet';
import { FIRST_DIVISION_DATE, type SampleCalendar } from './calendar';
import { createMemberFactory } from './createMember';
import { createFeaturedMembers } from './featuredMembers';
import { generateName, generateSeatName } from './names';
import { PARTIES } from './parties';
import { createSupportingMembers } from './supportingMembers';

const SEAT_COUNT = 650;
const FIRST_FILLER_SEAT_ID = 911_001;
export const FIRST_FILLER_MEMBER_ID = 901_001;

const EARLY_ELECTION_DATES = ['2001-06-07', '2005-05-05', '2010-05-06', '2015-05-07'];
const LATE_ELECTION_DATES = ['2017-06-08', '2019-12-12', '2024-07-04'];

interface FillerTerm {
  seat: SeatRecord;
  startDate: CalendarDate;
  endDate: CalendarDate | null;
}

function getSeatParty(seat: SeatRecord): PartyRecord {
  const percentile = (seat.id * 37) % 100;
  if (percentile < 53) return PARTIES.civic;
  if (percentile < 86) return PARTIES.union;
  if (percentile < 95) return PARTIES.coastal;
  return percentile < 99 ? PARTIES.commonweal : PARTIES.independent;
}

function getEarlyElectionDate(seat: SeatRecord): CalendarDate {
  return getCyclicItem(EARLY_ELECTION_DATES, getHash(seat.id, 50));
}

/** One seat in four has changed hands since the first division. */
function listFillerSeatTerms(seat: SeatRecord): FillerTerm[] {
  const startDate = getEarlyElectionDate(seat);
  if (getHash(seat.id, 51) % 4 !== 0) return [{ seat, startDate, endDate: null }];
  const electionDate = getCyclicItem(LATE_ELECTION_DATES, getHash(seat.id, 52));
  return [
    { seat, startDate, endDate: electionDate },
    { seat, startDate: electionDate, endDate: null },
  ];
}

/** Returns the terms that keep the seat of `member` filled whenever they do not hold it. */
function listUncoveredTerms(member: MemberRecord, seat: SeatRecord): FillerTerm[] {
  const terms: FillerTerm[] = [];
  let vacancyDate: CalendarDate | null = getEarlyElectionDate(seat);
  for (const membership of member.memberships) {
    if (membership.seat === null) continue;
    if (vacancyDate && membership.startDate > FIRST_DIVISION_DATE) {
      terms.push({ seat, startDate: vacancyDate, endDate: membership.startDate });
    }
    vacancyDate = membership.endDate;
  }
  if (vacancyDate && member.id !== SAMPLE_MEMBER_IDS.lastOfVacantSeat) {
    terms.push({ seat, startDate: vacancyDate, endDate: null });
  }
  return terms;
}

export function createHouse(calendar: SampleCalendar): Pick<Dataset, 'members' | 'seats'> {
  const createMember = createMemberFactory(calendar.historyDates.slice(0, 12));
  // Supporting members come first, so that the seat search lists Tarngate before Tarn.
  const namedMembers = [
    ...createSupportingMembers(createMember),
    ...createFeaturedMembers(calendar.today, createMember),
  ];
  const namedSeats = namedMembers.flatMap((member) => {
    const seat = member.memberships[0]?.seat;
    return seat ? [{ member, seat }] : [];
  });
  const fillerSeats = Array.from({ length: SEAT_COUNT - namedSeats.length }, (_, index) => {
    const id = FIRST_FILLER_SEAT_ID + index;
    return { id, name: generateSeatName(id) };
  });
  const fillerMembers = [
    ...namedSeats.flatMap(({ member, seat }) => listUncoveredTerms(member, seat)),
    ...fillerSeats.flatMap(listFillerSeatTerms),
  ].map((term, index) => {
    const id = FIRST_FILLER_MEMBER_ID + index;
    const { firstName, surname } = generateName(id);
    return createMember({
      id,
      firstName,
      surname,
      party: getSeatParty(term.seat),
      memberships: [term],
    });
  });
  assignCabinetPosts(fillerMembers, namedMembers);
  return {
    members: [...namedMembers, ...fillerMembers],
    seats: [...namedSeats.map(({ seat }) => seat), ...fillerSeats],
  };
}
