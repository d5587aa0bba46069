import { type ReactNode, useState } from 'react';

import { ServiceLine } from './ServiceLine';
import type { Equipment } from '../../types/api';
import { Card, RowCard } from '../display/Card';
import { DetailRow } from '../display/DetailRow';
import { Icon } from '../display/Icon';
import { IconText } from '../display/IconText';
import { ListRow } from '../display/ListRow';

export function EquipmentOverview({ equipment }: { equipment: Equipment }): ReactNode {
  const [areSpecsVisible, setAreSpecsVisible] = useState(false);
  const { product, site, customerName, notes } = equipment;
  return (
    <>
      <Card>
        <ServiceLine equipment={equipment} />
        <IconText icon="location-outline">{`${customerName}, ${site.address}`}</IconText>
        {!!notes && <IconText icon="document-text-outline">{notes}</IconText>}
      </Card>
      <RowCard>
        <ListRow
          title="Specifications"
          accessibilityState={{ expanded: areSpecsVisible }}
          subtitle={product.specLine || product.category}
          trailing={<Icon name={areSpecsVisible ? 'chevron-up' : 'chevron-down'} size={18} />}
          onPress={() => setAreSpecsVisible(!areSpecsVisible)}
        />
        {areSpecsVisible &&
          Object.entries({ Type: product.category, ...product.specs }).map(([label, value]) => (
            <DetailRow key={label} label={label} value={value} />
          ))}
      </RowCard>
    </>
  );
}
