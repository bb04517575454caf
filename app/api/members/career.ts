import { sortDescending } from '@/api/collections';
import type { Career, NamedPeriod, Period } from '@/model/member/profile';
import { NOT_RECORDED } from '@/model/text/messages';
import type { Biography, BiographyEntry } from './biography';
import { COMMONS_HOUSE_ID } from './membersApi';

// A missing date is open-ended.
const EARLIEST_DATE = '0000';
const LATEST_DATE = '9999';

function toNamedPeriods(entries: BiographyEntry[]): NamedPeriod[] {
  return sortDescending(entries, ({ startDate, endDate }) => [
    startDate ?? EARLIEST_DATE,
    endDate ?? LATEST_DATE,
  ]).map(({ name, startDate, endDate }) => ({
    name: name ?? NOT_RECORDED,
    start: startDate,
    end: endDate,
  }));
}

/** Periods that only meet on one day do not overlap. */
function hasOverlap(first: Period, second: Period): boolean {
  return (
    (first.start ?? EARLIEST_DATE) < (second.end ?? LATEST_DATE) &&
    (second.start ?? EARLIEST_DATE) < (first.end ?? LATEST_DATE)
  );
}

/**
 * A representation lasts until the seat's boundaries change, even across years in which the member
 * was out of the Commons. So it is cut to `period`, and joined to its successor of the same name.
 */
function listSeatsWithin(period: Period, seats: NamedPeriod[]): NamedPeriod[] {
  const joinedSeats: NamedPeriod[] = [];
  for (const seat of seats.filter((candidate) => hasOverlap(candidate, period))) {
    const start =
      (seat.start ?? EARLIEST_DATE) > (period.start ?? EARLIEST_DATE) ? seat.start : period.start;
    const end = (seat.end ?? LATEST_DATE) < (period.end ?? LATEST_DATE) ? seat.end : period.end;
    const laterSeat = joinedSeats.at(-1);
    if (laterSeat && hasSameName(laterSeat, seat)) laterSeat.start = start;
    else joinedSeats.push({ name: seat.name, start, end });
  }
  return joinedSeats;
}

// "St. Ives" became "St Ives".
function hasSameName(first: NamedPeriod, second: NamedPeriod): boolean {
  return first.name.replace(/[.,]/g, '') === second.name.replace(/[.,]/g, '');
}

export function toCareer(biography: Biography): Career {
  const isInCommons = ({ house }: BiographyEntry): boolean => house === COMMONS_HOUSE_ID;
  const representations = biography.representations.filter(isInCommons);
  const seats = toNamedPeriods(representations);
  const commonsPeriods = toNamedPeriods(biography.houseMemberships.filter(isInCommons)).map(
    ({ start, end }) => ({ start, end, seats: listSeatsWithin({ start, end }, seats) }),
  );
  const [latestSeat] = sortDescending(representations, ({ startDate }) => [
    startDate ?? EARLIEST_DATE,
  ]);

  return {
    commonsPeriods,
    // This leaves out the affiliations that a peer took up in the Lords.
    parties: toNamedPeriods(biography.partyAffiliations).filter((party) =>
      commonsPeriods.some((period) => hasOverlap(party, period)),
    ),
    seatEndDate: latestSeat?.constituencyEnd ?? null,
  };
}
