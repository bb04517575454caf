import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/primitives/AppText';
import { IconButton } from '@/components/primitives/Button';
import { Stack } from '@/components/primitives/Stack';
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
    <View style={styles.panel}>
      <Stack accessible gap="xs">
        <AppText variant="strong" style={styles.name}>
          {term.name}
        </AppText>
        <AppText>{term.explanation}</AppText>
        <AppText variant="secondary">Our words, not the record</AppText>
      </Stack>
      <View style={styles.closeButton}>
        <IconButton icon="close" size={20} label={`Close: ${term.name}`} onPress={onClose} />
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    panel: { padding: SPACING.md, borderRadius: RADIUS.button, backgroundColor: colors.brandTint },
    // Only the name makes room for the button, so that the explanation has the whole width.
    name: { paddingRight: 2 * SPACING.lg },
    closeButton: { position: 'absolute', top: 0, right: 0 },
  }),
);
