import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useCurrentUser } from '../../context/UserContext';
import type { Query } from '../../types/api';
import { RowCard } from '../display/Card';
import { ListRow } from '../display/ListRow';
import { PersonRow } from '../display/PersonRow';
import { EquipmentRow } from '../equipment/EquipmentRow';
import { ProductPhoto } from '../product/ProductPhoto';

/** Shows who raised the query, and its equipment or product. */
export function QueryContextCard({ query }: { query: Query }): ReactNode {
  const navigation = useNavigation();
  const { authorName, authorMobile, companyName, customerId, equipment, product } = query;
  const isOwnQuery = query.authorId === useCurrentUser().id;
  if (isOwnQuery && !equipment && !product) return null;
  return (
    <RowCard>
      {!isOwnQuery && (
        <PersonRow
          name={authorName}
          subtitle={[companyName, !customerId && 'Visitor'].filter(Boolean).join(' · ')}
          mobile={authorMobile}
        />
      )}
      {equipment && <EquipmentRow equipment={equipment} />}
      {product && (
        <ListRow
          leading={<ProductPhoto photoUrl={product.photoUrl} height={48} />}
          title={product.model}
          subtitle={product.category}
          onPress={() => navigation.navigate('ProductDetail', { productId: product.id })}
        />
      )}
    </RowCard>
  );
}
