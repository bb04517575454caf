import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/primitives/AppText';
import { Stack } from '@/components/primitives/Stack';
import { Touchable } from '@/components/primitives/Touchable';
import { RichTextBlock } from '@/components/recordText/RichTextBlock';
import type { Contribution } from '@/model/debate/passages';
import { joinSentences } from '@/model/text/formatText';
import { getBlockText } from '@/model/text/markup';
import { SPACING } from '@/theme/metrics';
import { NeighbourByline } from './NeighbourByline';
import { NeighbourHeading } from './NeighbourHeading';
import { getFollowingText } from './neighbourText';

interface Props {
  contribution: Contribution;
  isUnlocked: boolean;
  onOpen: (itemId: string | null) => void;
}

export function FollowingContribution({ contribution, isUnlocked, onOpen }: Props): ReactNode {
  const { speaker, itemId } = contribution;
  const { blocks, isExcerpt } = getFollowingText(contribution, isUnlocked);
  return (
    <Stack gap="sm">
      <NeighbourHeading title="Just after" />
      <Touchable
        aria-label={joinSentences([
          'Just after',
          speaker.name,
          speaker.detail,
          ...blocks.map(getBlockText),
        ])}
        accessibilityHint="Opens the debate here"
        style={styles.contribution}
        onPress={() => onOpen(itemId)}
      >
        <NeighbourByline speaker={speaker} />
        {blocks.map((block, index) => (
          <RichTextBlock key={index} block={block} patterns={[]} variant="quote" />
        ))}
        {isUnlocked && isExcerpt && (
          <AppText variant="strong" color="brand">
            Continue reading
          </AppText>
        )}
      </Touchable>
    </Stack>
  );
}

const styles = StyleSheet.create({
  contribution: { gap: SPACING.sm, paddingHorizontal: SPACING.card },
});
