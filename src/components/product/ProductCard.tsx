import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ProductPhoto } from './ProductPhoto';
import { useIsNarrowScreen } from '../../hooks/layout/useIsNarrowScreen';
import { colors, spacing } from '../../theme';
import type { Product } from '../../types/api';
import { AppText } from '../display/AppText';
import { Card } from '../display/Card';
import { Column } from '../layout/Stack';

export function ProductCard({ product }: { product: Product }): ReactNode {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowScreen();
  const photoSize = isNarrow ? { width: 72, height: 72 } : { width: 116, height: 92 };
  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate('ProductDetail', { productId: product.id })}
    >
      <ProductPhoto photoUrl={product.photoUrl} {...photoSize} />
      <Column gap={0} isFlexible>
        <AppText variant="caption" color={colors.primary}>
          {product.category}
        </AppText>
        <AppText variant="heading">{product.model}</AppText>
        {!!product.specLine && (
          <AppText variant={isNarrow ? 'caption' : 'bodySmall'} color={colors.textSecondary}>
            {product.specLine}
          </AppText>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
});
