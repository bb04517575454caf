import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardSegment } from '@/components/primitives/CardSegment';
import type { ContributionRow } from '@/model/debate/passageRows';
import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';
import { CitableText } from './CitableText';
import type { PassageDisplay } from './passageDisplay';

interface Props {
  row: ContributionRow;
  /** Shown above the first paragraph. */
  byline: ReactNode;
  /** The MP whose record is open speaks in a card. Everyone else speaks on the page. */
  isEmphasized: boolean;
  display: PassageDisplay;
}

export function ContributionSegment({ row, byline, isEmphasized, display }: Props): ReactNode {
  const { colors } = useTheme();
  const { key, contribution, paragraphs, isFirst, isLast } = row;
  const isSpoken = paragraphs.every((paragraph) => paragraph.isSpoken);
  const content = (
    <>
      {isFirst && <View style={isEmphasized ? styles.cardByline : styles.byline}>{byline}</View>}
      <CitableText
        rowKey={key}
        paragraphs={paragraphs}
        speakerName={isSpoken ? contribution.speaker.name : null}
        itemId={contribution.itemId}
        variant={isEmphasized && isSpoken ? 'reading' : 'quote'}
        display={display}
      />
    </>
  );

  return isEmphasized ? (
    <CardSegment isFirst={isFirst} isLast={isLast} edgeColor={colors.speech}>
      {content}
    </CardSegment>
  ) : (
    <View style={styles.plain}>{content}</View>
  );
}

const styles = StyleSheet.create({
  byline: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  cardByline: { paddingTop: SPACING.card, paddingBottom: SPACING.md },
  plain: { paddingHorizontal: SPACING.card },
});
