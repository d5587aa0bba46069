import type { ReactNode } from 'react';

import { Button } from '../../components/controls/Button';
import { Card, RowCard } from '../../components/display/Card';
import { DetailRow } from '../../components/display/DetailRow';
import { Banner } from '../../components/feedback/Banner';
import { ConnectionBanner } from '../../components/feedback/ConnectionBanner';
import { PendingScreen } from '../../components/feedback/PendingScreen';
import { DetailHeader } from '../../components/header/DetailHeader';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Section } from '../../components/layout/Section';
import { ProductPhoto } from '../../components/product/ProductPhoto';
import { useCurrentUser } from '../../context/UserContext';
import { useProduct } from '../../hooks/product/useProducts';
import type { ScreenProps } from '../../types/navigation';
import { canRaiseQuery } from '../../utils/queries';
import { toProductOption } from '../../utils/selectOptions';

export function ProductDetailScreen({
  navigation,
  route,
}: ScreenProps<'ProductDetail'>): ReactNode {
  const user = useCurrentUser();
  const query = useProduct(route.params.productId);
  const product = query.data;
  if (!product) return <PendingScreen header={<DetailHeader title="Product" />} query={query} />;

  const { model, category, specLine, specs, photoUrl, active } = product;
  const openQueryForm = (): void =>
    navigation.navigate('QueryForm', { product: toProductOption(product) });
  return (
    <Screen
      header={<DetailHeader title={model} subtitle={specLine} />}
      footer={
        canRaiseQuery(user) && (
          <Button
            label="Raise query"
            icon="chatbubble-ellipses-outline"
            isFlexible
            onPress={openQueryForm}
          />
        )
      }
    >
      <ScrollContent onRefresh={query.refetch}>
        <ConnectionBanner error={query.error} onRetry={query.refetch} />
        {!active && (
          <Banner tone="neutral" icon="archive-outline" message="This model is no longer sold." />
        )}
        <Card>
          <ProductPhoto photoUrl={photoUrl} height={200} width="100%" />
        </Card>
        <Section title="Specifications">
          <RowCard>
            {Object.entries({ Category: category, ...specs }).map(([label, value]) => (
              <DetailRow key={label} label={label} value={value} />
            ))}
          </RowCard>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
