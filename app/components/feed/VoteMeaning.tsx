import { useRecyclingState } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/primitives/AppText';
import { Stack } from '@/components/primitives/Stack';
import { getVoteNote } from '@/model/activity/activityLabels';
import type { VoteItem } from '@/model/activity/vote';
import { canHaveHeading } from '@/model/subject/findVoteSubject';
import type { SubjectHeadline } from '@/model/subject/subjectHeadline';
import { SPACING } from '@/theme/metrics';
import { SERIF_FONTS } from '@/theme/typography';
import { useContentInsets } from '@/theme/useContentInsets';

const HEADING_LINE_HEIGHT = 21;
const DIRECTION_LINE_HEIGHT = 18;
const RESERVED_HEIGHT = 2 * HEADING_LINE_HEIGHT + DIRECTION_LINE_HEIGHT;
const DIRECTION_CHARACTER_WIDTH = 6.5;

interface Props {
  item: VoteItem;
  headline: SubjectHeadline | null;
}

/**
 * What an Aye means: the vote's heading with its direction, or else the fixed note. A heading that
 * arrives while the row is on screen takes the space of the note, so that nothing below it moves.
 */
export function VoteMeaning({ item, headline }: Props): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const { paddingHorizontal } = useContentInsets();
  const [hadHeadlineOnMount] = useRecyclingState(headline !== null, [item.id]);
  const note = getVoteNote(item);

  if (headline && hadHeadlineOnMount) return <Headline headline={headline} />;
  if (!note) return headline && <Headline headline={headline} />;
  if (!canHaveHeading(item.title)) return <AppText variant="secondary">{note.summary}</AppText>;

  const lineLength =
    (width - 2 * (paddingHorizontal + SPACING.card)) / (DIRECTION_CHARACTER_WIDTH * fontScale);
  return (
    <View style={[styles.layers, { minHeight: RESERVED_HEIGHT * fontScale }]}>
      <AppText variant="secondary" style={[styles.layer, headline && styles.hidden]}>
        {note.explanation}
      </AppText>
      {headline && (
        <View style={[styles.layer, styles.overlay]}>
          <Headline
            headline={headline}
            lineCount={headline.direction.length > lineLength ? 1 : 2}
          />
        </View>
      )}
    </View>
  );
}

/** The direction is never cut. The row's label and the vote's screen have the whole heading. */
function Headline({
  headline,
  lineCount,
}: {
  headline: SubjectHeadline;
  lineCount?: number;
}): ReactNode {
  return (
    <Stack>
      <AppText variant="quote" numberOfLines={lineCount} style={styles.heading}>
        {headline.heading}
      </AppText>
      <AppText variant="secondary">{headline.direction}</AppText>
    </Stack>
  );
}

const styles = StyleSheet.create({
  // Both layers fill the same row, which is as tall as the taller of them.
  layers: { flexDirection: 'row', alignItems: 'center' },
  layer: { width: '100%' },
  overlay: { marginLeft: '-100%' },
  hidden: { opacity: 0 },
  heading: { fontFamily: SERIF_FONTS.bold, lineHeight: HEADING_LINE_HEIGHT },
});
