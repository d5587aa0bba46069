import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useCurrentUser } from '../../context/UserContext';
import type { Query } from '../../types/api';
import { CallButton } from '../controls/CallButton';
import { Avatar } from '../display/Avatar';
import { RowCard } from '../display/Card';
import { ListRow } from '../display/ListRow';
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
        <ListRow
          leading={<Avatar name={authorName} size={48} />}
          title={authorName}
          subtitle={[companyName, !customerId && 'Visitor'].filter(Boolean).join(' · ')}
          trailing={!!authorMobile && <CallButton name={authorName} mobile={authorMobile} />}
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
