import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/primitives/AppText';
import { IconButton } from '@/components/primitives/Button';
import { Row, Stack } from '@/components/primitives/Stack';
import { joinSentences } from '@/model/text/formatText';
import { createSnippet } from '@/model/text/snippet';
import { useAnnouncement } from '@/services/useAnnouncement';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/theme';
import { useContentInsets } from '@/theme/useContentInsets';
import type { PassageMatch } from './passageMatches';
import type { MatchNavigation } from './useMatchNavigation';

/** Moves between the matches of a search. It names a minister's words, whose byline can be off screen. */
export function MatchBar({ navigation }: { navigation: MatchNavigation<PassageMatch> }): ReactNode {
  const { currentMatch, index, count, move } = navigation;
  const styles = useStyles();
  const { paddingHorizontal } = useContentInsets();
  const label = count === 1 ? '1 match' : `Match ${index + 1} of ${count}`;
  const attribution = currentMatch?.author === 'minister' && 'In the minister’s reply';
  useAnnouncement(
    currentMatch
      ? joinSentences([label, attribution, createSnippet(currentMatch.text, currentMatch)])
      : null,
  );
  if (!currentMatch) return null;

  return (
    <Row gap="xs" style={[styles.bar, { paddingHorizontal }]}>
      <Stack isFlexible style={styles.label}>
        <AppText variant="strong">{label}</AppText>
        {attribution && (
          <AppText variant="label" color="question">
            {attribution}
          </AppText>
        )}
      </Stack>
      {count > 1 && (
        <>
          <IconButton icon="chevron-up" label="Previous match" onPress={() => move(-1)} />
          <IconButton icon="chevron-down" label="Next match" onPress={() => move(1)} />
        </>
      )}
    </Row>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    label: { paddingVertical: SPACING.xs },
    bar: {
      minHeight: MIN_TOUCH_SIZE,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: colors.divider,
      backgroundColor: colors.surface,
    },
  }),
);
