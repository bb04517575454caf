import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/primitives/AppText';
import { IconButton } from '@/components/primitives/Button';
import { Row, Stack } from '@/components/primitives/Stack';
import type { GlossaryTerm } from '@/model/activity/glossary';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/theme';

interface Props {
  term: GlossaryTerm;
  onClose: () => void;
}

/** The app's own words, so they are tinted and signed to keep them apart from the record. */
export function TermExplanation({ term, onClose }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="xs" style={styles.panel}>
      <Stack accessible isFlexible gap="xs" style={styles.text}>
        <AppText variant="strong">{term.name}</AppText>
        <AppText>{term.explanation}</AppText>
        <AppText variant="secondary">Our words, not the record</AppText>
      </Stack>
      <IconButton icon="close" size={20} label={`Close: ${term.name}`} onPress={onClose} />
    </Row>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    panel: {
      alignItems: 'flex-start',
      paddingLeft: SPACING.md,
      borderRadius: RADIUS.button,
      backgroundColor: colors.brandTint,
    },
    text: { paddingVertical: SPACING.md },
  }),
);
