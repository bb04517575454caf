import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/primitives/AppText';
import { ChipGroup } from '@/components/primitives/ChipGroup';
import { Note } from '@/components/primitives/Note';
import { Stack } from '@/components/primitives/Stack';
import { findGlossaryTerms } from '@/model/activity/glossary';
import { useAnnouncement } from '@/services/useAnnouncement';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/theme';

/** Explains the terms that occur in `texts`. Its dashed outline sets it apart from the record. */
export function GlossaryCard({ texts }: { texts: (string | null | undefined)[] }): ReactNode {
  const styles = useStyles();
  const [openName, setOpenName] = useState<string | null>(null);
  const terms = findGlossaryTerms(texts);
  const explanation = terms.find(({ name }) => name === openName)?.explanation ?? null;
  useAnnouncement(explanation);
  if (terms.length === 0) return null;

  return (
    <Stack gap="xs" style={styles.card}>
      <Note icon="book-outline" text="In plain English. Our words, not the record." />
      <ChipGroup
        options={terms.map(({ name }) => ({ value: name, label: name }))}
        selectedValue={openName}
        onSelect={(name) => setOpenName(name === openName ? null : name)}
      />
      {explanation && <AppText style={styles.explanation}>{explanation}</AppText>}
    </Stack>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    card: {
      padding: SPACING.md,
      paddingBottom: SPACING.sm,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.brandBorder,
      borderRadius: RADIUS.card,
    },
    explanation: { paddingBottom: SPACING.xs },
  }),
);
