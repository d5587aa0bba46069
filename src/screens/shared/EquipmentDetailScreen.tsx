import type { ReactNode } from 'react';

import { StatusBadge } from '../../components/display/Badge';
import { EquipmentOverview } from '../../components/equipment/EquipmentOverview';
import { PendingScreen } from '../../components/feedback/PendingScreen';
import { DetailHeader } from '../../components/header/DetailHeader';
import { ListLayout } from '../../components/layout/ListLayout';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { ProductPhoto } from '../../components/product/ProductPhoto';
import { EquipmentQueryActions } from '../../components/query/EquipmentQueryActions';
import { ReportTimelineItem } from '../../components/report/ReportTimelineItem';
import { useCurrentUser } from '../../context/UserContext';
import { useEquipment } from '../../hooks/equipment/useEquipment';
import { useReports } from '../../hooks/report/useReports';
import type { ScreenProps } from '../../types/navigation';
import { formatDate, formatShortDate } from '../../utils/dates';
import { formatQuantity } from '../../utils/numbers';

export function EquipmentDetailScreen({ route }: ScreenProps<'EquipmentDetail'>): ReactNode {
  const { equipmentId } = route.params;
  const { role } = useCurrentUser();
  const query = useEquipment(equipmentId);
  const history = useReports({ equipmentId });
  const equipment = query.data;
  if (!equipment)
    return <PendingScreen header={<DetailHeader title="Equipment" />} query={query} />;

  const { product, serialNo, site, status, runningHours, nextServiceDate, installDate } = equipment;
  return (
    <Screen
      footer={role === 'customer' && <EquipmentQueryActions equipment={equipment} />}
      header={
        <DetailHeader
          title={product.model}
          subtitle={`${serialNo} · ${site.label}`}
          image={<ProductPhoto photoUrl={product.photoUrl} height={84} />}
          badge={<StatusBadge status={status} />}
          figures={[
            { label: 'Running hours', value: formatQuantity(runningHours, 'h') },
            {
              label: 'Next service',
              value:
                nextServiceDate && status !== 'decommissioned'
                  ? formatShortDate(nextServiceDate)
                  : 'None',
            },
            { label: 'Installed', value: installDate ? formatDate(installDate) : 'Not known' },
          ]}
        />
      }
    >
      <ListLayout
        query={history}
        itemGap={0}
        header={
          <>
            <EquipmentOverview equipment={equipment} />
            <Section title="Maintenance history" />
          </>
        }
        renderItem={(report, index) => (
          <ReportTimelineItem
            report={report}
            isFirst={index === 0}
            isLast={report === history.items?.at(-1)}
          />
        )}
        empty={{
          icon: 'document-text-outline',
          title: 'No reports yet',
          message: 'Each service visit adds its signed report here.',
        }}
      />
    </Screen>
  );
}
