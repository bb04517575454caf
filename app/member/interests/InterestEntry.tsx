import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/primitives/AppText';
import { CardSegment } from '@/components/primitives/CardSegment';
import { Icon } from '@/components/primitives/Icon';
import { Row, Stack } from '@/components/primitives/Stack';
import { Touchable } from '@/components/primitives/Touchable';
import { formatLongDate } from '@/model/dates/formatDate';
import type { Interest } from '@/model/member/interest';
import { joinSentences } from '@/model/text/formatText';
import { NOT_RECORDED } from '@/model/text/messages';
import { openWebPage } from '@/services/deviceActions';
import { layoutStyles } from '@/theme/layoutStyles';
import { SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/theme';
import type { InterestEntryRow } from './interestRows';

function describeRegistration({ registeredDate, payments }: Interest): string | null {
  if (registeredDate) return `Registered ${formatLongDate(registeredDate)}`;
  // A payer's entry is dated by its payments.
  return payments.length > 0 ? null : `Registration date: ${NOT_RECORDED}`;
}

/** Mutes a leading field name, such as "Payer:", so that the values are easy to scan. */
function RegisterLine({ line }: { line: string }): ReactNode {
  const fieldName = /^[^:.\d]+: /.exec(line)?.[0] ?? '';
  return (
    <AppText variant="quote">
      <AppText variant="quote" color="textSecondary">
        {fieldName}
      </AppText>
      {line.slice(fieldName.length)}
    </AppText>
  );
}

export function InterestEntry({
  row,
  sourceUrl,
}: {
  row: InterestEntryRow;
  sourceUrl: string;
}): ReactNode {
  const styles = useStyles();
  const isPayment = row.type === 'payment';
  const registration = describeRegistration(row.interest);
  // The label below the entry repeats a closing line that holds the registration date alone.
  const lines = row.interest.description.split('\n').filter((line) => line !== `(${registration})`);

  return (
    <CardSegment isFirst={!isPayment} isLast={row.isLastInCard}>
      <Touchable
        role="link"
        aria-label={joinSentences([...lines, registration])}
        style={isPayment ? styles.payment : styles.entry}
        onPress={() => openWebPage(sourceUrl)}
      >
        <Row style={layoutStyles.alignTop}>
          <Stack isFlexible gap="xs">
            {lines.map((line, index) => (
              <RegisterLine key={index} line={line} />
            ))}
            {registration && <AppText variant="secondary">{registration}</AppText>}
          </Stack>
          {!isPayment && <Icon name="open-outline" color="textSecondary" size={18} />}
        </Row>
      </Touchable>
    </CardSegment>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    entry: { paddingVertical: SPACING.card },
    payment: {
      marginBottom: SPACING.card,
      paddingLeft: SPACING.md,
      borderLeftWidth: 2,
      borderLeftColor: colors.brandBorder,
    },
  }),
);
