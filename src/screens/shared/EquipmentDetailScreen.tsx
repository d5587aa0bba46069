import type { ReactNode } from 'react';

import { IconButton } from '../../components/controls/IconButton';
import { StatusBadge } from '../../components/display/Badge';
import { EquipmentActions } from '../../components/equipment/EquipmentActions';
import { EquipmentOpenJobs } from '../../components/equipment/EquipmentOpenJobs';
import { EquipmentOverview } from '../../components/equipment/EquipmentOverview';
import { HoursCorrectionItem } from '../../components/equipment/HoursCorrectionItem';
import type { EmptyStateProps } from '../../components/feedback/EmptyState';
import { PendingScreen } from '../../components/feedback/PendingScreen';
import { DetailHeader } from '../../components/header/DetailHeader';
import { ListLayout } from '../../components/layout/ListLayout';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { ProductPhoto } from '../../components/product/ProductPhoto';
import { EquipmentQueryActions } from '../../components/query/EquipmentQueryActions';
import { ReportTimelineItem } from '../../components/report/ReportTimelineItem';
import { HoursForecastCard } from '../../components/trend/HoursForecastCard';
import { TrendCard } from '../../components/trend/TrendCard';
import { useCurrentUser } from '../../context/UserContext';
import { useEquipment } from '../../hooks/equipment/useEquipment';
import { useEquipmentHistory } from '../../hooks/equipment/useEquipmentHistory';
import { useIsNarrowScreen } from '../../hooks/layout/useIsNarrowScreen';
import { colors } from '../../theme';
import type { ScreenProps } from '../../types/navigation';
import { formatDate, formatShortDate } from '../../utils/dates';
import { formatQuantity } from '../../utils/numbers';

const EMPTY_HISTORY: EmptyStateProps = {
  icon: 'document-text-outline',
  title: 'No reports yet',
  message: 'Each service visit adds its signed report here.',
};

const LOCKED_HISTORY: EmptyStateProps = {
  icon: 'lock-closed-outline',
  title: 'Waiting for confirmation',
  message: 'History and edits open once your coordinator confirms your account.',
};

export function EquipmentDetailScreen({
  navigation,
  route,
}: ScreenProps<'EquipmentDetail'>): ReactNode {
  const { equipmentId } = route.params;
  const { role, isLinkConfirmed } = useCurrentUser();
  const query = useEquipment(equipmentId);
  const history = useEquipmentHistory(equipmentId);
  const photoSize = useIsNarrowScreen() ? 64 : 84;
  const equipment = query.data;
  if (!equipment)
    return <PendingScreen header={<DetailHeader title="Equipment" />} query={query} />;

  const { product, serialNo, site, status, runningHours, nextServiceDate, installDate } = equipment;
  const isCoordinator = role === 'coordinator';
  const isCustomer = role === 'customer';
  const canEdit = isCoordinator || (isCustomer && isLinkConfirmed);
  const isHistoryLocked = isCustomer && !isLinkConfirmed;
  return (
    <Screen
      footer={
        isCoordinator ? (
          <EquipmentActions equipment={equipment} />
        ) : (
          isCustomer && <EquipmentQueryActions equipment={equipment} />
        )
      }
      header={
        <DetailHeader
          title={product.model}
          subtitle={`${serialNo} · ${site.label}`}
          image={<ProductPhoto photoUrl={product.photoUrl} height={photoSize} />}
          badge={<StatusBadge status={status} />}
          actions={
            canEdit && (
              <IconButton
                icon="create-outline"
                label="Edit unit"
                color={colors.textInverse}
                onPress={() => navigation.navigate('EquipmentForm', { equipmentId })}
              />
            )
          }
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
            {!isHistoryLocked && <TrendCard equipmentId={equipmentId} />}
            <EquipmentOverview equipment={equipment} />
            {!isHistoryLocked && <HoursForecastCard equipmentId={equipmentId} />}
            {isCoordinator && <EquipmentOpenJobs equipmentId={equipmentId} />}
            <Section title="Maintenance history" />
          </>
        }
        renderItem={(entry, index) => {
          const position = { isFirst: index === 0, isLast: entry === history.items?.at(-1) };
          return 'submittedAt' in entry ? (
            <ReportTimelineItem report={entry} {...position} />
          ) : (
            <HoursCorrectionItem correction={entry} {...position} />
          );
        }}
        empty={isHistoryLocked ? LOCKED_HISTORY : EMPTY_HISTORY}
      />
    </Screen>
  );
}
