import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/primitives/AppText';
import { Icon } from '@/components/primitives/Icon';
import { Row, Stack } from '@/components/primitives/Stack';
import { Touchable } from '@/components/primitives/Touchable';
import { joinDetails } from '@/model/text/formatText';
import { layoutStyles } from '@/theme/layoutStyles';
import { SPACING } from '@/theme/metrics';
import { describeHeadline, type HeadlineItem, type InterestHeadline } from './interestHeadline';

// A longer title is a sentence from the register and not a name.
const MAX_NAME_LENGTH = 70;

interface ItemProps {
  item: HeadlineItem;
  isPayment: boolean;
  isExpanded: boolean;
}

function HeadlineItemView({ item, isPayment, isExpanded }: ItemProps): ReactNode {
  const { title, amount, qualifiers } = item;
  // The details of an expanded entry hold the same words.
  const quotes = isExpanded ? [] : item.quotes;
  const isName = !isPayment && (amount !== null || title.length <= MAX_NAME_LENGTH);
  return (
    <Stack style={styles.lines}>
      <Row canWrap style={layoutStyles.alignTop}>
        <AppText variant={isName ? 'strong' : 'body'} style={styles.title}>
          {title}
        </AppText>
        {amount && (
          <AppText variant="strong" style={styles.amount}>
            {amount}
          </AppText>
        )}
      </Row>
      {qualifiers.length > 0 && (
        <AppText variant="secondaryStrong">{joinDetails(qualifiers)}</AppText>
      )}
      {quotes.map((quote, index) => (
        <AppText key={index} variant="quote" style={styles.quote}>
          {quote}
        </AppText>
      ))}
    </Stack>
  );
}

interface Props {
  headline: InterestHeadline;
  isPayment?: boolean;
  isExpanded: boolean;
  onPress: () => void;
}

export function HeadlineButton({
  headline,
  isPayment = false,
  isExpanded,
  onPress,
}: Props): ReactNode {
  return (
    <Touchable
      aria-label={describeHeadline(headline)}
      aria-expanded={isExpanded}
      style={isPayment ? styles.payment : styles.entry}
      onPress={onPress}
    >
      <Row style={layoutStyles.alignTop}>
        <Stack isFlexible style={styles.lines}>
          <Stack gap="sm">
            {headline.items.map((item, index) => (
              <HeadlineItemView
                key={index}
                item={item}
                isPayment={isPayment}
                isExpanded={isExpanded}
              />
            ))}
          </Stack>
          {headline.captions.map((caption, index) => (
            <AppText key={index} variant="secondary">
              {caption}
            </AppText>
          ))}
        </Stack>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" size={18} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  entry: { paddingVertical: SPACING.md },
  payment: { paddingVertical: 6 },
  lines: { gap: 2 },
  // The amount moves below the title when large text leaves the title less than this share.
  title: { flexGrow: 1, flexBasis: '62%' },
  quote: { fontSize: 15, lineHeight: 20 },
  amount: { fontWeight: '700', fontVariant: ['tabular-nums'] },
});
