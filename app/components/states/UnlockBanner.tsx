import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/primitives/AppText';
import { TouchableCard } from '@/components/primitives/Card';
import { Icon } from '@/components/primitives/Icon';
import { Row } from '@/components/primitives/Stack';
import { joinSentences } from '@/model/text/formatText';
import { useAppNavigation } from '@/services/useAppNavigation';
import { layoutStyles } from '@/theme/layoutStyles';
import { createStyleHook } from '@/theme/theme';

const DETAIL =
  'Unlock full text, the complete record and search. The original is always free on Parliament’s website.';

export function UnlockBanner({ title }: { title: string }): ReactNode {
  const navigation = useAppNavigation();
  const styles = useStyles();
  return (
    <TouchableCard
      label={joinSentences([title, DETAIL, 'See options'])}
      style={styles.banner}
      onPress={() => navigation.navigate('Upgrade')}
    >
      <Row>
        <Icon name="lock-open-outline" />
        <AppText variant="strong" color="brand" style={layoutStyles.fill}>
          {title}
        </AppText>
      </Row>
      <AppText variant="secondary" color="textPrimary">
        {DETAIL}
      </AppText>
      <AppText variant="strong" color="brand">
        See options
      </AppText>
    </TouchableCard>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    banner: { borderWidth: 1, borderColor: colors.brandBorder, backgroundColor: colors.brandTint },
  }),
);
