import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/primitives/AppText';
import { Button } from '@/components/primitives/Button';
import { SHARE_ICON } from '@/components/primitives/shareIcon';
import { Row, Stack } from '@/components/primitives/Stack';
import { copyText, shareText } from '@/services/deviceActions';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/theme';

interface Props {
  reference: string;
  getCitation: () => string;
}

export function CitationBar({ reference, getCitation }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Stack style={styles.bar}>
      <AppText variant="secondary">{reference}</AppText>
      <Row canWrap gap="gutter" style={styles.actions}>
        <Button
          variant="plain"
          icon="copy-outline"
          label="Copy"
          spokenLabel="Copy with citation"
          onPress={() => copyText(getCitation(), 'Copied with its citation.')}
        />
        <Button
          variant="plain"
          icon={SHARE_ICON}
          label="Share"
          spokenLabel="Share with citation"
          onPress={() => shareText(getCitation())}
        />
      </Row>
    </Stack>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    bar: {
      marginTop: -SPACING.xs,
      marginBottom: SPACING.card,
      paddingTop: SPACING.md,
      paddingHorizontal: SPACING.md,
      borderRadius: RADIUS.button,
      backgroundColor: colors.brandTint,
    },
    // Aligns the icons, and not their touch targets, with the reference.
    actions: { marginLeft: -SPACING.xs },
  }),
);
