import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ContributionSkeleton } from '@/components/debate/ContributionSkeleton';
import { AppText } from '@/components/primitives/AppText';
import { Button } from '@/components/primitives/Button';
import type { IconName } from '@/components/primitives/Icon';
import { Note } from '@/components/primitives/Note';
import { Stack } from '@/components/primitives/Stack';
import { Touchable } from '@/components/primitives/Touchable';
import { Byline } from '@/components/recordText/Byline';
import type { Contribution } from '@/model/debate/passages';
import { joinSentences } from '@/model/text/formatText';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/theme';
import { useContentInsets } from '@/theme/useContentInsets';
import { NeighbourByline } from './NeighbourByline';
import { NeighbourHeading } from './NeighbourHeading';
import { getPrecedingText } from './neighbourText';
import type { ContextStatus } from './useSpeechContext';

const LINE_COUNT = 3;
/** The width that one character of the `quote` variant needs, with room for ragged line ends. */
const CHARACTER_WIDTH = 8;

const MESSAGES: Record<Exclude<ContextStatus, 'loading'>, { icon: IconName; text: string }> = {
  ready: { icon: 'flag-outline', text: 'This is the first contribution under this heading.' },
  offline: {
    icon: 'cloud-offline-outline',
    text: 'Connect to the internet to see what was said around this speech.',
  },
  failed: {
    icon: 'alert-circle-outline',
    text: 'What was said around this speech could not be loaded.',
  },
  unmatched: {
    icon: 'help-circle-outline',
    text: 'This speech was not found in Hansard’s latest text of the debate.',
  },
};

interface Props {
  status: ContextStatus;
  contribution: Contribution | null;
  isUnlocked: boolean;
  onOpen: (itemId: string | null) => void;
  onRetry: () => void;
}

/** Has one height in every state, so that the speech below it never moves. */
export function PrecedingContribution(props: Props): ReactNode {
  const styles = useStyles();
  return (
    <Stack gap="sm">
      <NeighbourHeading title="Just before" />
      <View>
        <HeightSpacer />
        <View style={styles.content}>
          <SlotContent {...props} />
        </View>
      </View>
    </Stack>
  );
}

/** Blank lines give the height, because the platforms scale large text in different ways. */
function HeightSpacer(): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.spacer}>
      <Stack gap="sm">
        <Byline
          member={{ displayName: '', thumbnailUrl: null }}
          title={'\u00a0'}
          subtitle={'\u00a0'}
        />
        <AppText variant="quote">{`${'\n'.repeat(LINE_COUNT - 1)}\u00a0`}</AppText>
      </Stack>
    </View>
  );
}

function SlotContent({ status, contribution, isUnlocked, onOpen, onRetry }: Props): ReactNode {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const textWidth = width - 2 * (useContentInsets().paddingHorizontal + SPACING.card);

  if (contribution) {
    const { speaker, itemId } = contribution;
    const maxLength = LINE_COUNT * Math.floor(textWidth / (CHARACTER_WIDTH * fontScale));
    const text = getPrecedingText(contribution, isUnlocked, maxLength);
    return (
      <Touchable
        aria-label={joinSentences(['Just before', speaker.name, speaker.detail, text])}
        accessibilityHint="Opens the debate here"
        style={styles.contribution}
        onPress={() => onOpen(itemId)}
      >
        <NeighbourByline speaker={speaker} numberOfLines={1} />
        <AppText variant="quote" numberOfLines={LINE_COUNT}>
          {text}
        </AppText>
      </Touchable>
    );
  }
  if (status === 'loading') return <ContributionSkeleton count={1} />;

  const { icon, text } = MESSAGES[status];
  return (
    <Stack gap="xs" style={styles.message}>
      <Note icon={icon} text={text} />
      {status === 'failed' && (
        <Button
          variant="plain"
          icon="refresh"
          label="Try again"
          spokenLabel="Try again: The debate"
          style={styles.retry}
          onPress={onRetry}
        />
      )}
    </Stack>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    spacer: { opacity: 0 },
    content: { position: 'absolute', inset: 0 },
    contribution: { flex: 1, gap: SPACING.sm, paddingHorizontal: SPACING.card },
    message: {
      flex: 1,
      justifyContent: 'center',
      paddingHorizontal: SPACING.card,
      borderRadius: RADIUS.card,
      backgroundColor: colors.surfaceMuted,
    },
    retry: { alignSelf: 'flex-start' },
  }),
);
