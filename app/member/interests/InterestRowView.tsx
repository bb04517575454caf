import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/primitives/Card';
import { CardSegment } from '@/components/primitives/CardSegment';
import { SectionHeading } from '@/components/primitives/SectionHeading';
import { layoutStyles } from '@/theme/layoutStyles';
import { SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/theme';
import { HeadlineButton } from './HeadlineButton';
import { InterestDetailsView } from './InterestDetailsView';
import { createEntryHeadline, createPaymentHeadline } from './interestHeadline';
import type { DetailsRow, EntryRow, InterestRow, PaymentRow } from './interestRows';

interface Props<Row> {
  row: Row;
  onExpandedChange: (id: string, isExpanded: boolean) => void;
}

function EntryView({ row, onExpandedChange }: Props<EntryRow>): ReactNode {
  const { id, interest, isExpanded, matchingPaymentCount } = row;
  const { items, captions } = createEntryHeadline(interest, isExpanded);
  const isPartial =
    matchingPaymentCount !== null && matchingPaymentCount < interest.payments.length;
  const searchCaptions =
    isExpanded && isPartial ? [`Showing ${matchingPaymentCount} for your search`] : [];
  return (
    <CardSegment isFirst={row.isFirstInCard} isLast={row.isLastInCard}>
      {!row.isFirstInCard && <Divider />}
      <HeadlineButton
        headline={{ items, captions: [...captions, ...searchCaptions] }}
        isExpanded={isExpanded}
        onPress={() => onExpandedChange(id, !isExpanded)}
      />
    </CardSegment>
  );
}

function PaymentView({ row, onExpandedChange }: Props<PaymentRow>): ReactNode {
  const styles = useStyles();
  const { id, interest, payer, categoryName, isExpanded } = row;
  return (
    <CardSegment isFirst={false} isLast={false}>
      <View style={styles.payment}>
        <HeadlineButton
          isPayment
          headline={createPaymentHeadline(interest, payer)}
          isExpanded={isExpanded}
          onPress={() => onExpandedChange(id, !isExpanded)}
        />
        {isExpanded && (
          <InterestDetailsView interest={interest} payer={payer} categoryName={categoryName} />
        )}
      </View>
    </CardSegment>
  );
}

function DetailsView({
  row: { interest, categoryName, isLastInCard },
}: {
  row: DetailsRow;
}): ReactNode {
  const styles = useStyles();
  return (
    <CardSegment isFirst={false} isLast={isLastInCard}>
      <View style={interest.payments.length > 0 && styles.belowPayments}>
        <InterestDetailsView interest={interest} categoryName={categoryName} />
      </View>
    </CardSegment>
  );
}

export function InterestRowView({ row, onExpandedChange }: Props<InterestRow>): ReactNode {
  switch (row.type) {
    case 'heading':
      return (
        <View style={layoutStyles.listItem}>
          <SectionHeading title={row.title} />
        </View>
      );
    case 'entry':
      return <EntryView row={row} onExpandedChange={onExpandedChange} />;
    case 'payment':
      return <PaymentView row={row} onExpandedChange={onExpandedChange} />;
    case 'details':
      return <DetailsView row={row} />;
  }
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    payment: { paddingLeft: SPACING.md, borderLeftWidth: 2, borderLeftColor: colors.divider },
    belowPayments: { paddingTop: SPACING.md },
  }),
);
