import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Product } from '@/billing/billing';
import { AppText } from '@/components/primitives/AppText';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { Row, Stack } from '@/components/primitives/Stack';
import { layoutStyles } from '@/theme/layoutStyles';
import { SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/theme';
import { PRODUCT_TEXTS } from '@/upgrade/productTexts';

interface Props {
  product: Product;
  isBusy: boolean;
  isDisabled: boolean;
  onPurchase: () => void;
}

export function ProductCard({ product, onPurchase, ...buttonState }: Props): ReactNode {
  const styles = useStyles();
  const { name, terms, action } = PRODUCT_TEXTS[product.id];
  const isOneOff = product.id === 'oneOff';
  return (
    <Card gap="md" style={isOneOff && styles.outlined}>
      <Row accessible isSpaceBetween canWrap>
        <Stack style={layoutStyles.shrink}>
          <AppText variant="cardTitle">{name}</AppText>
          <AppText variant="secondary">{terms}</AppText>
        </Stack>
        <AppText variant="title">
          {product.displayPrice}
          {!isOneOff && <AppText variant="secondary"> a year</AppText>}
        </AppText>
      </Row>
      <Button
        {...buttonState}
        variant={isOneOff ? 'filled' : 'tinted'}
        label={buttonState.isBusy ? 'Waiting for the store…' : action}
        onPress={onPurchase}
      />
    </Card>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    outlined: { borderWidth: 2, borderColor: colors.brand, padding: SPACING.card - 2 },
  }),
);
