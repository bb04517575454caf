import type { Interest, InterestCategory } from '@/model/member/interest';

export interface InterestEntryRow {
  type: 'entry' | 'payment';
  interest: Interest;
  isLastInCard: boolean;
}

export type InterestRow = InterestEntryRow | { type: 'heading'; title: string } | { type: 'empty' };

function createEntryRows(interest: Interest): InterestRow[] {
  return [interest, ...interest.payments].map((entry, index, entries) => ({
    type: index === 0 ? 'entry' : 'payment',
    interest: entry,
    isLastInCard: index === entries.length - 1,
  }));
}

/** Flattens the register, so that a payer with hundreds of payments is virtualised too. */
export function createInterestRows(categories: InterestCategory[]): InterestRow[] {
  return categories.flatMap(({ name, interests }): InterestRow[] => [
    { type: 'heading', title: name },
    ...(interests.length === 0 ? [{ type: 'empty' } as const] : interests.flatMap(createEntryRows)),
  ]);
}
