import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/primitives/AppText';
import { IconButton } from '@/components/primitives/Button';
import { Logo } from '@/components/primitives/Logo';
import { Row } from '@/components/primitives/Stack';
import { useAppNavigation } from '@/services/useAppNavigation';
import { layoutStyles } from '@/theme/layoutStyles';
import { SPACING } from '@/theme/metrics';

export function HomeHeader(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Row style={styles.header}>
      <Logo size={36} />
      <AppText
        role="heading"
        variant="wordmark"
        maxFontSizeMultiplier={1.3}
        style={layoutStyles.fill}
      >
        Backbench
      </AppText>
      <IconButton
        icon="settings-outline"
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { gap: 10, marginRight: -SPACING.sm, paddingTop: SPACING.xs },
});
