import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/primitives/AppText';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { Icon, type IconName } from '@/components/primitives/Icon';
import { layoutStyles } from '@/theme/layoutStyles';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/theme';

interface Props extends PropsWithChildren {
  icon: IconName;
  title: string;
  detail?: string | null;
}

/** An empty, locked or finished state. `children` are its next steps. */
export function MessageCard({ icon, title, detail, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.iconCircle}>
        <Icon name={icon} size={26} />
      </View>
      <AppText variant="cardTitle" style={layoutStyles.centerText}>
        {title}
      </AppText>
      {!!detail && (
        <AppText color="textSecondary" style={layoutStyles.centerText}>
          {detail}
        </AppText>
      )}
      {!!children && <View style={styles.actions}>{children}</View>}
    </Card>
  );
}

interface OfflineCardProps {
  /** Names what is missing. */
  title: string;
  onRetry: () => void;
}

export function OfflineCard({ title, onRetry }: OfflineCardProps): ReactNode {
  return (
    <MessageCard
      icon="cloud-offline-outline"
      title={title}
      detail="This is not saved on your device. It will load when you are back online."
    >
      <Button variant="tinted" icon="refresh" label="Try again" onPress={onRetry} />
    </MessageCard>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    card: { paddingVertical: SPACING.lg },
    iconCircle: {
      width: 56,
      height: 56,
      alignSelf: 'center',
      alignItems: 'center',
      justifyContent: 'center',
      marginBottom: SPACING.xs,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.surfaceMuted,
    },
    actions: { gap: SPACING.sm, marginTop: SPACING.sm },
  }),
);
