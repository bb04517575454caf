import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CardSegment } from '@/components/primitives/CardSegment';
import { ListScreen } from '@/components/primitives/ListScreen';
import { Stack } from '@/components/primitives/Stack';
import { Byline } from '@/components/recordText/Byline';
import { RichTextBlock } from '@/components/recordText/RichTextBlock';
import { OfflineBanner } from '@/components/states/OfflineBanner';
import { UnlockBanner } from '@/components/states/UnlockBanner';
import { GlossaryCard } from '@/itemDetail/GlossaryCard';
import type { ItemDetailProps } from '@/itemDetail/itemDetailProps';
import { ItemHeading } from '@/itemDetail/ItemHeading';
import type { SpeechItem } from '@/model/activity/speech';
import { formatLongDate } from '@/model/dates/formatDate';
import { joinDetails } from '@/model/text/formatText';
import { getReadableText } from '@/model/text/readableText';
import { SPACING } from '@/theme/metrics';

/** Virtualised, because a speech can run to hundreds of paragraphs. */
export function SpeechDetailView(props: ItemDetailProps<SpeechItem>): ReactNode {
  const { item, member, isUnlocked, fetchedAt, patterns } = props;
  const { blocks, isExcerpt } = getReadableText(item.fullText, item.excerpt, isUnlocked);
  const caption = isExcerpt ? 'Excerpt, in their own words' : 'In their own words';

  return (
    <ListScreen
      data={blocks}
      getItemType={(block) => block.kind}
      renderItem={({ item: block, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === blocks.length - 1}>
          <Stack gap="md" style={[styles.block, index === 0 && styles.firstBlock]}>
            {index === 0 && (
              <Byline member={member} title={member.displayName} subtitle={caption} />
            )}
            <RichTextBlock block={block} patterns={patterns} />
          </Stack>
        </CardSegment>
      )}
      header={
        <>
          <OfflineBanner fetchedAt={fetchedAt} />
          <ItemHeading item={item} details={joinDetails([formatLongDate(item.date), item.venue])} />
        </>
      }
      footer={
        <>
          {!isUnlocked && (
            <UnlockBanner
              title={isExcerpt ? 'Read the whole speech here' : 'Get the complete record'}
            />
          )}
          <GlossaryCard texts={['Hansard', item.venue]} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  block: { paddingBottom: SPACING.card },
  firstBlock: { paddingTop: SPACING.card },
});
