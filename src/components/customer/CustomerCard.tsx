import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { colors, spacing } from '../../theme';
import type { CustomerListItem } from '../../types/api';
import { formatCount } from '../../utils/numbers';
import { AppText } from '../display/AppText';
import { Avatar } from '../display/Avatar';
import { Card, Divider } from '../display/Card';
import { Icon } from '../display/Icon';
import { IconText } from '../display/IconText';
import { Column, Row } from '../layout/Stack';

export function CustomerCard({ customer }: { customer: CustomerListItem }): ReactNode {
  const navigation = useNavigation();
  const { id, companyName, sites, contacts } = customer;
  return (
    <Card onPress={() => navigation.navigate('CustomerDetail', { customerId: id })}>
      <Row gap={spacing.md}>
        <Avatar name={companyName} size={48} />
        <Column gap={0} isFlexible>
          <AppText variant="heading" numberOfLines={2}>
            {companyName}
          </AppText>
          <AppText variant="bodySmall" color={colors.textSecondary} numberOfLines={1}>
            {sites[0]?.address ?? 'No address yet'}
          </AppText>
        </Column>
      </Row>
      <Divider />
      <Row>
        <Row gap={spacing.lg} isFlexible>
          <IconText icon="location-outline">{formatCount(sites.length, 'site')}</IconText>
          <IconText icon="people-outline">{formatCount(contacts.length, 'contact')}</IconText>
        </Row>
        <Icon name="chevron-forward" size={16} />
      </Row>
    </Card>
  );
}
