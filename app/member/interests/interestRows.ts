import type { Interest } from '@/model/member/interest';
import type { FilteredCategory } from './interestFilter';

interface CardRow {
  id: string;
  interest: Interest;
  categoryName: string;
  isLastInCard: boolean;
}

export interface EntryRow extends CardRow {
  type: 'entry';
  isFirstInCard: boolean;
  isExpanded: boolean;
  /** Set when a search hides some of the entry's payments. */
  matchingPaymentCount: number | null;
}

export interface PaymentRow extends CardRow {
  type: 'payment';
  payer: Interest;
  isExpanded: boolean;
}

/** The fields of an expanded entry, below its payments. */
export interface DetailsRow extends CardRow {
  type: 'details';
}

export type InterestRow =
  { type: 'heading'; id: string; title: string } | EntryRow | PaymentRow | DetailsRow;

/** Whether the user last expanded or collapsed an entry or a payment, by its id. */
export type ExpandedById = Record<string, boolean>;

function createCardRows(
  { name, matches }: FilteredCategory,
  expandedById: ExpandedById,
): InterestRow[] {
  const rows: (EntryRow | PaymentRow | DetailsRow)[] = [];
  const shared = { categoryName: name, isLastInCard: false };

  for (const { interest, matchingPayments } of matches) {
    // A payer that only its payments match opens on them, to show why it is listed.
    const isExpanded = expandedById[interest.id] ?? matchingPayments !== null;
    rows.push({
      ...shared,
      type: 'entry',
      id: interest.id,
      interest,
      isFirstInCard: rows.length === 0,
      isExpanded,
      matchingPaymentCount: matchingPayments?.length ?? null,
    });
    if (!isExpanded) continue;
    for (const payment of matchingPayments ?? interest.payments) {
      rows.push({
        ...shared,
        type: 'payment',
        id: payment.id,
        interest: payment,
        payer: interest,
        isExpanded: expandedById[payment.id] ?? false,
      });
    }
    rows.push({ ...shared, type: 'details', id: `${interest.id}-details`, interest });
  }

  const lastRow = rows.at(-1);
  if (!lastRow) return [];
  lastRow.isLastInCard = true;
  return [{ type: 'heading', id: name, title: name }, ...rows];
}

/** Flattens the register, so that a payer with hundreds of payments is virtualised too. */
export function createInterestRows(
  categories: FilteredCategory[],
  expandedById: ExpandedById,
): InterestRow[] {
  return categories.flatMap((category) => createCardRows(category, expandedById));
}
