import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { colors, spacing } from '../../theme';
import type { EnquirySummary } from '../../types/api';
import { formatShortDate } from '../../utils/dates';
import { getOverdueDays } from '../../utils/enquiries';
import { formatMoney } from '../../utils/money';
import { formatCount } from '../../utils/numbers';
import { AppText } from '../display/AppText';
import { StatusBadge } from '../display/Badge';
import { Card, Divider } from '../display/Card';
import { Icon } from '../display/Icon';
import { IconText } from '../display/IconText';
import { Column, Row, SplitRow } from '../layout/Stack';
import { ProductPhoto } from '../product/ProductPhoto';

type Props = {
  enquiry: EnquirySummary;
  title: string;
  subtitle?: string;
  engineerName?: string;
  /** A queued enquiry has no detail screen yet. */
  isQueued?: boolean;
};

export function EnquiryCard({
  enquiry,
  title,
  subtitle,
  engineerName,
  isQueued,
}: Props): ReactNode {
  const navigation = useNavigation();
  const { id, product, budget, status } = enquiry;
  const openEnquiry = (): void => navigation.navigate('EnquiryDetail', { enquiryId: id });
  return (
    <Card onPress={isQueued ? undefined : openEnquiry}>
      <Row gap={spacing.md}>
        <ProductPhoto photoUrl={product?.photoUrl ?? null} height={56} />
        <Column gap={0} isFlexible>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {title}
          </AppText>
          {!!subtitle && (
            <AppText variant="bodySmall" color={colors.textSecondary}>
              {subtitle}
            </AppText>
          )}
          {budget !== null && <AppText variant="label">{formatMoney(budget)}</AppText>}
        </Column>
        {!isQueued && <Icon name="chevron-forward" size={16} />}
      </Row>
      {!!engineerName && <IconText icon="person-outline">{engineerName}</IconText>}
      <Divider />
      <SplitRow>
        <StatusBadge status={status} />
        <CloseDate enquiry={enquiry} />
      </SplitRow>
    </Card>
  );
}

function CloseDate({ enquiry }: { enquiry: EnquirySummary }): ReactNode {
  const { closedAt, expectedClose } = enquiry;
  const overdueDays = getOverdueDays(enquiry);
  if (overdueDays > 0)
    return (
      <IconText icon="alert-circle" variant="caption" color={colors.danger}>
        {`Overdue by ${formatCount(overdueDays, 'day')}`}
      </IconText>
    );
  const date = closedAt ?? expectedClose;

  return (
    <IconText icon="calendar-outline" variant="caption">
      {date ? `${closedAt ? 'Closed' : 'Expected'} ${formatShortDate(date)}` : 'No close date'}
    </IconText>
  );
}
