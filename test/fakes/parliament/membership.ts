import type { CalendarDate } from '@/model/dates/calendarDate';
import type { Dataset } from './dataset';
import type { MemberRecord, MembershipRecord, SeatRecord } from './records/member';

export function findMember(dataset: Dataset, memberId: number): MemberRecord | undefined {
  return dataset.members.find((member) => member.id === memberId);
}

/** Like `findMember`, but throws for an unknown `memberId`. */
export function getMemberRecord(dataset: Dataset, memberId: number): MemberRecord {
  const member = findMember(dataset, memberId);
  if (!member) throw new Error(`The dataset has no member with id ${memberId}`);
  return member;
}

export function getLatestMembership(member: MemberRecord): MembershipRecord {
  const membership = member.memberships.at(-1);
  if (!membership) throw new Error(`Member ${member.id} has no memberships`);
  return membership;
}

/** Returns the Commons seat that `member` held on `date`, or null. */
export function getSeatOnDate(member: MemberRecord, date: CalendarDate): SeatRecord | null {
  const membership = member.memberships.find(
    ({ startDate, endDate }) => startDate <= date && (endDate === null || date < endDate),
  );
  return membership?.seat ?? null;
}

/** Ends the open membership of `member`, if any, which leaves their seat vacant. */
export function endService(member: MemberRecord, endDate: CalendarDate): void {
  getLatestMembership(member).endDate ??= endDate;
}

/** Ends the service of every sitting MP, as a dissolution does. */
export function vacateAllSeats(dataset: Dataset, endDate: CalendarDate): void {
  for (const member of dataset.members) {
    if (getLatestMembership(member).seat) endService(member, endDate);
  }
}
