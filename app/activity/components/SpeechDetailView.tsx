import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CardSegment } from '../../components/CardSegment';
import { ListScreen } from '../../components/ListScreen';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Stack } from '../../components/Stack';
import { UnlockBanner } from '../../components/UnlockBanner';
import type { SpeechItem } from '../../model/activity';
import { formatLongDate } from '../../model/formatDate';
import { joinDetails } from '../../model/formatText';
import { getReadableText } from '../../model/readableText';
import { SPACING } from '../../theme/metrics';
import type { ItemDetailProps } from '../itemDetailProps';
import { Byline } from './Byline';
import { GlossaryCard } from './GlossaryCard';
import { ItemHeading } from './ItemHeading';
import { RichTextBlock } from './RichTextBlock';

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
