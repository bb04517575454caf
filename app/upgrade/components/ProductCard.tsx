import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Product, ProductId } from '@/billing/billing';
import { AppText } from '@/components/primitives/AppText';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { Row, Stack } from '@/components/primitives/Stack';
import { layoutStyles } from '@/theme/layoutStyles';
import { SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/theme';

const PRODUCT_TEXTS: Record<ProductId, Record<'name' | 'terms' | 'action', string>> = {
  oneOff: { name: 'One-off purchase', terms: 'Pay once. Not a subscription.', action: 'Buy once' },
  annual: {
    name: 'Annual membership',
    terms: 'Renews yearly until you cancel.',
    action: 'Become a member',
  },
};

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
        label={action}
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
