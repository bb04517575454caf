import { distance } from 'fastest-levenshtein';

import type { BillStage } from '@/model/activity/bill';
import { getBillKey, splitDivisionTitle } from '@/model/activity/billTitle';
import type { VoteItem } from '@/model/activity/vote';
import type { CalendarDate } from '@/model/dates/calendarDate';

export const TEN_MINUTE_RULE_LABEL = /\bten[- ]minute rule( motion)?/i;

const MAX_TYPO_DISTANCE = 2;
/** Shorter names can differ by a typo's distance and still be different bills. */
const MIN_TYPO_KEY_LENGTH = 20;
const MIN_SHORTENED_WORD_COUNT = 3;

/**
 * The days up to `today` on which the Commons could divide on the bill, oldest first. A first
 * reading has no vote, except the one that lets a ten-minute rule bill be introduced.
 */
export function getCommonsSittingDates(
  stages: BillStage[],
  today: CalendarDate,
  isTenMinuteRuleBill = false,
): CalendarDate[] {
  const dates = stages
    .filter(
      ({ house, name }) => house === 'Commons' && (isTenMinuteRuleBill || name !== '1st reading'),
    )
    .flatMap(({ sittingDates }) => sittingDates);
  return [...new Set(dates)].filter((date) => date <= today).sort();
}

/**
 * Returns the votes on one bill, oldest first. `billNames` holds its present and earlier names.
 * Bills of other sessions share a name, so a vote must also fall on one of `sittingDates`.
 */
export function selectBillVotes(
  votes: VoteItem[],
  billNames: string[],
  sittingDates: CalendarDate[],
): VoteItem[] {
  return votes
    .filter(({ date }) => sittingDates.includes(date))
    .filter(({ title }) => {
      const typedName = getTypedName(title);
      return !!typedName && billNames.some((name) => isNameOfBill(typedName, name));
    })
    .sort(
      (first, second) =>
        first.date.localeCompare(second.date) ||
        (first.divisionNumber ?? 0) - (second.divisionNumber ?? 0) ||
        first.divisionId - second.divisionId,
    );
}

function getTypedName(title: string): string | undefined {
  return TEN_MINUTE_RULE_LABEL.test(title)
    ? title.replace(TEN_MINUTE_RULE_LABEL, '')
    : splitDivisionTitle(title)?.billName;
}

/** Division titles are typed by hand: "Pensions Scheme Bill", "Safety of Rwanda Bill". */
function isNameOfBill(typedName: string, billName: string): boolean {
  const [typedNumber, billNumber] = [typedName, billName].map(
    (name) => /\bno\.? ?(\d+)/i.exec(name)?.[1],
  );
  if (typedNumber && billNumber && typedNumber !== billNumber) return false;

  const typedKey = getBillKey(typedName);
  const billKey = getBillKey(billName);
  const shortenedKey = getBillKey(billName.replace(/\([^()]*\)/g, ''));
  return (
    sortSingularWords(typedKey) === sortSingularWords(billKey) ||
    (billKey.length >= MIN_TYPO_KEY_LENGTH && distance(typedKey, billKey) <= MAX_TYPO_DISTANCE) ||
    (typedKey === shortenedKey && typedKey.split(' ').length >= MIN_SHORTENED_WORD_COUNT)
  );
}

function sortSingularWords(key: string): string {
  return key.replace(/s\b/g, '').split(' ').sort().join(' ');
}
