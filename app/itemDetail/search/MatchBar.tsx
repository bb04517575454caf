import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/primitives/AppText';
import { IconButton } from '@/components/primitives/Button';
import { Row } from '@/components/primitives/Stack';
import { joinSentences } from '@/model/text/formatText';
import { createSnippet } from '@/model/text/snippet';
import { useAnnouncement } from '@/services/useAnnouncement';
import { layoutStyles } from '@/theme/layoutStyles';
import { createStyleHook } from '@/theme/theme';
import { useContentInsets } from '@/theme/useContentInsets';
import type { PassageMatch } from './passageMatches';
import type { MatchNavigation } from './useMatchNavigation';

/** Moves between the matches of a search. It shows only when there are several. */
export function MatchBar({ navigation }: { navigation: MatchNavigation<PassageMatch> }): ReactNode {
  const { markedMatch, index, count, move } = navigation;
  const styles = useStyles();
  const { paddingHorizontal } = useContentInsets();
  const label = `Match ${index + 1} of ${count}`;
  useAnnouncement(
    markedMatch && joinSentences([label, createSnippet(markedMatch.text, markedMatch)]),
  );
  if (!markedMatch) return null;

  return (
    <Row gap="xs" style={[styles.bar, { paddingHorizontal }]}>
      <AppText variant="strong" style={layoutStyles.fill}>
        {label}
      </AppText>
      <IconButton icon="chevron-up" label="Previous match" onPress={() => move(-1)} />
      <IconButton icon="chevron-down" label="Next match" onPress={() => move(1)} />
    </Row>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    bar: {
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: colors.divider,
      backgroundColor: colors.surface,
    },
  }),
);
