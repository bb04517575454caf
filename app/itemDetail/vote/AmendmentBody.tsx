import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/primitives/AppText';
import { Divider } from '@/components/primitives/Card';
import { ExternalLink } from '@/components/primitives/ExternalLink';
import { Icon } from '@/components/primitives/Icon';
import { Note } from '@/components/primitives/Note';
import { Stack } from '@/components/primitives/Stack';
import { Touchable } from '@/components/primitives/Touchable';
import { ResourceStatus } from '@/components/states/ResourceStatus';
import { Skeleton } from '@/components/states/Skeleton';
import { type AmendmentLine, getAmendmentUrl } from '@/model/subject/amendment';
import type { AmendmentSubject } from '@/model/subject/voteSubject';
import { joinSentences } from '@/model/text/formatText';
import { useAmendment } from '@/queries/useAmendment';
import { layoutStyles } from '@/theme/layoutStyles';
import { SPACING } from '@/theme/metrics';
import { SERIF_FONTS } from '@/theme/typography';
import { Quotation } from './Quotation';

/** Deeper lines would leave no room for their words on a small phone. */
const MAX_INDENT_DEPTH = 3;

export function AmendmentBody({ subject }: { subject: AmendmentSubject }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const { proposalType, statement, sponsorName, excerpt } = subject;
  const toggleLabel = `${isExpanded ? 'Hide' : 'Read'} the ${proposalType}`;
  return (
    <Stack style={!isExpanded && styles.endsInControl}>
      <Stack gap="sm">
        {statement && (
          <Quotation
            text={statement.text}
            attribution={`Explanatory statement by its sponsor, ${statement.sponsorName}`}
          />
        )}
        {excerpt && (
          <Quotation
            text={excerpt}
            attribution={joinSentences([
              `From the text of the ${proposalType}`,
              sponsorName && `Its sponsor is ${sponsorName}`,
            ])}
          />
        )}
      </Stack>
      <Touchable
        aria-label={toggleLabel}
        aria-expanded={isExpanded}
        style={styles.toggle}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <AppText variant="strong" color="brand" style={layoutStyles.shrink}>
          {toggleLabel}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />
      </Touchable>
      {isExpanded && <AmendmentText subject={subject} />}
    </Stack>
  );
}

function AmendmentText({ subject }: { subject: AmendmentSubject }): ReactNode {
  const { locator, proposalType } = subject;
  const state = useAmendment(locator);
  return (
    <Stack gap="sm">
      <Divider />
      <ResourceStatus
        state={state}
        subject={`The text of the ${proposalType}`}
        skeleton={<Skeleton label={`Loading the ${proposalType}`} cardCount={1} />}
      />
      {state.data?.lines.map((line, index) => (
        <TextLine key={index} line={line} />
      ))}
      <ExternalLink label="Open on parliament.uk" url={getAmendmentUrl(locator)} />
    </Stack>
  );
}

function TextLine({ line: { text, depth, isHeading } }: { line: AmendmentLine }): ReactNode {
  if (text === null) return <Note icon="image-outline" text="The original has an image here." />;
  const paddingLeft = Math.min(Math.max(depth - 1, 0), MAX_INDENT_DEPTH) * SPACING.lg;
  return (
    <AppText selectable variant="quote" style={[{ paddingLeft }, isHeading && styles.heading]}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  // Aligns the control's label, and not its larger touch target, with the card's padding.
  endsInControl: { marginBottom: -SPACING.sm },
  toggle: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  heading: { fontFamily: SERIF_FONTS.bold },
});
